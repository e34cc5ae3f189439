import type {Icon} from '@solar-icons/react-native/lib/types';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, glassSurface, radii, selectedSurface, sizes} from '../styles/theme';
import {Glyph} from './Glyph';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  /** Replaces the grey of the selected state. */
  selectedColor?: string;
  trailingIcon?: Icon;
  accessibilityLabel?: string;
  disabled?: boolean;
}

/** A pill 36 tall inside a 44 touch target, so wrapped rows need no row gap. */
export function Chip({
  label,
  onPress,
  role = 'button',
  selected = false,
  selectedColor = colors.selected,
  trailingIcon,
  accessibilityLabel = label,
  disabled,
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.pill, selected && {...selectedSurface, backgroundColor: selectedColor}]}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Glyph icon={trailingIcon} size={14} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: 4,
    justifyContent: 'center',
  },
  pill: {
    ...glassSurface,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
});
