import type { Schedule } from '@eavelight/api';
import { getNextRun, resolveAction } from '@eavelight/core';
import {
  describeAction,
  describeGroups,
  describeNextRun,
  describeTiming,
} from '@eavelight/core/text';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FieldRow,
  LedRow,
  ListRow,
  runWithErrorToast,
  Sheet,
  type useSheet,
} from '../../../components';
import { useScheduleContext } from '../useScheduleContext';
import { useScheduleEdits } from '../useScheduleEdits';
import { RetryBanner } from './RetryBanner';
import { StorageFootnotes } from './StorageFootnotes';
import { useStatusDisplay } from './useStatusDisplay';
import { useStorageSummary } from './useStorageSummary';

function ScheduleDetails({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation('schedules');
  const context = useScheduleContext();
  const { records, now, today } = context;
  const { badge, explanation } = useStatusDisplay(schedule, now);
  const storage = useStorageSummary([schedule], now);
  const action = resolveAction(records, schedule.action);
  const priority = t('details.priority', { priority: schedule.priority });
  return (
    <>
      <LedRow state={action.state} effect={action.effect} />
      <RetryBanner schedules={[schedule]} now={now} />
      {!schedule.isRemovalPending && (
        <>
          <ListRow
            icon="color-palette"
            title={describeAction(action)}
            subtitle={`${describeGroups(records.groups, schedule.groupIds)} · ${priority}`}
          />
          <ListRow
            icon="time"
            title={describeNextRun(getNextRun(records, schedule.id, now), context)}
            subtitle={describeTiming(schedule, today)}
          />
        </>
      )}
      <ListRow icon={badge.icon} title={badge.label} subtitle={explanation} />
      <StorageFootnotes {...storage} />
    </>
  );
}

interface ScheduleSheetProps {
  schedule: Schedule;
  sheet: ReturnType<typeof useSheet>;
}

/** What a schedule does, whether the lights have it, and its Edit, Duplicate and Delete buttons. */
export function ScheduleSheet({
  schedule,
  sheet: { sheetProps, closeSheet },
}: ScheduleSheetProps): ReactElement {
  const { t } = useTranslation(['schedules', 'common']);
  const navigation = useNavigation();
  const { deleteSchedule } = useScheduleEdits();
  const buttons = (
    <>
      <Button
        label={t('details.edit')}
        onPress={() =>
          closeSheet(() => navigation.navigate('ScheduleEditor', { scheduleId: schedule.id }))
        }
      />
      <FieldRow>
        <Button
          isCompact
          variant="secondary"
          icon="copy-outline"
          label={t('details.duplicate')}
          onPress={() =>
            closeSheet(() =>
              navigation.navigate('ScheduleEditor', { sourceScheduleId: schedule.id }),
            )
          }
        />
        <Button
          isCompact
          variant="secondary"
          icon="trash-outline"
          label={t('common:delete')}
          onPress={() => closeSheet(() => runWithErrorToast(() => deleteSchedule(schedule)))}
        />
      </FieldRow>
    </>
  );
  return (
    <Sheet {...sheetProps} title={schedule.name} footer={!schedule.isRemovalPending && buttons}>
      <ScheduleDetails schedule={schedule} />
    </Sheet>
  );
}
