import type { Device, Group } from '@eavelight/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SectionCard, StatusDot } from '../../components';
import { useGetDeviceState } from '../../control';
import { EditMembersButton } from './EditMembersButton';
import { TruncatedList } from './TruncatedList';

const STATE_TONES = {
  unprovisioned: 'neutral',
  provisioning: 'warning',
  online: 'success',
  offline: 'neutral',
  failed: 'danger',
} as const;

export function DevicesCard({
  group,
  devices,
}: {
  group: Group;
  devices: readonly Device[];
}): ReactElement {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const getDeviceState = useGetDeviceState();
  const onlineCount = devices.filter((device) => getDeviceState(device) === 'online').length;
  const detail =
    onlineCount === devices.length
      ? t('onlineCount', { count: onlineCount })
      : t('partlyOnline', { onlineCount, totalCount: devices.length });

  function renderDevice(device: Device, onPress: () => void): ReactElement {
    const state = getDeviceState(device);
    return (
      <ListRow
        icon={device.kind === 'fan' ? 'aperture' : 'bulb'}
        title={device.name}
        trailing={<StatusDot tone={STATE_TONES[state]} label={t(`deviceStates.${state}`)} />}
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
