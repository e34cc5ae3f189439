import {useCallback, useMemo, useState} from 'react';

import {type HomeRail, listHomeRails} from '../../domain/homeRails';
import {getLikedTitleIds} from '../../domain/preferences';
import {useSettings, useUserData} from '../../hooks/useUserData';

interface HomeRails {
  rails: HomeRail[];
  /** Returns the ids that lead the rails before `railIndex`. */
  getIdsBefore(railIndex: number): string[];
  setLeadingIds(railKey: string, ids: string[]): void;
}

/** While `isOrderLocked`, a change of taste moves no rail, so the viewer keeps the scroll position. */
export function useHomeRails(isOrderLocked: boolean): HomeRails {
  const likedTitleIds = useUserData(getLikedTitleIds);
  const weights = useUserData(data => data.tasteProfile.genreWeights);
  const {excludedGenres} = useSettings();
  const latestRails = useMemo(
    () => listHomeRails(likedTitleIds, weights, excludedGenres),
    [likedTitleIds, weights, excludedGenres],
  );
  const [rails, setRails] = useState(latestRails);
  if (!isOrderLocked && rails !== latestRails) {
    setRails(latestRails);
  }

  const [leadingIdsByRail, setLeadingIdsByRail] = useState<Partial<Record<string, string[]>>>({});
  const setLeadingIds = useCallback(
    (railKey: string, ids: string[]) =>
      setLeadingIdsByRail(current => ({...current, [railKey]: ids})),
    [],
  );
  return {
    rails,
    getIdsBefore: railIndex =>
      rails.slice(0, railIndex).flatMap(rail => leadingIdsByRail[rail.key] ?? []),
    setLeadingIds,
  };
}
