import {stemmer} from 'stemmer';
import {eng} from 'stopword';

import type {CatalogTitle} from '../../catalog/catalogTitle.js';
import {normalizeName} from '../../catalog/names/normalize.js';
import type {EditorialLabel} from './editorialLabels.js';
import {
  addToVector,
  buildMatrix,
  computeIdf,
  normalizeRows,
  transposeMatrix,
  type SparseMatrix,
  type SparseVector,
} from './sparseMatrix.js';

/** TF-IDF vectors over word stems, keyword phrases and people. */
export interface TermIndex {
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

const MAX_TERMS_PER_TITLE = 96;
const LEAD_ACTOR_COUNT = 3;
const FIELD_WEIGHTS = {director: 1.2, actor: 0.7, phrase: 1, phraseWord: 0.7, name: 1, prose: 0.8};

function matchWords(text: string): string[] {
  return text.toLowerCase().match(WORD_PATTERN) ?? [];
}

function stemWord(word: string): string | null {
  if (STOP_WORDS.has(word)) {
    return null;
  }
  return UNSTEMMED_WORDS.has(word) ? word : stemmer(normalizeName(word));
}

/** The stems of `text`, in order and without stop words. */
export function extractTerms(text: string): string[] {
  return matchWords(text).flatMap(word => stemWord(word) ?? []);
}

/** The single term that stands for a whole keyword or tag, such as "serial killers". */
export function getPhraseTerm(phrase: string): string {
  return extractTerms(phrase).join(' ');
}

function memoize<Result>(compute: (key: string) => Result): (key: string) => Result {
  const results = new Map<string, Result>();
  return key => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}

/** Returns a function that counts a title's terms, and adds new ones to `idByTerm`. */
function createTermCounter(
  idByTerm: Map<string, number>,
): (title: CatalogTitle, hook: string) => SparseVector {
  const getTermId = (term: string): number => {
    const termId = idByTerm.get(term) ?? idByTerm.size;
    idByTerm.set(term, termId);
    return termId;
  };
  const getWordId = memoize(word => {
    const term = stemWord(word);
    return term ? getTermId(term) : null;
  });
  const getPhraseId = memoize(phrase => {
    const term = getPhraseTerm(phrase);
    return term ? getTermId(term) : null;
  });

  return (title, hook) => {
    const counts: SparseVector = new Map();
    const addTerm = (termId: number | null, weight: number): void => {
      if (termId !== null) {
        // Each repetition of a term adds half as much as its first occurrence.
        addToVector(counts, termId, counts.has(termId) ? weight / 2 : weight);
      }
    };
    const addWords = (text: string, weight: number): void => {
      for (const word of matchWords(text)) {
        addTerm(getWordId(word), weight);
      }
    };
    // A person's name keeps its capitals and spaces, so it cannot equal a stem.
    title.directors.forEach(name => addTerm(getTermId(name), FIELD_WEIGHTS.director));
    title.cast
      .slice(0, LEAD_ACTOR_COUNT)
      .forEach(name => addTerm(getTermId(name), FIELD_WEIGHTS.actor));
    addWords(title.name, FIELD_WEIGHTS.name);
    addWords(hook, FIELD_WEIGHTS.prose);
    title.keywords.forEach(keyword => addTerm(getPhraseId(keyword), FIELD_WEIGHTS.phrase));
    addWords(title.synopsis, FIELD_WEIGHTS.prose);
    addWords(title.keywords.join(' '), FIELD_WEIGHTS.phraseWord);
    return counts;
  };
}

export async function buildTermIndex(
  titles: readonly CatalogTitle[],
  labels: readonly (EditorialLabel | undefined)[],
  titlesByAppeal: Uint32Array,
): Promise<TermIndex> {
  const idByTerm = new Map<string, number>();
  const countTerms = createTermCounter(idByTerm);
  const vectors = await buildMatrix(titles, MAX_TERMS_PER_TITLE, (title, titleIndex) =>
    countTerms(title, labels[titleIndex]?.hook ?? ''),
  );
  vectors.columnCount = idByTerm.size;
  const idf = computeIdf(vectors);
  await normalizeRows(vectors, idf);
  return {idByTerm, idf, vectors, postings: await transposeMatrix(vectors, titlesByAppeal)};
}
