import {screen} from '@testing-library/react-native';

import backupFixture from '../fixtures/backup-v1.json';
import {createUserData} from '../support/factories';
import {pressControl} from '../support/renderApp';
import {createPickedFile, renderSettings} from '../support/settingsSteps';

const BACKUP_TEXT = JSON.stringify(backupFixture);

async function pickBackup(adapters, text) {
  adapters.pickFile.mockResolvedValue(createPickedFile(text));
  await pressControl('Back up and restore');
  await pressControl('Restore from a file');
}

test('export, "Clear all data" and restore give an identical state', async () => {
  const data = {
    ...backupFixture.records,
    queue: backupFixture.records.queue.map(item => ({...item, day: '2027-01-08'})),
  };
  const {adapters, readStoredData} = await renderSettings({
    data,
    cachedTitles: backupFixture.titles,
  });
  await pressControl('Back up and restore');
  await pressControl('Back up');
  const [, text] = adapters.shareSheet.shareJsonFile.mock.lastCall;
  await pressControl('Back');
  await pressControl('Clear all data');
  await pressControl('Clear everything');
  await pressControl('Skip');
  await pressControl('Settings');

  await pickBackup(adapters, text);
  await pressControl('Replace my data');

  expect(await readStoredData()).toEqual(data);
});

test('a restore caches the titles of the backup', async () => {
  const {adapters, storage} = await renderSettings();

  await pickBackup(adapters, `\uFEFF${BACKUP_TEXT}`);
  await pressControl('Replace my data');

  expect(storage.values.has('title/amelie-2001')).toBe(true);
});

test.each([
  ['a truncated backup', BACKUP_TEXT.slice(0, 400), /damaged or cut short/],
  [
    'a backup with an invalid record',
    BACKUP_TEXT.replace('"stars":5', '"stars":9'),
    /damaged at records.ratings.0.stars/,
  ],
  [
    'a newer backup',
    JSON.stringify({...backupFixture, formatVersion: 99}),
    /newer version of Duskreel/,
  ],
  ['another kind of file', 'Title,Date', /isn’t a Duskreel backup/],
])('%s changes nothing and says why', async (_, text, message) => {
  const {adapters, readStoredData} = await renderSettings();

  await pickBackup(adapters, text);

  await screen.findByText(message);
  expect(await readStoredData()).toEqual(createUserData());
});

test('a restore onto a full disk changes nothing and says why', async () => {
  const {adapters, storage, readStoredData} = await renderSettings();
  await pickBackup(adapters, BACKUP_TEXT);
  storage.isFull = true;

  await pressControl('Replace my data');

  await screen.findByText(/may be out of space/);
  expect(await readStoredData()).toEqual(createUserData());
});
