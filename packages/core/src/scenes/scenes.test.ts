import { randomUUID } from 'node:crypto';

import {
  buildLightState,
  buildRecords,
  buildScene,
  buildSchedule,
} from '../../../../test/factories';
import { findEffect } from '../effects';
import {
  createPreloadedScenes,
  findActiveScene,
  findSchedulesUsingEffect,
  getGroupScenes,
} from '.';

const WHITE_STATE = buildLightState({ on: true, mode: 'white', kelvin: 2700, brightness: 80 });
const brightScene = buildScene({ groupId: 'porch', order: 2, state: WHITE_STATE });
const dimScene = buildScene({
  groupId: 'porch',
  order: 1,
  state: { ...WHITE_STATE, brightness: 10 },
});

it('preloads a white and two built-in effects', () => {
  const states = createPreloadedScenes(randomUUID).map(
    ({ state }) => findEffect(state.effectId, {})?.name ?? state.mode,
  );
  expect(states).toEqual(['white', 'Aurora', 'Candy Cane']);
});

it("lists a group's scenes by order", () => {
  const { scenes } = buildRecords({
    scenes: [brightScene, buildScene({ groupId: 'patio' }), dimScene],
  });
  expect(getGroupScenes(scenes, 'porch')).toEqual([dimScene, brightScene]);
});

describe('findActiveScene', () => {
  it.each([
    ['ignores the fields of other modes', { r: 1 }, brightScene],
    ['prefers the scene with the same brightness', { brightness: 10 }, dimScene],
    ['keeps a dimmed scene active', { brightness: 55 }, brightScene],
    ['finds none for another white', { kelvin: 4000 }, null],
    ['finds none while off', { on: false }, null],
  ])('%s', (_name, change, expected) => {
    expect(findActiveScene([brightScene, dimScene], { ...WHITE_STATE, ...change })).toBe(expected);
  });
});

it('finds the schedules that play an effect directly or through a scene', () => {
  const state = buildLightState({ mode: 'effect', effectId: 'party' });
  const scene = buildScene({ state });
  const expected = [
    buildSchedule({ action: state }),
    buildSchedule({ action: { sceneId: scene.id } }),
  ];
  const others = [
    buildSchedule({ action: WHITE_STATE }),
    buildSchedule({ action: state, isRemovalPending: true }),
  ];
  const records = buildRecords({ scenes: [scene], schedules: [...expected, ...others] });
  expect(findSchedulesUsingEffect(records, 'party')).toEqual(expected);
});
