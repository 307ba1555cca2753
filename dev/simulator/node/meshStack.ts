import {
  type AccessKey,
  type AccessMessage,
  ALL_NODES_ADDRESS,
  bytesToHex,
  ConfigNodeResetStatus,
  createDeviceKey,
  decodeLowerTransportPdu,
  decryptAccessPayload,
  hexToBytes,
  isUnicastAddress,
  readOpcode,
  type Transmit,
  TransportLayer,
} from '@eavelight/mesh';

import { LATENCY_MS } from '../environment/environment';
import { dispatchMessage, type ModelResponse } from '../models/dispatchMessage';
import { type ControllerPacket, sendToProxyClients } from '../radio/advertisingBearer';
import type { NodeConfiguration } from './deviceState';
import { getApplicationKey, listReceiveKeys, selectTransmitKey } from './keys';
import type { SimulatedNode } from './simulatedNode';
import { Subnet } from './subnet';

/** The defaults of a Zephyr node. */
const TRANSPORT_LIMITS = { maxSegmentCount: 3, maxReassemblyCount: 1 };

/** The transport and access layers of a node, while it is provisioned and powered. */
export class MeshStack {
  readonly subnet: Subnet;
  /** Created on first use, because most nodes of a large network see only group messages. */
  private transport: TransportLayer | null = null;

  constructor(
    readonly node: SimulatedNode,
    readonly configuration: NodeConfiguration,
  ) {
    this.subnet = new Subnet(node, configuration);
  }

  hasElementAddress(address: number): boolean {
    const elementIndex = address - this.configuration.address;
    return elementIndex >= 0 && elementIndex < this.node.elements.length;
  }

  isDestination(address: number): boolean {
    if (isUnicastAddress(address)) return this.hasElementAddress(address);
    const lists = Object.values(this.configuration.subscriptionLists);
    return address === ALL_NODES_ADDRESS || lists.some((list) => list.includes(address));
  }

  receive(packet: ControllerPacket): void {
    if (!this.subnet.canDecrypt(packet) || this.node.shouldDropPdu()) return;
    const message = this.decryptMessage(packet);
    if (message) this.handleMessage(message, packet);
  }

  stop(): void {
    this.transport?.reset();
  }

  private get applicationKeys(): AccessKey[] {
    return listReceiveKeys(this.configuration.appKey).map(getApplicationKey);
  }

  private getTransport(): TransportLayer {
    if (this.transport) return this.transport;
    const deviceKey = createDeviceKey(hexToBytes(this.configuration.deviceKey));
    this.transport = new TransportLayer({
      ...TRANSPORT_LIMITS,
      replayList: this.subnet.replayList,
      isLocalAddress: (address) => this.hasElementAddress(address),
      getAccessKeys: () => [...this.applicationKeys, deviceKey],
    });
    return this.transport;
  }

  private readonly transmit: Transmit = (buildMessage) => {
    const message = buildMessage(this.subnet.takeSequence());
    sendToProxyClients(this.node, { message, networkKey: this.subnet.transmitKey });
  };

  /** An unsegmented group message is decrypted once for each key, however many nodes receive it. */
  private decryptMessage({ message, payloadsByKey }: ControllerPacket): AccessMessage | null {
    const pdu = decodeLowerTransportPdu(message.transportPdu, message.isControl);
    if (isUnicastAddress(message.dst) || pdu?.type !== 'access') {
      return this.getTransport().receive(message, this.transmit);
    }
    for (const key of this.applicationKeys.filter(({ aid }) => aid === pdu.aid)) {
      if (!payloadsByKey.has(key)) {
        const context = { ...message, hasLongMic: false };
        payloadsByKey.set(key, decryptAccessPayload(pdu.upperPdu, key, context));
      }
      const payload = payloadsByKey.get(key);
      const { src, dst, ttl } = message;
      if (payload && this.subnet.replayList.accept(src, message))
        return { src, dst, ttl, payload, key };
    }
    return null;
  }

  private handleMessage(message: AccessMessage, packet: ControllerPacket): void {
    const { clock, faults, messages } = this.node.environment;
    const opcode = readOpcode(message.payload);
    if (opcode === null) return;
    if (!packet.isLogged) {
      packet.isLogged = true;
      const { src: source, dst: destination, payload } = message;
      messages.append({
        time: clock.getTime(),
        source,
        destination,
        opcode,
        payload: bytesToHex(payload),
      });
    }

    const faultEffect = faults.consumeEffect(this.node.id, { opcode });
    if (faultEffect === 'dropRequest') return;
    this.node.runDueActions();
    const responses = dispatchMessage(this, message, opcode);
    this.node.recordOutput();
    if (faultEffect === 'disconnect') packet.sourceLink.drop();
    if (faultEffect === 'powerLoss') this.node.update({ isPowered: false });
    for (const response of responses)
      this.scheduleResponse(message, response, faultEffect !== null);
  }

  private scheduleResponse(request: AccessMessage, response: ModelResponse, isLost: boolean): void {
    const { environment } = this.node;
    const delayMs = environment.random.getInteger(
      LATENCY_MS.minResponse,
      isUnicastAddress(request.dst) ? LATENCY_MS.maxUnicastResponse : LATENCY_MS.maxGroupResponse,
    );
    environment.runAfterLatency(delayMs, () => {
      if (!isLost && this.node.stack === this) this.sendResponse(request, response);
      if (!ConfigNodeResetStatus.decode(response.payload)) return;
      // The node needs its keys and its connections until the status has been sent.
      environment.runAfterLatency(LATENCY_MS.connectionInterval, () => this.node.reset());
    });
  }

  private sendResponse(request: AccessMessage, response: ModelResponse): void {
    const { appKey, keyRefreshPhase, defaultTtl } = this.configuration;
    const key =
      request.key.kind === 'application' && appKey
        ? getApplicationKey(selectTransmitKey(appKey, keyRefreshPhase))
        : request.key;
    this.getTransport()
      .send({ ...response, dst: request.src, ttl: defaultTtl, key }, this.transmit)
      // A node abandons a segmented response that is not acknowledged.
      .catch(() => undefined);
  }
}
