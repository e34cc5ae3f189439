import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';

import {filterSuggestions, getExcludedIds, getServiceNote} from '../domain/exclusions';
import {mergePages} from '../domain/mergePages';
import type {Settings} from '../domain/records';
import type {Title, TitlePick} from '../domain/title';
import type {Genre, Kind, Mood} from '../domain/vocabulary';
import {getTitlePath, type ListQuery} from '../services/apiClient';
import {useServices} from './useAppContext';
import {useSettings, useUserData} from './useUserData';

/** The next page loads unasked while exclusions leave fewer titles than this. */
const MIN_VISIBLE_TITLE_COUNT = 10;

export type ListSource =
  | {type: 'trending'; kind?: Kind}
  | {type: 'genre'; genre: Genre}
  | {type: 'mood'; mood: Mood}
  | {type: 'similar'; kind: Kind; id: string};

export interface TitleList {
  titles: Title[];
  /** Filled for a mood list only. */
  picks: TitlePick[];
  /** "Only N on your services", when it applies. */
  serviceNote: string | null;
  isLoading: boolean;
  /** Set only when there is nothing to show, from the server or the cache. */
  error: Error | null;
  isLoadingMore: boolean;
  hasLoadMoreFailed: boolean;
  loadMore(): void;
  retry(): void;
}

function buildRequest(source: ListSource, settings: Settings): {path: string; query: ListQuery} {
  const query: ListQuery = {
    services: settings.services.join(',') || undefined,
    excludedGenres: settings.excludedGenres.join(',') || undefined,
    maxContentRating: settings.maxContentRating ?? undefined,
  };
  switch (source.type) {
    case 'trending':
      return {path: '/titles/trending', query: {...query, kind: source.kind}};
    case 'genre':
      return {path: '/titles', query: {...query, genre: source.genre}};
    case 'mood':
      return {path: '/titles', query: {...query, mood: source.mood}};
    case 'similar':
      return {path: `${getTitlePath(source)}/similar`, query};
  }
}

/** Loads a paged list of suggestions. Its cached first page shows until the server answers. */
export function useTitleList(source: ListSource): TitleList {
  const {api, store} = useServices();
  const settings = useSettings();
  const excludedIds = useUserData(getExcludedIds);
  const {path, query} = buildRequest(source, settings);
  const listKey = JSON.stringify(source);

  const cached = useQuery({
    queryKey: ['cachedList', listKey],
    queryFn: () => store.titles.readList(listKey),
  });
  const {
    data,
    error,
    isFetching,
    isFetchingNextPage,
    isFetchNextPageError,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey: ['titleList', path, query],
    initialPageParam: 1,
    queryFn: async ({pageParam: page, signal}) => {
      const list = await api.getTitleList(path, {...query, page}, signal);
      store.titles.saveTitles(list.titles);
      if (page === 1) {
        store.titles.saveList(listKey, list);
      }
      return list;
    },
    getNextPageParam: list => list.nextPage,
  });

  const {titles, picks} = useMemo(() => {
    const pages = data?.pages ?? (cached.data ? [cached.data] : []);
    return {
      titles: filterSuggestions(mergePages(pages), excludedIds, settings),
      picks: pages.flatMap(page => page.picks ?? []),
    };
  }, [data, cached.data, excludedIds, settings]);

  const canLoadMore = hasNextPage && !isFetching;
  const needsMore = canLoadMore && !error && titles.length < MIN_VISIBLE_TITLE_COUNT;
  useEffect(() => {
    if (needsMore) {
      fetchNextPage();
    }
  }, [needsMore, fetchNextPage, data]);

  const isLoading = titles.length === 0 && (isFetching || needsMore || cached.isLoading);
  return {
    titles,
    picks,
    serviceNote: data && !hasNextPage ? getServiceNote(titles.length, settings.services) : null,
    isLoading,
    error: titles.length === 0 && !isLoading ? error : null,
    isLoadingMore: isFetchingNextPage,
    hasLoadMoreFailed: isFetchNextPageError,
    loadMore: () => canLoadMore && fetchNextPage(),
    retry: refetch,
  };
}
