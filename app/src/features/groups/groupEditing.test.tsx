import { screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  waitForTextRemoval,
} from '../../../../test/app';
import { buildSchedule } from '../../../../test/factories';

function findGroup(app, name) {
  return Object.values(app.getRecords().groups).find((group) => group.name === name);
}

function getDeviceNames(app, groupName) {
  return findGroup(app, groupName)?.deviceIds.map((id) => app.getRecords().devices[id].name);
}

async function enterPosition(rowLabel, position) {
  await pressButton(rowLabel);
  await fillField('Position', position);
  await pressButton('Move');
}

async function selectRooflineOption(label) {
  await pressButton('Open Roofline');
  await pressButton('More options');
  await screen.findByText('Rename group');
  await pressButton(label);
}

async function createGroup(name, deviceName) {
  await pressButton('Add');
  await pressButton('New group');
  await fillField('Group name', name);
  await pressControl('checkbox', deviceName);
  await pressButton('Create group');
}

test('a new group subscribes its devices', async () => {
  const app = await renderApp();

  await createGroup('Porch', 'Light 2');

  await waitFor(() => expect(getDeviceNames(app, 'Porch')).toEqual(['Light 2']));
  const { meshGroupAddress } = findGroup(app, 'Porch');
  await waitFor(() =>
    expect(app.lights.getNode('Light 2').subscriptions).toContain(meshGroupAddress),
  );
});

test('a new group cannot take the name of another', async () => {
  const app = await renderApp();

  await createGroup(' roofline ', 'Light 2');

  expect(await screen.findByText(/^You already have a group named “Roofline”/)).toBeVisible();
  expect(Object.keys(app.getRecords().groups)).toHaveLength(1);
});

test('the style of apostrophe does not distinguish two names', async () => {
  await renderApp({
    layout: { devices: { Eave: 'colorWhite' }, groups: { 'Pat’s Porch': ['Eave'] } },
  });

  await createGroup("Pat's Porch", 'Eave');

  expect(await screen.findByText(/^You already have a group named/)).toBeVisible();
});

test('a group cannot be renamed to the name of a zone', async () => {
  await renderApp({
    layout: {
      devices: { Eave: 'colorWhite' },
      groups: { Roofline: ['Eave'] },
      zones: { Yard: ['Roofline'] },
    },
  });
  await selectRooflineOption('Rename group');

  await fillField('Group name', 'yard');
  await pressButton('Save');

  expect(await screen.findByText(/^You already have a zone named “Yard”/)).toBeOnTheScreen();
});

test('a group can change the case of its own name', async () => {
  const app = await renderApp();
  await selectRooflineOption('Rename group');

  await fillField('Group name', 'ROOFLINE');
  await pressButton('Save');

  await waitFor(() => expect(findGroup(app, 'ROOFLINE')).toBeDefined());
});

test('a full subscription list names the device and the remedy', async () => {
  await renderApp({
    layout: {
      devices: { Eave: { type: 'colorWhite', subscriptionCapacity: 2 } },
      groups: { Roofline: ['Eave'] },
    },
  });
  await createGroup('Porch', 'Eave');
  await screen.findByLabelText('Porch power');
  await pressButton('Back');

  await createGroup('Gable', 'Eave');

  expect(
    await screen.findByText(/^Eave is in too many groups.*Remove it from another group/),
  ).toBeVisible();
});

test('a new zone controls the lights of its groups', async () => {
  const { lights } = await renderApp();
  await pressButton('Add');
  await pressButton('New zone');
  await fillField('Zone name', 'Front Yard');
  await pressControl('checkbox', 'Roofline');
  await pressButton('Create zone');

  await pressControl('switch', 'Front Yard power');

  await waitFor(() => expect(lights.getOutput('Light 1').isOn).toBe(true));
});

test('a group is renamed', async () => {
  const app = await renderApp();

  await selectRooflineOption('Rename group');
  await fillField('Group name', 'Upper Roofline');
  await pressButton('Save');

  await waitFor(() =>
    expect(getDeviceNames(app, 'Upper Roofline')).toEqual(['Light 1', 'Light 2']),
  );
});

test('removing a device keeps a name that another phone set meanwhile', async () => {
  const app = await renderApp();
  await selectRooflineOption('Add or remove devices');
  await pressControl('checkbox', 'Light 1');
  app.server.applyEdit(app.networkId, {
    kind: 'updateGroup',
    groupId: findGroup(app, 'Roofline').id,
    changes: { name: 'Eaves' },
  });

  await pressButton('Save group');

  await waitFor(() => expect(getDeviceNames(app, 'Eaves')).toEqual(['Light 2']));
});

test('devices are reordered', async () => {
  const app = await renderApp();

  await selectRooflineOption('Reorder devices');
  await pressButton('Move Light 2 up');
  await pressButton('Save order');

  await waitFor(() => expect(getDeviceNames(app, 'Roofline')).toEqual(['Light 2', 'Light 1']));
});

test('a device moves to a typed position', async () => {
  const app = await renderApp();
  await selectRooflineOption('Reorder devices');

  await enterPosition('Light 1, position 1', '2');
  await screen.findByLabelText('Light 1, position 2');
  await pressButton('Save order');

  await waitFor(() => expect(getDeviceNames(app, 'Roofline')).toEqual(['Light 2', 'Light 1']));
});

test('a position past the last device is rejected', async () => {
  await renderApp();
  await selectRooflineOption('Reorder devices');

  await enterPosition('Light 1, position 1', '3');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a number from 1 to 2.');
});

test('deleting a group first names the schedules that it leaves', async () => {
  const app = await renderApp({
    seed: (lights) => ({
      schedules: [buildSchedule({ groupIds: [lights.getGroup('Roofline').id], enabled: false })],
    }),
  });

  await selectRooflineOption('Delete group');
  await screen.findByText(/It also leaves 1 schedule/);
  await pressButton('Delete group');

  await screen.findByText('No groups yet');
  await waitFor(() => expect(app.getRecords().groups).toEqual({}));
});

test('leaving an edited form asks before discarding it', async () => {
  await renderApp();
  await pressButton('Add');
  await pressButton('New group');
  await fillField('Group name', 'Porch');

  await pressButton('Back');
  await pressButton('Keep editing');
  await waitForTextRemoval('Keep editing');
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Porch');

  await pressButton('Back');
  await pressButton('Discard changes');
  expect(await screen.findByLabelText('Open Roofline')).toBeOnTheScreen();
});

test('an installer who becomes a member can no longer reorder devices', async () => {
  const { server, networkId, user } = await renderApp({ role: 'installer' });
  await pressButton('Open Roofline');
  await pressButton('More options');
  await pressButton('Reorder devices');
  await screen.findByText('Save order');

  server.setRole(networkId, user.id, 'member');

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});
