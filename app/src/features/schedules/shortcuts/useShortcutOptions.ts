import type { NetworkRecords } from '@eavelight/api';
import type { ShortcutOptions } from '@eavelight/core';
import { useMemo, useState } from 'react';

import { useSyncEngine } from '../../../sync';
import { getDefaultGroups } from '../getDefaultGroups';

/** The options for core's shortcut builders, and the function that changes their groups. */
export function useShortcutOptions(records: NetworkRecords): {
  options: ShortcutOptions;
  setGroupIds: (groupIds: string[]) => void;
} {
  const engine = useSyncEngine();
  const [groupIds, setGroupIds] = useState(() => getDefaultGroups(records).map(({ id }) => id));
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
