import { screen, waitFor } from '@testing-library/react-native';

import {
  dragSlider,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  waitForTextRemoval,
} from '../../../../../test/app';
import { getDeviceNamesByGroup, openDevice } from '../../../../../test/app/devices';

const LAYOUT = {
  devices: { Eave: 'pixel', Lamp: 'dim', Breeze: 'fan' },
  groups: { Roofline: ['Eave', 'Lamp', 'Breeze'], Porch: [] },
};

async function renderDevice(name, options) {
  const app = await renderApp({ layout: LAYOUT, ...options });
  await openDevice(name);
  return { ...app, getRecord: () => app.getRecords().devices[app.lights.getDevice(name).id] };
}

async function joinPorch() {
  await pressButton('Change groups');
  await pressControl('checkbox', 'Porch');
  await pressButton('Done');
}

test('power and brightness reach only this light', async () => {
  const app = await renderDevice('Lamp');

  await pressControl('switch', 'Lamp power');
  await dragSlider('Lamp brightness', [40]);

  await waitFor(() =>
    expect(app.lights.getOutput('Lamp')).toMatchObject({ isOn: true, brightness: 40 }),
  );
  expect(app.lights.getOutput('Eave').isOn).toBe(false);
});

test('a fan has a speed slider', async () => {
  const app = await renderDevice('Breeze');

  await dragSlider('Breeze fan speed', [70]);

  await waitFor(() => expect(app.lights.getOutput('Breeze').speed).toBe(70));
});

test('Blink identifies the light', async () => {
  const app = await renderDevice('Lamp');

  await pressButton('Blink Lamp');

  await waitFor(() => expect(app.lights.getOutput('Lamp').isBlinking).toBe(true));
});

test('a new name is saved', async () => {
  const app = await renderDevice('Lamp');

  await pressButton('Rename device');
  await fillField('Device name', ' Shed ');
  await pressButton('Save');

  await waitFor(() => expect(app.getRecord().name).toBe('Shed'));
});

test('the pixel count and direction of a pixel light are saved', async () => {
  const app = await renderDevice('Eave');

  await pressControl('switch', 'Reverse direction');
  await pressButton('Number of bulbs');
  await fillField('Number of bulbs', ' 12 ');
  await pressButton('Save');

  await waitFor(() => expect(app.getRecord()).toMatchObject({ pixelCount: 12, isReversed: true }));
});

test('a device joins a new group', async () => {
  const app = await renderDevice('Lamp');

  await pressButton('Change groups');
  await pressButton('New group');
  await fillField('Group name', 'Shed');
  await pressButton('Create group');

  await waitFor(() => expect(getDeviceNamesByGroup(app).Shed).toEqual(['Lamp']));
});

test('a change waits until the phone is in range', async () => {
  const app = await renderDevice('Lamp', { central: { isInRange: false } });
  await joinPorch();
  await screen.findByText('Its changes will be sent when your phone is in range.');

  app.lights.simulator.updateCentral('phone', { isInRange: true });

  await waitForTextRemoval(/its changes/i);
  expect(app.lights.getNode('Lamp').subscriptions).toContain(
    app.lights.getGroup('Porch').meshGroupAddress,
  );
});

test('a full subscription list names the group that did not fit', async () => {
  const devices = { ...LAYOUT.devices, Breeze: { type: 'fan', subscriptionCapacity: 1 } };
  await renderDevice('Breeze', { layout: { ...LAYOUT, devices } });

  await joinPorch();

  expect(await screen.findByText(/^It is in too many groups to join Porch\./)).toBeOnTheScreen();
});

test('removal resets the light and returns to the list', async () => {
  const app = await renderDevice('Lamp');

  await pressButton('Remove device');
  await pressButton('Reset and remove');

  await screen.findByLabelText('Search devices');
  expect(app.lights.getNode('Lamp').isProvisioned).toBe(false);
  await waitFor(() => expect(app.getRecord()).toBeUndefined());
});

test('an unreachable light keeps its record until the owner removes it anyway', async () => {
  const app = await renderDevice('Lamp', { central: { isInRange: false } });
  await pressButton('Remove device');
  await pressButton('Reset and remove');
  await waitFor(() => expect(app.getRecord().isRemovalPending).toBe(true));

  await pressButton('Remove anyway');
  await pressButton('Remove without a reset');

  await waitFor(() => expect(app.getRecord()).toBeUndefined());
  expect(app.lights.getNode('Lamp').isProvisioned).toBe(true);
});

test('a light that does not answer Node Reset needs a manual reset', async () => {
  const devices = { ...LAYOUT.devices, Lamp: { type: 'dim', isPowered: false } };
  await renderDevice('Lamp', { layout: { ...LAYOUT, devices } });

  await pressButton('Remove device');
  await pressButton('Reset and remove');

  expect(await screen.findByText('It needs a manual reset')).toBeOnTheScreen();
});

test('a removal by another phone replaces the screen', async () => {
  const app = await renderDevice('Lamp');

  app.server.applyEdit(app.networkId, {
    kind: 'removeDevices',
    deviceIds: [app.getRecord().id],
    isForced: true,
  });

  expect(await screen.findByText('This device was removed')).toBeOnTheScreen();
});

test.each([
  ['installer', ['Change groups', 'Reverse direction', 'Rename device', 'Replace device']],
  ['member', []],
])('the %s role sees only its own actions', async (role, expectedLabels) => {
  await renderDevice('Eave', { role });

  const labels = [
    'Change groups',
    'Reverse direction',
    'Rename device',
    'Replace device',
    'Remove device',
  ];
  expect(labels.filter((label) => screen.queryByText(label))).toEqual(expectedLabels);
});
