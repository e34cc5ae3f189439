import type {EditorialLabel} from './editorialLabels.js';
import {
  addRow,
  buildMatrix,
  computeIdf,
  getRowColumns,
  normalizeRows,
  transposeMatrix,
  type SparseMatrix,
} from './sparseMatrix.js';
import {getPhraseTerm, type TermIndex} from './termIndex.js';

/** Every title in the vocabulary of editorial tags: its label's tags, or else inferred ones. */
export interface TagIndex {
  idByTag: Map<string, number>;
  /** One unit-length row for each title. */
  vectors: SparseMatrix;
  /** One row for each tag, which lists its titles by descending appeal. */
  postings: SparseMatrix;
  /** One row for each tag: the tags that often accompany it. */
  relatedTags: SparseMatrix;
}

type Entry = [column: number, value: number];

const MAX_TAGS_PER_TITLE = 14;
const MAX_ASSOCIATION_COUNT = 6;
const MIN_ASSOCIATION_SUPPORT = 3;
const MIN_ASSOCIATION_STRENGTH = 0.08;
const SUPPORT_SMOOTHING = 5;
const MIN_INFERRED_STRENGTH = 0.2;
/** The strength with which a term implies the tag that is spelled like it. */
const SAME_NAME_STRENGTH = 0.5;
/** Labels list their most characteristic tags first. */
const POSITION_DECAY = 0.05;

function sortEntries(entries: Entry[]): Entry[] {
  return entries.sort((left, right) => right[1] - left[1]);
}

/** Sums rows of a matrix in a reused dense vector, which is much faster than a `Map`. */
function createRowSummer(
  columnCount: number,
): (matrix: SparseMatrix, rows: ArrayLike<number>) => Entry[] {
  const sums = new Float32Array(columnCount);
  return (matrix, rows) => {
    for (let index = 0; index < rows.length; index++) {
      addRow(matrix, rows[index], 1, sums);
    }
    const entries: Entry[] = [];
    for (let index = 0; index < rows.length; index++) {
      for (
        let entry = matrix.offsets[rows[index]];
        entry < matrix.offsets[rows[index] + 1];
        entry++
      ) {
        const column = matrix.columns[entry];
        if (sums[column] !== 0) {
          entries.push([column, sums[column]]);
          sums[column] = 0;
        }
      }
    }
    return entries;
  };
}

/**
 * Returns a function that finds the tags which are much more common among the given titles than
 * among all labelled titles. A tag's strength is that excess share, discounted for few titles.
 */
function createAssociationFinder(
  labelTags: SparseMatrix,
  isLabelled: (titleIndex: number) => boolean,
  labelledTitles: number[],
): (titleIndexes: Uint32Array) => Entry[] {
  const sumRows = createRowSummer(labelTags.columnCount);
  const totalCounts = new Map(sumRows(labelTags, labelledTitles));
  return titleIndexes => {
    if (titleIndexes.length < MIN_ASSOCIATION_SUPPORT) {
      return [];
    }
    const examples = titleIndexes.filter(isLabelled);
    const associations = sumRows(labelTags, examples)
      .filter(([, count]) => count >= MIN_ASSOCIATION_SUPPORT)
      .map(([tagId, count]): Entry => [
        tagId,
        count / (examples.length + SUPPORT_SMOOTHING) -
          (totalCounts.get(tagId) ?? 0) / labelledTitles.length,
      ])
      .filter(([, strength]) => strength >= MIN_ASSOCIATION_STRENGTH);
    return sortEntries(associations);
  };
}

export async function buildTagIndex(
  allLabels: readonly EditorialLabel[],
  labels: readonly (EditorialLabel | undefined)[],
  terms: TermIndex,
  titlesByAppeal: Uint32Array,
): Promise<TagIndex> {
  const tags = [...new Set(allLabels.flatMap(label => label.tags))];
  const idByTag = new Map(tags.map((tag, tagId) => [tag, tagId]));
  const getTagIds = (label?: EditorialLabel): number[] =>
    label?.tags.flatMap(tag => idByTag.get(tag) ?? []) ?? [];

  const labelTags = await buildMatrix(labels, MAX_TAGS_PER_TITLE, label =>
    getTagIds(label).map(tagId => [tagId, 1]),
  );
  labelTags.columnCount = tags.length;
  const isLabelled = (titleIndex: number): boolean => labels[titleIndex] !== undefined;
  const findAssociations = createAssociationFinder(
    labelTags,
    isLabelled,
    [...labels.keys()].filter(isLabelled),
  );

  const tagIdByTermId = new Map(
    tags.map((tag, tagId) => [terms.idByTerm.get(getPhraseTerm(tag)), tagId]),
  );
  const tagsByTerm = await buildMatrix(terms.idf, MAX_ASSOCIATION_COUNT, (_idf, termId) => {
    const associations = findAssociations(getRowColumns(terms.postings, termId));
    const tagId = tagIdByTermId.get(termId);
    return tagId === undefined ? associations : [[tagId, SAME_NAME_STRENGTH], ...associations];
  });

  const sumRows = createRowSummer(tags.length);
  const vectors = await buildMatrix(labels, MAX_TAGS_PER_TITLE, (label, titleIndex): Entry[] => {
    if (label) {
      return getTagIds(label).map((tagId, position) => [tagId, 1 - POSITION_DECAY * position]);
    }
    const strengths = sumRows(tagsByTerm, getRowColumns(terms.vectors, titleIndex));
    return sortEntries(strengths.filter(([, strength]) => strength >= MIN_INFERRED_STRENGTH)).map(
      ([tagId, strength]) => [tagId, Math.min(1, strength)],
    );
  });
  vectors.columnCount = tags.length;
  await normalizeRows(vectors, computeIdf(vectors).map(Math.sqrt));

  const labelPostings = await transposeMatrix(labelTags, titlesByAppeal);
  const relatedTags = await buildMatrix(tags, MAX_ASSOCIATION_COUNT, (_tag, tagId) =>
    findAssociations(getRowColumns(labelPostings, tagId)).filter(([otherId]) => otherId !== tagId),
  );
  return {idByTag, vectors, postings: await transposeMatrix(vectors, titlesByAppeal), relatedTags};
}
