import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {type Mood, MOODS} from '../domain/vocabulary';
import {spacing} from '../styles/theme';
import {MoodTile} from './MoodTile';
import {Text} from './Text';

/** Above this font scale, the longest mood name does not fit a third of the screen. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.1;

interface MoodPickerProps {
  mood: Mood | null;
  onChange: (mood: Mood) => void;
}

export function MoodPicker({mood, onChange}: MoodPickerProps): ReactElement {
  const hasLargeText = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE;
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section">
        Mood
      </Text>
      <View role="radiogroup" aria-label="Mood" style={styles.grid}>
        {MOODS.map(option => (
          <MoodTile
            key={option}
            mood={option}
            selected={option === mood}
            onPress={() => onChange(option)}
            style={hasLargeText ? styles.wideTile : styles.tile}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 12},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {flexGrow: 1, flexBasis: '30%'},
  wideTile: {flexGrow: 1, flexBasis: '45%'},
});
