import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {type Mood, MOODS} from '../domain/vocabulary';
import {spacing} from '../styles/theme';
import {MoodTile} from './MoodTile';
import {Text} from './Text';

/** The screen width, at font scale 1, in which the longest mood name fits one of three columns. */
const MIN_THREE_COLUMN_WIDTH = 355;

interface MoodPickerProps {
  mood: Mood | null;
  onChange: (mood: Mood) => void;
}

export function MoodPicker({mood, onChange}: MoodPickerProps): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const hasThreeColumns = width >= MIN_THREE_COLUMN_WIDTH * fontScale;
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
            style={hasThreeColumns ? styles.tile : styles.wideTile}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 12},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {flexGrow: 1, flexBasis: '30%', paddingLeft: 10, paddingRight: 0},
  wideTile: {flexGrow: 1, flexBasis: '45%'},
});
