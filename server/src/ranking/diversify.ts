import type {Catalog} from '../catalog/catalog.js';
import type {ScoredTitle} from './candidates.js';
import {addRow, multiplyRow} from './indexing/sparseMatrix.js';

interface DiversityOptions {
  /** The request is for children or their genres, so children's titles may fill the result. */
  isChildFriendly?: boolean;
  /** Titles that are already in the result. They are not returned. */
  selected?: readonly ScoredTitle[];
}

/** The share of its score that a candidate loses when its tags equal those of a selected title. */
const TAG_OVERLAP_PENALTY = 0.12;
/** These apply once for each selected title of the same class. */
const SAME_KIND_FACTOR = 0.975;
const CHILD_TITLE_FACTOR = 0.85;

/**
 * Selects up to `count` candidates greedily, each for its score and its difference from those before
 * it. A franchise appears once, and a sequel gives way when its first part is also a candidate.
 */
export function diversify(
  catalog: Catalog,
  candidates: readonly ScoredTitle[],
  count: number,
  {isChildFriendly = false, selected = []}: DiversityOptions = {},
): ScoredTitle[] {
  const {attributes, appeal, franchises, tags} = catalog.ranking;
  const {firstTitles, sequelFlags} = franchises;
  const selectedTags = new Float32Array(tags.vectors.columnCount);
  const selectedFranchises: number[] = [];
  const factorsByKindMask = [1, 1, 1];
  let childFactor = 1;

  const markSelected = ({titleIndex}: ScoredTitle): void => {
    addRow(tags.vectors, titleIndex, 1, selectedTags);
    selectedFranchises.push(firstTitles[titleIndex]);
    factorsByKindMask[attributes.kindMasks[titleIndex]] *= SAME_KIND_FACTOR;
    if (appeal.childFlags[titleIndex] && !isChildFriendly) {
      childFactor *= CHILD_TITLE_FACTOR;
    }
  };
  const isEligible = (titleIndex: number): boolean => {
    const firstTitle = firstTitles[titleIndex];
    const isSuperseded =
      sequelFlags[titleIndex] === 1 &&
      sequelFlags[firstTitle] === 0 &&
      candidates.some(candidate => candidate.titleIndex === firstTitle);
    return !isSuperseded && !selectedFranchises.includes(firstTitle);
  };
  const getNoveltyFactor = (titleIndex: number): number =>
    (1 - TAG_OVERLAP_PENALTY * Math.min(1, multiplyRow(tags.vectors, titleIndex, selectedTags))) *
    factorsByKindMask[attributes.kindMasks[titleIndex]] *
    (appeal.childFlags[titleIndex] ? childFactor : 1);

  selected.forEach(markSelected);
  const result: ScoredTitle[] = [];
  while (result.length < count) {
    let best: ScoredTitle | undefined;
    let bestScore = -Infinity;
    for (const candidate of candidates) {
      // No factor exceeds 1, so most candidates lose on their own score.
      if (candidate.score > bestScore) {
        const score = candidate.score * getNoveltyFactor(candidate.titleIndex);
        if (score > bestScore && isEligible(candidate.titleIndex)) {
          best = candidate;
          bestScore = score;
        }
      }
    }
    if (!best) {
      break;
    }
    result.push(best);
    markSelected(best);
  }
  return result;
}
