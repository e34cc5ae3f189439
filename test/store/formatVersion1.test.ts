import {parseBackupText} from '../../src/store/backupFile';
import {UserStore} from '../../src/store/userStore';
import backupFixture from '../fixtures/backup-v1.json';
import storeFixture from '../fixtures/store-v1.json';
import {MemoryStorage} from '../support/memoryStorage';

// The two fixtures hold the same data as release 1.0.0 wrote it. Never edit them: add a migration.

test('a store of format version 1 opens with every record', async () => {
  const store = await UserStore.open(new MemoryStorage(storeFixture));

  expect(store.state.getState()).toMatchObject({data: backupFixture.records, corruptValueCount: 0});
});

test('a store of format version 1 opens with every cached title', async () => {
  const store = await UserStore.open(new MemoryStorage(storeFixture));

  expect(await store.titles.readTitles(backupFixture.titles.map(title => title.id))).toMatchObject(
    backupFixture.titles,
  );
});

test('a backup of format version 1 opens with every record and title', () => {
  const {records, titles} = backupFixture;

  expect(parseBackupText(JSON.stringify(backupFixture))).toMatchObject({records, titles});
});
