import type {Swipe, UserData} from './records';
import {filterRecent} from './time';
import type {Mood} from './vocabulary';

export const SWIPES_PER_PERSONA = 10;
const CONVICTION_LIMIT_MS = 5000;

export interface SwipeStats {
  swipeCount: number;
  passRate: number;
  exploration: number;
  conviction: number;
  mostActiveHour?: number;
  topMood?: Mood;
}

function toPercentage(count: number, total: number): number {
  return total === 0 ? 0 : Math.round((count / total) * 100);
}

function countGenres(swipes: Swipe[]): number {
  return new Set(swipes.flatMap(swipe => swipe.genres)).size;
}

function findMostFrequent<Value>(values: Value[]): Value | undefined {
  const counts = new Map<Value, number>();
  for (const value of values) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return [...counts].sort((first, second) => second[1] - first[1])[0]?.[0];
}

export function computeSwipeStats(swipes: Swipe[], now: Date): SwipeStats {
  const rightSwipes = swipes.filter(swipe => swipe.direction === 'right');
  const decisionTimes = swipes.flatMap(swipe => swipe.decisionMs ?? []);
  const quickCount = decisionTimes.filter(time => time <= CONVICTION_LIMIT_MS).length;
  return {
    swipeCount: swipes.length,
    passRate: toPercentage(swipes.length - rightSwipes.length, swipes.length),
    exploration: toPercentage(countGenres(filterRecent(rightSwipes, now)), countGenres(swipes)),
    conviction: toPercentage(quickCount, decisionTimes.length),
    mostActiveHour: findMostFrequent(swipes.map(swipe => new Date(swipe.createdAt).getHours())),
    topMood: findMostFrequent(rightSwipes.flatMap(swipe => swipe.mood ?? [])),
  };
}

export function isPersonaDue(data: UserData): boolean {
  return data.swipes.length - data.tasteProfile.personaSwipeCount >= SWIPES_PER_PERSONA;
}
