import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressControl, renderApp } from '../../../../test/app';
import {
  getDeviceNamesByGroup,
  renderAddLights,
  selectLights,
  startBatch,
} from '../../../../test/app/devices';

let mockWakeLockCount = 0;
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockWakeLockCount++;
      return () => mockWakeLockCount--;
    }, []),
}));

const LIGHTS = [{ name: 'Left' }, { name: 'Right' }];
const LAMPS = Array.from({ length: 9 }, (_, index) => ({ name: `Lamp ${index}` }));
const SETUP_CODE = '00112233445566778899aabbccddeeff';

test('lights are numbered in the order of selection', async () => {
  const app = await renderAddLights(LIGHTS);

  await startBatch(['Right', 'Left']);

  await screen.findByText('Your 2 lights are ready');
  await waitFor(() =>
    expect(getDeviceNamesByGroup(app)).toEqual({ Roofline: ['Roofline 1', 'Roofline 2'] }),
  );
  expect(Object.values(app.getRecords().devices)).toContainEqual(
    expect.objectContaining({ name: 'Roofline 1', uuid: app.uuids[1] }),
  );
});

test('a long list of new lights can be searched, and the matches selected', async () => {
  await renderAddLights([...LIGHTS, ...LAMPS]);
  await screen.findByText('11 lights found');

  await fillField('Search new lights', 'lamp');
  await pressButton('Select all 9');

  expect(await screen.findByText('Continue with 9 lights')).toBeOnTheScreen();
});

test('Done opens the group of the new lights', async () => {
  const { simulator, uuids } = await renderAddLights(LIGHTS);
  await startBatch(['Left']);

  await pressButton('Done');
  await screen.findByText('1 online');
  await pressControl('switch', 'Roofline power');

  await waitFor(() => expect(simulator.getOutput(uuids[0]).isOn).toBe(true));
});

test('the first lights lead to the first schedule', async () => {
  await renderAddLights(LIGHTS);
  await startBatch(['Left']);

  await pressButton('Put your lights on a schedule');

  expect(await screen.findByText('Holidays all year')).toBeVisible();
});

test('the list shows signal strength', async () => {
  await renderAddLights([{ rssi: -40 }, { rssi: -95 }]);

  expect(await screen.findByText('Strong signal')).toBeOnTheScreen();
  expect(await screen.findByText('Weak signal')).toBeOnTheScreen();
});

test('Select all includes lights that are not rendered', async () => {
  await renderAddLights(Array.from({ length: 60 }, () => ({})));

  await pressButton('Select all 60');

  expect(await screen.findByText('Continue with 60 lights')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(60);
});

test('Blink identifies one light', async () => {
  const { simulator, uuids } = await renderAddLights(LIGHTS);

  await pressButton('Blink Right');

  await waitFor(() =>
    expect(uuids.map((uuid) => simulator.getOutput(uuid).isBlinking)).toEqual([false, true]),
  );
});

test('a typed name and group survive going back to the list', async () => {
  const app = await renderAddLights(LIGHTS);
  await selectLights(['Left']);
  await fillField('Group', ' Deck ');
  await pressButton('Rename Deck 1');
  await fillField('Name', 'Stairs');
  await pressButton('Save');
  await screen.findByLabelText('Rename Stairs');

  await pressButton('Back');
  await startBatch(['Right']);

  await waitFor(() => expect(getDeviceNamesByGroup(app)).toEqual({ Deck: ['Stairs', 'Deck 2'] }));
});

test('a batch that starts from a group continues its numbering', async () => {
  const app = await renderApp({
    layout: { devices: { 'Porch 1': 'dim' }, groups: { Porch: ['Porch 1'] } },
  });
  app.lights.simulator.addDevice({ type: 'dim', name: 'Left' });
  await pressButton('Open Porch');
  await pressButton('More options');
  await pressButton('Add new lights');

  await startBatch(['Left']);

  await waitFor(() =>
    expect(getDeviceNamesByGroup(app)).toEqual({ Porch: ['Porch 1', 'Porch 2'] }),
  );
});

test('typing the name of an existing group does not create another', async () => {
  const app = await renderAddLights(LIGHTS, { layout: { groups: { Porch: [] } } });
  await selectLights(['Left']);

  await fillField('Group', ' porch ');
  await pressButton('Add 1 light');

  await waitFor(() => expect(getDeviceNamesByGroup(app)).toEqual({ Porch: ['Porch 1'] }));
});

test('a batch does not start without a group', async () => {
  const { simulator, uuids } = await renderAddLights(LIGHTS);
  await selectLights(['Left']);

  await fillField('Group', '  ');
  await pressButton('Add 1 light');

  await screen.findByText('Choose a group, or type a name for a new one.');
  expect(simulator.getDevice(uuids[0]).isProvisioned).toBe(false);
});

test('a blink reveals the setup code field before the batch starts', async () => {
  const { simulator, uuids } = await renderAddLights([{ name: 'Left', setupCode: SETUP_CODE }]);
  await selectLights(['Left']);
  await pressButton('Blink Roofline 1');

  await pressButton(/^Setup code:/);
  await fillField('Setup code', '0011-2233 4455-6677 8899-AABB CCDD-EEFF');
  await pressButton('Use this code');
  await pressButton('Add 1 light');

  await screen.findByText('Your light is ready');
  expect(simulator.getDevice(uuids[0]).isProvisioned).toBe(true);
});

test('the display stays awake from the scan until the batch ends', async () => {
  await renderAddLights(LIGHTS);
  await waitFor(() => expect(mockWakeLockCount).toBe(1));

  await startBatch(['Left']);

  await screen.findByText('Your light is ready');
  await waitFor(() => expect(mockWakeLockCount).toBe(0));
});

test('Add more lights lists only the remaining lights', async () => {
  await renderAddLights(LIGHTS);
  await startBatch(['Left']);

  await pressButton('Add more lights');

  await screen.findByText('1 light found');
  expect(await screen.findByRole('checkbox', { name: 'Right' })).not.toBeChecked();
});

test('a long list of names can be searched, and every light is still added', async () => {
  await renderAddLights(LAMPS);
  await pressButton('Select all 9');
  await pressButton('Continue with 9 lights');

  await fillField('Search names', '7');

  await waitFor(() => expect(screen.getAllByLabelText(/^Rename /)).toHaveLength(1));
  expect(screen.getByLabelText('Rename Roofline 7')).toBeOnTheScreen();
  expect(screen.getByText('Add 9 lights')).toBeOnTheScreen();
});

test('a long list of jobs can be searched', async () => {
  await renderAddLights(LAMPS);
  await pressButton('Select all 9');
  await startBatch([]);

  await fillField('Search these lights', '7');

  await waitFor(() => expect(screen.getAllByText(/^Roofline \d$/)).toHaveLength(1));
  expect(screen.getByText('Roofline 7')).toBeOnTheScreen();
});
