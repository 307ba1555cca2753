import { Emitter } from '../async/emitter';
import { KeyedSerialQueue } from '../async/serialQueue';
import { getTransmitIvIndex, type IvAnnouncement, type IvState } from '../beacon/ivState';
import { computeNodeIdentityHash, type MeshAdvertisement } from '../bearer/advertisement';
import { equalBytes } from '../bytes';
import { type AccessKey, createDeviceKey } from '../crypto/keys';
import type { NetworkMessage } from '../network/networkPdu';
import { ReplayList } from '../network/replayList';
import { DEFAULT_TTL, TransportLayer } from '../transport/transportLayer';
import type { AccessMessage, Transmit } from '../transport/types';
import { IvTracker, type IvTrackerOptions } from './ivTracker';
import { KeyStore, type MeshKeys } from './keyStore';
import { PduLimiter } from './pduLimiter';
import {
  type LeaseRequest,
  SequenceAllocator,
  type SequenceAllocatorOptions,
  type SequenceLease,
} from './sequenceAllocator';

export interface LocalNodeOptions extends SequenceAllocatorOptions, IvTrackerOptions {
  keys: MeshKeys;
  defaultTtl?: number;
}

/** A controller's state in one network, which all of its proxy connections share. */
export class LocalNode {
  readonly defaultTtl: number;
  readonly limiter = new PduLimiter();
  readonly replayList = new ReplayList();
  readonly requestQueue = new KeyedSerialQueue<string>();
  readonly ivTracker: IvTracker;
  readonly sequenceAllocator: SequenceAllocator;
  readonly transport: TransportLayer;
  keyStore: KeyStore;
  private readonly deviceKeys = new Map<number, AccessKey>();
  private readonly messages = new Emitter<AccessMessage>();

  constructor(options: LocalNodeOptions) {
    this.defaultTtl = options.defaultTtl ?? DEFAULT_TTL;
    this.keyStore = new KeyStore(options.keys);
    this.ivTracker = new IvTracker(options);
    this.sequenceAllocator = new SequenceAllocator(options, () => getTransmitIvIndex(this.ivState));
    this.ivTracker.raiseTransmitIvIndex(this.sequenceAllocator.minIvIndex);
    this.transport = new TransportLayer({
      replayList: this.replayList,
      defaultTtl: this.defaultTtl,
      isLocalAddress: (address) => address === this.address,
      getAccessKeys: (src) => {
        const deviceKey = this.deviceKeys.get(src);
        const { applicationKeys } = this.keyStore;
        return deviceKey ? [deviceKey, ...applicationKeys] : applicationKeys;
      },
    });
  }

  get address(): number {
    return this.sequenceAllocator.address;
  }

  get ivState(): IvState {
    return this.ivTracker.state;
  }

  /** Applies to open connections too. */
  setKeys(keys: MeshKeys): void {
    this.keyStore = new KeyStore(keys);
  }

  /** Applies to open connections too. */
  setLease(lease: SequenceLease): void {
    this.sequenceAllocator.setLease(lease);
    this.ivTracker.raiseTransmitIvIndex(lease.ivIndex);
    this.sequenceAllocator.reportLeaseRequest();
  }

  /** The lease to ask for, or null if the current one is sufficient. */
  getLeaseRequest(): LeaseRequest | null {
    return this.sequenceAllocator.getLeaseRequest();
  }

  /**
   * Reports each decrypted message from another node once, whatever its destination and however
   * many connections deliver it. Returns the unsubscribe function.
   */
  subscribe(listener: (message: AccessMessage) => void): () => void {
    return this.messages.subscribe(listener);
  }

  /** True for the Node Identity of `address` under any receive key. */
  matchesNode(advertisement: MeshAdvertisement, address: number): boolean {
    if (advertisement.type !== 'nodeIdentity') return false;
    const { hash, random } = advertisement;
    return this.keyStore.networkKeys.some((key) =>
      equalBytes(hash, computeNodeIdentityHash(key, random, address)),
    );
  }

  /** Keeps the device key of `address` to decrypt that node's responses. */
  registerDeviceKey(address: number, deviceKey: Uint8Array): AccessKey {
    const key = createDeviceKey(deviceKey);
    this.deviceKeys.set(address, key);
    return key;
  }

  handleBeacon(beacon: IvAnnouncement): void {
    this.ivTracker.handleBeacon(beacon);
    this.sequenceAllocator.reportLeaseRequest();
  }

  handleNetworkMessage(message: NetworkMessage, transmit: Transmit): void {
    if (message.src === this.address) return;
    const accessMessage = this.transport.receive(message, transmit);
    if (accessMessage) this.messages.emit(accessMessage);
  }
}
