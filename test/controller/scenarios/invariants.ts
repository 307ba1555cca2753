import type { Device, LightState } from '@eavelight/api';
import {
  convertRgbToMeshHsl,
  DEFAULT_LIGHT_STATE,
  getDeviceSyncStatus,
  getExpectedGroupAddresses,
  getSchedulePlan,
  getStoredState,
  convertKelvinToRgb,
} from '@eavelight/core';
import { SceneStore, SceneStoreUnacknowledged } from '@eavelight/mesh';

import type { Scenario } from './scenario';

const HOUR_MS = 3_600_000;

function getExpectedOutput({ kind, capabilities, pixelCount }: Device, state: LightState) {
  if (!state.on) return { isOn: false };
  if (kind === 'fan') return { speed: state.fanSpeed };
  const { mode, brightness, kelvin } = state;
  if (mode === 'white' && capabilities.includes('cct')) return { mode, brightness, kelvin };
  if (!capabilities.includes('rgb')) return { brightness };
  if (mode === 'color') return { mode, ...convertRgbToMeshHsl(state, brightness) };
  if (mode === 'white') return convertRgbToMeshHsl(convertKelvinToRgb(kelvin), brightness);
  return pixelCount === null ? { isOn: true } : { mode };
}

function expectOutput({ network }: Scenario, device: Device, expected: object, source: string) {
  const label = `${device.name} according to ${source}`;
  expect({ [label]: network.getOutput(device.name) }).toMatchObject({ [label]: expected });
}

function storesSchedules(
  {
    network: {
      backend: { records },
    },
  }: Scenario,
  { id }: Device,
): boolean {
  return getSchedulePlan(records)
    .getDeviceSet(id)
    .schedules.every(({ fingerprint }) =>
      records.configurations[id].scheduleFingerprints.includes(fingerprint),
    );
}

/** Whether the screens say that no work is outstanding. */
export function isSynced(scenario: Scenario): boolean {
  const { records } = scenario.network.backend;
  return (
    records.network.keyRefresh === null &&
    scenario.getDevices().every(({ id }) => getDeviceSyncStatus(records, id) === 'applied') &&
    Object.keys(records.schedules).every(
      (id) =>
        !['pending', 'failed', 'removing', 'expired'].includes(
          scenario.network.getSyncStatus(id).kind,
        ),
    )
  );
}

export function expectDisplayedStates(scenario: Scenario): void {
  for (const [name, { controller }] of scenario.controllers) {
    for (const device of scenario.getDevices()) {
      const state = controller.status.getDisplayedState(device.id)?.state ?? DEFAULT_LIGHT_STATE;
      if (!scenario.unconfirmedIds.has(device.id))
        expectOutput(scenario, device, getExpectedOutput(device, state), name);
      else expectOutput(scenario, device, { isOn: state.on }, name);
    }
  }
}

/** Only a transition, an edit or a power cut may turn on a light that a user turned off. */
export function expectManualOffHeld(scenario: Scenario): void {
  const { backend, simulator } = scenario.network;
  for (const [deviceId, { isOn, time }] of scenario.commandedPower) {
    const { timeline } = getSchedulePlan(backend.records).getDeviceSet(deviceId);
    const transitionTime = timeline.findLastTransition(simulator.getTime())?.time ?? 0;
    if (isOn || scenario.unconfirmedIds.has(deviceId) || transitionTime > time - 60_000)
      scenario.commandedPower.delete(deviceId);
    else
      expectOutput(
        scenario,
        backend.records.devices[deviceId],
        { isOn: false },
        'its last command',
      );
  }
}

export function expectSubscriptions(scenario: Scenario): void {
  const { network } = scenario;
  for (const { id, name } of scenario.getDevices()) {
    expect(new Set(network.getNode(name).subscriptions)).toEqual(
      new Set(getExpectedGroupAddresses(network.backend.records, id)),
    );
  }
}

export function expectNoFlashWithoutEdit({ network, hasEdit }: Scenario, startTime: number): void {
  if (hasEdit) return;
  const stores = [SceneStore, SceneStoreUnacknowledged].flatMap(network.getMessages);
  expect(stores.filter(({ time }) => time >= startTime)).toEqual([]);
}

/** Controllers that have settled neither write records nor report failures. */
export async function expectIdle({ network, controllers }: Scenario): Promise<void> {
  const { records } = network.backend;
  await jest.advanceTimersByTimeAsync(30_000);
  expect(network.backend.records).toBe(records);
  for (const { controller } of controllers.values())
    expect(controller.store.getState().failedDeviceIds).toEqual([]);
}

/** With no controller, the lights run the schedules that count as synced. */
export function expectUnattendedDay(scenario: Scenario): void {
  const {
    backend: { records },
    simulator,
  } = scenario.network;
  const startTime = simulator.getTime();
  for (let hourCount = 1; hourCount <= 30; hourCount++) {
    // In January, 45 minutes past the hour is far from Denver's sunset.
    const time = (Math.floor(startTime / HOUR_MS) + hourCount + 0.75) * HOUR_MS;
    simulator.setTime(time);
    for (const device of scenario.getDevices()) {
      const { scheduleValidUntil } = records.configurations[device.id];
      const { timeline } = getSchedulePlan(records).getDeviceSet(device.id);
      const isStored = storesSchedules(scenario, device);
      const hasExpired = scheduleValidUntil !== null && Date.parse(scheduleValidUntil) <= time;
      if (!isStored || hasExpired || (timeline.findLastTransition(time)?.time ?? 0) <= startTime)
        continue;
      const schedule = timeline.getSegmentAt(time)?.occurrence.schedule;
      const state = !schedule
        ? DEFAULT_LIGHT_STATE
        : device.pixelCount === null
          ? getStoredState(records, schedule, device.id)
          : schedule.state;
      expectOutput(
        scenario,
        device,
        getExpectedOutput(device, state),
        `its schedules at ${new Date(time).toISOString()}`,
      );
    }
  }
}
