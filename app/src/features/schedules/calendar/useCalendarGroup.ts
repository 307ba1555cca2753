import type { Group, NetworkRecords } from '@eavelight/api';
import { getSchedulePlan, sortByName } from '@eavelight/core';
import { orderBy } from 'es-toolkit';
import { useMemo, useState } from 'react';

export interface CalendarGroupSelection {
  groups: Group[];
  /** Undefined in a network without groups. */
  group: Group | undefined;
  selectGroup: (groupId: string | null) => void;
}

/** Until the user selects a group, it is the one with the most schedules, then the most devices. */
export function useCalendarGroup(
  records: NetworkRecords,
  initialGroupId: string | null = null,
): CalendarGroupSelection {
  const [selectedGroupId, selectGroup] = useState(initialGroupId);
  const groups = useMemo(() => sortByName(Object.values(records.groups)), [records.groups]);
  const { getGroupSet } = getSchedulePlan(records);
  const group = useMemo(
    () =>
      groups.find(({ id }) => id === selectedGroupId) ??
      orderBy(
        groups,
        [({ id }) => getGroupSet(id).schedules.length, ({ deviceIds }) => deviceIds.length],
        ['desc', 'desc'],
      )[0],
    [groups, selectedGroupId, getGroupSet],
  );
  return { groups, group, selectGroup };
}
