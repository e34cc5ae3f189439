import {compareTitleIds, type CatalogTitle} from '../catalogTitle.js';
import {planImport} from './plan.js';
import {readRows} from './readRows.js';
import {openFileSource} from './source.js';

/** Returns the titles that a server would load after importing the file into an empty database. */
export async function readCatalogFile(path: string): Promise<CatalogTitle[]> {
  const {added} = planImport([], await readRows(openFileSource(path)));
  return added.map(stored => stored.title).sort(compareTitleIds);
}
