import { spawn } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sessionBus, Variant } from 'dbus-next';

import { startProcess } from '../../dev/runner/childProcess';
import { waitUntil } from '../support/waitUntil';

/** Debian installs python3-dbusmock for this interpreter only. */
const SYSTEM_PYTHON = '/usr/bin/python3';
const ADAPTER_PATH = '/org/bluez/hci0';
const LIGHT_PATH = `${ADAPTER_PATH}/dev_AA_BB_CC_DD_EE_01`;

/** Starts a private bus with mesh_light.py on it, and makes it this process's system bus. */
export async function startMockBluez() {
  const directory = await mkdtemp(join(tmpdir(), 'eavelight-bus-'));
  const busAddress = `unix:path=${join(directory, 'socket')}`;
  process.env.DBUS_SYSTEM_BUS_ADDRESS = busAddress;
  const daemon = await startProcess({
    command: 'dbus-daemon',
    args: ['--session', '--nofork', '--print-address', `--address=${busAddress}`],
    readyPattern: /^unix:/,
    // In a container, it warns that it cannot raise its file descriptor limit.
    onOutput: () => undefined,
  });
  const bluetoothd = spawn(
    SYSTEM_PYTHON,
    ['-B', '-m', 'dbusmock', '--template', join(__dirname, 'mesh_light.py')],
    { env: process.env, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const bus = sessionBus({ busAddress });
  await waitUntil(() => bus.getProxyObject('org.bluez', LIGHT_PATH));

  async function openObject(path: string, interfaceName: string) {
    const object = await bus.getProxyObject('org.bluez', path);
    const properties = object.getInterface('org.freedesktop.DBus.Properties');
    return {
      methods: object.getInterface(interfaceName),
      getProperty: async (name: string) => (await properties.Get(interfaceName, name)).value,
      setProperty: (name: string, signature: string, value: unknown) =>
        properties.Set(interfaceName, name, new Variant(signature, value)),
    };
  }

  return {
    directory,
    root: await openObject('/', 'org.bluez.Mock'),
    adapter: await openObject(ADAPTER_PATH, 'org.bluez.Adapter1'),
    light: await openObject(LIGHT_PATH, 'org.bluez.Device1'),
    killBluetoothd: () => bluetoothd.kill(),
    async close() {
      bus.disconnect();
      bluetoothd.kill();
      await daemon.stop();
      await rm(directory, { recursive: true });
    },
  };
}

export type MockBluez = Awaited<ReturnType<typeof startMockBluez>>;
