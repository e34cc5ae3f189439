import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Readable} from 'node:stream';

import {onTestFinished} from 'vitest';

import type {CatalogTitle} from '../../src/catalog/catalogTitle.js';
import {importCatalog, type ImportOptions} from '../../src/catalog/import/importCatalog.js';
import type {CatalogSource} from '../../src/catalog/import/source.js';
import {createTitle} from './factories.js';

export function createSource(content: string | Buffer, name = 'catalog'): CatalogSource {
  return {name, isGzipped: name.endsWith('.gz'), bytes: Readable.from([Buffer.from(content)])};
}

export function formatJsonLines(rows: object[]) {
  return rows.map(row => `${JSON.stringify(row)}\n`).join('');
}

export function createTitles(
  titleCount: number,
  getOverrides: (index: number) => Partial<CatalogTitle> = () => ({}),
) {
  return Array.from({length: titleCount}, (_, index) =>
    createTitle({id: `title-${index}`, name: `Title ${index}`, ...getOverrides(index)}),
  );
}

export function importRows(databaseUrl: string, rows: object[], options?: ImportOptions) {
  return importCatalog(databaseUrl, createSource(formatJsonLines(rows)), options);
}

export async function writeTemporaryFile(fileName: string, content: string | Buffer) {
  const directory = await mkdtemp(join(tmpdir(), 'duskreel-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  const path = join(directory, fileName);
  await writeFile(path, content);
  return path;
}
