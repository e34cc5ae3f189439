import {MINUTE_MS} from './time';
import type {Title} from './title';

/** Returns when `title` would end if it started `now`. The runtime of a series is one episode's. */
export function getEndTime(title: Title, now: Date): Date | null {
  return title.runtimeMinutes ? new Date(now.getTime() + title.runtimeMinutes * MINUTE_MS) : null;
}

/** Follows the phone's locale, which decides between "9:26 pm" and "21:26". */
export function formatClockTime(time: Date): string {
  return time.toLocaleTimeString(undefined, {hour: 'numeric', minute: '2-digit'}).toLowerCase();
}

export function formatEndTime(title: Title, now: Date): string | null {
  const endTime = getEndTime(title, now);
  const subject = title.kind === 'series' ? 'One episode ends' : 'Ends';
  return endTime && `${subject} ${formatClockTime(endTime)}`;
}
