import {withConnection, type Database} from '../db/connection.js';
import {getLatestImportTime, listStoredTitles} from '../db/titles.js';
import {getTrendingCounts} from '../db/usage.js';
import {rankTrending} from '../ranking/trending.js';
import {formatUtcDay, getUtcWeekStart} from '../utcDay.js';
import {buildCatalog, type Catalog} from './catalog.js';
import {compareTitleIds, type CatalogTitle} from './catalogTitle.js';

const LOAD_QUERY_TIMEOUT_MS = 30_000;

/** A handler takes one snapshot and uses it throughout, since title indexes differ between imports. */
export interface CatalogSnapshot {
  catalog: Catalog;
  trendingTitleIndexes: readonly number[];
}

export interface CatalogStore {
  getSnapshot(): CatalogSnapshot;
  /** Replaces the snapshot after an import or at the start of a day. A failure keeps the current one. */
  refresh(): Promise<void>;
}

export type TitleLoader = () => Promise<{titles: CatalogTitle[]; importedAt: Date | null}>;

export function createTitleLoader(databaseUrl: string): TitleLoader {
  async function readTitles(transaction: Database): ReturnType<TitleLoader> {
    const importedAt = await getLatestImportTime(transaction);
    const storedTitles = await listStoredTitles(transaction);
    return {importedAt, titles: storedTitles.map(stored => stored.title).sort(compareTitleIds)};
  }
  return () =>
    withConnection(
      databaseUrl,
      database =>
        database.transaction(readTitles, {
          isolationLevel: 'repeatable read',
          accessMode: 'read only',
        }),
      LOAD_QUERY_TIMEOUT_MS,
    );
}

export async function openCatalogStore(
  database: Database,
  loadTitles: TitleLoader,
): Promise<CatalogStore> {
  async function loadCatalog(): Promise<Catalog> {
    const {titles, importedAt} = await loadTitles();
    return buildCatalog(titles, importedAt);
  }

  async function createSnapshot(
    currentCatalog?: Catalog,
  ): Promise<CatalogSnapshot & {day: string}> {
    const now = new Date();
    const weekStart = getUtcWeekStart(now);
    const eventCounts = await getTrendingCounts(database, weekStart);
    const catalog = currentCatalog ?? (await loadCatalog());
    return {
      catalog,
      day: formatUtcDay(now),
      trendingTitleIndexes: rankTrending(catalog, eventCounts, weekStart),
    };
  }

  let snapshot = await createSnapshot();

  return {
    getSnapshot: () => snapshot,
    async refresh() {
      const importedAt = await getLatestImportTime(database);
      if (importedAt?.getTime() !== snapshot.catalog.importedAt?.getTime()) {
        snapshot = await createSnapshot();
      } else if (formatUtcDay(new Date()) !== snapshot.day) {
        // The order changes weekly, but a title may be released on any day.
        snapshot = await createSnapshot(snapshot.catalog);
      }
    },
  };
}
