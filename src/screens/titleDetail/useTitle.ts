import {skipToken, useQuery} from '@tanstack/react-query';

import type {Title} from '../../domain/title';
import {KINDS} from '../../domain/vocabulary';
import {useServices} from '../../hooks/useAppContext';
import {useCachedTitles} from '../../hooks/useCachedTitles';
import {isApiError} from '../../services/apiError';

type TitleState =
  | {status: 'loaded'; title: Title}
  | {status: 'loading' | 'unavailable'}
  | {status: 'failed'; error: Error; retry: () => void};

/** Returns the cached title at once, and the server's when it arrives. `kindParam` may come from a link. */
export function useTitle(kindParam: string, id: string): TitleState {
  const {api, store} = useServices();
  const kind = KINDS.find(candidate => candidate === kindParam);
  const cached = useCachedTitles([id]);
  const {data, error, refetch} = useQuery({
    queryKey: ['title', kind, id],
    queryFn: kind
      ? async () => {
          const title = await api.getTitle(kind, id);
          store.titles.saveTitles([title]);
          return title;
        }
      : skipToken,
  });

  const title = data ?? cached.titles.find(candidate => candidate.kind === kind);
  if (title) {
    return {status: 'loaded', title};
  }
  if (!kind || isApiError(error, 'notFound')) {
    return {status: 'unavailable'};
  }
  return error && !cached.isLoading
    ? {status: 'failed', error, retry: refetch}
    : {status: 'loading'};
}
