import { i18n } from '@eavelight/core/text';
import type { ReactElement } from 'react';

import { Banner, ProgressBar } from '../../components';
import type { Batch } from '../targets/useBatch';

interface BatchProgressProps {
  batch: Batch;
  /** Whether the table lists only the failed and stopped groups. */
  isFiltered: boolean;
  onFilterChange: (isFiltered: boolean) => void;
}

export function BatchProgress({
  batch,
  isFiltered,
  onFilterChange,
}: BatchProgressProps): ReactElement | null {
  const { taskCount, doneCount, unfinishedCount, summary } = batch;
  if (taskCount === 0) return null;
  if (batch.isRunning) {
    return (
      <Banner
        tone="info"
        trailing={
          <>
            <div className="w-28">
              <ProgressBar label="Groups sent" value={batch.settledCount} maximum={taskCount} />
            </div>
            <button type="button" className="chip text-foreground" onClick={batch.stop}>
              Stop
            </button>
          </>
        }
      >
        <b>{summary}.</b> Keep this tab open.
      </Banner>
    );
  }
  if (unfinishedCount === 0 && doneCount === 0)
    return (
      <Banner tone="neutral">
        <b>Nothing was sent.</b> A color, a white or an effect needs a group with lights.
      </Banner>
    );
  if (unfinishedCount === 0)
    return (
      <Banner tone="success">
        <b>{summary}.</b> The lights stay this way until their next scheduled change.
      </Banner>
    );
  return (
    <Banner
      tone="warning"
      trailing={
        <div className="flex gap-2 text-foreground">
          <button
            type="button"
            className="chip"
            aria-pressed={isFiltered}
            onClick={() => onFilterChange(!isFiltered)}
          >
            Show unfinished
          </button>
          <button type="button" className="chip" onClick={batch.retry}>
            {i18n.t('tryAgain')}
          </button>
        </div>
      }
    >
      <b>{summary}.</b>
    </Banner>
  );
}
