import { createEffectChange } from '@eavelight/core';
import {
  LightHslSetUnacknowledged,
  LIMITER_WINDOW_MS,
  MAX_BACKGROUND_PDUS_PER_WINDOW,
} from '@eavelight/mesh';

import { buildRooflineLayout, createTestNetwork } from '../../../../test/controller';
import {
  buildEffect,
  buildGateway,
  buildLightState,
  buildSchedule,
} from '../../../../test/factories';

const PALETTE = ['#ff0000', '#00ff00', '#0000ff'];
const LIGHT_NAMES = ['Light 1', 'Light 2', 'Light 3'];

let network;
let phone;

async function connectPhone(layout = buildRooflineLayout(3)) {
  network = createTestNetwork({ ...layout, simulator: { latency: 'none' } });
  phone = await network.connectController();
}

async function playPattern(pattern, groupName = 'Roofline') {
  const effect = buildEffect({
    pattern,
    colors: PALETTE,
    speed: 10,
    direction: 'forward',
    onPixelCount: 1,
    offPixelCount: 0,
  });
  network.backend.applyEdit({ kind: 'saveEffect', effect });
  await phone.setState(groupName, createEffectChange(effect.id, effect));
}

async function recordKeyframes(durationMs) {
  network.simulator.resetStatistics();
  await jest.advanceTimersByTimeAsync(durationMs);
  return network.simulator
    .getMessages()
    .filter(({ opcode }) => opcode === LightHslSetUnacknowledged.opcode);
}

const getColors = () => LIGHT_NAMES.map((name) => network.getOutput(name).color);
const getUniqueValues = (messages, field) => [
  ...new Set(messages.map((message) => message[field])),
];

afterEach(() => expect(network.errors).toEqual([]));

it('rotates the palette over the lights in a chase', async () => {
  await connectPhone();
  await playPattern('chase');
  const [first, second, third] = getColors();
  await jest.advanceTimersByTimeAsync(700);
  expect(getColors()).toEqual([third, first, second]);
  expect(new Set(getColors())).toEqual(new Set(PALETTE));
});

it.each(['fade', 'strobe'])('sends %s to the group address', async (pattern) => {
  await connectPhone();
  await playPattern(pattern);
  const destinations = getUniqueValues(await recordKeyframes(5_000), 'destination');
  expect(destinations).toHaveLength(1);
  expect(destinations[0]).toBeGreaterThanOrEqual(0xc000);
});

it('stops sending once a static spread is set', async () => {
  await connectPhone();
  await playPattern('static');
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await recordKeyframes(30_000)).toEqual([]);
  expect(getColors()).toEqual(PALETTE);
});

it('shares the background budget between streams', async () => {
  const layout = buildRooflineLayout(12);
  const names = layout.groups.Roofline;
  await connectPhone({ ...layout, groups: { Front: names.slice(0, 6), Back: names.slice(6) } });
  await playPattern('chase', 'Front');
  await playPattern('twinkle', 'Back');
  const keyframes = await recordKeyframes(3 * LIMITER_WINDOW_MS);
  expect(keyframes.length / 3).toBeLessThan(MAX_BACKGROUND_PDUS_PER_WINDOW - 20);
  expect(getUniqueValues(keyframes, 'destination')).toHaveLength(12);
});

it.each(['fade', 'chase', 'twinkle', 'strobe', 'wave'])(
  'ends %s on a steady spread when the app closes',
  async (pattern) => {
    await connectPhone();
    await playPattern(pattern);
    await jest.advanceTimersByTimeAsync(12_345);
    await phone.dispose();
    await jest.advanceTimersByTimeAsync(2_000);
    expect(getColors()).toEqual(PALETTE);
  },
);

it('plays on each type of light in a mixed group', async () => {
  await connectPhone({
    devices: { Strip: 'pixel', Bulb: 'rgb', Lantern: 'white' },
    groups: { Roofline: ['Strip', 'Bulb', 'Lantern'] },
  });
  await playPattern('fade');
  await jest.advanceTimersByTimeAsync(5_000);
  expect(['Strip', 'Bulb', 'Lantern'].map((name) => network.getOutput(name))).toMatchObject([
    { isOn: true, mode: 'effect' },
    { isOn: true, mode: 'color' },
    { isOn: true, mode: 'white', brightness: 100 },
  ]);
});

