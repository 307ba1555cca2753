import * as mesh from '@eavelight/mesh';

import { createFakePeripheral } from './fakePeripheral';
import { APPLICATION_KEY, DEVICE_KEY, NETWORK_KEY } from './samples';

const LOCAL_ADDRESS = 0x7fff;
export const LEASE = { address: LOCAL_ADDRESS, ivIndex: 0, sequenceStart: 0, sequenceEnd: 2 ** 18 };
export const KEY_SET = { netKey: NETWORK_KEY.key, appKey: APPLICATION_KEY.key };

export function createLocalNode(overrides = {}) {
  return new mesh.LocalNode({
    keys: { transmit: KEY_SET, receive: [] },
    lease: LEASE,
    reservation: null,
    persistReservation: async () => undefined,
    ivState: { ivIndex: 0, isUpdateActive: false, changedAt: null },
    persistIvState: async () => undefined,
    ...overrides,
  });
}

/** A proxy without models. It records what it receives, and the test sends the responses. */
export function createFakeProxy({ mtu = 69, ivIndex = 0, address = 0x0001 } = {}) {
  let nextSeq = 0;
  const peripheral = createFakePeripheral({
    mtu,
    onPdu: handlePdu,
    onConnect: () => proxy.sendBeacon(),
  });
  const transport = new mesh.TransportLayer({
    replayList: new mesh.ReplayList(),
    isLocalAddress: mesh.isUnicastAddress,
    getAccessKeys: () => [proxy.applicationKey, DEVICE_KEY],
  });
  const proxy = {
    peripheral,
    networkKey: NETWORK_KEY,
    applicationKey: APPLICATION_KEY,
    beacon: { ivIndex, isIvUpdateActive: false, isKeyRefreshActive: false },
    received: { beacons: [], configurations: [], networkMessages: [], accessMessages: [] },
    onAccessMessage: jest.fn(),
    connect: (localNode = createLocalNode(), options = {}) =>
      mesh.connectProxy(peripheral, 'proxy', localNode, options),
    sendBeacon(changes = {}) {
      Object.assign(proxy.beacon, changes);
      const data = mesh.encodeSecureBeacon(proxy.beacon, proxy.networkKey);
      peripheral.notify({ type: mesh.ProxyPduType.beacon, data });
    },
    sendMessage: (message) =>
      transport.send(
        { src: address, dst: LOCAL_ADDRESS, ttl: 5, key: proxy.applicationKey, ...message },
        transmit,
      ),
  };

  function allocateSequence() {
    return {
      ivIndex: proxy.beacon.ivIndex - Number(proxy.beacon.isIvUpdateActive),
      seq: nextSeq++,
    };
  }

  function transmit(buildMessage) {
    const data = mesh.encodeNetworkPdu(buildMessage(allocateSequence()), proxy.networkKey);
    peripheral.notify({ type: mesh.ProxyPduType.network, data });
  }

  function handlePdu({ type, data }) {
    if (type === mesh.ProxyPduType.beacon)
      proxy.received.beacons.push(mesh.decodeSecureBeacon(data, [proxy.networkKey]));
    else if (type === mesh.ProxyPduType.configuration) handleConfiguration(data);
    else handleNetworkPdu(data);
  }

  function handleConfiguration(pdu) {
    const request = mesh.decodeProxyConfigurationPdu(pdu, [proxy.networkKey], proxy.beacon.ivIndex);
    if (!request) return;
    proxy.received.configurations.push(request);
    const configuration = { ...request.configuration, type: 'filterStatus', listSize: 0 };
    const data = mesh.encodeProxyConfigurationPdu(
      { configuration, src: address, ...allocateSequence() },
      proxy.networkKey,
    );
    peripheral.notify({ type: mesh.ProxyPduType.configuration, data });
  }

  function handleNetworkPdu(pdu) {
    const networkMessage = mesh.decodeNetworkPdu(pdu, [proxy.networkKey], proxy.beacon.ivIndex);
    if (!networkMessage) return;
    proxy.received.networkMessages.push(networkMessage);
    const accessMessage = transport.receive(networkMessage, transmit);
    if (!accessMessage) return;
    proxy.received.accessMessages.push(accessMessage);
    proxy.onAccessMessage(accessMessage);
  }

  return proxy;
}
