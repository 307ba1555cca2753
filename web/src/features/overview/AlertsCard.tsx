import type { NetworkOverview } from '@eavelight/api';
import type { ReactElement } from 'react';
import { IoCheckmark, IoChevronForward, IoNotifications } from 'react-icons/io5';
import { Link } from 'react-router';

import { Badge, EmptyState, IconAvatar, SectionCard, useCurrentTime } from '../../components';
import { getAlerts } from './alerts';

export function AlertsCard({ overviews }: { overviews: NetworkOverview[] }): ReactElement {
  const alerts = getAlerts(overviews, useCurrentTime());
  return (
    <SectionCard
      icon={IoNotifications}
      title="Needs attention"
      trailing={alerts.length > 0 && <Badge tone="warning" label={String(alerts.length)} />}
    >
      {alerts.length === 0 && (
        <EmptyState
          icon={IoCheckmark}
          title="All is well"
          message="Offline devices, gateway trouble and unsent schedules will show up here."
        />
      )}
      <ul className="-mx-2 empty:hidden">
        {alerts.map(({ network, tone, icon, label, hint, path }) => (
          <li key={`${network.id} ${label}`}>
            <Link
              to={`/networks/${network.id}/${path}`}
              className="flex items-center gap-3 rounded-tile p-2 hover:bg-gray-500/10"
            >
              <IconAvatar tone={tone} icon={icon} />
              <span className="min-w-0 flex-1">
                <span className="block text-secondary font-semibold">{label}</span>
                <span className="block truncate text-xs">{network.name}</span>
                <span className="block text-xs text-muted">{hint}</span>
              </span>
              <IoChevronForward aria-hidden className="text-muted" />
            </Link>
          </li>
        ))}
      </ul>
    </SectionCard>
  );
}
