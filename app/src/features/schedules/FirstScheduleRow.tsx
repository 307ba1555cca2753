import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, ListRow } from '../../components';
import { useRecords } from '../../sync';

/** Leads to the Schedules tab while the network has no schedule. */
export function FirstScheduleRow(): ReactElement | null {
  const { t } = useTranslation('schedules');
  const navigation = useNavigation();
  const hasSchedules = useRecords(({ schedules }) => Object.keys(schedules).length > 0);
  if (hasSchedules) return null;

  return (
    <View className="gap-1 px-3 pb-1">
      <Divider />
      <ListRow
        icon="calendar"
        title={t('home.none')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Schedules' }, { pop: true })}
      />
    </View>
  );
}
