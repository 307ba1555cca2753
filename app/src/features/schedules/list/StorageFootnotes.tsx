import { describeValidity } from '@eavelight/core/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../Footnote';
import { useScheduleContext } from '../useScheduleContext';
import type { StorageSummary } from './useStorageSummary';

export function StorageFootnotes({
  validUntil,
  hasApproximateSunTimes,
}: StorageSummary): ReactElement {
  const { t } = useTranslation('schedules');
  const context = useScheduleContext();
  return (
    <>
      {validUntil !== null && (
        <Footnote icon="hourglass-outline" message={describeValidity(validUntil, context)} />
      )}
      {hasApproximateSunTimes && (
        <Footnote icon="partly-sunny-outline" message={t('storage.approximateSun')} />
      )}
    </>
  );
}
