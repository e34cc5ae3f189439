import {useRef} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Wraps the handler of a control that reverses itself, so that a double tap acts once. */
export function useDoubleTapGuard<Args extends unknown[]>(
  onPress: (...args: Args) => void,
): (...args: Args) => void {
  const lastPressTimeRef = useRef(0);
  return (...args) => {
    const now = Date.now();
    if (Math.abs(now - lastPressTimeRef.current) >= DOUBLE_TAP_INTERVAL_MS) {
      lastPressTimeRef.current = now;
      onPress(...args);
    }
  };
}
