import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import type { useCommissioning } from '../../../control';
import { canRetryJob, canStopJob, isJobDone } from './jobs';

export interface BatchActionsProps {
  commissioning: ReturnType<typeof useCommissioning>;
  onDone: () => void;
  onAddMore?: () => void;
}

export function BatchActions({
  commissioning: { jobs, isRunning, start, stop },
  onDone,
  onAddMore,
}: BatchActionsProps): ReactElement {
  const { t } = useTranslation(['commissioning', 'common']);
  if (isRunning) {
    const canStop = jobs.some(canStopJob);
    return (
      <Button
        variant="secondary"
        label={t(canStop ? 'progress.stop' : 'progress.finishing')}
        isLoading={!canStop}
        onPress={stop}
      />
    );
  }

  const retryableJobs = jobs.filter(canRetryJob);
  const isComplete = jobs.every(isJobDone);
  return (
    <>
      {retryableJobs.length > 1 && (
        <Button
          icon="refresh"
          label={t('progress.retryAll', { count: retryableJobs.length })}
          onPress={() => start(retryableJobs)}
        />
      )}
      <Button
        variant={isComplete ? 'primary' : 'secondary'}
        label={t('common:done')}
        onPress={onDone}
      />
      {isComplete && onAddMore && (
        <Button variant="link" icon="add" label={t('progress.addMore')} onPress={onAddMore} />
      )}
    </>
  );
}
