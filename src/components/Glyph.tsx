import type {Icon} from '@solar-icons/react-native/lib/types';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {colors} from '../styles/theme';

interface GlyphProps {
  icon: Icon;
  size?: number;
  color?: string;
}

/** A decorative icon, hidden from screen readers. */
export function Glyph({
  icon: IconComponent,
  size = 22,
  color = colors.text,
}: GlyphProps): ReactElement {
  return (
    <View aria-hidden>
      <IconComponent size={size} color={color} />
    </View>
  );
}
