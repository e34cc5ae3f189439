import type {ReactElement} from 'react';
import {ScrollView, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {spacing} from '../styles/theme';
import {Chip} from './Chip';

interface ChipRowProps {
  labels: string[];
  selectedLabel?: string;
  onPress: (label: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** One scrolling line of suggested prompts, with a gutter at each end. */
export function ChipRow({labels, selectedLabel, onPress, style}: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, style]}
      contentContainerStyle={styles.content}>
      {labels.map(label => (
        <Chip
          key={label}
          label={label}
          selected={label === selectedLabel}
          onPress={() => onPress(label)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0},
  content: {gap: spacing.sm, paddingHorizontal: spacing.md},
});
