import type { DeviceConfiguration } from '@eavelight/api';
import { DEFAULT_SCENE_CAPACITY, memoizeByIdentity, memoizeByKey } from '@eavelight/core';
import { z } from 'zod';

const MAX_CACHED_RECORD_COUNT = 2_000;

const tableRecordSchema = z.object({
  /** Identifies the acknowledged table; null for an empty one. */
  digest: z.string().nullable().default(null),
  /** Identifies the schedules of a write that has begun and is not acknowledged. */
  pendingDigest: z.string().nullable().default(null),
  /** Standard lights: the `pendingDigest` of the last unacknowledged multicast. */
  multicastDigest: z.string().nullable().default(null),
  /** Pixel lights: the CRC-32 of the rules table. */
  rulesChecksum: z.number().default(0),
  /** Standard lights: each Scheduler entry as hex, by index. */
  entries: z.array(z.string().nullable()).default([]),
  /** Standard lights: the digest of each stored state, by scene number. */
  sceneDigests: z.record(z.string(), z.string()).default({}),
  /** Standard lights: lowered when the light reports a full register. */
  sceneCapacity: z.number().default(DEFAULT_SCENE_CAPACITY),
  /** Standard lights: the time of the offset change that the light holds. */
  offsetChangeTime: z.number().nullable().default(null),
});

/** The contents of `DeviceConfiguration.scheduleTable`. */
export type TableRecord = z.infer<typeof tableRecordSchema>;

const EMPTY_TABLE_RECORD: TableRecord = tableRecordSchema.parse({});

/** Lights with the same table have the same text, and share its record. */
const parseTableRecord = memoizeByKey((text: string): TableRecord => {
  try {
    return tableRecordSchema.parse(JSON.parse(text));
  } catch {
    return { ...EMPTY_TABLE_RECORD, pendingDigest: 'unreadable' };
  }
}, MAX_CACHED_RECORD_COUNT);

/** An unreadable record counts as an interrupted write, so that the table is written again. */
export const getTableRecord = memoizeByIdentity(
  ({ scheduleTable }: DeviceConfiguration): TableRecord =>
    scheduleTable === null ? EMPTY_TABLE_RECORD : parseTableRecord(scheduleTable),
);
