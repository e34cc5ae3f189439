import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';

import {getCurrentQueue} from '../domain/queue';
import {type QueueItem, type Settings, updateSettings, type UserData} from '../domain/records';
import {useServices} from './useAppContext';

/**
 * Subscribes to a part of the viewer's data. `select` must return a primitive or a stable reference.
 *
 * A screen without focus catches up when it regains focus, so a swipe renders nothing behind the
 * deck. Settings apply everywhere at once: a back gesture must not show a poster that is now hidden.
 */
export function useUserData<Selection>(select: (data: UserData) => Selection): Selection {
  const {store} = useServices();
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', notify);
      const unsubscribeFromStore = store.state.subscribe((state, previous) => {
        if (
          !navigation ||
          navigation.isFocused() ||
          state.data.settings !== previous.data.settings
        ) {
          notify();
        }
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getData()));
}

export function useSettings(): Settings {
  return useUserData(data => data.settings);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const {store} = useServices();
  return changes => store.update(data => updateSettings(data, changes));
}

export function useQueue(): QueueItem[] {
  return getCurrentQueue(
    useUserData(data => data.queue),
    new Date(),
  );
}
