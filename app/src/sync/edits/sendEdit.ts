import { type ApiClient, sendControllerEdit } from '@eavelight/api';

import type { KeyStore } from '../keys/keyStore';
import type { QueuedEdit } from './edit';

/** The queue has outlived secure storage, as it does when a backup is restored to a new phone. */
export class KeyUnavailableError extends Error {
  readonly code = 'key_unavailable';

  constructor(recordId: string) {
    super(`Secure storage has no key for the record ${recordId}.`);
    this.name = 'KeyUnavailableError';
  }
}

interface UploadTarget {
  api: ApiClient;
  networkId: string;
  keyStore: KeyStore;
}

/** Sends the request for one queued edit. */
export async function sendEdit(
  { id, edit }: QueuedEdit,
  { api, networkId, keyStore }: UploadTarget,
): Promise<unknown> {
  const options = { idempotencyKey: id };
  switch (edit.kind) {
    case 'updateUser':
      return api.updateUser(edit.changes, options);
    case 'createNetwork': {
      const keys = keyStore.keys?.generations.find(({ generation }) => generation === 0);
      if (!keys) throw new KeyUnavailableError(networkId);
      const { kind, ...fields } = edit;
      const { netKey, appKey } = keys;
      return api.createNetwork({ id: networkId, ...fields, netKey, appKey }, options);
    }
    case 'updateNetwork':
      return api.updateNetwork(networkId, edit.changes, options);
    case 'createDevice': {
      const deviceKey = keyStore.getDeviceKey(edit.device.id);
      if (!deviceKey) throw new KeyUnavailableError(edit.device.id);
      return api.createDevices(networkId, { devices: [{ ...edit.device, deviceKey }] }, options);
    }
    case 'removeDevices': {
      const { deviceIds, isForced } = edit;
      return api.removeDevices(networkId, { deviceIds, isForced }, options);
    }
    case 'createGroup':
      return api.createGroup(networkId, edit.group, options);
    case 'updateGroup':
      return api.updateGroup(networkId, edit.groupId, edit.changes, options);
    case 'updateGroups':
      return api.updateGroups(networkId, { groups: edit.groups }, options);
    case 'deleteGroup':
      return api.deleteGroup(networkId, edit.groupId, options);
    case 'createScene':
      return api.createScene(networkId, edit.groupId, edit.scene, options);
    case 'updateScene':
      return api.updateScene(networkId, edit.sceneId, edit.changes, options);
    case 'reorderScenes':
      return api.reorderScenes(networkId, edit.groupId, { sceneIds: edit.sceneIds }, options);
    case 'deleteScene':
      return api.deleteScene(networkId, edit.sceneId, options);
    case 'saveEffect':
      return api.saveEffects(networkId, { effects: [edit.effect] }, options);
    case 'deleteEffect':
      return api.deleteEffect(networkId, edit.effectId, options);
    case 'saveSchedules':
      return api.saveSchedules(networkId, { schedules: edit.schedules }, options);
    case 'updateSchedule':
      return api.updateSchedule(networkId, edit.scheduleId, edit.changes, options);
    case 'deleteSchedule':
      return api.deleteSchedule(networkId, edit.scheduleId, options);
    case 'updateDevices':
    case 'confirmDeviceReset':
    case 'saveConfigurations':
    case 'reportScheduleSync':
      return sendControllerEdit(api, networkId, edit, options);
  }
}
