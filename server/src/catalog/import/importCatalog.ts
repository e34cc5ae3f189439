import {withConnection} from '../../db/connection.js';
import {insertImport, listStoredTitles, lockCatalog, upsertTitles} from '../../db/titles.js';
import {OperatorError} from '../../operatorError.js';
import {planImport, type ImportPlan, type PlanOptions} from './plan.js';
import {
  formatProblems,
  readRows,
  type ReadOptions,
  type RowProblem,
  type SourceRows,
} from './readRows.js';
import type {CatalogSource} from './source.js';

const ALWAYS_ALLOWED_REJECTION_COUNT = 10;
const MAX_SHRINK_COUNT = 10;
const MAX_SHRINK_SHARE = 0.05;
const MAX_WITHDRAWALS_PER_ARRIVAL = 4;

export interface ImportOptions extends ReadOptions, PlanOptions {
  /** Skips the checks for a file that looks incomplete or misread. */
  isForced?: boolean;
}

export interface ImportSummary {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  withdrawnCount: number;
  /** False for a file with no services field that was imported without --service. */
  statesAvailability: boolean;
  rejectedRows: RowProblem[];
  warnings: RowProblem[];
}

function assertMostRowsValid({rows, rejectedRows}: SourceRows): void {
  if (rejectedRows.length > Math.max(rows.length, ALWAYS_ALLOWED_REJECTION_COUNT)) {
    const headline = `${rejectedRows.length} of ${rows.length + rejectedRows.length} rows are invalid. Correct them, or pass --force to import the others.`;
    throw new OperatorError([headline, ...formatProblems(rejectedRows, 10)].join('\n'));
  }
}

/** A file that was cut at a line break parses cleanly. It shows as many titles leaving and few arriving. */
function assertLooksComplete({
  withdrawn,
  availableCountBefore,
  availableCountAfter,
}: ImportPlan): void {
  const arrivalCount = availableCountAfter - availableCountBefore + withdrawn.length;
  const maxWithdrawnCount = Math.max(
    MAX_SHRINK_COUNT,
    availableCountBefore * MAX_SHRINK_SHARE,
    arrivalCount * MAX_WITHDRAWALS_PER_ARRIVAL,
  );
  if (withdrawn.length > maxWithdrawnCount) {
    throw new OperatorError(
      `The file looks truncated: it omits ${withdrawn.length} of the ${availableCountBefore} available titles. ` +
        'Pass --partial to keep their services, --service ID if it lists one service, or --force if they did leave.',
    );
  }
}

/** Reads the whole source first, and then applies it in one transaction. */
export async function importCatalog(
  databaseUrl: string,
  source: CatalogSource,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  const sourceRows = await readRows(source, options);
  if (!options.isForced) {
    assertMostRowsValid(sourceRows);
  }
  const plan = await withConnection(databaseUrl, database =>
    database.transaction(async transaction => {
      await lockCatalog(transaction);
      const changes = planImport(await listStoredTitles(transaction), sourceRows, options);
      if (!options.isForced) {
        assertLooksComplete(changes);
      }
      await upsertTitles(transaction, [...changes.added, ...changes.updated, ...changes.withdrawn]);
      await insertImport(transaction, source.name, options.service);
      return changes;
    }),
  );
  return {
    addedCount: plan.added.length,
    updatedCount: plan.updated.length,
    unchangedCount: plan.unchangedCount,
    withdrawnCount: plan.withdrawn.length,
    statesAvailability: plan.statesAvailability,
    rejectedRows: sourceRows.rejectedRows,
    warnings: sourceRows.warnings,
  };
}
