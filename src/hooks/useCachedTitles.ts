import {useQuery} from '@tanstack/react-query';

import type {Title} from '../domain/title';
import {useServices} from './useAppContext';

interface CachedTitles {
  /** In the order of the requested ids. */
  titles: Title[];
  isLoading: boolean;
}

/** Resolves the ids that records refer to, from memory at once or else from storage. */
export function useCachedTitles(ids: string[]): CachedTitles {
  const {store} = useServices();
  const missingIds = ids.filter(id => !store.titles.peekTitle(id));
  const {isLoading} = useQuery({
    queryKey: ['cachedTitles', missingIds],
    queryFn: () => store.titles.readTitles(missingIds),
    enabled: missingIds.length > 0,
    gcTime: 0,
  });
  return {titles: ids.flatMap(id => store.titles.peekTitle(id) ?? []), isLoading};
}
