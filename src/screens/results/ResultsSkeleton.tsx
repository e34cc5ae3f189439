import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Skeleton} from '../../components/Skeleton';
import {radii, sizes, spacing} from '../../styles/theme';
import {ROW_HEIGHT} from './ResultRow';
import {useTopPosterWidth} from './TopResult';

export function ResultsSkeleton(): ReactElement {
  const posterWidth = useTopPosterWidth();
  return (
    <View accessible role="progressbar" aria-label="Loading picks" style={styles.container}>
      <Skeleton
        width={posterWidth}
        height={posterWidth / sizes.posterAspectRatio}
        radius={radii.lg}
      />
      <Skeleton width="50%" height={24} radius={radii.sm} />
      <Skeleton width="80%" height={56} />
      <Skeleton width={220} height={52} radius={radii.pill} />
      <Skeleton width="100%" height={ROW_HEIGHT} radius={radii.lg} />
      <Skeleton width="100%" height={ROW_HEIGHT} radius={radii.lg} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.md},
});
