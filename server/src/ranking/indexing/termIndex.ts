import {stemmer} from 'stemmer';
import {eng} from 'stopword';

import type {CatalogTitle} from '../../catalog/catalogTitle.js';
import {normalizeName} from '../../catalog/names/normalize.js';
import type {EditorialLabel} from './editorialLabels.js';
import {getOrInsert} from './getOrInsert.js';
import {
  buildMatrix,
  computeIdf,
  normalizeRows,
  transposeMatrix,
  type EntryWriter,
  type SparseMatrix,
} from './sparseMatrix.js';
import {forEachWordHash, hashText} from './wordHashes.js';

/** TF-IDF vectors over word stems, keyword phrases and people. */
export interface TermIndex {
  /** Words and phrases only: people have ids but cannot be looked up. */
  idByTerm: Map<string, number>;
  idf: Float32Array;
  /** One unit-length row for each title. */
  vectors: SparseMatrix;
  /** One row for each term, which lists its titles by descending appeal. */
  postings: SparseMatrix;
}

const STOP_WORDS = new Set([
  ...eng,
  ...'she him its not will when who whom whose why so just one two upon soon herself'.split(' '),
  ...'themselves film movie series show story based duringcreditsstinger'.split(' '),
  'aftercreditsstinger',
]);
/** The stemmer would conflate these with "animal" and "music". */
const UNSTEMMED_WORDS = new Set(['anime', 'animated', 'animation', 'musical']);
const WORD_PATTERN = /[\p{L}\p{N}]{2,}/gu;

const MAX_TERMS_PER_TITLE = 112;
const LEAD_ACTOR_COUNT = 3;
const MAX_KEYWORD_COUNT = 30;
const MAX_SYNOPSIS_LENGTH = 500;
/** How many occurrences a term in each field counts for. */
const FIELD_COUNTS = {director: 2, actor: 0.7, keyword: 2, keywordPart: 0.7, prose: 1};

function stemWord(word: string): string | null {
  if (STOP_WORDS.has(word)) {
    return null;
  }
  return UNSTEMMED_WORDS.has(word) ? word : stemmer(normalizeName(word));
}

/** The stems of `text`, in order and without stop words. */
export function extractTerms(text: string): string[] {
  return (text.toLowerCase().match(WORD_PATTERN) ?? []).map(stemWord).filter(term => term !== null);
}

/** The single term that stands for a whole keyword or tag, such as "serial killers". */
export function getPhraseTerm(phrase: string): string {
  return extractTerms(phrase).join(' ');
}

/** Returns a function that writes a title's terms, and adds new words and phrases to `idByTerm`. */
function createTermWriter(
  idByTerm: Map<string, number>,
): (title: CatalogTitle, hook: string, addEntry: EntryWriter) => void {
  // Two rare words or names in 100,000 share a hash and count as one term, which is harmless.
  const idByWordHash = new Map<number, number | null>();
  const idByPersonHash = new Map<number, number>();
  const idsByKeyword = new Map<string, number[]>();
  const createId = (): number => idByTerm.size + idByPersonHash.size;
  const getTermId = (term: string): number => getOrInsert(idByTerm, term, createId);
  const getPersonId = (name: string): number =>
    getOrInsert(idByPersonHash, hashText(name), createId);
  const getKeywordIds = (keyword: string): number[] =>
    getOrInsert(idsByKeyword, keyword, () => {
      const terms = extractTerms(keyword);
      return (terms.length > 1 ? [terms.join(' '), ...terms] : terms).map(getTermId);
    });

  return (title, hook, addEntry) => {
    for (const name of title.directors) {
      addEntry(getPersonId(name), FIELD_COUNTS.director);
    }
    for (const name of title.cast.slice(0, LEAD_ACTOR_COUNT)) {
      addEntry(getPersonId(name), FIELD_COUNTS.actor);
    }
    for (const keyword of title.keywords.slice(0, MAX_KEYWORD_COUNT)) {
      getKeywordIds(keyword).forEach((termId, position) => {
        addEntry(termId, position === 0 ? FIELD_COUNTS.keyword : FIELD_COUNTS.keywordPart);
      });
    }
    const prose =
      `${title.name} ${hook} ${title.synopsis.slice(0, MAX_SYNOPSIS_LENGTH)}`.toLowerCase();
    forEachWordHash(prose, (hash, start, end) => {
      let termId = idByWordHash.get(hash);
      if (termId === undefined) {
        const term = stemWord(prose.slice(start, end));
        termId = term ? getTermId(term) : null;
        idByWordHash.set(hash, termId);
      }
      if (termId !== null) {
        addEntry(termId, FIELD_COUNTS.prose);
      }
    });
  };
}

export async function buildTermIndex(
  titles: readonly CatalogTitle[],
  labels: readonly (EditorialLabel | undefined)[],
  titlesByAppeal: Uint32Array,
): Promise<TermIndex> {
  const idByTerm = new Map<string, number>();
  const writeTerms = createTermWriter(idByTerm);
  const vectors = await buildMatrix(titles, MAX_TERMS_PER_TITLE, (title, titleIndex, addEntry) =>
    writeTerms(title, labels[titleIndex]?.hook ?? '', addEntry),
  );
  const idf = computeIdf(vectors);
  await normalizeRows(vectors, idf);
  return {idByTerm, idf, vectors, postings: await transposeMatrix(vectors, titlesByAppeal)};
}
