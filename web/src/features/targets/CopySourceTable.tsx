import { filterByName } from '@eavelight/core';
import type { ColumnDef } from '@tanstack/react-table';
import { type ReactElement, type ReactNode, useState } from 'react';
import { IoCopyOutline } from 'react-icons/io5';

import {
  Button,
  formatNumber,
  NO_IDS,
  NoMatches,
  SearchField,
  VirtualTable,
} from '../../components';

interface CopySourceTableProps<Row> {
  label: string;
  searchLabel: string;
  rows: readonly Row[];
  columns: ColumnDef<Row>[];
  /** Follows "Copy 3" or "Copy all" on the button. */
  copyLabelSuffix: string;
  /** Without one, the copy button is the primary button. */
  primaryButton?: ReactNode;
  banner?: ReactNode;
  /** Receives the selected matches or, without a selection, all of them. */
  onCopy: (rows: Row[]) => void;
}

/** A searchable table of the records that can be copied to other groups or networks. */
export function CopySourceTable<
  Row extends { id: string; name: string; isRemovalPending?: boolean },
>({
  label,
  searchLabel,
  rows,
  columns,
  copyLabelSuffix,
  primaryButton,
  banner,
  onCopy,
}: CopySourceTableProps<Row>): ReactElement {
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  const matches = filterByName(rows, query);
  const copyableRows = matches.filter(({ isRemovalPending }) => !isRemovalPending);
  const selectedRows = copyableRows.filter(({ id }) => selectedIds.has(id));
  const sourceRows = selectedRows.length > 0 ? selectedRows : copyableRows;
  return (
    <>
      <div className="flex gap-2">
        <SearchField label={searchLabel} className="flex-1" value={query} onChange={setQuery} />
        <Button
          variant={primaryButton ? 'secondary' : 'primary'}
          icon={IoCopyOutline}
          disabled={sourceRows.length === 0}
          onClick={() => onCopy(sourceRows)}
        >
          Copy {sourceRows.length === rows.length ? 'all' : formatNumber(sourceRows.length)}{' '}
          {copyLabelSuffix}
        </Button>
        {primaryButton}
      </div>
      {banner}
      <VirtualTable
        label={label}
        rows={matches}
        columns={columns}
        rowHeight={64}
        selection={{ ids: selectedIds, onChange: setSelectedIds, getLabel: ({ name }) => name }}
        emptyState={<NoMatches query={query} />}
      />
    </>
  );
}
