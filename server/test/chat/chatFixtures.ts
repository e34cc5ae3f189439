import {createChatReply} from '../../src/ai/chat/reply.js';
import type {Catalog} from '../../src/catalog/catalog.js';
import type {CatalogTitle} from '../../src/catalog/catalogTitle.js';
import type {ChatRequest} from '../../src/routes/ai.contract.js';
import type {Preferences} from '../../src/routes/schemas.js';
import {createCatalog} from '../support/factories.js';

type Overrides = Partial<CatalogTitle>;
/** A message, or the removal of the chip with this label. */
type Turn = string | {removedLabel: string};

const GROUP_SIZE = 16;

/** Titles that differ in year (1984 to 2023), runtime (75 to 150), service and kind (every fourth is a series). */
function createGroup(prefix: string, overrides: Overrides): Overrides[] {
  return Array.from({length: GROUP_SIZE}, (_, index) => ({
    id: `${prefix}-${index}`,
    name: `${prefix}${String.fromCharCode(97 + index)}x`,
    year: 1984 + Math.round(2.6 * ((index * 7) % GROUP_SIZE)),
    runtimeMinutes: 75 + 5 * ((index * 5) % GROUP_SIZE),
    kind: index % 4 === 3 ? 'series' : 'movie',
    services: [index % 2 === 0 ? 'netflix' : 'hulu'],
    ...overrides,
  }));
}

function createKnownTitle(name: string, year: number, overrides: Overrides): Overrides {
  return {id: name, name, year, voteCount: 900_000, averageRating: 8.3, ...overrides};
}

const CRIME_SERIES: Overrides = {kind: 'series', genres: ['Crime', 'Drama'], advisory: 'TV-MA'};
const PUZZLE: Overrides = {
  genres: ['Science Fiction', 'Mystery'],
  moods: ['mind-bending'],
  keywords: ['memory', 'dreams', 'twist ending'],
};
const ROMCOM: Overrides = {genres: ['Romance', 'Comedy'], moods: ['romantic', 'funny']};

export function createChatCatalog(): Promise<Catalog> {
  return createCatalog([
    ...createGroup('Comedy', {genres: ['Comedy'], moods: ['funny']}),
    ...createGroup('Cartoon', {
      genres: ['Comedy', 'Animation', 'Family'],
      moods: ['funny', 'cozy'],
      advisory: 'PG',
    }),
    ...createGroup('Spy', {
      genres: ['Thriller'],
      moods: ['thrilling'],
      keywords: ['spy', 'espionage'],
    }),
    ...createGroup('Heist', {genres: ['Crime'], moods: ['thrilling'], keywords: ['heist']}),
    ...createGroup('Twistheist', {
      genres: ['Crime'],
      moods: ['thrilling'],
      keywords: ['heist', 'twist ending'],
    }),
    ...createGroup('Tearjerker', {moods: ['emotional'], keywords: ['grief']}),
    ...createGroup('Seoul', {genres: ['Thriller'], moods: ['thrilling'], countries: ['KR']}),
    ...createGroup('Horror', {
      genres: ['Horror'],
      moods: ['scary'],
      advisory: 'R',
      keywords: ['gore'],
    }),
    ...createGroup('Romcom', ROMCOM),
    ...createGroup('Puzzle', PUZZLE),
    ...createGroup('Hanks', {moods: ['inspiring'], cast: ['Tom Hanks']}),
    {
      id: 'unknown-runtime',
      genres: ['Comedy'],
      moods: ['funny'],
      runtimeMinutes: null,
      averageRating: 9,
    },
    {id: 'unrated', genres: ['Comedy'], moods: ['funny'], advisory: null, averageRating: 9},
    {id: 'lighthouse', genres: ['Thriller'], synopsis: 'A keeper guards a remote lighthouse.'},
    createKnownTitle('Slow Horses', 2022, {
      kind: 'series',
      genres: ['Thriller'],
      keywords: ['spy'],
    }),
    createKnownTitle('Breaking Bad', 2008, CRIME_SERIES),
    createKnownTitle('Better Call Saul', 2015, CRIME_SERIES),
    createKnownTitle('Inception', 2010, PUZZLE),
    createKnownTitle('Memento', 2000, PUZZLE),
    createKnownTitle('Donnie Darko', 2001, PUZZLE),
    createKnownTitle('The Prestige', 2006, PUZZLE),
    createKnownTitle('Shutter Island', 2010, PUZZLE),
    createKnownTitle('Notting Hill', 1999, ROMCOM),
    createKnownTitle('Love Actually', 2003, ROMCOM),
    createKnownTitle('Her', 2013, {genres: ['Romance', 'Science Fiction']}),
    createKnownTitle('Up', 2009, {genres: ['Animation', 'Family'], advisory: 'PG'}),
    createKnownTitle('Rocky', 1976, {
      genres: ['Sport'],
      keywords: ['boxing', 'underdog'],
      cast: ['Sylvester Stallone'],
    }),
    createKnownTitle('Rocky IV', 1985, {
      genres: ['Sport'],
      keywords: ['boxing', 'underdog'],
      cast: ['Sylvester Stallone'],
    }),
  ]);
}

export interface TestReply {
  text: string;
  cards: CatalogTitle[];
  ids: string[];
  labels: string[];
}

/** Sends `turns` as the app does, each with the thread so far, and returns every reply. */
export function sendThread(
  catalog: Catalog,
  turns: Turn[],
  preferences: Preferences = {},
): TestReply[] {
  const previousMessages: NonNullable<ChatRequest['previousMessages']> = [];
  let chips: {id: string; label: string}[] = [];
  return turns.map(turn => {
    const message = typeof turn === 'string' ? turn : `Remove ${turn.removedLabel}`;
    const removedConstraintId =
      typeof turn === 'string'
        ? undefined
        : chips.find(({label}) => label === turn.removedLabel)?.id;
    const {text, titleIndexes, constraints} = createChatReply(catalog, {
      ...preferences,
      message,
      removedConstraintId,
      previousMessages,
    });
    const cards = titleIndexes.map(titleIndex => catalog.titles[titleIndex]);
    const ids = cards.map(({id}) => id);
    previousMessages.push(
      {role: 'user', text: message, removedConstraintId},
      {role: 'ai', text, titleIds: ids},
    );
    chips = constraints;
    return {text, cards, ids, labels: constraints.map(({label}) => label)};
  });
}

export function sendMessage(
  catalog: Catalog,
  message: string,
  preferences?: Preferences,
): TestReply {
  return sendThread(catalog, [message], preferences)[0];
}

/** Returns the ids of the cards that fail `isValid`. Throws for a reply without cards, which would pass vacuously. */
export function listViolations(
  {cards, text}: TestReply,
  isValid: (title: CatalogTitle) => boolean,
): string[] {
  if (cards.length === 0) {
    throw new Error(`The reply has no cards: ${text}`);
  }
  return cards.filter(title => !isValid(title)).map(({id}) => id);
}
