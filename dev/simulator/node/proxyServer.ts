import {
  ALL_NODES_ADDRESS,
  decodeNetworkPdu,
  decodeProxyConfigurationPdu,
  decodeSecureBeacon,
  encodeNetworkPdu,
  encodeProxyConfigurationPdu,
  encodeSecureBeacon,
  type ProxyConfiguration,
  type ProxyPdu,
  ProxyPduType,
} from '@eavelight/mesh';

import {
  broadcastBeacon,
  MIN_RELAY_TTL,
  type Packet,
  sendFromController,
} from '../radio/advertisingBearer';
import type { GattLink, GattServer } from '../radio/gattLink';
import type { MeshStack } from './meshStack';
import type { SimulatedNode } from './simulatedNode';

const FILTER_CAPACITY = 16;

/** The node's end of one connection to the Mesh Proxy Service. */
export class ProxyServer implements GattServer {
  readonly node: SimulatedNode;
  private filterType: 'accept' | 'reject' = 'accept';
  private readonly filterAddresses = new Set<number>();

  constructor(
    private readonly stack: MeshStack,
    readonly link: GattLink,
  ) {
    this.node = stack.node;
    this.node.environment.proxyServers.add(this);
    this.sendBeacon();
  }

  receive({ type, data }: ProxyPdu): void {
    if (type === ProxyPduType.network) this.receiveNetworkPdu(data);
    if (type === ProxyPduType.beacon) this.receiveBeacon(data);
    if (type === ProxyPduType.configuration) this.receiveConfiguration(data);
  }

  close(): void {
    this.node.environment.proxyServers.delete(this);
  }

  sendBeacon(): void {
    const { beacon } = this.stack.subnet;
    this.link.notify(ProxyPduType.beacon, encodeSecureBeacon(beacon, beacon.networkKey));
  }

  /** Forwards a packet that a node `distance` hops away sent, if its TTL and the filter allow. */
  forward(packet: Packet, distance: number): void {
    const { subnet } = this.stack;
    const { message } = packet;
    const ttl = message.ttl - distance;
    if (distance > 0 && ttl + 1 < MIN_RELAY_TTL) return;
    if (!subnet.canDecrypt(packet) || !this.passesFilter(message.dst)) return;
    if (this.node.environment.isPduLost()) return;
    this.link.notify(
      ProxyPduType.network,
      encodeNetworkPdu({ ...message, ttl }, subnet.transmitKey),
    );
  }

  private get ivIndex(): number {
    return this.stack.configuration.ivState.ivIndex;
  }

  private passesFilter(address: number): boolean {
    const isListed = this.filterAddresses.has(address);
    return this.filterType === 'reject' ? !isListed : isListed || address === ALL_NODES_ADDRESS;
  }

  private addFilterAddress(address: number): void {
    if (this.filterAddresses.size < FILTER_CAPACITY) this.filterAddresses.add(address);
  }

  private receiveNetworkPdu(data: Uint8Array): void {
    const message = decodeNetworkPdu(data, this.stack.subnet.receiveKeys, this.ivIndex);
    if (!message) return;
    if (this.filterType === 'accept') this.addFilterAddress(message.src);
    else this.filterAddresses.delete(message.src);
    sendFromController(this.stack, message, this.link);
  }

  private receiveBeacon(data: Uint8Array): void {
    const beacon = decodeSecureBeacon(data, this.stack.subnet.receiveKeys);
    if (beacon && this.stack.subnet.receiveBeacon(beacon)) broadcastBeacon(this.node);
  }

  private receiveConfiguration(data: Uint8Array): void {
    const { subnet } = this.stack;
    const request = decodeProxyConfigurationPdu(data, subnet.receiveKeys, this.ivIndex);
    if (!request || request.configuration.type === 'filterStatus') return;
    if (!subnet.replayList.accept(request.src, request)) return;
    this.updateFilter(request.configuration);
    const configuration: ProxyConfiguration = {
      type: 'filterStatus',
      filterType: this.filterType,
      listSize: this.filterAddresses.size,
    };
    const status = {
      configuration,
      src: this.stack.configuration.address,
      ...subnet.takeSequence(),
    };
    this.link.notify(
      ProxyPduType.configuration,
      encodeProxyConfigurationPdu(status, subnet.transmitKey),
    );
  }

  private updateFilter(request: ProxyConfiguration): void {
    if (request.type === 'setFilterType') {
      this.filterType = request.filterType;
      this.filterAddresses.clear();
    } else if (request.type === 'addAddresses') {
      for (const address of request.addresses) this.addFilterAddress(address);
    } else if (request.type === 'removeAddresses') {
      for (const address of request.addresses) this.filterAddresses.delete(address);
    }
  }
}
