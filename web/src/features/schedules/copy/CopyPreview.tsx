import type { NetworkRecords, Schedule } from '@eavelight/api';
import { planScheduleCopies } from '@eavelight/core';
import { getDraftPreview, getNameListValues } from '@eavelight/core/text';
import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { type ReactElement, useMemo } from 'react';
import { IoBusiness } from 'react-icons/io5';
import { useStore } from 'zustand';

import { Banner, formatCount, QueryFallback, SectionCard } from '../../../components';
import { createId, getRecordsQuery, useRecords } from '../../../data';
import { TaskResultLabel } from '../../targets/TaskResultLabel';
import type { BatchStore } from '../../targets/useBatch';
import { DraftNotices } from '../DraftNotices';
import { useScheduleContext } from '../useScheduleContext';
import { COPY_ERROR_MESSAGES, type Destination } from './copySchedules';

interface CopyNoticesProps {
  schedules: readonly Schedule[];
  destinationRecords: NetworkRecords;
  groupIds: string[];
}

function CopyNotices({ schedules, destinationRecords, groupIds }: CopyNoticesProps): ReactElement {
  const source = useScheduleContext(useRecords()).records;
  const context = useScheduleContext(destinationRecords);
  // `context.now` lags by up to a minute, and the copies must be newer than every saved schedule.
  const plan = useMemo(
    () =>
      planScheduleCopies(source, schedules, context.records, {
        groupIds,
        createId,
        now: context.now + millisecondsInMinute,
      }),
    [source, schedules, context, groupIds],
  );
  const preview = useMemo(
    () => getDraftPreview(plan.error ? [] : plan.schedules, context),
    [plan, context],
  );
  if (plan.error) return <Banner tone="danger">{COPY_ERROR_MESSAGES[plan.error]}</Banner>;
  if (plan.schedules.length === 0)
    return <p className="hint">Already there. Nothing will be added.</p>;
  return (
    <>
      <p className="hint">
        {preview.firstRun}.
        {plan.effects.length > 0 &&
          ` Also copies ${getNameListValues(plan.effects).names} to its effects.`}
      </p>
      <DraftNotices notices={preview.notices} />
    </>
  );
}

interface CopyPreviewProps {
  schedules: readonly Schedule[];
  destination: Destination;
  store: BatchStore;
}

/** What copying to one network would do or, after the copy, its result. */
export function CopyPreview({
  schedules,
  destination: { network, groupIds },
  store,
}: CopyPreviewProps): ReactElement {
  const query = useQuery(getRecordsQuery(network));
  const hasResult = useStore(store, ({ results }) => results.has(network.id));
  const notices = query.data ? (
    <CopyNotices
      schedules={schedules}
      destinationRecords={query.data.records}
      groupIds={groupIds}
    />
  ) : (
    <QueryFallback query={query} />
  );
  return (
    <SectionCard
      icon={IoBusiness}
      title={network.name}
      trailing={<span className="hint">{formatCount(groupIds.length, 'group')}</span>}
    >
      {hasResult ? <TaskResultLabel store={store} taskId={network.id} /> : notices}
    </SectionCard>
  );
}
