import { getGroupDevices } from '@eavelight/core';
import { maxBy, sumBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useRecords } from '../../sync';
import { useLightGroups } from './useLightGroups';

/** The group with the most color bulbs, usually the roofline. Null if no group has a light. */
export function useMainGroupId(): string | null {
  const records = useRecords(({ devices, groups }) => ({ devices, groups }));
  const groupsAndZones = useLightGroups();
  return useMemo(() => {
    const lightGroups = groupsAndZones.filter(({ kind }) => kind === 'group');
    const mainGroup = maxBy(lightGroups, ({ id }) =>
      sumBy(
        getGroupDevices(records, id),
        (device) => device.pixelCount ?? Number(device.capabilities.includes('rgb')),
      ),
    );
    return mainGroup?.id ?? null;
  }, [groupsAndZones, records]);
}
