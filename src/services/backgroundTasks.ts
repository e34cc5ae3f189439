import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';

import {purgeExpiredQueueItems} from '../domain/queue';
import {getReferencedTitleIds} from '../domain/records';
import {getNextMidnight} from '../domain/time';
import type {AppServices} from './appServices';

/** Long enough for a swipe or the first screen to finish animating before a history is scanned. */
const PERSONA_DELAY_MS = 400;
const EVICTION_DELAY_MS = 10_000;

type StopFunction = () => void;

function watchConnectivity({personaWriter}: AppServices): StopFunction {
  // NetInfo would otherwise poll a third-party host to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return NetInfo.addEventListener(({isConnected}) => {
    onlineManager.setOnline(isConnected !== false);
    personaWriter.rewriteIfDue();
  });
}

/** Timers stop in the background and the time zone can change, so each foreground recomputes. */
function watchClock({store, reminder, analytics, personaWriter}: AppServices): StopFunction {
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;
  function refreshDay(): void {
    const now = new Date();
    store.update(data => purgeExpiredQueueItems(data, now));
    reminder.sync();
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshDay, getNextMidnight(now).getTime() - now.getTime());
  }
  refreshDay();
  const subscription = AppState.addEventListener('change', status => {
    focusManager.setFocused(status === 'active');
    store.flush();
    if (status === 'active') {
      refreshDay();
      personaWriter.rewriteIfDue();
    } else {
      analytics.flush();
    }
  });
  return () => {
    clearTimeout(midnightTimer);
    subscription.remove();
  };
}

function watchStore({store, reminder, analytics, personaWriter}: AppServices): StopFunction {
  let personaTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = store.state.subscribe(({data}, {data: previous}) => {
    if (data.queue !== previous.queue || data.settings !== previous.settings) {
      reminder.sync();
    }
    if (data.swipes !== previous.swipes) {
      clearTimeout(personaTimer);
      personaTimer = setTimeout(() => personaWriter.rewriteIfDue(), PERSONA_DELAY_MS);
    }
    if (!data.settings.analyticsOn) {
      analytics.discardEvents();
    }
  });
  return () => {
    clearTimeout(personaTimer);
    unsubscribe();
  };
}

function scheduleEviction({store}: AppServices): StopFunction {
  const timer = setTimeout(() => {
    // A failed eviction only leaves the cache larger until the next launch.
    store.titles
      .evictOldEntries(() => getReferencedTitleIds(store.getData()))
      .catch(() => undefined);
  }, EVICTION_DELAY_MS);
  return () => clearTimeout(timer);
}

/** Starts the work that belongs to no screen. */
export function startBackgroundTasks(services: AppServices): StopFunction {
  services.analytics.trackEvent('app_opened');
  const stopFunctions = [watchConnectivity, watchClock, watchStore, scheduleEviction].map(start =>
    start(services),
  );
  return () => {
    stopFunctions.forEach(stop => stop());
    services.analytics.discardEvents();
  };
}
