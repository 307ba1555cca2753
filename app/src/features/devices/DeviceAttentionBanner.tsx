import { getUngroupedDevices, UNGROUPED_ID } from '@eavelight/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useOfflineDeviceCount } from '../../control';
import { usePermission, useRecords } from '../../sync';

/** Links Home to the offline and failed devices, or else to those that no group card shows. */
export function DeviceAttentionBanner(): ReactElement | null {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const canCommission = usePermission('commission');
  const attentionCount = useOfflineDeviceCount({ kind: 'network' });
  const ungroupedCount = useRecords((records) => getUngroupedDevices(records).length);

  if (attentionCount > 0) {
    return (
      <Banner
        message={t('attention', { count: attentionCount })}
        action={{
          label: t('review'),
          onPress: () => navigation.navigate('Devices', { status: 'attention' }),
        }}
      />
    );
  }
  if (ungroupedCount === 0 || !canCommission) return null;
  return (
    <Banner
      tone="info"
      icon="bulb"
      message={t('ungroupedCount', { count: ungroupedCount })}
      action={{
        label: t('review'),
        onPress: () => navigation.navigate('Devices', { groupId: UNGROUPED_ID }),
      }}
    />
  );
}
