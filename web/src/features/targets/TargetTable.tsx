import { i18n } from '@eavelight/core/text';
import type { ColumnDef } from '@tanstack/react-table';
import { uniq } from 'es-toolkit';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { IoLayersOutline } from 'react-icons/io5';

import {
  Button,
  defineColumn,
  EmptyState,
  formatNumber,
  LoadingState,
  NO_IDS,
  NoMatches,
  SearchField,
  SelectField,
  TitleCell,
  VirtualTable,
} from '../../components';
import { filterTargetRows, type TargetRow } from './targetRows';

function defineTargetColumn<Row extends TargetRow>(): ColumnDef<Row> {
  return defineColumn<Row>('Group', 'flex-1', ({ title, subtitle }) => (
    <TitleCell title={title} subtitle={subtitle} />
  ));
}

interface TargetTableProps<Row> {
  rows: readonly Row[];
  /** The columns after the group's name. */
  extraColumns?: ColumnDef<Row>[];
  /** Hides `rows`, so that late ones neither shift the others nor miss a "select all". */
  isLoading?: boolean;
  tableClassName?: string;
  selectedIds: ReadonlySet<string>;
  onSelectionChange: (ids: ReadonlySet<string>) => void;
}

/** A searchable checklist of groups. The selection is kept from one search to the next. */
export function TargetTable<Row extends TargetRow>({
  rows,
  extraColumns,
  isLoading,
  tableClassName,
  selectedIds,
  onSelectionChange,
}: TargetTableProps<Row>): ReactElement {
  const [query, setQuery] = useState('');
  const [networkId, setNetworkId] = useState('');
  const deferredQuery = useDeferredValue(query);
  const columns = useMemo(
    () => [defineTargetColumn<Row>(), ...(extraColumns ?? [])],
    [extraColumns],
  );
  const networks = useMemo(() => uniq(rows.map(({ network }) => network)), [rows]);
  const matches = useMemo(
    () => filterTargetRows(rows, networkId, deferredQuery),
    [rows, networkId, deferredQuery],
  );
  const emptyState =
    rows.length > 0 ? (
      <NoMatches query={query} />
    ) : (
      <EmptyState
        icon={IoLayersOutline}
        title="No groups yet"
        message="Add lights on site with the Eavelight app."
      />
    );
  return (
    <>
      <div className="flex gap-2">
        <SearchField
          label={i18n.t('target.search')}
          className="flex-1"
          value={query}
          onChange={setQuery}
        />
        {networks.length > 1 && (
          <SelectField
            isLabelHidden
            label="Filter by network"
            className="w-48"
            value={networkId}
            onChange={(event) => setNetworkId(event.target.value)}
          >
            <option value="">All networks</option>
            {networks.map(({ id, name }) => (
              <option key={id} value={id}>
                {name}
              </option>
            ))}
          </SelectField>
        )}
        {selectedIds.size > 0 && (
          <Button variant="link" onClick={() => onSelectionChange(NO_IDS)}>
            Clear {formatNumber(selectedIds.size)}
          </Button>
        )}
      </div>
      <VirtualTable
        key={`${networkId} ${deferredQuery}`}
        label="Groups"
        className={tableClassName}
        rows={isLoading ? [] : matches}
        columns={columns}
        rowHeight={52}
        selection={{ ids: selectedIds, onChange: onSelectionChange, getLabel: ({ name }) => name }}
        emptyState={isLoading ? <LoadingState /> : emptyState}
      />
    </>
  );
}
