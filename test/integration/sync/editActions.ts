import type { TableName } from '@eavelight/api';

import type { RecordEdit } from '../../../app/src/sync';
import { buildEffectWrite, buildSceneCreate, buildScheduleWrite } from '../../factories';
import type { TestPhone } from '../../support/testPhone';
import type { History } from './history';

/** Large enough that a few steps pass half of a lease. */
const SEQUENCE_BLOCK_SIZE = 100_000;
const HALF_LEASE_SIZE = 2 ** 17;

export interface ActionContext {
  phone: TestPhone;
  history: History;
  /** A random natural number that selects records and values. */
  choice: number;
  /** Unique among the steps. */
  name: string;
}

function selectId({ phone, choice }: ActionContext, tableName: TableName): string | undefined {
  const ids = Object.keys(phone.records[tableName]);
  return ids[choice % ids.length];
}

async function writeField(
  context: ActionContext,
  tableName: TableName,
  valuesByField: Record<string, unknown>,
  createEdit: (id: string, changes: object) => RecordEdit,
) {
  const { phone, history, choice } = context;
  const id = selectId(context, tableName);
  const candidates = Object.entries(valuesByField);
  const [field, value] = candidates[(choice >> 4) % candidates.length];
  if (!id) return;
  const submission = phone.network.submitEdit(createEdit(id, { [field]: value }));
  await history.recordWrite({ phone, tableName, id, field, value }, submission);
}

async function addDevice(context: ActionContext) {
  const { phone, history, choice, name } = context;
  const groupIds = [selectId(context, 'groups')].filter(Boolean);
  const { id, deviceKey, meshAddress, elementCount } = await phone.addDevice({
    name,
    groupIds,
    elementCount: 1 + (choice % 255),
  });
  history.creations.push({ tableName: 'devices', id });
  history.deviceKeys[id] = deviceKey;
  history.ranges.push({ space: 'unicast', start: meshAddress, end: meshAddress + elementCount });
}

function updateDevice(context: ActionContext) {
  const { choice, name } = context;
  const values = { name, pixelCount: 1 + (choice % 1_000) };
  return writeField(context, 'devices', values, (id, changes) => ({
    kind: 'updateDevices',
    devices: [{ id, ...changes }],
  }));
}

function saveConfiguration(context: ActionContext) {
  const { phone, name } = context;
  const acknowledgedAt = new Date().toISOString();
  return writeField(context, 'configurations', { scheduleTable: name }, (id, changes) => ({
    kind: 'saveConfigurations',
    configurations: [{ ...phone.records.configurations[id], ...changes, acknowledgedAt }],
  }));
}

async function createGroup({ phone, history, name }: ActionContext) {
  const id = await phone.network.createGroup({ name });
  const start = phone.records.groups[id].meshGroupAddress;
  history.creations.push({ tableName: 'groups', id });
  history.ranges.push({ space: 'group', start, end: start + 1 });
}

function renameGroup(context: ActionContext) {
  return writeField(context, 'groups', { name: context.name }, (groupId, changes) => ({
    kind: 'updateGroup',
    groupId,
    changes,
  }));
}

async function toggleMembership(context: ActionContext) {
  const { phone, history } = context;
  const [id, deviceId] = [selectId(context, 'groups'), selectId(context, 'devices')];
  if (!id || !deviceId) return;
  const isAdded = !phone.records.groups[id].deviceIds.includes(deviceId);
  const changes = isAdded ? { addDeviceIds: [deviceId] } : { removeDeviceIds: [deviceId] };
  await history.recordWrite(
    { phone, tableName: 'groups', id, field: `member:${deviceId}`, value: isAdded },
    phone.network.submitEdit(
      context.choice % 2 === 0
        ? { kind: 'updateGroup', groupId: id, changes }
        : { kind: 'updateGroups', groups: [{ id, ...changes }] },
    ),
  );
}

