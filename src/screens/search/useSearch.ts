import {keepPreviousData, useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import type {Paging} from '../../components/PagingFooter';
import {buildSearchEntries, searchCachedTitles} from '../../domain/cachedSearch';
import {getServiceNote, isOnServices} from '../../domain/exclusions';
import {mergePages} from '../../domain/mergePages';
import type {Title} from '../../domain/title';
import type {Kind, Service} from '../../domain/vocabulary';
import {useServices} from '../../hooks/useAppContext';
import {useIsOnline} from '../../hooks/useIsOnline';

interface SearchRequest {
  query: string;
  kind: Kind | undefined;
  services: Service[];
}

export interface SearchResults extends Paging {
  titles: Title[];
  /** Why the titles come from the cache, or null when they come from the server. */
  cacheReason: 'offline' | 'serverError' | null;
  serviceNote: string | null;
  isLoading: boolean;
  /** True while `titles` still belong to the previous request. */
  isStale: boolean;
  retry(): void;
}

function useCachedSearch(
  {query, kind, services}: SearchRequest,
  isEnabled: boolean,
): {titles: Title[]; isLoading: boolean} {
  const {store} = useServices();
  const {data: entries, isLoading} = useQuery({
    queryKey: ['searchEntries'],
    queryFn: async () => buildSearchEntries(await store.titles.readAllTitles()),
    enabled: isEnabled,
    staleTime: 0,
    structuralSharing: false,
  });
  const matches = useMemo(
    () => (entries && isEnabled ? searchCachedTitles(entries, query) : []),
    [entries, isEnabled, query],
  );
  return {
    titles: matches.filter(
      title => (!kind || title.kind === kind) && isOnServices(title, services),
    ),
    isLoading,
  };
}

/** Searches on the server, or in the cached titles when offline or after a failure. */
export function useSearch(request: SearchRequest): SearchResults {
  const {api, store} = useServices();
  const isOnline = useIsOnline();
  const hasQuery = request.query !== '';
  const params = {
    q: request.query,
    kind: request.kind,
    services: request.services.join(',') || undefined,
  };

  const {
    data,
    isLoadingError,
    isPlaceholderData,
    isFetching,
    isFetchingNextPage,
    isFetchNextPageError,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey: ['search', params],
    initialPageParam: 1,
    queryFn: async ({pageParam: page, signal}) => {
      const list = await api.getTitleList('/titles/search', {...params, page}, signal);
      store.titles.saveTitles(list.titles);
      return list;
    },
    getNextPageParam: list => list.nextPage,
    enabled: hasQuery && isOnline,
    placeholderData: keepPreviousData,
    // An empty query has no results, so a new search never starts with those of the last one.
    initialData: hasQuery ? undefined : {pages: [], pageParams: []},
  });
  const serverErrorReason = isLoadingError ? 'serverError' : null;
  const cacheReason = isOnline ? serverErrorReason : 'offline';
  const cached = useCachedSearch(request, hasQuery && cacheReason !== null);

  const serverTitles = mergePages(data?.pages ?? []);
  const isStale = isPlaceholderData && cacheReason === null;
  return {
    titles: cacheReason ? cached.titles : serverTitles,
    cacheReason,
    serviceNote:
      cacheReason || isStale ? null : getServiceNote(serverTitles.length, request.services),
    isLoading: cacheReason ? cached.isLoading : !data || (isStale && serverTitles.length === 0),
    isStale,
    isLoadingMore: isFetchingNextPage,
    hasLoadMoreFailed: isFetchNextPageError && cacheReason === null,
    loadMore: () => isOnline && hasNextPage && !isFetching && fetchNextPage(),
    retry: refetch,
  };
}
