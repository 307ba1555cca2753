import type { Device, Group } from '@eavelight/api';
import { getDeviceGroups, getRejectedGroups } from '@eavelight/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, SectionCard, Text, TruncatedList } from '../../../components';
import { usePermission, useRecords } from '../../../sync';
import { ChangeGroupsButton } from './ChangeGroupsButton';

export function DeviceGroupsCard({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const navigation = useNavigation();
  const canCommission = usePermission('commission');
  const groups = useRecords((records) => getDeviceGroups(records, device.id));
  const rejectedGroups = useRecords((records) => getRejectedGroups(records, device.id));

  function renderGroup(group: Group, onPress: () => void): ReactElement {
    const { kind, name, deviceIds } = group;
    const position = deviceIds.indexOf(device.id) + 1;
    return (
      <ListRow
        icon={kind === 'zone' ? 'layers' : 'grid'}
        title={name}
        subtitle={
          kind === 'zone'
            ? t('common:zone')
            : t('detail.position', { position, count: deviceIds.length })
        }
        trailing={
          rejectedGroups.includes(group) && <Badge tone="warning" label={t('detail.noRoom')} />
        }
        onPress={onPress}
      />
    );
  }

  return (
    <SectionCard icon="grid" title={t('detail.groups')}>
      {groups.length === 0 && (
        <Text variant="secondary" color="muted">
          {t('detail.noGroups')}
        </Text>
      )}
      <TruncatedList
        title={t('detail.groups')}
        searchLabel={t('common:target.search')}
        items={groups}
        renderItem={renderGroup}
        onSelect={({ id }) => navigation.navigate('GroupDetail', { groupId: id })}
      />
      {canCommission && <ChangeGroupsButton device={device} memberGroups={groups} />}
    </SectionCard>
  );
}
