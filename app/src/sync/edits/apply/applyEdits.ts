import {
  applyControllerEdit,
  mergeChanges,
  type NetworkRecords,
  RecordsDraft,
} from '@eavelight/api';

import type { QueuedEdit } from '../edit';
import { createDevice, removeDevices } from './deviceEdits';
import { deleteEffect, saveEffect } from './effectEdits';
import { createGroup, deleteGroup, updateGroup } from './groupEdits';
import { createScene, deleteScene, reorderScenes, updateScene } from './sceneEdits';
import { deleteSchedule, saveSchedule, updateSchedule } from './scheduleEdits';

type DatedEdit = Pick<QueuedEdit, 'edit' | 'createdAt'>;

function applyEdit(draft: RecordsDraft, { edit, createdAt }: DatedEdit): void {
  switch (edit.kind) {
    case 'updateNetwork':
      return draft.setNetwork(mergeChanges(draft.records.network, edit.changes));
    case 'createDevice':
      return createDevice(draft, edit.device, createdAt);
    case 'removeDevices':
      return removeDevices(draft, edit.deviceIds, edit.isForced);
    case 'createGroup':
      return createGroup(draft, edit.group, createdAt);
    case 'updateGroup':
      return updateGroup(draft, edit.groupId, edit.changes);
    case 'updateGroups':
      return edit.groups.forEach((changes) => updateGroup(draft, changes.id, changes));
    case 'deleteGroup':
      return deleteGroup(draft, edit.groupId);
    case 'createScene':
      return createScene(draft, edit.groupId, edit.scene);
    case 'updateScene':
      return updateScene(draft, edit.sceneId, edit.changes);
    case 'reorderScenes':
      return reorderScenes(draft, edit.groupId, edit.sceneIds);
    case 'deleteScene':
      return deleteScene(draft, edit.sceneId);
    case 'saveEffect':
      return saveEffect(draft, edit.effect);
    case 'deleteEffect':
      return deleteEffect(draft, edit.effectId);
    case 'saveSchedules':
      return edit.schedules.forEach((schedule) => saveSchedule(draft, schedule));
    case 'updateSchedule':
      return updateSchedule(draft, edit.scheduleId, edit.changes);
    case 'deleteSchedule':
      return deleteSchedule(draft, edit.scheduleId);
    case 'updateDevices':
    case 'confirmDeviceReset':
    case 'saveConfigurations':
    case 'reportScheduleSync':
      return applyControllerEdit(draft, edit);
    case 'createNetwork':
    case 'updateUser':
      return;
  }
}

/**
 * Predicts the server's records after `edits`. An edit whose response was lost may already be part
 * of `records`, so applying an edit twice must equal applying it once.
 */
export function applyEdits(records: NetworkRecords, edits: readonly DatedEdit[]): NetworkRecords {
  const draft = new RecordsDraft(records);
  for (const edit of edits) applyEdit(draft, edit);
  const { devices, network } = draft.records;
  if (devices !== records.devices) {
    const deviceCount = Object.values(devices).filter((device) => !device.isRemovalPending).length;
    draft.setNetwork({ ...network, deviceCount });
  }
  return draft.records;
}
