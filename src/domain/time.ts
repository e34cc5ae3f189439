export const MINUTE_MS = 60_000;
/** The hours before this one belong to the previous night. */
export const MORNING_START_HOUR = 5;

const DAY_MS = 24 * 60 * MINUTE_MS;
const RECENT_WINDOW_MS = 30 * DAY_MS;

/** Formats the local calendar day as YYYY-MM-DD, which sorts chronologically. */
export function toLocalDay(date: Date): string {
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

export function getNextMidnight(now: Date): Date {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1);
}

/** Returns the records created in the last 30 days. */
export function filterRecent<Item extends {createdAt: number}>(records: Item[], now: Date): Item[] {
  const windowStart = now.getTime() - RECENT_WINDOW_MS;
  return records.filter(record => record.createdAt >= windowStart);
}
