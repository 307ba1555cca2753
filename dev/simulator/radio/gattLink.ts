import {
  type ConnectOptions,
  type GattConnection,
  type MeshService,
  type ProxyPdu,
  ProxyPduType,
  ProxyReassembler,
  segmentProxyPdu,
} from '@eavelight/mesh';

import { LATENCY_MS } from '../environment/environment';
import { ProvisioningServer } from '../node/provisioningServer';
import { ProxyServer } from '../node/proxyServer';
import type { SimulatedNode } from '../node/simulatedNode';
import type { SimulatedCentral } from './simulatedCentral';

const ATT_HEADER_LENGTH = 3;

export interface GattServer {
  receive(pdu: ProxyPdu): void;
  close(): void;
}

/** One connection between a central and a node. Each direction takes one connection interval. */
export class GattLink implements GattConnection {
  readonly mtu: number;
  readonly service: MeshService;
  private isOpen = true;
  private isCentralListening = true;
  private readonly reassembler = new ProxyReassembler(() => this.drop());
  private readonly server: GattServer;

  constructor(
    private readonly central: SimulatedCentral,
    private readonly node: SimulatedNode,
    private readonly options: ConnectOptions,
  ) {
    this.mtu = central.settings.mtu;
    this.service = options.service;
    central.links.add(this);
    node.links = [...node.links, this];
    this.server = node.stack
      ? new ProxyServer(node.stack, this)
      : new ProvisioningServer(node, this);
  }

  async write(value: Uint8Array): Promise<void> {
    if (value.length > this.mtu - ATT_HEADER_LENGTH) {
      throw new RangeError(`A value of ${value.length} bytes does not fit MTU ${this.mtu}`);
    }
    this.central.statistics.writeCount++;
    if (this.central.settings.isWriteHanging) return new Promise(() => undefined);
    await this.node.environment.waitForLatency(LATENCY_MS.connectionInterval);
    if (!this.isOpen) throw new Error(`Peripheral ${this.node.id} is not connected`);
    const pdu = this.reassembler.receive(value);
    if (!pdu) return;
    if (pdu.type === ProxyPduType.network) this.central.statistics.networkPduCount++;
    this.server.receive(pdu);
  }

  disconnect(): Promise<void> {
    this.isCentralListening = false;
    this.drop();
    return Promise.resolve();
  }

  notify(type: number, data: Uint8Array): void {
    if (!this.isOpen) return;
    for (const value of segmentProxyPdu({ type, data }, this.mtu)) {
      this.deliverToCentral(() => this.options.onNotification(value));
    }
  }

  /** Ends the connection without a request from the central. */
  drop(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.central.links.delete(this);
    this.node.links = this.node.links.filter((link) => link !== this);
    this.reassembler.reset();
    this.server.close();
    this.deliverToCentral(this.options.onDisconnect);
  }

  private deliverToCentral(callback: () => void): void {
    this.node.environment.runAfterLatency(LATENCY_MS.connectionInterval, () => {
      if (this.isCentralListening) callback();
    });
  }
}
