import {
  ConfigDefaultTtlGet,
  ConfigDefaultTtlStatus,
  ConfigNodeReset,
  ConfigNodeResetStatus,
  isMeshError,
} from '@eavelight/mesh';

import { getUnprovisionedUuid, type Scanner } from '../link/scanner';
import { type ConfigurationClient, ConfigurationError } from './configurationClient';

const ADVERTISEMENT_TIMEOUT_MS = 5_000;

function probeNode(client: ConfigurationClient): Promise<unknown> {
  return client.request(ConfigDefaultTtlGet.encode({}), ConfigDefaultTtlStatus);
}

async function hasResponse(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (isMeshError(error, 'responseTimeout')) return false;
    throw error;
  }
}

/** Nodes often reset before they reply, so one that answered before and not after is reset. */
async function sendNodeReset(client: ConfigurationClient): Promise<void> {
  await probeNode(client);
  if (await hasResponse(client.request(ConfigNodeReset.encode({}), ConfigNodeResetStatus))) return;
  if (await hasResponse(probeNode(client))) {
    throw new ConfigurationError(`Device ${client.device.id} ignored Node Reset.`);
  }
}

/**
 * Resolves only on evidence that the device has left the network. `scanSignal` must outlast the
 * connection, which ends when the device is the proxy.
 */
export async function resetNode(
  client: ConfigurationClient,
  scanner: Scanner,
  scanSignal: AbortSignal,
): Promise<void> {
  try {
    await sendNodeReset(client);
  } catch (error) {
    const advertisement = await scanner.findResult(
      (result) => getUnprovisionedUuid(result) === client.device.uuid,
      { timeoutMs: ADVERTISEMENT_TIMEOUT_MS, signal: scanSignal },
    );
    if (!advertisement) throw error;
  }
}
