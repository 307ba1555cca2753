import { getDeviceGroups, getTargetDevices, UNGROUPED_ID } from '@eavelight/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useOfflineDeviceCount } from '../../control';
import { usePermission, useRecords } from '../../sync';

function useUngroupedDeviceCount(): number {
  const tables = useRecords(({ devices, groups }) => ({ devices, groups }));
  return useMemo(
    () =>
      getTargetDevices(tables, { kind: 'network' }).filter(
        ({ id }) => getDeviceGroups(tables, id).length === 0,
      ).length,
    [tables],
  );
}

/** Links Home to the offline and failed devices, or else to those that no group card shows. */
export function DeviceAttentionBanner(): ReactElement | null {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const canCommission = usePermission('commission');
  const attentionCount = useOfflineDeviceCount({ kind: 'network' });
  const ungroupedCount = useUngroupedDeviceCount();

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
