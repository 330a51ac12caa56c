import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The current time, updated on each multiple of intervalMs and on return to the foreground. */
export function useNow(intervalMs: number = 60_000): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const timer = setTimeout(updateNow, intervalMs - (Date.now() % intervalMs));
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [intervalMs, now]);
  return now;
}
