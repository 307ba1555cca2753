import type { AccessKey, NetworkKey, NetworkMessage } from '@eavelight/mesh';

import { LATENCY_MS } from '../environment/environment';
import type { MeshStack } from '../node/meshStack';
import type { SimulatedNode } from '../node/simulatedNode';
import type { GattLink } from './gattLink';

export const MIN_RELAY_TTL = 2;

/** A network PDU between nodes, kept decrypted. A receiver needs its key and IV index. */
export interface Packet {
  message: NetworkMessage;
  networkKey: NetworkKey;
}

/** A packet that a proxy received from its client. All receivers share this object. */
export interface ControllerPacket extends Packet {
  sourceLink: GattLink;
  payloadsByKey: Map<AccessKey, Uint8Array | null>;
  isLogged: boolean;
}

/** The number of transmissions between two nodes. Relays are assumed to exist in between. */
function getDistance(sender: SimulatedNode, receiver: SimulatedNode): number {
  if (sender === receiver) return 0;
  if (!sender.settings.isInRange || !receiver.settings.isInRange) return Infinity;
  return Math.max(1, Math.abs(sender.settings.hopCount - receiver.settings.hopCount));
}

function listNeighbors(node: SimulatedNode): SimulatedNode[] {
  return [...node.environment.nodes.values()].filter(
    (other) => other !== node && Number.isFinite(getDistance(node, other)),
  );
}

function sendToNodes(sender: SimulatedNode, packet: ControllerPacket, maxDistance: number): void {
  const receiversByDistance = new Map<number, SimulatedNode[]>();
  for (const node of sender.environment.nodes.values()) {
    if (!node.stack?.isDestination(packet.message.dst)) continue;
    const distance = getDistance(sender, node);
    if (distance > maxDistance) continue;
    const receivers = receiversByDistance.get(distance) ?? [];
    receivers.push(node);
    receiversByDistance.set(distance, receivers);
  }
  for (const [distance, receivers] of receiversByDistance) {
    sender.environment.runAfterLatency(distance * LATENCY_MS.hop, () => {
      for (const node of receivers) node.stack?.receive(packet);
    });
  }
}

export function sendToProxyClients(
  sender: SimulatedNode,
  packet: Packet,
  excludedLink?: GattLink,
): void {
  for (const server of sender.environment.proxyServers) {
    const distance = getDistance(sender, server.node);
    if (server.link === excludedLink || !Number.isFinite(distance)) continue;
    sender.environment.runAfterLatency(distance * LATENCY_MS.hop, () =>
      server.forward(packet, distance),
    );
  }
}

/** Delivers a client's message to `proxy` and, as far as its TTL reaches, to the network. */
export function sendFromController(
  proxy: MeshStack,
  message: NetworkMessage,
  sourceLink: GattLink,
): void {
  const isRelayed = message.ttl >= MIN_RELAY_TTL && !proxy.hasElementAddress(message.dst);
  const ttl = isRelayed ? message.ttl - 1 : message.ttl;
  const packet: ControllerPacket = {
    message: { ...message, ttl },
    networkKey: proxy.subnet.transmitKey,
    sourceLink,
    payloadsByKey: new Map(),
    isLogged: false,
  };
  sendToNodes(proxy.node, packet, isRelayed ? ttl : 0);
  if (isRelayed) sendToProxyClients(proxy.node, packet, sourceLink);
}

/** Tells the other nodes the IV state and Key Refresh phase of `sender` in its next beacon. */
export function broadcastBeacon(sender: SimulatedNode): void {
  sender.environment.runAfterLatency(LATENCY_MS.beaconInterval, () => {
    const beacon = sender.stack?.subnet.beacon;
    if (!beacon) return;
    for (const node of listNeighbors(sender)) node.stack?.subnet.receiveBeacon(beacon);
  });
}

/** Lets a node that was absent learn the network's state from the next beacons. */
export function receiveNeighborBeacons(receiver: SimulatedNode): void {
  if (!receiver.stack || !receiver.settings.isInRange) return;
  receiver.environment.runAfterLatency(LATENCY_MS.beaconInterval, () => {
    for (const { stack } of listNeighbors(receiver)) {
      if (stack) receiver.stack?.subnet.receiveBeacon(stack.subnet.beacon);
    }
  });
}
