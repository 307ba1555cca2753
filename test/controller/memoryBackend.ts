import type { ControllerLease, Network, NetworkKeys, NetworkRecords } from '@eavelight/api';
import { hasCurrentKeys } from '@eavelight/core';
import { Emitter } from '@eavelight/mesh';

import { applyEdits } from '../../app/src/sync/edits/apply/applyEdits';
import type { Edit } from '../../app/src/sync/edits/edit';
import { createKeyGeneration } from '../factories';

export const LEASE_SIZE = 2 ** 18;

/** The server's part of one network: records, keys, addresses and the Key Refresh phase. */
export class MemoryBackend {
  readonly changes = new Emitter<void>();
  private nextControllerAddress = 0x7fff;

  constructor(
    public records: NetworkRecords,
    public keys: NetworkKeys,
    public nextUnicastAddress: number,
  ) {}

  applyEdit(edit: Edit): void {
    this.setRecords(applyEdits(this.records, [{ edit, createdAt: new Date().toISOString() }]));
  }

  updateNetwork(changes: Partial<Network>): void {
    this.setRecords({ ...this.records, network: { ...this.records.network, ...changes } });
  }

  setRecords(records: NetworkRecords): void {
    this.records = records;
    this.changes.emit();
    this.advanceKeyRefresh();
  }

  createLease(): ControllerLease {
    return {
      address: this.nextControllerAddress--,
      ivIndex: 0,
      sequenceStart: 0,
      sequenceEnd: LEASE_SIZE,
    };
  }

  startKeyRefresh(skippedDeviceIds: string[] = []): void {
    const keyGeneration = this.records.network.keyGeneration + 1;
    const generations = [...this.keys.generations, createKeyGeneration(keyGeneration)];
    this.keys = { ...this.keys, generations };
    const startedAt = new Date().toISOString();
    this.updateNetwork({
      keyGeneration,
      keyRefresh: { phase: 1, startedAt, skippedDeviceIds, isAnotherQueued: false },
    });
  }

  private advanceKeyRefresh(): void {
    const { network, configurations } = this.records;
    const { keyRefresh } = network;
    if (!keyRefresh) return;
    const isPhaseComplete = Object.values(configurations).every(
      (each) =>
        keyRefresh.skippedDeviceIds.includes(each.id) ||
        (keyRefresh.phase > 1 && each.keyGeneration < network.keyGeneration) ||
        hasCurrentKeys(network, each),
    );
    if (!isPhaseComplete) return;
    const phase = keyRefresh.phase === 1 ? 2 : 3;
    this.updateNetwork({ keyRefresh: keyRefresh.phase === 3 ? null : { ...keyRefresh, phase } });
  }
}
