import type { Group } from '@eavelight/api';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarHeader, Button, EmptyState, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/paramLists';
import { usePermission, useRecords } from '../../sync';
import { ScenesCard } from '../scenes/ScenesCard';
import { DevicesCard } from './DevicesCard';
import { EditMembersButton } from './EditMembersButton';
import { FansCard } from './FansCard';
import { GroupMenuButton } from './GroupMenuButton';
import { GroupUnavailableScreen } from './GroupUnavailableScreen';
import { LightControlCard } from './LightControlCard';
import { SubscriptionFullBanner } from './SubscriptionFullBanner';
import { TargetPowerButton } from './TargetControls';
import { useGroupContents } from './useGroupContents';
import { useGroupDescription } from './useGroupDescription';
import { ZoneGroupsCard } from './ZoneGroupsCard';

/** Subscribes to the light state itself, so that a drag does not render the whole screen. */
function GroupHeader({ group, children }: { group: Group; children: ReactNode }): ReactElement {
  const description = useGroupDescription(group.id);
  return (
    <BarHeader title={group.name} subtitle={description}>
      {children}
    </BarHeader>
  );
}

export function GroupDetailScreen({ route, navigation }: ScreenProps<'GroupDetail'>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation('groups');
  const canCommission = usePermission('commission');
  const group = useRecords((records) => records.groups[groupId]);
  const { devices, fans, lightCount, capabilities } = useGroupContents(groupId);
  if (!group) return <GroupUnavailableScreen reason="deleted" />;

  const header = (
    <GroupHeader group={group}>
      {devices.length > 0 && (
        <TargetPowerButton target={{ kind: 'group', id: groupId }} name={group.name} />
      )}
      {canCommission ? <GroupMenuButton group={group} /> : <View className="w-1.5" />}
    </GroupHeader>
  );

  if (devices.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="bulb-outline"
          title={t(`${group.kind}.emptyTitle`)}
          message={t(`${group.kind}.emptyMessage`)}
        >
          {canCommission && group.kind === 'group' && (
            <Button
              icon="search"
              label={t('addLights')}
              onPress={() => navigation.navigate('AddLights', { groupId })}
            />
          )}
          <EditMembersButton group={group} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <SubscriptionFullBanner group={group} />
      {lightCount > 0 && <LightControlCard group={group} capabilities={capabilities} />}
      {lightCount > 0 && <ScenesCard groupId={groupId} />}
      {fans.length > 0 && <FansCard group={group} fans={fans} />}
      {group.kind === 'zone' && (
        <ZoneGroupsCard
          zone={group}
          onSelect={({ id }) => navigation.push('GroupDetail', { groupId: id })}
        />
      )}
      <DevicesCard group={group} devices={devices} />
    </Screen>
  );
}
