import {QueryClient} from '@tanstack/react-query';

import type {DeviceAdapters} from '../adapters/deviceAdapters';
import {UserStore} from '../store/userStore';
import {Analytics} from './analytics';
import {ApiClient} from './apiClient';
import {PersonaWriter} from './personaWriter';
import {Reminder} from './reminder';

const QUERY_STALE_TIME_MS = 30 * 60 * 1000;

export interface AppServices {
  api: ApiClient;
  store: UserStore;
  queryClient: QueryClient;
  analytics: Analytics;
  reminder: Reminder;
  personaWriter: PersonaWriter;
}

export async function createAppServices(
  adapters: DeviceAdapters,
  apiBaseUrl: string,
): Promise<AppServices> {
  const api = new ApiClient(apiBaseUrl);
  const store = await UserStore.open(adapters.storage);
  // HttpClient retries and reports the offline state itself, so queries neither retry nor pause.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: QUERY_STALE_TIME_MS,
      },
      mutations: {networkMode: 'always'},
    },
  });
  return {
    api,
    store,
    queryClient,
    analytics: new Analytics(api, store),
    reminder: new Reminder(adapters.notifier, store),
    personaWriter: new PersonaWriter(api, store),
  };
}

export async function clearAllData(services: AppServices, adapters: DeviceAdapters): Promise<void> {
  // A request still in flight would write its titles back into the emptied store.
  await services.queryClient.cancelQueries();
  await services.store.clear();
  services.analytics.discardEvents();
  services.queryClient.clear();
  await Promise.all([services.reminder.sync(), adapters.clearImageCache()]);
}
