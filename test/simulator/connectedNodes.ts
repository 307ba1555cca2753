import {
  connectProxy,
  hexToBytes,
  type KeySet,
  LocalNode,
  type MessageType,
  type SendOptions,
} from '@eavelight/mesh';

import {
  createSimulator,
  type DeviceSpec,
  type Simulator,
  type SimulatorOptions,
} from '../../dev/simulator';
import { advanceUntilSettled } from '../controller/fakeTime';

const HEX_KEYS = { netKey: '11'.repeat(16), appKey: '22'.repeat(16), deviceKey: '33'.repeat(16) };

export const KEY_SET: KeySet = {
  netKey: hexToBytes(HEX_KEYS.netKey),
  appKey: hexToBytes(HEX_KEYS.appKey),
};
export const DEVICE_KEY = hexToBytes(HEX_KEYS.deviceKey);
export const GROUP_ADDRESS = 0xc001;

export function getNodeAddress(deviceIndex: number) {
  return 2 + 4 * deviceIndex;
}

/** Returns `spec` as a commissioned member of `GROUP_ADDRESS`. */
export function createCommissionedSpec(spec: DeviceSpec, deviceIndex = 0): DeviceSpec {
  const address = getNodeAddress(deviceIndex);
  return { ...spec, provisioned: { ...HEX_KEYS, address, subscriptions: [GROUP_ADDRESS] } };
}

export function createLocalNode(address = 0x7fff, sequenceStart = 0) {
  return new LocalNode({
    keys: { transmit: KEY_SET, receive: [] },
    lease: { address, ivIndex: 0, sequenceStart, sequenceEnd: sequenceStart + 2 ** 18 },
    reservation: null,
    persistReservation: async () => {},
    ivState: null,
    persistIvState: async () => {},
  });
}

/** Connects a controller whose messages go to the first device unless `options` has a `dst`. */
export async function connectController(
  simulator: Simulator,
  proxyId: string,
  localNode = createLocalNode(),
) {
  const central = simulator.createCentral('phone');
  const client = await advanceUntilSettled(connectProxy(central, proxyId, localNode));

  function sendMessage(payload: Uint8Array, options: Partial<SendOptions> = {}) {
    return advanceUntilSettled(client.send({ dst: getNodeAddress(0), payload, ...options }));
  }

  function sendRequest<Values>(
    payload: Uint8Array,
    responseType: MessageType<Values>,
    options: Partial<SendOptions> = {},
  ) {
    return advanceUntilSettled(
      client.request({
        dst: getNodeAddress(0),
        payload,
        matchResponse: (message) => responseType.decode(message.payload),
        ...options,
      }),
    );
  }

  const sendConfiguration: typeof sendRequest = (payload, responseType, options) =>
    sendRequest(payload, responseType, { deviceKey: DEVICE_KEY, ...options });

  return { client, localNode, sendMessage, sendRequest, sendConfiguration };
}

/** Commissions `specs` and connects a controller to the first of them. Needs fake timers. */
export async function createConnectedNodes(specs: DeviceSpec[], options: SimulatorOptions = {}) {
  const simulator = createSimulator({ latency: 'none', ...options });
  const deviceIds = simulator.addDevices(specs.map(createCommissionedSpec));
  const deviceId = deviceIds[0]!;
  return { simulator, deviceId, deviceIds, ...(await connectController(simulator, deviceId)) };
}
