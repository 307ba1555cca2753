import type { Group, NetworkRecords } from '@eavelight/api';
import {
  getCalendarMonths,
  getMainSchedules,
  getNights,
  getSchedulePlan,
  sortByName,
} from '@eavelight/core';
import { formatDay, i18n, type ScheduleEditorParams } from '@eavelight/core/text';
import { daysInWeek } from 'date-fns/constants';
import { maxBy } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';
import { IoCalendar, IoReorderFour } from 'react-icons/io5';
import { useSearchParams } from 'react-router';

import { getAppearanceBackground, GroupOptions, SectionCard, SelectField } from '../../components';
import { useRecords } from '../../data';
import { ScheduleEditor } from '../schedules/editor/ScheduleEditor';
import { NoGroupsState } from '../schedules/NoGroupsState';
import { useScheduleContext } from '../schedules/useScheduleContext';
import { NightCard } from './NightCard';
import { Timeline } from './Timeline';
import { YearGrid } from './YearGrid';

const t = i18n.getFixedT(null, 'schedules', 'calendar');

function findMostScheduledGroup(records: NetworkRecords): Group | undefined {
  const { getGroupSet } = getSchedulePlan(records);
  return maxBy(
    sortByName(Object.values(records.groups)),
    ({ id }) => getGroupSet(id).schedules.length,
  );
}

export function CalendarPage(): ReactElement {
  const context = useScheduleContext(useRecords());
  const { records, today } = context;
  const [searchParams, setSearchParams] = useSearchParams();
  const [requestedDay, setRequestedDay] = useState(today);
  const [editorParams, setEditorParams] = useState<ScheduleEditorParams | null>(null);
  const groupId = useMemo(
    () => (records.groups[searchParams.get('group') ?? ''] ?? findMostScheduledGroup(records))?.id,
    [records, searchParams],
  );
  const months = useMemo(
    () => (groupId ? getCalendarMonths(records, groupId, today) : []),
    [records, groupId, today],
  );
  if (!groupId) return <NoGroupsState />;
  const selectedDay = Math.max(requestedDay, today);
  const weekNights = getNights(records, groupId, selectedDay, daysInWeek);

  return (
    <div className="grid items-start gap-3 xl:grid-cols-[1fr_21rem]">
      <SectionCard
        icon={IoCalendar}
        title={t('year')}
        trailing={
          <SelectField
            isLabelHidden
            label="Group"
            className="-mr-2 w-64"
            value={groupId}
            onChange={(event) => setSearchParams({ group: event.target.value }, { replace: true })}
          >
            <GroupOptions groups={records.groups} />
          </SelectField>
        }
      >
        <YearGrid
          months={months}
          today={today}
          selectedDay={selectedDay}
          onSelect={setRequestedDay}
        />
        <ul
          aria-label="Legend"
          className="flex flex-wrap gap-x-4 gap-y-1.5 border-t border-divider pt-3 text-xs empty:hidden"
        >
          {getMainSchedules(months.flatMap(({ nights }) => nights)).map((schedule) => (
            <li key={schedule.id} className="flex items-center gap-1.5">
              <span
                className="h-2 w-5 rounded-full ring-1 ring-inset ring-black/10"
                style={{ background: getAppearanceBackground(schedule, 90) }}
              />
              {schedule.name}
            </li>
          ))}
        </ul>
      </SectionCard>
      <div className="top-0 grid min-w-0 gap-3 max-xl:order-first max-xl:grid-cols-2 xl:sticky">
        <NightCard
          context={context}
          groupId={groupId}
          night={weekNights[0]!}
          onOpenEditor={setEditorParams}
        />
        <SectionCard
          icon={IoReorderFour}
          title={selectedDay === today ? t('week') : `Week from ${formatDay(selectedDay)}`}
        >
          <Timeline nights={weekNights} />
        </SectionCard>
      </div>
      {editorParams && (
        <ScheduleEditor params={editorParams} onClose={() => setEditorParams(null)} />
      )}
    </div>
  );
}
