import {getExcludedIds} from './exclusions';
import {getCurrentQueue} from './queue';
import type {UserData} from './records';
import {getRecentlySwipedIds} from './swipes';

/** Returns the titles swiped right in the last 30 days and neither seen nor queued, newest first. */
export function getSavedEarlierIds(data: UserData, now: Date): string[] {
  const excludedIds = getExcludedIds(data);
  const queuedIds = new Set(getCurrentQueue(data.queue, now).map(item => item.titleId));
  return getRecentlySwipedIds(data.swipes, 'right', now).filter(
    id => !excludedIds.has(id) && !queuedIds.has(id),
  );
}
