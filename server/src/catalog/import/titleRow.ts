import type {CatalogTitle, WatchLink} from '../catalogTitle.js';
import {GENRES, SERVICES, type Service} from '../vocabulary.js';
import type {FieldName, FieldValues} from './fieldNames.js';
import {
  findAdvisory,
  findCountryCode,
  findGenres,
  findKind,
  findMood,
  findService,
} from './spellings.js';
import {
  InvalidValueError,
  isBlank,
  isMissing,
  parseDate,
  parseDecimal,
  parseHttpsUrl,
  parseInteger,
  parseList,
  parseMinutes,
  parseText,
} from './values.js';

const MAX_NAME_LENGTH = 300;
const MAX_SYNOPSIS_LENGTH = 5000;
const MAX_PERSON_COUNT = 15;
const MAX_KEYWORD_COUNT = 100;
const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;
const SEASON_COUNT_PATTERN = /^(\d+) ?seasons?$/i;

/** The fields that one row states. An absent field leaves the stored value as it is. */
export type TitleRow = Pick<CatalogTitle, 'kind' | 'name' | 'year'> & Partial<CatalogTitle>;

type OptionalFields = Omit<CatalogTitle, 'id' | 'kind' | 'name' | 'year'>;
type Warn = (cause: string) => void;

export const EMPTY_FIELDS: Readonly<OptionalFields> = {
  releaseDate: null,
  genres: [],
  synopsis: '',
  posterUrl: null,
  trailerUrl: null,
  advisory: null,
  services: [],
  watchLinks: [],
  runtimeMinutes: null,
  seasonCount: null,
  averageRating: null,
  voteCount: null,
  popularity: null,
  imdbId: null,
  countries: [],
  cast: [],
  directors: [],
  keywords: [],
  moods: [],
  energy: null,
};

export const OPTIONAL_FIELD_NAMES = Object.keys(EMPTY_FIELDS) as (keyof OptionalFields)[];

/** JSON escaping keeps control characters of the feed out of the operator's terminal. */
function describeProblem(field: FieldName, value: unknown, cause: string): string {
  const quoted = JSON.stringify(value);
  return `${field} ${quoted.length > 60 ? `${quoted.slice(0, 60)}…` : quoted}: ${cause}`;
}

function parseKnownItems<Item>(
  value: unknown,
  find: (text: string) => Item | undefined,
  warn: Warn,
): Item[] {
  const items = new Set<Item>();
  for (const text of parseList(value)) {
    const item = find(text);
    if (item === undefined) {
      warn(`${JSON.stringify(text)} is unknown`);
    } else {
      items.add(item);
    }
  }
  return [...items];
}

function parseAdvisory(value: unknown): string | null {
  const text = parseText(value, 20);
  const advisory = findAdvisory(text);
  return advisory === undefined ? text : advisory;
}

function parseImdbId(value: unknown): string {
  const imdbId = /\btt\d{7,10}\b/.exec(parseText(value, 200).toLowerCase())?.[0];
  if (!imdbId) {
    throw new InvalidValueError('expected an id such as tt0111161');
  }
  return imdbId;
}

function parseWatchLinks(value: unknown, warn: Warn): WatchLink[] {
  if (!Array.isArray(value)) {
    throw new InvalidValueError('expected an array of {service, url}; a CSV file uses watch_url');
  }
  const urlByService = new Map<Service, string>();
  for (const link of value as (Partial<Record<keyof WatchLink, unknown>> | null)[]) {
    const service = typeof link?.service === 'string' ? findService(link.service) : undefined;
    if (service) {
      catchInvalidValue(() => urlByService.set(service, parseHttpsUrl(link?.url)), warn);
    } else {
      warn(`expected each service to be one of ${SERVICES.join(', ')}`);
    }
  }
  return [...urlByService].map(([service, url]) => ({service, url}));
}

function catchInvalidValue(parse: () => void, warn: Warn): void {
  try {
    parse();
  } catch (error) {
    if (!(error instanceof InvalidValueError)) {
      throw error;
    }
    warn(error.message);
  }
}

const FIELD_PARSERS: {
  [Field in keyof OptionalFields]: (value: unknown, warn: Warn) => OptionalFields[Field];
} = {
  releaseDate: parseDate,
  genres: value => [...new Set(parseList(value).flatMap(findGenres))],
  synopsis: value => parseText(value, MAX_SYNOPSIS_LENGTH),
  posterUrl: parseHttpsUrl,
  trailerUrl: parseHttpsUrl,
  advisory: parseAdvisory,
  services: (value, warn) => parseKnownItems(value, findService, warn),
  watchLinks: parseWatchLinks,
  runtimeMinutes: parseMinutes,
  seasonCount: value =>
    parseInteger(parseText(value, 40).replace(SEASON_COUNT_PATTERN, '$1'), 0, 1000) || null,
  averageRating: value => parseDecimal(value, 10),
  voteCount: value => parseInteger(value, 0, MAX_POSTGRES_INTEGER),
  popularity: value => parseDecimal(value, MAX_POSTGRES_INTEGER),
  imdbId: parseImdbId,
  countries: (value, warn) => parseKnownItems(value, findCountryCode, warn),
  cast: value => parseList(value).slice(0, MAX_PERSON_COUNT),
  directors: value => parseList(value).slice(0, MAX_PERSON_COUNT),
  keywords: value => parseList(value).slice(0, MAX_KEYWORD_COUNT),
  moods: (value, warn) => parseKnownItems(value, findMood, warn),
  energy: value => parseInteger(value, 1, 5),
};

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

function assignField<Field extends keyof OptionalFields>(
  row: Partial<OptionalFields>,
  field: Field,
  value: unknown,
  warn: Warn,
): void {
  row[field] = isMissing(value) ? EMPTY_FIELDS[field] : FIELD_PARSERS[field](value, warn);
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
      const warnField: Warn = cause => warn(describeProblem(field, value, cause));
      catchInvalidValue(() => assignField(row, field, value, warnField), warnField);
    }
  }
  const genreKeywords =
    row.genres && !isMissing(values.genres) ? listGenreKeywords(values.genres) : [];
  if (genreKeywords.length > 0) {
    row.keywords = [...new Set([...(row.keywords ?? []), ...genreKeywords])].slice(
      0,
      MAX_KEYWORD_COUNT,
    );
  }
  if (service && row.services?.length && !row.services.includes(service)) {
    throw new InvalidValueError(
      `services lists ${row.services.join(', ')} but not --service ${service}`,
    );
  }
  return row;
}
