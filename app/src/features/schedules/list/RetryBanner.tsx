import type { Schedule } from '@eavelight/api';
import { getScheduleSyncStatus } from '@eavelight/core';
import { getNameListValues } from '@eavelight/core/text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, runWithErrorToast, showToast } from '../../../components';
import { useControlPath, useReconciler } from '../../../control';
import { useRecords } from '../../../sync';

interface RetryBannerProps {
  schedules: readonly Schedule[];
  now: number;
}

/** Appears while the sync state of any of `schedules` is `failed`. */
export function RetryBanner({ schedules, now }: RetryBannerProps): ReactElement | null {
  const { t } = useTranslation('schedules', { keyPrefix: 'retry' });
  const { retry } = useReconciler();
  const controlPath = useControlPath();
  const [isRetrying, setIsRetrying] = useState(false);
  const failedSchedules = useRecords((records) =>
    schedules.filter(
      (schedule) => getScheduleSyncStatus(records, schedule, now).syncState === 'failed',
    ),
  );

  async function retrySync(): Promise<void> {
    if (controlPath !== 'local') {
      showToast({ tone: 'info', message: t('outOfRange') });
      return;
    }
    setIsRetrying(true);
    await retry().finally(() => setIsRetrying(false));
  }

  if (failedSchedules.length === 0) return null;
  if (isRetrying) return <Banner icon="sync" message={t('running')} />;
  return (
    <Banner
      tone="danger"
      message={t('message', getNameListValues(failedSchedules))}
      action={{ label: t('action'), onPress: () => runWithErrorToast(retrySync) }}
    />
  );
}