async function createScene(context: ActionContext) {
  const { phone, history, name } = context;
  const groupId = selectId(context, 'groups');
  const scene = buildSceneCreate({ name });
  if (!groupId) return;
  await phone.network.submitEdit({ kind: 'createScene', groupId, scene });
  history.creations.push({ tableName: 'scenes', id: scene.id, groupId });
}

function renameScene(context: ActionContext) {
  return writeField(context, 'scenes', { name: context.name }, (sceneId, changes) => ({
    kind: 'updateScene',
    sceneId,
    changes,
  }));
}

async function saveEffect(context: ActionContext) {
  const { phone, history, name } = context;
  const { id = phone.engine.createId(), version = 0 } =
    phone.records.effects[selectId(context, 'effects')] ?? {};
  const effect = buildEffectWrite({
    id,
    name,
    version: version + 1,
    updatedAt: new Date().toISOString(),
  });
  await phone.network.submitEdit({ kind: 'saveEffect', effect });
  history.creations.push({ tableName: 'effects', id });
  history.effectWrites.push(effect);
}

async function createSchedule(context: ActionContext) {
  const { phone, history, name } = context;
  const scene = phone.records.scenes[selectId(context, 'scenes')];
  if (!scene) return;
  const schedule = buildScheduleWrite({
    name,
    groupIds: [scene.groupId],
    action: { sceneId: scene.id },
  });
  await phone.network.submitEdit({ kind: 'saveSchedules', schedules: [schedule] });
  history.creations.push({ tableName: 'schedules', id: schedule.id, groupId: scene.groupId });
}

function updateSchedule(context: ActionContext) {
  const values = { name: context.name, priority: 1 + (context.choice % 9) };
  return writeField(context, 'schedules', values, (scheduleId, changes) => ({
    kind: 'updateSchedule',
    scheduleId,
    changes,
  }));
}

const DELETIONS: [TableName, (id: string) => RecordEdit][] = [
  ['devices', (id) => ({ kind: 'removeDevices', deviceIds: [id], isForced: true })],
  ['groups', (groupId) => ({ kind: 'deleteGroup', groupId })],
  ['scenes', (sceneId) => ({ kind: 'deleteScene', sceneId })],
  ['effects', (effectId) => ({ kind: 'deleteEffect', effectId })],
  ['schedules', (scheduleId) => ({ kind: 'deleteSchedule', scheduleId })],
];

async function deleteRecord(context: ActionContext) {
  const { phone, history, choice } = context;
  const [tableName, createEdit] = DELETIONS[(choice >> 4) % DELETIONS.length];
  const id = selectId(context, tableName);
  if (id) await history.recordDeletion(tableName, id, phone.network.submitEdit(createEdit(id)));
}

/** Follows the mesh stack's rule: persist a block before using it, and renew the lease at half. */
async function consumeSequenceNumbers({ phone: { network }, history }: ActionContext) {
  const { lease } = network.store.getState();
  if (!lease) return;
  const stored = JSON.parse((await network.loadSequenceState()) ?? '{}');
  const start = Math.max(lease.sequenceStart, stored.address === lease.address ? stored.end : 0);
  const end = Math.min(start + SEQUENCE_BLOCK_SIZE, lease.sequenceEnd);
  if (start < end) {
    await network.saveSequenceState(JSON.stringify({ address: lease.address, end }));
    history.ranges.push({ space: `sequence ${lease.address}`, start, end });
  }
  if (lease.sequenceEnd - end < HALF_LEASE_SIZE) {
    await network.requestLease({ ivIndex: lease.ivIndex, isRenewal: true });
  }
}

export const EDIT_ACTIONS = [
  addDevice,
  updateDevice,
  saveConfiguration,
  createGroup,
  renameGroup,
  toggleMembership,
  createScene,
  renameScene,
  saveEffect,
  createSchedule,
  updateSchedule,
  deleteRecord,
  consumeSequenceNumbers,
];
