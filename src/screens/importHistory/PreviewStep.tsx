import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {InlineMessage} from '../../components/InlineMessage';
import {PageFooter} from '../../components/ScrollPage';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {TitleRow} from '../../components/TitleRow';
import {formatCount, formatNumber, joinFacts} from '../../domain/format';
import {
  applyWatchHistory,
  findNewRecords,
  type MatchedTitle,
} from '../../domain/watchHistory/applyHistory';
import type {HistoryRow} from '../../domain/watchHistory/layouts';
import {useServices} from '../../hooks/useAppContext';
import type {HistoryMatches} from '../../services/matchHistory';
import {SAVE_FAILED_MESSAGE} from '../../services/pickTextFile';
import {colors, spacing} from '../../styles/theme';

interface PreviewStepProps extends HistoryMatches {
  skippedRowCount: number;
  /** Receives a phrase such as "3 watched titles and 2 ratings". */
  onImported: (summary: string) => void;
  onCancel: () => void;
}

function renderRow({item}: {item: MatchedTitle | HistoryRow}): ReactElement {
  if ('title' in item) {
    return <TitleRow {...item} />;
  }
  return (
    <Text numberOfLines={2} style={styles.unmatchedRow}>
      {joinFacts(item.entry.name, item.entry.year)}
    </Text>
  );
}

export function PreviewStep({
  matches,
  unmatchedRows,
  skippedRowCount,
  onImported,
  onCancel,
}: PreviewStepProps): ReactElement {
  const {store} = useServices();
  const [showsMatches, setShowsMatches] = useState(matches.length > 0);
  const {watched, ratings} = useMemo(
    () => findNewRecords(store.getData(), matches, new Date()),
    [store, matches],
  );
  const hasNewRecords = watched.length + ratings.length > 0;
  const summary = `${formatCount(watched.length, 'watched title')} and ${formatCount(ratings.length, 'rating')}`;
  const importMutation = useMutation({
    mutationFn: () =>
      store.commit(
        data => applyWatchHistory(data, matches, new Date()),
        matches.map(match => match.title),
      ),
    onSuccess: () => onImported(summary),
  });

  const listOptions = [
    {value: true, label: `Matched (${formatNumber(matches.length)})`},
    {value: false, label: `Unmatched (${formatNumber(unmatchedRows.length)})`},
  ];
  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="screenTitle">
        {hasNewRecords ? 'Ready to import' : 'Nothing new to import'}
      </Text>
      <Text color={colors.textSupporting}>
        {hasNewRecords
          ? `This adds ${summary}.`
          : 'Every matched title is already in your history.'}
        {unmatchedRows.length > 0 && ' Unmatched titles are left out, never guessed.'}
        {skippedRowCount > 0 &&
          ` ${formatCount(skippedRowCount, 'row')} named no whole movie or series.`}
      </Text>
      <SegmentedControl
        label="Rows"
        options={listOptions}
        value={showsMatches}
        onChange={setShowsMatches}
      />
    </View>
  );
  return (
    <>
      <FlatList<MatchedTitle | HistoryRow>
        data={showsMatches ? matches : unmatchedRows}
        renderItem={renderRow}
        ListHeaderComponent={header}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
      <PageFooter>
        {importMutation.isError && <InlineMessage message={SAVE_FAILED_MESSAGE} />}
        {hasNewRecords && (
          <Button
            label="Import"
            isBusy={importMutation.isPending}
            onPress={() => importMutation.mutate()}
          />
        )}
        <Button
          variant="glass"
          label="Choose another file"
          disabled={importMutation.isPending}
          onPress={onCancel}
        />
      </PageFooter>
    </>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.md},
  header: {gap: 12, paddingTop: spacing.md, paddingBottom: spacing.sm},
  unmatchedRow: {paddingVertical: 12, borderBottomWidth: 1, borderBottomColor: colors.glass},
});
