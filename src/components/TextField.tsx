import type {ReactElement, ReactNode} from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import {colors, glassSurface, radii, spacing, typography} from '../styles/theme';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  leading,
  trailing,
  style,
  ...props
}: TextFieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {leading}
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSupporting}
        selectionColor={colors.violet}
        style={styles.input}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    ...glassSurface,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 18,
    paddingRight: spacing.xs,
    borderRadius: radii.xl,
  },
  // A line height makes iOS draw the text of a single-line input off centre.
  input: {
    ...typography.body,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    maxHeight: 128,
    paddingHorizontal: 0,
    paddingVertical: 14,
    color: colors.text,
  },
});
