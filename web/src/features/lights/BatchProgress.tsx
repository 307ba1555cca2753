import type { ReactElement } from 'react';

import { Banner, ProgressBar } from '../../components';
import type { Batch } from '../targets/useBatch';

export function BatchProgress({ batch }: { batch: Batch }): ReactElement | null {
  const { taskCount, doneCount, unfinishedCount, summary } = batch;
  if (taskCount === 0) return null;
  if (batch.isRunning) {
    return (
      <Banner
        tone="info"
        trailing={
          <>
            <div className="w-28">
              <ProgressBar
                label="Groups sent"
                value={doneCount + unfinishedCount}
                maximum={taskCount}
              />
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
        <button type="button" className="chip text-foreground" onClick={batch.retry}>
          Try those again
        </button>
      }
    >
      <b>{summary}.</b> Each group’s result is in the table.
    </Banner>
  );
}
