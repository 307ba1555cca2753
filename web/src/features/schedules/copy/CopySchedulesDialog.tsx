import type { Schedule } from '@eavelight/api';
import { getNameListValues } from '@eavelight/core/text';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { IoCopyOutline } from 'react-icons/io5';

import { EmptyState, ErrorBanner, formatCount, NO_IDS } from '../../../components';
import { useCatalogs, useRecords } from '../../../data';
import { BatchDialog } from '../../targets/BatchDialog';
import { getGroupRows } from '../../targets/targetRows';
import { TargetTable } from '../../targets/TargetTable';
import { createBatchStore } from '../../targets/useBatch';
import { CopyPreview } from './CopyPreview';
import { copySchedules } from './copySchedules';

export function CopySchedulesDialog({
  schedules,
  onClose,
}: {
  schedules: readonly Schedule[];
  onClose: () => void;
}): ReactElement {
  const source = useRecords();
  const { catalogs, isPending, error } = useCatalogs();
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  const [store] = useState(createBatchStore);
  const rows = useMemo(() => catalogs.flatMap(getGroupRows), [catalogs]);
  const destinations = useMemo(
    () =>
      catalogs
        .map(({ network, groups }) => ({
          network,
          groupIds: groups.map(({ id }) => id).filter((id) => selectedIds.has(id)),
        }))
        .filter(({ groupIds }) => groupIds.length > 0),
    [catalogs, selectedIds],
  );
  const previewedDestinations = useDeferredValue(destinations);

  function changeSelection(ids: ReadonlySet<string>): void {
    setSelectedIds(ids);
    if (!store.getState().abortController) store.setState({ tasks: [], results: new Map() });
  }

  return (
    <BatchDialog
      size="large"
      title={`Copy ${formatCount(schedules.length, 'schedule')}`}
      subtitle={getNameListValues(schedules).names}
      store={store}
      targetCount={selectedIds.size}
      targetNoun="group"
      createTasks={() =>
        destinations.map((destination) => ({
          id: destination.network.id,
          networkId: destination.network.id,
          run: () => copySchedules(source, schedules, destination),
        }))
      }
      onClose={onClose}
    >
      <ErrorBanner error={error} />
      <div className="grid flex-1 gap-3 lg:grid-cols-2">
        <div className="flex min-w-0 flex-col gap-3">
          <TargetTable
            rows={rows}
            isLoading={isPending}
            selectedIds={selectedIds}
            onSelectionChange={changeSelection}
          />
        </div>
        <div
          tabIndex={0}
          className="flex min-h-64 flex-col gap-3 overflow-y-auto rounded-card [contain:size]"
        >
          {destinations.length === 0 && (
            <EmptyState
              icon={IoCopyOutline}
              title="Choose where to copy"
              message="Pick groups in any network. Overlaps with their schedules show up here before you copy."
            />
          )}
          {previewedDestinations.map((destination) => (
            <CopyPreview
              key={destination.network.id}
              schedules={schedules}
              destination={destination}
              store={store}
            />
          ))}
        </div>
      </div>
    </BatchDialog>
  );
}
