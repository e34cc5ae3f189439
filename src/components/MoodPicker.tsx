import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {type Mood, MOODS} from '../domain/vocabulary';
import {spacing} from '../styles/theme';
import {MoodTile} from './MoodTile';
import {Text} from './Text';

/** Fits the longest mood name at font scale 1, and gives three columns from a width of 360. */
const MIN_TILE_WIDTH = 102;

interface MoodPickerProps {
  mood: Mood | null;
  onChange: (mood: Mood) => void;
}

export function MoodPicker({mood, onChange}: MoodPickerProps): ReactElement {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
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
            style={[styles.tile, {flexBasis}]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 12},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {flexGrow: 1, paddingLeft: 10, paddingRight: 0},
});
