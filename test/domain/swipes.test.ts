import fc from 'fast-check';

import {isArtworkHidden} from '../../src/domain/blindMode';
import {removeQueueItem} from '../../src/domain/queue';
import {addToTonight, recordSwipe, undoSwipe} from '../../src/domain/swipes';
import {createSwipesArbitrary, genresArbitrary} from '../support/arbitraries';
import {createSwipe, createUserData} from '../support/factories';

const now = new Date(2027, 0, 8, 18);

test('a right swipe queues the title for the local day of the swipe', () => {
  const data = recordSwipe(
    createUserData(),
    createSwipe({createdAt: new Date(2027, 0, 9, 0, 2).getTime()}),
  );

  expect(data.queue).toMatchObject([{titleId: 'title-1', day: '2027-01-09', chosen: false}]);
});

test('a left swipe queues nothing', () => {
  expect(recordSwipe(createUserData(), createSwipe({direction: 'left'})).queue).toEqual([]);
});

test('undo restores the exact data after any history', () => {
  fc.assert(
    fc.property(
      createSwipesArbitrary(now),
      fc.constantFrom('right', 'left'),
      genresArbitrary,
      (history, direction, genres) => {
        const before = history.reduce(recordSwipe, createUserData());
        const swipe = createSwipe({titleId: 'last', direction, genres, createdAt: now.getTime()});

        expect(undoSwipe(recordSwipe(before, swipe), swipe.id)).toEqual(before);
      },
    ),
  );
});

test('adding a title to tonight again after removing it records no second swipe', () => {
  const added = addToTonight(
    createUserData(),
    createSwipe({id: 'first', createdAt: now.getTime()}),
  );

  const data = addToTonight(
    removeQueueItem(added, 'first'),
    createSwipe({id: 'second', createdAt: now.getTime()}),
  );

  expect(data).toMatchObject({swipes: [{id: 'first'}], queue: [{id: 'second'}]});
});

test.each([
  {blindMode: false, swipes: [], isHidden: false},
  {blindMode: true, swipes: [], isHidden: true},
  {blindMode: true, swipes: ['left'], isHidden: true},
  {blindMode: true, swipes: ['right'], isHidden: false},
])(
  'artwork hidden is $isHidden with blindMode $blindMode and swipes $swipes',
  ({blindMode, swipes, isHidden}) => {
    const data = createUserData(
      {swipes: swipes.map(direction => createSwipe({direction}))},
      {blindMode},
    );

    expect(isArtworkHidden(data, 'title-1')).toBe(isHidden);
  },
);
