import { type EpochDay, memoizeByIdentity, type ScheduleSet } from '@eavelight/core';

import type { DeviceTable } from './deviceTable';

const getCache = memoizeByIdentity((_set: ScheduleSet) => ({
  day: NaN,
  tables: new Map<string, DeviceTable>(),
}));

/** Builds a table once a day for all devices with the same `set` and `variantKey`. */
export function getCachedTable(
  set: ScheduleSet,
  today: EpochDay,
  variantKey: string,
  buildTable: () => DeviceTable,
): DeviceTable {
  const cache = getCache(set);
  if (cache.day !== today) Object.assign(cache, { day: today, tables: new Map() });
  const table = cache.tables.get(variantKey) ?? buildTable();
  cache.tables.set(variantKey, table);
  return table;
}
