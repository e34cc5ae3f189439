import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useBottomClearance} from '../../hooks/useBottomClearance';
import {radii, spacing} from '../../styles/theme';
import {Skeleton} from '../Skeleton';
import {CONTROL_SIZE, useDeckLayout} from './useDeckLayout';

export function DeckSkeleton(): ReactElement {
  const {cardWidth, cardHeight, watermarkHeight, detailsHeight} = useDeckLayout();
  const paddingBottom = useBottomClearance();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Finding your picks"
      style={[styles.page, {paddingBottom}]}>
      <View style={[styles.content, {paddingTop: watermarkHeight}]}>
        <Skeleton width={cardWidth} height={cardHeight} radius={radii.xl} />
        <View style={[styles.details, {height: detailsHeight}]}>
          <Skeleton width={180} height={22} radius={radii.sm} />
          <Skeleton width={140} height={12} radius={radii.sm} />
          <Skeleton width={280} height={14} radius={radii.sm} />
          <Skeleton width={200} height={14} radius={radii.sm} />
        </View>
      </View>
      <View style={styles.controls}>
        <Skeleton width={CONTROL_SIZE} height={CONTROL_SIZE} radius={radii.pill} />
        <Skeleton width={100} height={44} radius={radii.pill} />
        <Skeleton width={CONTROL_SIZE} height={CONTROL_SIZE} radius={radii.pill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, alignItems: 'center', gap: spacing.sm},
  content: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  details: {alignItems: 'center', gap: 10, paddingTop: 22},
  controls: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
});
