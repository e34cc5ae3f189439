import {setImmediate} from 'node:timers/promises';

import {GENRES, type Genre} from '../../catalog/vocabulary.js';
import {interpolateToOne} from '../math.js';
import type {RankingIndex} from '../rankingIndex.js';
import {sortByScore} from './sortByScore.js';
import {addRow, multiplyRow} from './sparseMatrix.js';
import {createMask} from './titleAttributes.js';

/** The share of its appeal that the least typical title of a genre keeps. */
const MIN_TYPICALITY_FACTOR = 0.55;
/** The most typical titles of a genre, by this share, lose nothing. */
const TYPICAL_SHARE = 0.4;
const TAG_WEIGHT_SMOOTHING = 0.5;

type GenreListInput = Pick<RankingIndex, 'attributes' | 'appeal' | 'tags'>;

function sumTagWeights({tags}: GenreListInput, titleIndexes: Uint32Array): Float32Array {
  const sums = new Float32Array(tags.vectors.columnCount);
  titleIndexes.forEach(titleIndex => addRow(tags.vectors, titleIndex, 1, sums));
  return sums;
}

/**
 * Sorts each genre's titles by appeal and by how typical their tags are of the genre. Feeds give a
 * title up to seven genres, and a war epic with a love scene should not lead Romance.
 */
export async function buildGenreLists(index: GenreListInput): Promise<Map<Genre, Uint32Array>> {
  const {attributes, appeal, tags} = index;
  const allTitles = attributes.genreMasks.map((_mask, titleIndex) => titleIndex);
  const totalTagWeights = sumTagWeights(index, allTitles);
  const ones = new Float32Array(totalTagWeights.length).fill(1);
  const lists = new Map<Genre, Uint32Array>();
  for (const genre of GENRES) {
    await setImmediate();
    const genreMask = createMask(GENRES, [genre]);
    const members = allTitles.filter(titleIndex => attributes.genreMasks[titleIndex] & genreMask);
    const genreSharesByTag = sumTagWeights(index, members).map(
      (weight, tagId) => weight / (totalTagWeights[tagId] + TAG_WEIGHT_SMOOTHING),
    );
    const typicalities = new Float32Array(members.length).map(
      (_value, position) =>
        multiplyRow(tags.vectors, members[position], genreSharesByTag) /
        (multiplyRow(tags.vectors, members[position], ones) + TAG_WEIGHT_SMOOTHING),
    );
    const fullTypicality =
      typicalities.toSorted()[Math.floor((1 - TYPICAL_SHARE) * members.length)];
    const positions = sortByScore(
      members.length,
      position =>
        appeal.scores[members[position]] *
        interpolateToOne(
          MIN_TYPICALITY_FACTOR,
          fullTypicality > 0 ? typicalities[position] / fullTypicality : 1,
        ),
    );
    lists.set(
      genre,
      positions.map(position => members[position]),
    );
  }
  return lists;
}
