import { EMPTY_FILTER, searchDevices } from '@eavelight/core';
import { useQuery } from '@tanstack/react-query';
import type { ColumnSort } from '@tanstack/react-table';
import { pickBy } from 'es-toolkit';
import { useDeferredValue, useMemo, useState } from 'react';
import { useSearchParams } from 'react-router';

import { getStatusQuery, useRecords } from '../../../data';
import { useLastChanges } from '../useDeviceEdits';
import { buildDeviceRow, type DeviceRow, sortDeviceRows } from './deviceRows';

/** The `status` that matches the devices of the last bulk change. */
export const LAST_CHANGE = 'lastChange';

/** An empty value matches every device. */
export type DeviceFilters = Record<'query' | 'status' | 'group' | 'type', string>;

export const NO_FILTERS: DeviceFilters = { query: '', status: '', group: '', type: '' };

export interface DeviceList {
  filters: DeviceFilters;
  updateFilters: (changes: Partial<DeviceFilters>) => void;
  allRows: readonly DeviceRow[];
  /** The matches of the other filters, for each value of `status`. */
  rowsByStatus: ReadonlyMap<string, readonly DeviceRow[]>;
  matches: readonly DeviceRow[];
}

function indexByStatus(
  rows: DeviceRow[],
  lastChangeIds: ReadonlySet<string> | undefined,
): Map<string, DeviceRow[]> {
  const rowsByStatus = new Map([['', rows]]);
  function addRow(status: string, row: DeviceRow): void {
    if (!rowsByStatus.has(status)) rowsByStatus.set(status, []);
    rowsByStatus.get(status)?.push(row);
  }
  for (const row of rows) {
    addRow(row.state, row);
    addRow(row.changeStatus, row);
    if (lastChangeIds?.has(row.id)) addRow(LAST_CHANGE, row);
  }
  return rowsByStatus;
}

/** All but the search text are in the URL, so that a filtered table can be linked to. */
function useFilters(): Pick<DeviceList, 'filters' | 'updateFilters'> {
  const [searchParams, setSearchParams] = useSearchParams();
  const [query, setQuery] = useState('');
  const urlFilters = Object.fromEntries(searchParams);
  return {
    filters: { ...NO_FILTERS, ...urlFilters, query },
    updateFilters: ({ query: changedQuery, ...changes }) => {
      if (changedQuery !== undefined) setQuery(changedQuery);
      if (Object.keys(changes).length === 0) return;
      setSearchParams(pickBy({ ...urlFilters, ...changes }, Boolean), { replace: true });
    },
  };
}

export function useDeviceList(sort: ColumnSort): DeviceList {
  const records = useRecords();
  const { devices, groups, network } = records;
  const health = useQuery(getStatusQuery(network.id)).data?.health;
  const lastChangeIds = useLastChanges((changes) => changes[network.id]);
  const { filters, updateFilters } = useFilters();
  const { status, group, type } = filters;
  const query = useDeferredValue(filters.query);

  const allRows = useMemo(
    () =>
      searchDevices(records, EMPTY_FILTER).map((device) =>
        buildDeviceRow(records, device, health?.get(device.id)),
      ),
    [records, health],
  );
  const matchingDevices = useMemo(() => {
    const deviceWithId = devices[query.trim().toLowerCase()];
    return new Set(
      deviceWithId?.id
        ? [deviceWithId]
        : searchDevices({ devices, groups }, { query, groupId: group || null }),
    );
  }, [devices, groups, query, group]);
  const rowsByStatus = useMemo(
    () =>
      indexByStatus(
        allRows.filter(
          (row) => matchingDevices.has(row.device) && (type === '' || row.type === type),
        ),
        lastChangeIds,
      ),
    [allRows, matchingDevices, type, lastChangeIds],
  );
  const matches = useMemo(
    () => sortDeviceRows(rowsByStatus.get(status) ?? [], sort),
    [rowsByStatus, status, sort],
  );
  return { filters, updateFilters, allRows, rowsByStatus, matches };
}
