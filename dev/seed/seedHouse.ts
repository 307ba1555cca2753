import { randomUUID } from 'node:crypto';

import {
  type ApiClient,
  applyChangePages,
  createEmptyRecords,
  type Effect,
  type EffectWrite,
  type LightState,
} from '@eavelight/api';
import {
  buildEveryEveningSchedule,
  buildHolidaySchedules,
  createEffectChange,
  DEFAULT_LIGHT_STATE,
  findEffect,
} from '@eavelight/core';

import type { SimulatorControl } from '../simulator/client';
import { HOUSE_PLAN } from './networkPlans';
import { type SeededNetwork, seedNetwork } from './seedNetwork';

const HOLIDAY_CODES = ['valentines_day', 'independence_day', 'halloween'] as const;

function buildEffect(fields: Pick<Effect, 'name' | 'pattern' | 'colors' | 'speed'>): EffectWrite {
  return {
    ...fields,
    id: randomUUID(),
    direction: 'forward',
    onPixelCount: 2,
    offPixelCount: 0,
    version: 1,
    updatedAt: new Date().toISOString(),
  };
}

function buildEffectState(effect: EffectWrite): LightState {
  return { ...DEFAULT_LIGHT_STATE, ...createEffectChange(effect.id, effect), brightness: 80 };
}

/** The house of `HOUSE_PLAN`, with custom effects, scenes and a year of schedules. */
export async function seedHouse(
  api: ApiClient,
  simulator: SimulatorControl,
  plan = HOUSE_PLAN,
): Promise<SeededNetwork> {
  const house = await seedNetwork(api, simulator, plan);
  const getGroupId = (name: string): string => house.getGroup(name).id;

  const gameDay = buildEffect({
    name: 'Game Day',
    pattern: 'chase',
    colors: ['#ff6a00', '#1238ff'],
    speed: 6,
  });
  const poolParty = buildEffect({
    name: 'Pool Party',
    pattern: 'fade',
    colors: ['#00e5ff', '#2563eb', '#ff4fa3'],
    speed: 4,
  });
  await api.saveEffects(house.id, { effects: [gameDay, poolParty] });
  for (const [groupName, effect] of [
    ['Roofline', gameDay],
    ['Patio', poolParty],
  ] as const) {
    await api.createScene(house.id, getGroupId(groupName), {
      id: randomUUID(),
      name: effect.name,
      builtIn: false,
      randomized: false,
      state: buildEffectState(effect),
    });
  }

  const page = await api.getChanges(house.id, {});
  const records = applyChangePages(createEmptyRecords(page.network), [page]);
  const options = { createId: randomUUID, now: Date.now() };
  const everyEvening = buildEveryEveningSchedule(records, 'Every evening', {
    ...options,
    groupIds: [getGroupId('Roofline'), getGroupId('Front Path')],
  });
  const groupIds = [getGroupId('Roofline')];
  await api.saveSchedules(house.id, {
    schedules: [
      everyEvening,
      {
        ...everyEvening,
        id: randomUUID(),
        name: 'Holiday season',
        groupIds,
        action: buildEffectState(findEffect('builtin-candy-cane', {})!),
        repeat: 'seasonal',
        dateFrom: '11-15',
        dateTo: '01-10',
        priority: everyEvening.priority + 1,
      },
      ...buildHolidaySchedules(records, HOLIDAY_CODES, { ...options, groupIds }),
    ],
  });
  await api.updateUser({ favoriteEffectIds: ['builtin-aurora', 'builtin-every-third-bulb'] });
  return house;
}
