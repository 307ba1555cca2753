import type { ScheduleWrite } from '@eavelight/api';
import { applyScheduleDrafts, getNextRun, getNights } from '@eavelight/core';
import { describeTiming, getDraftPreview } from '@eavelight/core/text';
import { daysInWeek } from 'date-fns/constants';
import { isEqual } from 'es-toolkit';
import { memo, type ReactElement, useMemo } from 'react';

import { useRecords } from '../../../data';
import { Timeline } from '../../calendar/Timeline';
import { DraftNotices } from '../DraftNotices';
import { useScheduleContext } from '../useScheduleContext';

/** The first run, the week that it starts, and the overlap and storage notices of a valid draft. */
export const DraftDetails = memo(
  function DraftDetails({ draft }: { draft: ScheduleWrite }): ReactElement {
    const context = useScheduleContext(useRecords());
    const [groupId = ''] = draft.groupIds;
    const preview = useMemo(() => getDraftPreview([draft], context), [draft, context]);
    const nights = useMemo(() => {
      const draftRecords = applyScheduleDrafts(context.records, [draft]);
      const { running, next } = getNextRun(draftRecords, draft.id, context.now);
      return getNights(draftRecords, groupId, (running ?? next)?.day ?? context.today, daysInWeek);
    }, [draft, context, groupId]);
    return (
      <>
        <div>
          <p className="font-semibold">{describeTiming(draft, context.today)}</p>
          <p className="hint">{preview.firstRun}</p>
        </div>
        <div className="border-t border-divider pt-3">
          <p className="mb-2 truncate text-xs font-semibold">
            First week on {context.records.groups[groupId]?.name}
          </p>
          <Timeline nights={nights} />
        </div>
        <DraftNotices notices={preview.notices} />
      </>
    );
  },
  // Evaluating a year of schedules is too slow to repeat for each character of the name.
  (previous, next) => isEqual({ ...previous.draft, name: '' }, { ...next.draft, name: '' }),
);
