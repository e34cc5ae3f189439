import {screen} from '@testing-library/react-native';

import * as greeting from '../../src/domain/greeting';
import {createUserData} from '../support/factories';
import {createStorageEntries, MemoryStorage} from '../support/memoryStorage';
import {pressControl, renderApp} from '../support/renderApp';
import {renderSettings} from '../support/settingsSteps';

function createStorage(overrides = {}) {
  return new MemoryStorage({...createStorageEntries(createUserData()), ...overrides});
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => console.error.mockRestore());

test('a write to a full disk is reported', async () => {
  const {storage} = await renderSettings();
  storage.isFull = true;

  await pressControl('Blind mode', 'switch');

  expect(await screen.findByText(/Couldn’t save your latest changes/)).toBeOnTheScreen();
});

test('"Try again" saves the change once there is space', async () => {
  const {storage, readStoredData} = await renderSettings();
  storage.isFull = true;
  await pressControl('Blind mode', 'switch');
  storage.isFull = false;

  await pressControl('Try again');

  expect((await readStoredData()).settings.blindMode).toBe(true);
});

test('a corrupt value is reported', async () => {
  await renderApp({storage: createStorage({'record/swipes/0': '[{'})});

  expect(screen.getByText(/Part of your saved data was damaged/)).toBeOnTheScreen();
});

test('a store of a newer format asks for an update', async () => {
  await renderApp({storage: createStorage({formatVersion: '99'})});

  expect(screen.getByText('Update Duskreel to continue')).toBeOnTheScreen();
});

test('an unreadable store can be opened again', async () => {
  const storage = createStorage();
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await renderApp({storage});

  await pressControl('Back to Home');

  expect(await screen.findByRole('button', {name: 'Vibe check'})).toBeOnTheScreen();
});

test('the error boundary leads back to Home after a rendering error', async () => {
  const greetingSpy = jest.spyOn(greeting, 'formatGreeting').mockImplementation(() => {
    throw new Error('Rendering failed.');
  });
  await renderApp();
  greetingSpy.mockRestore();

  await pressControl('Back to Home');

  expect(await screen.findByRole('button', {name: 'Vibe check'})).toBeOnTheScreen();
});
