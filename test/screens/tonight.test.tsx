import {screen, userEvent} from '@testing-library/react-native';
import {Linking} from 'react-native';

import type {Title} from '../../src/domain/title';
import {pressButtons} from '../support/deckFlows';
import {createTitle, createUserData} from '../support/factories';
import {createQueuedData} from '../support/queuedData';
import {advanceTime, pressControl, renderApp, STUB_TITLES} from '../support/renderApp';

const [paddington, amelie, totoro, tedLasso] = STUB_TITLES;
const linkedTitle = createTitle({
  services: ['netflix', 'hulu'],
  watchLinks: [
    {service: 'netflix', url: 'https://netflix.test/1'},
    {service: 'hulu', url: 'https://hulu.test/1'},
  ],
});

async function openQueue(titles: Title[], data = createUserData()) {
  const app = await renderApp({
    data: createQueuedData(titles, new Date(), data),
    cachedTitles: titles,
    permission: 'granted',
  });
  await pressControl(/^Tonight/, 'tab');
  await screen.findByText(/lears at midnight/);
  await advanceTime(0);
  return app;
}

test('an empty queue leads to the vibe check', async () => {
  await openQueue([]);
  expect(screen.getByText('Nothing queued — try a vibe check')).toBeOnTheScreen();

  await pressControl('Start a vibe check');

  expect(screen.getByRole('button', {name: 'Show my five'})).toBeOnTheScreen();
});

test('each row says when it would end, with one episode for a series', async () => {
  await openQueue([paddington, tedLasso]);

  expect(screen.getByText('Ends 8:14 pm')).toBeOnTheScreen();
  expect(screen.getByText('One episode ends 7:15 pm')).toBeOnTheScreen();
});

test('the end times follow the clock', async () => {
  await openQueue([paddington]);

  await advanceTime(10 * 60_000);

  expect(screen.getByText('Ends 8:24 pm')).toBeOnTheScreen();
});

describe('removing', () => {
  test('a double tap removes one title, though the next row moves under the finger', async () => {
    const {readStoredData} = await openQueue([paddington, amelie]);

    await pressControl('Remove Paddington 2');
    await userEvent.press(screen.getByRole('button', {name: 'Remove Amélie'}));

    expect((await readStoredData()).queue).toMatchObject([{titleId: amelie.id}]);
  });

  test('Undo restores the item at its position', async () => {
    const {readStoredData} = await openQueue([paddington, amelie, totoro]);
    const {queue} = await readStoredData();

    await pressButtons('Remove Amélie', 'Undo');

    expect((await readStoredData()).queue).toEqual(queue);
  });
});

describe('choosing', () => {
  test('"Pick this one" presents the title and stores the choice', async () => {
    const {readStoredData} = await openQueue([paddington, amelie]);

    await pressButtons('Pick this one: Amélie');

    expect(screen.getByRole('button', {name: 'Tonight’s pick: Amélie'})).toBeOnTheScreen();
    expect((await readStoredData()).lastChoice).toEqual({titleId: amelie.id, day: '2027-01-08'});
  });

  test('a choice cancels the reminder', async () => {
    const {adapters} = await openQueue([paddington]);
    expect(adapters.notifier.scheduledTime).toEqual(new Date(2027, 0, 8, 20));

    await pressButtons('Pick this one: Paddington 2');

    expect(adapters.notifier.scheduledTime).toBeNull();
  });

  test('"Change my mind" returns to the undecided queue', async () => {
    const {readStoredData} = await openQueue([paddington, amelie]);
    const dataBefore = await readStoredData();

    await pressButtons('Pick this one: Amélie', 'Change my mind');

    expect(await readStoredData()).toEqual(dataBefore);
  });

  test('"Decide for me" picks a title and says why', async () => {
    await openQueue([createTitle({genres: ['War']}), paddington, totoro]);

    await pressButtons('Decide for me');

    expect(screen.getByRole('button', {name: 'Tonight’s pick: Paddington 2'})).toBeOnTheScreen();
    expect(screen.getByText(/^Too close to call/)).toBeOnTheScreen();
  });

  test('the reason does not carry over to a title picked by hand', async () => {
    await openQueue([paddington, totoro]);

    await pressButtons('Decide for me', 'Pick this one: My Neighbor Totoro');

    expect(screen.queryByText(/^Too close to call/)).not.toBeOnTheScreen();
  });
});

describe('where to watch', () => {
  test("opens the link of the viewer's own service", async () => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);
    await openQueue([linkedTitle], createUserData({}, {services: ['hulu']}));

    await pressButtons(/^Pick this one/, 'Watch on Hulu');

    expect(Linking.openURL).toHaveBeenCalledWith('https://hulu.test/1');
  });

  test('reports a link that the phone cannot open', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));
    await openQueue([linkedTitle]);

    await pressButtons(/^Pick this one/, 'Watch on Netflix');

    expect(screen.getByText('Couldn’t open that link')).toBeOnTheScreen();
  });

  test('names the service where the catalog has no link', async () => {
    await openQueue([amelie]);

    await pressButtons(/^Pick this one/);

    expect(screen.getByText('Prime Video')).toBeOnTheScreen();
  });
});
