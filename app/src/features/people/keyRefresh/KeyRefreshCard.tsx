import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ProgressBar, SectionCard, Text } from '../../../components';
import { useControlPath } from '../../../control';
import { useNetwork } from '../../../sync';
import type { KeyRefreshProgress } from './keyRefreshProgress';
import { useKeyRefreshProgress } from './useKeyRefreshProgress';

function NextStepBanner({ unreachableCount }: { unreachableCount: number }): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'keyRefresh' });
  const controlPath = useControlPath();
  if (controlPath === 'none') return <Banner icon="pause-circle" message={t('hints.none')} />;
  if (unreachableCount > 0)
    return <Banner message={t('unreachable', { count: unreachableCount })} />;
  return <Banner tone="info" icon="information-circle" message={t(`hints.${controlPath}`)} />;
}

interface KeyRefreshCardProps {
  progress: KeyRefreshProgress;
  children?: ReactNode;
}

export function KeyRefreshCard({ progress, children }: KeyRefreshCardProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { keyRefresh } = useNetwork();
  const { fraction, deferredCount: count, unreachableDevices } = progress;

  if (!keyRefresh) {
    return (
      <SectionCard icon="shield-half" title={t('keyRefresh.deferredTitle', { count })}>
        <Banner message={t('keyRefresh.deferredMessage', { count })} />
        {children}
      </SectionCard>
    );
  }
  return (
    <SectionCard
      icon="shield-half"
      title={t('keyRefresh.title')}
      detail={t('common:percent', { value: Math.floor(fraction * 100) })}
    >
      <ProgressBar label={t('keyRefresh.title')} progress={fraction} />
      <Text variant="secondary" color="muted">
        {t('keyRefresh.summary')} {keyRefresh.isAnotherQueued && t('keyRefresh.queued')}
      </Text>
      <NextStepBanner unreachableCount={unreachableDevices.length} />
      {children}
    </SectionCard>
  );
}

/** Appears while any device lacks the newest keys, and then confirms the end of the Key Refresh. */
export function KeyRefreshNotice(): ReactElement | null {
  const { t } = useTranslation('people', { keyPrefix: 'keyRefresh' });
  const navigation = useNavigation();
  const progress = useKeyRefreshProgress();
  const [hasShownProgress, setHasShownProgress] = useState(false);
  if (progress && !hasShownProgress) setHasShownProgress(true);

  if (progress) {
    return (
      <KeyRefreshCard progress={progress}>
        <Button
          isCompact
          variant="secondary"
          label={t('details')}
          onPress={() => navigation.navigate('KeyRefresh')}
        />
      </KeyRefreshCard>
    );
  }
  if (!hasShownProgress) return null;
  return (
    <Banner
      tone="success"
      icon="shield-checkmark"
      message={t('doneTitle')}
      onDismiss={() => setHasShownProgress(false)}
    />
  );
}
