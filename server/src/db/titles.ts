import {desc, getTableColumns, gt, sql} from 'drizzle-orm';

import type {CatalogTitle} from '../catalog/catalogTitle.js';
import type {StoredTitle} from '../catalog/import/plan.js';
import type {Service} from '../catalog/vocabulary.js';
import type {Database} from './connection.js';
import {catalogImports, titles} from './schema.js';

const BATCH_SIZE = 1000;

const columnEntries = Object.entries(getTableColumns(titles));

/** One JSON value a row parses faster, and into less memory, than the driver's array parser. */
const titleJson = sql<CatalogTitle>`json_build_object(${sql.join(
  columnEntries
    .filter(([field]) => field !== 'sourceService')
    .map(([field, column]) => sql`${sql.raw(`'${field}'`)}, ${column}`),
  sql`, `,
)})`;

const excludedColumns = Object.fromEntries(
  columnEntries.map(([field, column]) => [field, sql`excluded.${sql.identifier(column.name)}`]),
);

/** Reads in batches, so call it in a transaction during which no import can change the table. */
export async function listStoredTitles(database: Database): Promise<StoredTitle[]> {
  const storedTitles: StoredTitle[] = [];
  let batch: StoredTitle[];
  do {
    batch = await database
      .select({title: titleJson, sourceService: titles.sourceService})
      .from(titles)
      .where(gt(titles.id, storedTitles.at(-1)?.title.id ?? ''))
      .orderBy(titles.id)
      .limit(BATCH_SIZE);
    storedTitles.push(...batch);
  } while (batch.length === BATCH_SIZE);
  return storedTitles;
}

function toColumnValues({title, sourceService}: StoredTitle): Record<string, unknown> {
  const values: Record<string, unknown> = {...title, sourceService};
  return Object.fromEntries(columnEntries.map(([field, column]) => [column.name, values[field]]));
}

/** Sends each batch as one JSON parameter instead of a parameter for every value. */
export async function upsertTitles(database: Database, storedTitles: StoredTitle[]): Promise<void> {
  const columnNames = sql.join(
    columnEntries.map(([, column]) => sql.identifier(column.name)),
    sql`, `,
  );
  for (let start = 0; start < storedTitles.length; start += BATCH_SIZE) {
    const json = JSON.stringify(storedTitles.slice(start, start + BATCH_SIZE).map(toColumnValues));
    await database
      .insert(titles)
      .select(sql`select ${columnNames} from json_populate_recordset(null::${titles}, ${json})`)
      .onConflictDoUpdate({target: titles.id, set: excludedColumns});
  }
}

/** Makes other imports wait until this transaction ends. Readers are not blocked. */
export async function lockCatalog(transaction: Database): Promise<void> {
  await transaction.execute(sql`lock table ${catalogImports} in exclusive mode`);
}

export async function insertImport(
  database: Database,
  sourceName: string,
  service?: Service,
): Promise<void> {
  await database
    .insert(catalogImports)
    .values({importedAt: sql`clock_timestamp()`, sourceName, service});
}

export async function getLatestImportTime(database: Database): Promise<Date | null> {
  const [latestImport] = await database
    .select({importedAt: catalogImports.importedAt})
    .from(catalogImports)
    .orderBy(desc(catalogImports.id))
    .limit(1);
  return latestImport?.importedAt ?? null;
}
