import {
  addQueueItem,
  chooseQueueItem,
  getReminderTime,
  purgeExpiredQueueItems,
  removeQueueItem,
  restoreQueueItem,
} from '../../src/domain/queue';
import {createUserData} from '../support/factories';

const afternoon = new Date(2027, 0, 8, 16, 30);

function createQueuedData(settings = {}) {
  const data = addQueueItem(createUserData({}, settings), 'item-1', 'title-1', afternoon);
  return addQueueItem(data, 'item-2', 'title-2', new Date(2027, 0, 8, 16, 31));
}

test('a duplicate of a title on the same day is ignored', () => {
  const data = createQueuedData();

  expect(addQueueItem(data, 'item-3', 'title-1', afternoon)).toBe(data);
});

test('the queue survives until the last millisecond of the local day', () => {
  expect(
    purgeExpiredQueueItems(createQueuedData(), new Date(2027, 0, 8, 23, 59, 59, 999)).queue,
  ).toHaveLength(2);
});

test('the queue is deleted at local midnight', () => {
  expect(purgeExpiredQueueItems(createQueuedData(), new Date(2027, 0, 9)).queue).toEqual([]);
});

test('the queue survives the local day moving backwards', () => {
  expect(purgeExpiredQueueItems(createQueuedData(), new Date(2027, 0, 7, 23)).queue).toHaveLength(
    2,
  );
});

test('choosing a title replaces the earlier choice', () => {
  const data = createQueuedData();

  const {queue} = chooseQueueItem(chooseQueueItem(data, data.queue[0]), data.queue[1]);

  expect(queue.map(item => item.chosen)).toEqual([false, true]);
});

test('the last choice outlives the queue', () => {
  const data = createQueuedData();

  const nextDayData = purgeExpiredQueueItems(
    chooseQueueItem(data, data.queue[0]),
    new Date(2027, 0, 9),
  );

  expect(nextDayData.lastChoice).toEqual({titleId: 'title-1', day: '2027-01-08'});
});

test('restoring a removed item gives the same data as before', () => {
  const data = createQueuedData();

  expect(restoreQueueItem(removeQueueItem(data, 'item-1'), data.queue[0], afternoon)).toEqual(data);
});

test('the reminder is at 20:00 today while the queue is undecided', () => {
  expect(getReminderTime(createQueuedData(), afternoon)).toEqual(new Date(2027, 0, 8, 20));
});

test('there is no reminder from 20:00 on', () => {
  expect(getReminderTime(createQueuedData(), new Date(2027, 0, 8, 20))).toBeNull();
});

test('there is no reminder for an empty queue', () => {
  expect(getReminderTime(createUserData(), afternoon)).toBeNull();
});

test('there is no reminder when reminderOn is false', () => {
  expect(getReminderTime(createQueuedData({reminderOn: false}), afternoon)).toBeNull();
});

test('there is no reminder once a title is chosen', () => {
  const data = createQueuedData();

  expect(getReminderTime(chooseQueueItem(data, data.queue[0]), afternoon)).toBeNull();
});
