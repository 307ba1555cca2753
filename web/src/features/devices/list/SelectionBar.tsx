import type { ReactElement } from 'react';
import { IoLayersOutline, IoLockClosed, IoPencil, IoTrashOutline } from 'react-icons/io5';

import { Button, formatCount, formatNumber, NO_IDS } from '../../../components';
import { usePermission } from '../../../data';
import type { DeviceList } from './useDeviceList';

export type BulkAction = 'rename' | 'regroup' | 'remove';

interface SelectionBarProps {
  list: DeviceList;
  selectedCount: number;
  onSelectionChange: (ids: ReadonlySet<string>) => void;
  onAction: (action: BulkAction) => void;
}

export function SelectionBar({
  list: { matches, allRows },
  selectedCount,
  onSelectionChange,
  onAction,
}: SelectionBarProps): ReactElement {
  const canEdit = usePermission('commission');
  const canRemove = usePermission('manage');
  const hasSelection = selectedCount > 0;
  const isFiltered = matches.length < allRows.length;
  const matchText = `${isFiltered ? `${formatNumber(matches.length)} of ` : ''}${formatCount(allRows.length, 'device')}`;
  return (
    <div
      role="group"
      aria-label="Bulk actions"
      className="flex min-h-14 flex-wrap items-center gap-x-2 border-t border-track py-2 pl-4 pr-2"
    >
      <p role="status" className="text-secondary font-semibold">
        {hasSelection ? `${formatNumber(selectedCount)} selected` : matchText}
      </p>
      {canEdit ? (
        <>
          <div className="flex flex-1">
            {selectedCount < matches.length && (
              <Button
                variant="link"
                onClick={() => onSelectionChange(new Set(matches.map(({ id }) => id)))}
              >
                Select all {formatNumber(matches.length)}
              </Button>
            )}
            {hasSelection && (
              <Button variant="link" onClick={() => onSelectionChange(NO_IDS)}>
                Clear
              </Button>
            )}
          </div>
          <Button icon={IoPencil} disabled={!hasSelection} onClick={() => onAction('rename')}>
            Rename
          </Button>
          <Button
            icon={IoLayersOutline}
            disabled={!hasSelection}
            onClick={() => onAction('regroup')}
          >
            Regroup
          </Button>
          {canRemove && (
            <Button
              icon={IoTrashOutline}
              className="text-danger"
              disabled={!hasSelection}
              onClick={() => onAction('remove')}
            >
              Remove
            </Button>
          )}
        </>
      ) : (
        <p className="hint ml-auto flex items-center gap-2 pr-2">
          <IoLockClosed aria-hidden />
          Only owners and installers can change devices.
        </p>
      )}
    </div>
  );
}
