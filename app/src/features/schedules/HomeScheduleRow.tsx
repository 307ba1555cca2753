import { getScheduleActivity, type ScheduleActivity } from '@eavelight/core';
import { formatStart, formatTime, type ScheduleContext } from '@eavelight/core/text';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Chip, Icon, Text, useIsLargeText } from '../../components';
import { useHasManualChange, useLightCommands } from '../../control';
import { i18n } from '../../i18n';
import { useScheduleContext } from './useScheduleContext';

const NETWORK_TARGET = { kind: 'network' } as const;

function describeActivity({ running, next }: ScheduleActivity, context: ScheduleContext): string {
  const t = i18n.getFixedT(null, 'schedules', 'home');
  if (running) {
    const { name } = running.schedule;
    return running.endsAt === null
      ? t('running', { name })
      : t('runningUntil', { name, time: formatTime(running.endsAt, context.timezone) });
  }
  if (!next) return t('none');
  return t('next', { name: next.schedule.name, ...formatStart(next.startsAt, context) });
}

/** The running or next schedule, and "Resume schedule" after a manual change. */
export function HomeScheduleRow(): ReactElement {
  const { t } = useTranslation('schedules');
  const navigation = useNavigation();
  const commands = useLightCommands();
  const context = useScheduleContext();
  const activity = useMemo(
    () => getScheduleActivity(context.records, NETWORK_TARGET, context.now),
    [context],
  );
  const schedule = (activity.running ?? activity.next)?.schedule;
  const isPaused = useHasManualChange(NETWORK_TARGET) && schedule !== undefined;
  const isLargeText = useIsLargeText();
  const scheduleIcon = activity.running ? 'moon' : 'time';
  return (
    <View className={`pr-2 ${isLargeText ? 'flex-col items-stretch' : 'flex-row items-center'}`}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Tabs', { screen: 'Schedules' })}
        className={`min-h-11 flex-row items-center gap-2 py-1 pl-3 pr-1 active:opacity-60 ${isLargeText ? 'flex-none' : 'flex-1'}`}
      >
        <Icon name={isPaused ? 'pause-circle' : scheduleIcon} size={18} color="link" />
        {/* At most two lines, so that a manual change does not move the control being dragged. */}
        <View className="flex-1">
          <Text variant="secondary" numberOfLines={isPaused ? 1 : 2}>
            {isPaused ? schedule.name : describeActivity(activity, context)}
          </Text>
          {isPaused && (
            <Text variant="caption" weight="medium" color="muted" numberOfLines={1}>
              {t('home.manual')}
            </Text>
          )}
        </View>
        {!isPaused && <Icon name="chevron-forward" size={18} color="muted" />}
      </Pressable>
      {isPaused && (
        <View className={isLargeText ? 'items-start pl-3' : 'items-end pl-0'}>
          <Chip
            label={t('home.resume')}
            onPress={() => void commands.resumeSchedule(NETWORK_TARGET)}
          />
        </View>
      )}
    </View>
  );
}
