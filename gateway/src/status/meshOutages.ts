import { type Controller, type ControllerHost, getIds, type Scanner } from '@eavelight/controller';
import { getTargetDevices } from '@eavelight/core';

/** Longer than it takes to connect to another proxy. */
export const MESH_OUTAGE_DELAY_MS = 2 * 60_000;

/**
 * Marks every device offline when the radio works but finds no proxy, as after a tripped breaker.
 * Polling cannot, because it needs a proxy. Returns the unsubscribe function.
 */
export function reportMeshOutages(
  { status, store }: Pick<Controller, 'status' | 'store'>,
  host: Pick<ControllerHost, 'getRecords'>,
  { bluetoothState }: Pick<Scanner, 'bluetoothState'>,
): () => void {
  let timer: NodeJS.Timeout | undefined;

  function markDevicesOffline(): void {
    const onlineDevices = getTargetDevices(host.getRecords(), { kind: 'network' }).filter(
      (device) => (status.getHealth(device.id) ?? device).state === 'online',
    );
    status.setHealth(getIds(onlineDevices), { state: 'offline', observedAt: Date.now() }, 'local');
  }

  function updateTimer(): void {
    if (!store.getState().isConnected && bluetoothState.getState() === 'ready') {
      timer ??= setTimeout(markDevicesOffline, MESH_OUTAGE_DELAY_MS);
    } else {
      clearTimeout(timer);
      timer = undefined;
    }
  }

  const subscriptions = [store.subscribe(updateTimer), bluetoothState.subscribe(updateTimer)];
  updateTimer();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(timer);
  };
}
