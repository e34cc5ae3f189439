import type {CatalogTitle} from '../../catalog/catalogTitle.js';
import {interpolateToOne} from '../math.js';
import type {EditorialLabel} from './editorialLabels.js';
import {forEachYielding} from './forEachYielding.js';
import type {Franchises} from './franchises.js';
import type {QualityScores} from './quality.js';
import {PG_LEVEL, UNRATED_LEVEL, type TitleAttributes} from './titleAttributes.js';

export interface Appeal {
  /** From 0 to 1: how good a suggestion the title is, whatever the request. */
  scores: Float32Array;
  /** 1 for a title that is made with children in mind. */
  childFlags: Uint8Array;
}

interface AppealInput {
  titles: readonly CatalogTitle[];
  labels: readonly (EditorialLabel | undefined)[];
  attributes: TitleAttributes;
  quality: QualityScores;
  franchises: Franchises;
}

/** The appeal of the worst title, relative to that of the best. */
const MIN_QUALITY_FACTOR = 0.55;
/** A badly rated title loses more: no renown makes it a good suggestion. */
const POOR_RATING_FACTOR = 0.7;
const MIN_DECENT_ACCLAIM = 0.3;
const SEQUEL_FACTOR = 0.9;
const CHILD_FACTOR = 0.94;
const PRESCHOOL_FACTOR = 0.85;
/** A short film does not fill an evening. */
const SHORT_FILM_FACTOR = 0.8;
const MAX_SHORT_FILM_MINUTES = 45;

function isMadeForChildren(
  {genres, advisory}: CatalogTitle,
  label: EditorialLabel | undefined,
  contentLevel: number,
): boolean {
  if (label?.tags.includes('kids') || advisory?.startsWith('TV-Y')) {
    return true;
  }
  if (contentLevel <= PG_LEVEL) {
    return genres.includes('Animation') || genres.includes('Family');
  }
  return (
    contentLevel === UNRATED_LEVEL && genres.includes('Animation') && genres.includes('Family')
  );
}

export async function computeAppeal(input: AppealInput): Promise<Appeal> {
  const {titles, labels, attributes, quality, franchises} = input;
  const scores = new Float32Array(titles.length);
  const childFlags = new Uint8Array(titles.length);
  await forEachYielding(titles, (title, titleIndex) => {
    const isForChildren = isMadeForChildren(
      title,
      labels[titleIndex],
      attributes.contentLevels[titleIndex],
    );
    const isShortFilm =
      title.kind === 'movie' && attributes.runtimes[titleIndex] <= MAX_SHORT_FILM_MINUTES;
    childFlags[titleIndex] = Number(isForChildren);
    scores[titleIndex] =
      interpolateToOne(MIN_QUALITY_FACTOR, quality.overall[titleIndex]) *
      interpolateToOne(POOR_RATING_FACTOR, quality.acclaim[titleIndex] / MIN_DECENT_ACCLAIM) *
      quality.availability[titleIndex] *
      (franchises.sequelFlags[titleIndex] ? SEQUEL_FACTOR : 1) *
      (isForChildren ? CHILD_FACTOR : 1) *
      (title.advisory === 'TV-Y' ? PRESCHOOL_FACTOR : 1) *
      (isShortFilm ? SHORT_FILM_FACTOR : 1);
  });
  return {scores, childFlags};
}
