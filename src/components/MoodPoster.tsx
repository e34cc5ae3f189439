import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {type Mood, MOODS} from '../domain/vocabulary';
import {useAdapters} from '../hooks/useAppContext';
import {moodColors, radii, sizes} from '../styles/theme';

const NIGHT_COLOR = '#170B38';
const SUN_COLOR = '#FFF1D6';
const HALO_RADII = [44, 34, 25];
const LAYER_OPACITY = 0.52;

/** Each scene is in a 120 × 180 box, with one outline per depth layer, farthest first. */
const SCENES = [
  {
    sun: {cx: 60, cy: 84},
    outlines: [
      'M0 108Q30 92 62 106T120 100',
      'M0 120Q40 136 76 122T120 124',
      'M0 148Q36 130 70 146T120 146',
    ],
  },
  {
    sun: {cx: 86, cy: 50},
    outlines: [
      'M0 112L38 66L66 102L84 86L120 116',
      'M0 118L22 106L56 132L92 108L120 128',
      'M0 152L40 138L80 154L120 142',
    ],
  },
  {
    sun: {cx: 40, cy: 56},
    outlines: [
      'M0 98H14V86H30V104H52V90H68V72H84V96H102V84H120',
      'M0 122H20V108H40V126H60V112H80V128H96V104H120',
      'M0 140H26V150H48V134H72V152H100V142H120',
    ],
  },
];

/** A landscape in the colour of `mood`. It needs no network and belongs to no title. */
export function MoodPoster({mood, width}: {mood: Mood; width: number}): ReactElement {
  const {Gradient} = useAdapters();
  const {sun, outlines} = SCENES[MOODS.indexOf(mood) % SCENES.length];
  const height = width / sizes.posterAspectRatio;
  return (
    <View aria-hidden style={styles.frame}>
      <Gradient
        colors={[NIGHT_COLOR, moodColors[mood], moodColors[mood], NIGHT_COLOR]}
        locations={[0, 0.55, 0.75, 1]}>
        <Svg width={width} height={height} viewBox="0 0 120 180">
          {HALO_RADII.map(radius => (
            <Circle key={radius} {...sun} r={radius} fill={SUN_COLOR} opacity={0.1} />
          ))}
          <Circle {...sun} r={16} fill={SUN_COLOR} />
          {outlines.map(outline => (
            <Path
              key={outline}
              d={`${outline}V180H0Z`}
              fill={NIGHT_COLOR}
              opacity={LAYER_OPACITY}
            />
          ))}
        </Svg>
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({frame: {borderRadius: radii.md, overflow: 'hidden'}});
