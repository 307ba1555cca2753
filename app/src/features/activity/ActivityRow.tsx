import type { ActivityEntry } from '@eavelight/api';
import {
  type ActivityCategory,
  describeActivityAction,
  formatActivityDay,
  getActivityCategory,
} from '@eavelight/core/text';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Divider, Icon, type IconName, Text } from '../../components';

const CATEGORY_ICONS: Record<ActivityCategory, IconName> = {
  network: 'home',
  devices: 'bulb',
  groups: 'grid',
  effects: 'sparkles',
  schedules: 'calendar',
  people: 'people',
  connections: 'link',
};

interface ActivityRowProps {
  entry: ActivityEntry;
  isFirstOfDay: boolean;
}

export function ActivityRow({ entry, isFirstOfDay }: ActivityRowProps): ReactElement {
  return (
    <>
      {isFirstOfDay ? (
        <Text role="heading" variant="subheading" className="pb-1 pt-3">
          {formatActivityDay(entry.occurredAt)}
        </Text>
      ) : (
        <Divider />
      )}
      <View accessible className="flex-row gap-3 py-2.5">
        <View className="h-9 w-9 items-center justify-center rounded-full bg-link-fill">
          <Icon name={CATEGORY_ICONS[getActivityCategory(entry.action)]} size={18} color="link" />
        </View>
        <View className="flex-1">
          <Text>
            <Text weight="bold">{entry.actorName}</Text> {describeActivityAction(entry)}
          </Text>
          <Text variant="secondary" color="muted">
            {format(entry.occurredAt, 'p')}
          </Text>
        </View>
      </View>
    </>
  );
}
