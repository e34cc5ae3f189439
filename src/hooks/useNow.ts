import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the time, refreshed twice a minute and on each return to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const updateNow = (): void => setNow(new Date());
    const timer = setInterval(updateNow, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}
