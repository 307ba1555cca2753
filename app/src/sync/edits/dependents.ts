import type { LightState, SceneCreate, SceneUpdate, ScheduleUpdate } from '@eavelight/api';

import type { Edit } from './edit';

function getNewEffectIds({ effect }: Pick<SceneUpdate, 'effect'>): string[] {
  return effect?.version === 1 ? [effect.id] : [];
}

function getSceneIds(scene: SceneCreate): string[] {
  return [scene.id, ...getNewEffectIds(scene)];
}

/** The IDs of the records that do not exist if `edit` is rejected. */
export function getCreatedIds(edit: Edit): string[] {
  switch (edit.kind) {
    case 'createDevice':
      return [edit.device.id];
    case 'createGroup':
      return [edit.group.id, ...edit.group.scenes.flatMap(getSceneIds)];
    case 'createScene':
      return getSceneIds(edit.scene);
    case 'updateScene':
      return getNewEffectIds(edit.changes);
    case 'saveEffect':
      return getNewEffectIds(edit);
    case 'saveSchedules':
      return edit.schedules.map(({ id }) => id);
    default:
      return [];
  }
}

/**
 * Returns `edit` without its references to the records `missingIds`, so that the rest of a batch
 * survives, or null if nothing of it can succeed without them.
 */
export function removeReferences(edit: Edit, missingIds: ReadonlySet<string>): Edit | null {
  const exists = (id: string | null | undefined): boolean => !id || !missingIds.has(id);
  const hasEffect = (state?: LightState): boolean => exists(state?.effectId);
  const keepIf = (isValid: boolean): Edit | null => (isValid ? edit : null);
  const pruneSchedule = <T extends ScheduleUpdate>(schedule: T): T | null => {
    const { action } = schedule;
    const hasAction = action && 'sceneId' in action ? exists(action.sceneId) : hasEffect(action);
    const groupIds = schedule.groupIds?.filter(exists);
    return hasAction && groupIds?.length !== 0 ? { ...schedule, groupIds } : null;
  };

  switch (edit.kind) {
    case 'createDevice': {
      const { groupIds, replacesDeviceId } = edit.device;
      const device = {
        ...edit.device,
        groupIds: groupIds.filter(exists),
        replacesDeviceId: exists(replacesDeviceId) ? replacesDeviceId : null,
      };
      return { ...edit, device };
    }
    case 'updateDevices': {
      const devices = edit.devices.filter(({ id }) => exists(id));
      return devices.length > 0 ? { ...edit, devices } : null;
    }
    case 'removeDevices':
    case 'confirmDeviceReset': {
      const deviceIds = edit.deviceIds.filter(exists);
      return deviceIds.length > 0 ? { ...edit, deviceIds } : null;
    }
    case 'saveConfigurations': {
      const configurations = edit.configurations.filter(({ id }) => exists(id));
      return configurations.length > 0 ? { ...edit, configurations } : null;
    }
    case 'createGroup': {
      const deviceIds = edit.group.deviceIds.filter(exists);
      const groupIds = edit.group.groupIds.filter(exists);
      return { ...edit, group: { ...edit.group, deviceIds, groupIds } };
    }
    case 'updateGroup': {
      if (!exists(edit.groupId)) return null;
      const changes = {
        name: edit.changes.name,
        addDeviceIds: edit.changes.addDeviceIds?.filter(exists),
        removeDeviceIds: edit.changes.removeDeviceIds?.filter(exists),
        deviceOrder: edit.changes.deviceOrder?.filter(exists),
        addGroupIds: edit.changes.addGroupIds?.filter(exists),
        removeGroupIds: edit.changes.removeGroupIds?.filter(exists),
      };
      return { ...edit, changes };
    }
    case 'deleteGroup':
      return keepIf(exists(edit.groupId));
    case 'createScene':
      return keepIf(exists(edit.groupId) && hasEffect(edit.scene.state));
    case 'updateScene':
      return keepIf(exists(edit.sceneId) && hasEffect(edit.changes.state));
    case 'reorderScenes':
      return exists(edit.groupId) ? { ...edit, sceneIds: edit.sceneIds.filter(exists) } : null;
    case 'deleteScene':
      return keepIf(exists(edit.sceneId));
    case 'deleteEffect':
      return keepIf(exists(edit.effectId));
    case 'saveSchedules': {
      const schedules = edit.schedules.map(pruneSchedule);
      return schedules.every((schedule) => schedule !== null) ? { ...edit, schedules } : null;
    }
    case 'updateSchedule': {
      const changes = pruneSchedule(edit.changes);
      return changes && exists(edit.scheduleId) ? { ...edit, changes } : null;
    }
    case 'deleteSchedule':
      return keepIf(exists(edit.scheduleId));
    default:
      return edit;
  }
}
