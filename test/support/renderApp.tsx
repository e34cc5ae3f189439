import NetInfo from '@react-native-community/netinfo';
import {onlineManager} from '@tanstack/react-query';
import {act, render, screen, userEvent, waitFor} from '@testing-library/react-native';
import {AppState, type AppStateStatus, Linking} from 'react-native';

import {createStubTitles} from '../../dev/stubBackend/titles';
import type {NotificationPermission} from '../../src/adapters/deviceAdapters';
import {App} from '../../src/App';
import type {UserData} from '../../src/domain/records';
import type {Title} from '../../src/domain/title';
import {loadUserData} from '../../src/store/loadUserData';
import {createUserData} from './factories';
import {createFakeAdapters} from './fakeAdapters';
import {FakeBackend} from './fakeBackend';
import {createStorageEntries, MemoryStorage} from './memoryStorage';

const API_BASE_URL = 'https://api.test';

export const STUB_TITLES = createStubTitles(API_BASE_URL);

// Tests that render the app run on a fake clock, which starts on a Friday evening.
beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 8, 18, 30)}));

interface RenderOptions {
  data?: UserData;
  /** The backend's catalog. */
  titles?: Title[];
  cachedTitles?: Title[];
  /** Replaces `data` and `cachedTitles`; pass an earlier app's storage to simulate a restart. */
  storage?: MemoryStorage;
  permission?: NotificationPermission;
  initialUrl?: string;
  isOnline?: boolean;
  configureBackend?: (backend: FakeBackend) => void;
}

/** Renders the whole app on fake adapters and the stub backend, and waits for its first screen. */
export async function renderApp({
  data = createUserData(),
  titles = STUB_TITLES,
  cachedTitles = titles,
  storage = new MemoryStorage(createStorageEntries(data, cachedTitles)),
  permission = 'undetermined',
  initialUrl,
  isOnline = true,
  configureBackend,
}: RenderOptions = {}) {
  const backend = new FakeBackend(titles);
  configureBackend?.(backend);
  const adapters = createFakeAdapters(storage);
  adapters.notifier.permission = permission;
  onlineManager.setOnline(isOnline);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl ?? null);

  render(<App adapters={adapters} apiBaseUrl={API_BASE_URL} />);
  await waitFor(() => expect(adapters.hideSplashScreen).toHaveBeenCalled());
  await advanceTime(0);
  return {
    adapters,
    backend,
    storage,
    readStoredData: async () => (await loadUserData(storage)).data,
  };
}

export function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, {name}));
}

export async function setOnline(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  await act(async () => listener({isConnected}));
}

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  const {calls, results} = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    ([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(status)));
}

export async function openLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => listener({url}));
}
