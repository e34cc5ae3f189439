import {useIsFocused} from '@react-navigation/native';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';

import type {RankedTitle} from '../domain/picks';
import {createPicksQuery, type DeckRequest} from '../services/picksQuery';
import {useServices} from './useAppContext';
import {useSettings} from './useUserData';

export type PicksQuery = UseInfiniteQueryResult<InfiniteData<RankedTitle[]>>;

/** Loads a deck, and loads it again on return from changing a filter in the settings. */
export function usePicks(request: DeckRequest): PicksQuery {
  useSettings();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    ...createPicksQuery(useServices(), request),
    // A refetch would replace the cards in the middle of a deck.
    enabled: query => isFocused && query.state.data === undefined,
  });
}

/** Requests a deck from a form, which shows a failure beside its input. `usePicks` then finds it. */
export function useSubmitVibe(): UseMutationResult<unknown, Error, DeckRequest> {
  const services = useServices();
  return useMutation({
    mutationFn: request =>
      services.queryClient.fetchInfiniteQuery(createPicksQuery(services, request)),
    onSuccess: () => services.analytics.trackEvent('vibe_submitted'),
  });
}
