import type { NetworkRecords } from '@eavelight/api';
import { getDirectGroups } from '@eavelight/core';
import { i18n } from '@eavelight/core/text';
import Papa from 'papaparse';

import type { DeviceRow } from '../list/deviceRows';
import { escapeCell, formatNameList } from './cells';

const HEADER = ['Device ID', 'Name', 'Groups', 'Type', 'State', 'Last seen', 'Firmware'];

/** The byte order mark makes Excel read the file as UTF-8. */
export function formatDevicesCsv(records: NetworkRecords, rows: readonly DeviceRow[]): string {
  const stateLabels = i18n.t('devices:statuses', { returnObjects: true });
  const cells = rows.map(({ device, type, state, lastSeenAt }) => {
    const groupList = formatNameList(getDirectGroups(records, device.id).map(({ name }) => name));
    const status = device.isRemovalPending ? 'removalPending' : state;
    return [
      device.id,
      device.name,
      groupList,
      type,
      stateLabels[status],
      lastSeenAt ?? '',
      device.firmware,
    ].map(escapeCell);
  });
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([HEADER, ...cells])}\r\n`;
}
