import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useOfflineDeviceCount } from '../../control';
import { useRecords } from '../../sync';

/** The row in Settings that opens the device list. */
export function DevicesRow(): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const navigation = useNavigation();
  const deviceCount = useRecords((records) => records.network.deviceCount);
  const attentionCount = useOfflineDeviceCount({ kind: 'network' });
  return (
    <ListRow
      icon="bulb"
      title={t('title')}
      subtitle={
        attentionCount > 0
          ? t('attention', { count: attentionCount })
          : t('common:deviceCount', { count: deviceCount })
      }
      onPress={() => navigation.navigate('Devices')}
    />
  );
}
