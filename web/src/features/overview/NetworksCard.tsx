import type { NetworkOverview } from '@eavelight/api';
import type { ReactElement } from 'react';
import { IoBusiness } from 'react-icons/io5';
import { Link } from 'react-router';

import {
  Badge,
  formatNumber,
  ProgressBar,
  SectionCard,
  StatusDot,
  TitleCell,
} from '../../components';
import { describeGateway, describeNetwork, describeScheduleSync } from './networkText';

function NetworkRow({ overview }: { overview: NetworkOverview }): ReactElement {
  const { network, onlineDeviceCount } = overview;
  return (
    <tr className="relative h-[3.75rem] border-t border-divider hover:bg-gray-500/10">
      <td>
        <Link to={`/networks/${network.id}`} className="block rounded after:absolute after:inset-0">
          <TitleCell title={network.name} subtitle={describeNetwork(network)} />
        </Link>
      </td>
      <td>
        <p className="mb-1.5 text-xs text-muted">
          <b className="text-foreground">{formatNumber(onlineDeviceCount)}</b> of{' '}
          {formatNumber(network.deviceCount)}
        </p>
        <ProgressBar
          label={`Devices online in ${network.name}`}
          tone="success"
          value={onlineDeviceCount}
          maximum={network.deviceCount}
        />
      </td>
      <td>
        <StatusDot {...describeGateway(network)} />
      </td>
      <td>
        <Badge {...describeScheduleSync(overview)} />
      </td>
    </tr>
  );
}

export function NetworksCard({ overviews }: { overviews: NetworkOverview[] }): ReactElement {
  return (
    <SectionCard icon={IoBusiness} title="Your networks" className="overflow-hidden">
      <div className="-mx-4 -mb-4">
        <table className="w-full table-fixed text-left text-secondary [&_td]:pl-4 [&_th]:pl-4 [&_th]:font-semibold">
          <thead>
            <tr className="h-8 text-xs text-muted">
              <th>Network</th>
              <th className="w-36">Devices online</th>
              <th className="w-44">Gateway</th>
              <th className="w-40">Schedules</th>
            </tr>
          </thead>
          <tbody>
            {overviews.map((overview) => (
              <NetworkRow key={overview.network.id} overview={overview} />
            ))}
          </tbody>
        </table>
      </div>
    </SectionCard>
  );
}
