import FastImage from '@d11/react-native-fast-image';
import {BlurView} from '@react-native-community/blur';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

import {colors} from '../../styles/theme';
import type {BlurProps, CachedImageProps, GradientProps} from '../deviceAdapters';

const GRADIENT_START = {x: 0, y: 0};
const GRADIENT_ENDS = {vertical: {x: 0, y: 1}, horizontal: {x: 1, y: 0}, diagonal: {x: 1, y: 1}};

export function Gradient({direction = 'vertical', ...props}: GradientProps): ReactElement {
  return <LinearGradient start={GRADIENT_START} end={GRADIENT_ENDS[direction]} {...props} />;
}

export function Blur({amount}: BlurProps): ReactElement {
  return (
    <BlurView
      blurType="dark"
      blurAmount={amount}
      overlayColor="transparent"
      reducedTransparencyFallbackColor={colors.raised}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function CachedImage({uri, ...props}: CachedImageProps): ReactElement {
  return <FastImage source={{uri}} transition="fade" style={StyleSheet.absoluteFill} {...props} />;
}
