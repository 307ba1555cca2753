import type { ActivityEntry } from '@eavelight/api';
import {
  type ActivityCategory,
  describeActivityAction,
  formatActivityDay,
  getActivityCategory,
  i18n,
} from '@eavelight/core/text';
import { useInfiniteQuery } from '@tanstack/react-query';
import { format } from 'date-fns';
import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';
import {
  IoAlarm,
  IoBulb,
  IoBusiness,
  IoHardwareChip,
  IoLayers,
  IoPeople,
  IoPulse,
  IoSparkles,
} from 'react-icons/io5';

import {
  Button,
  EmptyState,
  ErrorBanner,
  IconAvatar,
  QueryFallback,
  useCurrentTime,
} from '../../components';
import { getActivityQuery, useRecords } from '../../data';

const CATEGORY_ICONS: Record<ActivityCategory, IconType> = {
  network: IoBusiness,
  devices: IoBulb,
  groups: IoLayers,
  effects: IoSparkles,
  schedules: IoAlarm,
  people: IoPeople,
  connections: IoHardwareChip,
};

function ActivityRow({ entry }: { entry: ActivityEntry }): ReactElement {
  return (
    <li className="flex items-center gap-3 px-4 py-2.5 text-secondary">
      <IconAvatar tone="info" icon={CATEGORY_ICONS[getActivityCategory(entry.action)]} />
      <p className="min-w-0 flex-1 break-words">
        <b>{entry.actorName}</b> {describeActivityAction(entry)}
      </p>
      <time dateTime={entry.occurredAt} className="hint shrink-0">
        {format(entry.occurredAt, 'h:mm a')}
      </time>
    </li>
  );
}

export function ActivityPage(): ReactElement {
  const query = useInfiniteQuery(getActivityQuery(useRecords().network.id));
  const now = useCurrentTime();
  if (!query.data) return <QueryFallback query={query} />;
  const entries = query.data.pages.flatMap((page) => page.entries);
  if (entries.length === 0)
    return (
      <EmptyState
        icon={IoPulse}
        title={i18n.t('activity:emptyTitle')}
        message={i18n.t('activity:emptyMessage')}
      />
    );
  const entriesByDay = groupBy(entries, ({ occurredAt }) => formatActivityDay(occurredAt, now));
  return (
    <div className="flex max-w-4xl flex-col gap-4">
      {Object.entries(entriesByDay).map(([day, dayEntries]) => (
        <section key={day}>
          <h2 className="mb-2 text-subheading font-semibold">{day}</h2>
          <ul className="card divide-y divide-divider">
            {dayEntries.map((entry) => (
              <ActivityRow key={entry.id} entry={entry} />
            ))}
          </ul>
        </section>
      ))}
      {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
      {query.hasNextPage && (
        <Button
          className="self-center"
          isLoading={query.isFetchingNextPage}
          onClick={() => void query.fetchNextPage()}
        >
          Show earlier activity
        </Button>
      )}
    </div>
  );
}
