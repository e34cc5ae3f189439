import type {CatalogTitle} from '../catalogTitle.js';
import {GENRES, type Service} from '../vocabulary.js';
import type {FieldName, FieldValues} from './fieldNames.js';
import {
  assignOptionalField,
  OPTIONAL_FIELD_NAMES,
  SEASON_COUNT_PATTERN,
  type OptionalFields,
  type Warn,
} from './optionalFields.js';
import {findGenres, findKind} from './spellings.js';
import {
  InvalidValueError,
  isBlank,
  isMissing,
  parseDate,
  parseInteger,
  parseList,
  parseText,
} from './values.js';

const MAX_NAME_LENGTH = 300;

/** The fields that one row states. An absent field leaves the stored value as it is. */
export type TitleRow = Pick<CatalogTitle, 'kind' | 'name' | 'year'> & Partial<CatalogTitle>;

/** JSON escaping keeps control characters of the feed out of the operator's terminal. */
function describeProblem(field: FieldName, value: unknown, cause: string): string {
  const quoted = JSON.stringify(value);
  return `${field} ${quoted.length > 60 ? `${quoted.slice(0, 60)}…` : quoted}: ${cause}`;
}

/** Exports put an age rating, a score or even a duration in "rating", and seasons in "duration". */
function classifyValue(column: 'rating' | 'duration', text: string): keyof OptionalFields {
  if (SEASON_COUNT_PATTERN.test(text)) {
    return 'seasonCount';
  }
  if (column === 'duration' || /^\d+ ?min/i.test(text)) {
    return 'runtimeMinutes';
  }
  return /^(\d|10)([.,]\d+)?$/.test(text) ? 'averageRating' : 'advisory';
}

function resolveMixedColumns(values: FieldValues, service: Service | undefined): FieldValues {
  const resolved = {...values};
  for (const column of ['duration', 'rating'] as const) {
    const value = values[column];
    if ((typeof value === 'string' || typeof value === 'number') && !isMissing(value)) {
      const field = classifyValue(column, String(value).trim());
      resolved[field] = isMissing(resolved[field]) ? value : resolved[field];
    }
  }
  if (values.watchUrl !== undefined && values.watchLinks === undefined) {
    const link = {service: service ?? values.services, url: values.watchUrl};
    resolved.watchLinks = isMissing(values.watchUrl) ? [] : [link];
  }
  return resolved;
}

function parseRequired<Value>(
  values: FieldValues,
  field: FieldName,
  parse: (value: unknown) => Value,
): Value {
  const value = values[field];
  if (isBlank(value)) {
    throw new InvalidValueError(`${field} is missing`);
  }
  try {
    return parse(value);
  } catch (error) {
    throw error instanceof InvalidValueError
      ? new InvalidValueError(describeProblem(field, value, error.message))
      : error;
  }
}

function parseName(value: unknown): string {
  const name = parseText(value, MAX_NAME_LENGTH);
  if (name === '') {
    throw new InvalidValueError('expected visible text');
  }
  return name;
}

function parseKind(value: unknown): CatalogTitle['kind'] {
  const kind = findKind(parseText(value, 40));
  if (!kind) {
    throw new InvalidValueError('expected "movie" or "series"');
  }
  return kind;
}

/** A series may give its run, such as "2008–2013". */
function parseYear(value: unknown): number {
  return parseInteger(parseText(value, 40).replace(/ ?[-–] ?(\d{4})?$/, ''), 1870, 2200);
}

/** Genre labels outside the fixed list, such as "Coming of Age" and "Anime", still describe the title. */
function listGenreKeywords(value: unknown): string[] {
  return parseList(value)
    .filter(label => !(GENRES as readonly string[]).includes(label))
    .filter(label => findGenres(label).length === 0 || /anime|sitcom|stand.up|musical/i.test(label))
    .filter(label => !/^(movies|series|tv shows)$/i.test(label))
    .map(label => label.toLowerCase());
}

/** Throws InvalidValueError for an invalid id, name, kind or year. Another invalid value is skipped with a warning. */
export function parseTitleRow(
  sourceValues: FieldValues,
  service: Service | undefined,
  warn: Warn,
): TitleRow {
  const values = resolveMixedColumns(sourceValues, service);
  const row: TitleRow = {
    name: parseRequired(values, 'name', parseName),
    kind: parseRequired(values, 'kind', parseKind),
    year:
      isBlank(values.year) && !isBlank(values.releaseDate)
        ? parseRequired(values, 'releaseDate', value => parseYear(parseDate(value).slice(0, 4)))
        : parseRequired(values, 'year', parseYear),
  };
  if (!isBlank(values.id)) {
    row.id = parseRequired(values, 'id', value => parseText(value, 200));
  }
  for (const field of OPTIONAL_FIELD_NAMES) {
    const value = values[field];
    if (value !== undefined) {
      assignOptionalField(row, field, value, cause => warn(describeProblem(field, value, cause)));
    }
  }
  const genreKeywords =
    row.genres && !isMissing(values.genres) ? listGenreKeywords(values.genres) : [];
  if (genreKeywords.length > 0) {
    row.keywords = [...new Set([...(row.keywords ?? []), ...genreKeywords])];
  }
  if (service && row.services?.length && !row.services.includes(service)) {
    throw new InvalidValueError(
      `services lists ${row.services.join(', ')} but not --service ${service}`,
    );
  }
  return row;
}
