import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarHeader, EmptyState, Screen } from '../../components';

/** Replaces a screen that needs `manage` when the user loses that permission. */
export function OwnerOnlyScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'ownerOnly' });
  return (
    <Screen header={<BarHeader title={title} />}>
      <EmptyState icon="lock-closed-outline" title={t('title')} message={t('message')} />
    </Screen>
  );
}
