import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';

import {ListFallback} from '../../components/ListFallback';
import {ListNote} from '../../components/ListNote';
import {PagingFooter} from '../../components/PagingFooter';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeader} from '../../components/SectionHeader';
import {Watermark} from '../../components/Watermark';
import {rankPicks} from '../../domain/picks';
import {MOOD_NAMES} from '../../domain/vocabulary';
import {useBottomClearance} from '../../hooks/useBottomClearance';
import {useOpenTitle} from '../../hooks/useOpenTitle';
import {useTitleList} from '../../hooks/useTitleList';
import type {ScreenProps} from '../../navigation/routes';
import {moodColors} from '../../styles/theme';
import {ResultRow} from './ResultRow';
import {ResultsSkeleton} from './ResultsSkeleton';
import {TopResult} from './TopResult';

const TINT_OPACITY = 0.34;

export function ResultsScreen({route}: ScreenProps<'Results'>): ReactElement {
  const {mood} = route.params;
  const list = useTitleList({type: 'mood', mood});
  const openTitle = useOpenTitle();
  const paddingBottom = useBottomClearance();
  const [topPick, ...otherPicks] = rankPicks(list.picks, list.titles);
  const color = moodColors[mood];

  const header = (
    <>
      <ListNote list={list} />
      <Watermark text={MOOD_NAMES[mood]} color={color} style={styles.watermark} />
      {list.isLoading && <ResultsSkeleton />}
      {topPick && (
        <TopResult key={topPick.title.id} {...topPick} accentColor={color} onPress={openTitle} />
      )}
      {otherPicks.length > 0 && (
        <SectionHeader title={`More ${MOOD_NAMES[mood].toLowerCase()} picks`} />
      )}
    </>
  );

  return (
    <Screen tint={color} tintOpacity={TINT_OPACITY}>
      <ScreenHeader title={MOOD_NAMES[mood]} />
      <FlatList
        role="group"
        tabIndex={0}
        aria-label={`${MOOD_NAMES[mood]} picks`}
        data={otherPicks}
        keyExtractor={pick => pick.title.id}
        renderItem={({item}) => <ResultRow {...item} accentColor={color} onPress={openTitle} />}
        ListHeaderComponent={header}
        ListEmptyComponent={topPick || list.isLoading ? null : <ListFallback list={list} />}
        ListFooterComponent={<PagingFooter paging={list} />}
        onEndReached={list.loadMore}
        initialNumToRender={4}
        windowSize={7}
        contentContainerStyle={[styles.content, {paddingBottom}]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  // The poster covers the bottom of the word.
  watermark: {marginBottom: -12},
});
