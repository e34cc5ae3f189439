import fc from 'fast-check';

import {decideForMe} from '../../src/domain/decideForMe';
import {createTitle, createUserData, createVibeSession} from '../support/factories';

const EVENING = new Date(2027, 0, 8, 19);
const comedy = createTitle({id: 'comedy', genres: ['Comedy'], runtimeMinutes: 90});
const epic = createTitle({id: 'epic', genres: ['War'], runtimeMinutes: 180});

function createData({fits = {}, genreWeights = {}, rankedAt = EVENING}) {
  const picks = Object.entries<number>(fits).map(([titleId, fit]) => ({titleId, fit, reason: ''}));
  const data = createUserData({
    vibeSessions: [createVibeSession({picks, createdAt: rankedAt.getTime()})],
  });
  return {...data, tasteProfile: {...data.tasteProfile, genreWeights}};
}

/** ICU puts a narrow no-break space before "pm". */
function decide(...parameters: Parameters<typeof decideForMe>) {
  const {title, reason} = decideForMe(...parameters);
  return [title.id, reason.replace(/\s/g, ' ')];
}

test('early in the evening, the best fit wins', () => {
  const data = createData({fits: {comedy: 85, epic: 94}});

  expect(decide([comedy, epic], data, EVENING)).toEqual([
    'epic',
    'It’s your best vibe match at 94%.',
  ]);
});

test('late in the evening, a short title beats a better fit', () => {
  const data = createData({fits: {comedy: 85, epic: 94}});

  expect(decide([epic, comedy], data, new Date(2027, 0, 8, 22))).toEqual([
    'comedy',
    'It wraps up by 11:30 pm, sooner than the rest.',
  ]);
});

test('after midnight, every minute counts as late', () => {
  expect(decide([epic, comedy], createData({}), new Date(2027, 0, 9, 0, 30))[0]).toBe('comedy');
});

test('taste decides between equal fits', () => {
  const data = createData({fits: {comedy: 90, epic: 90}, genreWeights: {War: 4}});

  expect(decide([comedy, epic], data, EVENING)).toEqual([
    'epic',
    'It’s closest to your taste for war.',
  ]);
});

test("a fit from another day's mood does not count", () => {
  const data = createData({fits: {epic: 99}, rankedAt: new Date(2027, 0, 7, 19)});

  expect(decide([comedy, epic], data, EVENING)).toEqual([
    'comedy',
    'Too close to call, so your earlier save wins.',
  ]);
});

test('an unknown runtime has no advantage at a late hour', () => {
  const unknown = createTitle({id: 'unknown', runtimeMinutes: null});

  expect(decide([unknown, comedy], createData({}), new Date(2027, 0, 8, 23))[0]).toBe('comedy');
});

test('every claim in a reason is true of the chosen title', () => {
  const candidate = fc.record({
    fit: fc.integer({min: 0, max: 100}),
    runtimeMinutes: fc.integer({min: 20, max: 240}),
  });
  fc.assert(
    fc.property(
      fc.array(candidate, {minLength: 2, maxLength: 6}),
      fc.integer({min: 0, max: 23}),
      (candidates, hour) => {
        const titles = candidates.map(({runtimeMinutes}, index) =>
          createTitle({id: String(index), runtimeMinutes}),
        );
        const data = createData({fits: {...candidates.map(({fit}) => fit)}});

        const {title, reason} = decideForMe(titles, data, new Date(2027, 0, 8, hour));

        const winner = candidates[Number(title.id)];
        const rivals = candidates.filter(other => other !== winner);
        const isBestFit = rivals.every(rival => rival.fit < winner.fit);
        const isShortest = rivals.every(rival => rival.runtimeMinutes > winner.runtimeMinutes);
        expect(isBestFit || !reason.includes('best vibe match')).toBe(true);
        expect(isShortest || !reason.includes('sooner than the rest')).toBe(true);
      },
    ),
  );
});
