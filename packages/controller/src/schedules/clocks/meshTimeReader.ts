import { getTargetDevices } from '@eavelight/core';
import { convertTaiToUnixTime, delay, isMeshError, TimeGet, TimeStatus } from '@eavelight/mesh';

import type { ControllerOptions } from '../../components';
import { NetworkCredentials } from '../../link/networkCredentials';
import { ProxyConnection } from '../../link/proxyConnection';

const READ_INTERVAL_MS = 2_000;

/**
 * Reads the lights' clocks in turn, and changes nothing. It uses the host's address, so await the
 * returned stop function before starting a controller.
 */
export function startMeshTimeReader(
  { host, scanner, onError }: Pick<ControllerOptions, 'host' | 'scanner' | 'onError'>,
  onTime: (time: number) => void,
): () => Promise<void> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const credentials = new NetworkCredentials(host);
  const link = new ProxyConnection({
    kind: 'gateway',
    host,
    scanner,
    credentials,
    initialTid: 0,
    reportError,
  });

  function reportError(error: unknown): void {
    if (!isMeshError(error)) onError(error);
  }

  async function readClock(address: number): Promise<void> {
    const status = await link.request(
      address,
      TimeGet.encode({}),
      (payload) => TimeStatus.decode(payload),
      { priority: 'background', signal },
    );
    // Zero means that the light does not know the time.
    if (status.taiSeconds > 0) onTime(convertTaiToUnixTime(status));
  }

  async function readClocksRepeatedly(): Promise<void> {
    for (let readCount = 0; await link.waitForConnection({ signal }); readCount++) {
      const devices = getTargetDevices(host.getRecords(), { kind: 'network' }).filter(
        ({ scheduleSupport }) => scheduleSupport !== 'none',
      );
      const device = devices[readCount % devices.length];
      if (device) await readClock(device.meshAddress).catch(reportError);
      await delay(READ_INTERVAL_MS, signal);
    }
  }

  link.start();
  const reading = readClocksRepeatedly().catch(reportError);
  return async () => {
    abortController.abort();
    await Promise.all([reading, link.stop()]);
    credentials.dispose();
  };
}
