import fc from 'fast-check';

import {rankPicks} from '../../src/domain/picks';
import {createTitle} from '../support/factories';

const fitsArbitrary = fc.array(fc.double({min: -500, max: 500, noNaN: true}), {
  minLength: 1,
  maxLength: 5,
});

function rankFits(fits) {
  const titles = fits.map((_, index) => createTitle({id: `title-${index}`}));
  const picks = fits.map((fit, index) => ({titleId: titles[index].id, fit, reason: ''}));
  return rankPicks(picks, titles).map(pick => pick.fit);
}

test('any fit becomes an integer from 0 to 100', () => {
  fc.assert(
    fc.property(fitsArbitrary, fits => {
      expect(rankFits(fits).filter(fit => !Number.isInteger(fit) || fit < 0 || fit > 100)).toEqual(
        [],
      );
    }),
  );
});

test('picks are sorted by descending fit', () => {
  expect(rankFits([40, 140, -3, 72.4])).toEqual([100, 72, 40, 0]);
});

test('a duplicate pick and a pick without a title are dropped', () => {
  const picks = ['title-1', 'title-1', 'unknown'].map(titleId => ({titleId, fit: 80, reason: ''}));

  expect(rankPicks(picks, [createTitle()])).toHaveLength(1);
});
