import { Deferred } from '../async/deferred';
import { Emitter } from '../async/emitter';
import {
  decodeSecureBeacon,
  encodeSecureBeacon,
  type SecureBeacon,
  isSecureBeacon,
} from '../beacon/secureBeacon';
import type { BleCentral } from '../bearer/bleCentral';
import { type BearerOptions, GattBearer } from '../bearer/gattBearer';
import type { NetworkKey } from '../crypto/keys';
import { MeshError } from '../errors';
import { formatAddress, UNASSIGNED_ADDRESS } from '../network/address';
import { decodeNetworkPdu, encodeNetworkPdu } from '../network/networkPdu';
import {
  decodeProxyConfigurationPdu,
  encodeProxyConfigurationPdu,
} from '../proxy/proxyConfiguration';
import { type ProxyPdu, ProxyPduType } from '../proxy/proxyPdu';
import type { Transmit } from '../transport/types';
import type { DerivedKeySet } from './keyStore';
import type { LocalNode } from './localNode';
import type { Priority } from './pduLimiter';
import type { AllocatedSequence } from './sequenceAllocator';

const BEACON_TIMEOUT_MS = 5000;
const FILTER_STATUS_TIMEOUT_MS = 2000;
const FILTER_ATTEMPT_COUNT = 3;
/** A proxy ignores a step of IV Update until its own 96 hours have passed. */
const ANNOUNCEMENT_INTERVAL_MS = 600_000;

/** The network layer of one proxy connection: beacons, the proxy filter and network PDUs. */
export class ProxyLink {
  /** The proxy's primary address, once `open` has resolved. */
  proxyAddress = UNASSIGNED_ADDRESS;
  /** The keys that authenticated the proxy's last beacon, once `open` has resolved. */
  proxyKeys: DerivedKeySet;
  readonly bearer: GattBearer;
  readonly beacons = new Emitter<void>();
  private proxyBeacon: SecureBeacon | null = null;
  private announcedAt = -Infinity;
  private pendingBeacon: Deferred<boolean> | null = null;
  private pendingFilterStatus: Deferred<boolean> | null = null;

  constructor(
    private readonly localNode: LocalNode,
    onFailure: (error: MeshError) => void,
  ) {
    this.proxyKeys = localNode.keyStore.resolveKeySet();
    this.bearer = new GattBearer('proxy', {
      onPdu: (pdu) => this.handlePdu(pdu),
      onFailure: (error) => {
        this.pendingBeacon?.reject(error);
        this.pendingFilterStatus?.reject(error);
        onFailure(error);
      },
    });
  }

  async open(central: BleCentral, peripheralId: string, options: BearerOptions): Promise<void> {
    await this.bearer.open(central, peripheralId, options);
    try {
      await this.waitForBeacon(options.signal);
      await this.setEmptyRejectList(options.signal);
    } catch (error) {
      await this.bearer.close();
      throw error;
    }
  }

  createTransmit(networkKey: NetworkKey, priority: Priority, signal?: AbortSignal): Transmit {
    return (buildMessage) =>
      this.sendSequencedPdu(priority, signal, (sequence) => {
        const message = buildMessage(sequence);
        // Using the new address's sequence number with the old address could repeat a nonce.
        if (message.src !== sequence.src) {
          throw new MeshError(
            'sequenceExhausted',
            `The lease of ${formatAddress(message.src)} was replaced.`,
          );
        }
        return { type: ProxyPduType.network, data: encodeNetworkPdu(message, networkKey) };
      });
  }

  private sendSequencedPdu(
    priority: Priority,
    signal: AbortSignal | undefined,
    createPdu: (sequence: AllocatedSequence) => ProxyPdu,
  ): Promise<void> {
    this.announceIvState();
    const { limiter, sequenceAllocator } = this.localNode;
    const writePdu = () =>
      this.bearer.send(async () => createPdu(await sequenceAllocator.allocate()), signal);
    return limiter.run(priority, writePdu, signal);
  }

