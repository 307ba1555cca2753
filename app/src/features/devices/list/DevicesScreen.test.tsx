import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  waitForTextRemoval,
} from '../../../../../test/app';
import { getDeviceNamesByGroup, openDeviceList } from '../../../../../test/app/devices';
import { buildDevice } from '../../../../../test/factories';

const GROUPS = { Roofline: ['Lamp 1', 'Lamp 2'], Porch: ['Lamp 10'] };
const LAYOUT = {
  devices: { 'Lamp 10': 'dim', 'Lamp 2': 'dim', 'Lamp 1': 'dim', 'Lamp 3': 'dim' },
  groups: GROUPS,
};

/** The phone is out of range, so the seeded states do not change. */
function renderWithChanges(changesByName) {
  return renderApp({
    layout: LAYOUT,
    central: { isInRange: false },
    seed: (lights) => ({
      devices: Object.keys(LAYOUT.devices).map((name) => ({
        ...lights.getDevice(name),
        ...changesByName[name],
      })),
    }),
  });
}

function getListedNames() {
  return screen
    .queryAllByText(/^Lamp \d+$/)
    .map(({ props }) => props.children)
    .sort();
}

async function openMoveSheet(deviceNames) {
  await openDeviceList();
  await pressButton('Select');
  for (const name of deviceNames) await pressControl('checkbox', name);
  await pressButton('Move to a group');
}

test('Home links to the offline and failed devices', async () => {
  await renderWithChanges({ 'Lamp 1': { state: 'offline' }, 'Lamp 10': { state: 'failed' } });
  await screen.findByText('2 devices need attention');

  await pressButton('Review');

  await waitFor(() => expect(getListedNames()).toEqual(['Lamp 1', 'Lamp 10']));
  await pressButton('Setup failed · 1');
  await waitFor(() => expect(getListedNames()).toEqual(['Lamp 10']));
});

test('Home links to the devices in no group', async () => {
  await renderApp({ layout: LAYOUT });
  await screen.findByText('1 device isn’t in a group');

  await pressButton('Review');

  await waitFor(() => expect(getListedNames()).toEqual(['Lamp 3']));
});

test('the query and the group filter combine', async () => {
  await renderApp({ layout: LAYOUT });
  await openDeviceList();

  await fillField('Search devices', ' LAMP 1 ');
  await pressButton('Filter by group: All groups');
  await pressControl('radio', 'Roofline');

  await waitFor(() => expect(getListedNames()).toEqual(['Lamp 1']));
});

test('a filter without matches can be cleared', async () => {
  await renderApp({ layout: LAYOUT });
  await openDeviceList();
  await fillField('Search devices', 'garage');

  await pressButton('Show all devices');

  await waitFor(() => expect(getListedNames()).toHaveLength(4));
});

test('a device that is being removed is listed but not selectable', async () => {
  await renderWithChanges({ 'Lamp 3': { isRemovalPending: true } });
  await openDeviceList();
  await screen.findByText('Being removed');

  await pressButton('Select');
  await pressButton('Select all 3');

  expect(await screen.findByRole('checkbox', { name: 'Lamp 3' })).not.toBeChecked();
});

test('moved devices obey their new group only', async () => {
  const app = await renderApp({ layout: LAYOUT });
  await openMoveSheet(['Lamp 1', 'Lamp 3']);

  await pressButton('Choose Porch');
  await pressButton('Move');

  await waitFor(() =>
    expect(getDeviceNamesByGroup(app)).toEqual({
      Roofline: ['Lamp 2'],
      Porch: ['Lamp 10', 'Lamp 1', 'Lamp 3'],
    }),
  );
  await waitFor(() => {
    const { subscriptions } = app.lights.getNode('Lamp 1');
    expect(subscriptions).toContain(app.lights.getGroup('Porch').meshGroupAddress);
    expect(subscriptions).not.toContain(app.lights.getGroup('Roofline').meshGroupAddress);
  });
});

test('devices can join a new group and keep their others', async () => {
  const app = await renderApp({ layout: LAYOUT });
  await openMoveSheet(['Lamp 1']);

  await fillField('Group', 'Corners');
  await pressControl('switch', 'Stay in current groups too');
  await pressButton('Add to group');

  await waitFor(() =>
    expect(getDeviceNamesByGroup(app)).toEqual({ ...GROUPS, Corners: ['Lamp 1'] }),
  );
});

test('Undo restores the groups and positions from before a move', async () => {
  const app = await renderApp({ layout: LAYOUT });
  await openMoveSheet(['Lamp 1', 'Lamp 10']);
  await fillField('Group', 'Corners');
  await pressButton('Move');

  await pressButton('Undo');

  await waitFor(() =>
    expect(app.server.requests).toContainEqual(expect.objectContaining({ method: 'DELETE' })),
  );
  await waitFor(() => expect(getDeviceNamesByGroup(app)).toEqual(GROUPS));
});

test('a long press starts a selection, and Back ends it', async () => {
  await renderApp({ layout: LAYOUT });
  await openDeviceList();

  fireEvent(await screen.findByText('Lamp 2'), 'longPress');
  await screen.findByText('1 selected');
  await pressButton('Back');

  await waitForTextRemoval('1 selected');
  expect(getListedNames()).toHaveLength(4);
});

test('a member cannot select devices', async () => {
  await renderApp({ layout: LAYOUT, role: 'member' });

  await openDeviceList();

  expect(screen.queryByText('Select')).toBeNull();
});

test('a long list renders a screenful of rows and searches them all', async () => {
  await renderApp({
    layout: {},
    central: { isInRange: false },
    seed: () => ({
      devices: Array.from({ length: 1_000 }, (_, index) => buildDevice({ name: `Lamp ${index}` })),
    }),
  });
  await openDeviceList();
  await screen.findByText('Lamp 2');
  expect(getListedNames().length).toBeLessThan(50);

  await fillField('Search devices', '999');

  await waitFor(() => expect(getListedNames()).toEqual(['Lamp 999']));
});
