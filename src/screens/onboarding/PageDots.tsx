import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../../styles/theme';

export function PageDots({
  pageIndex,
  pageCount,
}: {
  pageIndex: number;
  pageCount: number;
}): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.row}>
      {Array.from({length: pageCount}, (_dot, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.activeDot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center', gap: 6},
  dot: {width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.selected},
  activeDot: {width: 22, backgroundColor: colors.text},
});
