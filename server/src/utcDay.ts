/** Returns YYYY-MM-DD. Every day on the server is a UTC day, so that instances agree. */
export function formatUtcDay(time: Date): string {
  return time.toISOString().slice(0, 10);
}

/** Returns 00:00 UTC on the Monday of the week that contains `time`. */
export function getUtcWeekStart(time: Date): Date {
  const daysSinceMonday = (time.getUTCDay() + 6) % 7;
  return new Date(
    Date.UTC(time.getUTCFullYear(), time.getUTCMonth(), time.getUTCDate() - daysSinceMonday),
  );
}
