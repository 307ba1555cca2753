import type { CommandTarget, Group } from '@eavelight/api';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card, Icon, LedRow, Text, useIsLargeText } from '../../components';
import { useOfflineDeviceCount } from '../../control';
import { TargetPowerButton, TargetSlider } from './TargetControls';
import { useGroupContents } from './useGroupContents';
import { useGroupDescription } from './useGroupDescription';
import { useLightPreview } from './useLightPreview';

interface GroupCardProps {
  group: Group;
  isVisible: boolean;
}

/** Subscribes to its own group's state, so that a drag on one card renders no unrelated card. */
export const GroupCard = memo(function GroupCard({ group, isVisible }: GroupCardProps) {
  const { t } = useTranslation(['groups', 'common']);
  const navigation = useNavigation();
  const { id: groupId, name } = group;
  const target: CommandTarget = { kind: 'group', id: groupId };
  const contents = useGroupContents(groupId);
  const preview = useLightPreview(target);
  const offlineCount = useOfflineDeviceCount(target);
  const isLargeText = useIsLargeText();
  const description = useGroupDescription(groupId);

  return (
    <Card>
      <Pressable
        role="button"
        aria-label={t('open', { name })}
        accessibilityHint={description}
        onPress={() => navigation.navigate('GroupDetail', { groupId })}
        className="gap-2.5 active:opacity-60"
      >
        <View className="min-h-11 justify-center pr-14">
          <View className="flex-row items-center gap-1">
            <Text variant="subheading" numberOfLines={isLargeText ? 2 : 1} className="shrink">
              {name}
            </Text>
            <Icon name="chevron-forward" size={15} color="muted" />
          </View>
          <Text variant="secondary" color="muted" numberOfLines={isLargeText ? 4 : 2}>
            {group.kind === 'zone' && (
              <Text variant="secondary" weight="semibold" color="link">
                {t('common:zone')} ·{' '}
              </Text>
            )}
            {description}
            {offlineCount > 0 && (
              <Text variant="secondary" color="warning">
                {' '}
                · {t('offlineCount', { count: offlineCount })}
              </Text>
            )}
          </Text>
        </View>
        {contents.lightCount > 0 && <LedRow {...preview} isAnimated={isVisible} />}
      </Pressable>
      <View className="absolute right-3 top-3">
        <TargetPowerButton target={target} name={name} isDisabled={contents.devices.length === 0} />
      </View>
      {contents.capabilities.dim && <TargetSlider target={target} name={name} field="brightness" />}
      {contents.capabilities.speed && <TargetSlider target={target} name={name} field="fanSpeed" />}
    </Card>
  );
});
