/**
 * Parsed values by key. A key is a field of `UserData`; in the phone store, a collection's key has a
 * shard index appended ("swipes/3"), while a backup file holds each collection whole ("swipes").
 */
export type StoredValues = Record<string, unknown>;

export type Migration = (values: StoredValues) => StoredValues;

/** The entry at index N upgrades format version N + 1 to N + 2. Append only. */
const MIGRATIONS: Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export class NewerFormatError extends Error {
  constructor(version: number) {
    super(`Format version ${version} is newer than the supported version ${FORMAT_VERSION}.`);
  }
}

export function migrateValues(
  values: StoredValues,
  version: number,
  migrations: Migration[] = MIGRATIONS,
): StoredValues {
  if (version > migrations.length + 1) {
    throw new NewerFormatError(version);
  }
  return migrations.slice(version - 1).reduce((current, migrate) => migrate(current), values);
}
