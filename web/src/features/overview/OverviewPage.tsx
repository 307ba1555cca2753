import type { ReactElement } from 'react';

import { PageHeader } from '../../components';
import { AttentionCard } from './AttentionCard';
import { NetworksCard } from './NetworksCard';
import { NetworksGate } from './NetworksGate';
import { SummaryCard } from './SummaryCard';

export function OverviewPage(): ReactElement {
  return (
    <>
      <PageHeader title="Overview" subtitle="All your networks, as they are right now" />
      <NetworksGate>
        {(overviews) => (
          <>
            <SummaryCard overviews={overviews} />
            <div className="grid items-start gap-3 xl:grid-cols-[1fr_20rem]">
              <NetworksCard overviews={overviews} />
              <AttentionCard overviews={overviews} />
            </div>
          </>
        )}
      </NetworksGate>
    </>
  );
}
