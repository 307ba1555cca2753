import type { CommandTarget } from '@eavelight/api';
import { getAffectedKinds } from '@eavelight/controller';
import { BUILT_IN_EFFECTS, createEffectChange, getTargetDevices } from '@eavelight/core';

import { buildLightState } from '../../factories';
import { CONTROLLER_NAMES, type Scenario } from './scenario';
import { advanceUntil } from '../fakeTime';

const HOUR_MS = 3_600_000;
const GROUP_NAMES = ['Roofline', 'Back', 'Porch'];

function pickAppearance(scenario: Scenario) {
  const effect = scenario.pickItem(BUILT_IN_EFFECTS);
  const brightness = scenario.pickItem([30, 60, 100]);
  const appearance = scenario.pickItem([
    { mode: 'color', r: 255, g: scenario.pickItem([0, 120, 255]), b: 0 },
    { mode: 'color', r: 0, g: scenario.pickItem([0, 120, 255]), b: 255 },
    { mode: 'white', kelvin: scenario.pickItem([2700, 4000, 6000]) },
    createEffectChange(effect.id, effect),
  ] as const);
  return { ...appearance, on: true, brightness };
}

function pickTarget(scenario: Scenario): [string, CommandTarget] {
  const { id, name } = scenario.pickItem(scenario.getDevices());
  return scenario.pickItem<[string, CommandTarget]>([
    ['all lights', { kind: 'network' }],
    [name, { kind: 'device', id }],
    ...[...GROUP_NAMES, 'House'].map((each): [string, CommandTarget] => [
      each,
      scenario.network.getTarget(each),
    ]),
  ]);
}

async function sendCommand(scenario: Scenario) {
  const { network } = scenario;
  const [name, target] = pickTarget(scenario);
  const change = scenario.pickItem([
    pickAppearance(scenario),
    pickAppearance(scenario),
    { on: false },
    { on: false },
    { on: true },
  ]);
  scenario.logAction(`set ${name} to ${JSON.stringify(change)}`);
  if (!scenario.sendCommand({ kind: 'setState', target, change, isFinal: true })) return;
  for (const { id, kind, uuid } of getTargetDevices(network.backend.records, target)) {
    if (!getAffectedKinds(change).includes(kind === 'fan' ? 'fan' : 'light')) continue;
    const time = network.simulator.getTime();
    scenario.commandedPower.set(id, { isOn: change.on, time, sentAt: performance.now() });
    if (scenario.hasLoss || !network.simulator.getDevice(uuid).isPowered)
      scenario.unconfirmedIds.add(id);
    else scenario.unconfirmedIds.delete(id);
  }
  // Simultaneous commands of two controllers have no defined order.
  await jest.advanceTimersByTimeAsync(1_500);
}

async function resumeSchedule(scenario: Scenario) {
  const [name, target] = pickTarget(scenario);
  scenario.logAction(`resume the schedule of ${name}`);
  scenario.sendCommand({ kind: 'resumeSchedule', target });
  for (const { id } of getTargetDevices(scenario.network.backend.records, target)) {
    scenario.commandedPower.delete(id);
    if (scenario.hasLoss) scenario.unconfirmedIds.add(id);
  }
  await jest.advanceTimersByTimeAsync(5_000);
}

function addSchedule(scenario: Scenario) {
  const groupName = scenario.pickItem([...GROUP_NAMES, 'House']);
  const fields = {
    id: `${String(scenario.log.length).padStart(8, '0')}-0000-4000-8000-000000000000`,
    createdAt: new Date(scenario.network.simulator.getTime()).toISOString(),
    action: buildLightState(pickAppearance(scenario)),
    priority: scenario.random.getInteger(4, 6),
    endTime: scenario.pickItem(['21:00', '23:00', '02:00']),
    ...scenario.pickItem([
      { startTime: '11:00' },
      { startTime: '19:00' },
      { startKind: 'sunset', offsetMin: 15 },
    ]),
    ...scenario.pickItem([{}, {}, { repeat: 'seasonal', dateFrom: '01-17', dateTo: '01-24' }]),
  };
  scenario.logAction(`schedule ${groupName}: ${JSON.stringify(fields)}`);
  scenario.network.addSchedule({ ...fields, groupIds: [scenario.network.getGroup(groupName).id] });
  scenario.hasEdit = true;
}

function editSchedule(scenario: Scenario) {
  const { backend } = scenario.network;
  const schedules = Object.values(backend.records.schedules).filter(
    (each) => !each.isRemovalPending,
  );
  if (schedules.length === 0) return addSchedule(scenario);
  const { id: scheduleId, enabled } = scenario.pickItem(schedules);
  const changes = scenario.pickItem([
    { action: buildLightState(pickAppearance(scenario)) },
    { endTime: scenario.pickItem(['20:00', '22:00']) },
    { enabled: !enabled },
    null,
  ]);
  scenario.logAction(`change schedule ${scheduleId} to ${JSON.stringify(changes)}`);
  if (changes) scenario.network.updateSchedule(scheduleId, changes);
  else backend.applyEdit({ kind: 'deleteSchedule', scheduleId });
  scenario.hasEdit = true;
}

