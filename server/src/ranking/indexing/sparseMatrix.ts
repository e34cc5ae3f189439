import {forEachYielding} from './forEachYielding.js';

/** Values by column. */
export type SparseVector = Map<number, number>;

/** Compressed sparse rows: row `r` owns the entries from `offsets[r]` up to `offsets[r + 1]`. */
export interface SparseMatrix {
  columnCount: number;
  offsets: Uint32Array;
  columns: Uint32Array;
  values: Float32Array;
}

export function addToVector(vector: SparseVector, column: number, value: number): void {
  vector.set(column, (vector.get(column) ?? 0) + value);
}

export type EntryWriter = (column: number, value: number) => void;

/**
 * Builds one row for each of `items`. Values written to the same column of a row add up, and
 * entries past `maxRowLength` are dropped.
 */
export async function buildMatrix<Item>(
  items: ArrayLike<Item>,
  maxRowLength: number,
  writeRow: (item: Item, row: number, addEntry: EntryWriter) => void,
): Promise<SparseMatrix> {
  const offsets = new Uint32Array(items.length + 1);
  const columns = new Uint32Array(items.length * maxRowLength);
  const values = new Float32Array(items.length * maxRowLength);
  const lastEntryByColumn: number[] = [];
  let rowStart = 0;
  let entryCount = 0;
  const addEntry: EntryWriter = (column, value) => {
    while (lastEntryByColumn.length <= column) {
      lastEntryByColumn.push(-1);
    }
    if (lastEntryByColumn[column] >= rowStart) {
      values[lastEntryByColumn[column]] += value;
    } else if (entryCount - rowStart < maxRowLength) {
      lastEntryByColumn[column] = entryCount;
      columns[entryCount] = column;
      values[entryCount++] = value;
    }
  };
  await forEachYielding(items, (item, row) => {
    writeRow(item, row, addEntry);
    offsets[row + 1] = rowStart = entryCount;
  });
  // The unused tail is never written, so the operating system does not make it resident.
  return {
    columnCount: lastEntryByColumn.length,
    offsets,
    columns: columns.subarray(0, entryCount),
    values: values.subarray(0, entryCount),
  };
}

export function countColumnEntries({columnCount, columns}: SparseMatrix): Uint32Array {
  const counts = new Uint32Array(columnCount);
  for (let entry = 0; entry < columns.length; entry++) {
    counts[columns[entry]]++;
  }
  return counts;
}

/** Each column's inverse document frequency, with rows as documents. */
export function computeIdf(matrix: SparseMatrix): Float32Array {
  const rowCount = matrix.offsets.length - 1;
  return new Float32Array(countColumnEntries(matrix)).map(count =>
    Math.log(1 + rowCount / (1 + count)),
  );
}

/**
 * Turns counts into TF-IDF vectors, in place: takes each value's square root, so that repetition
 * counts for less, multiplies it by its column's weight and scales each row to unit length.
 */
export async function normalizeRows(
  {offsets, columns, values}: SparseMatrix,
  columnWeights: Float32Array,
): Promise<void> {
  await forEachYielding(offsets.subarray(0, -1), (start, row) => {
    let squaredLength = 0;
    for (let entry = start; entry < offsets[row + 1]; entry++) {
      values[entry] = Math.sqrt(values[entry]) * columnWeights[columns[entry]];
      squaredLength += values[entry] ** 2;
    }
    const length = Math.sqrt(squaredLength);
    for (let entry = start; entry < offsets[row + 1]; entry++) {
      values[entry] /= length;
    }
  });
}

/** Inverts `matrix`. Each row of the result lists the rows of `matrix` in `rowOrder`. */
export async function transposeMatrix(
  matrix: SparseMatrix,
  rowOrder: Uint32Array,
): Promise<SparseMatrix> {
  const offsets = new Uint32Array(matrix.columnCount + 1);
  countColumnEntries(matrix).forEach((count, column) => {
    offsets[column + 1] = offsets[column] + count;
  });
  const nextEntries = offsets.slice();
  const columns = new Uint32Array(matrix.columns.length);
  const values = new Float32Array(matrix.columns.length);
  await forEachYielding(rowOrder, row => {
    for (let entry = matrix.offsets[row]; entry < matrix.offsets[row + 1]; entry++) {
      const transposedEntry = nextEntries[matrix.columns[entry]]++;
      columns[transposedEntry] = row;
      values[transposedEntry] = matrix.values[entry];
    }
  });
  return {columnCount: rowOrder.length, offsets, columns, values};
}

export function getRowColumns({offsets, columns}: SparseMatrix, row: number): Uint32Array {
  return columns.subarray(offsets[row], offsets[row + 1]);
}

export function forEachRowEntry(
  {offsets, columns, values}: SparseMatrix,
  row: number,
  callback: (column: number, value: number) => void,
): void {
  for (let entry = offsets[row]; entry < offsets[row + 1]; entry++) {
    callback(columns[entry], values[entry]);
  }
}

/** Adds `weight` times a row to the dense vector `target`. */
export function addRow(
  {offsets, columns, values}: SparseMatrix,
  row: number,
  weight: number,
  target: Float32Array,
): void {
  for (let entry = offsets[row]; entry < offsets[row + 1]; entry++) {
    target[columns[entry]] += weight * values[entry];
  }
}

/** The dot product of a row and a dense vector. */
export function multiplyRow(
  {offsets, columns, values}: SparseMatrix,
  row: number,
  vector: Float32Array,
): number {
  let sum = 0;
  for (let entry = offsets[row]; entry < offsets[row + 1]; entry++) {
    sum += values[entry] * vector[columns[entry]];
  }
  return sum;
}
