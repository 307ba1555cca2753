import type { NetworkRecords } from '@eavelight/api';
import { format } from 'date-fns';

import { formatCount, showToast } from '../../../components';
import type { DeviceRow } from '../list/deviceRows';
import { formatDevicesCsv } from './formatDevicesCsv';

export function downloadDevicesCsv(records: NetworkRecords, rows: readonly DeviceRow[]): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([formatDevicesCsv(records, rows)], { type: 'text/csv' }),
  );
  link.download = `${records.network.name} devices ${format(Date.now(), 'yyyy-MM-dd')}.csv`;
  link.click();
  URL.revokeObjectURL(link.href);
  showToast(`Exported ${formatCount(rows.length, 'device')}`);
}
