import type {Catalog} from '../../catalog/catalog.js';
import type {CatalogTitle} from '../../catalog/catalogTitle.js';
import type {Genre} from '../../catalog/vocabulary.js';
import {getHook} from '../titleTraits.js';
import {extractOpeningClause} from './synopsisClause.js';
import {findTopic} from './topics.js';

/** A premise of this length leaves room for any general reason pattern. */
export const MAX_SHORT_LENGTH = 62;

/** The first entry whose genres the title has, all of them, names its type. */
const TYPE_NAMES: [genres: Genre[], name: string][] = [
  [['Reality'], 'reality show'],
  [['Documentary', 'Crime'], 'true-crime documentary'],
  [['Documentary', 'Music'], 'music documentary'],
  [['Documentary', 'Sport'], 'sports documentary'],
  [['Documentary', 'Comedy'], 'non-fiction comedy'],
  [['Documentary'], 'documentary'],
  [['Horror', 'Comedy'], 'horror comedy'],
  [['Horror', 'Science Fiction'], 'sci-fi horror'],
  [['Horror'], 'horror story'],
  [['Western'], 'western'],
  [['Sport', 'Drama'], 'sports drama'],
  [['Science Fiction', 'Thriller'], 'sci-fi thriller'],
  [['Crime', 'Comedy'], 'crime comedy'],
  [['Crime', 'Thriller'], 'crime thriller'],
  [['Action', 'Comedy'], 'action comedy'],
  [['Romance', 'Comedy'], 'romantic comedy'],
  [['War', 'Drama'], 'war drama'],
  [['Action', 'Thriller'], 'action thriller'],
  [['Thriller'], 'thriller'],
  [['Crime', 'Drama'], 'crime drama'],
  [['Mystery'], 'mystery'],
  [['History', 'Drama'], 'historical drama'],
  [['Fantasy', 'Comedy'], 'fantasy comedy'],
  [['Science Fiction', 'Comedy'], 'sci-fi comedy'],
  [['Fantasy'], 'fantasy'],
  [['Science Fiction'], 'sci-fi story'],
  [['Romance'], 'romance'],
  [['Family', 'Comedy'], 'family comedy'],
  [['Comedy', 'Drama'], 'comedy-drama'],
  [['Comedy'], 'comedy'],
  [['Adventure'], 'adventure'],
  [['Action'], 'action story'],
  [['Drama'], 'drama'],
];

const NATIONALITIES: Partial<Record<string, string>> = {
  AR: 'Argentine',
  AU: 'Australian',
  BR: 'Brazilian',
  CN: 'Chinese',
  DE: 'German',
  DK: 'Danish',
  EG: 'Egyptian',
  ES: 'Spanish',
  FR: 'French',
  GB: 'British',
  HK: 'Hong Kong',
  IE: 'Irish',
  IN: 'Indian',
  IR: 'Iranian',
  IT: 'Italian',
  JP: 'Japanese',
  KR: 'Korean',
  MX: 'Mexican',
  NG: 'Nigerian',
  NO: 'Norwegian',
  NZ: 'New Zealand',
  PL: 'Polish',
  SE: 'Swedish',
  TH: 'Thai',
  TR: 'Turkish',
  TW: 'Taiwanese',
};

function describeType({kind, genres, countries, keywords, synopsis}: CatalogTitle): string {
  if (keywords.includes('stand-up comedy') || /stand-up (special|set|show)/i.test(synopsis)) {
    return 'stand-up special';
  }
  const typeName =
    TYPE_NAMES.find(([required]) => required.every(genre => genres.includes(genre)))?.[1] ??
    'story';
  const isAnimated = genres.includes('Animation');
  const country = countries.length === 1 ? countries[0] : '';
  if (isAnimated && country === 'JP') {
    return `${typeName} anime`.replace('story ', '');
  }
  return [isAnimated && 'animated', NATIONALITIES[country], typeName]
    .filter(Boolean)
    .join(' ')
    .replace(/story$/, kind === 'series' ? 'series' : 'film');
}

function describeCredit({cast, directors, genres}: CatalogTitle): string | undefined {
  if (cast.length > 0 && !genres.includes('Animation')) {
    const isFactual = genres.includes('Documentary') || genres.includes('Reality');
    return `${isFactual ? 'featuring' : 'starring'} ${cast[0]}`;
  }
  return directors.length > 0 ? `by ${directors[0]}` : undefined;
}

/** Builds a premise from catalog facts: "A Korean thriller about revenge, starring Lee Byung-hun". */
function describeFacts(title: CatalogTitle): string {
  const type = describeType(title);
  const subject = `${/^[aeiou]/i.test(type) ? 'An' : 'A'} ${type}`;
  const topic = findTopic(title);
  const credit = describeCredit(title)?.replace(/\.$/, '');
  const detail = [topic && credit && `${topic}, ${credit}`, topic, credit].find(
    option => option && `${subject} ${option}`.length <= MAX_SHORT_LENGTH,
  );
  return `${subject} ${detail ?? `from ${title.year}`}`;
}

/** What the title is, with no final full stop: its hook, its synopsis's first clause, or its facts. */
export function describePremise(
  catalog: Catalog,
  titleIndex: number,
  maxClauseLength = MAX_SHORT_LENGTH,
): string {
  const title = catalog.titles[titleIndex];
  return (
    getHook(catalog, titleIndex) ??
    extractOpeningClause(title.synopsis, maxClauseLength) ??
    describeFacts(title)
  );
}
