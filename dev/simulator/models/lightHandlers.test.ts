import {
  encodeTransitionTime,
  GenericLevelSet,
  GenericOnOffSet,
  GenericOnOffStatus,
  GenericOnPowerUpSet,
  HealthAttentionSet,
  LightCtlSet,
  LightHslSet,
  LightHslSetUnacknowledged,
  LightLightnessSet,
  LightLightnessStatus,
  OnPowerUp,
} from '@eavelight/mesh';

import { createConnectedNodes, GROUP_ADDRESS } from '../../../test/simulator/connectedNodes';

const RED = { lightness: 0x8000, hue: 0, saturation: 0xffff };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('lightness 0x8000 is pure red, and 0xffff is white', async () => {
  const { simulator, deviceId, sendMessage } = await createConnectedNodes([{ type: 'rgb' }]);
  await sendMessage(LightHslSet.encode({ ...RED, tid: 1 }));
  await sendMessage(LightHslSet.encode({ ...RED, lightness: 0xffff, tid: 2 }));
  expect(simulator.getHistory(deviceId).map(({ output }) => output.color)).toEqual([
    '#ff0000',
    '#ffffff',
  ]);
});

test('each light clamps the temperature to its own range', async () => {
  const { simulator, deviceIds, sendMessage } = await createConnectedNodes([
    { type: 'colorWhite' },
    { type: 'white' },
  ]);
  await sendMessage(
    LightCtlSet.encode({ lightness: 0xffff, temperature: 1800, deltaUv: 0, tid: 1 }),
    { dst: GROUP_ADDRESS },
  );
  expect(deviceIds.map((id) => simulator.getOutput(id).kelvin)).toEqual([1800, 2200]);
});

test('a model without a key binding ignores a group message', async () => {
  const { simulator, deviceIds, sendMessage } = await createConnectedNodes([
    { type: 'colorWhite' },
    { type: 'dim' },
  ]);
  await sendMessage(LightLightnessSet.encode({ lightness: 0x6666, tid: 1 }), {
    dst: GROUP_ADDRESS,
  });
  expect(deviceIds.map((id) => simulator.getOutput(id).brightness)).toEqual([0, 40]);
});

test('a fan returns to its last speed when it is turned on', async () => {
  const { simulator, deviceId, sendMessage } = await createConnectedNodes([{ type: 'fan' }]);
  await sendMessage(GenericLevelSet.encode({ level: 0, tid: 1 }));
  await sendMessage(GenericOnOffSet.encode({ onOff: false, tid: 2 }));
  await sendMessage(GenericOnOffSet.encode({ onOff: true, tid: 3 }));
  expect(simulator.getHistory(deviceId).map(({ output }) => output.speed)).toEqual([50, 0, 50]);
});

test('a repeated TID is answered but not applied for 6 seconds', async () => {
  const { sendRequest } = await createConnectedNodes([{ type: 'dim' }]);
  const setOnOff = (onOff: boolean) =>
    sendRequest(GenericOnOffSet.encode({ onOff, tid: 1 }), GenericOnOffStatus);
  await setOnOff(true);
  expect(await setOnOff(false)).toEqual({ presentOnOff: true });
  await jest.advanceTimersByTimeAsync(6_000);
  expect(await setOnOff(false)).toEqual({ presentOnOff: false });
});

test('a status during a transition has the present and the target value', async () => {
  const { sendRequest } = await createConnectedNodes([{ type: 'dim' }]);
  const transitionTime = encodeTransitionTime(2_000);
  const status = await sendRequest(
    LightLightnessSet.encode({ lightness: 1000, tid: 1, transitionTime, delay: 0 }),
    LightLightnessStatus,
  );
  expect(status).toEqual({
    presentLightness: 0,
    targetLightness: 1000,
    remainingTime: transitionTime,
  });
});

test.each([
  ['off', true, false],
  ['default', false, true],
  ['restore', true, true],
  ['restore', false, false],
] as const)(
  'with OnPowerUp %s, isOn goes from %s to %s in a power cut',
  async (setting, wasOn, isOn) => {
    const { simulator, deviceId, sendMessage } = await createConnectedNodes([{ type: 'dim' }]);
    await sendMessage(GenericOnPowerUpSet.encode({ onPowerUp: OnPowerUp[setting] }));
    await sendMessage(GenericOnOffSet.encode({ onOff: wasOn, tid: 1 }));
    simulator.updateDevice(deviceId, { isPowered: false });
    expect(simulator.getOutput(deviceId).isOn).toBe(false);
    simulator.updateDevice(deviceId, { isPowered: true });
    expect(simulator.getOutput(deviceId).isOn).toBe(isOn);
  },
);

test('a light blinks until its attention timer ends', async () => {
  const { simulator, deviceId, sendMessage } = await createConnectedNodes([{ type: 'dim' }]);
  await sendMessage(HealthAttentionSet.encode({ attention: 5 }));
  expect(simulator.getOutput(deviceId).isBlinking).toBe(true);
  await jest.advanceTimersByTimeAsync(5_000);
  expect(simulator.getOutput(deviceId).isBlinking).toBe(false);
});

test('one PDU sets the color of 5,000 lights', async () => {
  const { simulator, sendMessage } = await createConnectedNodes(
    Array(5_000).fill({ type: 'colorWhite' }),
  );
  await sendMessage(LightHslSetUnacknowledged.encode({ ...RED, tid: 1 }), { dst: GROUP_ADDRESS });
  expect(simulator.listDevices().filter(({ output }) => output.color === '#ff0000')).toHaveLength(
    5_000,
  );
  expect(simulator.getStatistics('phone').networkPduCount).toBe(1);
  expect(simulator.getMessages()).toMatchObject([{ destination: GROUP_ADDRESS }]);
});
