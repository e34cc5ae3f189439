import {StarIcon as FilledStarIcon} from '@solar-icons/react-native/bold/star';
import {StarIcon} from '@solar-icons/react-native/linear/star';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatCount} from '../domain/format';
import {colors, sizes} from '../styles/theme';
import {Glyph} from './Glyph';
import {Touchable} from './Touchable';

const STAR_COUNTS = [1, 2, 3, 4, 5];

interface StarRatingProps {
  /** 0 when unrated. */
  stars: number;
  onRate: (stars: number) => void;
}

export function StarRating({stars, onRate}: StarRatingProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Your rating" style={styles.row}>
      {STAR_COUNTS.map(count => (
        <Touchable
          key={count}
          role="radio"
          aria-label={formatCount(count, 'star')}
          aria-checked={count === stars}
          onPress={() => onRate(count)}
          style={styles.star}>
          <Glyph
            icon={count <= stars ? FilledStarIcon : StarIcon}
            size={28}
            color={count <= stars ? colors.warning : colors.textSupporting}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center'},
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
