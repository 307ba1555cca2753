import type { Group } from '@eavelight/api';
import {
  type EpochDay,
  explainSegment,
  formatMonthDay,
  getNights,
  getSchedulePlan,
  getTimelineRange,
} from '@eavelight/core';
import {
  describeAction,
  describeDates,
  describeSegmentHours,
  describeSegmentReasons,
  formatTime,
} from '@eavelight/core/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Divider, EmptyState, IconButton, ListRow, Text } from '../../../components';
import { ActionSwatch } from '../ActionSwatch';
import type { SchedulesParamList } from '../routes';
import { useScheduleContext } from '../useScheduleContext';
import { NightTrack, TimelineAxis } from './Timeline';

interface NightDetailsProps {
  group: Group;
  day: EpochDay;
  onDayChange: (day: EpochDay) => void;
  onOpenEditor: (params: SchedulesParamList['ScheduleEditor']) => void;
}

export function NightDetails({
  group,
  day,
  onDayChange,
  onOpenEditor,
}: NightDetailsProps): ReactElement {
  const { t } = useTranslation('schedules', { keyPrefix: 'calendar' });
  const { records, timezone, today } = useScheduleContext();
  const nights = getNights(records, group.id, day, 1);
  const [night] = nights;
  const range = getTimelineRange(nights);
  const { sunset } = getSchedulePlan(records).calendar.getSunTimes(day);
  return (
    <>
      {night && night.segments.length > 0 ? (
        <View className="pb-1.5">
          <TimelineAxis range={range} />
          <NightTrack night={night} range={range} />
        </View>
      ) : (
        <EmptyState title={t('nothing')} message={t('nothingDetail')} />
      )}
      {night?.segments.map((segment) => (
        <View key={segment.startsAt} className="gap-1">
          <ListRow
            leading={<ActionSwatch action={segment.schedule} size={44} />}
            title={segment.schedule.name}
            subtitle={`${describeAction(segment.schedule)} · ${describeDates(segment.schedule, day)}`}
            onPress={() => onOpenEditor({ scheduleId: segment.schedule.id })}
          />
          <View className="pl-14">
            <Text variant="secondary" weight="semibold">
              {describeSegmentHours(segment, timezone)}
            </Text>
            <Text variant="secondary" color="muted">
              {describeSegmentReasons(explainSegment(records, group.id, segment))}
            </Text>
          </View>
        </View>
      ))}
      <Button
        variant="link"
        icon="add"
        label={t('addForDate')}
        className="-my-2"
        onPress={() => onOpenEditor({ groupId: group.id, yearlyDate: formatMonthDay(day) })}
      />
      <Divider />
      {/* At the bottom, the arrows stay under the thumb when the sheet's height changes. */}
      <View className="flex-row items-center gap-2">
        <IconButton
          isOutlined
          icon="chevron-back"
          label={t('previous')}
          isDisabled={day <= today}
          onPress={() => onDayChange(day - 1)}
        />
        <View className="flex-1">
          <Text variant="secondary" weight="semibold" numberOfLines={1} className="text-center">
            {group.name}
          </Text>
          {sunset !== null && (
            <Text variant="secondary" color="muted" className="text-center">
              {t('sunset', { time: formatTime(sunset, timezone) })}
            </Text>
          )}
        </View>
        <IconButton
          isOutlined
          icon="chevron-forward"
          label={t('next')}
          onPress={() => onDayChange(day + 1)}
        />
      </View>
    </>
  );
}
