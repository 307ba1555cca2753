import { useMemo, useRef } from 'react';

export interface RowSelection<Row> {
  ids: ReadonlySet<string>;
  getLabel: (row: Row) => string;
  onChange: (ids: ReadonlySet<string>) => void;
}

export const NO_IDS: ReadonlySet<string> = new Set();

interface SelectionActions {
  selectedCount: number;
  /** With `isRange`, also sets the rows between `index` and the row toggled before. */
  toggleRow: (index: number, isRange: boolean) => void;
  setAllSelected: (isSelected: boolean) => void;
}

/** Leaves the selection of rows outside `rows`, such as those hidden by a search, unchanged. */
export function useRowSelection<Row extends { id: string }>(
  rows: readonly Row[],
  selection: RowSelection<Row> | undefined,
): SelectionActions {
  const anchorIdRef = useRef<string>(null);
  const selectedIds = selection?.ids ?? NO_IDS;
  const selectedCount = useMemo(
    () => rows.filter(({ id }) => selectedIds.has(id)).length,
    [rows, selectedIds],
  );

  function setSelected(changedRows: readonly Row[], isSelected: boolean): void {
    const ids = new Set(selectedIds);
    for (const { id } of changedRows) {
      if (isSelected) ids.add(id);
      else ids.delete(id);
    }
    selection?.onChange(ids);
  }

  function toggleRow(index: number, isRange: boolean): void {
    const row = rows[index];
    if (!row) return;
    const anchorIndex = isRange ? rows.findIndex(({ id }) => id === anchorIdRef.current) : -1;
    const changedRows =
      anchorIndex < 0
        ? [row]
        : rows.slice(Math.min(anchorIndex, index), Math.max(anchorIndex, index) + 1);
    anchorIdRef.current = row.id;
    setSelected(changedRows, !selectedIds.has(row.id));
  }

  return {
    selectedCount,
    toggleRow,
    setAllSelected: (isSelected) => setSelected(rows, isSelected),
  };
}
