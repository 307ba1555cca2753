import type { Device } from '@eavelight/api';
import { xor } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';

import { usePermission, useRecords } from '../../../sync';
import { setIdsSelected } from '../../groups/groupForm';

interface DeviceSelection {
  canSelect: boolean;
  /** Null outside selection mode. A selection outlasts a change of filter. */
  selectedIds: ReadonlySet<string> | null;
  startSelection: () => void;
  endSelection: () => void;
  toggleDevice: (device: Device) => void;
  setDevicesSelected: (deviceIds: readonly string[], isSelected: boolean) => void;
}

export function useDeviceSelection(): DeviceSelection {
  const canSelect = usePermission('commission');
  const devices = useRecords((records) => records.devices);
  const [deviceIds, setDeviceIds] = useState<readonly string[] | null>(null);
  const selectedIds = useMemo(
    () =>
      canSelect && deviceIds
        ? new Set(deviceIds.filter((id) => devices[id]?.isRemovalPending === false))
        : null,
    [canSelect, deviceIds, devices],
  );
  return {
    canSelect,
    selectedIds,
    startSelection: () => setDeviceIds([]),
    endSelection: () => setDeviceIds(null),
    toggleDevice: useCallback(
      ({ id }) => setDeviceIds((previousIds) => xor(previousIds ?? [], [id])),
      [],
    ),
    setDevicesSelected: (ids, isSelected) =>
      setDeviceIds(setIdsSelected(deviceIds ?? [], ids, isSelected)),
  };
}
