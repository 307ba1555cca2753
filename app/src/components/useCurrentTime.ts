import { useEffect, useState } from 'react';

import { useServices } from '../services';

const REFRESH_INTERVAL_MS = 30_000;

/** The `Clock` time in milliseconds, refreshed twice a minute and after an adjustment. */
export function useCurrentTime(): number {
  const { clock } = useServices();
  const [time, setTime] = useState(() => clock.getTime());
  useEffect(() => {
    const refreshTime = (): void => setTime(clock.getTime());
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = clock.subscribeToAdjustments(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock]);
  return time;
}
