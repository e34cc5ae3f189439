import {createHash} from 'node:crypto';
import {readFile} from 'node:fs/promises';

import {importCatalog} from '../src/catalog/import/importCatalog.js';
import {formatProblems} from '../src/catalog/import/readRows.js';
import {openFileSource} from '../src/catalog/import/source.js';
import {withConnection} from '../src/db/connection.js';
import {catalogImports, titles} from '../src/db/schema.js';

/** Neither a file name nor a feed URL can start like this. */
const SAMPLE_SOURCE_PREFIX = 'sample/';

/** Imports the sample unless the database holds this version of it, or any other import. Returns a status line. */
export async function seedDatabase(databaseUrl: string, samplePath: string): Promise<string> {
  const sourceName =
    SAMPLE_SOURCE_PREFIX +
    createHash('sha256')
      .update(await readFile(samplePath))
      .digest('hex');
  const imports = await withConnection(databaseUrl, database =>
    database.select().from(catalogImports).orderBy(catalogImports.id),
  );
  if (imports.some(entry => !entry.sourceName.startsWith(SAMPLE_SOURCE_PREFIX))) {
    return 'Using the catalog that you imported.';
  }
  if (imports.at(-1)?.sourceName === sourceName) {
    return 'The sample catalog is up to date.';
  }
  // An import never deletes a title, but one that left the sample should go.
  await withConnection(databaseUrl, database =>
    database.transaction(async transaction => {
      await transaction.delete(titles);
      await transaction.delete(catalogImports);
    }),
  );
  const summary = await importCatalog(databaseUrl, {
    ...openFileSource(samplePath),
    name: sourceName,
  });
  const problems = formatProblems([...summary.rejectedRows, ...summary.warnings], 10);
  return [`Imported ${summary.addedCount} sample titles.`, ...problems].join('\n');
}
