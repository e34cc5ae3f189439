import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Stop, Text as SvgText} from 'react-native-svg';

import {colors, fonts} from '../styles/theme';

const FONT_SIZE = 96;
const HEIGHT = 76;
/** Advance widths in Inter ExtraBold at `FONT_SIZE`, where only the digit 1 is narrow. */
const NARROW_DIGIT_WIDTH = 45;
const DIGIT_WIDTH = 59;
const POSTER_OVERLAP = 9;

/** A large number that the poster after it partly covers. It is artwork: never scaled or announced. */
export function RankNumeral({rank}: {rank: number}): ReactElement {
  const width = [...String(rank)].reduce(
    (sum, digit) => sum + (digit === '1' ? NARROW_DIGIT_WIDTH : DIGIT_WIDTH),
    0,
  );
  return (
    <View aria-hidden style={styles.numeral}>
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient id="rankFill" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.2} stopColor={colors.text} />
            <Stop offset={1} stopColor={colors.lilac} stopOpacity={0.3} />
          </LinearGradient>
        </Defs>
        <SvgText
          x={-2}
          y={HEIGHT - 3}
          fontFamily={fonts.extraBold}
          fontSize={FONT_SIZE}
          letterSpacing={-4}
          fill="url(#rankFill)">
          {rank}
        </SvgText>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({numeral: {alignSelf: 'flex-end', marginRight: -POSTER_OVERLAP}});
