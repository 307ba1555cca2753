import type { Device, Group } from '@eavelight/api';
import { STATUS_TONES } from '@eavelight/core/text';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SectionCard, StatusDot, TruncatedList, useIsLargeText } from '../../components';
import { useGetDeviceState } from '../../control';
import { useGetDeviceStatus } from '../devices/deviceStatus';
import { EditMembersButton } from './EditMembersButton';

export function DevicesCard({
  group,
  devices,
}: {
  group: Group;
  devices: readonly Device[];
}): ReactElement {
  const { t } = useTranslation(['groups', 'devices']);
  const navigation = useNavigation();
  const getDeviceState = useGetDeviceState();
  const getDeviceStatus = useGetDeviceStatus();
  const isLargeText = useIsLargeText();
  const onlineCount = devices.filter((device) => getDeviceState(device) === 'online').length;
  const detail =
    onlineCount === devices.length
      ? t('onlineCount', { count: onlineCount })
      : t('partlyOnline', { onlineCount, totalCount: devices.length });

  function renderDevice(device: Device, onPress: () => void): ReactElement {
    const status = getDeviceStatus(device);
    const statusLabel = t(`devices:statuses.${status}`);
    return (
      <ListRow
        icon={device.kind === 'fan' ? 'aperture' : 'bulb'}
        title={device.name}
        subtitle={isLargeText ? statusLabel : undefined}
        trailing={!isLargeText && <StatusDot tone={STATUS_TONES[status]} label={statusLabel} />}
        onPress={onPress}
      />
    );
  }

  return (
    <SectionCard
      icon="bulb"
      title={t('devices')}
      detail={detail}
      isCollapsible
      isInitiallyCollapsed={group.kind === 'zone'}
    >
      <TruncatedList
        title={t('devices')}
        searchLabel={t('group.search')}
        items={devices}
        renderItem={renderDevice}
        onSelect={(device) => navigation.navigate('DeviceDetail', { deviceId: device.id })}
      />
      {group.kind === 'group' && <EditMembersButton group={group} />}
    </SectionCard>
  );
}
