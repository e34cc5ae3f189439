import {useMemo} from 'react';

import {filterSuggestions, getExcludedIds} from '../../domain/exclusions';
import {getSavedEarlierIds} from '../../domain/savedEarlier';
import type {Title} from '../../domain/title';
import {useCachedTitles} from '../../hooks/useCachedTitles';
import {useUserData} from '../../hooks/useUserData';

/** Bounds the titles read from storage at start-up. */
const MAX_TITLE_COUNT = 60;

export function useSavedEarlier(now: Date): Title[] {
  const data = useUserData(allData => allData);
  const ids = useMemo(() => getSavedEarlierIds(data, now).slice(0, MAX_TITLE_COUNT), [data, now]);
  return filterSuggestions(useCachedTitles(ids).titles, getExcludedIds(data), data.settings);
}
