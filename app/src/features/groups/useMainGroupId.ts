import { getGroupCapabilities, getGroupDevices, sortByName } from '@eavelight/core';
import { maxBy, sumBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useRecords } from '../../sync';

/** The group with the most color bulbs, usually the roofline. Null if no group has a light. */
export function useMainGroupId(): string | null {
  const records = useRecords(({ devices, groups }) => ({ devices, groups }));
  return useMemo(() => {
    const lightGroups = sortByName(Object.values(records.groups)).filter(
      ({ id, kind }) => kind === 'group' && getGroupCapabilities(getGroupDevices(records, id)).dim,
    );
    const mainGroup = maxBy(lightGroups, ({ id }) =>
      sumBy(
        getGroupDevices(records, id),
        (device) => device.pixelCount ?? Number(device.capabilities.includes('rgb')),
      ),
    );
    return mainGroup?.id ?? null;
  }, [records]);
}