function regroupDevice(scenario: Scenario) {
  const group = scenario.network.getGroup(scenario.pickItem(GROUP_NAMES));
  const { id, name } = scenario.pickItem(scenario.getDevices());
  const field = group.deviceIds.includes(id) ? 'removeDeviceIds' : 'addDeviceIds';
  scenario.logAction(`${field} ${name} of ${group.name}`);
  scenario.network.backend.applyEdit({
    kind: 'updateGroup',
    groupId: group.id,
    changes: { [field]: [id] },
  });
  scenario.hasEdit = true;
}

/** Continues while the new light is being configured. */
async function commissionLight(scenario: Scenario) {
  const commissioner = scenario.controllers.get('phone')?.commissioner;
  if (!commissioner) return;
  const uuid = scenario.network.simulator.addDevice({
    type: scenario.pickItem(['colorWhite', 'pixel']),
    maxConnectionCount: 1,
  });
  const name = `N${scenario.getDevices().length}`;
  const group = scenario.network.getGroup(scenario.pickItem(GROUP_NAMES));
  scenario.logAction(`commission ${name} into ${group.name}`);
  void commissioner.start([{ uuid, name, groupIds: [group.id] }]);
  await advanceUntil(() =>
    commissioner.store
      .getState()
      .jobs.every(({ stage }) => stage !== 'waiting' && stage !== 'provisioning'),
  );
  scenario.hasEdit = true;
}

/** Stops shortly before an hour, so that the next actions coincide with transitions. */
export function advanceClock(scenario: Scenario): void {
  const { simulator } = scenario.network;
  const hour = Math.ceil(simulator.getTime() / HOUR_MS) + scenario.random.getInteger(1, 30);
  simulator.setTime(hour * HOUR_MS - scenario.random.getInteger(0, 30_000));
  scenario.logAction('advance the clock');
}

function togglePower(scenario: Scenario) {
  const { id, name } = scenario.pickItem(scenario.getDevices());
  const isPowered = !scenario.network.getNode(name).isPowered;
  scenario.logAction(`set the supply of ${name} to ${isPowered}`);
  scenario.network.setPower(name, isPowered);
  scenario.interruptCommands();
  scenario.commandedPower.delete(id);
}

async function cutAllPower(scenario: Scenario) {
  scenario.logAction('cut the power of the house');
  scenario.interruptCommands();
  scenario.commandedPower.clear();
  for (const isPowered of [false, true]) {
    for (const { name } of scenario.getDevices()) scenario.network.setPower(name, isPowered);
    await jest.advanceTimersByTimeAsync(scenario.random.getInteger(1_000, 15_000));
  }
}

function dropConnection(scenario: Scenario) {
  const name = scenario.pickItem(CONTROLLER_NAMES);
  scenario.logAction(`disconnect ${name}`);
  scenario.interruptCommands();
  scenario.network.simulator.disconnectCentral(name);
}

function driftClock(scenario: Scenario) {
  const { name, uuid } = scenario.pickItem(scenario.getDevices());
  const { time } = scenario.network.getNode(name);
  if (time === null) return;
  scenario.logAction(`set the clock of ${name} back`);
  scenario.network.simulator.setDeviceTime(uuid, time - 6_000);
}

async function toggleController(scenario: Scenario) {
  const name = scenario.pickItem(CONTROLLER_NAMES);
  scenario.logAction(`${scenario.controllers.has(name) ? 'stop' : 'start'} ${name}`);
  if (!scenario.controllers.has(name)) return scenario.startController(name);
  scenario.interruptCommands();
  await scenario.stopController(name);
  await jest.advanceTimersByTimeAsync(1_000);
}

function startKeyRefresh(scenario: Scenario) {
  if (scenario.network.backend.records.network.keyRefresh) return;
  scenario.logAction('start Key Refresh');
  scenario.network.backend.startKeyRefresh();
}

function startLoss(scenario: Scenario) {
  scenario.logAction('lose 20 % of PDUs');
  scenario.network.simulator.setLossRate(0.2);
  scenario.hasLoss = true;
  scenario.interruptCommands();
}

/** An action's frequency is its number of entries. */
export const ACTIONS: ((scenario: Scenario) => void | Promise<void>)[] = [
  ...Array.from({ length: 5 }, () => sendCommand),
  toggleController,
  toggleController,
  editSchedule,
  editSchedule,
  addSchedule,
  resumeSchedule,
  regroupDevice,
  commissionLight,
  togglePower,
  cutAllPower,
  dropConnection,
  driftClock,

  startKeyRefresh,
  startLoss,
];
