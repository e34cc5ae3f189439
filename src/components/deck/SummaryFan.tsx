import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Title} from '../../domain/title';
import {colors, radii, sizes, withOpacity} from '../../styles/theme';
import {Poster} from '../Poster';
import {useDeckLayout} from './useDeckLayout';

/** By the number of posters: their width as a share of a card's, and their spacing as a share of that. */
const FAN_LAYOUTS = [
  {scale: 0.76, spread: 0},
  {scale: 0.64, spread: 0.62},
  {scale: 0.58, spread: 0.52},
  {scale: 0.52, spread: 0.42},
  {scale: 0.5, spread: 0.34},
];
const DEGREES_PER_SPREAD = 20;

interface SummaryFanProps {
  /** One to five titles. */
  titles: Title[];
  isDimmed?: boolean;
}

/** Spreads every poster of a deck in an arc, with the middle one in front. */
export function SummaryFan({titles, isDimmed = false}: SummaryFanProps): ReactElement {
  const {scale, spread} = FAN_LAYOUTS[titles.length - 1];
  const width = Math.round(useDeckLayout().cardWidth * scale);
  return (
    <View style={[styles.fan, {height: (width / sizes.posterAspectRatio) * 1.05}]}>
      {titles.map((title, index) => {
        const step = index - (titles.length - 1) / 2;
        const offset = step * spread;
        const transform = [
          {translateX: offset * width},
          {translateY: offset ** 2 * width * 0.3},
          {rotate: `${offset * DEGREES_PER_SPREAD}deg`},
        ];
        return (
          <View
            key={title.id}
            style={[styles.poster, {transform, zIndex: titles.length - Math.ceil(Math.abs(step))}]}>
            <Poster title={title} width={width} />
            {isDimmed && <View style={styles.shade} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: {alignItems: 'center'},
  poster: {
    position: 'absolute',
    borderRadius: radii.md,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.55)',
  },
  shade: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.md,
    backgroundColor: withOpacity(colors.page, 0.55),
  },
});
