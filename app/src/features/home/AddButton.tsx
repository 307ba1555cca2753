import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingAddButton, showOptionsMenu } from '../../components';
import { usePermission, useRecords } from '../../sync';

export function AddButton(): ReactElement | null {
  const { t } = useTranslation('home', { keyPrefix: 'add' });
  const navigation = useNavigation();
  const canCommission = usePermission('commission');
  const hasGroups = useRecords((records) => Object.keys(records.groups).length > 0);
  if (!canCommission) return null;

  function showAddMenu(): void {
    showOptionsMenu(t('title'), [
      {
        icon: 'bulb',
        label: t('lights'),
        description: t('lightsDetail'),
        onSelect: () => navigation.navigate('AddLights'),
      },
      {
        icon: 'grid',
        label: t('group'),
        description: t('groupDetail'),
        onSelect: () => navigation.navigate('GroupEditor', { kind: 'group' }),
      },
      hasGroups && {
        icon: 'layers',
        label: t('zone'),
        description: t('zoneDetail'),
        onSelect: () => navigation.navigate('GroupEditor', { kind: 'zone' }),
      },
    ]);
  }

  return <FloatingAddButton label={t('title')} onPress={showAddMenu} />;
}
