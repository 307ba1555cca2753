import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { ApiClient } from '@eavelight/api';
import type { GatewayClock } from '@eavelight/gateway';

import { pairWithNetwork, startSimulatedGateway, waitForGateway } from './simulatedGateway';

export interface TemporaryGateway {
  /** Also the name of its central in the simulator. */
  name: string;
  stateDirectory: string;
  logLines: string[];
  stop: () => Promise<void>;
  /** Stops the daemon if it is running, and starts it from its saved state. */
  restart: (clock?: GatewayClock) => Promise<void>;
  /** Stops the daemon and removes `stateDirectory`. */
  dispose: () => Promise<void>;
}

/** Pairs and starts a gateway for a test or a benchmark, and waits until it relays commands. */
export async function startTemporaryGateway(
  ownerApi: ApiClient,
  networkId: string,
  urls: { serverUrl: string; simulatorUrl: string },
  name = 'Garage',
): Promise<TemporaryGateway> {
  const stateDirectory = await mkdtemp(join(tmpdir(), 'eavelight-gateway-'));
  const logLines: string[] = [];
  const logMessage = (message: string): void => void logLines.push(message);
  const logger = { info: logMessage, error: logMessage };
  const options = { ...urls, name, stateDirectory, logger };
  await pairWithNetwork(ownerApi, networkId, options);
  let gateway = startSimulatedGateway(options);
  const stop = (): Promise<void> => gateway.stop();
  const dispose = (): Promise<void> =>
    stop().finally(() => rm(stateDirectory, { recursive: true }));
  try {
    await waitForGateway(ownerApi, networkId);
  } catch (error) {
    await dispose();
    throw new Error(`The gateway did not start:\n${logLines.join('\n')}`, { cause: error });
  }
  return {
    name,
    stateDirectory,
    logLines,
    stop,
    dispose,
    async restart(clock) {
      await stop();
      gateway = startSimulatedGateway({ ...options, clock });
    },
  };
}
