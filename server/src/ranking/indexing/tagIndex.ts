import type {EditorialLabel} from './editorialLabels.js';
import {getOrInsert} from './getOrInsert.js';
import {
  addRow,
  buildMatrix,
  computeIdf,
  countColumnEntries,
  getRowColumns,
  normalizeRows,
  transposeMatrix,
  type EntryWriter,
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

interface TagValue {
  tagId: number;
  value: number;
}

const MAX_TAGS_PER_TITLE = 14;
const MAX_ASSOCIATION_COUNT = 6;
const MIN_ASSOCIATION_SUPPORT = 3;
const MIN_ASSOCIATION_STRENGTH = 0.08;
const SUPPORT_SMOOTHING = 5;
const MIN_INFERRED_STRENGTH = 0.2;
/** The strength with which a term implies the tag that is spelled like it. */
const SAME_NAME_STRENGTH = 0.5;
/** Labels list their most characteristic tags first. */
const POSITION_DECAY = 0.88;

/**
 * Returns a function that sums rows of `matrix` and lists the sums of at least `minSum`. It reuses
 * one dense vector, which is much faster than a `Map`.
 */
function createRowSummer(matrix: SparseMatrix, minSum: number): (rows: Uint32Array) => TagValue[] {
  const {offsets, columns} = matrix;
  const sums = new Float32Array(matrix.columnCount);
  return rows => {
    for (let index = 0; index < rows.length; index++) {
      addRow(matrix, rows[index], 1, sums);
    }
    const tagValues: TagValue[] = [];
    for (let index = 0; index < rows.length; index++) {
      for (let entry = offsets[rows[index]]; entry < offsets[rows[index] + 1]; entry++) {
        const tagId = columns[entry];
        if (sums[tagId] >= minSum) {
          tagValues.push({tagId, value: sums[tagId]});
        }
        sums[tagId] = 0;
      }
    }
    return tagValues;
  };
}

function addStrongestFirst(tagValues: TagValue[], addEntry: EntryWriter): void {
  for (const {tagId, value} of tagValues.sort((left, right) => right.value - left.value)) {
    addEntry(tagId, value);
  }
}

/**
 * Returns a function that finds the tags which are much more common among the given titles than
 * among all labelled titles. A tag's strength is that excess share, discounted for few titles.
 */
function createAssociationFinder(
  labelTags: SparseMatrix,
): (titleIndexes: Uint32Array) => TagValue[] {
  const {offsets} = labelTags;
  const countLabelled = (titleIndexes: Uint32Array): number => {
    let count = 0;
    for (let index = 0; index < titleIndexes.length; index++) {
      count += Number(offsets[titleIndexes[index] + 1] > offsets[titleIndexes[index]]);
    }
    return count;
  };
  const totalCounts = countColumnEntries(labelTags);
  const labelledCount = countLabelled(Uint32Array.from(offsets.subarray(1).keys()));
  const countTags = createRowSummer(labelTags, MIN_ASSOCIATION_SUPPORT);

  return titleIndexes => {
    const exampleCount = countLabelled(titleIndexes);
    if (exampleCount < MIN_ASSOCIATION_SUPPORT) {
      return [];
    }
    return countTags(titleIndexes)
      .map(({tagId, value}) => ({
        tagId,
        value: value / (exampleCount + SUPPORT_SMOOTHING) - totalCounts[tagId] / labelledCount,
      }))
      .filter(({value}) => value >= MIN_ASSOCIATION_STRENGTH);
  };
}

export async function buildTagIndex(
  labels: readonly (EditorialLabel | undefined)[],
  allLabels: readonly EditorialLabel[],
  terms: TermIndex,
  titlesByAppeal: Uint32Array,
): Promise<TagIndex> {
  const idByTag = new Map<string, number>();
  const getTagIds = (label: EditorialLabel | undefined): number[] =>
    label?.tags.map(tag => getOrInsert(idByTag, tag, () => idByTag.size)) ?? [];
  // Tags that no title of this catalog carries can still be inferred from its words.
  allLabels.forEach(getTagIds);
  const tags = [...idByTag.keys()];

  const labelTags = await buildMatrix(labels, MAX_TAGS_PER_TITLE, (label, _row, addEntry) =>
    getTagIds(label).forEach(tagId => addEntry(tagId, 1)),
  );
  labelTags.columnCount = tags.length;
  const findAssociations = createAssociationFinder(labelTags);

  const tagIdByTermId = new Map(
    tags.map((tag, tagId) => [terms.idByTerm.get(getPhraseTerm(tag)), tagId]),
  );
  const tagsByTerm = await buildMatrix(
    terms.idf,
    MAX_ASSOCIATION_COUNT,
    (_idf, termId, addEntry) => {
      const sameNameTagId = tagIdByTermId.get(termId);
      if (sameNameTagId !== undefined) {
        addEntry(sameNameTagId, SAME_NAME_STRENGTH);
      }
      addStrongestFirst(findAssociations(getRowColumns(terms.postings, termId)), addEntry);
    },
  );

  const inferTags = createRowSummer(tagsByTerm, MIN_INFERRED_STRENGTH);
  const vectors = await buildMatrix(labels, MAX_TAGS_PER_TITLE, (label, titleIndex, addEntry) => {
    if (label) {
      getTagIds(label).forEach((tagId, position) => addEntry(tagId, POSITION_DECAY ** position));
    } else {
      addStrongestFirst(inferTags(getRowColumns(terms.vectors, titleIndex)), addEntry);
    }
  });
  vectors.columnCount = tags.length;
  await normalizeRows(vectors, computeIdf(vectors).map(Math.sqrt));

  const labelPostings = await transposeMatrix(labelTags, titlesByAppeal);
  const relatedTags = await buildMatrix(tags, MAX_ASSOCIATION_COUNT, (_tag, tagId, addEntry) => {
    const associations = findAssociations(getRowColumns(labelPostings, tagId));
    addStrongestFirst(
      associations.filter(association => association.tagId !== tagId),
      addEntry,
    );
  });
  return {idByTag, vectors, postings: await transposeMatrix(vectors, titlesByAppeal), relatedTags};
}
