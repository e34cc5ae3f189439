import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Text} from '../../components/Text';
import {clearRecentSearches} from '../../domain/recentSearches';
import {useServices} from '../../hooks/useAppContext';
import {useUserData} from '../../hooks/useUserData';
import {spacing} from '../../styles/theme';

export function RecentSearches({
  onSelect,
}: {
  onSelect: (query: string) => void;
}): ReactElement | null {
  const {store} = useServices();
  const queries = useUserData(data => data.recentSearches);
  if (queries.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.heading}>
          Recent searches
        </Text>
        <Button
          label="Clear"
          accessibilityLabel="Clear recent searches"
          variant="plain"
          compact
          onPress={() => store.update(clearRecentSearches)}
        />
      </View>
      <View style={styles.chips}>
        {queries.map(query => (
          <Chip key={query} label={query} onPress={() => onSelect(query)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {paddingLeft: spacing.md, marginBottom: spacing.xs},
  header: {flexDirection: 'row', alignItems: 'center'},
  heading: {flex: 1},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingRight: spacing.md},
});
