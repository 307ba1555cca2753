import type { Schedule } from '@eavelight/api';
import { getNextRun, resolveAction, isGatewayReady } from '@eavelight/core';
import {
  describeAction,
  describeGroups,
  describeNextRun,
  describeScheduleStatus,
  describeTiming,
  i18n,
} from '@eavelight/core/text';
import type { ColumnDef } from '@tanstack/react-table';
import { type ReactElement, useMemo } from 'react';
import { IoPencil, IoTrashOutline } from 'react-icons/io5';

import {
  Badge,
  defineColumn,
  IconButton,
  showErrorToast,
  Swatch,
  Switch,
  TitleCell,
  useCurrentTime,
} from '../../components';
import { api, useNetworkMutation, useRecords } from '../../data';
import { useScheduleContext } from './useScheduleContext';

interface CellProps {
  schedule: Schedule;
}

function NameCell({ schedule }: CellProps): ReactElement {
  const records = useRecords();
  const action = resolveAction(records, schedule.action);
  return (
    <div className="flex items-center gap-3">
      <div className="max-lg:hidden">
        <Swatch appearance={action} />
      </div>
      <TitleCell
        title={schedule.name}
        subtitle={`${describeAction(action)} · ${describeGroups(records.groups, schedule.groupIds)}`}
      />
    </div>
  );
}

function TimingCell({ schedule }: CellProps): ReactElement {
  const context = useScheduleContext(useRecords());
  const nextRun = useMemo(
    () => describeNextRun(getNextRun(context.records, schedule.id, context.now), context),
    [context, schedule.id],
  );
  return (
    <>
      <p>{describeTiming(schedule, context.today)}</p>
      <p className="text-xs text-muted">
        {schedule.isRemovalPending ? i18n.t('schedules:run.removing') : nextRun}
      </p>
    </>
  );
}

function StatusCell({ schedule }: CellProps): ReactElement {
  const records = useRecords();
  const { badge, explanation } = describeScheduleStatus(records, schedule, {
    now: useCurrentTime(),
    isComplete: true,
    hasControlPath: isGatewayReady(records.network),
  });
  return (
    <>
      <Badge tone={badge.tone} label={badge.label} description={explanation} />
      {badge.tone === 'danger' && <p className="mt-1 text-caption text-muted">{explanation}</p>}
    </>
  );
}

function EnabledSwitch({ schedule }: CellProps): ReactElement {
  const mutation = useNetworkMutation((networkId, enabled: boolean) =>
    api.updateSchedule(networkId, schedule.id, { enabled }),
  );
  return (
    <Switch
      label={`Run ${schedule.name}`}
      isChecked={mutation.isPending ? mutation.variables : schedule.enabled}
      onChange={(enabled) => void mutation.mutateAsync(enabled).catch(showErrorToast)}
    />
  );
}

export function defineScheduleColumns(
  onEdit: (params: { scheduleId: string }) => void,
  onDelete: (schedule: Schedule) => void,
): ColumnDef<Schedule>[] {
  return [
    defineColumn('Schedule', 'flex-[2] lg:flex-[4]', (schedule) => (
      <NameCell schedule={schedule} />
    )),
    defineColumn('When', 'flex-[3]', (schedule) => <TimingCell schedule={schedule} />),
    defineColumn('Priority', 'w-20 max-xl:hidden', ({ priority }) => priority),
    defineColumn('Status', 'w-36 xl:w-52', (schedule) => <StatusCell schedule={schedule} />),
    defineColumn(
      'Actions',
      'w-36',
      (schedule) =>
        !schedule.isRemovalPending && (
          <div className="flex items-center justify-between">
            <EnabledSwitch schedule={schedule} />
            <IconButton
              icon={IoPencil}
              label={`Edit ${schedule.name}`}
              onClick={() => onEdit({ scheduleId: schedule.id })}
            />
            <IconButton
              icon={IoTrashOutline}
              label={`Delete ${schedule.name}`}
              onClick={() => onDelete(schedule)}
            />
          </div>
        ),
    ),
  ];
}
