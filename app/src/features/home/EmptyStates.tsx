import { DEFAULT_LIGHT_STATE } from '@eavelight/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, House } from '../../components';
import { usePermission } from '../../sync';

export function NoLights(): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'noLights' });
  const navigation = useNavigation();
  const canCommission = usePermission('commission');
  return (
    <EmptyState
      title={t(canCommission ? 'title' : 'memberTitle')}
      message={t(canCommission ? 'message' : 'memberMessage')}
      illustration={
        <Card isPadded={false}>
          <House state={DEFAULT_LIGHT_STATE} />
        </Card>
      }
    >
      {canCommission && (
        <Button
          icon="search"
          label={t('action')}
          onPress={() => navigation.navigate('AddLights')}
        />
      )}
    </EmptyState>
  );
}

export function NoGroups(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const canCommission = usePermission('commission');
  return (
    <EmptyState
      title={t('noGroups.title')}
      message={t(canCommission ? 'noGroups.message' : 'noGroups.memberMessage')}
    >
      {canCommission && (
        <Button
          icon="add"
          label={t('add.group')}
          onPress={() => navigation.navigate('GroupEditor', { kind: 'group' })}
        />
      )}
    </EmptyState>
  );
}
