import type {DeviceAdapters} from '../adapters/deviceAdapters';
import {FileError} from '../domain/fileError';

const BYTES_PER_MEGABYTE = 1_000_000;

export interface TextFile {
  name: string;
  text: string;
}

/** Resolves to null when the viewer cancels. A file past the limit is refused before it is read. */
export async function pickTextFile(
  {pickFile}: DeviceAdapters,
  maxMegabytes: number,
): Promise<TextFile | null> {
  const file = await pickFile();
  if (!file) {
    return null;
  }
  if ((file.byteCount ?? 0) > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new FileError(`This file is larger than the limit of ${maxMegabytes} MB.`);
  }
  return {name: file.name, text: (await file.readText()).replace(/^\uFEFF/, '')};
}

export function getFileErrorMessage(error: unknown): string {
  return error instanceof FileError
    ? error.message
    : 'Couldn’t read this file. Check that it’s on your phone and saved as UTF-8 text.';
}

export const SAVE_FAILED_MESSAGE =
  'Couldn’t save, so nothing changed. Your phone may be out of space.';
