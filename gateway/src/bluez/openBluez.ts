import { Deferred } from '@eavelight/mesh';
import type * as NobleModule from '@stoprocent/noble';
import type * as DbusModule from 'dbus-next';

import { GatewayError } from '../logger';
import { BluezCentral } from './bluezCentral';

const BLUEZ_BUS_NAME = 'org.bluez';
const DBUS_BUS_NAME = 'org.freedesktop.DBus';

export interface Bluez {
  central: BluezCentral;
  /** Rejects when bluetoothd exits. noble cannot recover from that, so the process must restart. */
  failure: Promise<never>;
  close: () => Promise<void>;
}

/** Both are optional dependencies and CommonJS modules, whose exports are the default export. */
async function importLibraries(): Promise<{ noble: typeof NobleModule; dbus: typeof DbusModule }> {
  try {
    const [noble, dbus] = await Promise.all([import('@stoprocent/noble'), import('dbus-next')]);
    return { noble: noble.default as unknown as typeof NobleModule, dbus: dbus.default };
  } catch (error) {
    throw new GatewayError(
      `The Bluetooth libraries did not load. Install build-essential and run "npm ci" again. ${String(error)}`,
    );
  }
}

async function subscribeToBluezExit(
  bus: DbusModule.MessageBus,
  listener: () => void,
): Promise<void> {
  const busObject = await bus.getProxyObject(DBUS_BUS_NAME, '/org/freedesktop/DBus');
  busObject.getInterface(DBUS_BUS_NAME).on('NameOwnerChanged', (name: string, oldOwner: string) => {
    if (name === BLUEZ_BUS_NAME && oldOwner) listener();
  });
}

function waitForAdapter(central: BluezCentral): Promise<void> {
  const adapter = new Deferred<void>();
  const unsubscribe = central.subscribeToState((state) => {
    if (state !== 'unsupported') return adapter.resolve();
    adapter.reject(
      new GatewayError('No Bluetooth adapter is available. Check "bluetoothctl list".'),
    );
  });
  return adapter.promise.finally(unsubscribe);
}

/** Connects to the first adapter of BlueZ, on the system bus. */
export async function openBluez(): Promise<Bluez> {
  const { noble, dbus } = await importLibraries();
  const { promise: failure, reject } = new Deferred<never>();
  const bus = dbus.systemBus();
  bus.on('error', (error) => reject(new GatewayError(`The system bus failed. ${String(error)}`)));
  const reportExit = (): void => reject(new GatewayError('bluetoothd exited.'));
  await Promise.race([subscribeToBluezExit(bus, reportExit), failure]);

  // noble's type declarations omit this documented binding.
  const central = new BluezCentral(noble.withBindings('dbus' as NobleModule.BindingType));
  const close = (): Promise<void> => central.close().finally(() => bus.disconnect());
  try {
    await Promise.race([waitForAdapter(central), failure]);
  } catch (error) {
    await close();
    throw error;
  }
  return { central, failure, close };
}
