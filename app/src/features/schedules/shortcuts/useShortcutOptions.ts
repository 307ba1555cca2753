import type { NetworkRecords } from '@eavelight/api';
import {
  getGroupCapabilities,
  getGroupDevices,
  type ShortcutOptions,
  sortByName,
} from '@eavelight/core';
import { useMemo, useState } from 'react';

import { useSyncEngine } from '../../../sync';

/** Every group but those with a fan, which a schedule would start too. All if none remains. */
function getInitialGroupIds(records: NetworkRecords): string[] {
  const groupIds = sortByName(Object.values(records.groups))
    .filter(({ kind }) => kind === 'group')
    .map(({ id }) => id);
  const lightGroupIds = groupIds.filter(
    (id) => !getGroupCapabilities(getGroupDevices(records, id)).speed,
  );
  return lightGroupIds.length > 0 ? lightGroupIds : groupIds;
}

/** The options for core's shortcut builders, and the function that changes their groups. */
export function useShortcutOptions(records: NetworkRecords): {
  options: ShortcutOptions;
  setGroupIds: (groupIds: string[]) => void;
} {
  const engine = useSyncEngine();
  const [groupIds, setGroupIds] = useState(() => getInitialGroupIds(records));
  const [now] = useState(Date.now);
  const options = useMemo(
    () => ({
      groupIds: groupIds.filter((id) => id in records.groups),
      createId: () => engine.createId(),
      now,
    }),
    [groupIds, records.groups, engine, now],
  );
  return { options, setGroupIds };
}
