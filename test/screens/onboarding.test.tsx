import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {createEmptyUserData} from '../../src/domain/records';
import {pressControl, renderApp} from '../support/renderApp';

async function openPage(pageIndex, options = {}) {
  const app = await renderApp({data: createEmptyUserData(), ...options});
  for (let index = 0; index < pageIndex; index++) {
    await pressControl(/Get started|Continue/);
  }
  return {...app, readSettings: async () => (await app.readStoredData()).settings};
}

test('the first page discloses what is collected, also offline', async () => {
  await openPage(0, {isOnline: false});

  expect(
    screen.getByText(/No account.*stays on this phone.*anonymous usage counts.*Settings/),
  ).toBeOnTheScreen();
});

test.each([0, 1, 2, 3])(
  '"Skip" on page index %i leads to Home with no service filter',
  async pageIndex => {
    const {readSettings} = await openPage(pageIndex);

    await pressControl('Skip');

    expect(screen.getByRole('button', {name: 'Vibe check'})).toBeOnTheScreen();
    expect(await readSettings()).toMatchObject({onboarded: true, services: []});
  },
);

test('"Skip" keeps the answers already given', async () => {
  const {readSettings} = await openPage(1);
  await pressControl('Hulu', 'checkbox');
  await pressControl('Continue');
  await pressControl('Blind mode', 'switch');

  await pressControl('Skip');

  expect(await readSettings()).toMatchObject({services: ['hulu'], blindMode: true});
});

test('switching blind mode on blurs the example', async () => {
  await openPage(2);
  expect(screen.queryByTestId('blur-view')).toBeNull();

  await pressControl('Blind mode', 'switch');

  expect(screen.getByTestId('blur-view')).toBeOnTheScreen();
});

test.each(['granted', 'denied'])(
  '"Remind me" asks for permission and finishes when %s',
  async answer => {
    const {adapters, readSettings} = await openPage(3);
    adapters.notifier.promptResult = answer;

    await pressControl('Remind me');
    await screen.findByRole('button', {name: 'Vibe check'});

    expect(adapters.notifier.permission).toBe(answer);
    expect((await readSettings()).reminderOn).toBe(true);
  },
);

test('"Not now" turns the reminder off without asking for permission', async () => {
  const {adapters, readSettings} = await openPage(3);

  await pressControl('Not now');

  expect(adapters.notifier.permission).toBe('undetermined');
  expect(await readSettings()).toMatchObject({onboarded: true, reminderOn: false});
});

test('"Back" returns to the previous page', async () => {
  await openPage(2);

  await pressControl('Back');

  expect(screen.getByLabelText('Page 2 of 4')).toBeOnTheScreen();
});

test("Android's back button returns to the previous page", async () => {
  await openPage(1);
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressControl('Continue');

  await act(async () => addListener.mock.lastCall[1]());
  platform.restore();

  expect(screen.getByLabelText('Page 2 of 4')).toBeOnTheScreen();
});
