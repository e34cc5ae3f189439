import {OperatorError} from '../../operatorError.js';
import type {FieldValues} from './fieldNames.js';

export interface SourceRecord {
  lineNumber: number;
  values: FieldValues;
  /** Set when the row is malformed. `values` then holds what could be read, if anything. */
  syntaxError?: string;
}

export function createTruncationError(lineNumber: number): OperatorError {
  return new OperatorError(`The file is truncated: it ends inside the row at line ${lineNumber}.`);
}
