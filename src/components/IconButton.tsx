import type {Icon} from '@solar-icons/react-native/lib/types';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useAdapters} from '../hooks/useAppContext';
import {glassSurface, gradients, radii, sizes} from '../styles/theme';
import {Glyph} from './Glyph';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: Icon;
  label: string;
  onPress: () => void;
  variant?: 'glass' | 'main' | 'plain';
  size?: number;
  color?: string;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'glass',
  size = sizes.touchTarget,
  color,
  disabled,
}: IconButtonProps): ReactElement {
  const {Gradient} = useAdapters();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, variant === 'glass' && glassSurface, {width: size, height: size}]}>
      {variant === 'main' && (
        <Gradient
          colors={gradients.mainButton}
          direction="horizontal"
          style={StyleSheet.absoluteFill}
        />
      )}
      <Glyph icon={icon} size={Math.round(size * 0.47)} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
