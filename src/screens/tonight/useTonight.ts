import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useToast} from '../../components/Toast';
import {decideForMe} from '../../domain/decideForMe';
import {
  chooseQueueItem,
  clearQueueChoice,
  removeQueueItem,
  restoreQueueItem,
} from '../../domain/queue';
import type {QueueItem} from '../../domain/records';
import type {Title} from '../../domain/title';
import {useAdapters, useServices} from '../../hooks/useAppContext';
import {useCachedTitles} from '../../hooks/useCachedTitles';
import {useTransientValue} from '../../hooks/useTransientValue';
import {useQueue} from '../../hooks/useUserData';
import type {Reducer} from '../../store/userStore';

const DOUBLE_TAP_INTERVAL_MS = 300;

export interface QueueEntry {
  item: QueueItem;
  title: Title;
}

interface Tonight {
  entries: QueueEntry[];
  isLoading: boolean;
  /** Why "Decide for me" made the current choice. */
  reason: string | undefined;
  /** True just after a change, which moves another control under the finger. */
  isLocked: boolean;
  chooseEntry(entry: QueueEntry): void;
  chooseBestEntry(): void;
  clearChoice(): void;
  removeEntry(entry: QueueEntry): void;
}

export function useTonight(): Tonight {
  const {store, analytics} = useServices();
  const {playHapticTick} = useAdapters();
  const showToast = useToast();
  const queue = useQueue();
  const {titles, isLoading} = useCachedTitles(queue.map(item => item.titleId));
  const [reason, setReason] = useState<string>();
  const [isLocked, setIsLocked] = useTransientValue<true>();
  const entries = queue.flatMap(item =>
    titles.filter(title => title.id === item.titleId).map(title => ({item, title})),
  );

  function updateQueue(reduce: Reducer): void {
    setIsLocked(true, DOUBLE_TAP_INTERVAL_MS);
    store.update(reduce);
  }

  function chooseEntry({item, title}: QueueEntry, choiceReason?: string): void {
    updateQueue(data => chooseQueueItem(data, item));
    setReason(choiceReason);
    playHapticTick();
    AccessibilityInfo.announceForAccessibility(
      `Tonight’s pick: ${title.name}. ${choiceReason ?? ''}`,
    );
    analytics.trackEvent('title_chosen', title.id);
  }

  function chooseBestEntry(): void {
    const recommendation = decideForMe(titles, store.getData(), new Date());
    chooseEntry(entries[titles.indexOf(recommendation.title)], recommendation.reason);
  }

  function removeEntry({item, title}: QueueEntry): void {
    updateQueue(data => removeQueueItem(data, item.id));
    showToast({
      message: `Removed ${title.name}`,
      onUndo: () => store.update(data => restoreQueueItem(data, item, new Date())),
    });
  }

  return {
    entries,
    isLoading,
    reason,
    isLocked: isLocked === true,
    chooseEntry,
    chooseBestEntry,
    clearChoice: () => updateQueue(clearQueueChoice),
    removeEntry,
  };
}
