import type {ReactElement, ReactNode} from 'react';
import {ScrollView, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {spacing} from '../styles/theme';

interface ChipRowProps {
  label: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One scrolling line of chips, with a gutter at each end. */
export function ChipRow({label, children, style}: ChipRowProps): ReactElement {
  return (
    <ScrollView
      role="group"
      aria-label={label}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, style]}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0},
  content: {gap: spacing.sm, paddingHorizontal: spacing.md},
});
