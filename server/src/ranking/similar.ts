import type {Catalog} from '../catalog/catalog.js';
import {GENRES} from '../catalog/vocabulary.js';
import {takeAllowed, takeHighest} from './candidates.js';
import type {TitlePredicate} from './filters.js';
import {createMask, PG_LEVEL, R_LEVEL, UNRATED_LEVEL} from './indexing/titleAttributes.js';
import {createSimilarity} from './similarity.js';
import {isForChildren} from './titleTraits.js';

const CANDIDATES_BY_GENRE = 60;
const FRIGHTENING_GENRE_MASK = createMask(GENRES, ['Horror', 'Thriller']);

/** False for a title that is rated for adults, or is horror or a thriller not known to be mild. */
export function isFamilySafe(catalog: Catalog, titleIndex: number): boolean {
  const {contentLevels, genreMasks} = catalog.ranking.attributes;
  const level = contentLevels[titleIndex];
  const isRatedForAdults = level >= R_LEVEL && level !== UNRATED_LEVEL;
  const isFrightening = (genreMasks[titleIndex] & FRIGHTENING_GENRE_MASK) !== 0;
  return level <= PG_LEVEL || !(isRatedForAdults || isFrightening);
}

/** The allowed titles most like `titleIndex`, best first. A longer list extends a shorter one. */
export function findSimilarTitles(
  catalog: Catalog,
  titleIndex: number,
  isAllowed: TitlePredicate,
  limit: number,
): number[] {
  const {attributes, quality, titlesByAppeal} = catalog.ranking;
  const isFamilyTitle =
    isForChildren(catalog, titleIndex) ||
    (catalog.titles[titleIndex].genres.includes('Family') && isFamilySafe(catalog, titleIndex));
  const isEligible: TitlePredicate = index =>
    index !== titleIndex && isAllowed(index) && (!isFamilyTitle || isFamilySafe(catalog, index));

  // The best titles of the same genres fill the list of a title that has little text.
  const genreMask = attributes.genreMasks[titleIndex];
  const genreCandidates = takeAllowed(
    titlesByAppeal,
    index =>
      (genreMask === 0 || (attributes.genreMasks[index] & genreMask) !== 0) && isEligible(index),
    CANDIDATES_BY_GENRE,
  );
  const {candidates, getScore} = createSimilarity(catalog, [titleIndex], isEligible);
  return takeHighest(
    [...new Set(candidates.concat(genreCandidates))],
    index => getScore(index) * quality.availability[index],
    limit,
  );
}
