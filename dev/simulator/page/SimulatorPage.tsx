import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { AddDevicesPanel } from './AddDevicesPanel';
import { CentralsPanel } from './CentralsPanel';
import { ClockPanel } from './ClockPanel';
import { DevicePanel } from './DevicePanel';
import { MailPanel } from './MailPanel';
import { NetworkSection } from './NetworkSection';
import { groupByNetwork } from './sections';
import { useDevices } from './useDevices';

function createQueryClient(onCommandSettled: (error: Error | null) => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchInterval: 1_000, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({ onSettled: (_result, error) => onCommandSettled(error) }),
  });
}

export function SimulatorPage(): ReactElement {
  const { devices, isReachable } = useDevices();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [commandError, setCommandError] = useState<Error | null>(null);
  const [queryClient] = useState(() => createQueryClient(setCommandError));
  const errorText = isReachable
    ? commandError?.message
    : 'The simulator has stopped. This page continues when it is back.';

  return (
    <QueryClientProvider client={queryClient}>
      <main>
        <h1>Eavelight simulator</h1>
        {errorText && <p role="alert">{errorText}</p>}
        {devices?.size === 0 && (
          <p className="card secondary">No lights yet. Add some under “New lights”.</p>
        )}
        {groupByNetwork(devices?.values() ?? []).map((section) => (
          <NetworkSection
            key={section.id}
            section={section}
            selectedId={selectedId}
            onSelect={setSelectedId}
          />
        ))}
      </main>
      <aside>
        <DevicePanel device={selectedId === null ? undefined : devices?.get(selectedId)} />
        <MailPanel />
        <ClockPanel />
        <CentralsPanel />
        <AddDevicesPanel />
      </aside>
    </QueryClientProvider>
  );
}
