import type { NetworkRecords } from '@eavelight/api';
import {
  computeDigest,
  type EpochDay,
  getDeviceGroups,
  getRulesValidUntil,
  getScheduleCalendar,
  MAX_PIXEL_RULE_COUNT,
  type ScheduleSet,
} from '@eavelight/core';
import { UNASSIGNED_ADDRESS } from '@eavelight/mesh';

import { computeChecksum, encodeRulesTable, TableGet, TableStatus, writeTable } from '../../vendor';
import { requestFromDevice } from '../requestFromDevice';
import { buildRulesTable } from './buildRulesTable';
import type { DeviceTable, TableWrite, WriteResult } from './deviceTable';
import { getCachedTable } from './tableCache';

async function writeRules(write: TableWrite, bytes: Uint8Array): Promise<WriteResult> {
  const { context, device, signal, mode, record } = write;
  const tableId = 'schedules';
  const rulesChecksum = computeChecksum(bytes);
  if (mode === 'guardedExtension') {
    const { checksum } = await requestFromDevice(
      write,
      TableGet.encode({ tableId }),
      TableStatus,
      (status) => status.tableId === tableId,
    );
    if (checksum !== record.rulesChecksum && checksum !== rulesChecksum)
      return { kind: 'foreignTable' };
  }
  await writeTable(context.link, device.meshAddress, { tableId, bytes }, signal);
  return { kind: 'written', changes: { rulesChecksum } };
}

function createPixelTable(rulesBytes: Uint8Array, validUntil: number | null): DeviceTable {
  return {
    digest: rulesBytes.length > 0 ? computeDigest([computeChecksum(rulesBytes), validUntil]) : null,
    validUntil,
    rulesBytes,
    entries: [],
    scenes: [],
    writeToDevice: (write) => writeRules(write, rulesBytes),
  };
}

export const EMPTY_PIXEL_TABLE = createPixelTable(new Uint8Array(), null);

/** Returns null if `set` has more rules than the light holds. */
export function getPixelTable(
  records: NetworkRecords,
  set: ScheduleSet,
  deviceId: string,
  today: EpochDay,
): DeviceTable | null {
  const { network } = records;
  if (set.schedules.length > MAX_PIXEL_RULE_COUNT) return null;
  const deviceGroups = getDeviceGroups(records, deviceId);
  const layoutAddresses = set.schedules.map(
    ({ effect, groupIds }) =>
      (effect && deviceGroups.find(({ id }) => groupIds.includes(id)))?.meshGroupAddress ??
      UNASSIGNED_ADDRESS,
  );
  return getCachedTable(set, today, `rules ${layoutAddresses.join()}`, () =>
    createPixelTable(
      encodeRulesTable(buildRulesTable(set.schedules, layoutAddresses, network, today)),
      getRulesValidUntil(set, getScheduleCalendar(network), today),
    ),
  );
}
