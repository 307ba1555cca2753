import type { CommissioningJob } from '@eavelight/controller';
import { DEFAULT_LIGHT_STATE } from '@eavelight/core';
import { meanBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  House,
  MAX_BAR_FONT_SCALE,
  ProgressBar,
  Text,
  useAnnouncement,
} from '../../../components';
import { isJobDone, STAGE_PROGRESS } from './jobs';

const ILLUSTRATION_STATE = { ...DEFAULT_LIGHT_STATE, on: true };

export function BatchProgress({
  jobs,
  isRunning,
}: {
  jobs: readonly CommissioningJob[];
  isRunning: boolean;
}): ReactElement {
  const { t } = useTranslation('commissioning', { keyPrefix: 'progress' });
  const doneCount = jobs.filter(isJobDone).length;
  const message = isRunning ? t('running') : t('incomplete', { count: jobs.length - doneCount });
  useAnnouncement(message);
  return (
    <Card>
      <View accessible aria-live="polite" className="items-center gap-0.5">
        <Text variant="display">{t('count', { doneCount, totalCount: jobs.length })}</Text>
        <Text
          variant="secondary"
          color="muted"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="text-center"
        >
          {message}
        </Text>
      </View>
      <ProgressBar
        label={t('label')}
        progress={meanBy(jobs, ({ stage }) => STAGE_PROGRESS[stage])}
      />
    </Card>
  );
}

export function BatchSuccess({
  deviceCount,
  children,
}: {
  deviceCount: number;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('commissioning', { keyPrefix: 'progress' });
  const message = t('complete', { count: deviceCount });
  useAnnouncement(message);
  return (
    <Card isPadded={false} className="mb-3">
      <House state={ILLUSTRATION_STATE} />
      <Text
        role="heading"
        aria-live="polite"
        variant="heading"
        weight="bold"
        className="p-3 text-center"
      >
        {message}
      </Text>
      {children}
    </Card>
  );
}
