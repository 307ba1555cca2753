import type { ControllerLease, KeyGeneration } from '@eavelight/api';
import type { KeySet, LocalNode, MeshKeys } from '@eavelight/mesh';

import type { ControllerHost } from '../host';
import { createLocalNode } from './createLocalNode';
import { findGeneration, getKeySet, type KeySelection, selectKeys } from './keyGenerations';

const LEASE_RETRY_INTERVAL_MS = 30_000;

function getMeshKeys({ transmit, current, late }: KeySelection): MeshKeys {
  return { transmit: getKeySet(transmit), receive: [...current, ...late].map(getKeySet) };
}

/** Keeps the local node's keys and sequence lease equal to the host's. */
export class NetworkCredentials {
  localNode: LocalNode | null = null;
  private pendingLocalNode: Promise<LocalNode> | null = null;
  private appliedLease: ControllerLease | null = null;
  private appliedGenerations: KeyGeneration[] = [];
  private proxyGeneration = 0;
  private leaseRetryTimer: ReturnType<typeof setTimeout> | undefined;
  private isRequestingLease = false;
  private isDisposed = false;
  private readonly unsubscribe: () => void;

  constructor(private readonly host: ControllerHost) {
    this.unsubscribe = host.subscribe(() => this.updateLocalNode());
  }

  isComplete(): boolean {
    return this.host.getLease() !== null && this.getKeySelection() !== null;
  }

  getKeySelection(): KeySelection | null {
    const keys = this.host.getKeys();
    const selection = keys && selectKeys(keys, this.host.getRecords());
    if (!selection || selection.transmit.generation >= this.proxyGeneration) return selection;
    const transmit = selection.current.find(
      ({ generation }) => generation === this.proxyGeneration,
    );
    return { ...selection, transmit: transmit ?? selection.transmit };
  }

  /** The generation of `keySet`, or undefined if the network no longer relays under it. */
  findCurrentGeneration(keySet: KeySet): number | undefined {
    return findGeneration(this.getKeySelection()?.current ?? [], keySet);
  }

  /** A beacon under newer keys shows that a Key Refresh is further along than the records say. */
  adoptProxyKeys(keySet: KeySet): void {
    this.proxyGeneration = this.findCurrentGeneration(keySet) ?? 0;
    this.updateLocalNode();
  }

  /** Resolves with null while the host has no keys or no lease. */
  async loadLocalNode(): Promise<LocalNode | null> {
    const selection = this.getKeySelection();
    const lease = this.host.getLease();
    if (!selection || !lease) return null;
    this.pendingLocalNode ??= createLocalNode(this.host, {
      keys: getMeshKeys(selection),
      lease,
      onLeaseNeeded: () => void this.renewLease(),
    });
    try {
      this.localNode = await this.pendingLocalNode;
    } catch (error) {
      this.pendingLocalNode = null;
      throw error;
    }
    this.updateLocalNode();
    return this.localNode;
  }

  dispose(): void {
    this.isDisposed = true;
    this.unsubscribe();
    clearTimeout(this.leaseRetryTimer);
  }

  private updateLocalNode(): void {
    if (!this.localNode) return;
    const selection = this.getKeySelection();
    const lease = this.host.getLease();
    if (!selection || !lease) return;
    const generations = [selection.transmit, ...selection.current, ...selection.late];
    const areKeysApplied =
      generations.length === this.appliedGenerations.length &&
      generations.every((generation, index) => generation === this.appliedGenerations[index]);
    if (!areKeysApplied) this.localNode.setKeys(getMeshKeys(selection));
    if (lease !== this.appliedLease) this.localNode.setLease(lease);
    this.appliedGenerations = generations;
    this.appliedLease = lease;
    if (this.leaseRetryTimer === undefined) void this.renewLease();
  }

  private async renewLease(): Promise<void> {
    const request = this.localNode?.getLeaseRequest();
    if (!request || this.isRequestingLease || !this.host.isOnline()) return;
    this.isRequestingLease = true;
    // The rest of the current lease stays usable, and the timer below retries a failure.
    await this.host.requestLease(request).catch(() => undefined);
    this.isRequestingLease = false;
    if (this.isDisposed) return;
    clearTimeout(this.leaseRetryTimer);
    this.leaseRetryTimer = setTimeout(() => {
      this.leaseRetryTimer = undefined;
      void this.renewLease();
    }, LEASE_RETRY_INTERVAL_MS);
  }
}
