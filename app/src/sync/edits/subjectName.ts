import type { NetworkRecords } from '@eavelight/api';

import type { Edit } from './edit';

/** The name of the record that `edit` changes, or of the first one in a batch. */
export function getSubjectName(edit: Edit, records: NetworkRecords): string | undefined {
  switch (edit.kind) {
    case 'updateNetwork':
      return records.network.name;
    case 'createDevice':
      return edit.device.name;
    case 'updateDevices':
      return edit.devices[0] && records.devices[edit.devices[0].id]?.name;
    case 'removeDevices':
    case 'confirmDeviceReset':
      return edit.deviceIds[0] && records.devices[edit.deviceIds[0]]?.name;
    case 'createGroup':
      return edit.group.name;
    case 'updateGroup':
    case 'deleteGroup':
    case 'reorderScenes':
      return records.groups[edit.groupId]?.name;
    case 'updateGroups':
      return edit.groups[0] && records.groups[edit.groups[0].id]?.name;
    case 'createScene':
      return edit.scene.name;
    case 'updateScene':
    case 'deleteScene':
      return records.scenes[edit.sceneId]?.name;
    case 'saveEffect':
      return edit.effect.name;
    case 'deleteEffect':
      return records.effects[edit.effectId]?.name;
    case 'saveSchedules':
      return edit.schedules[0]?.name;
    case 'updateSchedule':
    case 'deleteSchedule':
      return records.schedules[edit.scheduleId]?.name;
    default:
      return undefined;
  }
}
