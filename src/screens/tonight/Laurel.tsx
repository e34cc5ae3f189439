import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';

import {colors} from '../../styles/theme';

const VIEW_WIDTH = 60;
const VIEW_HEIGHT = 200;
const LEAF_PATH = 'M0 0C-7-7-6-19 0-28C6-19 7-7 0 0Z';
const STEM_RADIUS = 118;
const STEM_CENTER = {x: 142, y: 104};
/** The angle of each pair of leaves on the stem's arc, from its base to its tip. */
const LEAF_ANGLES = [-38, -27, -16, -5, 6, 17, 27];
const TIP_ANGLE = 35;

function getStemTransform(angle: number): string {
  return `translate(${STEM_CENTER.x} ${STEM_CENTER.y}) rotate(${angle}) translate(${-STEM_RADIUS} 0)`;
}

interface LaurelProps {
  side: 'left' | 'right';
  height: number;
}

/** One branch of an award's wreath. */
export function Laurel({side, height}: LaurelProps): ReactElement {
  return (
    <View aria-hidden style={[styles.branch, side === 'right' && styles.mirrored]}>
      <Svg
        width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
        height={height}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        {LEAF_ANGLES.map((angle, index) => (
          <G key={angle} transform={`${getStemTransform(angle)} scale(${1 - index * 0.04})`}>
            <Path d={LEAF_PATH} transform="rotate(-30)" fill={colors.warning} />
            <Path d={LEAF_PATH} transform="rotate(38)" fill={colors.warning} opacity={0.6} />
          </G>
        ))}
        <Path
          d={LEAF_PATH}
          transform={`${getStemTransform(TIP_ANGLE)} scale(0.8)`}
          fill={colors.warning}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  branch: {opacity: 0.85},
  mirrored: {transform: [{scaleX: -1}]},
});
