import type {QueueItem, UserData} from './records';
import {toLocalDay} from './time';

const REMINDER_HOUR = 20;

/** An item dated after today stays: travelling west can move the local day backwards. */
export function getCurrentQueue(queue: QueueItem[], now: Date): QueueItem[] {
  const today = toLocalDay(now);
  return queue.filter(item => item.day >= today);
}

function isQueued(queue: QueueItem[], titleId: string, now: Date): boolean {
  return getCurrentQueue(queue, now).some(item => item.titleId === titleId);
}

export function purgeExpiredQueueItems(data: UserData, now: Date): UserData {
  const queue = getCurrentQueue(data.queue, now);
  return queue.length === data.queue.length ? data : {...data, queue};
}

export function addQueueItem(data: UserData, id: string, titleId: string, now: Date): UserData {
  if (isQueued(data.queue, titleId, now)) {
    return data;
  }
  const item = {id, titleId, day: toLocalDay(now), chosen: false, addedAt: now.getTime()};
  return {...data, queue: [...data.queue, item]};
}

export function removeQueueItem(data: UserData, itemId: string): UserData {
  const wasChosen = data.queue.some(item => item.id === itemId && item.chosen);
  return {
    ...data,
    queue: data.queue.filter(item => item.id !== itemId),
    lastChoice: wasChosen ? null : data.lastChoice,
  };
}

/** Reverses `removeQueueItem`. */
export function restoreQueueItem(data: UserData, item: QueueItem, now: Date): UserData {
  if (isQueued(data.queue, item.titleId, now)) {
    return data;
  }
  const queue = [...data.queue, item].sort((first, second) => first.addedAt - second.addedAt);
  return item.chosen ? chooseQueueItem({...data, queue}, item) : {...data, queue};
}

export function chooseQueueItem(data: UserData, chosenItem: QueueItem): UserData {
  return {
    ...data,
    queue: data.queue.map(item => ({...item, chosen: item.id === chosenItem.id})),
    lastChoice: {titleId: chosenItem.titleId, day: chosenItem.day},
  };
}

export function clearQueueChoice(data: UserData): UserData {
  return {...data, queue: data.queue.map(item => ({...item, chosen: false})), lastChoice: null};
}

/** Returns 20:00 today, or null when no reminder is due. The queue never survives until tomorrow. */
export function getReminderTime(data: UserData, now: Date): Date | null {
  const queue = getCurrentQueue(data.queue, now);
  const time = new Date(now.getFullYear(), now.getMonth(), now.getDate(), REMINDER_HOUR);
  const isUndecided = queue.length > 0 && !queue.some(item => item.chosen);
  return data.settings.reminderOn && isUndecided && time > now ? time : null;
}
