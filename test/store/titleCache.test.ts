import {TitleCache} from '../../src/store/titleCache';
import {createTitle} from '../support/factories';
import {MemoryStorage} from '../support/memoryStorage';

/** Title N is the Nth oldest. */
function createStorageWithTitles(count) {
  const entries = Array.from({length: count}, (_, index) => [
    `title/${index}`,
    JSON.stringify({...createTitle({id: String(index)}), cachedAt: index}),
  ]);
  return new MemoryStorage(Object.fromEntries(entries));
}

test('a saved list is readable after a restart', async () => {
  const storage = new MemoryStorage();
  const titles = [createTitle({id: 'b'}), createTitle({id: 'a'})];
  const cache = new TitleCache(storage);
  cache.saveTitles(titles);
  cache.saveList('trending', {titles});

  expect(await new TitleCache(storage).readList('trending')).toEqual({titles});
});

test('a corrupt title is skipped', async () => {
  const storage = createStorageWithTitles(2);
  storage.values.set('title/0', '{"id":');

  expect(await new TitleCache(storage).readTitles(['0', '1'])).toMatchObject([{id: '1'}]);
});

test('eviction removes the oldest titles past the bound', async () => {
  const storage = createStorageWithTitles(1502);

  await new TitleCache(storage).evictOldEntries(() => new Set());

  expect(await new TitleCache(storage).readTitles(['0', '1', '2'])).toMatchObject([{id: '2'}]);
});

test('eviction keeps an old title that a record refers to', async () => {
  const storage = createStorageWithTitles(1502);

  await new TitleCache(storage).evictOldEntries(() => new Set(['0']));

  expect(await new TitleCache(storage).readTitles(['0', '1'])).toMatchObject([{id: '0'}]);
});
