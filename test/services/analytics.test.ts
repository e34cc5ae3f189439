import {updateSettings} from '../../src/domain/records';
import {Analytics} from '../../src/services/analytics';
import {ApiClient} from '../../src/services/apiClient';
import {UserStore} from '../../src/store/userStore';
import {createUserData} from '../support/factories';
import {FakeBackend} from '../support/fakeBackend';
import {createStorageEntries, MemoryStorage} from '../support/memoryStorage';

async function createAnalytics(settings = {}) {
  const backend = new FakeBackend([]);
  const store = await UserStore.open(
    new MemoryStorage(createStorageEntries(createUserData({}, settings))),
  );
  const getBatchesAfterDelay = async () => {
    await jest.advanceTimersByTimeAsync(30_000);
    return backend.getRequests('/events').map(request => request.body.events);
  };
  return {
    store,
    analytics: new Analytics(new ApiClient('https://api.test'), store),
    getBatchesAfterDelay,
  };
}

beforeEach(() => jest.useFakeTimers());

test('events are sent as one batch of names and title ids', async () => {
  const {analytics, getBatchesAfterDelay} = await createAnalytics();

  analytics.trackEvent('vibe_submitted');
  analytics.trackEvent('title_saved', 'title-1');

  expect(await getBatchesAfterDelay()).toEqual([
    [{name: 'vibe_submitted'}, {name: 'title_saved', titleId: 'title-1'}],
  ]);
});

test('a batch holds at most 20 events', async () => {
  const {analytics, getBatchesAfterDelay} = await createAnalytics();

  Array.from({length: 21}).forEach(() => analytics.trackEvent('chat_sent'));

  expect((await getBatchesAfterDelay()).map(batch => batch.length)).toEqual([20, 1]);
});

test('an event tracked before an opt-out is never sent', async () => {
  const {analytics, store, getBatchesAfterDelay} = await createAnalytics();

  analytics.trackEvent('chat_sent');
  store.update(data => updateSettings(data, {analyticsOn: false}));

  expect(await getBatchesAfterDelay()).toEqual([]);
});

test('no event is sent before onboarding ends', async () => {
  const {analytics, getBatchesAfterDelay} = await createAnalytics({onboarded: false});

  analytics.trackEvent('app_opened');

  expect(await getBatchesAfterDelay()).toEqual([]);
});
