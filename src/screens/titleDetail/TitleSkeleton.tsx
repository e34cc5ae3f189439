import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Skeleton} from '../../components/Skeleton';
import {radii, sizes, spacing} from '../../styles/theme';
import {useHeroSize} from './TitleHero';
import {POSTER_WIDTH} from './TitleSummary';

export function TitleSkeleton(): ReactElement {
  const heroSize = useHeroSize();
  return (
    <View accessible role="progressbar" aria-label="Loading title" style={styles.page}>
      <Skeleton {...heroSize} radius={radii.lg} />
      <View style={styles.summary}>
        <Skeleton width={POSTER_WIDTH} height={POSTER_WIDTH / sizes.posterAspectRatio} />
        <View style={styles.facts}>
          <Skeleton width="75%" height={26} radius={radii.sm} />
          <Skeleton width="60%" height={13} radius={radii.sm} />
          <Skeleton width="45%" height={13} radius={radii.sm} />
          <Skeleton width={88} height={30} radius={radii.pill} />
        </View>
      </View>
      <Skeleton width="100%" height={52} radius={radii.pill} />
      <Skeleton width="55%" height={28} radius={radii.sm} />
      <View style={styles.synopsis}>
        <Skeleton width="100%" height={14} radius={radii.sm} />
        <Skeleton width="95%" height={14} radius={radii.sm} />
        <Skeleton width="60%" height={14} radius={radii.sm} />
      </View>
      <Skeleton width="100%" height={168} radius={radii.xl} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {gap: spacing.md, paddingHorizontal: spacing.md},
  summary: {flexDirection: 'row', gap: spacing.md},
  facts: {flex: 1, justifyContent: 'center', gap: spacing.sm},
  synopsis: {gap: spacing.sm},
});
