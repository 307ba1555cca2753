import type { Group } from '@eavelight/api';
import { getGroupCapabilities, getGroupDevices, sortByName } from '@eavelight/core';
import { useMemo } from 'react';

import { useRecords } from '../../sync';

/** The groups and zones that have lights, sorted by name. */
export function useLightGroups(): readonly Group[] {
  const records = useRecords(({ devices, groups }) => ({ devices, groups }));
  return useMemo(
    () =>
      sortByName(Object.values(records.groups)).filter(
        ({ id }) => getGroupCapabilities(getGroupDevices(records, id)).dim,
      ),
    [records],
  );
}
