import type {Catalog} from '../catalog/catalog.js';
import {MOODS} from '../catalog/vocabulary.js';
import {getTitlesByTagId, MAX_POSTING_SCAN_LENGTH, takeAllowed} from './candidates.js';
import type {TitlePredicate} from './filters.js';
import {
  addRow,
  forEachRowEntry,
  getRowColumns,
  multiplyRow,
  type SparseVector,
} from './indexing/sparseMatrix.js';
import {countBits} from './math.js';
import type {RankingIndex} from './rankingIndex.js';
import {scoreTitlesByTerms} from './textMatch.js';
import type {TitleScorer} from './vibeScore.js';

interface Similarity {
  /** Allowed titles that share a tag or a rare word with a source, without the sources. */
  candidates: number[];
  /** Any title's mean similarity to the sources: about 0.3 if unrelated, over 0.6 if close. */
  getScore: TitleScorer;
}

const WEIGHTS = {
  tags: 0.3,
  text: 0.3,
  moods: 0.2,
  genres: 0.1,
  acclaim: 0.1,
  renown: 0.12,
  era: 0.06,
  kind: 0.08,
};
const RELATED_TAG_WEIGHT = 0.6;
const CANDIDATES_PER_TAG = 70;
const TITLES_PER_TERM = 30;
const QUERY_TERM_COUNT = 16;
const MIN_CANDIDATE_TEXT_SCORE = 0.05;
const ERA_HALF_WIDTH_YEARS = 15;

/** The source's tags, with some weight on tags that accompany them: "heist" is near "con artists". */
function createTagProfile({tags}: RankingIndex, sourceIndex: number): Float32Array {
  const profile = new Float32Array(tags.vectors.columnCount);
  forEachRowEntry(tags.vectors, sourceIndex, (tagId, weight) => {
    profile[tagId] += weight;
    addRow(tags.relatedTags, tagId, RELATED_TAG_WEIGHT * weight, profile);
  });
  return profile;
}

function createTermQuery({terms}: RankingIndex, sourceIndex: number): SparseVector {
  const entries: [termId: number, weight: number][] = [];
  forEachRowEntry(terms.vectors, sourceIndex, (termId, weight) => {
    if (getRowColumns(terms.postings, termId).length > 1) {
      entries.push([termId, weight]);
    }
  });
  return new Map(entries.sort((left, right) => right[1] - left[1]).slice(0, QUERY_TERM_COUNT));
}

function computeMoodCosine(scores: Float32Array, leftIndex: number, rightIndex: number): number {
  let product = 0;
  let leftSquare = 0;
  let rightSquare = 0;
  for (let moodIndex = 0; moodIndex < MOODS.length; moodIndex++) {
    const left = scores[leftIndex * MOODS.length + moodIndex];
    const right = scores[rightIndex * MOODS.length + moodIndex];
    product += left * right;
    leftSquare += left * left;
    rightSquare += right * right;
  }
  return product / Math.sqrt(leftSquare * rightSquare);
}

function createSourceScorer(
  ranking: RankingIndex,
  sourceIndex: number,
  textScores: Map<number, number>,
): TitleScorer {
  const {genreMasks, kindMasks, years} = ranking.attributes;
  const {acclaim, renown} = ranking.quality;
  const tagProfile = createTagProfile(ranking, sourceIndex);
  return titleIndex => {
    const sharedGenreCount = countBits(genreMasks[sourceIndex] & genreMasks[titleIndex]);
    const totalGenreCount = countBits(genreMasks[sourceIndex] | genreMasks[titleIndex]);
    // A worse title is a poor follow-up; a better one is merely a little different.
    const acclaimGap = acclaim[sourceIndex] - acclaim[titleIndex];
    const acclaimCloseness = 1 - Math.min(1, acclaimGap > 0 ? 2 * acclaimGap : -acclaimGap);
    const yearGap = Math.abs(years[sourceIndex] - years[titleIndex]);
    return (
      WEIGHTS.tags * multiplyRow(ranking.tags.vectors, titleIndex, tagProfile) +
      WEIGHTS.text * (textScores.get(titleIndex) ?? 0) +
      WEIGHTS.moods * computeMoodCosine(ranking.moods.scores, sourceIndex, titleIndex) +
      (WEIGHTS.genres * sharedGenreCount) / Math.max(1, totalGenreCount) +
      WEIGHTS.acclaim * acclaimCloseness +
      WEIGHTS.renown * renown[titleIndex] +
      WEIGHTS.era / (1 + yearGap / ERA_HALF_WIDTH_YEARS) +
      WEIGHTS.kind * Number(kindMasks[sourceIndex] === kindMasks[titleIndex])
    );
  };
}

/** Compares titles with one or more source titles. The cost is linear in `sourceIndexes`. */
export function createSimilarity(
  catalog: Catalog,
  sourceIndexes: readonly number[],
  isAllowed: TitlePredicate,
): Similarity {
  const {ranking} = catalog;
  const candidates = new Set<number>();
  const scorers = sourceIndexes.map(sourceIndex => {
    for (const tagId of getRowColumns(ranking.tags.vectors, sourceIndex)) {
      const titleIndexes = takeAllowed(
        getTitlesByTagId(catalog, tagId).subarray(0, MAX_POSTING_SCAN_LENGTH),
        isAllowed,
        CANDIDATES_PER_TAG,
      );
      titleIndexes.forEach(titleIndex => candidates.add(titleIndex));
    }
    const query = createTermQuery(ranking, sourceIndex);
    const textScores = scoreTitlesByTerms(catalog, query, isAllowed, TITLES_PER_TERM);
    textScores.forEach((score, titleIndex) => {
      if (score >= MIN_CANDIDATE_TEXT_SCORE) {
        candidates.add(titleIndex);
      }
    });
    return createSourceScorer(ranking, sourceIndex, textScores);
  });
  sourceIndexes.forEach(sourceIndex => candidates.delete(sourceIndex));

  return {
    candidates: [...candidates],
    getScore: titleIndex =>
      scorers.reduce((sum, getScore) => sum + getScore(titleIndex) / scorers.length, 0),
  };
}
