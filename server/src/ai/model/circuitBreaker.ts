const MAX_CONSECUTIVE_FAILURES = 3;
const OPEN_DURATION_MS = 30_000;

export interface CircuitBreaker {
  /**
   * Whether a call may start. While the circuit is open, one trial call passes per open duration.
   */
  tryAcquire(): boolean;
  recordSuccess(): void;
  /** A timeout opens the circuit at once, since each one delays a request by the whole deadline. */
  recordFailure(failure: {isTimeout: boolean}): void;
}

export function createCircuitBreaker(): CircuitBreaker {
  let failureCount = 0;
  let openUntil: number | null = null;

  return {
    tryAcquire() {
      if (openUntil === null) {
        return true;
      }
      if (Date.now() < openUntil) {
        return false;
      }
      openUntil = Date.now() + OPEN_DURATION_MS;
      return true;
    },
    recordSuccess() {
      failureCount = 0;
      openUntil = null;
    },
    recordFailure({isTimeout}) {
      failureCount++;
      if (isTimeout || failureCount >= MAX_CONSECUTIVE_FAILURES) {
        openUntil = Date.now() + OPEN_DURATION_MS;
      }
    },
  };
}
