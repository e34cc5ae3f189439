import {fileURLToPath} from 'node:url';

import {selectPicks} from '../../src/ai/picks.js';
import {buildCatalog, type Catalog} from '../../src/catalog/catalog.js';
import type {CatalogTitle} from '../../src/catalog/catalogTitle.js';
import {readCatalogFile} from '../../src/catalog/import/readCatalogFile.js';
import type {PicksRequest} from '../../src/routes/ai.contract.js';

export function repeatTitle(
  count: number,
  overrides: Partial<CatalogTitle>,
): Partial<CatalogTitle>[] {
  return Array.from({length: count}, () => overrides);
}

export function getTitles(catalog: Catalog, titleIndexes: number[]): CatalogTitle[] {
  return titleIndexes.map(titleIndex => catalog.titles[titleIndex]);
}

export function getIds(catalog: Catalog, titleIndexes: number[]): string[] {
  return getTitles(catalog, titleIndexes).map(title => title.id);
}

/** The request defaults to a cozy mood at energy 3. */
export function pickTitles(catalog: Catalog, request: Partial<PicksRequest> = {}): CatalogTitle[] {
  const picks = selectPicks(catalog, {mood: 'cozy', energy: 3, ...request});
  return picks.map(pick => catalog.titles[pick.titleIndex]);
}

export function pickIds(catalog: Catalog, request: Partial<PicksRequest> = {}): string[] {
  return pickTitles(catalog, request).map(title => title.id);
}

export function allowAll(): boolean {
  return true;
}

export async function loadSampleCatalog(): Promise<Catalog> {
  const path = fileURLToPath(new URL('../../dev/sampleCatalog.jsonl', import.meta.url));
  return buildCatalog(await readCatalogFile(path), null);
}
