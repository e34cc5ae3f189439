import type {Catalog} from '../catalog/catalog.js';
import {GENRES, type Genre} from '../catalog/vocabulary.js';
import type {TasteProfile} from '../routes/schemas.js';
import {resolveTitleIds} from './filters.js';
import {addRow, multiplyRow} from './indexing/sparseMatrix.js';
import {clamp, countBits} from './math.js';
import type {TitleScorer} from './vibeScore.js';

/** Titles that the request itself names, which say more than a swipe. */
export interface NamedTitles {
  liked: readonly number[];
  disliked: readonly number[];
}

export interface Taste {
  /** From -1 to 1, and 0 for a viewer with no history. */
  getAffinity: TitleScorer;
  /** The viewer's usual genres, strongest first. */
  usualGenres: Genre[];
  /** The genres that the viewer clearly dislikes. */
  avoidedGenres: Genre[];
  /** The named and the most recent liked titles. */
  likedIndexes: number[];
}

/** A title and how much the viewer liked it; negative for a dislike. */
type Example = [titleIndex: number, weight: number];

/** Older titles add cost and say little about tonight. */
const MAX_HISTORY_LENGTH = 50;
const HISTORY_DECAY = 0.98;
const MAX_PASS_WEIGHT = 0.7;
const NAMED_TITLE_WEIGHT = 1.5;
/** These keep one or two swipes from reading as a settled taste. */
const EXAMPLE_SMOOTHING = 2;
const GENRE_WEIGHT_SMOOTHING = 8;
const MAX_GENRE_WEIGHT = 20;
const SHARES = {genreWeights: 0.6, genres: 0.2, tags: 0.5, kind: 0.08};
const MAX_STRONG_GENRE_COUNT = 4;
/** About three saves. */
const MIN_STRONG_GENRE_WEIGHT = 0.15;
const MIN_STRONG_GENRE_SHARE = 0.5;

/**
 * Weights liked and passed titles so that they roughly cancel, which leaves what tells them apart
 * and not the mood that they share. A pass often means "not tonight", so it never outweighs a save.
 */
function weighExamples(liked: number[], passed: number[], named: NamedTitles): Example[] {
  const passWeight = Math.min(MAX_PASS_WEIGHT, (liked.length + 1) / (passed.length + 3));
  const weighTitles = (titleIndexes: readonly number[], weight: number): Example[] =>
    titleIndexes.map((titleIndex, age) => [titleIndex, weight * HISTORY_DECAY ** age]);
  return [
    ...weighTitles(liked, 1),
    ...weighTitles(passed, -passWeight),
    ...weighTitles(named.liked, NAMED_TITLE_WEIGHT),
    ...weighTitles(named.disliked, -NAMED_TITLE_WEIGHT),
  ];
}

function getLowestBitIndex(mask: number): number {
  return 31 - Math.clz32(mask & -mask);
}

/** The dot product of `weights` and a title's genres as a unit vector. */
function multiplyGenres(genreMask: number, weights: number[]): number {
  let sum = 0;
  let genreCount = 0;
  for (let remainder = genreMask; remainder !== 0; remainder &= remainder - 1) {
    sum += weights[getLowestBitIndex(remainder)];
    genreCount++;
  }
  return genreCount === 0 ? 0 : sum / Math.sqrt(genreCount);
}

/** Adds `weight` times a title's genres, as a unit vector, to `weights`. */
function addGenres(genreMask: number, weight: number, weights: number[]): void {
  const step = weight / Math.sqrt(countBits(genreMask));
  for (let remainder = genreMask; remainder !== 0; remainder &= remainder - 1) {
    weights[getLowestBitIndex(remainder)] += step;
  }
}

function findStrongestGenres(weights: number[]): Genre[] {
  const minWeight = Math.max(
    MIN_STRONG_GENRE_WEIGHT,
    MIN_STRONG_GENRE_SHARE * Math.max(...weights),
  );
  return [...weights.keys()]
    .filter(genreIndex => weights[genreIndex] >= minWeight)
    .sort((left, right) => weights[right] - weights[left])
    .slice(0, MAX_STRONG_GENRE_COUNT)
    .map(genreIndex => GENRES[genreIndex]);
}

/** The app's genre weights, scaled to lie between -1 and 1. */
function scaleGenreWeights(genreWeights: TasteProfile['genreWeights'] = {}): number[] {
  const weights = GENRES.map(genre =>
    clamp(genreWeights[genre] ?? 0, -MAX_GENRE_WEIGHT, MAX_GENRE_WEIGHT),
  );
  const scale = Math.max(...weights.map(Math.abs)) + GENRE_WEIGHT_SMOOTHING;
  return weights.map(weight => (SHARES.genreWeights * weight) / scale);
}

/** Builds a linear model of the viewer over tags, genres and kind (Rocchio's method). */
export function createTaste(
  catalog: Catalog,
  profile: TasteProfile = {},
  namedTitles: NamedTitles = {liked: [], disliked: []},
): Taste {
  const {tags, attributes} = catalog.ranking;
  const liked = resolveTitleIds(catalog, profile.likedTitleIds?.slice(0, MAX_HISTORY_LENGTH));
  const passed = resolveTitleIds(catalog, profile.dislikedTitleIds?.slice(0, MAX_HISTORY_LENGTH));
  const examples = weighExamples(liked, passed, namedTitles);
  const scale =
    1 / Math.sqrt(examples.reduce((sum, [, weight]) => sum + weight ** 2, EXAMPLE_SMOOTHING));

  const tagWeights = new Float32Array(tags.vectors.columnCount);
  const genreWeights = scaleGenreWeights(profile.genreWeights);
  const weightsByKindMask = [0, 0, 0];
  for (const [titleIndex, weight] of examples) {
    addRow(tags.vectors, titleIndex, SHARES.tags * scale * weight, tagWeights);
    addGenres(attributes.genreMasks[titleIndex], SHARES.genres * scale * weight, genreWeights);
    weightsByKindMask[attributes.kindMasks[titleIndex]] += SHARES.kind * scale * weight;
  }

  return {
    getAffinity: titleIndex =>
      Math.tanh(
        multiplyRow(tags.vectors, titleIndex, tagWeights) +
          multiplyGenres(attributes.genreMasks[titleIndex], genreWeights) +
          weightsByKindMask[attributes.kindMasks[titleIndex]],
      ),
    usualGenres: findStrongestGenres(genreWeights),
    avoidedGenres: findStrongestGenres(genreWeights.map(weight => -weight)),
    likedIndexes: [...namedTitles.liked, ...liked],
  };
}
