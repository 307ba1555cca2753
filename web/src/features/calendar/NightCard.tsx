import { explainSegment, formatMonthDay, getSchedulePlan, type Night } from '@eavelight/core';
import {
  describeSegmentHours,
  describeSegmentReasons,
  formatDay,
  formatTime,
  i18n,
  type ScheduleContext,
  type ScheduleEditorParams,
} from '@eavelight/core/text';
import type { ReactElement } from 'react';
import { IoAdd, IoMoon, IoPencil } from 'react-icons/io5';

import { Button, IconButton, SectionCard, Swatch } from '../../components';

const t = i18n.getFixedT(null, 'schedules', 'calendar');

interface NightCardProps {
  context: ScheduleContext;
  groupId: string;
  night: Night;
  onOpenEditor: (params: ScheduleEditorParams) => void;
}

export function NightCard({
  context: { records, timezone },
  groupId,
  night: { day, segments },
  onOpenEditor,
}: NightCardProps): ReactElement {
  const { sunset } = getSchedulePlan(records).calendar.getSunTimes(day);
  return (
    <SectionCard
      icon={IoMoon}
      title={formatDay(day, 'EEE, MMM d')}
      trailing={
        sunset !== null && (
          <span className="hint">{t('sunset', { time: formatTime(sunset, timezone) })}</span>
        )
      }
    >
      {segments.length === 0 && <p className="hint">{t('nothingDetail')}</p>}
      {segments.map((segment) => (
        <div key={segment.startsAt} className="flex gap-3 text-secondary">
          <Swatch appearance={segment.schedule} />
          <div className="min-w-0 flex-1 break-words">
            <p className="font-semibold">{segment.schedule.name}</p>
            <p>{describeSegmentHours(segment, timezone)}</p>
            <p className="text-xs text-muted">
              {describeSegmentReasons(explainSegment(records, groupId, segment))}
            </p>
          </div>
          <IconButton
            icon={IoPencil}
            label={`Edit ${segment.schedule.name}`}
            onClick={() => onOpenEditor({ scheduleId: segment.schedule.id })}
          />
        </div>
      ))}
      <Button
        icon={IoAdd}
        onClick={() => onOpenEditor({ groupId, yearlyDate: formatMonthDay(day) })}
      >
        {t('addForDate')}
      </Button>
    </SectionCard>
  );
}
