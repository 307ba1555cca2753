import type { Device } from '@eavelight/api';
import { i18n } from '@eavelight/core/text';
import { type ReactElement, useMemo, useState } from 'react';
import { IoBulbOutline, IoDownloadOutline, IoPushOutline, IoSearch } from 'react-icons/io5';

import { Button, EmptyState, NO_IDS, VirtualTable } from '../../components';
import { usePermission, useRecords } from '../../data';
import { downloadDevicesCsv } from './csv/downloadDevicesCsv';
import { ImportDialog } from './csv/ImportDialog';
import { ChangeProgress } from './list/ChangeProgress';
import { DEVICE_COLUMNS } from './list/deviceColumns';
import { FilterFields, StatusChips } from './list/filterControls';
import { type BulkAction, SelectionBar } from './list/SelectionBar';
import { NO_FILTERS, useDeviceList } from './list/useDeviceList';
import { RegroupDialog } from './regroup/RegroupDialog';
import { RemoveDialog } from './RemoveDialog';
import { RenameDialog } from './rename/RenameDialog';

const DEFAULT_SORT = { id: 'Name', desc: false };
const BULK_DIALOGS = { rename: RenameDialog, regroup: RegroupDialog, remove: RemoveDialog };

const t = i18n.getFixedT(null, 'devices', 'list');

export function DevicesPage(): ReactElement {
  const records = useRecords();
  const canEdit = usePermission('commission');
  const [sorting, setSorting] = useState([DEFAULT_SORT]);
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  const [bulkEdit, setBulkEdit] = useState<{ action: BulkAction; devices: Device[] } | null>(null);
  const [isImporting, setIsImporting] = useState(false);
  const list = useDeviceList(sorting[0] ?? DEFAULT_SORT);
  const { matches } = list;
  // An action never reaches a selected device that the filters hide.
  const selectedRows = useMemo(
    () => matches.filter(({ id }) => selectedIds.has(id)),
    [matches, selectedIds],
  );
  const BulkDialog = bulkEdit && BULK_DIALOGS[bulkEdit.action];

  if (list.allRows.length === 0)
    return (
      <EmptyState
        icon={IoBulbOutline}
        title={t('emptyTitle')}
        message={`Add lights on site with the Eavelight app. ${t('emptyMessage')}`}
      />
    );
  return (
    <>
      <div className="flex flex-wrap gap-2">
        <FilterFields list={list} />
        <Button
          icon={IoDownloadOutline}
          disabled={matches.length === 0}
          onClick={() =>
            downloadDevicesCsv(records, selectedRows.length > 0 ? selectedRows : matches)
          }
        >
          {selectedRows.length > 0 ? 'Export selected' : 'Export CSV'}
        </Button>
        {canEdit && (
          <Button icon={IoPushOutline} onClick={() => setIsImporting(true)}>
            Import CSV
          </Button>
        )}
      </div>
      <StatusChips list={list} />
      <ChangeProgress list={list} />
      <div className="card flex min-h-80 flex-1 flex-col overflow-hidden">
        <VirtualTable
          // Other filters start at the top again.
          key={JSON.stringify(list.filters)}
          label="Devices"
          className="flex-1"
          rows={matches}
          columns={DEVICE_COLUMNS}
          sorting={sorting}
          onSortingChange={setSorting}
          selection={
            canEdit
              ? {
                  ids: selectedIds,
                  onChange: setSelectedIds,
                  getLabel: ({ device }) => device.name,
                }
              : undefined
          }
          emptyState={
            <EmptyState icon={IoSearch} title={t('noMatchesTitle')} message={t('noMatchesMessage')}>
              <Button onClick={() => list.updateFilters(NO_FILTERS)}>{t('clearFilters')}</Button>
            </EmptyState>
          }
        />
        <SelectionBar
          list={list}
          selectedCount={selectedRows.length}
          onSelectionChange={setSelectedIds}
          onAction={(action) =>
            setBulkEdit({ action, devices: selectedRows.map(({ device }) => device) })
          }
        />
      </div>
      {BulkDialog && <BulkDialog devices={bulkEdit.devices} onClose={() => setBulkEdit(null)} />}
      {isImporting && (
        <ImportDialog
          onExport={() => downloadDevicesCsv(records, list.allRows)}
          onClose={() => setIsImporting(false)}
        />
      )}
    </>
  );
}
