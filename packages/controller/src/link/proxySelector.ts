import type { NetworkRecords } from '@eavelight/api';
import { memoizeByIdentity } from '@eavelight/core';
import { bytesToHex, delay, type LocalNode } from '@eavelight/mesh';

import { waitUntil } from '../async';
import type { ControllerHost } from '../host';
import { advertisesGeneration, isLateDevice } from './keyGenerations';
import type { NetworkCredentials } from './networkCredentials';
import type { Scanner, ScanResult } from './scanner';

/** How long to compare advertisers after the first match. */
const SELECTION_WINDOW_MS = 300;
const FAILURE_PENALTY_DB = 30;
/** Node Identity lasts 60 s after provisioning, and checking an address costs one AES block. */
const MAX_IDENTITY_CANDIDATE_COUNT = 64;

const getNewestDevices = memoizeByIdentity((devices: NetworkRecords['devices']) =>
  Object.values(devices)
    .map((device) => ({ device, createdAt: Date.parse(device.createdAt) }))
    .sort((first, second) => second.createdAt - first.createdAt)
    .slice(0, MAX_IDENTITY_CANDIDATE_COUNT)
    .map(({ device }) => device),
);

/** Chooses the network's proxy with the strongest signal, avoiding those that failed. */
export class ProxySelector {
  private readonly failureCounts = new Map<string, number>();

  constructor(
    private readonly scanner: Scanner,
    private readonly host: ControllerHost,
    private readonly credentials: NetworkCredentials,
    /** False on a gateway: a new device may accept one connection, which its phone needs. */
    private readonly acceptsNewDevices: boolean,
  ) {}

  /** Scans until a proxy advertises, and returns its peripheral ID. */
  async selectProxy(localNode: LocalNode, signal: AbortSignal): Promise<string> {
    const isProxy = this.createPredicate(localNode);
    const candidates = new Map<string, ScanResult>();
    const stopScanning = this.scanner.subscribe((result) => {
      if (isProxy(result)) candidates.set(result.peripheralId, result);
    });
    await waitUntil(this.scanner.subscribePassively, () => candidates.size > 0, { signal });
    await delay(SELECTION_WINDOW_MS, signal).finally(stopScanning);
    return [...candidates.values()].reduce((best, result) =>
      this.getScore(result) > this.getScore(best) ? result : best,
    ).peripheralId;
  }

  recordFailure(peripheralId: string): void {
    this.failureCounts.set(peripheralId, (this.failureCounts.get(peripheralId) ?? 0) + 1);
  }

  recordSuccess(peripheralId: string): void {
    this.failureCounts.delete(peripheralId);
  }

  private getScore({ peripheralId, rssi }: ScanResult): number {
    return rssi - FAILURE_PENALTY_DB * (this.failureCounts.get(peripheralId) ?? 0);
  }

  private createPredicate(localNode: LocalNode): (result: ScanResult) => boolean {
    const getForeignIdentities = memoizeByIdentity((_records: NetworkRecords) => new Set<string>());
    return ({ content, serviceData }) => {
      if (content.type !== 'nodeIdentity') {
        return advertisesGeneration(content, this.credentials.getKeySelection()?.current ?? []);
      }
      const records = this.host.getRecords();
      const identity = bytesToHex(serviceData);
      if (getForeignIdentities(records).has(identity)) return false;
      const device = getNewestDevices(records.devices).find(({ meshAddress }) =>
        localNode.matchesNode(content, meshAddress),
      );
      const configuration = device && records.configurations[device.id];
      const isAvailable = configuration && (configuration.isSetUp || this.acceptsNewDevices);
      if (isAvailable && !isLateDevice(records.network, configuration)) return true;
      getForeignIdentities(records).add(identity);
      return false;
    };
  }
}
