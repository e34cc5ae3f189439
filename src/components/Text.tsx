import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';

import {colors, typography} from '../styles/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: string;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = colors.text,
  centered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const textAlign = centered ? 'center' : undefined;
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'screenTitle' ? 1.5 : 2}
      style={[typography[variant], {color, textAlign}, style]}
      {...props}
    />
  );
}
