import type {Catalog} from '../../catalog/catalog.js';
import type {CatalogTitle} from '../../catalog/catalogTitle.js';
import type {Genre} from '../../catalog/vocabulary.js';
import {getHook} from '../titleTraits.js';

const MAX_PREMISE_LENGTH = 60;
const MIN_SYNOPSIS_SENTENCE_LENGTH = 35;

/** The first entry whose genres the title has, all of them, names its type. */
const TYPE_NAMES: [genres: Genre[], name: string][] = [
  [['Reality'], 'reality show'],
  [['Documentary', 'Crime'], 'true-crime documentary'],
  [['Documentary', 'Music'], 'music documentary'],
  [['Documentary', 'Sport'], 'sports documentary'],
  [['Documentary', 'Comedy'], 'real-life comedy'],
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

/** Words that state a title's subject wherever a synopsis or keyword uses them. */
const TOPICS: [pattern: RegExp, phrase: string][] = [
  [/serial killer/, 'about a serial killer'],
  [/time[- ]travel|back in time/, 'with time travel'],
  [/\bzombies?\b/, 'with zombies'],
  [/\bvampires?\b/, 'with vampires'],
  [/\bwerewol/, 'with werewolves'],
  [/haunted house/, 'about a haunted house'],
  [/\bexorcis/, 'about an exorcism'],
  [/\bheist\b/, 'built around a heist'],
  [/\bkidnapp/, 'about a kidnapping'],
  [/world war ii\b|\bwwii\b/, 'about World War II'],
  [/\bsamurai\b/, 'about samurai'],
  [/\bdinosaurs\b/, 'with dinosaurs'],
  [/\bastronauts?\b/, 'about space flight'],
  [/\bespionage\b|\bspies\b|secret agent/, 'about spies'],
  [/martial arts?\b|kung fu/, 'with martial arts'],
  [/\bsuperhero/, 'about superheroes'],
  [/\bboxing\b/, 'about boxing'],
  [/\bbaseball\b/, 'about baseball'],
  [/\bbasketball\b/, 'about basketball'],
  [/\bmafia\b|\bgangsters?\b/, 'about gangsters'],
  [/road trip/, 'about a road trip'],
  [/\brevenge\b|\bvengeance\b/, 'about revenge'],
  [/coming[- ]of[- ]age/, 'about growing up'],
  [/\bchristmas\b/, 'set around Christmas'],
  [/true story/, 'from a true story'],
];

function describeType({kind, genres, countries, keywords, synopsis}: CatalogTitle): string {
  if (keywords.includes('stand-up comedy') || /stand-up (special|set|show)/i.test(synopsis)) {
    return 'stand-up special';
  }
  const typeName =
    TYPE_NAMES.find(([required]) => required.every(genre => genres.includes(genre)))?.[1] ?? kind;
  const nationality = countries.length === 1 ? NATIONALITIES[countries[0]] : undefined;
  const words = [nationality, genres.includes('Animation') && 'animated', typeName];
  return words
    .filter(Boolean)
    .join(' ')
    .replace(/story$/, kind === 'series' ? 'series' : 'film');
}

/** Builds a premise from catalog facts: "A Korean crime thriller about revenge, with Lee Byung-hun". */
function describeFacts(title: CatalogTitle): string {
  const type = describeType(title);
  const text = `${title.synopsis} ${title.keywords.join(', ')}`.toLowerCase();
  const topic = TOPICS.find(([pattern]) => pattern.test(text))?.[1];
  const [lead] = title.genres.includes('Animation') ? [] : title.cast;
  const [director] = title.directors;
  const credit = lead
    ? `${title.genres.includes('Documentary') ? 'featuring' : 'starring'} ${lead}`
    : director && `by ${director}`;
  const article = /^[aeiou]/i.test(type) ? 'An' : 'A';
  const detail = [topic && credit && `${topic}, ${credit}`, topic, credit].find(
    option => option && `${article} ${type} ${option}`.length <= MAX_PREMISE_LENGTH,
  );
  return `${article} ${type} ${detail ?? `from ${title.year}`}`;
}

/** What the title is, in at most `MAX_PREMISE_LENGTH` characters and with no final full stop. */
export function describePremise(catalog: Catalog, titleIndex: number): string {
  const title = catalog.titles[titleIndex];
  const {synopsis} = title;
  const isShortSynopsis =
    synopsis.length >= MIN_SYNOPSIS_SENTENCE_LENGTH &&
    synopsis.length <= MAX_PREMISE_LENGTH + 1 &&
    /^[^.:!?]+\.$/.test(synopsis);
  return (
    getHook(catalog, titleIndex) ?? (isShortSynopsis ? synopsis.slice(0, -1) : describeFacts(title))
  );
}
