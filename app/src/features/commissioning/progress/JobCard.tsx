import type { CommissioningJob } from '@eavelight/controller';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, Card, Icon, ListRow, ProgressBar, useIsLargeText } from '../../../components';
import type { CommissioningActions } from '../../../control';
import { useRecords, useSyncState } from '../../../sync';
import { useTheme } from '../../../theme';
import { DeviceAvatar } from '../../devices/DeviceAvatar';
import { CandidateBlinkButton } from '../CandidateBlinkButton';
import { canRetryJob, isJobActive, isJobDone, needsSetupCode, STAGE_PROGRESS } from './jobs';

interface JobCardProps {
  job: CommissioningJob;
  onBlink: CommissioningActions['blink'];
  onRetry: CommissioningActions['retry'];
  onEnterCode: (job: CommissioningJob) => void;
}

function JobAccessory({ job, onBlink, onRetry, onEnterCode }: JobCardProps): ReactElement | null {
  const { t } = useTranslation('commissioning');
  const { colors } = useTheme();
  const { name } = job;
  if (isJobDone(job)) return <Icon name="checkmark-circle" size={26} color="success-solid" />;
  if (isJobActive(job)) return <ActivityIndicator aria-hidden color={colors.accent} />;
  if (job.stage === 'waiting') return <CandidateBlinkButton device={job} onBlink={onBlink} />;
  if (needsSetupCode(job)) {
    return (
      <Button
        variant="link"
        className="-mx-3"
        label={t('setupCode.enter')}
        accessibilityLabel={t('setupCode.enterLabel', { name })}
        onPress={() => onEnterCode(job)}
      />
    );
  }
  if (!canRetryJob(job)) return null;
  return (
    <Button
      variant="link"
      className="-mx-3"
      label={t('progress.retry')}
      accessibilityLabel={t('progress.retryLabel', { name })}
      onPress={() => onRetry(job.uuid)}
    />
  );
}

export const JobCard = memo(function JobCard(props: JobCardProps) {
  const { job } = props;
  const { t } = useTranslation('commissioning', { keyPrefix: 'progress' });
  const kind = useRecords((records) =>
    job.deviceId ? records.devices[job.deviceId]?.kind : undefined,
  );
  const isOnline = useSyncState((state) => state.isOnline);
  const isLargeText = useIsLargeText();
  const hasError = job.stage === 'failed';
  const failure = job.failure === 'noAddresses' && isOnline ? 'noAddressesOnline' : job.failure;
  const accessory = <JobAccessory {...props} />;
  return (
    <Card hasError={hasError}>
      <ListRow
        leading={
          !isLargeText && <DeviceAvatar kind={kind} isOnline={isJobDone(job)} hasError={hasError} />
        }
        title={job.name}
        subtitle={failure ? t(`failures.${failure}`) : t(`stages.${job.stage}`)}
        trailing={!(isLargeText && hasError) && accessory}
      />
      {isLargeText && hasError && accessory}
      {isJobActive(job) && (
        <ProgressBar
          label={t('jobLabel', { name: job.name })}
          progress={STAGE_PROGRESS[job.stage]}
        />
      )}
    </Card>
  );
});
