import { useEffect, useState } from 'react';

/** `Date.now()`, refreshed every `intervalMs`, or never if that is null. */
export function useCurrentTime(intervalMs: number | null = 60_000): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    if (intervalMs === null) return;
    const interval = setInterval(() => setCurrentTime(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  return currentTime;
}
