import type { ReactElement } from 'react';

import { PageHeader } from '../../components';
import { AlertsCard } from './AlertsCard';
import { NetworksCard } from './NetworksCard';
import { RequireNetworks } from './RequireNetworks';
import { SummaryCard } from './SummaryCard';

export function OverviewPage(): ReactElement {
  return (
    <>
      <PageHeader title="Overview" subtitle="All your networks, as they are right now" />
      <RequireNetworks>
        {(overviews) => (
          <>
            <SummaryCard overviews={overviews} />
            <div className="grid items-start gap-3 xl:grid-cols-[1fr_20rem]">
              <NetworksCard overviews={overviews} />
              <AlertsCard overviews={overviews} />
            </div>
          </>
        )}
      </RequireNetworks>
    </>
  );
}
