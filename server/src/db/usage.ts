import {and, eq, gte, inArray, lt, ne, sql, sum} from 'drizzle-orm';

import type {UsageEvent} from '../routes/events.contract.js';
import {formatUtcDay} from '../utcDay.js';
import type {Database} from './connection.js';
import {dailyEventCounts, dailyModelCallCounts, trendingWeeks} from './schema.js';

const TRENDING_EVENT_NAMES: UsageEvent['name'][] = [
  'title_saved',
  'title_chosen',
  'title_opened',
  'title_shared',
];

export type EventCount = typeof dailyEventCounts.$inferInsert;

/** Concurrent callers must pass `eventCounts` in one order, or their row locks can deadlock. */
export async function addEventCounts(database: Database, eventCounts: EventCount[]): Promise<void> {
  await database
    .insert(dailyEventCounts)
    .values(eventCounts)
    .onConflictDoUpdate({
      target: [dailyEventCounts.day, dailyEventCounts.name, dailyEventCounts.titleId],
      set: {count: sql`${dailyEventCounts.count} + excluded.count`},
    });
}

/** Returns each title's events in the 7 days before `weekStart`, as the week's first caller saw them. */
export async function getTrendingCounts(
  database: Database,
  weekStart: Date,
): Promise<Map<string, number>> {
  const day = formatUtcDay(weekStart);
  const totals = database
    .select({titleId: dailyEventCounts.titleId, total: sum(dailyEventCounts.count).as('total')})
    .from(dailyEventCounts)
    .where(
      and(
        gte(dailyEventCounts.day, sql`${day}::date - 7`),
        lt(dailyEventCounts.day, day),
        inArray(dailyEventCounts.name, TRENDING_EVENT_NAMES),
        ne(dailyEventCounts.titleId, ''),
      ),
    )
    .groupBy(dailyEventCounts.titleId)
    .as('totals');
  await database
    .insert(trendingWeeks)
    .values({
      weekStart: day,
      countsByTitleId: sql`(select coalesce(jsonb_object_agg(title_id, total), '{}') from ${totals})`,
    })
    .onConflictDoNothing();
  const [week] = await database
    .select()
    .from(trendingWeeks)
    .where(eq(trendingWeeks.weekStart, day));
  return new Map(Object.entries(week.countsByTitleId));
}

/** Counts one call and returns true, unless the day's count has reached `dailyLimit`. */
export async function reserveModelCall(
  database: Database,
  time: Date,
  dailyLimit: number,
): Promise<boolean> {
  if (dailyLimit === 0) {
    return false;
  }
  const reservations = await database
    .insert(dailyModelCallCounts)
    .values({day: formatUtcDay(time), count: 1})
    .onConflictDoUpdate({
      target: dailyModelCallCounts.day,
      set: {count: sql`${dailyModelCallCounts.count} + 1`},
      setWhere: lt(dailyModelCallCounts.count, dailyLimit),
    })
    .returning();
  return reservations.length > 0;
}
