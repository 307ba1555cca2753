import { z } from 'zod';

import type { ChangePage, ControllerLease, NetworkKeys, NetworkStatus } from './generated/schema';
import type { NetworkRecords } from './networkRecords';
import { lightStateSchema, networkSchema, SCHEMAS_BY_TABLE } from './recordSchemas';

const { devices, configurations, groups, scenes, effects, schedules } = SCHEMAS_BY_TABLE;

export const networkRecordsSchema: z.ZodType<NetworkRecords> = z.object({
  network: networkSchema,
  devices: z.record(z.string(), devices),
  configurations: z.record(z.string(), configurations),
  groups: z.record(z.string(), groups),
  scenes: z.record(z.string(), scenes),
  effects: z.record(z.string(), effects),
  schedules: z.record(z.string(), schedules),
});

export const changePageSchema = z.object({
  network: networkSchema,
  devices: z.array(devices),
  configurations: z.array(configurations),
  groups: z.array(groups),
  scenes: z.array(scenes),
  effects: z.array(effects),
  schedules: z.array(schedules),
  tombstones: z.array(
    z.object({ kind: z.enum(['device', 'group', 'scene', 'effect', 'schedule']), id: z.string() }),
  ),
  cursor: z.string(),
  hasMore: z.boolean(),
}) satisfies z.ZodType<ChangePage>;

export const networkKeysSchema = z.object({
  keyVersion: z.number(),
  generations: z.array(
    z.object({ generation: z.number(), netKey: z.string(), appKey: z.string() }),
  ),
  deviceKeys: z.record(z.string(), z.string()),
}) satisfies z.ZodType<NetworkKeys>;

export const leaseSchema = z.object({
  address: z.number(),
  ivIndex: z.number(),
  sequenceStart: z.number(),
  sequenceEnd: z.number(),
}) satisfies z.ZodType<ControllerLease>;

export const networkStatusSchema = z.object({
  health: z.array(
    z.object({
      deviceIds: z.array(z.string()),
      state: devices.shape.state,
      observedAt: z.iso.datetime(),
    }),
  ),
  lightStates: z.array(
    z.object({
      deviceIds: z.array(z.string()),
      state: lightStateSchema,
      changedAt: z.iso.datetime(),
      isManual: z.boolean(),
    }),
  ),
}) satisfies z.ZodType<NetworkStatus>;
