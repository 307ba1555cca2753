import type { Device, NetworkRecords } from '@eavelight/api';
import { getNameError } from '@eavelight/core/text';

import { type DeviceChange, isRegrouped, normalizeName, planDeviceChange } from '../deviceChanges';
import { createGroupResolver } from './groupResolver';
import type { CsvRow } from './parseDevicesCsv';

export interface RowError {
  rowNumber: number;
  message: string;
}

export interface ImportPlan {
  changes: (DeviceChange & Pick<CsvRow, 'rowNumber'>)[];
  errors: RowError[];
  unchangedCount: number;
}

const MAX_QUOTED_ID_LENGTH = 40;

/** Compares `rows` with the records. Devices that the file does not list stay as they are. */
export function planImport(
  records: Pick<NetworkRecords, 'devices' | 'groups'>,
  rows: readonly CsvRow[],
  createId: () => string,
): ImportPlan {
  const resolveGroups = createGroupResolver(records.groups, createId);
  const rowNumbersByDevice = new Map<Device, number>();

  /** Returns a change, null for no change, or an error message. */
  function planRow(row: CsvRow): DeviceChange | null | string {
    if (row.layoutError) return row.layoutError;
    if (row.deviceId === '')
      return 'The device ID is missing. New devices are added on site with the app.';
    const deviceId = normalizeName(row.deviceId).toLowerCase();
    const device = Object.hasOwn(records.devices, deviceId) ? records.devices[deviceId] : undefined;
    if (!device)
      return `No device in this network has the ID “${row.deviceId.slice(0, MAX_QUOTED_ID_LENGTH)}”.`;
    if (rowNumbersByDevice.has(device))
      return `“${device.name}” is already in row ${rowNumbersByDevice.get(device)}. List each device once.`;
    rowNumbersByDevice.set(device, row.rowNumber);

    const rowName = normalizeName(row.name ?? device.name);
    const name = rowName === normalizeName(device.name) ? device.name : rowName;
    const nameError = getNameError(name);
    if (nameError) return `The new name of “${device.name}” isn’t valid. ${nameError}`;
    const groups = row.groups === undefined ? undefined : resolveGroups(row.groups);
    if (typeof groups === 'string') return groups;
    const change = planDeviceChange(records, device, { name, groups });
    if (change && device.isRemovalPending && isRegrouped(change))
      return `“${device.name}” is being removed, so it can’t join a group.`;
    return change;
  }

  const plan: ImportPlan = { changes: [], errors: [], unchangedCount: 0 };
  for (const row of rows) {
    const result = planRow(row);
    if (result === null) plan.unchangedCount++;
    else if (typeof result === 'string')
      plan.errors.push({ rowNumber: row.rowNumber, message: result });
    else plan.changes.push({ ...result, rowNumber: row.rowNumber });
  }
  return plan;
}