  /** Sends a beacon if the proxy's IV state is behind, or if a step of IV Update is due. */
  private announceIvState(): void {
    if (!this.proxyBeacon) return;
    const { ivTracker, sequenceAllocator } = this.localNode;
    const announcement = ivTracker.getAnnouncement(this.proxyBeacon, sequenceAllocator.nextSeq);
    const now = ivTracker.getTime();
    if (!announcement || Math.abs(now - this.announcedAt) < ANNOUNCEMENT_INTERVAL_MS) return;
    this.announcedAt = now;
    // Repeating the proxy's own key and flag leaves its Key Refresh phase unchanged.
    const { isKeyRefreshActive } = this.proxyBeacon;
    const data = encodeSecureBeacon(
      { ...announcement, isKeyRefreshActive },
      this.proxyKeys.networkKey,
    );
    // The bearer reports a failed write through `onFailure`.
    this.bearer.send(() => ({ type: ProxyPduType.beacon, data })).catch(() => undefined);
  }

  private async waitForBeacon(signal?: AbortSignal): Promise<void> {
    if (this.proxyBeacon) return;
    this.pendingBeacon = new Deferred(signal);
    if (await this.pendingBeacon.waitWithTimeout(BEACON_TIMEOUT_MS, false)) return;
    throw new MeshError(
      'beaconTimeout',
      `The proxy sent no authentic beacon in ${BEACON_TIMEOUT_MS} ms.`,
    );
  }

  /** An empty reject list makes the proxy forward all traffic. */
  private async setEmptyRejectList(signal?: AbortSignal): Promise<void> {
    const configuration = { type: 'setFilterType', filterType: 'reject' } as const;
    for (let attempt = 0; attempt < FILTER_ATTEMPT_COUNT; attempt++) {
      const status = new Deferred<boolean>(signal);
      this.pendingFilterStatus = status;
      this.sendSequencedPdu('interactive', signal, (sequence) => ({
        type: ProxyPduType.configuration,
        data: encodeProxyConfigurationPdu(
          { ...sequence, configuration },
          this.proxyKeys.networkKey,
        ),
      }))
        .then(() => status.waitWithTimeout(FILTER_STATUS_TIMEOUT_MS, false))
        .catch(status.reject);
      if (await status.promise) return;
    }
    throw new MeshError(
      'responseTimeout',
      `The proxy sent no Filter Status in ${FILTER_ATTEMPT_COUNT} attempts.`,
    );
  }

  private handlePdu({ type, data }: ProxyPdu): void {
    if (type === ProxyPduType.beacon) this.handleBeacon(data);
    else if (type === ProxyPduType.configuration) this.handleConfiguration(data);
    else if (type === ProxyPduType.network) this.handleNetworkPdu(data);
  }

  private handleBeacon(data: Uint8Array): void {
    for (const keys of this.localNode.keyStore.receiveSets) {
      const beacon = decodeSecureBeacon(data, [keys.networkKey]);
      if (!beacon) continue;
      this.proxyBeacon = beacon;
      this.proxyKeys = keys;
      this.localNode.handleBeacon(beacon);
      this.pendingBeacon?.resolve(true);
      this.beacons.emit();
      return;
    }
    // A node has one subnet, so the proxy has moved to keys that this node lacks.
    if (this.proxyAddress !== UNASSIGNED_ADDRESS && isSecureBeacon(data)) {
      this.bearer.fail(
        new MeshError('disconnected', 'The proxy changed to an unknown network key.'),
      );
    }
  }

  private handleConfiguration(data: Uint8Array): void {
    const { keyStore, ivState, replayList } = this.localNode;
    const message = decodeProxyConfigurationPdu(data, keyStore.networkKeys, ivState.ivIndex);
    if (!message || !replayList.accept(message.src, message)) return;
    const { configuration } = message;
    if (configuration.type !== 'filterStatus' || configuration.filterType !== 'reject') return;
    this.proxyAddress = message.src;
    this.pendingFilterStatus?.resolve(true);
  }

  private handleNetworkPdu(data: Uint8Array): void {
    const { keyStore, ivState } = this.localNode;
    const message = decodeNetworkPdu(data, keyStore.networkKeys, ivState.ivIndex);
    if (!message) return;
    this.localNode.handleNetworkMessage(
      message,
      this.createTransmit(message.networkKey, 'interactive'),
    );
  }
}
