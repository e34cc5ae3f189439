import {setTimeout as sleep} from 'node:timers/promises';

import type {Logger} from 'pino';

import {describeError} from './logger.js';

const INTERVAL_MS = 1000;

export interface PeriodicTask {
  isFailing(): boolean;
  /** Resolves when the run in progress, if any, has ended. */
  stop(): Promise<void>;
}

/** Runs `task` with a pause between runs, and logs only the first failure and the recovery. */
export function startPeriodicTask(
  name: string,
  task: () => Promise<void>,
  logger: Logger,
): PeriodicTask {
  const abortController = new AbortController();
  let isFailing = false;

  async function runOnce(): Promise<void> {
    try {
      await task();
      if (isFailing) {
        logger.info({task: name}, 'Background task recovered');
      }
      isFailing = false;
    } catch (error) {
      if (!isFailing) {
        logger.warn({task: name, ...describeError(error)}, 'Background task failed; retrying');
      }
      isFailing = true;
    }
  }

  async function runUntilStopped(): Promise<void> {
    while (await sleep(INTERVAL_MS, true, {signal: abortController.signal}).catch(() => false)) {
      await runOnce();
    }
  }

  const completion = runUntilStopped();
  return {
    isFailing: () => isFailing,
    stop() {
      abortController.abort();
      return completion;
    },
  };
}
