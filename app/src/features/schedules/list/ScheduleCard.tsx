import type { Schedule } from '@eavelight/api';
import { getNextRun, isScheduleActive, resolveAction } from '@eavelight/core';
import {
  describeGroups,
  describeNextRun,
  describeTiming,
  type ScheduleContext,
} from '@eavelight/core/text';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge, Card, runWithErrorToast, Switch, Text, useIsLargeText } from '../../../components';
import { ActionSwatch } from '../ActionSwatch';
import { useScheduleEdits } from '../useScheduleEdits';
import { useStatusDisplay } from './useStatusDisplay';

interface ScheduleCardProps {
  schedule: Schedule;
  context: ScheduleContext;
  onPress: () => void;
}

export function ScheduleCard({ schedule, context, onPress }: ScheduleCardProps): ReactElement {
  const { t } = useTranslation('schedules');
  const { records, now, today } = context;
  const { updateSchedule } = useScheduleEdits();
  const { badge } = useStatusDisplay(schedule, now);
  const nextRun = useMemo(() => getNextRun(records, schedule.id, now), [records, schedule.id, now]);
  const hasSeveralGroups = Object.keys(records.groups).length > 1;
  const idleColor = nextRun.next ? 'foreground' : 'muted';
  const isLargeText = useIsLargeText();
  const summary = (
    <View>
      <Text variant="secondary" color="muted">
        {describeTiming(schedule, today)}
      </Text>
      {hasSeveralGroups && (
        <Text variant="secondary" color="muted" numberOfLines={isLargeText ? 2 : 1}>
          {describeGroups(records.groups, schedule.groupIds)}
        </Text>
      )}
    </View>
  );
  return (
    <Card isPadded={false} hasError={badge.tone === 'danger'}>
      <Pressable role="button" onPress={onPress} className="gap-2.5 p-3 active:opacity-60">
        <View className="min-h-11 flex-row gap-3 pr-14">
          {!isLargeText && (
            <View className={isScheduleActive(schedule) ? 'opacity-100' : 'opacity-40'}>
              <ActionSwatch action={resolveAction(records, schedule.action)} size={44} />
            </View>
          )}
          <View className="flex-1 justify-center">
            <Text variant="subheading" numberOfLines={2}>
              {schedule.name}
            </Text>
            {!isLargeText && summary}
          </View>
        </View>
        {isLargeText && summary}
        <View className="flex-row flex-wrap items-center justify-between gap-1.5">
          <Text variant="secondary" color={nextRun.running ? 'link' : idleColor}>
            {schedule.isRemovalPending ? t('run.removing') : describeNextRun(nextRun, context)}
          </Text>
          <Badge {...badge} />
        </View>
      </Pressable>
      {/* A sibling of the button, because a screen reader cannot reach a nested control. */}
      {!schedule.isRemovalPending && (
        <View className="absolute right-3 top-3">
          <Switch
            key={schedule.id}
            label={schedule.name}
            isChecked={schedule.enabled}
            onChange={(enabled) =>
              runWithErrorToast(() => updateSchedule(schedule.id, { enabled }))
            }
          />
        </View>
      )}
    </Card>
  );
}
