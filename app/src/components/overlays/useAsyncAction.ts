import { useRef, useState } from 'react';

import { runWithErrorToast } from './runWithErrorToast';

interface AsyncAction<Arguments extends unknown[]> {
  isRunning: boolean;
  /** Does nothing while an earlier call is running. A rejection shows a toast. */
  run: (...args: Arguments) => void;
}

export function useAsyncAction<Arguments extends unknown[]>(
  operation: (...args: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const [isRunning, setIsRunning] = useState(false);
  // The second press of a double tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  function updateIsRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  return {
    isRunning,
    run: (...args) => {
      if (isRunningRef.current) return;
      updateIsRunning(true);
      runWithErrorToast(() => operation(...args).finally(() => updateIsRunning(false)));
    },
  };
}
