import { z } from 'zod';

import type {
  Device,
  DeviceConfiguration,
  Effect,
  Gateway,
  Group,
  KeyRefresh,
  LightState,
  Network,
  Scene,
  Schedule,
  User,
} from './generated/schema';

export const lightStateSchema = z.object({
  on: z.boolean(),
  brightness: z.number(),
  mode: z.enum(['color', 'white', 'effect']),
  r: z.number(),
  g: z.number(),
  b: z.number(),
  kelvin: z.number(),
  effectId: z.string().nullable(),
  fanSpeed: z.number(),
}) satisfies z.ZodType<LightState>;

const deviceSchema = z.object({
  id: z.string(),
  networkId: z.string(),
  meshAddress: z.number(),
  name: z.string(),
  kind: z.enum(['light', 'fan', 'other']),
  capabilities: z.array(z.enum(['rgb', 'cct', 'dim', 'speed'])),
  firmware: z.string(),
  lastSeenAt: z.string().nullable(),
  state: z.enum(['unprovisioned', 'provisioning', 'online', 'offline', 'failed']),
  uuid: z.string(),
  elementCount: z.number(),
  compositionData: z.string().nullable(),
  replayListSize: z.number().nullable(),
  pixelCount: z.number().nullable(),
  isReversed: z.boolean(),
  scheduleSupport: z.enum(['rules', 'scheduler', 'none']),
  isRemovalPending: z.boolean(),
  createdAt: z.string(),
}) satisfies z.ZodType<Device>;

const configurationSchema = z.object({
  id: z.string(),
  acknowledgedAt: z.string(),
  controllerId: z.string().nullable(),
  keyGeneration: z.number(),
  keyPhase: z.literal([0, 1, 2]),
  completedSteps: z.array(z.string()),
  isSetUp: z.boolean(),
  groupAddresses: z.array(z.number()),
  rejectedGroupAddresses: z.array(z.number()),
  scheduleFingerprints: z.array(z.string()),
  scheduleValidUntil: z.string().nullable(),
  scheduleFailureCount: z.number(),
  scheduleTable: z.string().nullable(),
}) satisfies z.ZodType<DeviceConfiguration>;

const groupSchema = z.object({
  id: z.string(),
  networkId: z.string(),
  name: z.string(),
  meshGroupAddress: z.number(),
  kind: z.enum(['group', 'zone']),
  deviceIds: z.array(z.string()),
  groupIds: z.array(z.string()),
  createdAt: z.string(),
}) satisfies z.ZodType<Group>;

const sceneSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  name: z.string(),
  builtIn: z.boolean(),
  randomized: z.boolean(),
  state: lightStateSchema,
  order: z.number(),
}) satisfies z.ZodType<Scene>;

export const effectSchema = z.object({
  id: z.string(),
  networkId: z.string().nullable(),
  name: z.string(),
  pattern: z.enum(['static', 'fade', 'chase', 'twinkle', 'strobe', 'wave']),
  colors: z.array(z.string()),
  speed: z.number(),
  direction: z.enum(['forward', 'reverse']),
  onPixelCount: z.number(),
  offPixelCount: z.number(),
  version: z.number(),
  updatedAt: z.string(),
}) satisfies z.ZodType<Effect>;

const scheduleSchema = z.object({
  id: z.string(),
  networkId: z.string(),
  name: z.string(),
  groupIds: z.array(z.string()),
  action: z.union([lightStateSchema, z.object({ sceneId: z.string() })]),
  startKind: z.enum(['time', 'sunset', 'sunrise']),
  startTime: z.string(),
  offsetMin: z.number(),
  endKind: z.enum(['time', 'sunrise']),
  endTime: z.string().nullable(),
  repeat: z.enum(['daily', 'seasonal', 'yearly', 'holiday']),
  weekdays: z.number(),
  dateFrom: z.string().nullable(),
  dateTo: z.string().nullable(),
  holidayCode: z.string().nullable(),
  daysBefore: z.number(),
  daysAfter: z.number(),
  priority: z.number(),
  enabled: z.boolean(),
  syncState: z.enum(['pending', 'synced', 'failed']),
  isRemovalPending: z.boolean(),
  createdAt: z.string(),
}) satisfies z.ZodType<Schedule>;

export const SCHEMAS_BY_TABLE = {
  devices: deviceSchema,
  configurations: configurationSchema,
  groups: groupSchema,
  scenes: sceneSchema,
  effects: effectSchema,
  schedules: scheduleSchema,
};

const gatewaySchema = z.object({
  id: z.string(),
  name: z.string(),
  version: z.string(),
  isOnline: z.boolean(),
  isMeshConnected: z.boolean(),
  lastSeenAt: z.string().nullable(),
  createdAt: z.string(),
}) satisfies z.ZodType<Gateway>;

const keyRefreshSchema = z.object({
  phase: z.literal([1, 2, 3]),
  startedAt: z.string(),
  skippedDeviceIds: z.array(z.string()),
  isAnotherQueued: z.boolean(),
}) satisfies z.ZodType<KeyRefresh>;

export const networkSchema = z.object({
  id: z.string(),
  name: z.string(),
  ownerId: z.string(),
  meshNetKeyRef: z.string(),
  gatewayId: z.string().nullable(),
  latitude: z.number().nullable(),
  longitude: z.number().nullable(),
  timezone: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
  role: z.enum(['owner', 'installer', 'member']).nullable(),
  permissions: z.array(z.enum(['control', 'commission', 'manage'])),
  deviceCount: z.number(),
  revision: z.number(),
  keyVersion: z.number(),
  keyGeneration: z.number(),
  keyRefresh: keyRefreshSchema.nullable(),
  ivIndex: z.number(),
  photoVersion: z.string().nullable(),
  gateway: gatewaySchema.nullable(),
}) satisfies z.ZodType<Network>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  createdAt: z.string(),
  favoriteEffectIds: z.array(z.string()),
  notificationSettings: z.object({
    scheduleFailed: z.boolean(),
    scheduleExpiring: z.boolean(),
    gatewayOffline: z.boolean(),
    devicesOffline: z.boolean(),
    email: z.boolean(),
  }),
}) satisfies z.ZodType<User>;
