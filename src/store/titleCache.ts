import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import {type Title, type TitlePick, titlePickSchema, titleSchema} from '../domain/title';
import {parseJson} from './parseJson';
import type {StorageEntries} from './serializeUserData';

const TITLE_PREFIX = 'title/';
const LIST_PREFIX = 'list/';
const MAX_UNREFERENCED_TITLE_COUNT = 1500;
const MAX_LIST_COUNT = 60;

const timestampedSchema = v.object({cachedAt: v.number()});
const cachedListSchema = v.object({
  titleIds: v.array(v.string()),
  picks: v.optional(v.array(titlePickSchema)),
});

export interface CachedList {
  titles: Title[];
  picks?: TitlePick[];
}

export function serializeTitles(titles: Title[]): StorageEntries {
  const cachedAt = Date.now();
  return Object.fromEntries(
    titles.map(title => [TITLE_PREFIX + title.id, JSON.stringify({...title, cachedAt})]),
  );
}

/** Holds each title under its own key, so that start-up reads none and a write touches only its own. */
export class TitleCache {
  private readonly titlesById = new Map<string, Title>();

  constructor(private readonly storage: AsyncStorage) {}

  /** Returns a title that is already in memory. */
  peekTitle(id: string): Title | undefined {
    return this.titlesById.get(id);
  }

  addToMemory(titles: Title[]): void {
    for (const title of titles) {
      this.titlesById.set(title.id, title);
    }
  }

  /** Returns the cached titles in the order of `ids`, without missing or corrupt ones. */
  async readTitles(ids: string[]): Promise<Title[]> {
    const keys = ids.filter(id => !this.titlesById.has(id)).map(id => TITLE_PREFIX + id);
    if (keys.length > 0) {
      this.addToMemory([...(await this.readValues(keys, titleSchema)).values()]);
    }
    return ids.flatMap(id => this.titlesById.get(id) ?? []);
  }

  async readAllTitles(): Promise<Title[]> {
    const keys = await this.listKeys(TITLE_PREFIX);
    return this.readTitles(keys.map(key => key.slice(TITLE_PREFIX.length)));
  }

  saveTitles(titles: Title[]): void {
    this.addToMemory(titles);
    this.writeEntries(serializeTitles(titles));
  }

  async readList(listKey: string): Promise<CachedList | null> {
    const [list] = (await this.readValues([LIST_PREFIX + listKey], cachedListSchema)).values();
    return list ? {titles: await this.readTitles(list.titleIds), picks: list.picks} : null;
  }

  saveList(listKey: string, {titles, picks}: CachedList): void {
    const list = {titleIds: titles.map(title => title.id), picks, cachedAt: Date.now()};
    this.writeEntries({[LIST_PREFIX + listKey]: JSON.stringify(list)});
  }

  /** Evicts the oldest lists and titles past the bounds, but no title that a record refers to. */
  async evictOldEntries(getReferencedIds: () => ReadonlySet<string>): Promise<void> {
    const oldListKeys = await this.findOldestKeys(await this.listKeys(LIST_PREFIX), MAX_LIST_COUNT);
    const omitReferenced = (keys: string[]): string[] => {
      const referencedIds = getReferencedIds();
      return keys.filter(key => !referencedIds.has(key.slice(TITLE_PREFIX.length)));
    };
    const candidateKeys = omitReferenced(await this.listKeys(TITLE_PREFIX));
    const oldTitleKeys = await this.findOldestKeys(candidateKeys, MAX_UNREFERENCED_TITLE_COUNT);
    // The viewer may have saved one of the candidates during the read.
    await this.storage.removeMany([...oldListKeys, ...omitReferenced(oldTitleKeys)]);
  }

  clearMemory(): void {
    this.titlesById.clear();
  }

  private writeEntries(entries: StorageEntries): void {
    // A failed cache write loses nothing: the write of a record includes the titles it refers to.
    this.storage.setMany(entries).catch(() => undefined);
  }

  private async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  private async readValues<Value>(
    keys: string[],
    schema: v.GenericSchema<unknown, Value>,
  ): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    for (const [key, text] of Object.entries(await this.storage.getMany(keys))) {
      const result = v.safeParse(schema, parseJson(text ?? 'null'));
      if (result.success) {
        values.set(key, result.output);
      }
    }
    return values;
  }

  private async findOldestKeys(keys: string[], retainedCount: number): Promise<string[]> {
    if (keys.length <= retainedCount) {
      return [];
    }
    const values = await this.readValues(keys, timestampedSchema);
    const getAge = (key: string): number => -(values.get(key)?.cachedAt ?? 0);
    return [...keys].sort((first, second) => getAge(first) - getAge(second)).slice(retainedCount);
  }
}
