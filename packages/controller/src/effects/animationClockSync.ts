import { ALL_LIGHTS_ADDRESS, getTargetDevices } from '@eavelight/core';

import type { ControllerContext } from '../context';
import { isPixelLight } from './lightSelection';
import { encodeAnimationClock } from './startMessages';

/** Two 50 ppm crystals drift apart by 30 ms in this time, under half of the shortest step. */
const SYNC_INTERVAL_MS = 300_000;

/** Corrects the drift between playing pixel lights while connected. Returns the stop function. */
export function startAnimationClockSync(context: ControllerContext): () => void {
  const { clock, host, link, status } = context;
  let timer: ReturnType<typeof setInterval> | undefined;

  function sendAnimationClock(): void {
    const isPlaying = getTargetDevices(host.getRecords(), { kind: 'network' }).some((device) => {
      const state = status.getDisplayedState(device.id)?.state;
      return isPixelLight(device) && state?.on === true && state.mode === 'effect';
    });
    // A message that waits in the limiter would carry an outdated time.
    if (!isPlaying || !link.getLimiter()?.getRemainingBudget('interactive')) return;
    link
      .send(ALL_LIGHTS_ADDRESS, encodeAnimationClock(clock), { priority: 'interactive' })
      .catch((error: unknown) => context.reportError(error));
  }

  const unsubscribe = link.subscribeToConnection((isConnected) => {
    clearInterval(timer);
    if (!isConnected) return;
    sendAnimationClock();
    timer = setInterval(sendAnimationClock, SYNC_INTERVAL_MS);
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
