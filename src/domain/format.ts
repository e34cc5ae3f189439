import type {Title} from './title';
import {type Service, SERVICE_NAMES} from './vocabulary';

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Returns "1 swipe" or "1,200 swipes". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

function formatRuntime(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** Returns the season count of a series or the runtime of a movie. */
export function formatLength(title: Title): string | null {
  if (title.kind === 'series') {
    return title.seasonCount ? formatCount(title.seasonCount, 'season') : 'Series';
  }
  return title.runtimeMinutes ? formatRuntime(title.runtimeMinutes) : null;
}

/** Joins the facts that are present with a middle dot. */
export function joinFacts(...facts: (string | number | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** Prefers a service that the viewer has. */
export function findWatchService(title: Title, viewerServices: Service[]): Service | undefined {
  return title.services.find(service => viewerServices.includes(service)) ?? title.services[0];
}

/** Returns a line such as "2017 · 1 h 44 min · PG · Netflix". */
export function formatTitleFacts(title: Title, viewerServices: Service[]): string {
  const service = findWatchService(title, viewerServices);
  return joinFacts(
    title.year,
    formatLength(title),
    title.advisory,
    service && SERVICE_NAMES[service],
  );
}

/** Returns "8 pm" for the hour 20. */
export function formatHour(hour: number): string {
  return `${hour % 12 || 12} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Returns a date such as "Jan 4, 2027". */
export function formatDate(date: Date): string {
  return date.toLocaleDateString('en-US', {year: 'numeric', month: 'short', day: 'numeric'});
}
