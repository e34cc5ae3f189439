import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {AppState} from 'react-native';

interface Stopwatch {
  elapsedMs: number;
  /** Null while paused. */
  startedAt: number | null;
}

function readElapsedMs({elapsedMs, startedAt}: Stopwatch): number {
  return elapsedMs + (startedAt === null ? 0 : Date.now() - startedAt);
}

/** Returns a function that reads how long `titleId` has been on a focused screen in the foreground. */
export function useDecisionTimer(titleId: string | undefined, isCovered: boolean): () => number {
  const isVisible = useIsFocused() && !isCovered;
  const stopwatch = useRef<Stopwatch>({elapsedMs: 0, startedAt: null});

  useEffect(() => {
    stopwatch.current = {elapsedMs: 0, startedAt: null};
  }, [titleId]);

  useEffect(() => {
    function updateStopwatch(): void {
      const isRunning = isVisible && !['background', 'inactive'].includes(AppState.currentState);
      stopwatch.current = {
        elapsedMs: readElapsedMs(stopwatch.current),
        startedAt: isRunning ? Date.now() : null,
      };
    }
    updateStopwatch();
    const subscription = AppState.addEventListener('change', updateStopwatch);
    return () => subscription.remove();
  }, [titleId, isVisible]);

  return () => readElapsedMs(stopwatch.current);
}
