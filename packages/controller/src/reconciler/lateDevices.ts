import type { Device } from '@eavelight/api';
import type { ProxyClient } from '@eavelight/mesh';

import { advertisesGeneration } from '../link/keyGenerations';
import type { NetworkCredentials } from '../link/networkCredentials';
import type { ProxyConnection } from '../link/proxyConnection';
import type { Scanner } from '../link/scanner';

const DISCOVERY_TIMEOUT_MS = 5_000;

interface LateDeviceDependencies {
  link: ProxyConnection;
  scanner: Scanner;
  credentials: NetworkCredentials;
  reportError: (error: unknown) => void;
}

/**
 * Connects in turn to each advertiser of a superseded network key, and calls `visitDevice` if it
 * is one of `devices`. Returns the devices that were not found.
 */
export async function visitLateDevices(
  { link, scanner, credentials, reportError }: LateDeviceDependencies,
  devices: readonly Device[],
  signal: AbortSignal,
  visitDevice: (device: Device, client: ProxyClient) => Promise<void>,
): Promise<Device[]> {
  const remainingDevices = new Map(devices.map((device) => [device.meshAddress, device]));
  const visitedPeripheralIds = new Set<string>();
  while (remainingDevices.size > 0) {
    const lateGenerations = credentials.getKeySelection()?.late ?? [];
    const result = await scanner.findResult(
      ({ peripheralId, content }) =>
        !visitedPeripheralIds.has(peripheralId) && advertisesGeneration(content, lateGenerations),
      { timeoutMs: DISCOVERY_TIMEOUT_MS, signal },
    );
    if (!result) break;
    visitedPeripheralIds.add(result.peripheralId);
    const client = await link.connectToPeripheral(result.peripheralId, signal).catch(reportError);
    if (!client) continue;
    const device = remainingDevices.get(client.proxyAddress);
    remainingDevices.delete(client.proxyAddress);
    if (device) await visitDevice(device, client);
    await client.disconnect();
  }
  return signal.aborted ? [] : [...remainingDevices.values()];
}
