import { useEffect, useState } from 'react';
import { usePhone } from './usePhone';

const MINUTE_MS = 60_000;

/** The time, to the minute, for what goes stale while a screen stays open. */
export function useNow() {
  const { now } = usePhone();
  const [nowMs, setNowMs] = useState(now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, [now]);
  return nowMs;
}
