import type {Icon} from '@solar-icons/react-native/lib/types';
import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {useAdapters} from '../hooks/useAppContext';
import {
  colors,
  glassSurface,
  gradients,
  radii,
  selectedSurface,
  sizes,
  spacing,
  withOpacity,
} from '../styles/theme';
import {Glyph} from './Glyph';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** `main` is the gradient, for the one main action of a screen. */
type ButtonVariant = 'main' | 'glass' | 'selected' | 'light' | 'danger' | 'plain';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: Icon;
  compact?: boolean;
  disabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Partial<Record<ButtonVariant, string>> = {
  light: colors.textOnLight,
  danger: colors.error,
  plain: colors.textSupporting,
};

export function Button({
  label,
  onPress,
  variant = 'main',
  icon,
  compact = false,
  disabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const {Gradient} = useAdapters();
  const color = CONTENT_COLORS[variant] ?? colors.text;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, compact && styles.compact, styles[variant], style]}>
      {variant === 'main' && (
        <Gradient
          colors={gradients.mainButton}
          direction="horizontal"
          style={StyleSheet.absoluteFill}
        />
      )}
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && <Glyph icon={icon} size={compact ? 18 : 20} color={color} />}
      <Text variant={compact ? 'label' : 'bodyStrong'} color={color} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  compact: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.md},
  label: {flexShrink: 1},
  main: {backgroundColor: colors.buttonStart},
  glass: glassSurface,
  selected: {...glassSurface, ...selectedSurface},
  light: {backgroundColor: colors.text},
  danger: {backgroundColor: withOpacity(colors.error, 0.14)},
  plain: {},
});
