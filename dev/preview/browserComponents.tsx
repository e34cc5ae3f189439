import type {CSSProperties, ReactElement} from 'react';
import {View} from 'react-native';

import type {BlurProps, CachedImageProps, GradientProps} from '../../src/adapters/deviceAdapters';

const CSS_DIRECTIONS = {vertical: 'to bottom', horizontal: 'to right', diagonal: 'to bottom right'};

const fill: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  borderRadius: 'inherit',
  pointerEvents: 'none',
};

export function Gradient({
  colors,
  locations,
  direction = 'vertical',
  style,
  children,
}: GradientProps): ReactElement {
  const stops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  const background = `linear-gradient(${CSS_DIRECTIONS[direction]}, ${stops.join(', ')})`;
  return (
    <View style={style}>
      <div style={{...fill, background, zIndex: -1}} />
      {children}
    </View>
  );
}

export function Blur({amount}: BlurProps): ReactElement {
  return <div data-testid="blur-view" style={{...fill, backdropFilter: `blur(${amount}px)`}} />;
}

export function CachedImage({uri, blurRadius, onLoad, onError}: CachedImageProps): ReactElement {
  // A CSS blur fades the image's edges, so the scale moves them out of the frame.
  const blur = blurRadius > 0 ? {filter: `blur(${blurRadius}px)`, transform: 'scale(1.4)'} : {};
  return (
    <img
      src={uri}
      alt=""
      onLoad={onLoad}
      onError={onError}
      style={{...fill, ...blur, objectFit: 'cover'}}
    />
  );
}
