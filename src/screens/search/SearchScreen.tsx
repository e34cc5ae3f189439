import {useScrollToTop} from '@react-navigation/native';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import {type FlatList, StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';

import {ListFallback} from '../../components/ListFallback';
import {ListNote} from '../../components/ListNote';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {TitleGrid} from '../../components/TitleGrid';
import {addRecentSearch} from '../../domain/recentSearches';
import type {Title} from '../../domain/title';
import type {Kind} from '../../domain/vocabulary';
import {useServices} from '../../hooks/useAppContext';
import {useTabBarClearance} from '../../hooks/useBottomClearance';
import {useOpenTitle} from '../../hooks/useOpenTitle';
import {useTitleList} from '../../hooks/useTitleList';
import {useSettings} from '../../hooks/useUserData';
import {spacing, tints} from '../../styles/theme';
import {NoResults} from './NoResults';
import {RecentSearches} from './RecentSearches';
import {SearchField} from './SearchField';
import {SearchNotes, type ServiceFilter} from './SearchNotes';
import {useDebouncedValue} from './useDebouncedValue';
import {useSearch} from './useSearch';

const DEBOUNCE_DELAY_MS = 250;
const INITIAL_FIELD_HEIGHT = 68;
const KIND_OPTIONS: {value: Kind | undefined; label: string}[] = [
  {value: undefined, label: 'All'},
  {value: 'movie', label: 'Movie'},
  {value: 'series', label: 'Series'},
];

export function SearchScreen(): ReactElement {
  const {store} = useServices();
  const {services} = useSettings();
  const openTitle = useOpenTitle();
  const gridRef = useRef<FlatList<Title>>(null);
  useScrollToTop(gridRef);
  const paddingBottom = Math.max(
    useTabBarClearance(),
    useKeyboardState(state => state.height),
  );
  const [fieldHeight, setFieldHeight] = useState(INITIAL_FIELD_HEIGHT);
  const [text, setText] = useState('');
  const [kind, setKind] = useState<Kind>();
  const [showsAllServices, setShowsAllServices] = useState(false);

  const query = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);
  const isSearching = query !== '' && text.trim() !== '';
  const results = useSearch({query, kind, services: showsAllServices ? [] : services});
  const trending = useTitleList({type: 'trending', kind});
  const activeFilter = showsAllServices ? 'bypassed' : 'applied';
  const serviceFilter: ServiceFilter = services.length === 0 ? 'none' : activeFilter;

  useEffect(() => gridRef.current?.scrollToOffset({offset: 0, animated: false}), [query]);

  function changeText(newText: string): void {
    setText(newText);
    if (newText === '') {
      setShowsAllServices(false);
    }
  }

  function saveSearch(): void {
    store.update(data => addRecentSearch(data, text));
  }

  function openResult(title: Title): void {
    saveSearch();
    openTitle(title);
  }

  const toggleServiceFilter = (): void => setShowsAllServices(!showsAllServices);
  const header = (
    <>
      <View style={styles.kinds}>
        <SegmentedControl label="Type" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      </View>
      {isSearching ? (
        <SearchNotes
          results={results}
          serviceFilter={serviceFilter}
          onToggleServiceFilter={toggleServiceFilter}
        />
      ) : (
        <>
          <RecentSearches onSelect={setText} />
          {(trending.isLoading || trending.titles.length > 0) && (
            <SectionHeader title="Trending now" />
          )}
          <ListNote list={trending} />
        </>
      )}
    </>
  );
  const noResults = (
    <NoResults
      onShowAll={serviceFilter === 'applied' ? toggleServiceFilter : undefined}
      onClear={() => changeText('')}
    />
  );

  return (
    <Screen tint={tints.blue}>
      <View style={styles.page}>
        <View
          style={styles.field}
          onLayout={event => setFieldHeight(event.nativeEvent.layout.height)}>
          <SearchField
            text={text}
            isBusy={isSearching && results.isStale}
            onChangeText={changeText}
            onSubmit={saveSearch}
          />
        </View>
        <TitleGrid
          ref={gridRef}
          label={isSearching ? 'Search results' : 'Trending now'}
          list={isSearching ? results : trending}
          header={header}
          fallback={isSearching ? noResults : <ListFallback list={trending} />}
          onPressTitle={openResult}
          contentStyle={{paddingTop: fieldHeight, paddingBottom}}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  field: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  kinds: {paddingHorizontal: spacing.md, paddingBottom: spacing.sm},
});
