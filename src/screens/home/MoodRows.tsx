import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {MoodTile} from '../../components/MoodTile';
import {MOODS} from '../../domain/vocabulary';
import {spacing} from '../../styles/theme';

const COLUMN_COUNT = MOODS.length / 2;
const MOOD_COLUMNS = MOODS.slice(0, COLUMN_COUNT).map((mood, index) => [
  mood,
  MOODS[index + COLUMN_COUNT],
]);

export function MoodRows(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollView
      role="group"
      aria-label="Moods"
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.columns}>
      {MOOD_COLUMNS.map(moods => (
        <View key={moods[0]} style={styles.column}>
          {moods.map(mood => (
            <MoodTile
              key={mood}
              mood={mood}
              onPress={() => navigation.navigate('Results', {mood})}
              style={styles.tile}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: {gap: spacing.sm, paddingHorizontal: spacing.md},
  column: {gap: spacing.sm},
  tile: {minWidth: 94, minHeight: 64, paddingRight: spacing.sm},
});