it('continues on the other lights when one is turned off', async () => {
  await connectPhone();
  await playPattern('fade');
  await phone.setState({ kind: 'device', id: network.getDevice('Light 2').id }, { on: false });
  expect(getUniqueValues(await recordKeyframes(8_000), 'destination')).toHaveLength(2);
  expect(network.getOutput('Light 2').isOn).toBe(false);
});

it("stops on another controller's command", async () => {
  await connectPhone();
  const otherPhone = await network.connectController({ name: 'other' });
  await playPattern('chase');
  await otherPhone.setState('Roofline', { on: false });
  expect(await recordKeyframes(20_000)).toEqual([]);
  expect(network.getOutput('Light 1').isOn).toBe(false);
});

it('stops at a transition', async () => {
  await connectPhone();
  await playPattern('chase');
  const transition = {
    state: buildLightState({ on: false }),
    changedAt: network.simulator.clock.getTime(),
    isManual: false,
  };
  phone.controller.status.mergeDisplayedState(
    network.getGroup('Roofline').deviceIds,
    transition,
    'transient',
  );
  expect(await recordKeyframes(20_000)).toEqual([]);
});

it('leaves the stream to the phone that started it', async () => {
  await connectPhone();
  await network.connectController({ name: 'other' });
  await playPattern('chase');
  expect(getUniqueValues(await recordKeyframes(30_000), 'source')).toEqual([
    phone.host.getLease().address,
  ]);
});

it('leaves the stream to a connected gateway', async () => {
  await connectPhone({
    ...buildRooflineLayout(3),
    network: { gateway: buildGateway({ isOnline: true, isMeshConnected: true }) },
  });
  const gateway = await network.connectController({ kind: 'gateway' });
  await playPattern('chase');
  expect(getUniqueValues(await recordKeyframes(30_000), 'source')).toEqual([
    gateway.host.getLease().address,
  ]);
});

it('resumes after the phone returns into range', async () => {
  await connectPhone();
  await playPattern('chase');
  network.simulator.updateCentral('phone', { isInRange: false });
  await jest.advanceTimersByTimeAsync(30_000);
  network.simulator.updateCentral('phone', { isInRange: true });
  await phone.waitForConnection();
  expect((await recordKeyframes(15_000)).length).toBeGreaterThan(10);
});

it('lights a group of 200 at once, and leaves none dark when the app closes', async () => {
  const layout = buildRooflineLayout(200, 'rgb');
  const getGroupColors = () =>
    new Set(layout.groups.Roofline.map((name) => network.getOutput(name).color));
  await connectPhone(layout);
  await playPattern('strobe');
  expect(getGroupColors().size).toBe(1);
  await phone.dispose();
  await jest.advanceTimersByTimeAsync(2_000);
  expect(getGroupColors()).toEqual(new Set(PALETTE));
});

describe('a schedule for 23:00', () => {
  async function saveSchedule(action) {
    const schedule = buildSchedule({
      action,
      groupIds: [network.getGroup('Roofline').id],
      startKind: 'time',
      startTime: '23:00',
      endTime: '23:30',
    });
    network.backend.applyEdit({ kind: 'saveSchedules', schedules: [schedule] });
    await phone.reconcile();
  }

  async function reachStartTime() {
    network.simulator.setTime(Date.UTC(2027, 0, 15, 22, 59, 50));
    await jest.advanceTimersByTimeAsync(20_000);
  }

  beforeEach(() => connectPhone({ ...buildRooflineLayout(3), network: { timezone: 'UTC' } }));

  it('is stored without a keyframe, and the stream then resumes', async () => {
    await playPattern('chase');
    await saveSchedule(
      buildLightState({ on: true, mode: 'color', r: 255, g: 255, b: 0, brightness: 100 }),
    );
    expect(getUniqueValues(await recordKeyframes(15_000), 'destination')).toHaveLength(3);
    await phone.dispose();
    await reachStartTime();
    expect(new Set(getColors())).toEqual(new Set(['#ffff00']));
  });

  it('replaces a running stream', async () => {
    await saveSchedule(
      buildLightState({ on: true, mode: 'color', r: 255, g: 255, b: 0, brightness: 100 }),
    );
    await playPattern('strobe');
    await reachStartTime();
    expect(new Set(getColors())).toEqual(new Set(['#ffff00']));
  });

  it('is animated by the open app when it plays an effect', async () => {
    await saveSchedule(buildLightState({ on: true, mode: 'effect', effectId: 'builtin-confetti' }));
    await reachStartTime();
    expect((await recordKeyframes(10_000)).length).toBeGreaterThan(10);
  });
});
