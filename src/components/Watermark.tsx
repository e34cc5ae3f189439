import type {ReactElement} from 'react';
import {type StyleProp, useWindowDimensions, View, type ViewStyle} from 'react-native';
import Svg, {Text as SvgText} from 'react-native-svg';

import {colors, fonts, spacing} from '../styles/theme';

const MAX_FONT_SIZE = 92;
/** The mean width of an Inter ExtraBold capital, as a share of the font size. */
const GLYPH_WIDTH_RATIO = 0.72;

interface WatermarkProps {
  text: string;
  /** Defaults to the window's width. */
  width?: number;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

/** The large faint word behind a screen's main object. It is artwork: never scaled or announced. */
export function Watermark({text, width, color = colors.text, style}: WatermarkProps): ReactElement {
  const window = useWindowDimensions();
  const fullWidth = width ?? window.width;
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    (fullWidth - 2 * spacing.md) / (text.length * GLYPH_WIDTH_RATIO),
  );
  return (
    <View aria-hidden style={style}>
      <Svg width={fullWidth} height={fontSize}>
        <SvgText
          x={fullWidth / 2}
          y={fontSize * 0.86}
          textAnchor="middle"
          fontFamily={fonts.extraBold}
          fontSize={fontSize}
          letterSpacing={-fontSize * 0.02}
          fill={color}
          opacity={0.11}>
          {text.toUpperCase()}
        </SvgText>
      </Svg>
    </View>
  );
}
