import { type ControllerOptions, startMeshTimeReader, waitUntil } from '@eavelight/controller';

import type { Logger } from '../logger';
import type { GatewayClock } from './gatewayClock';

/** NTP makes the clock reliable without an event. */
const POLL_INTERVAL_MS = 5_000;

interface TimeOptions extends Pick<ControllerOptions, 'host' | 'scanner' | 'onError'> {
  clock: GatewayClock;
  logger: Logger;
}

/**
 * Resolves when `clock` is reliable or `signal` aborts, and meanwhile asks the lights for the time.
 * A controller that started earlier would give every light the wrong time.
 */
export async function waitForReliableTime(
  options: TimeOptions,
  signal: AbortSignal,
): Promise<void> {
  const { clock, host, logger } = options;
  if (signal.aborted || clock.isReliable()) return;
  logger.info('Waiting for the time from the server, NTP or a light.');
  const { gateway, updatedAt } = host.getRecords().network;
  const lastServerTime = Date.parse(gateway?.lastSeenAt ?? updatedAt);
  const stopReader = startMeshTimeReader(options, (time) => {
    if (!clock.isReliable() && time > lastServerTime) clock.setTime(time);
  });
  while (!signal.aborted && !clock.isReliable()) {
    await waitUntil(
      (listener) => clock.subscribeToAdjustments(listener),
      () => clock.isReliable(),
      { signal, timeoutMs: POLL_INTERVAL_MS },
    );
  }
  await stopReader();
}
