import type {CatalogTitle} from '../../catalog/catalogTitle.js';
import {scaleToUnit} from '../math.js';
import type {EditorialLabel} from './editorialLabels.js';
import {forEachYielding} from './forEachYielding.js';

/** Scores from 0 to 1, by `titleIndex`. */
export interface QualityScores {
  /** The rating, corrected for few votes and for formats that are rated generously. */
  acclaim: Float32Array;
  /** How well known the title is. */
  renown: Float32Array;
  /** The blend of both. */
  overall: Float32Array;
  /** The multiplier for a title that is hard to watch tonight: 1, or less on no service. */
  availability: Float32Array;
}

const PRIOR_RATING = 6;
const PRIOR_VOTE_COUNT = 1500;
/** A feed without vote counts still tells well-known titles apart: they have editorial labels. */
const ASSUMED_VOTE_COUNTS = {labelled: 100_000, unlabelled: 1000};
const ASSUMED_LABELLED_RATING = 7.2;
/** Only a series' or a documentary's own audience rates it: fewer votes, and higher ones. */
const SERIES_VOTE_FACTOR = 3;
const SERIES_RATING_OFFSET = 0.5;
const DOCUMENTARY_RATING_OFFSET = 0.3;
const ACCLAIM_SHARE = 0.6;
/** Past this renown, more fame mostly means that the viewer has seen the title. */
const SATURATED_RENOWN = 0.85;
const NO_SERVICE_FACTOR = 0.6;

function computeAcclaim(title: CatalogTitle, rating: number, voteCount: number): number {
  const offset =
    (title.kind === 'series' ? SERIES_RATING_OFFSET : 0) +
    (title.genres.includes('Documentary') ? DOCUMENTARY_RATING_OFFSET : 0);
  const bayesianRating =
    ((rating - offset) * voteCount + PRIOR_RATING * PRIOR_VOTE_COUNT) /
    (voteCount + PRIOR_VOTE_COUNT);
  // Few votes cast doubt on a high rating, but do not excuse a low one.
  return scaleToUnit(Math.min(bayesianRating, rating - offset), 4.8, 8.6);
}

export async function computeQualityScores(
  titles: readonly CatalogTitle[],
  labels: readonly (EditorialLabel | undefined)[],
): Promise<QualityScores> {
  const acclaim = new Float32Array(titles.length);
  const renown = new Float32Array(titles.length);
  const overall = new Float32Array(titles.length);
  const availability = new Float32Array(titles.length);
  const hasServiceData = titles.some(title => title.services.length > 0);

  await forEachYielding(titles, (title, titleIndex) => {
    const isLabelled = labels[titleIndex] !== undefined;
    const rating = title.averageRating ?? (isLabelled ? ASSUMED_LABELLED_RATING : PRIOR_RATING);
    const voteCount =
      (title.voteCount ?? ASSUMED_VOTE_COUNTS[isLabelled ? 'labelled' : 'unlabelled']) *
      (title.kind === 'series' ? SERIES_VOTE_FACTOR : 1);
    acclaim[titleIndex] = computeAcclaim(title, rating, voteCount);
    renown[titleIndex] = scaleToUnit(Math.log10(1 + voteCount), 2.5, 6.3);
    overall[titleIndex] =
      ACCLAIM_SHARE * acclaim[titleIndex] +
      (1 - ACCLAIM_SHARE) * scaleToUnit(renown[titleIndex], 0, SATURATED_RENOWN);
    availability[titleIndex] =
      hasServiceData && title.services.length === 0 ? NO_SERVICE_FACTOR : 1;
  });
  return {acclaim, renown, overall, availability};
}
