import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {rateTitle} from '../../src/domain/library';
import {createEmptyUserData} from '../../src/domain/records';
import {createUserData} from '../support/factories';
import {createQueuedData} from '../support/queuedData';
import {advanceTime, pressControl, setAppState, STUB_TITLES} from '../support/renderApp';
import {renderSettings} from '../support/settingsSteps';

const [paddington] = STUB_TITLES;

test('a chosen service is stored', async () => {
  const {readStoredData} = await renderSettings();

  await pressControl(/Your services/);
  await pressControl('Hulu', 'checkbox');

  expect((await readStoredData()).settings.services).toEqual(['hulu']);
});

test('the date of the availability data is shown', async () => {
  await renderSettings();

  expect(await screen.findByText('Availability as of Jan 4, 2027')).toBeOnTheScreen();
});

test('the blind mode switch is stored', async () => {
  const {readStoredData} = await renderSettings();

  await pressControl('Blind mode', 'switch');

  expect((await readStoredData()).settings.blindMode).toBe(true);
});

test('an age limit reaches the list requests', async () => {
  const {backend} = await renderSettings();

  await pressControl('Age limit, None');
  await pressControl('PG', 'radio');

  expect(backend.getRequests('/titles/trending').at(-1).query.maxContentRating).toBe('PG');
});

test('a never-show genre leaves Home', async () => {
  await renderSettings();

  await pressControl('Never show, None');
  await pressControl('Family', 'checkbox');
  await pressControl('Done');
  await pressControl('Back');

  expect(screen.queryAllByRole('button', {name: /Paddington 2/})).toEqual([]);
});

test('turning the reminder on asks for permission and schedules it', async () => {
  const {adapters} = await renderSettings({data: createQueuedData([paddington])});

  await pressControl('Reminder', 'switch');

  expect(adapters.notifier.scheduledTime).toEqual(new Date(2027, 0, 8, 20));
});

test('turning the reminder off cancels it', async () => {
  const {adapters} = await renderSettings({
    data: createQueuedData([paddington]),
    permission: 'granted',
  });

  await pressControl('Reminder', 'switch');

  expect(adapters.notifier.scheduledTime).toBeNull();
});

test('a denied permission is explained', async () => {
  await renderSettings({permission: 'denied'});

  expect(screen.getByText('Reminders off — enable in system settings')).toBeOnTheScreen();
});

test('the denied message opens the system settings', async () => {
  await renderSettings({permission: 'denied'});

  await pressControl('Open');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a permission granted in the system settings applies on return', async () => {
  const {adapters} = await renderSettings({permission: 'denied'});

  adapters.notifier.permission = 'granted';
  await setAppState('active');

  expect(screen.getByRole('switch', {name: 'Reminder'})).toBeChecked();
});

test('no usage event is sent after the opt-out', async () => {
  const {backend} = await renderSettings();

  await pressControl('Anonymous usage data', 'switch');
  await advanceTime(60_000);

  expect(backend.getRequests('/events')).toEqual([]);
});

describe('Watched and hidden', () => {
  const createRatedData = () => rateTitle(createUserData(), paddington, 5, new Date());

  test('restoring a watched title removes its mark and rating', async () => {
    const {readStoredData} = await renderSettings({data: createRatedData()});

    await pressControl('Watched and hidden, 1');
    await pressControl('Restore Paddington 2');

    expect(await readStoredData()).toMatchObject({watched: [], ratings: []});
  });

  test('the removal of the rating is reported', async () => {
    await renderSettings({data: createRatedData()});

    await pressControl('Watched and hidden, 1');
    await pressControl('Restore Paddington 2');

    expect(screen.getByText('Restored Paddington 2 and removed your rating')).toBeOnTheScreen();
  });

  test('undo brings back the mark, the rating and the weights', async () => {
    const data = createRatedData();
    const {readStoredData} = await renderSettings({data});

    await pressControl('Watched and hidden, 1');
    await pressControl('Restore Paddington 2');
    await pressControl('Undo');

    expect(await readStoredData()).toEqual(data);
  });

  test('a hidden title can be restored', async () => {
    const {readStoredData} = await renderSettings({
      data: createUserData({hidden: [{titleId: paddington.id, markedAt: 1}]}),
    });

    await pressControl('Watched and hidden, 1');
    await pressControl('Hidden', 'radio');
    await pressControl('Restore Paddington 2');

    expect((await readStoredData()).hidden).toEqual([]);
  });
});

describe('Clear all data', () => {
  async function clearAllData(confirmation = 'Clear everything') {
    const app = await renderSettings({
      data: createQueuedData([paddington]),
      permission: 'granted',
      isOnline: false,
    });
    await pressControl('Clear all data');
    await pressControl(confirmation);
    return app;
  }

  test('empties the records', async () => {
    const {readStoredData} = await clearAllData();

    expect(await readStoredData()).toEqual(createEmptyUserData());
  });

  test('empties the title cache', async () => {
    const {storage} = await clearAllData();

    expect([...storage.values.keys()].filter(key => key.startsWith('title/'))).toEqual([]);
  });

  test('empties the image cache', async () => {
    const {adapters} = await clearAllData();

    expect(adapters.clearImageCache).toHaveBeenCalled();
  });

  test('cancels the reminder', async () => {
    const {adapters} = await clearAllData();

    expect(adapters.notifier.scheduledTime).toBeNull();
  });

  test('returns to onboarding', async () => {
    await clearAllData();

    expect(await screen.findByRole('button', {name: 'Skip'})).toBeOnTheScreen();
  });

  test('keeps the data when cancelled', async () => {
    const {readStoredData} = await clearAllData('Cancel');

    expect((await readStoredData()).queue).toHaveLength(1);
  });
});
