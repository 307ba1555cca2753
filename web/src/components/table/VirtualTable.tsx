import {
  type ColumnDef,
  flexRender,
  getCoreRowModel,
  type OnChangeFn,
  type RowData,
  type SortingState,
  useReactTable,
} from '@tanstack/react-table';
import { clsx } from 'clsx';
import {
  type KeyboardEvent,
  type MouseEvent,
  type ReactElement,
  type ReactNode,
  useMemo,
  useRef,
} from 'react';

import { CheckboxCell, HeaderCell } from './tableCells';
import { type RowSelection, useRowSelection } from './useRowSelection';
import { HEADER_HEIGHT, useVirtualRows } from './useVirtualRows';

declare module '@tanstack/react-table' {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- declaration merging
  interface ColumnMeta<TData extends RowData, TValue> {
    /** Sets the column's width and the breakpoints at which it is visible. */
    className: string;
  }
}

interface VirtualTableProps<Row> {
  label: string;
  /** Already filtered and sorted. */
  rows: readonly Row[];
  columns: ColumnDef<Row>[];
  /** The minimum. A row grows with its content. */
  rowHeight?: number;
  selection?: RowSelection<Row>;
  sorting?: SortingState;
  onSortingChange?: OnChangeFn<SortingState>;
  emptyState?: ReactNode;
  className?: string;
}

/** Builds row models and elements only for the rows in view. */
export function VirtualTable<Row extends { id: string }>({
  label,
  rows,
  columns,
  rowHeight = 44,
  selection,
  sorting = [],
  onSortingChange,
  emptyState,
  className = 'card min-h-48 flex-1',
}: VirtualTableProps<Row>): ReactElement {
  const scrollRef = useRef<HTMLDivElement>(null);
  const { virtualizer, activeIndex, setActiveIndex, moveFocus } = useVirtualRows(
    scrollRef,
    rows.length,
    rowHeight,
  );
  const { selectedCount, toggleRow, setAllSelected } = useRowSelection(rows, selection);
  const items = virtualizer.getVirtualItems();
  // eslint-disable-next-line react-hooks/incompatible-library -- React Compiler is not used
  const table = useReactTable({
    data: useMemo(() => items.map(({ index }) => rows[index]!), [items, rows]),
    columns,
    state: { sorting },
    manualSorting: true,
    manualPagination: true,
    onSortingChange,
    getRowId: ({ id }) => id,
    getCoreRowModel: getCoreRowModel(),
  });

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'a' || !(event.ctrlKey || event.metaKey)) return moveFocus(event);
    event.preventDefault();
    setAllSelected(true);
  }

  function handleRowClick(event: MouseEvent, index: number): void {
    const control = (event.target as Element).closest('a, button, input, label');
    // A click on the label is dispatched again on its checkbox.
    if (!control || control instanceof HTMLInputElement) toggleRow(index, event.shiftKey);
  }

  return (
    <div
      ref={scrollRef}
      tabIndex={selection ? undefined : 0}
      className={clsx(
        'relative flex flex-col overflow-auto text-secondary [contain:size]',
        className,
      )}
    >
      {rows.length === 0 ? (
        emptyState
      ) : (
        <div
          role="table"
          aria-label={label}
          aria-rowcount={rows.length + 1}
          onKeyDown={selection && handleKeyDown}
        >
          <div
            role="row"
            aria-rowindex={1}
            className="sticky top-0 z-10 flex items-center border-b border-track bg-surface px-2 text-xs font-semibold text-muted"
            style={{ height: HEADER_HEIGHT }}
          >
            {selection && (
              <CheckboxCell
                role="columnheader"
                aria-label="Select all matches"
                checked={selectedCount === rows.length}
                ref={(input) => {
                  if (input) input.indeterminate = selectedCount > 0 && selectedCount < rows.length;
                }}
                onChange={(event) => setAllSelected(event.target.checked)}
              />
            )}
            {table.getFlatHeaders().map((header) => (
              <HeaderCell key={header.id} header={header} />
            ))}
          </div>
          <div role="rowgroup" className="relative" style={{ height: virtualizer.getTotalSize() }}>
            {table.getRowModel().rows.map((row) => {
              const { index, start } = items[row.index]!;
              const isSelected = selection?.ids.has(row.id) ?? false;
              return (
                <div
                  key={row.id}
                  ref={virtualizer.measureElement}
                  role="row"
                  aria-rowindex={index + 2}
                  data-index={index}
                  onClick={selection && ((event) => handleRowClick(event, index))}
                  onFocus={() => setActiveIndex(index)}
                  className={clsx(
                    'absolute inset-x-0 flex items-center border-b border-divider px-2',
                    selection && 'cursor-pointer select-none',
                    isSelected ? 'bg-blue-500/10' : 'hover:bg-gray-500/10',
                  )}
                  style={{ top: start - HEADER_HEIGHT, minHeight: rowHeight }}
                >
                  {selection && (
                    <CheckboxCell
                      role="cell"
                      readOnly
                      aria-label={selection.getLabel(row.original)}
                      checked={isSelected}
                      tabIndex={index === activeIndex ? 0 : -1}
                    />
                  )}
                  {row.getVisibleCells().map(({ id, column: { columnDef }, getContext }) => (
                    <div
                      key={id}
                      role="cell"
                      className={clsx('min-w-0 px-2 py-1.5', columnDef.meta?.className)}
                    >
                      {flexRender(columnDef.cell, getContext())}
                    </div>
                  ))}
                </div>
              );
            })}
          </div>
        </div>
      )}
    </div>
  );
}
