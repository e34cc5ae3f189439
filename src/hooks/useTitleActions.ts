import {useToast} from '../components/Toast';
import {markWatched, rateTitle, restoreWatched, unmarkWatched} from '../domain/library';
import {removeQueueItem, restoreQueueItem} from '../domain/queue';
import type {Swipe} from '../domain/records';
import {addToTonight} from '../domain/swipes';
import type {Title} from '../domain/title';
import {useAdapters, useServices} from './useAppContext';
import {useDoubleTapGuard} from './useDoubleTapGuard';
import {useQueue, useUserData} from './useUserData';
import {createId} from '../services/createId';

interface TitleActions {
  isQueued: boolean;
  isWatched: boolean;
  /** 0 when unrated. */
  stars: number;
  toggleQueued(): void;
  toggleWatched(): void;
  setRating(stars: number): void;
}

/** The viewer's records about `title`, and the actions that change them. */
export function useTitleActions(title: Title, source: Swipe['source']): TitleActions {
  const {store, analytics} = useServices();
  const {playHapticTick} = useAdapters();
  const showToast = useToast();
  const titleId = title.id;
  const queueItem = useQueue().find(item => item.titleId === titleId);
  const watchedMark = useUserData(data => data.watched.find(mark => mark.titleId === titleId));
  const rating = useUserData(data => data.ratings.find(record => record.titleId === titleId));

  function toggleQueued(): void {
    if (queueItem) {
      store.update(data => removeQueueItem(data, queueItem.id));
      showToast({
        message: 'Removed from tonight',
        onUndo: () => store.update(data => restoreQueueItem(data, queueItem, new Date())),
      });
      return;
    }
    const swipe = {
      id: createId(),
      titleId,
      source,
      mood: null,
      genres: title.genres,
      decisionMs: null,
      createdAt: Date.now(),
    };
    store.update(data => addToTonight(data, swipe), [title]);
    playHapticTick();
    analytics.trackEvent('title_saved', titleId);
  }

  function toggleWatched(): void {
    if (!watchedMark) {
      store.update(data => markWatched(data, titleId, new Date()), [title]);
      return;
    }
    store.update(data => unmarkWatched(data, titleId));
    showToast({
      message: rating ? 'Marked as not watched, and your rating removed' : 'Marked as not watched',
      onUndo: () => store.update(data => restoreWatched(data, watchedMark, rating)),
    });
  }

  function setRating(stars: number): void {
    store.update(data => rateTitle(data, title, stars, new Date()), [title]);
    playHapticTick();
  }

  return {
    isQueued: queueItem !== undefined,
    isWatched: watchedMark !== undefined,
    stars: rating?.stars ?? 0,
    toggleQueued: useDoubleTapGuard(toggleQueued),
    toggleWatched: useDoubleTapGuard(toggleWatched),
    setRating,
  };
}
