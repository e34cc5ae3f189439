import {addSwipeToGenreWeights, recomputeGenreWeights} from './genreWeights';
import {addQueueItem, removeQueueItem} from './queue';
import type {Swipe, UserData} from './records';
import {filterRecent, toLocalDay} from './time';

/** A right swipe also queues the title, under the swipe's id so that `undoSwipe` finds the item. */
export function recordSwipe(data: UserData, swipe: Swipe): UserData {
  const recorded = addSwipeToGenreWeights({...data, swipes: data.swipes.concat(swipe)}, swipe);
  return swipe.direction === 'right'
    ? addQueueItem(recorded, swipe.id, swipe.titleId, new Date(swipe.createdAt))
    : recorded;
}

export function undoSwipe(data: UserData, swipeId: string): UserData {
  const swipes = data.swipes.filter(swipe => swipe.id !== swipeId);
  return recomputeGenreWeights(removeQueueItem({...data, swipes}, swipeId));
}

/** Queues a title from outside the deck. It counts as a right swipe at most once a day. */
export function addToTonight(data: UserData, swipe: Omit<Swipe, 'direction'>): UserData {
  const now = new Date(swipe.createdAt);
  const wasSavedToday = data.swipes.some(
    earlier =>
      earlier.titleId === swipe.titleId &&
      earlier.direction === 'right' &&
      toLocalDay(new Date(earlier.createdAt)) === toLocalDay(now),
  );
  return wasSavedToday
    ? addQueueItem(data, swipe.id, swipe.titleId, now)
    : recordSwipe(data, {...swipe, direction: 'right'});
}

/** Returns the ids of the titles swiped in `direction` in the last 30 days, most recent first. */
export function getRecentlySwipedIds(
  swipes: Swipe[],
  direction: Swipe['direction'],
  now: Date,
): string[] {
  const matches = filterRecent(swipes, now).filter(swipe => swipe.direction === direction);
  return [...new Set(matches.map(swipe => swipe.titleId).reverse())];
}
