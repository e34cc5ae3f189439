import fc from 'fast-check';

import {markWatched} from '../../src/domain/library';
import {createEmptyUserData} from '../../src/domain/records';
import {recordSwipe} from '../../src/domain/swipes';
import {UserStore} from '../../src/store/userStore';
import {createSwipe, createTitle, createUserData} from '../support/factories';
import {createStorageEntries, MemoryStorage} from '../support/memoryStorage';

const now = new Date(2027, 0, 8, 18);

async function openStore(data = createUserData()) {
  const storage = new MemoryStorage(createStorageEntries(data));
  return {storage, store: await UserStore.open(storage)};
}

async function reloadData(storage) {
  return (await UserStore.open(new MemoryStorage(Object.fromEntries(storage.values)))).getData();
}

async function saveSwipe(store, titleId) {
  store.update(data => recordSwipe(data, createSwipe({titleId})), [createTitle({id: titleId})]);
  await store.flush();
}

function createSwipes(count) {
  return Array.from({length: count}, (_, index) => createSwipe({titleId: `title-${index}`}));
}

test('a swipe writes its record, queue item, weights and title in one transaction', async () => {
  const {storage, store} = await openStore();

  await saveSwipe(store, 'title-1');

  expect(storage.transactions.map(entries => Object.keys(entries).sort())).toEqual([
    ['record/queue/0', 'record/swipes/0', 'record/tasteProfile', 'title/title-1'],
  ]);
});

test('a swipe after 10,000 others writes under 100 KB', async () => {
  const {storage, store} = await openStore(createUserData({swipes: createSwipes(9_999)}));

  await saveSwipe(store, 'last');

  expect(JSON.stringify(storage.transactions).length).toBeLessThan(100_000);
});

test('a reload gives the same data after any insertions and removals', async () => {
  const editArbitrary = fc.record({
    start: fc.nat(700),
    removedCount: fc.nat(450),
    insertedCount: fc.nat(450),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(editArbitrary, {maxLength: 4}), async edits => {
      const {storage, store} = await openStore();
      for (const {start, removedCount, insertedCount} of edits) {
        store.update(data => ({
          ...data,
          swipes: data.swipes.toSpliced(start, removedCount, ...createSwipes(insertedCount)),
        }));
        await store.flush();
      }

      expect(await reloadData(storage)).toEqual(store.getData());
    }),
    {numRuns: 25},
  );
});

test('a failed write is reported', async () => {
  const {storage, store} = await openStore();
  storage.isFull = true;

  await saveSwipe(store, 'title-1');

  expect(store.state.getState().hasUnsavedChanges).toBe(true);
});

test('a failed write leaves the stored data as it was', async () => {
  const data = createUserData({swipes: createSwipes(3)});
  const {storage, store} = await openStore(data);
  storage.isFull = true;

  await saveSwipe(store, 'unsaved');

  expect(await reloadData(storage)).toEqual(data);
});

test('the next successful write includes the change and the title of a failed one', async () => {
  const {storage, store} = await openStore();
  storage.isFull = true;
  await saveSwipe(store, 'title-1');
  storage.isFull = false;

  store.update(data => markWatched(data, 'title-2', now));
  await store.flush();

  expect([...storage.values.keys()]).toEqual(
    expect.arrayContaining(['record/swipes/0', 'title/title-1', 'record/watched/0']),
  );
});

test('a failed commit changes nothing in memory', async () => {
  const {storage, store} = await openStore();
  const before = store.getData();
  storage.isFull = true;

  await expect(store.commit(data => markWatched(data, 'title-1', now), [])).rejects.toThrow(
    'SQLITE_FULL',
  );

  expect(store.getData()).toBe(before);
});

test('an update during a commit is kept with it', async () => {
  const {storage, store} = await openStore();

  const commit = store.commit(data => markWatched(data, 'imported', now), []);
  await Promise.resolve();
  store.update(data => markWatched(data, 'tapped', now));
  await commit;
  await store.flush();

  expect((await reloadData(storage)).watched.map(mark => mark.titleId).sort()).toEqual([
    'imported',
    'tapped',
  ]);
});

test('a cleared store reloads as a fresh install', async () => {
  const {storage, store} = await openStore(createUserData({swipes: createSwipes(450)}));

  await store.clear();

  expect(await reloadData(storage)).toEqual(createEmptyUserData());
});
