import { isMeshError, MeshError, type ProxyClient } from '@eavelight/mesh';

import type { CommissioningDependencies } from './types';

/** Covers discovery, connection and a GATT refresh, with one failed connection. */
const PROXY_TIMEOUT_MS = 20_000;
const ADVERTISEMENT_TIMEOUT_MS = 5_000;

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

/**
 * Configures a new node through the network's proxy, which saves a reconnection. With no other
 * node in range, the new one becomes that proxy. If no relay reaches it, it is connected directly.
 */
export async function configureNode(
  dependencies: CommissioningDependencies,
  node: NewNode,
  signal: AbortSignal,
): Promise<void> {
  const { link } = dependencies;
  await link.waitForConnection({ timeoutMs: PROXY_TIMEOUT_MS, signal });
  try {
    await runConfiguration(dependencies, node.deviceId, link.getClient(), signal);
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
  await context.restoreState(device).catch((error: unknown) => context.reportError(error));
}
