import {OperatorError} from '../../operatorError.js';
import type {Service} from '../vocabulary.js';
import {readRecords} from './records.js';
import type {CatalogSource} from './source.js';
import {parseTitleRow, type TitleRow} from './titleRow.js';
import {InvalidValueError} from './values.js';

const PROGRESS_INTERVAL_ROWS = 10_000;

export interface RowProblem {
  lineNumber: number;
  cause: string;
}

/** `id` and `name` are unvalidated. They identify the stored title that the row was meant to update. */
export interface RejectedRow extends RowProblem {
  id: unknown;
  name: unknown;
}

export interface SourceRows {
  rows: TitleRow[];
  rejectedRows: RejectedRow[];
  /** Invalid optional values of rows that were accepted without them. */
  warnings: RowProblem[];
}

export interface ReadOptions {
  /** The file lists the titles of this one service. */
  service?: Service;
  onProgress?: (rowCount: number) => void;
}

export function formatProblems(problems: RowProblem[], limit: number): string[] {
  const lines = problems
    .slice(0, limit)
    .map(({lineNumber, cause}) => `  line ${lineNumber}: ${cause}`);
  return problems.length > limit ? [...lines, `  and ${problems.length - limit} more`] : lines;
}

export async function readRows(
  source: CatalogSource,
  {service, onProgress}: ReadOptions = {},
): Promise<SourceRows> {
  const rows: TitleRow[] = [];
  const rejectedRows: RejectedRow[] = [];
  const warnings: RowProblem[] = [];
  for await (const {lineNumber, values, syntaxError} of readRecords(source)) {
    try {
      if (syntaxError) {
        throw new InvalidValueError(syntaxError);
      }
      rows.push(parseTitleRow(values, service, cause => warnings.push({lineNumber, cause})));
    } catch (error) {
      if (!(error instanceof InvalidValueError)) {
        throw error;
      }
      rejectedRows.push({lineNumber, cause: error.message, id: values.id, name: values.name});
    }
    const rowCount = rows.length + rejectedRows.length;
    if (rowCount % PROGRESS_INTERVAL_ROWS === 0) {
      onProgress?.(rowCount);
    }
  }
  if (rows.length === 0) {
    const causes = formatProblems(rejectedRows, 10);
    throw new OperatorError([`${source.name} has no valid row.`, ...causes].join('\n'));
  }
  return {rows, rejectedRows, warnings};
}
