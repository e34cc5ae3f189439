import type {Title} from './title';

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['`´ʼ‘’]/g;
/** Whitespace, and the punctuation of ASCII, Latin-1, General Punctuation and CJK. */
const SEPARATORS = /[\s!-/:-@[-`{-~¡-¿\u2010-\u2027、-〟]+/;

interface SearchEntry {
  title: Title;
  words: string[];
}

function splitFoldedWords(text: string): string[] {
  const folded = text.normalize('NFD').toLowerCase().replace(ACCENTS_AND_APOSTROPHES, '');
  return folded.replace(/&/g, ' and ').split(SEPARATORS).filter(Boolean);
}

/** Returns 0 for the whole name, 1 for its start, 2 for a later word, 3 inside a word, or else -1. */
function getMatchRank(nameWords: string[], queryWords: string[]): number {
  // Without spaces, "spiderman" equals "Spider-Man".
  const queryKey = queryWords.join('');
  const nameKey = nameWords.join('');
  if (!nameKey.includes(queryKey)) {
    return -1;
  }
  if (nameKey.startsWith(queryKey)) {
    return nameKey === queryKey ? 0 : 1;
  }
  if (nameWords.some((_word, index) => nameWords.slice(index).join('').startsWith(queryKey))) {
    return 2;
  }
  return nameWords.join(' ').includes(queryWords.join(' ')) ? 3 : -1;
}

export function buildSearchEntries(titles: Title[]): SearchEntry[] {
  return titles.map(title => ({title, words: splitFoldedWords(title.name)}));
}

/** Matches `query` as a substring of each name, ignoring case, accents and punctuation. */
export function searchCachedTitles(entries: SearchEntry[], query: string): Title[] {
  const queryWords = splitFoldedWords(query);
  if (queryWords.length === 0) {
    return [];
  }
  return entries
    .map(({title, words}) => ({title, rank: getMatchRank(words, queryWords)}))
    .filter(match => match.rank >= 0)
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        (second.title.averageRating ?? 0) - (first.title.averageRating ?? 0),
    )
    .map(match => match.title);
}
