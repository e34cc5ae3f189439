import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import {recomputeGenreWeights} from '../domain/genreWeights';
import {
  createEmptyUserData,
  updateSettings,
  type UserData,
  userDataSchema,
} from '../domain/records';
import {FORMAT_VERSION, migrateValues, type StoredValues} from './migrations';
import {parseJson} from './parseJson';
import {RECORD_PREFIX, type StorageEntries, VERSION_KEY} from './serializeUserData';

const CORRUPT_PREFIX = 'corrupt/';

type FieldName = keyof UserData;

export interface LoadResult {
  data: UserData;
  corruptValueCount: number;
  /** Null when storage matches `data`; otherwise the entries to write along with all of `data`. */
  repairEntries: StorageEntries | null;
}

function splitKey(key: string): {name: string; shardIndex: number} {
  const [name, shardIndex = '0'] = key.split('/');
  return {name, shardIndex: Number(shardIndex)};
}

function isFieldName(name: string): name is FieldName {
  return name in userDataSchema.entries;
}

/**
 * A shard is written whole from typed records, so its first record stands for its shape. Validating
 * every record of a long history would exceed the start-up budget on Hermes.
 */
function isValidValue(name: FieldName, value: unknown): boolean {
  return v.is(userDataSchema.entries[name], Array.isArray(value) ? value.slice(0, 1) : value);
}

function assembleUserData(values: StoredValues): {data: UserData; corruptKeys: string[]} {
  const data = createEmptyUserData();
  const corruptKeys: string[] = [];
  const keys = Object.keys(values).sort(
    (first, second) => splitKey(first).shardIndex - splitKey(second).shardIndex,
  );
  for (const key of keys) {
    const {name} = splitKey(key);
    if (!isFieldName(name)) {
      continue;
    }
    const current: unknown = data[name];
    if (isValidValue(name, values[key])) {
      Object.assign(data, {
        [name]: Array.isArray(current) ? current.concat(values[key]) : values[key],
      });
    } else {
      corruptKeys.push(key);
    }
  }
  return {data, corruptKeys};
}

function repairUserData(data: UserData, corruptKeys: string[]): UserData {
  // Lost settings may have held an opt-out, so usage data stays off until it is turned on again.
  const repaired = corruptKeys.includes('settings')
    ? updateSettings(data, {analyticsOn: false})
    : data;
  return recomputeGenreWeights(repaired);
}

/** Reads and migrates the store. A corrupt value is left out and copied to a key of its own. */
export async function loadUserData(storage: AsyncStorage): Promise<LoadResult> {
  const storageKeys = (await storage.getAllKeys()).filter(key => key.startsWith(RECORD_PREFIX));
  const texts = await storage.getMany([VERSION_KEY, ...storageKeys]);
  const storedVersion = Number(texts[VERSION_KEY]);
  const values = Object.fromEntries(
    storageKeys.map(key => [key.slice(RECORD_PREFIX.length), parseJson(texts[key] ?? '')]),
  );
  const {data, corruptKeys} = assembleUserData(
    migrateValues(values, storedVersion || FORMAT_VERSION),
  );
  if (storedVersion === FORMAT_VERSION && corruptKeys.length === 0) {
    return {data, corruptValueCount: 0, repairEntries: null};
  }

  const repairEntries: StorageEntries = {};
  for (const key of Object.keys(values).filter(valueKey => valueKey.includes('/'))) {
    repairEntries[RECORD_PREFIX + key] = '[]';
  }
  for (const key of corruptKeys) {
    repairEntries[`${CORRUPT_PREFIX}${Date.now()}/${key}`] = texts[RECORD_PREFIX + key] ?? '';
  }
  return {
    data: repairUserData(data, corruptKeys),
    corruptValueCount: corruptKeys.length,
    repairEntries,
  };
}
