import { getNameListValues } from '@eavelight/core/text';
import { type ReactElement, useState } from 'react';

import { Banner, Dialog, SegmentedControl } from '../../components';
import { api, useNetworkMutation, useRecords } from '../../data';
import { describeDelivery, formatActionLabel } from './bulkEditText';
import { BULK_REQUEST_OPTIONS, type BulkDialogProps, useLastChanges } from './useDeviceEdits';

const MODE_LABELS = { reset: 'Reset, then remove', force: 'Remove without a reset' };

export function RemoveDialog({ devices, onClose }: BulkDialogProps): ReactElement {
  const { network } = useRecords();
  const [mode, setMode] = useState<keyof typeof MODE_LABELS>('reset');
  const deviceIds = devices.map(({ id }) => id);
  const mutation = useNetworkMutation(
    (networkId) =>
      api.removeDevices(networkId, { deviceIds, isForced: mode === 'force' }, BULK_REQUEST_OPTIONS),
    () => {
      useLastChanges.setState({ [network.id]: new Set(deviceIds) });
      onClose();
    },
  );
  const label = formatActionLabel('Remove', devices.length);
  return (
    <Dialog
      size="small"
      title={`${label}?`}
      mutation={mutation}
      submitLabel={label}
      submitVariant="danger"
      onSubmit={() => mutation.mutate()}
      onClose={onClose}
    >
      <p className="break-words">
        {getNameListValues(devices).names} will leave {network.name} and stop following its groups
        and schedules. Adding a device again takes a visit with the app.
      </p>
      <SegmentedControl
        label="How to remove"
        options={['reset', 'force']}
        value={mode}
        renderOption={(option) => MODE_LABELS[option]}
        onChange={setMode}
      />
      {mode === 'reset' ? (
        <Banner tone="info">{describeDelivery(network)}</Banner>
      ) : (
        <Banner tone="warning">
          Use this for devices that are broken or gone. One that still works keeps its schedules and
          its access to your lights until someone resets it by hand.
        </Banner>
      )}
    </Dialog>
  );
}
