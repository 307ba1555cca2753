import { createEffectChange, findEffect, PREVIEW_EFFECT_ID } from '@eavelight/core';

import { advanceUntilSettled, createTestNetwork } from '../../../../test/controller';
import { buildEffect } from '../../../../test/factories';

const [RED, BLUE, BLACK] = ['#ff0000', '#0000ff', '#000000'];
const DEFINITION = {
  colors: [RED, RED],
  speed: 5,
  direction: 'forward',
  onPixelCount: 1,
  version: 1,
};
/** One lit pixel among the group's ten. */
const CHASE = buildEffect({ ...DEFINITION, pattern: 'chase', offPixelCount: 9 });
const CHASE_STEP_MS = 320;
const FIRST_PIXEL = buildEffect({ ...DEFINITION, pattern: 'static', offPixelCount: 15 });
const ALTERNATING = buildEffect({ ...DEFINITION, pattern: 'static', offPixelCount: 1 });

let network;
let phone;

const getLitIndexes = (...names) =>
  names
    .flatMap((name) => network.getOutput(name).pixels)
    .flatMap((color, index) => (color === BLACK ? [] : [index]));
const playEffect = (effect, groupName = 'Roofline') =>
  phone.setState(groupName, createEffectChange(effect.id, effect));

async function applyEdit(edit) {
  network.backend.applyEdit(edit);
  await phone.reconcile();
}

async function expectContinuousChase() {
  const [startIndex] = getLitIndexes('Left', 'Right');
  for (let stepIndex = 0; stepIndex < 12; stepIndex++) {
    expect(getLitIndexes('Left', 'Right')).toEqual([(startIndex + stepIndex) % 10]);
    await jest.advanceTimersByTimeAsync(CHASE_STEP_MS);
  }
}

beforeEach(async () => {
  network = createTestNetwork({
    devices: { Left: { type: 'pixel', pixelCount: 6 }, Right: { type: 'pixel', pixelCount: 4 } },
    groups: { Roofline: ['Left', 'Right'], Garage: ['Right'] },
    simulator: { latency: 'none' },
  });
  for (const effect of [CHASE, FIRST_PIXEL, ALTERNATING])
    network.backend.applyEdit({ kind: 'saveEffect', effect });
  phone = await network.connectController();
});

afterEach(() => expect(network.errors).toEqual([]));

it('continues one chase from the first light into the second, without the phone', async () => {
  await playEffect(CHASE);
  await phone.dispose();
  await expectContinuousChase();
});

it('brings a light that missed the command into step', async () => {
  await playEffect(ALTERNATING);
  network.simulator.dropPdus(network.getDevice('Right').uuid, 3);
  await playEffect(CHASE);
  await jest.advanceTimersByTimeAsync(2_000);
  await expectContinuousChase();
});

it('lights indexes 1, 3 and 5 of a reversed light with one on and one off', async () => {
  await applyEdit({
    kind: 'updateDevices',
    devices: [{ id: network.getDevice('Left').id, isReversed: true }],
  });
  await playEffect(ALTERNATING);
  expect(getLitIndexes('Left')).toEqual([1, 3, 5]);
});

it('follows a new device order while playing', async () => {
  await playEffect(FIRST_PIXEL);
  const { id, deviceIds } = network.getGroup('Roofline');
  await applyEdit({
    kind: 'updateGroup',
    groupId: id,
    changes: { deviceOrder: [...deviceIds].reverse() },
  });
  expect(getLitIndexes('Right', 'Left')).toEqual([0]);
});

it.each([
  ['Roofline', []],
  ['Garage', [0]],
])("uses a shared light's position in the group %s", async (groupName, expected) => {
  await playEffect(FIRST_PIXEL, groupName);
  expect(getLitIndexes('Right')).toEqual(expected);
});

it('leaves pixels beyond pixelCount dark', async () => {
  await applyEdit({
    kind: 'updateDevices',
    devices: [{ id: network.getDevice('Left').id, pixelCount: 3 }],
  });
  await playEffect(ALTERNATING);
  expect(getLitIndexes('Left')).toEqual([0, 2]);
});

it('reads the pixelCount of a light whose record has none', async () => {
  const { records } = network.backend;
  const device = { ...network.getDevice('Left'), pixelCount: null };
  network.backend.setRecords({ ...records, devices: { ...records.devices, [device.id]: device } });
  await phone.reconcile();
  expect(network.getDevice('Left').pixelCount).toBe(6);
});

it('keeps an unsaved effect through a brightness change', async () => {
  const previewEffect = { ...ALTERNATING, colors: [RED, BLUE] };
  const change = createEffectChange(PREVIEW_EFFECT_ID, previewEffect);
  await advanceUntilSettled(
    phone.controller.executeCommand({
      kind: 'setState',
      target: network.getTarget('Garage'),
      change,
      previewEffect,
      isFinal: true,
    }),
  );
  await phone.setState('Garage', { brightness: 50 });
  expect(network.getOutput('Right').pixels).toEqual(['#800000', BLACK, '#000080', BLACK]);
});

it('shows an edit of the playing effect', async () => {
  await playEffect(ALTERNATING, 'Garage');
  await applyEdit({
    kind: 'saveEffect',
    effect: { ...ALTERNATING, colors: [BLUE, BLUE], version: 2 },
  });
  await jest.advanceTimersByTimeAsync(1_000);
  expect(network.getOutput('Right').pixels).toEqual([BLUE, BLACK, BLUE, BLACK]);
});

it('ends the effect on a color command', async () => {
  await playEffect(CHASE);
  await phone.setState('Roofline', { mode: 'color', r: 0, g: 0, b: 255 });
  expect(network.getOutput('Left')).toMatchObject({ mode: 'color', color: BLUE });
});

it('resumes the effect after a power loss', async () => {
  await playEffect(ALTERNATING);
  await phone.dispose();
  for (const isPowered of [false, true])
    network.simulator.updateDevice(network.getDevice('Left').uuid, { isPowered });
  expect(getLitIndexes('Left')).toEqual([0, 2, 4]);
});

it('shows the effect on another phone that is offline', async () => {
  const observer = await network.connectController({ name: 'observer', isOnline: false });
  await playEffect(findEffect('builtin-aurora', {}));
  expect(observer.getState('Roofline')).toMatchObject({ on: true, effectId: 'builtin-aurora' });
});
