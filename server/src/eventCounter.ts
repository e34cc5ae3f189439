import type {Database} from './db/connection.js';
import {addEventCounts, type EventCount} from './db/usage.js';
import type {UsageEvent} from './routes/events.contract.js';
import {formatUtcDay} from './utcDay.js';

const BATCH_SIZE = 1000;
const MAX_PENDING_ROWS = 100_000;

export interface EventCounter {
  count(event: UsageEvent): void;
  /** Writes the pending counts. After a failure they stay pending. Calls must not overlap. */
  flush(): Promise<void>;
}

/** Sums events in memory, so that a request never waits for the database. */
export function createEventCounter(database: Database): EventCounter {
  const pendingCounts = new Map<string, EventCount>();

  function addCount(eventCount: EventCount): void {
    const key = `${eventCount.day} ${eventCount.name} ${eventCount.titleId}`;
    const pending = pendingCounts.get(key);
    if (pending) {
      pending.count += eventCount.count;
    } else if (pendingCounts.size < MAX_PENDING_ROWS) {
      pendingCounts.set(key, eventCount);
    }
  }

  return {
    count({name, titleId = ''}) {
      addCount({day: formatUtcDay(new Date()), name, titleId, count: 1});
    },
    async flush() {
      const unwritten = [...pendingCounts]
        .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
        .map(([, eventCount]) => eventCount);
      pendingCounts.clear();
      try {
        while (unwritten.length > 0) {
          await addEventCounts(database, unwritten.slice(0, BATCH_SIZE));
          unwritten.splice(0, BATCH_SIZE);
        }
      } finally {
        unwritten.forEach(addCount);
      }
    },
  };
}
