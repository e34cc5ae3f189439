import type {AsyncStorage} from '@react-native-async-storage/async-storage';

import type {UserData} from '../../src/domain/records';
import type {Title} from '../../src/domain/title';
import {serializeChanges} from '../../src/store/serializeUserData';
import {serializeTitles} from '../../src/store/titleCache';

/** AsyncStorage in memory. It records each transaction, and rejects writes while `isFull`. */
export class MemoryStorage implements AsyncStorage {
  readonly values: Map<string, string>;
  readonly transactions: Record<string, string>[] = [];
  isFull = false;

  constructor(entries: Record<string, string> = {}) {
    this.values = new Map(Object.entries(entries));
  }

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  setItem(key: string, value: string) {
    return this.setMany({[key]: value});
  }

  async setMany(entries: Record<string, string>) {
    if (this.isFull) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
    this.transactions.push(entries);
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  removeItem(key: string) {
    return this.removeMany([key]);
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.values.delete(key));
  }

  async clear() {
    this.values.clear();
  }
}

export function createStorageEntries(data: UserData, titles: Title[] = []) {
  return {...serializeChanges(null, data), ...serializeTitles(titles)};
}
