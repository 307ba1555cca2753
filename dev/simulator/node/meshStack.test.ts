import {
  ConfigAppKeyStatus,
  ConfigAppKeyUpdate,
  ConfigCompositionDataGet,
  ConfigCompositionDataStatus,
  ConfigDefaultTtlSet,
  ConfigDefaultTtlStatus,
  ConfigKeyRefreshPhaseSet,
  ConfigKeyRefreshPhaseStatus,
  ConfigModelSubscriptionAdd,
  ConfigModelSubscriptionStatus,
  ConfigNetKeyStatus,
  ConfigNetKeyUpdate,
  ConfigNodeReset,
  ConfigNodeResetStatus,
  ConfigStatusCode,
  decodeCompositionData,
  GenericOnOffGet,
  GenericOnOffSetUnacknowledged,
  GenericOnOffStatus,
  ModelId,
} from '@eavelight/mesh';

import {
  connectController,
  createLocalNode,
  createConnectedNodes,
  DEVICE_KEY,
  getNodeAddress,
  GROUP_ADDRESS,
  KEY_SET,
} from '../../../test/simulator/connectedNodes';

const TURN_ON = GenericOnOffSetUnacknowledged.encode({ onOff: true, tid: 1 });
const NEW_KEY_SET = { netKey: new Uint8Array(16).fill(4), appKey: new Uint8Array(16).fill(5) };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('limits', () => {
  test('light models share one subscription list, and the Scene Server has its own', async () => {
    const { sendConfiguration } = await createConnectedNodes([
      { type: 'colorWhite', subscriptionCapacity: 2 },
    ]);
    const addSubscription = async (modelId: number, address: number) => {
      const request = ConfigModelSubscriptionAdd.encode({
        elementAddress: getNodeAddress(0),
        address,
        model: { modelId },
      });
      return (await sendConfiguration(request, ConfigModelSubscriptionStatus)).status;
    };
    expect(await addSubscription(ModelId.genericOnOffServer, 0xc002)).toBe(
      ConfigStatusCode.success,
    );
    expect(await addSubscription(ModelId.lightHslServer, 0xc003)).toBe(
      ConfigStatusCode.insufficientResources,
    );
    expect(await addSubscription(ModelId.sceneServer, 0xc003)).toBe(ConfigStatusCode.success);
  });

  test('a full replay list discards a new source', async () => {
    const { simulator, deviceId, deviceIds, sendMessage } = await createConnectedNodes([
      { type: 'dim' },
      { type: 'dim', replayListSize: 1 },
    ]);
    await sendMessage(GenericOnOffGet.encode({}), { dst: GROUP_ADDRESS });
    const second = await connectController(simulator, deviceId, createLocalNode(0x7ffe));
    await second.sendMessage(TURN_ON, { dst: GROUP_ADDRESS });
    expect(deviceIds.map((id) => simulator.getOutput(id).isOn)).toEqual([true, false]);
  });

  test('a message of more than three segments is rejected', async () => {
    const { sendMessage } = await createConnectedNodes([{ type: 'dim' }]);
    await expect(sendMessage(new Uint8Array(32))).resolves.toBeUndefined();
    await expect(sendMessage(new Uint8Array(33))).rejects.toMatchObject({
      code: 'transferRejected',
    });
  });

  test.each([
    [0, [true, false, false]],
    [2, [true, true, false]],
    [5, [true, true, false]],
    [6, [true, true, true]],
  ])('TTL %i reaches %j of the lights at 0, 1 and 5 hops', async (ttl, expected) => {
    const { simulator, deviceIds, sendMessage } = await createConnectedNodes(
      [0, 1, 5].map((hopCount) => ({ type: 'dim', hopCount })),
    );
    await sendMessage(TURN_ON, { dst: GROUP_ADDRESS, ttl });
    expect(deviceIds.map((id) => simulator.getOutput(id).isOn)).toEqual(expected);
  });

  test('the Configuration Server ignores the application key', async () => {
    const { simulator, deviceId, sendMessage } = await createConnectedNodes([{ type: 'dim' }]);
    await sendMessage(ConfigNodeReset.encode({}));
    expect(simulator.getDevice(deviceId).isProvisioned).toBe(true);
  });
});

test('a segmented response crosses several hops at realistic latency', async () => {
  const { sendConfiguration } = await createConnectedNodes(
    [{ type: 'dim' }, { type: 'pixel', hopCount: 3, replayListSize: 10 }],
    { latency: 'realistic' },
  );
  const { data } = await sendConfiguration(
    ConfigCompositionDataGet.encode({ page: 0 }),
    ConfigCompositionDataStatus,
    { dst: getNodeAddress(1) },
  );
  expect(decodeCompositionData(data)).toMatchObject({ crpl: 10, elements: { length: 4 } });
});

test('a controller sees the commands that another sends through a different proxy', async () => {
  const { simulator, deviceIds, sendMessage } = await createConnectedNodes([
    { type: 'dim' },
    { type: 'dim' },
  ]);
  const observer = await connectController(simulator, deviceIds[1], createLocalNode(0x7ffe));
  const payloads: Uint8Array[] = [];
  observer.localNode.subscribe(({ payload }) => payloads.push(payload));
  await sendMessage(TURN_ON, { dst: GROUP_ADDRESS });
  expect(payloads).toEqual([TURN_ON]);
});

