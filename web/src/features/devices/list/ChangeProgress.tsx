import type { ReactElement } from 'react';
import { IoTime } from 'react-icons/io5';

import { Banner, formatCount, formatNumber, ProgressBar } from '../../../components';
import { useRecords } from '../../../data';
import { describeDelivery } from '../bulkEditText';
import { useLastChanges } from '../useDeviceEdits';
import { isWaiting } from './deviceRows';
import { type DeviceList, LAST_CHANGE, NO_FILTERS } from './useDeviceList';

/** The progress of the last bulk change or, without one, the number of devices that are waiting. */
export function ChangeProgress({
  list: { allRows, filters, updateFilters },
}: {
  list: DeviceList;
}): ReactElement | null {
  const { network } = useRecords();
  const changedIds = useLastChanges((changes) => changes[network.id]);
  const rows = changedIds ? allRows.filter(({ id }) => changedIds.has(id)) : allRows;
  const waitingCount = rows.filter(isWaiting).length;
  if (!changedIds) {
    if (waitingCount === 0) return null;
    return (
      <Banner tone="info" icon={IoTime}>
        <b>{formatCount(waitingCount, 'device is', 'devices are')} waiting for changes.</b>{' '}
        {describeDelivery(network)}
      </Banner>
    );
  }

  function dismissResult(): void {
    useLastChanges.setState({ [network.id]: undefined });
    if (filters.status === LAST_CHANGE) updateFilters({ status: '' });
  }

  const rejectedCount = rows.filter(
    ({ changeStatus }) => changeStatus === 'subscriptionListFull',
  ).length;
  // A removed device has no row, and counts as applied.
  const appliedCount = changedIds.size - waitingCount - rejectedCount;
  const finalTone = rejectedCount > 0 ? 'warning' : 'success';
  return (
    <Banner
      tone={waitingCount > 0 ? 'info' : finalTone}
      icon={waitingCount > 0 ? IoTime : undefined}
      trailing={
        <div className="flex items-center gap-2 text-foreground">
          {waitingCount > 0 && (
            <div className="mr-1 w-28 max-xl:hidden">
              <ProgressBar label="Devices updated" value={appliedCount} maximum={changedIds.size} />
            </div>
          )}
          {rows.length > 0 && (
            <button
              type="button"
              className="chip"
              onClick={() => updateFilters({ ...NO_FILTERS, status: LAST_CHANGE })}
            >
              Show results
            </button>
          )}
          <button type="button" className="chip" onClick={dismissResult}>
            Dismiss
          </button>
        </div>
      }
    >
      <b>
        Saved. Applied on {formatNumber(appliedCount)} of {formatCount(changedIds.size, 'device')}.
      </b>{' '}
      {rejectedCount > 0 &&
        `${formatCount(rejectedCount, 'device has', 'devices have')} no room for more groups. `}
      {waitingCount > 0 && describeDelivery(network)}
    </Banner>
  );
}
