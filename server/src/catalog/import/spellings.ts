import {
  GENRES,
  MOODS,
  SERVICE_NAMES,
  SERVICES,
  type Genre,
  type Kind,
  type Mood,
  type Service,
} from '../vocabulary.js';
import {foldSpelling} from './fieldNames.js';

function createLookup<Value>(
  entries: [spelling: string, value: Value][],
): (text: string) => Value | undefined {
  const valueBySpelling = new Map(
    entries.map(([spelling, value]) => [foldSpelling(spelling), value]),
  );
  return text => valueBySpelling.get(foldSpelling(text));
}

function listSpellings<Value extends string>(
  spellingsByValue: Partial<Record<Value, string[]>>,
): [string, Value][] {
  return (Object.entries(spellingsByValue) as [Value, string[]][]).flatMap(([value, spellings]) =>
    [value, ...spellings].map((spelling): [string, Value] => [spelling, value]),
  );
}

export const findKind = createLookup(
  listSpellings<Kind>({
    movie: ['movies', 'film', 'feature', 'feature film', 'tv movie', 'short', 'tv special'],
    series: ['show', 'tv', 'tv show', 'tv series', 'miniseries', 'tv miniseries', 'limited series'],
  }),
);

export const findMood = createLookup(MOODS.map((mood): [string, Mood] => [mood, mood]));

export const findService = createLookup([
  ...SERVICES.map((service): [string, Service] => [service, service]),
  ...SERVICES.map((service): [string, Service] => [SERVICE_NAMES[service], service]),
  ...listSpellings<Service>({
    prime: ['amazon', 'amazon prime', 'amazon prime video'],
    disney: ['disney plus'],
    hbo: ['max'],
    apple: ['apple tv plus'],
    paramount: ['paramount plus'],
  }),
]);

const findGenre = createLookup([
  ...GENRES.map((genre): [string, Genre] => [genre, genre]),
  ...listSpellings<Genre>({
    Animation: ['animated', 'anime', 'cartoons', 'adult animation'],
    Comedy: ['comedies', 'sitcom', 'stand up', 'stand up comedy', 'sketch comedy', 'parody'],
    Crime: ['police', 'cop', 'true crime'],
    Documentary: ['documentaries', 'documentation', 'docuseries', 'doc'],
    Drama: ['dramas', 'melodrama', 'soap', 'soap opera'],
    Family: ['kids', 'children'],
    History: ['historical'],
    Music: ['musical', 'musicals', 'concert', 'concert film'],
    Mystery: ['mysteries'],
    Reality: ['game show', 'game shows', 'competition', 'unscripted'],
    Romance: ['romantic'],
    'Science Fiction': ['sci-fi'],
    Sport: ['sports'],
    Thriller: ['thrillers', 'suspense'],
    Western: ['westerns'],
  }),
]);

const GENRE_LABEL_FILLER = /\b(tv|movies?|films?|shows?|series|features?)\b/gi;

/** Splits compound labels such as "Action-Adventure", "Sci-Fi & Fantasy" and "Romantic Comedy". */
export function findGenres(label: string): Genre[] {
  const genre = findGenre(label);
  if (genre) {
    return [genre];
  }
  return label.split(/[&/]| and /i).flatMap(part => {
    const phrase = part.replace(GENRE_LABEL_FILLER, '');
    return (
      findGenre(part) ??
      findGenre(phrase) ??
      phrase.split(/[\s-]/).flatMap(word => findGenre(word) ?? [])
    );
  });
}

function listCountryNames(): [string, string][] {
  const displayNames = new Intl.DisplayNames('en', {type: 'region', fallback: 'none'});
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  // Canonicalization drops withdrawn codes, such as DD, that share a name with a current one.
  return letters
    .flatMap(first => letters.map(second => first + second))
    .filter(code => new Intl.Locale(`und-${code}`).region === code)
    .flatMap((code): [string, string][] => {
      const name = displayNames.of(code);
      return name ? [[name, code]] : [];
    });
}

const findCountryByName = createLookup([
  ...listCountryNames(),
  ...listSpellings<string>({
    US: ['usa', 'united states of america'],
    GB: ['uk', 'great britain'],
    CZ: ['czech republic'],
    DE: ['west germany', 'east germany'],
    HK: ['hong kong'],
    KR: ['korea', 'republic of korea'],
    PS: ['palestine'],
    SU: ['soviet union', 'suhh'],
    TR: ['turkey'],
  }),
]);

export function findCountryCode(text: string): string | undefined {
  return findCountryByName(text) ?? (/^[a-z]{2}$/i.test(text) ? text.toUpperCase() : undefined);
}

const ADVISORIES = [
  'G',
  'PG',
  'PG-13',
  'R',
  'NC-17',
  'TV-Y',
  'TV-Y7',
  'TV-G',
  'TV-PG',
  'TV-14',
  'TV-MA',
];

/** Returns null for a label that means "not rated", and undefined for an unknown one. */
export const findAdvisory = createLookup<string | null>([
  ...ADVISORIES.map((advisory): [string, string] => [advisory, advisory]),
  ['TV-Y7-FV', 'TV-Y7'],
  ...['NR', 'UR', 'not rated', 'unrated', 'TV-NR'].map((label): [string, null] => [label, null]),
]);
