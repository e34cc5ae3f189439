import memoizeOne from 'memoize-one';

import type {Swipe, UserData} from './records';

const getCommittedIds = memoizeOne(
  (swipes: Swipe[]): ReadonlySet<string> =>
    new Set(swipes.filter(swipe => swipe.direction === 'right').map(swipe => swipe.titleId)),
);

/** "Add to tonight" records a right swipe, so both ways to commit reveal the artwork. */
export function isArtworkHidden(data: UserData, titleId: string): boolean {
  return data.settings.blindMode && !getCommittedIds(data.swipes).has(titleId);
}
