import {StarIcon} from '@solar-icons/react-native/bold/star';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Glyph} from '../../components/Glyph';
import {Poster} from '../../components/Poster';
import {Text} from '../../components/Text';
import {formatLength, joinFacts} from '../../domain/format';
import type {Title} from '../../domain/title';
import {useIsLayoutNarrow} from '../../hooks/useIsLayoutNarrow';
import {colors, spacing} from '../../styles/theme';
import {WatchOptions} from './WatchOptions';

export const POSTER_WIDTH = 84;
const MAX_LARGE_NAME_LENGTH = 16;

export function TitleSummary({title}: {title: Title}): ReactElement {
  const hasLargeName = !useIsLayoutNarrow() && title.name.length <= MAX_LARGE_NAME_LENGTH;
  const rating = title.averageRating?.toFixed(1);
  return (
    <View style={styles.row}>
      <Poster title={title} width={POSTER_WIDTH} hasBlurView />
      <View style={styles.text}>
        <Text
          role="heading"
          variant={hasLargeName ? 'screenTitle' : 'cardTitle'}
          maxFontSizeMultiplier={1.5}>
          {title.name}
        </Text>
        <View style={styles.facts}>
          <Text variant="caption" color={colors.textSupporting}>
            {joinFacts(title.year, formatLength(title), title.advisory)}
          </Text>
          {rating && (
            <View
              accessible
              role="img"
              aria-label={`Rated ${rating} out of 10`}
              style={styles.rating}>
              <Glyph icon={StarIcon} size={13} color={colors.warning} />
              <Text variant="label">{rating}</Text>
            </View>
          )}
        </View>
        {title.genres.length > 0 && (
          <Text variant="caption" color={colors.textSupporting}>
            {joinFacts(...title.genres)}
          </Text>
        )}
        <WatchOptions title={title} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  text: {flex: 1, justifyContent: 'center', gap: 2},
  facts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  rating: {flexDirection: 'row', alignItems: 'center', gap: 3},
});
