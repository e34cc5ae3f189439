import {rateTitle} from '../../src/domain/library';
import type {Settings} from '../../src/domain/records';
import backupFixture from '../../test/fixtures/backup-v1.json';
import {createUserData} from '../../test/support/factories';
import type {Device} from '../support/device';
import type {ScreenState} from '../support/screenState';

const RATINGS_FILE = [
  'Date,Name,Year,Letterboxd URI,Rating',
  '2024-01-02,Paddington 2,2017,,4.5',
  '2024-01-03,Interstellar,2014,,4',
  '2024-01-04,Amélie,2001,,',
  '2024-01-05,Parasite,2019,,5',
  '2024-01-06,A Film That No Catalog Has Ever Listed Under This Very Long Name,1971,,3',
].join('\n');

async function openSettings(
  device: Device,
  settings: Partial<Settings> = {},
  ...buttonNames: (string | RegExp)[]
) {
  const titles = (await device.fetchTitles('/titles?mood=quirky')).slice(0, 12);
  const initialData = createUserData(
    {},
    {services: ['netflix', 'disney', 'hbo'], excludedGenres: ['Horror'], ...settings},
  );
  const data = titles.reduce(
    (current, title, index) => rateTitle(current, title, 5 - (index % 3), new Date()),
    initialData,
  );
  await device.launchApp({data, cachedTitles: titles});
  for (const name of ['Settings', ...buttonNames]) {
    await device.pressButton(name);
  }
}

async function chooseHistory(device: Device, text = RATINGS_FILE) {
  await openSettings(device, {}, 'Import watch history');
  await device.pickFile('Choose a CSV file', 'ratings.csv', text);
}

async function previewHistory(device: Device) {
  await chooseHistory(device);
  await device.pressButton('Send and match');
  await device.page.getByText('Ready to import').waitFor();
}

async function chooseBackup(device: Device, text: string) {
  await openSettings(device, {}, 'Back up and restore');
  await device.pickFile('Restore from a file', 'backup.json', text);
}

async function launchWithStoredValue(device: Device, key: string, text: string) {
  await device.launchApp();
  await device.page.evaluate(entries => window.device.storage.setMany(entries), {[key]: text});
  await device.launchApp({data: null});
}

export const settingsStates: ScreenState[] = [
  {name: 'settings', isMain: true, open: device => openSettings(device)},
  {
    name: 'settings-reminder-denied',
    async open(device) {
      await openSettings(device, {
        services: [],
        excludedGenres: ['Documentary', 'Horror', 'Reality', 'Science Fiction'],
      });
      await device.page.evaluate(() => (window.device.notifier.promptResult = 'denied'));
      await device.page.getByRole('switch', {name: 'Reminder'}).click();
    },
  },
  {name: 'settings-services', open: device => openSettings(device, {}, /^Your services/)},
  {name: 'settings-age-limit', open: device => openSettings(device, {}, /^Age limit/)},
  {name: 'settings-never-show', open: device => openSettings(device, {}, /^Never show/)},
  {name: 'settings-clear-data', open: device => openSettings(device, {}, 'Clear all data')},
  {name: 'about', open: device => openSettings(device, {}, 'About')},
  {name: 'library', open: device => openSettings(device, {}, /^Watched and hidden/)},
  {
    name: 'library-blind-undo',
    open: device => openSettings(device, {blindMode: true}, /^Watched and hidden/, /^Restore /),
  },
  {
    name: 'library-empty',
    async open(device) {
      await openSettings(device, {}, /^Watched and hidden/);
      await device.page.getByRole('radio', {name: 'Hidden'}).click();
    },
  },
  {name: 'import', open: device => openSettings(device, {}, 'Import watch history')},
  {name: 'import-refused', open: device => chooseHistory(device, 'a,b\n1,2')},
  {name: 'import-consent', open: device => chooseHistory(device)},
  {
    name: 'import-matching',
    async open(device) {
      await chooseHistory(device);
      await device.stallRequests(/match/);
      await device.pressButton('Send and match');
    },
  },
  {
    name: 'import-offline',
    async open(device) {
      await chooseHistory(device);
      await device.setOffline(true);
      await device.pressButton('Send and match');
    },
  },
  {name: 'import-preview', open: previewHistory},
  {
    name: 'import-unmatched',
    async open(device) {
      await previewHistory(device);
      await device.page.getByRole('radio', {name: /Unmatched/}).click();
    },
  },
  {
    name: 'import-done',
    async open(device) {
      await previewHistory(device);
      await device.pressButton('Import');
    },
  },
  {name: 'backup', open: device => openSettings(device, {}, 'Back up and restore')},
  {name: 'backup-confirm', open: device => chooseBackup(device, JSON.stringify(backupFixture))},
  {name: 'backup-damaged', open: device => chooseBackup(device, '{"format": "duskreel-backup"')},
  {
    name: 'storage-full',
    async open(device) {
      await openSettings(device);
      await device.page.evaluate(() => {
        window.device.storage.setMany = () => Promise.reject(new Error('Storage is full.'));
      });
      await device.page.getByRole('switch', {name: 'Blind mode'}).click();
      await device.page.getByRole('alert').waitFor();
    },
  },
  {name: 'storage-corrupt', open: device => launchWithStoredValue(device, 'record/swipes/0', '[{')},
];
