import type {Catalog} from '../catalog/catalog.js';
import {GENRES, type Genre} from '../catalog/vocabulary.js';
import type {TasteProfile} from '../routes/schemas.js';
import {resolveTitleIds} from './filters.js';
import {addRow, multiplyRow} from './indexing/sparseMatrix.js';
import {clamp} from './math.js';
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
  /** The named and the most recent liked titles. */
  likedIndexes: number[];
}

/** Older titles add cost and say little about tonight. */
const MAX_HISTORY_LENGTH = 50;
const HISTORY_DECAY = 0.97;
/** A pass often means "not tonight", so it counts for far less than a save. */
const TITLE_WEIGHTS = {liked: 1, passed: -0.35, namedLiked: 1.5, namedDisliked: -1.5};
/** These keep one or two swipes from reading as a settled taste. */
const GENRE_WEIGHT_SMOOTHING = 3;
const TAG_LENGTH_SMOOTHING = 0.7;
const MAX_GENRE_WEIGHT = 20;
const GENRE_SHARE = 0.7;
const TAG_SHARE = 1.6;
const MAX_USUAL_GENRE_COUNT = 4;
const MIN_USUAL_GENRE_SHARE = 0.5;

/** Each genre's affinity from -1 to 1. Without `genreWeights`, the liked titles supply them. */
function computeGenreAffinities(
  catalog: Catalog,
  genreWeights: TasteProfile['genreWeights'],
  {liked, disliked}: NamedTitles,
): number[] {
  const weights = GENRES.map(genre =>
    clamp(genreWeights?.[genre] ?? 0, -MAX_GENRE_WEIGHT, MAX_GENRE_WEIGHT),
  );
  const addGenres = (titleIndex: number, weight: number): void => {
    for (const genre of catalog.titles[titleIndex].genres) {
      weights[GENRES.indexOf(genre)] += weight;
    }
  };
  liked.forEach(titleIndex => addGenres(titleIndex, 1));
  disliked.forEach(titleIndex => addGenres(titleIndex, -1));
  const scale = Math.max(...weights.map(Math.abs)) + GENRE_WEIGHT_SMOOTHING;
  return weights.map(weight => weight / scale);
}

function findUsualGenres(affinities: number[]): Genre[] {
  const minAffinity = MIN_USUAL_GENRE_SHARE * Math.max(...affinities);
  return [...affinities.keys()]
    .filter(genreIndex => affinities[genreIndex] > 0 && affinities[genreIndex] >= minAffinity)
    .sort((left, right) => affinities[right] - affinities[left])
    .slice(0, MAX_USUAL_GENRE_COUNT)
    .map(genreIndex => GENRES[genreIndex]);
}

/** The title's best-liked genre plus its most disliked one, so that long genre lists gain nothing. */
function getGenreAffinity(affinities: number[], genreMask: number): number {
  let highest = 0;
  let lowest = 0;
  for (let remainder = genreMask; remainder !== 0; remainder &= remainder - 1) {
    const affinity = affinities[31 - Math.clz32(remainder & -remainder)];
    highest = Math.max(highest, affinity);
    lowest = Math.min(lowest, affinity);
  }
  return highest + lowest;
}

export function createTaste(
  catalog: Catalog,
  profile: TasteProfile = {},
  namedTitles: NamedTitles = {liked: [], disliked: []},
): Taste {
  const {tags, attributes} = catalog.ranking;
  const likedIndexes = resolveTitleIds(
    catalog,
    profile.likedTitleIds?.slice(0, MAX_HISTORY_LENGTH),
  );
  const passedIndexes = resolveTitleIds(
    catalog,
    profile.dislikedTitleIds?.slice(0, MAX_HISTORY_LENGTH),
  );

  const tagProfile = new Float32Array(tags.vectors.columnCount);
  const addTitles = (titleIndexes: readonly number[], firstWeight: number): void => {
    let weight = firstWeight;
    for (const titleIndex of titleIndexes) {
      addRow(tags.vectors, titleIndex, weight, tagProfile);
      weight *= HISTORY_DECAY;
    }
  };
  addTitles(likedIndexes, TITLE_WEIGHTS.liked);
  addTitles(passedIndexes, TITLE_WEIGHTS.passed);
  addTitles(namedTitles.liked, TITLE_WEIGHTS.namedLiked);
  addTitles(namedTitles.disliked, TITLE_WEIGHTS.namedDisliked);
  let squaredLength = 0;
  for (let tagId = 0; tagId < tagProfile.length; tagId++) {
    squaredLength += tagProfile[tagId] ** 2;
  }
  const tagScale = TAG_SHARE / (Math.sqrt(squaredLength) + TAG_LENGTH_SMOOTHING);

  const allLikedIndexes = [...namedTitles.liked, ...likedIndexes];
  const genreAffinities = computeGenreAffinities(catalog, profile.genreWeights, {
    // The app's genre weights already count its liked titles.
    liked: Object.keys(profile.genreWeights ?? {}).length > 0 ? namedTitles.liked : allLikedIndexes,
    disliked: namedTitles.disliked,
  });

  return {
    getAffinity: titleIndex =>
      clamp(
        GENRE_SHARE * getGenreAffinity(genreAffinities, attributes.genreMasks[titleIndex]) +
          tagScale * multiplyRow(tags.vectors, titleIndex, tagProfile),
        -1,
        1,
      ),
    usualGenres: findUsualGenres(genreAffinities),
    likedIndexes: allLikedIndexes,
  };
}
