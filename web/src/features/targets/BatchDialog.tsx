import { i18n } from '@eavelight/core/text';
import type { ComponentProps, ReactElement } from 'react';

import { Dialog, formatCount } from '../../components';
import type { Task } from './runBatch';
import { type BatchStore, useBatch } from './useBatch';

interface BatchDialogProps extends Pick<
  ComponentProps<typeof Dialog>,
  'title' | 'subtitle' | 'size' | 'onClose' | 'children'
> {
  store: BatchStore;
  targetCount: number;
  targetNoun: string;
  createTasks: () => Task[];
}

/** Copies something to the chosen targets, and stays open to show the result for each. */
export function BatchDialog({
  store,
  targetCount,
  targetNoun,
  createTasks,
  onClose,
  ...dialogProps
}: BatchDialogProps): ReactElement {
  const batch = useBatch(store);
  const closeLabel = i18n.t(batch.taskCount > 0 ? 'done' : 'cancel');
  return (
    <Dialog
      {...dialogProps}
      summary={batch.summary}
      cancelLabel={batch.isRunning ? 'Stop' : closeLabel}
      mutation={{ isPending: batch.isRunning, error: null }}
      submitLabel={targetCount > 0 ? `Copy to ${formatCount(targetCount, targetNoun)}` : 'Copy'}
      canSubmit={targetCount > 0}
      onSubmit={() => batch.start(createTasks())}
      onClose={batch.isRunning ? batch.stop : onClose}
    />
  );
}
