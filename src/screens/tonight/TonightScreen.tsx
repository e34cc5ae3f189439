import {useNavigation} from '@react-navigation/native';
import {MoonStarsIcon} from '@solar-icons/react-native/bold/moon-stars';
import {StarsIcon} from '@solar-icons/react-native/bold/stars';
import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {Skeleton} from '../../components/Skeleton';
import {TabHeader} from '../../components/TabHeader';
import {useTabBarClearance} from '../../hooks/useBottomClearance';
import {useNow} from '../../hooks/useNow';
import {radii, spacing, tints} from '../../styles/theme';
import {ChosenTitle} from './ChosenTitle';
import {QUEUE_ROW_HEIGHT, QueueRow} from './QueueRow';
import {useTonight} from './useTonight';

function QueueSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading your queue" style={styles.skeletons}>
      <Skeleton width="100%" height={QUEUE_ROW_HEIGHT} radius={radii.lg} />
      <Skeleton width="100%" height={QUEUE_ROW_HEIGHT} radius={radii.lg} />
    </View>
  );
}

function EmptyQueue(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={MoonStarsIcon}
      message="Nothing queued — try a vibe check"
      action={{
        label: 'Start a vibe check',
        icon: StarsIcon,
        onPress: () => navigation.navigate('VibeCheck'),
      }}
    />
  );
}

export function TonightScreen(): ReactElement {
  const now = useNow();
  const paddingBottom = useTabBarClearance();
  const {
    entries,
    isLoading,
    reason,
    isLocked,
    chooseEntry,
    chooseBestEntry,
    clearChoice,
    removeEntry,
  } = useTonight();
  const chosenEntry = entries.find(entry => entry.item.chosen);
  const otherEntries = entries.filter(entry => entry !== chosenEntry);
  const emptyContent = isLoading ? <QueueSkeleton /> : <EmptyQueue />;

  const header = chosenEntry ? (
    <>
      <ChosenTitle
        title={chosenEntry.title}
        reason={reason}
        now={now}
        onClearChoice={clearChoice}
      />
      {otherEntries.length > 0 && <SectionHeader title="Also saved" />}
    </>
  ) : (
    entries.length > 1 && (
      <Button
        label="Decide for me"
        icon={StarsIcon}
        onPress={chooseBestEntry}
        style={styles.decide}
      />
    )
  );

  return (
    <Screen tint={tints.violet}>
      <FlatList
        // A new choice remounts the list, which scrolls back to the top where the choice is shown.
        key={chosenEntry?.item.id}
        data={otherEntries}
        keyExtractor={entry => entry.item.id}
        renderItem={({item: entry}) => (
          <QueueRow
            title={entry.title}
            now={now}
            onChoose={() => chooseEntry(entry)}
            onRemove={() => removeEntry(entry)}
          />
        )}
        ListHeaderComponent={
          <>
            <TabHeader
              overline={
                entries.length > 0
                  ? `${entries.length} saved · clears at midnight`
                  : 'Clears at midnight'
              }
              title="Tonight"
            />
            {header}
          </>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={chosenEntry ? null : emptyContent}
        style={isLocked && styles.locked}
        contentContainerStyle={[styles.content, {paddingBottom}]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: 10},
  header: {marginBottom: -10},
  locked: {pointerEvents: 'none'},
  decide: {marginHorizontal: spacing.md, marginBottom: spacing.md},
  skeletons: {gap: 10, paddingHorizontal: spacing.md},
});
