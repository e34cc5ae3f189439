import * as v from 'valibot';

import {FileError} from '../domain/fileError';
import {getReferencedTitleIds, type UserData, userDataSchema} from '../domain/records';
import {type Title, titleSchema} from '../domain/title';
import {FORMAT_VERSION, migrateValues} from './migrations';
import {parseJson} from './parseJson';
import type {UserStore} from './userStore';

const FORMAT_NAME = 'duskreel-backup';

const headerSchema = v.object({
  format: v.literal(FORMAT_NAME),
  formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export interface Backup {
  createdAt: number;
  records: UserData;
  /** The titles that the records refer to, so that a restore works offline. */
  titles: Title[];
}

export async function createBackupText(store: UserStore, now: Date): Promise<string> {
  const records = store.getData();
  const titles = await store.titles.readTitles([...getReferencedTitleIds(records)]);
  const backup: Backup = {createdAt: now.getTime(), records, titles};
  return JSON.stringify({format: FORMAT_NAME, formatVersion: FORMAT_VERSION, ...backup});
}

/** Migrates and validates every record, or throws a `FileError`. */
export function parseBackupText(text: string): Backup {
  const json = parseJson(text);
  if (!v.is(headerSchema, json)) {
    throw new FileError(
      text.includes(FORMAT_NAME)
        ? 'This backup is damaged or cut short. Nothing was changed.'
        : 'This file isn’t a Duskreel backup. Nothing was changed.',
    );
  }
  if (json.formatVersion > FORMAT_VERSION) {
    throw new FileError(
      'This backup is from a newer version of Duskreel. Update the app to restore it. Nothing was changed.',
    );
  }
  const backupSchema = v.object({
    createdAt: v.number(),
    records: v.pipe(
      v.record(v.string(), v.unknown()),
      v.transform(values => migrateValues(values, json.formatVersion)),
      userDataSchema,
    ),
    titles: v.array(titleSchema),
  });
  const result = v.safeParse(backupSchema, json, {abortEarly: true});
  if (!result.success) {
    throw new FileError(
      `This backup is damaged at ${v.getDotPath(result.issues[0])}. Nothing was changed.`,
    );
  }
  return result.output;
}
