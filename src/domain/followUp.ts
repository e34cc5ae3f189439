import {includesTitle} from './library';
import type {UserData} from './records';
import {toLocalDay} from './time';

/** Returns the id of the title chosen before today, unless it is already rated. */
export function getFollowUpTitleId({lastChoice, ratings}: UserData, now: Date): string | null {
  const isDue =
    lastChoice && lastChoice.day < toLocalDay(now) && !includesTitle(ratings, lastChoice.titleId);
  return isDue ? lastChoice.titleId : null;
}

/** Keeps a `lastChoice` of another title, which the viewer made after the question appeared. */
export function closeFollowUp(data: UserData, titleId: string): UserData {
  return data.lastChoice?.titleId === titleId ? {...data, lastChoice: null} : data;
}
