import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, SectionCard, Text } from '../../components';
import { useNetworkSync, usePermission } from '../../sync';
import { PhoneLocationButton } from './PhoneLocationButton';

/** Asks for the missing coordinates inside another screen. */
export function LocationPrompt(): ReactElement {
  const { t } = useTranslation('location', { keyPrefix: 'prompt' });
  const navigation = useNavigation();
  const networkSync = useNetworkSync();
  const canEdit = usePermission('commission');
  if (!canEdit) return <Banner icon="location" message={t('memberMessage')} />;
  return (
    <SectionCard icon="location" title={t('title')}>
      <Text variant="secondary" color="muted">
        {t('message')}
      </Text>
      <PhoneLocationButton
        onLocate={(changes) => networkSync.submitEdit({ kind: 'updateNetwork', changes })}
      />
      <Button
        variant="link"
        label={t('type')}
        className="-my-2"
        onPress={() => navigation.navigate('Location')}
      />
    </SectionCard>
  );
}
