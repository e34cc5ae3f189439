import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {InlineMessage} from '../../components/InlineMessage';
import {spacing} from '../../styles/theme';
import type {SearchResults} from './useSearch';

/** `none` when the viewer has no services to filter by. */
export type ServiceFilter = 'none' | 'applied' | 'bypassed';

interface SearchNotesProps {
  results: SearchResults;
  serviceFilter: ServiceFilter;
  onToggleServiceFilter: () => void;
}

/** Says what limits the results, with the action that lifts the limit. */
export function SearchNotes({
  results,
  serviceFilter,
  onToggleServiceFilter,
}: SearchNotesProps): ReactElement {
  return (
    <View style={styles.notes}>
      {results.cacheReason === 'offline' && (
        <InlineMessage
          tone="info"
          message="You’re offline. Searching titles saved on this phone."
        />
      )}
      {results.cacheReason === 'serverError' && (
        <InlineMessage
          message="Search isn’t responding. Showing titles saved on this phone."
          action={{label: 'Try again', onPress: results.retry}}
        />
      )}
      {serviceFilter === 'applied' && results.titles.length > 0 && (
        <InlineMessage
          tone="info"
          message={results.serviceNote ?? 'On your services'}
          action={{label: 'Show all', onPress: onToggleServiceFilter}}
        />
      )}
      {serviceFilter === 'bypassed' && (
        <InlineMessage
          tone="info"
          message="Showing every service"
          action={{label: 'Only mine', onPress: onToggleServiceFilter}}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: {gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm},
});
