import type { ColumnDef } from '@tanstack/react-table';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import {
  IoAlertCircle,
  IoCheckmarkCircle,
  IoRemoveCircleOutline,
  IoStopCircleOutline,
  IoTimeOutline,
} from 'react-icons/io5';
import { useStore } from 'zustand';

import { defineColumn, Spinner } from '../../components';
import type { BatchStore } from './useBatch';

const APPEARANCES = {
  queued: { className: 'text-muted', icon: <IoTimeOutline aria-hidden size={16} /> },
  running: { className: 'text-link', icon: <Spinner /> },
  done: { className: 'text-success', icon: <IoCheckmarkCircle aria-hidden size={16} /> },
  skipped: { className: 'text-muted', icon: <IoRemoveCircleOutline aria-hidden size={16} /> },
  failed: { className: 'text-danger', icon: <IoAlertCircle aria-hidden size={16} /> },
  stopped: { className: 'text-muted', icon: <IoStopCircleOutline aria-hidden size={16} /> },
};

interface TaskResultLabelProps {
  store: BatchStore;
  taskId: string;
  /** Shown while the task has no result. */
  fallback?: ReactNode;
}

export function TaskResultLabel({ store, taskId, fallback }: TaskResultLabelProps): ReactElement {
  const result = useStore(store, ({ results }) => results.get(taskId));
  if (!result) return <p className="text-xs text-muted">{fallback}</p>;
  const { className, icon } = APPEARANCES[result.status];
  return (
    <p className={clsx('flex items-center gap-1.5 text-xs font-semibold', className)}>
      {icon}
      {result.message}
    </p>
  );
}

export function defineResultColumn<Row extends { id: string }>(store: BatchStore): ColumnDef<Row> {
  return defineColumn<Row>('Result', 'w-64', ({ id }) => (
    <TaskResultLabel store={store} taskId={id} />
  ));
}
