import { getHolidayEffect } from '@eavelight/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, House, ListRow, type MenuOption } from '../../../components';
import { EFFECT_PREVIEW_STATE } from '../../effects/unsavedEffects';

export function NoSchedules({ addOptions }: { addOptions: readonly MenuOption[] }): ReactElement {
  const { t } = useTranslation('schedules', { keyPrefix: 'empty' });
  return (
    <EmptyState
      title={t('title')}
      message={t('message')}
      illustration={
        <Card isPadded={false} className="-mt-4">
          <House state={EFFECT_PREVIEW_STATE} effect={getHolidayEffect('christmas')} />
        </Card>
      }
    >
      <Card>
        {addOptions.map(({ icon, label, description, onSelect }) => (
          <ListRow
            key={label}
            icon={icon}
            title={label}
            subtitle={description}
            onPress={onSelect}
          />
        ))}
      </Card>
    </EmptyState>
  );
}

export function NoGroups(): ReactElement {
  const { t } = useTranslation('schedules', { keyPrefix: 'empty' });
  const navigation = useNavigation();
  return (
    <EmptyState icon="calendar-outline" title={t('noGroupsTitle')} message={t('noGroupsMessage')}>
      <Button label={t('goHome')} onPress={() => navigation.navigate('Tabs', { screen: 'Home' })} />
    </EmptyState>
  );
}
