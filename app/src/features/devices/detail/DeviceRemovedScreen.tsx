import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarHeader, Button, EmptyState, Screen } from '../../../components';

/** Replaces an open screen when another phone removes its device. */
export function DeviceRemovedScreen(): ReactElement {
  const { t } = useTranslation('devices', { keyPrefix: 'detail' });
  const navigation = useNavigation();
  return (
    <Screen header={<BarHeader title="" />}>
      <EmptyState icon="trash-outline" title={t('removedTitle')} message={t('removedMessage')}>
        <Button label={t('goBack')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
