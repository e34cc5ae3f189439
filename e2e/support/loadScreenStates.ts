import {readdirSync} from 'node:fs';
import {join} from 'node:path';

import type {ScreenState} from './screenState';

const STATES_DIRECTORY = join(__dirname, '../states');

/** Returns the states that the files in e2e/states export. */
export function loadScreenStates(): ScreenState[] {
  return readdirSync(STATES_DIRECTORY).flatMap(fileName =>
    Object.values<ScreenState[]>(require(join(STATES_DIRECTORY, fileName))).flat(),
  );
}
