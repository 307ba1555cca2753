import { isMeshError, MeshError, type ProxyClient } from '@eavelight/mesh';

import { isConnectionError } from '../reconciler/deviceConfigurator';
import type { CommissioningDependencies } from './types';

/** Covers discovery, connection and a GATT refresh, with one failed connection. */
const PROXY_TIMEOUT_MS = 20_000;
const ADVERTISEMENT_TIMEOUT_MS = 5_000;
const MAX_CONNECTION_COUNT = 4;

export interface NewNode {
  deviceId: string;
  peripheralId: string;
}

function runConfiguration(
  { configurator }: CommissioningDependencies,
  deviceId: string,
  client: ProxyClient,
  signal: AbortSignal,
): Promise<void> {
  const planner = configurator.createPlanner(() => ({ client, priority: 'interactive' }));
  return configurator.runSteps(deviceId, planner, signal);
}

export async function configureOverDirectConnection(
  dependencies: CommissioningDependencies,
  { deviceId, peripheralId }: NewNode,
  signal: AbortSignal,
): Promise<void> {
  const advertisement = await dependencies.scanner.findResult(
    (result) => result.peripheralId === peripheralId && result.service === 'proxy',
    { timeoutMs: ADVERTISEMENT_TIMEOUT_MS, signal },
  );
  if (!advertisement)
    throw new MeshError('connectionFailed', `Device ${deviceId} is not advertising.`);
  const client = await dependencies.link.connectToPeripheral(peripheralId, signal);
  await runConfiguration(dependencies, deviceId, client, signal).finally(() => client.disconnect());
}

/** A lost connection says nothing about the node, so the work continues on the next one. */
async function configureThroughProxy(
  dependencies: CommissioningDependencies,
  { deviceId }: NewNode,
  signal: AbortSignal,
): Promise<void> {
  const { link } = dependencies;
  for (let connectionCount = 1; ; connectionCount++) {
    await link.waitForConnection({ timeoutMs: PROXY_TIMEOUT_MS, signal });
    const client = link.getClient();
    try {
      return await runConfiguration(dependencies, deviceId, client, signal);
    } catch (error) {
      const isInterrupted = isConnectionError(error) && !client.isConnected;
      if (!isInterrupted || connectionCount === MAX_CONNECTION_COUNT) throw error;
    }
  }
}

/**
 * Configures a new node through the network's proxy, which saves a reconnection. With no other
 * node in range, the new one becomes that proxy. If no relay reaches it, it is connected directly.
 */
export async function configureNode(
  dependencies: CommissioningDependencies,
  node: NewNode,
  signal: AbortSignal,
): Promise<void> {
  try {
    await configureThroughProxy(dependencies, node, signal);
  } catch (error) {
    if (!isMeshError(error, 'responseTimeout') && !isMeshError(error, 'transferTimeout'))
      throw error;
    await configureOverDirectConnection(dependencies, node, signal);
  }
}

/** Gives a new light the state of a command that its group received during commissioning. */
export async function sendMissedCommand(
  { context, host }: CommissioningDependencies,
  { deviceId }: NewNode,
): Promise<void> {
  const device = host.getRecords().devices[deviceId];
  if (device?.kind !== 'light' || !context.status.getDisplayedState(deviceId)?.isManual) return;
  await context.restoreStates([device]).catch((error: unknown) => context.reportError(error));
}
