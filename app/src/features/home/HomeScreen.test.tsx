import { act, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { dragSlider, fillField, pressButton, pressControl, renderApp } from '../../../../test/app';
import { buildDevice, buildScene } from '../../../../test/factories';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const TWO_GROUPS = {
  devices: { Eave: 'colorWhite', Lantern: 'white' },
  groups: { Roofline: ['Eave'], Porch: ['Lantern'] },
};

test('a card switches only its own group', async () => {
  const { lights } = await renderApp({ layout: TWO_GROUPS });

  await pressControl('switch', 'Roofline power');

  await waitFor(() => expect(lights.getOutput('Eave').isOn).toBe(true));
  expect(lights.getOutput('Lantern').isOn).toBe(false);
  expect(screen.getByLabelText('Roofline power')).toBeChecked();
  expect(screen.getByLabelText('Porch power')).not.toBeChecked();
});

test('the pill switches every light', async () => {
  const { lights } = await renderApp({ layout: TWO_GROUPS });

  await pressControl('switch', 'All lights power');

  await waitFor(() =>
    expect(['Eave', 'Lantern'].map((name) => lights.getOutput(name).isOn)).toEqual([true, true]),
  );
});

test('a brightness drag ends at its final value', async () => {
  const { lights } = await renderApp();

  await dragSlider('Roofline brightness', [90, 70, 50, 37]);

  await waitFor(() => expect(lights.getOutput('Light 2').brightness).toBe(37));
  expect(screen.getByText('37%')).toBeOnTheScreen();
});

test('a group of fans has a speed and no brightness', async () => {
  const { lights } = await renderApp({
    layout: { devices: { Fan: 'fan' }, groups: { Patio: ['Fan'] } },
  });

  await dragSlider('Patio fan speed', [75]);

  await waitFor(() => expect(lights.getOutput('Fan').speed).toBe(75));
  expect(screen.queryByLabelText('Patio brightness')).toBeNull();
});

test('a card names the active scene', async () => {
  await renderApp({
    seed: (lights) => ({
      scenes: [buildScene({ name: 'Dinner', groupId: lights.getGroup('Roofline').id })],
    }),
  });

  await pressControl('switch', 'Roofline power');

  expect(await screen.findByText('Dinner · 2 lights')).toBeOnTheScreen();
});

test('a zone is mixed while its groups differ', async () => {
  await renderApp({ layout: { ...TWO_GROUPS, zones: { Yard: ['Roofline', 'Porch'] } } });

  await pressControl('switch', 'Roofline power');
  expect(await screen.findByText(/Mixed · 2 lights/)).toBeOnTheScreen();

  await pressControl('switch', 'Porch power');
  await waitFor(() => expect(screen.queryByText(/Mixed/)).toBeNull());
});

test('a toggle without a control path is kept until "Try again"', async () => {
  const { lights } = await renderApp({ central: { bluetoothState: 'poweredOff' } });
  await pressControl('switch', 'Roofline power');
  await screen.findByText('Out of range and no gateway');
  expect(screen.getByLabelText('Roofline power')).not.toBeChecked();

  act(() => lights.simulator.updateCentral('phone', { bluetoothState: 'ready' }));
  await screen.findByLabelText('Switch network: Front House, Local');
  expect(lights.getOutput('Light 1').isOn).toBe(false);

  await pressButton('Try again');
  await waitFor(() => expect(lights.getOutput('Light 1').isOn).toBe(true));
});

test('allowing Bluetooth connects to the lights', async () => {
  await renderApp({ central: { bluetoothState: 'permissionRequired', grantsPermission: true } });

  await pressButton('Allow Bluetooth');

  expect(await screen.findByLabelText('Switch network: Front House, Local')).toBeVisible();
});

test.each([
  ['permissionDenied', 'Open settings', 'app'],
  ['poweredOff', 'Turn on', 'bluetooth'],
  ['locationOff', 'Turn on', 'location'],
])(
  'the Bluetooth state %s links to system settings',
  async (bluetoothState, label, expectedPage) => {
    const { services } = await renderApp({ central: { bluetoothState } });

    await pressButton(label);

    expect(services.openSystemSettings).toHaveBeenCalledWith(expectedPage);
  },
);

test('an empty network offers its owner "Add your first light"', async () => {
  await renderApp({ layout: {} });

  expect(screen.getByRole('button', { name: 'Add your first light' })).toBeVisible();
});

test('a member has no commissioning actions', async () => {
  await renderApp({ layout: {}, role: 'member' });

  expect(screen.getByText('Nothing to control yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});

test('a long list is virtualized and searchable', async () => {
  const groups = Object.fromEntries(
    Array.from({ length: 100 }, (_, index) => [`Block ${index + 1}`, []]),
  );
  await renderApp({ layout: { devices: { Eave: 'colorWhite' }, groups } });
  expect(screen.queryByText('Block 99')).toBeNull();

  await fillField('Search groups', ' block 99');

  expect(await screen.findByText('Block 99')).toBeOnTheScreen();
  expect(screen.queryByText('Block 1')).toBeNull();
});

test('above 500 devices a banner links to the web console', async () => {
  const { services } = await renderApp({
    layout: {},
    central: { bluetoothState: 'poweredOff' },
    seed: () => ({ devices: Array.from({ length: 501 }, () => buildDevice()) }),
  });

  await pressButton('Open web app');

  expect(openURL).toHaveBeenCalledWith(services.consoleUrl);
});
