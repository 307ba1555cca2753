import type { ColumnDef } from '@tanstack/react-table';
import type { ReactNode } from 'react';

/** `header` is also the column's ID. */
export function defineColumn<Row>(
  header: string,
  className: string,
  renderCell: (row: Row) => ReactNode,
): ColumnDef<Row> {
  return { id: header, header, meta: { className }, cell: ({ row }) => renderCell(row.original) };
}
