import {computeSwipeStats} from '../../src/domain/tasteMetrics';
import {createSwipe} from '../support/factories';

const now = new Date(2027, 1, 20, 21);

function computeStats(overridesList) {
  return computeSwipeStats(
    overridesList.map(overrides => createSwipe({createdAt: now.getTime(), ...overrides})),
    now,
  );
}

test('exploration is the share of all genres seen that were swiped right in the last 30 days', () => {
  const stats = computeStats([
    {genres: ['Drama']},
    {genres: ['War'], createdAt: new Date(2027, 0, 1).getTime()},
    {genres: ['Drama', 'Horror', 'Crime'], direction: 'left'},
  ]);

  expect(stats.exploration).toBe(25);
});

test('conviction is the share of card swipes made within 5 seconds', () => {
  expect(
    computeStats([{decisionMs: 5000}, {decisionMs: 5001}, {decisionMs: null}]).conviction,
  ).toBe(50);
});

test('the pass rate is the share of left swipes', () => {
  expect(computeStats([{direction: 'left'}, {}, {}, {}]).passRate).toBe(25);
});

test('the most active hour is the local hour with the most swipes', () => {
  expect(
    computeStats([{}, {}, {createdAt: new Date(2027, 1, 20, 9).getTime()}]).mostActiveHour,
  ).toBe(21);
});

test('an empty history gives zero percentages', () => {
  expect(computeStats([])).toMatchObject({passRate: 0, exploration: 0, conviction: 0});
});
