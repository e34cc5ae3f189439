import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {findFranchises} from '../../src/ranking/indexing/franchises.js';
import {sortByScore} from '../../src/ranking/indexing/sortByScore.js';
import {
  buildMatrix,
  getRowColumns,
  transposeMatrix,
} from '../../src/ranking/indexing/sparseMatrix.js';
import {extractTerms} from '../../src/ranking/indexing/termIndex.js';
import {forEachWordHash, hashText} from '../../src/ranking/indexing/wordHashes.js';
import {createTitle} from '../support/factories.js';

describe('findFranchises', () => {
  const findPair = (earlier, later) =>
    findFranchises(
      [createTitle({...earlier, year: 2000}), createTitle({...later, year: 2004})],
      [],
    );

  it.each([
    [{name: 'Southside'}, {name: 'Southside II'}],
    [{name: 'Southside'}, {name: 'Southside 2: The Rematch'}],
    [{name: 'The Vault'}, {name: 'The Vault Part Two'}],
    [
      {name: 'The Vault', cast: ['Ida']},
      {name: 'The Vault Reopened', cast: ['Ida']},
    ],
    [
      {name: 'Before Noon', cast: ['Ida', 'Lee']},
      {name: 'Before Dusk', cast: ['Lee', 'Ida']},
    ],
  ])('links %j to its sequel %j', async (earlier, later) => {
    const {firstTitles, sequelFlags} = await findPair(earlier, later);
    expect([firstTitles[1], sequelFlags[1]]).toEqual([0, 1]);
  });

  it('links a remake without calling it a sequel', async () => {
    const {firstTitles, sequelFlags} = await findPair({name: 'The Vault'}, {name: 'Vault'});
    expect([firstTitles[1], sequelFlags[1]]).toEqual([0, 0]);
  });

  it.each([
    [
      {name: 'Good Harvest', cast: ['Ida']},
      {name: 'Good Evening, Lisbon', cast: ['Ida']},
    ],
    [{name: 'Sector 7'}, {name: 'Sector 9'}],
    [{name: 'Angel'}, {name: 'Angel and the Mule'}],
  ])('does not link %j and %j', async (earlier, later) => {
    expect((await findPair(earlier, later)).firstTitles[1]).toBe(1);
  });
});

describe('extractTerms', () => {
  it('stems words, folds accents and drops stop words', () => {
    expect(extractTerms('The haunted Cafés')).toEqual(extractTerms('haunting cafe'));
  });

  it('keeps anime apart from animals', () => {
    expect(extractTerms('anime')).not.toEqual(extractTerms('animals'));
  });
});

describe('forEachWordHash', () => {
  it('reports each word of three or more letters with its hash', () => {
    const text = 'a café’s owner—at 1984';
    const words = [];
    forEachWordHash(text, (hash, start, end) => words.push([text.slice(start, end), hash]));
    expect(words).toEqual(['café', 'owner', '1984'].map(word => [word, hashText(word)]));
  });
});

describe('sortByScore', () => {
  it('equals a stable descending sort', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({min: 0, max: 1000})), values => {
        const expected = [...values.keys()].sort((left, right) => values[right] - values[left]);
        expect([...sortByScore(values.length, index => values[index] / 1000)]).toEqual(expected);
      }),
      {seed: 1},
    );
  });
});

describe('transposeMatrix', () => {
  it("lists each column's rows in the given order", async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.array(fc.nat(5), {maxLength: 8})), async rows => {
        const matrix = await buildMatrix(rows, 6, (columns, _row, addEntry) =>
          columns.forEach(column => addEntry(column, 1)),
        );
        const rowOrder = [...rows.keys()].reverse();
        const transposed = await transposeMatrix(matrix, Uint32Array.from(rowOrder));
        for (let column = 0; column < matrix.columnCount; column++) {
          expect([...getRowColumns(transposed, column)]).toEqual(
            rowOrder.filter(row => rows[row].includes(column)),
          );
        }
      }),
      {seed: 1},
    );
  });
});
