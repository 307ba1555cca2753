import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n';
import { Banner } from './Banner';
import { ErrorState, LoadingState } from './ScreenStates';

interface QueryStateProps {
  query: { error: Error | null; refetch: () => Promise<unknown> };
}

/** Fills a screen whose `query` has no data. */
export function QueryFallback({ query }: QueryStateProps): ReactElement {
  const { t } = useTranslation('components');
  if (!query.error) return <LoadingState />;
  return (
    <ErrorState
      title={t('loadFailed')}
      message={getErrorMessage(query.error)}
      onRetry={() => void query.refetch()}
    />
  );
}

/** Marks cached data whose refetch failed. */
export function StaleDataBanner({ query }: QueryStateProps): ReactElement | null {
  const { t } = useTranslation(['components', 'common']);
  if (!query.error) return null;
  return (
    <Banner
      icon="cloud-offline"
      message={t('staleData')}
      action={{ label: t('common:tryAgain'), onPress: () => void query.refetch() }}
    />
  );
}
