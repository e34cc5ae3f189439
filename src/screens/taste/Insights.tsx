import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {formatHour} from '../../domain/format';
import {getTopGenres} from '../../domain/genreWeights';
import type {GenreWeights} from '../../domain/records';
import type {SwipeStats} from '../../domain/tasteMetrics';
import {MOOD_NAMES} from '../../domain/vocabulary';
import {colors, glassSurface, radii, spacing} from '../../styles/theme';
import {RINGS} from './tasteRings';

const TOP_GENRE_COUNT = 5;

function InsightCard({heading, children}: {heading: string; children: ReactNode}): ReactElement {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="section">
        {heading}
      </Text>
      {children}
    </Card>
  );
}

function StatTile({value, label}: {value: string; label: string}): ReactElement {
  return (
    <View accessible style={styles.tile}>
      <Text variant="cardTitle">{value}</Text>
      <Text variant="caption" color={colors.textSupporting}>
        {label}
      </Text>
    </View>
  );
}

function TopGenres({weights}: {weights: GenreWeights}): ReactElement | null {
  const genres = getTopGenres(weights).slice(0, TOP_GENRE_COUNT);
  if (genres.length === 0) {
    return null;
  }
  return (
    <InsightCard heading="Top genres">
      {genres.map((genre, index) => (
        <View key={genre} style={styles.genre}>
          <Text variant="label" style={styles.genreName}>
            {genre}
          </Text>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(weights[genre] / weights[genres[0]]) * 100}%`,
                  opacity: 1 - index * 0.14,
                },
              ]}
            />
          </View>
        </View>
      ))}
    </InsightCard>
  );
}

interface InsightsProps {
  stats: SwipeStats;
  genreWeights: GenreWeights;
}

export function Insights({
  stats: {passRate, mostActiveHour, topMood},
  genreWeights,
}: InsightsProps): ReactElement {
  return (
    <View style={styles.insights}>
      {mostActiveHour !== undefined && (
        <View style={styles.tiles}>
          {topMood && <StatTile value={MOOD_NAMES[topMood]} label="Top mood" />}
          <StatTile value={`${passRate}%`} label="Pass rate" />
          <StatTile value={formatHour(mostActiveHour)} label="Most active" />
        </View>
      )}
      <TopGenres weights={genreWeights} />
      <InsightCard heading="What the rings mean">
        {RINGS.map(({key, label, color, meaning}) => (
          <View key={key} accessible style={styles.legend}>
            <View style={[styles.swatch, {borderColor: color}]} />
            <Text variant="caption" color={colors.textSupporting} style={styles.meaning}>
              <Text variant="label">{`${label}. `}</Text>
              {meaning}
            </Text>
          </View>
        ))}
      </InsightCard>
    </View>
  );
}

const styles = StyleSheet.create({
  insights: {gap: spacing.sm},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    ...glassSurface,
    flexGrow: 1,
    minWidth: 84,
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radii.lg,
  },
  card: {gap: 12},
  genre: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  genreName: {minWidth: 104},
  track: {flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.glass},
  bar: {height: '100%', borderRadius: radii.pill, backgroundColor: colors.violet},
  legend: {flexDirection: 'row', gap: 12},
  swatch: {width: 16, height: 16, marginTop: 1, borderWidth: 3, borderRadius: radii.pill},
  meaning: {flex: 1},
});
