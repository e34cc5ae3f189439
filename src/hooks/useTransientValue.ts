import {useEffect, useState} from 'react';

/** Returns a value and its setter. The value reverts to null `durationMs` after it is set. */
export function useTransientValue<Value>(): [
  Value | null,
  (value: Value, durationMs: number) => void,
] {
  const [entry, setEntry] = useState<{value: Value; durationMs: number} | null>(null);
  useEffect(() => {
    if (!entry) {
      return undefined;
    }
    const timer = setTimeout(() => setEntry(null), entry.durationMs);
    return () => clearTimeout(timer);
  }, [entry]);
  return [entry?.value ?? null, (value, durationMs) => setEntry({value, durationMs})];
}
