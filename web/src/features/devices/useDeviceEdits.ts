import type { Device } from '@eavelight/api';
import type { UseMutationResult } from '@tanstack/react-query';
import { create } from 'zustand';

import { formatCount, showToast } from '../../components';
import {
  api,
  createId,
  subscribeToSessionChange,
  useNetworkMutation,
  useRecords,
} from '../../data';
import { buildBulkEdit, type DeviceChange, isRegrouped } from './deviceChanges';

export interface BulkDialogProps {
  /** The selected devices, in the table's order. */
  devices: readonly Device[];
  onClose: () => void;
}

/** A busy server can need longer than the default timeout to edit 32,000 devices. */
export const BULK_REQUEST_OPTIONS = { timeout: 60_000 };

/** The IDs of the devices that this tab last regrouped or removed, by network ID. */
export const useLastChanges = create<Record<string, ReadonlySet<string> | undefined>>(() => ({}));

subscribeToSessionChange(() => useLastChanges.setState({}, true));

/** Saves all of the changes or none. */
export function useSaveDeviceChanges(
  onSaved: () => void,
): UseMutationResult<void, Error, readonly DeviceChange[]> {
  const records = useRecords();
  return useNetworkMutation(
    (networkId, changes) =>
      api.bulkEditDevices(
        networkId,
        buildBulkEdit(records, changes, createId),
        BULK_REQUEST_OPTIONS,
      ),
    (changes) => {
      // Names are not stored on the devices, so a rename is complete once it is saved.
      if (changes.some(isRegrouped))
        useLastChanges.setState({ [records.network.id]: new Set(changes.map(({ id }) => id)) });
      else showToast(`Renamed ${formatCount(changes.length, 'device')}`);
      onSaved();
    },
  );
}
