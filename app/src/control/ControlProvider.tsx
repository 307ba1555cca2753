import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';

import { useServices } from '../services';
import { useOpenNetwork, useSyncEngine } from '../sync';
import { acquireNetworkControl } from './acquireNetworkControl';
import type { NetworkControl } from './networkControl';
import { getScanner } from './sharedScanner';
import { useIsForeground } from './useIsForeground';
import { useSnapshot } from './useSnapshot';

const ControlContext = createContext<NetworkControl | null>(null);

interface ControlProviderProps {
  networkId: string | null;
  children: ReactNode;
}

function useOpenNetworkControl(networkId: string | null): NetworkControl | null {
  const services = useServices();
  const engine = useSyncEngine();
  const network = useOpenNetwork(networkId);
  const isReady = useSnapshot(network?.store, () => network?.store.getState().status === 'ready');
  const [control, setControl] = useState<NetworkControl | null>(null);

  useEffect(() => {
    if (!network || !isReady) return undefined;
    let isCurrent = true;
    const reference = acquireNetworkControl(services, engine, network);
    void reference.then((acquired) => {
      if (isCurrent) setControl(acquired.control);
    });
    return () => {
      isCurrent = false;
      setControl(null);
      void reference.then(({ release }) => release());
    };
  }, [services, engine, network, isReady]);

  return control?.network === network ? control : null;
}

function useBackgroundTaskRegistration(): void {
  const { backgroundTask } = useServices();
  const engine = useSyncEngine();
  useEffect(() => {
    backgroundTask.register().catch(console.warn);
    return () => {
      if (engine.store.getState().sessionStatus === 'signedOut')
        backgroundTask.unregister().catch(console.warn);
    };
  }, [backgroundTask, engine]);
}

/** Runs the controller of `networkId`, using Bluetooth only in the foreground. */
export function ControlProvider({ networkId, children }: ControlProviderProps): ReactNode {
  const { bleCentral } = useServices();
  const control = useOpenNetworkControl(networkId);
  const isForeground = useIsForeground();
  useBackgroundTaskRegistration();

  useEffect(() => {
    if (isForeground) void getScanner(bleCentral).refreshState();
  }, [bleCentral, isForeground]);

  useEffect(() => {
    const releaseRadio = isForeground ? control?.acquireRadio() : undefined;
    return () => void releaseRadio?.();
  }, [control, isForeground]);

  return <ControlContext value={control}>{children}</ControlContext>;
}

/** Null until the open network has loaded. */
export function useNetworkControl(): NetworkControl | null {
  return useContext(ControlContext);
}
