import type {CatalogTitle, WatchLink} from '../catalogTitle.js';
import {SERVICES, type Service} from '../vocabulary.js';
import {findAdvisory, findCountryCode, findGenres, findMood, findService} from './spellings.js';
import {
  InvalidValueError,
  isMissing,
  parseDate,
  parseDecimal,
  parseHttpsUrl,
  parseInteger,
  parseList,
  parseMinutes,
  parseText,
} from './values.js';

const MAX_SYNOPSIS_LENGTH = 5000;
const MAX_PERSON_COUNT = 15;
const MAX_KEYWORD_COUNT = 100;
const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

export const SEASON_COUNT_PATTERN = /^(\d+) ?seasons?$/i;

export type OptionalFields = Omit<CatalogTitle, 'id' | 'kind' | 'name' | 'year'>;
export type Warn = (cause: string) => void;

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

/** An invalid value is reported through `warn` and leaves the field absent. */
export function assignOptionalField<Field extends keyof OptionalFields>(
  row: Partial<OptionalFields>,
  field: Field,
  value: unknown,
  warn: Warn,
): void {
  catchInvalidValue(() => {
    row[field] = isMissing(value) ? EMPTY_FIELDS[field] : FIELD_PARSERS[field](value, warn);
  }, warn);
}
