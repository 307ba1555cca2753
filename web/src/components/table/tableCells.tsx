import { flexRender, type Header } from '@tanstack/react-table';
import { clsx } from 'clsx';
import type { ComponentProps, ReactElement } from 'react';
import { IoArrowDown, IoArrowUp } from 'react-icons/io5';

const SORT_DIRECTIONS = { asc: 'ascending', desc: 'descending' } as const;

export function HeaderCell<Row>({ header }: { header: Header<Row, unknown> }): ReactElement {
  const { column } = header;
  const direction = column.getIsSorted();
  const title = flexRender(column.columnDef.header, header.getContext());
  const SortIcon = direction === 'desc' ? IoArrowDown : IoArrowUp;
  return (
    <div
      role="columnheader"
      aria-sort={direction ? SORT_DIRECTIONS[direction] : undefined}
      className={clsx('min-w-0 px-2', column.columnDef.meta?.className)}
    >
      {column.columnDef.enableSorting ? (
        <button
          type="button"
          onClick={() => column.toggleSorting(direction === 'asc')}
          className={clsx(
            'group flex h-9 w-full items-center gap-1 rounded -outline-offset-2 hover:text-foreground',
            direction && 'text-foreground',
          )}
        >
          {title}
          <SortIcon aria-hidden className={clsx(!direction && 'invisible group-hover:visible')} />
        </button>
      ) : (
        title
      )}
    </div>
  );
}

export function CheckboxCell({ role, ...inputProps }: ComponentProps<'input'>): ReactElement {
  return (
    <div role={role} className="-ml-2 flex w-11 shrink-0 self-stretch">
      <label className="grid flex-1 cursor-pointer place-items-center pl-2">
        <input type="checkbox" className="size-4" {...inputProps} />
      </label>
    </div>
  );
}

export function TitleCell({ title, subtitle }: { title: string; subtitle?: string }): ReactElement {
  return (
    <div className="min-w-0">
      <p title={title} className="truncate font-semibold">
        {title}
      </p>
      {subtitle && (
        <p title={subtitle} className="truncate text-xs text-muted">
          {subtitle}
        </p>
      )}
    </div>
  );
}

export function TextCell({
  text,
  isMuted = false,
}: {
  text: string;
  isMuted?: boolean;
}): ReactElement {
  return (
    <p title={text} className={clsx('truncate', isMuted && 'text-muted')}>
      {text}
    </p>
  );
}
