import { screen } from '@testing-library/react-native';

import type { DeviceSpec } from '../../dev/simulator';
import { openTab, pressButton, pressControl } from './interactions';
import { renderApp, type RenderAppOptions } from './renderApp';

type TestApp = Awaited<ReturnType<typeof renderApp>>;

/** Opens Add lights in an empty network, with the unprovisioned `devices` nearby. */
export async function renderAddLights(
  devices: Partial<DeviceSpec>[],
  options: RenderAppOptions = {},
) {
  const app = await renderApp({ layout: {}, ...options });
  const { simulator } = app.lights;
  const uuids = simulator.addDevices(devices.map((device) => ({ type: 'dim', ...device })));
  await pressButton('Add your first light');
  return { ...app, simulator, uuids };
}

/** Selects the advertised `names` in order, and continues to the naming step. */
export async function selectLights(names: string[]) {
  for (const name of names) await pressControl('checkbox', name);
  await pressButton(/^Continue with/);
}

export async function startBatch(names: string[]) {
  await selectLights(names);
  await pressButton(/^Add \d+ lights?$/);
}

export async function openDeviceList() {
  await openTab('Settings');
  await pressButton('Devices');
  await screen.findByRole('heading', { name: 'Devices' });
}

export async function openDevice(name: string) {
  await openDeviceList();
  await pressButton(name);
  await screen.findByText('Technical details');
}

/** The server's device names by group name, in the order of each group. */
export function getDeviceNamesByGroup(app: Pick<TestApp, 'getRecords'>) {
  const { devices, groups } = app.getRecords();
  return Object.fromEntries(
    Object.values(groups).map(({ name, deviceIds }) => [
      name,
      deviceIds.map((id) => devices[id].name),
    ]),
  );
}
