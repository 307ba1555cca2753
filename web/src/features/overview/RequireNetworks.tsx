import type { NetworkOverview } from '@eavelight/api';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { IoPhonePortraitOutline } from 'react-icons/io5';

import { EmptyState, QueryFallback } from '../../components';
import { overviewQuery } from '../../data';

interface RequireNetworksProps {
  children: (overviews: NetworkOverview[]) => ReactElement;
}

/** Renders `children` once the overview has loaded with at least one network. */
export function RequireNetworks({ children }: RequireNetworksProps): ReactElement {
  const query = useQuery(overviewQuery);
  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.length > 0) return children(query.data);
  return (
    <EmptyState
      icon={IoPhonePortraitOutline}
      title="No networks yet"
      message="Create a network or enter an invite code in the Eavelight app, with this same e-mail. It will appear here right away."
    />
  );
}
