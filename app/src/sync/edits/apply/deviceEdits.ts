import type { Device, DeviceConfiguration, RecordsDraft } from '@eavelight/api';
import { union } from 'es-toolkit';

import type { EditOfKind } from '../edit';

type NewDevice = EditOfKind<'createDevice'>['device'];

function createInitialConfiguration(device: NewDevice): DeviceConfiguration {
  return {
    id: device.id,
    acknowledgedAt: new Date(0).toISOString(),
    controllerId: null,
    keyGeneration: device.keyGeneration,
    keyPhase: device.keyPhase,
    completedSteps: [],
    isSetUp: false,
    groupAddresses: [],
    rejectedGroupAddresses: [],
    scheduleFingerprints: [],
    scheduleValidUntil: null,
    scheduleFailureCount: 0,
    scheduleTable: null,
  };
}

function replaceDevice(draft: RecordsDraft, replaced: Device, device: NewDevice): void {
  const { name, pixelCount, isReversed } = replaced;
  draft.updateRecord('devices', device.id, { name, pixelCount, isReversed });
  for (const group of Object.values(draft.records.groups)) {
    if (!group.deviceIds.includes(replaced.id)) continue;
    const deviceIds = group.deviceIds.map((id) => (id === replaced.id ? device.id : id));
    draft.updateRecord('groups', group.id, { deviceIds });
  }
  // A device that returns with the same UUID has already been reset.
  removeDevices(draft, [replaced.id], replaced.uuid === device.uuid);
}

export function createDevice(draft: RecordsDraft, device: NewDevice, createdAt: string): void {
  if (device.id in draft.records.devices) return;
  draft.saveRecord('devices', {
    id: device.id,
    networkId: draft.networkId,
    uuid: device.uuid,
    name: device.name,
    meshAddress: device.meshAddress,
    elementCount: device.elementCount,
    kind: 'other',
    capabilities: [],
    firmware: '',
    lastSeenAt: null,
    state: 'provisioning',
    compositionData: null,
    replayListSize: null,
    pixelCount: null,
    isReversed: false,
    scheduleSupport: 'none',
    isRemovalPending: false,
    createdAt,
  });
  draft.saveRecord('configurations', createInitialConfiguration(device));
  const replaced = device.replacesDeviceId && draft.records.devices[device.replacesDeviceId];
  if (replaced) replaceDevice(draft, replaced, device);
  for (const groupId of device.groupIds) {
    const group = draft.records.groups[groupId];
    if (group?.kind !== 'group') continue;
    draft.updateRecord('groups', groupId, { deviceIds: union(group.deviceIds, [device.id]) });
  }
}

export function removeDevices(draft: RecordsDraft, ids: string[], isForced: boolean): void {
  const removedIds = new Set(ids);
  for (const group of Object.values(draft.records.groups)) {
    const deviceIds = group.deviceIds.filter((id) => !removedIds.has(id));
    if (deviceIds.length === group.deviceIds.length) continue;
    draft.updateRecord('groups', group.id, { deviceIds });
  }
  for (const id of ids) {
    if (isForced) draft.deleteDevice(id);
    else draft.updateRecord('devices', id, { isRemovalPending: true });
  }
}
