import type { Network } from '@eavelight/api';
import { DEFAULT_LIGHT_STATE } from '@eavelight/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { House } from '../../components';
import { NetworkProvider, useApi, useSyncState } from '../../sync';
import { useHousePreview } from '../home/useHousePreview';
import { fetchReportedPreview } from './fetchReportedPreview';

function LiveHouse(): ReactElement {
  return <House {...useHousePreview()} isAnimated={false} />;
}

function ReportedHouse({ network }: { network: Network }): ReactElement {
  const api = useApi();
  const hasDevices = network.deviceCount > 0;
  const { data: preview } = useQuery({
    queryKey: ['lightPreview', network.id],
    queryFn: ({ signal }) => fetchReportedPreview(api, network.id, signal),
    enabled: useIsFocused() && hasDevices,
  });
  const illustrationState = { ...DEFAULT_LIGHT_STATE, on: hasDevices };
  return <House state={illustrationState} {...preview} isAnimated={false} />;
}

/** Only the last opened network has a controller. The others show their last reported state. */
export function NetworkHouse({ network }: { network: Network }): ReactElement {
  const isControlled = useSyncState((state) => state.lastNetworkId === network.id);
  const reportedHouse = <ReportedHouse network={network} />;
  if (!isControlled) return reportedHouse;
  return (
    <NetworkProvider networkId={network.id} fallback={reportedHouse}>
      <LiveHouse />
    </NetworkProvider>
  );
}
