import fc from 'fast-check';

import {FORMAT_VERSION, migrateValues, NewerFormatError} from '../../src/store/migrations';
import {UserStore} from '../../src/store/userStore';
import {createSwipe, createUserData} from '../support/factories';
import {createStorageEntries, MemoryStorage} from '../support/memoryStorage';

const swipes = Array.from({length: 450}, (_, index) => createSwipe({titleId: `title-${index}`}));
const data = createUserData(
  {swipes, watched: [{titleId: 'seen', markedAt: 1}]},
  {services: ['hulu']},
);

function createStorage(overrides) {
  return new MemoryStorage({...createStorageEntries(data), ...overrides});
}

test.each(['[{"id": "swi', '{}', '[{"id": 7}]', 'null'])(
  'the corrupt shard %s loses no other record',
  async text => {
    const store = await UserStore.open(createStorage({'record/swipes/1': text}));

    expect(store.getData()).toMatchObject({
      settings: data.settings,
      watched: data.watched,
      swipes: [...swipes.slice(0, 200), ...swipes.slice(400)],
    });
  },
);

test('a corrupt value is kept under a backup key', async () => {
  const storage = createStorage({'record/swipes/1': '[{"id": "swi'});

  await UserStore.open(storage);

  expect([...storage.values]).toContainEqual([
    expect.stringMatching(/^corrupt\/\d+\/swipes\/1$/),
    '[{"id": "swi',
  ]);
});

test('a corrupt value is reported on the first launch only', async () => {
  const storage = createStorage({'record/swipes/1': 'x'});

  const launches = [await UserStore.open(storage), await UserStore.open(storage)];

  expect(launches.map(store => store.state.getState().corruptValueCount)).toEqual([1, 0]);
});

test('a repaired store reloads with the same data', async () => {
  const storage = createStorage({'record/swipes/0': 'x'});
  const repaired = await UserStore.open(storage);

  expect((await UserStore.open(storage)).getData()).toEqual(repaired.getData());
});

test('corrupt settings turn usage data off', async () => {
  const store = await UserStore.open(createStorage({'record/settings': '{'}));

  expect(store.getData().settings.analyticsOn).toBe(false);
});

test('the store opens with any text in any one record', async () => {
  const keys = Object.keys(createStorageEntries(data)).filter(
    key => key.startsWith('record/') && !key.includes('watched'),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...keys),
      fc.oneof(fc.string(), fc.json()),
      async (key, text) => {
        const store = await UserStore.open(createStorage({[key]: text}));

        expect(store.getData().watched).toEqual(data.watched);
      },
    ),
  );
});

test('a store of a newer format is refused without a write', async () => {
  const storage = createStorage({formatVersion: String(FORMAT_VERSION + 1)});

  await expect(UserStore.open(storage)).rejects.toThrow(NewerFormatError);

  expect(storage.transactions).toEqual([]);
});

test('the runner applies the migrations after the stored version, in order', () => {
  const migrations = [2, 3, 4].map(version => values => ({
    versions: [...values.versions, version],
  }));

  expect(migrateValues({versions: []}, 2, migrations)).toEqual({versions: [3, 4]});
});
