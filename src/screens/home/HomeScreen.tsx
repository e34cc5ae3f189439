import {useScrollToTop} from '@react-navigation/native';
import {type ReactElement, useRef, useState} from 'react';
import {FlatList} from 'react-native';

import {Screen} from '../../components/Screen';
import {demoteShownTitles, getLeadingIds, type HomeRail} from '../../domain/homeRails';
import {useTabBarClearance} from '../../hooks/useBottomClearance';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useNow} from '../../hooks/useNow';
import {type ListSource, useTitleList} from '../../hooks/useTitleList';
import {tints} from '../../styles/theme';
import {HomeHeader} from './HomeHeader';
import {RailSection} from './RailSection';
import {SavedEarlierRail} from './SavedEarlierRail';
import {SuggestionRail} from './SuggestionRail';
import {useHomeRails} from './useHomeRails';
import {useSavedEarlier} from './useSavedEarlier';

const TRENDING_SOURCE: ListSource = {type: 'trending'};
const NUMBERED_TITLE_COUNT = 10;
/** Past this scroll offset, the rails that follow the viewer's taste are on screen. */
const ORDER_LOCK_OFFSET = 120;

export function HomeScreen(): ReactElement {
  const listRef = useRef<FlatList<HomeRail>>(null);
  useScrollToTop(listRef);
  const paddingBottom = useTabBarClearance();
  const now = useNow();
  const isOnline = useIsOnline();
  const [isScrolled, setIsScrolled] = useState(false);
  const {rails, getIdsBefore, setLeadingIds} = useHomeRails(isScrolled);
  const trending = useTitleList(TRENDING_SOURCE);
  const savedTitles = useSavedEarlier(now);

  const hasTrending = trending.isLoading || trending.titles.length > 0;
  const headerIds = [trending.titles, savedTitles].flatMap(getLeadingIds);
  const header = (
    <>
      <HomeHeader
        now={now}
        heroTitles={demoteShownTitles(trending.titles, headerIds)}
        hasOfflineNote={!isOnline && hasTrending}
      />
      <RailSection
        heading="Trending this week"
        source={TRENDING_SOURCE}
        list={{...trending, titles: trending.titles.slice(0, NUMBERED_TITLE_COUNT)}}
      />
      {savedTitles.length > 0 && <SavedEarlierRail titles={savedTitles} />}
    </>
  );

  return (
    <Screen tint={tints.teal}>
      <FlatList
        ref={listRef}
        testID="home-list"
        data={hasTrending ? rails : []}
        renderItem={({item, index}) => (
          <SuggestionRail
            rail={item}
            shownIds={[...headerIds, ...getIdsBefore(index)]}
            onLeadingIdsChange={setLeadingIds}
          />
        )}
        ListHeaderComponent={header}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > ORDER_LOCK_OFFSET)}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        windowSize={5}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{paddingBottom}}
      />
    </Screen>
  );
}
