import type {
  Effect,
  EffectWrite,
  GroupCreate,
  GroupList,
  GroupMembershipUpdate,
  GroupUpdate,
  SceneCreate,
  SceneUpdate,
  Schedule,
  ScheduleSyncReport,
  ScheduleUpdate,
  ScheduleWrite,
} from '../generated/schema';
import { buildPath, type RequestOptions, type SendRequest } from '../sendRequest';

export interface LightingRoutes {
  listGroups(networkId: string, options?: RequestOptions): Promise<GroupList>;
  createGroup(networkId: string, data: GroupCreate, options?: RequestOptions): Promise<void>;
  updateGroup(
    networkId: string,
    groupId: string,
    data: GroupUpdate,
    options?: RequestOptions,
  ): Promise<void>;
  updateGroups(
    networkId: string,
    data: GroupMembershipUpdate,
    options?: RequestOptions,
  ): Promise<void>;
  deleteGroup(networkId: string, groupId: string, options?: RequestOptions): Promise<void>;
  createScene(
    networkId: string,
    groupId: string,
    data: SceneCreate,
    options?: RequestOptions,
  ): Promise<void>;
  reorderScenes(
    networkId: string,
    groupId: string,
    data: { sceneIds: string[] },
    options?: RequestOptions,
  ): Promise<void>;
  updateScene(
    networkId: string,
    sceneId: string,
    data: SceneUpdate,
    options?: RequestOptions,
  ): Promise<void>;
  deleteScene(networkId: string, sceneId: string, options?: RequestOptions): Promise<void>;
  listEffects(networkId: string, options?: RequestOptions): Promise<{ effects: Effect[] }>;
  saveEffects(
    networkId: string,
    data: { effects: EffectWrite[] },
    options?: RequestOptions,
  ): Promise<void>;
  deleteEffect(networkId: string, effectId: string, options?: RequestOptions): Promise<void>;
  listSchedules(networkId: string, options?: RequestOptions): Promise<{ schedules: Schedule[] }>;
  saveSchedules(
    networkId: string,
    data: { schedules: ScheduleWrite[] },
    options?: RequestOptions,
  ): Promise<void>;
  updateSchedule(
    networkId: string,
    scheduleId: string,
    data: ScheduleUpdate,
    options?: RequestOptions,
  ): Promise<void>;
  deleteSchedule(networkId: string, scheduleId: string, options?: RequestOptions): Promise<void>;
  reportScheduleSync(
    networkId: string,
    data: ScheduleSyncReport,
    options?: RequestOptions,
  ): Promise<void>;
}

export function createLightingRoutes(send: SendRequest): LightingRoutes {
  return {
    listGroups: (networkId, options) =>
      send('GET', buildPath`/networks/${networkId}/groups`, options),
    createGroup: (networkId, data, options) =>
      send('POST', buildPath`/networks/${networkId}/groups`, { data, ...options }),
    updateGroup: (networkId, groupId, data, options) =>
      send('PATCH', buildPath`/networks/${networkId}/groups/${groupId}`, { data, ...options }),
    updateGroups: (networkId, data, options) =>
      send('PATCH', buildPath`/networks/${networkId}/groups`, { data, ...options }),
    deleteGroup: (networkId, groupId, options) =>
      send('DELETE', buildPath`/networks/${networkId}/groups/${groupId}`, options),
    createScene: (networkId, groupId, data, options) =>
      send('POST', buildPath`/networks/${networkId}/groups/${groupId}/scenes`, {
        data,
        ...options,
      }),
    reorderScenes: (networkId, groupId, data, options) =>
      send('PUT', buildPath`/networks/${networkId}/groups/${groupId}/scene-order`, {
        data,
        ...options,
      }),
    updateScene: (networkId, sceneId, data, options) =>
      send('PATCH', buildPath`/networks/${networkId}/scenes/${sceneId}`, { data, ...options }),
    deleteScene: (networkId, sceneId, options) =>
      send('DELETE', buildPath`/networks/${networkId}/scenes/${sceneId}`, options),
    listEffects: (networkId, options) =>
      send('GET', buildPath`/networks/${networkId}/effects`, options),
    saveEffects: (networkId, data, options) =>
      send('PUT', buildPath`/networks/${networkId}/effects`, { data, ...options }),
    deleteEffect: (networkId, effectId, options) =>
      send('DELETE', buildPath`/networks/${networkId}/effects/${effectId}`, options),
    listSchedules: (networkId, options) =>
      send('GET', buildPath`/networks/${networkId}/schedules`, options),
    saveSchedules: (networkId, data, options) =>
      send('PUT', buildPath`/networks/${networkId}/schedules`, { data, ...options }),
    updateSchedule: (networkId, scheduleId, data, options) =>
      send('PATCH', buildPath`/networks/${networkId}/schedules/${scheduleId}`, {
        data,
        ...options,
      }),
    deleteSchedule: (networkId, scheduleId, options) =>
      send('DELETE', buildPath`/networks/${networkId}/schedules/${scheduleId}`, options),
    reportScheduleSync: (networkId, data, options) =>
      send('POST', buildPath`/networks/${networkId}/schedules/sync-states`, { data, ...options }),
  };
}
