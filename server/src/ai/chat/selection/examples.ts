import type {Catalog} from '../../../catalog/catalog.js';
import {MOODS, type Kind} from '../../../catalog/vocabulary.js';
import type {EditorialLabel} from '../../../ranking/indexing/editorialLabels.js';
import {
  forEachRowEntry,
  getRowColumns,
  multiplyRow,
  type SparseVector,
} from '../../../ranking/indexing/sparseMatrix.js';
import type {TitleScorer} from '../../../ranking/vibeScore.js';
import type {Constraint, PersonConstraint} from '../constraints.js';

/** A title to resemble or, with a negative `weight`, to differ from. */
export interface Example {
  /** Null for a title that the catalog lacks. */
  titleIndex: number | null;
  label: EditorialLabel | undefined;
  kind: Kind;
  weight: number;
  /** A unit-length vector by tag id. */
  tags: SparseVector;
  /** In the order of `MOODS`. */
  moods: ArrayLike<number>;
}

const PREVIOUS_PICK_WEIGHT = 0.6;
/** "Like Tarantino" is read as his best-known titles. */
const TITLES_PER_DIRECTOR = 3;
const DIRECTOR_TITLE_WEIGHT = 0.35;
/** An unlabelled title's tags and moods are inferred from its synopsis. */
const UNLABELLED_RELIABILITY = 0.6;
const TAG_POSITION_DECAY = 0.05;
/** The weight of alike moods, relative to that of alike tags. */
const MOOD_WEIGHT = 0.45;

function createListedExample(
  {titles, ranking}: Catalog,
  titleIndex: number,
  weight: number,
): Example {
  const tags: SparseVector = new Map();
  forEachRowEntry(ranking.tags.vectors, titleIndex, (tagId, value) => tags.set(tagId, value));
  const moods = ranking.moods.scores.subarray(
    titleIndex * MOODS.length,
    (titleIndex + 1) * MOODS.length,
  );
  const label = ranking.labels[titleIndex];
  const reliability = label ? 1 : UNLABELLED_RELIABILITY;
  return {
    titleIndex,
    label,
    kind: titles[titleIndex].kind,
    weight: weight * reliability,
    tags,
    moods,
  };
}

function createUnlistedExample(
  {titles, ranking}: Catalog,
  label: EditorialLabel,
  weight: number,
): Example {
  const entries = label.tags.flatMap((tag, position): [number, number][] => {
    const tagId = ranking.tags.idByTag.get(tag);
    if (tagId === undefined) {
      return [];
    }
    const idf = Math.log(
      1 + titles.length / (1 + getRowColumns(ranking.tags.postings, tagId).length),
    );
    return [[tagId, (1 - TAG_POSITION_DECAY * position) * Math.sqrt(idf)]];
  });
  const length = Math.hypot(...entries.map(([, value]) => value));
  return {
    titleIndex: null,
    label,
    kind: label.kind,
    weight,
    tags: new Map(entries.map(([tagId, value]) => [tagId, value / length])),
    moods: label.moods,
  };
}

function listDirectorExamples(
  catalog: Catalog,
  {name, titleIndexes, weight, isRequired, isNegated}: PersonConstraint,
): Example[] {
  if (isRequired || isNegated) {
    return [];
  }
  return titleIndexes
    .filter(titleIndex => catalog.titles[titleIndex].directors.includes(name))
    .slice(0, TITLES_PER_DIRECTOR)
    .map(titleIndex => createListedExample(catalog, titleIndex, DIRECTOR_TITLE_WEIGHT * weight));
}

export function listExamples(catalog: Catalog, constraints: readonly Constraint[]): Example[] {
  return constraints.flatMap(constraint => {
    switch (constraint.type) {
      case 'title':
        return createListedExample(catalog, constraint.titleIndex, constraint.weight);
      case 'unlistedTitle':
        return createUnlistedExample(catalog, constraint.label, constraint.weight);
      case 'previousPicks':
        return constraint.titleIndexes.map(titleIndex =>
          createListedExample(catalog, titleIndex, PREVIOUS_PICK_WEIGHT),
        );
      case 'person':
        return listDirectorExamples(catalog, constraint);
      default:
        return [];
    }
  });
}

/** Returns each title's likeness, in tags and moods, to what `examples` have in common. */
export function createLikenessScorer(
  {ranking}: Catalog,
  examples: readonly Example[],
): TitleScorer {
  const {vectors} = ranking.tags;
  const tagProfile = new Float32Array(vectors.columnCount);
  const moodProfile = new Float32Array(MOODS.length);
  for (const {tags, moods, weight} of examples) {
    for (const [tagId, value] of tags) {
      tagProfile[tagId] += Math.abs(weight) * value;
    }
    moodProfile.forEach(
      (_, moodIndex) => (moodProfile[moodIndex] += Math.abs(weight) * moods[moodIndex]),
    );
  }
  const tagScale = 1 / (Math.sqrt(tagProfile.reduce((sum, value) => sum + value * value, 0)) || 1);
  const moodScale = MOOD_WEIGHT / (Math.hypot(...moodProfile) || 1);
  const moodScores = ranking.moods.scores;

  return titleIndex => {
    let product = 0;
    let squaredLength = 1e-6;
    for (let moodIndex = 0; moodIndex < MOODS.length; moodIndex++) {
      const score = moodScores[titleIndex * MOODS.length + moodIndex];
      product += score * moodProfile[moodIndex];
      squaredLength += score * score;
    }
    return (
      tagScale * multiplyRow(vectors, titleIndex, tagProfile) +
      (moodScale * product) / Math.sqrt(squaredLength)
    );
  };
}
