import type { Network } from '@eavelight/api';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import {
  IoAlarmOutline,
  IoCalendarOutline,
  IoListOutline,
  IoPulseOutline,
  IoSparklesOutline,
} from 'react-icons/io5';
import { NavLink, Outlet, useParams } from 'react-router';

import {
  Badge,
  formatCount,
  formatNumber,
  NotFoundState,
  PageHeader,
  ProgressBar,
  QueryFallback,
} from '../components';
import { getRecordsQuery, overviewQuery, useLoadedDeviceCounts } from '../data';
import { describeGateway, describeNetwork } from '../features/overview/networkText';

const TABS = [
  { path: 'devices', label: 'Devices', icon: IoListOutline },
  { path: 'schedules', label: 'Schedules', icon: IoAlarmOutline },
  { path: 'calendar', label: 'Calendar', icon: IoCalendarOutline },
  { path: 'effects', label: 'Effects', icon: IoSparklesOutline },
  { path: 'activity', label: 'Activity', icon: IoPulseOutline },
];

function LoadProgress({ network: { id, deviceCount } }: { network: Network }): ReactElement {
  const loadedCount = useLoadedDeviceCounts((counts) => Math.min(counts[id] ?? 0, deviceCount));
  return (
    <>
      <ProgressBar label="Devices loaded" value={loadedCount} maximum={deviceCount} />
      <p className="hint">
        {formatNumber(loadedCount)} of {formatCount(deviceCount, 'device')}
      </p>
    </>
  );
}

function NetworkContent({ network }: { network: Network }): ReactElement {
  const query = useQuery(getRecordsQuery(network));
  const loadedRecords = query.data?.records;
  // The overview's copy of the network also follows gateway presence, which has no revision.
  const records = useMemo(
    () => loadedRecords && { ...loadedRecords, network },
    [loadedRecords, network],
  );
  if (records) return <Outlet context={records} />;
  return (
    <QueryFallback query={query}>
      <LoadProgress network={network} />
    </QueryFallback>
  );
}

export function NetworkLayout(): ReactElement {
  const { networkId } = useParams();
  const query = useQuery(overviewQuery);
  if (!query.data) return <QueryFallback query={query} />;
  const network = query.data.find((overview) => overview.network.id === networkId)?.network;
  if (!network) return <NotFoundState />;
  return (
    <>
      <PageHeader title={network.name} subtitle={describeNetwork(network)}>
        <Badge {...describeGateway(network)} />
      </PageHeader>
      <nav aria-label="Network" className="mb-1 flex gap-6 border-b border-track">
        {TABS.map(({ path, label, icon: Icon }) => (
          <NavLink
            key={path}
            to={path}
            className="-mb-px flex h-11 items-center gap-2 border-b-[3px] border-transparent text-secondary font-semibold text-muted hover:text-foreground aria-[current=page]:border-accent aria-[current=page]:text-link"
          >
            <Icon aria-hidden size={18} />
            {label}
          </NavLink>
        ))}
      </nav>
      <NetworkContent key={network.id} network={network} />
    </>
  );
}
