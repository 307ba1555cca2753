import type { Device, LightState, NetworkRecords } from '@eavelight/api';

import { getSpreadColor } from '../effects';
import { type EpochDay, getLocalDay, getOffsetChanges, resolveLocalTime } from '../location';
import { getGroupDevices, memoizeByIdentity, memoizeByKey } from '../records';
import {
  type CompiledTable,
  compileSchedules,
  DEFAULT_SCENE_CAPACITY,
  getWindowEndDay,
} from './compiler';
import type { ScheduleCalendar } from './evaluator';
import { getSchedulePlan, type ResolvedSchedule, type ScheduleSet } from './plan';

/** The capacity of a pixel light's rules table. */
export const MAX_PIXEL_RULE_COUNT = 64;

/** What the editor says before saving. */
export interface StoragePreview {
  deviceCount: number;
  /** Devices that cannot store their schedules. */
  gatewayDeviceCount: number;
  /** There are such devices, and the network has no gateway. */
  needsGateway: boolean;
  /** Standard lights show each new scene briefly while they store it. */
  willFlash: boolean;
  /** A standard light has more scenes than it can hold, so it stores some when their dates near. */
  willFlashAgain: boolean;
  /** The earliest time until which a device is exact on its own; null if unlimited. */
  validUntil: number | null;
  /** The step to which standard lights round the sun times of later months, or null. */
  sunRoundingMinutes: number | null;
}

/** Several times the distinct sets of a network at its limits. */
const MAX_CACHED_TABLE_COUNT = 5_000;

const getTableCache = memoizeByIdentity((_calendar: ScheduleCalendar) =>
  memoizeByKey((_today: EpochDay) => new Map<string, CompiledTable | null>(), 1),
);

/** Unlike the set's identity, it survives a rename, a change of `syncState` and saving a draft. */
const getContentKey = memoizeByIdentity(({ schedules }: ScheduleSet) =>
  schedules.map(({ fingerprint, actionKey }) => `${fingerprint} ${actionKey}`).join(),
);

/** `compileSchedules`, evaluated once a day for each set. */
export function getCompiledTable(
  set: ScheduleSet,
  calendar: ScheduleCalendar,
  today: EpochDay,
  sceneCapacity = DEFAULT_SCENE_CAPACITY,
): CompiledTable | null {
  const tables = getTableCache(calendar)(today);
  const key = `${sceneCapacity} ${getContentKey(set)}`;
  if (!tables.has(key)) {
    if (tables.size >= MAX_CACHED_TABLE_COUNT) tables.clear();
    tables.set(key, compileSchedules(set.schedules, calendar, today, sceneCapacity));
  }
  return tables.get(key) ?? null;
}

/** When the holiday dates and offset changes in a pixel light's table end; null if it needs none. */
export function getRulesValidUntil(
  { schedules }: ScheduleSet,
  { zone }: ScheduleCalendar,
  today: EpochDay,
): number | null {
  if (schedules.length === 0) return null;
  const windowEnd = resolveLocalTime(zone, getWindowEndDay(today), 0);
  const hasHolidays = schedules.some(({ repeat }) => repeat === 'holiday');
  const hasOffsetChanges =
    getOffsetChanges(zone, resolveLocalTime(zone, today, 0), windowEnd).length > 0;
  return hasHolidays || hasOffsetChanges ? windowEnd : null;
}

const getColorLightIndexes = memoizeByIdentity((devices: readonly Device[]) => {
  const colorLights = devices.filter(
    ({ capabilities, pixelCount }) => pixelCount === null && capabilities.includes('rgb'),
  );
  return new Map(colorLights.map(({ id }, index) => [id, index]));
});

/** The steady state that a standard light stores: for an effect, its color of the spread palette. */
export function getStoredState(
  records: Pick<NetworkRecords, 'devices' | 'groups'>,
  { state, effect, groupIds }: ResolvedSchedule,
  deviceId: string,
): LightState {
  if (!effect) return state;
  const [lightIndex = 0] = groupIds.flatMap(
    (groupId) => getColorLightIndexes(getGroupDevices(records, groupId)).get(deviceId) ?? [],
  );
  return { ...state, ...getSpreadColor(effect, lightIndex), mode: 'color', effectId: null };
}

/** The scenes that a standard light needs in order to hold every action of the set. */
export const countScenes = memoizeByIdentity(
  ({ schedules }: ScheduleSet) =>
    new Set(schedules.flatMap(({ actionKey }) => actionKey ?? [])).size,
);

const hasNewAction = memoizeByIdentity((savedSet: ScheduleSet) => {
  const savedKeys = new Set(savedSet.schedules.map(({ actionKey }) => actionKey));
  return memoizeByIdentity((draftSet: ScheduleSet) =>
    draftSet.schedules.some(({ actionKey }) => actionKey !== null && !savedKeys.has(actionKey)),
  );
});

/** How the lights would hold `scheduleIds` of `draftRecords`, the result of `applyScheduleDrafts`. */
export function getStoragePreview(
  savedRecords: NetworkRecords,
  draftRecords: NetworkRecords,
  scheduleIds: readonly string[],
  now: number,
): StoragePreview {
  const savedPlan = getSchedulePlan(savedRecords);
  const { calendar, getDeviceSet } = getSchedulePlan(draftRecords);
  const today = getLocalDay(calendar.zone, now);
  const groupIds = new Set(scheduleIds.flatMap((id) => draftRecords.schedules[id]?.groupIds ?? []));
  const devices = new Set(
    [...groupIds].flatMap((groupId) => getGroupDevices(draftRecords, groupId)),
  );
  const getPixelValidUntil = memoizeByIdentity((set: ScheduleSet) =>
    getRulesValidUntil(set, calendar, today),
  );

  let gatewayDeviceCount = 0;
  let willFlash = false;
  let willFlashAgain = false;
  let validUntil = Infinity;
  let sunRoundingMinutes = 0;
  for (const { id, scheduleSupport } of devices) {
    const set = getDeviceSet(id);
    const table = scheduleSupport === 'scheduler' ? getCompiledTable(set, calendar, today) : null;
    if (table) {
      willFlash ||= hasNewAction(savedPlan.getDeviceSet(id))(set);
      willFlashAgain ||= countScenes(set) > DEFAULT_SCENE_CAPACITY;
      validUntil = Math.min(validUntil, table.validUntil ?? Infinity);
      sunRoundingMinutes = Math.max(sunRoundingMinutes, table.sunRoundingMinutes ?? 0);
    } else if (scheduleSupport === 'rules' && set.schedules.length <= MAX_PIXEL_RULE_COUNT) {
      validUntil = Math.min(validUntil, getPixelValidUntil(set) ?? Infinity);
    } else if (set.schedules.length > 0) {
      gatewayDeviceCount++;
    }
  }
  return {
    deviceCount: devices.size,
    gatewayDeviceCount,
    needsGateway: gatewayDeviceCount > 0 && draftRecords.network.gatewayId === null,
    willFlash,
    willFlashAgain,
    validUntil: Number.isFinite(validUntil) ? validUntil : null,
    sunRoundingMinutes: sunRoundingMinutes || null,
  };
}