test('a proxy sends Node Reset Status before it disconnects and forgets the network', async () => {
  const { simulator, deviceId, client, localNode, sendMessage } = await createConnectedNodes(
    [{ type: 'dim' }],
    { latency: 'realistic' },
  );
  const events: unknown[] = [];
  localNode.subscribe(({ payload }) => events.push(payload));
  client.subscribeToDisconnect(({ code }) => events.push(code));
  await sendMessage(ConfigNodeReset.encode({}), { deviceKey: DEVICE_KEY });
  await jest.advanceTimersByTimeAsync(1_000);
  expect(events).toEqual([ConfigNodeResetStatus.encode({}), 'disconnected']);
  expect(simulator.getDevice(deviceId).isProvisioned).toBe(false);
});

test('Key Refresh excludes the node that did not receive the new keys', async () => {
  const { simulator, deviceIds, localNode, sendMessage, sendConfiguration } =
    await createConnectedNodes(Array(3).fill({ type: 'dim' }));
  const values = { netKeyIndex: 0, appKeyIndex: 0, ...NEW_KEY_SET };
  const getPhases = () => simulator.listDevices().map((device) => device.keyRefreshPhase);
  const setPhase = (transition: number) =>
    sendConfiguration(
      ConfigKeyRefreshPhaseSet.encode({ ...values, transition }),
      ConfigKeyRefreshPhaseStatus,
    );
  for (const dst of [0, 1].map(getNodeAddress)) {
    await sendConfiguration(ConfigNetKeyUpdate.encode(values), ConfigNetKeyStatus, { dst });
    await sendConfiguration(ConfigAppKeyUpdate.encode(values), ConfigAppKeyStatus, { dst });
  }
  expect(getPhases()).toEqual([1, 1, 0]);

  localNode.setKeys({ transmit: NEW_KEY_SET, receive: [KEY_SET] });
  await setPhase(2);
  expect(getPhases()).toEqual([2, 2, 0]);
  await setPhase(3);

  await sendMessage(TURN_ON, { dst: GROUP_ADDRESS, keySet: KEY_SET });
  expect(deviceIds.map((id) => simulator.getOutput(id).isOn)).toEqual([false, false, false]);
  await sendMessage(TURN_ON, { dst: GROUP_ADDRESS });
  expect(deviceIds.map((id) => simulator.getOutput(id).isOn)).toEqual([true, true, false]);
});

describe('IV index', () => {
  test('an update that a controller starts spreads, and ends after 96 hours', async () => {
    const { simulator, deviceId } = await createConnectedNodes([{ type: 'dim' }, { type: 'dim' }]);
    const initiator = await connectController(
      simulator,
      deviceId,
      createLocalNode(0x7ffe, 0x800001),
    );
    await initiator.sendMessage(TURN_ON);
    expect(simulator.listDevices().map((device) => device.ivIndex)).toEqual([1, 1]);

    simulator.setTime(simulator.getTime() + 97 * 3_600_000);
    const { localNode } = await connectController(simulator, deviceId, createLocalNode(0x7ffd));
    expect(localNode.ivState).toMatchObject({ ivIndex: 1, isUpdateActive: false });
  });

  test('a node that was unpowered recovers the index from its neighbors', async () => {
    const { simulator, deviceIds } = await createConnectedNodes([
      { type: 'dim' },
      { type: 'dim', isPowered: false },
    ]);
    simulator.setIvIndex(3);
    simulator.updateDevice(deviceIds[1], { isPowered: true });
    await jest.advanceTimersByTimeAsync(0);
    expect(simulator.getDevice(deviceIds[1]).ivIndex).toBe(3);
  });
});

describe('faults', () => {
  test('a retry reaches a node that missed two PDUs', async () => {
    const { simulator, deviceId, sendRequest } = await createConnectedNodes([{ type: 'dim' }]);
    simulator.dropPdus(deviceId, 2);
    await sendRequest(GenericOnOffGet.encode({}), GenericOnOffStatus);
    expect(simulator.getStatistics('phone').networkPduCount).toBe(3);
  });

  test('the same seed loses the same PDUs', async () => {
    const getOnStates = async () => {
      const { simulator, sendMessage } = await createConnectedNodes(
        Array(40).fill({ type: 'dim' }),
        { seed: 7, lossRate: 0.5 },
      );
      await sendMessage(TURN_ON, { dst: GROUP_ADDRESS });
      return simulator.listDevices().map(({ output }) => output.isOn);
    };
    const onStates = await getOnStates();
    expect(onStates).toEqual(expect.arrayContaining([true, false]));
    expect(await getOnStates()).toEqual(onStates);
  });

  test.each(['powerLoss', 'disconnect'] as const)(
    '%s happens after the node applied the step',
    async (effect) => {
      const { simulator, deviceId, sendConfiguration } = await createConnectedNodes([
        { type: 'dim' },
      ]);
      simulator.injectFault({ deviceId, step: { opcode: ConfigDefaultTtlSet.opcode }, effect });
      await expect(
        sendConfiguration(ConfigDefaultTtlSet.encode({ ttl: 9 }), ConfigDefaultTtlStatus),
      ).rejects.toMatchObject({ code: 'disconnected' });
      expect(simulator.getDevice(deviceId)).toMatchObject({
        defaultTtl: 9,
        isPowered: effect === 'disconnect',
      });
    },
  );
});
