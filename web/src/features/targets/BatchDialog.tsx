import { i18n } from '@eavelight/core/text';
import type { ComponentProps, ReactElement } from 'react';

import { Button, Dialog, formatCount } from '../../components';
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
      actions={
        <Button
          type="submit"
          variant="primary"
          disabled={targetCount === 0}
          isLoading={batch.isRunning}
        >
          Copy {targetCount > 0 && `to ${formatCount(targetCount, targetNoun)}`}
        </Button>
      }
      onSubmit={() => batch.start(createTasks())}
      onClose={batch.isRunning ? batch.stop : onClose}
    />
  );
}
