import { setTimeout as delay } from 'node:timers/promises';

import type { ApiClient } from '@eavelight/api';
import { type GatewayClock, type GatewayOptions, pairGateway, runDaemon } from '@eavelight/gateway';

import { version } from '../../gateway/package.json';
import { connectToSimulator } from '../simulator/client';

const CONNECTION_POLL_INTERVAL_MS = 100;
const CONNECTION_TIMEOUT_MS = 90_000;

export interface SimulatedGatewayOptions extends Pick<
  GatewayOptions,
  'logger' | 'serverUrl' | 'stateDirectory'
> {
  simulatorUrl: string;
  /** Names the gateway's central in the simulator. */
  name: string;
  /** The default is the simulator's clock. */
  clock?: GatewayClock;
}

export interface SimulatedGateway {
  /** Settles when the daemon has ended. */
  exit: Promise<void>;
  stop: () => Promise<void>;
}

/** Does what an owner does with the app and the pairing command. */
export async function pairWithNetwork(
  ownerApi: ApiClient,
  networkId: string,
  options: { serverUrl: string; name: string; stateDirectory: string },
): Promise<void> {
  const { code } = await ownerApi.createPairingCode(networkId);
  await pairGateway({ ...options, code });
}

/** Runs the daemon in this process, on the simulator's radio and clock. */
export function startSimulatedGateway(options: SimulatedGatewayOptions): SimulatedGateway {
  const {
    central,
    clock: simulatorClock,
    close,
  } = connectToSimulator(options.simulatorUrl, options.name);
  const clock: GatewayClock = options.clock ?? {
    getTime: () => simulatorClock.getTime(),
    subscribeToAdjustments: (listener) => simulatorClock.subscribeToAdjustments(listener),
    isReliable: () => true,
    // The server's time must not undo a change of the simulated time.
    setTime: () => undefined,
  };
  const shutdown = new AbortController();
  // The simulator sends its time before its first response.
  const exit = central
    .getState()
    .then(() => runDaemon({ ...options, central, clock, version }, shutdown.signal))
    .finally(close);
  return {
    exit,
    stop() {
      shutdown.abort();
      return exit;
    },
  };
}

/** Resolves once the server would relay a command. */
export async function waitForGateway(api: ApiClient, networkId: string): Promise<void> {
  const deadline = performance.now() + CONNECTION_TIMEOUT_MS;
  while (performance.now() < deadline) {
    const { gateway } = await api.getNetwork(networkId);
    if (gateway?.isOnline && gateway.isMeshConnected) return;
    await delay(CONNECTION_POLL_INTERVAL_MS);
  }
  throw new Error(`The gateway of ${networkId} did not connect in ${CONNECTION_TIMEOUT_MS} ms.`);
}
