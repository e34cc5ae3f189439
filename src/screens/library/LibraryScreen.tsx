import {CheckCircleIcon} from '@solar-icons/react-native/bold/check-circle';
import {ForbiddenCircleIcon} from '@solar-icons/react-native/bold/forbidden-circle';
import {type ReactElement, useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {formatCount} from '../../domain/format';
import {hideTitle, restoreWatched, unhideTitle, unmarkWatched} from '../../domain/library';
import type {TitleMark} from '../../domain/records';
import {useServices} from '../../hooks/useAppContext';
import {useBottomClearance} from '../../hooks/useBottomClearance';
import {useDoubleTapGuard} from '../../hooks/useDoubleTapGuard';
import {useUserData} from '../../hooks/useUserData';
import type {ScreenProps} from '../../navigation/routes';
import type {Reducer} from '../../store/userStore';
import {colors, spacing, tints} from '../../styles/theme';
import {LibraryRow} from './LibraryRow';

type ListName = 'watched' | 'hidden';

const LIST_OPTIONS: {value: ListName; label: string}[] = [
  {value: 'watched', label: 'Watched'},
  {value: 'hidden', label: 'Hidden'},
];

export function LibraryScreen({navigation}: ScreenProps<'Library'>): ReactElement {
  const {store} = useServices();
  const showToast = useToast();
  const bottomClearance = useBottomClearance();
  const [listName, setListName] = useState<ListName>('watched');
  const marks = useUserData(data => data[listName]);
  const ratings = useUserData(data => data.ratings);
  const newestMarks = useMemo(() => [...marks].reverse(), [marks]);
  const ratingsById = useMemo(
    () => new Map(ratings.map(rating => [rating.titleId, rating])),
    [ratings],
  );

  // The next row moves under the finger, so a double tap would restore two titles.
  const restoreTitle = useDoubleTapGuard((mark: TitleMark, name: string) => {
    const {titleId} = mark;
    const isWatched = listName === 'watched';
    const undoRestore: Reducer = isWatched
      ? data => restoreWatched(data, mark, ratingsById.get(titleId))
      : data => hideTitle(data, titleId, new Date(mark.markedAt));
    store.update(data => (isWatched ? unmarkWatched(data, titleId) : unhideTitle(data, titleId)));
    const ratingNote = isWatched && ratingsById.has(titleId) ? ' and removed your rating' : '';
    showToast({message: `Restored ${name}${ratingNote}`, onUndo: () => store.update(undoRestore)});
  });

  const emptyState =
    listName === 'watched' ? (
      <EmptyState
        icon={CheckCircleIcon}
        message="Nothing marked as watched yet"
        action={{
          label: 'Import watch history',
          onPress: () => navigation.navigate('ImportHistory'),
        }}
      />
    ) : (
      <EmptyState
        icon={ForbiddenCircleIcon}
        message="Nothing hidden yet"
        detail="Titles you mark “Not for me” go here."
        action={{label: 'Back to Settings', onPress: () => navigation.goBack()}}
      />
    );

  return (
    <Screen tint={tints.teal} tintOpacity={0.7}>
      <ScreenHeader title="Watched and hidden" />
      <View style={styles.controls}>
        <SegmentedControl
          label="List"
          options={LIST_OPTIONS}
          value={listName}
          onChange={setListName}
        />
        {marks.length > 0 && (
          <Text
            variant="caption"
            color={
              colors.textSupporting
            }>{`${formatCount(marks.length, 'title')} left out of your suggestions`}</Text>
        )}
      </View>
      <FlatList
        key={listName}
        data={newestMarks}
        keyExtractor={mark => mark.titleId}
        renderItem={({item}) => (
          <LibraryRow
            titleId={item.titleId}
            stars={ratingsById.get(item.titleId)?.stars}
            onRestore={name => restoreTitle(item, name)}
          />
        )}
        ListEmptyComponent={emptyState}
        windowSize={5}
        contentContainerStyle={[styles.list, {paddingBottom: bottomClearance}]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.sm},
  list: {flexGrow: 1, paddingHorizontal: spacing.md},
});
