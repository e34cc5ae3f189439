import {errorCodes, isErrorWithCode, pick} from '@react-native-documents/picker';

import type {PickedFile} from '../deviceAdapters';

/** Accepts any type: file providers disagree on the MIME types of CSV and JSON. */
export async function pickFile(): Promise<PickedFile | null> {
  try {
    const [{uri, name, size}] = await pick();
    return {name: name ?? 'file', byteCount: size, readText: async () => (await fetch(uri)).text()};
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
