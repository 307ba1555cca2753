import type { Group, NetworkRecords } from '@eavelight/api';
import { getSchedulePlan, sortByName } from '@eavelight/core';
import { maxBy } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { getDefaultGroups } from '../getDefaultGroups';

export interface CalendarGroupSelection {
  groups: Group[];
  /** Undefined in a network without groups. */
  group: Group | undefined;
  selectGroup: (groupId: string | null) => void;
}

/** Until the user selects a group, it is the one with the most schedules. */
export function useCalendarGroup(
  records: NetworkRecords,
  initialGroupId: string | null = null,
): CalendarGroupSelection {
  const [selectedGroupId, selectGroup] = useState(initialGroupId);
  const groups = useMemo(() => sortByName(Object.values(records.groups)), [records.groups]);
  const group = useMemo(
    () =>
      groups.find(({ id }) => id === selectedGroupId) ??
      maxBy(
        [...getDefaultGroups(records), ...groups],
        ({ id }) => getSchedulePlan(records).getGroupSet(id).schedules.length,
      ),
    [records, groups, selectedGroupId],
  );
  return { groups, group, selectGroup };
}
