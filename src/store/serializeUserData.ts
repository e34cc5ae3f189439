import type {UserData} from '../domain/records';
import {FORMAT_VERSION} from './migrations';

export const VERSION_KEY = 'formatVersion';
export const RECORD_PREFIX = 'record/';

/** Keeps every value under 500 KB: Android cannot read back a value near 2 MB. */
const SHARD_LENGTH = 200;

/** Serialized values by storage key. */
export type StorageEntries = Record<string, string>;

function serializeChangedShards(
  name: string,
  previous: unknown[],
  next: unknown[],
): StorageEntries {
  let firstChangedIndex = 0;
  while (
    firstChangedIndex < next.length &&
    previous[firstChangedIndex] === next[firstChangedIndex]
  ) {
    firstChangedIndex++;
  }
  const entries: StorageEntries = {};
  // A transaction cannot remove keys, so a shard past the new end is overwritten with [].
  const shardCount = Math.ceil(Math.max(previous.length, next.length) / SHARD_LENGTH);
  for (let index = Math.floor(firstChangedIndex / SHARD_LENGTH); index < shardCount; index++) {
    const shard = next.slice(index * SHARD_LENGTH, (index + 1) * SHARD_LENGTH);
    entries[`${RECORD_PREFIX}${name}/${index}`] = JSON.stringify(shard);
  }
  return entries;
}

/** Serializes what differs by reference from `previous`, or everything when `previous` is null. */
export function serializeChanges(previous: UserData | null, next: UserData): StorageEntries {
  const entries: StorageEntries = previous ? {} : {[VERSION_KEY]: String(FORMAT_VERSION)};
  for (const name of Object.keys(next) as (keyof UserData)[]) {
    const previousValue = previous?.[name];
    const value = next[name];
    if (value === previousValue) {
      continue;
    }
    if (Array.isArray(value)) {
      const previousRecords = Array.isArray(previousValue) ? previousValue : [];
      Object.assign(entries, serializeChangedShards(name, previousRecords, value));
    } else {
      entries[RECORD_PREFIX + name] = JSON.stringify(value);
    }
  }
  return entries;
}
