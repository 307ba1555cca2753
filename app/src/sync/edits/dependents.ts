import type {
  GroupUpdate,
  LightState,
  SceneCreate,
  SceneUpdate,
  ScheduleUpdate,
} from '@eavelight/api';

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
  const isReferenceValid = (id: string | null | undefined): boolean => !id || !missingIds.has(id);
  const hasEffect = (state?: LightState): boolean => isReferenceValid(state?.effectId);
  const getEditIfValid = (isValid: boolean): Edit | null => (isValid ? edit : null);
  const pruneDeviceIds = <T extends GroupUpdate>(changes: T): T => ({
    ...changes,
    addDeviceIds: changes.addDeviceIds?.filter(isReferenceValid),
    removeDeviceIds: changes.removeDeviceIds?.filter(isReferenceValid),
    deviceOrder: changes.deviceOrder?.filter(isReferenceValid),
  });
  const pruneSchedule = <T extends ScheduleUpdate>(schedule: T): T | null => {
    const { action } = schedule;
    const hasAction =
      action && 'sceneId' in action ? isReferenceValid(action.sceneId) : hasEffect(action);
    const groupIds = schedule.groupIds?.filter(isReferenceValid);
    return hasAction && groupIds?.length !== 0 ? { ...schedule, groupIds } : null;
  };

  switch (edit.kind) {
    case 'createDevice': {
      const { groupIds, replacesDeviceId } = edit.device;
      const device = {
        ...edit.device,
        groupIds: groupIds.filter(isReferenceValid),
        replacesDeviceId: isReferenceValid(replacesDeviceId) ? replacesDeviceId : null,
      };
      return { ...edit, device };
    }
    case 'updateDevices': {
      const devices = edit.devices.filter(({ id }) => isReferenceValid(id));
      return devices.length > 0 ? { ...edit, devices } : null;
    }
    case 'removeDevices':
    case 'confirmDeviceReset': {
      const deviceIds = edit.deviceIds.filter(isReferenceValid);
      return deviceIds.length > 0 ? { ...edit, deviceIds } : null;
    }
    case 'saveConfigurations': {
      const configurations = edit.configurations.filter(({ id }) => isReferenceValid(id));
      return configurations.length > 0 ? { ...edit, configurations } : null;
    }
    case 'createGroup': {
      const deviceIds = edit.group.deviceIds.filter(isReferenceValid);
      const groupIds = edit.group.groupIds.filter(isReferenceValid);
      return { ...edit, group: { ...edit.group, deviceIds, groupIds } };
    }
    case 'updateGroup': {
      if (!isReferenceValid(edit.groupId)) return null;
      const changes = {
        ...pruneDeviceIds(edit.changes),
        addGroupIds: edit.changes.addGroupIds?.filter(isReferenceValid),
        removeGroupIds: edit.changes.removeGroupIds?.filter(isReferenceValid),
      };
      return { ...edit, changes };
    }
    case 'updateGroups': {
      const groups = edit.groups.filter(({ id }) => isReferenceValid(id)).map(pruneDeviceIds);
      return groups.length > 0 ? { ...edit, groups } : null;
    }
    case 'deleteGroup':
      return getEditIfValid(isReferenceValid(edit.groupId));
    case 'createScene':
      return getEditIfValid(isReferenceValid(edit.groupId) && hasEffect(edit.scene.state));
    case 'updateScene':
      return getEditIfValid(isReferenceValid(edit.sceneId) && hasEffect(edit.changes.state));
    case 'reorderScenes':
      return isReferenceValid(edit.groupId)
        ? { ...edit, sceneIds: edit.sceneIds.filter(isReferenceValid) }
        : null;
    case 'deleteScene':
      return getEditIfValid(isReferenceValid(edit.sceneId));
    case 'deleteEffect':
      return getEditIfValid(isReferenceValid(edit.effectId));
    case 'saveSchedules': {
      const schedules = edit.schedules.map(pruneSchedule);
      return schedules.every((schedule) => schedule !== null) ? { ...edit, schedules } : null;
    }
    case 'updateSchedule': {
      const changes = pruneSchedule(edit.changes);
      return changes && isReferenceValid(edit.scheduleId) ? { ...edit, changes } : null;
    }
    case 'deleteSchedule':
      return getEditIfValid(isReferenceValid(edit.scheduleId));
    default:
      return edit;
  }
}
