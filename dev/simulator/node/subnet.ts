import {
  applyBeacon,
  getTransmitIvIndex,
  type IvState,
  type NetworkKey,
  ReplayList,
  type SecureBeacon,
  type Sequence,
} from '@eavelight/mesh';

import { broadcastBeacon, type Packet } from '../radio/advertisingBearer';
import type { NodeConfiguration } from './deviceState';
import { getNetworkKey, listReceiveKeys, revokeOldKeys, selectTransmitKey } from './keys';
import type { SimulatedNode } from './simulatedNode';

export type AuthenticatedBeacon = SecureBeacon & { networkKey: NetworkKey };

/** A node's network security state: keys, IV index, sequence numbers and replay list. */
export class Subnet {
  readonly replayList: ReplayList;

  constructor(
    private readonly node: SimulatedNode,
    private readonly configuration: NodeConfiguration,
  ) {
    this.replayList = new ReplayList({
      capacity: node.settings.replayListSize,
      entries: configuration.replayEntries,
    });
  }

  get receiveKeys(): NetworkKey[] {
    return listReceiveKeys(this.configuration.netKey).map(getNetworkKey);
  }

  get transmitKey(): NetworkKey {
    const { netKey, keyRefreshPhase } = this.configuration;
    return getNetworkKey(selectTransmitKey(netKey, keyRefreshPhase));
  }

  get beacon(): AuthenticatedBeacon {
    const { ivState, keyRefreshPhase } = this.configuration;
    return {
      ivIndex: ivState.ivIndex,
      isIvUpdateActive: ivState.isUpdateActive,
      isKeyRefreshActive: keyRefreshPhase === 2,
      networkKey: this.transmitKey,
    };
  }

  canDecrypt({ message, networkKey }: Packet): boolean {
    const ivIndexLag = this.configuration.ivState.ivIndex - message.ivIndex;
    return (ivIndexLag === 0 || ivIndexLag === 1) && this.receiveKeys.includes(networkKey);
  }

  takeSequence(): Sequence {
    const ivIndex = getTransmitIvIndex(this.configuration.ivState);
    return { ivIndex, seq: this.configuration.nextSequence++ };
  }

  setIvState(ivState: IvState): void {
    if (getTransmitIvIndex(ivState) > getTransmitIvIndex(this.configuration.ivState)) {
      this.configuration.nextSequence = 0;
    }
    this.configuration.ivState = ivState;
    this.replayList.removeOlderThan(ivState.ivIndex - 1);
    this.notifyProxyClients();
  }

  /** Applies Key Refresh transition 2 or 3. Returns whether the phase changed. */
  applyKeyRefreshTransition(transition: number): boolean {
    const phase = this.configuration.keyRefreshPhase;
    if (phase === 0 || phase === transition) return false;
    if (transition === 2) this.configuration.keyRefreshPhase = 2;
    else revokeOldKeys(this.configuration);
    this.notifyProxyClients();
    return true;
  }

  /** Returns whether `beacon` changed the IV state or the Key Refresh phase. */
  receiveBeacon(beacon: AuthenticatedBeacon): boolean {
    const { netKey, ivState } = this.configuration;
    const hasNewKey =
      netKey.updated !== null && beacon.networkKey === getNetworkKey(netKey.updated);
    if (!hasNewKey && beacon.networkKey !== this.transmitKey) return false;
    const hasPhaseChanged =
      hasNewKey && this.applyKeyRefreshTransition(beacon.isKeyRefreshActive ? 2 : 3);
    const nextIvState = applyBeacon(ivState, beacon, this.node.environment.clock.getTime());
    if (nextIvState !== ivState) this.setIvState(nextIvState);
    return hasPhaseChanged || nextIvState !== ivState;
  }

  /** Returns to normal operation if an IV Update has lasted its minimum duration. */
  completeIvUpdate(): void {
    const { isUpdateActive, changedAt } = this.configuration.ivState;
    if (!isUpdateActive || changedAt === null) return;
    if (this.receiveBeacon({ ...this.beacon, isIvUpdateActive: false })) broadcastBeacon(this.node);
  }

  private notifyProxyClients(): void {
    this.node.markChanged();
    for (const server of this.node.environment.proxyServers) {
      if (server.node === this.node) server.sendBeacon();
    }
  }
}
