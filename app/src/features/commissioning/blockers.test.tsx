import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/app';
import { renderAddLights, selectLights } from '../../../../test/app/devices';

const LIGHTS = [{ name: 'Left' }];

function dropRequests(pathSuffix) {
  return {
    beforeRender: ({ server }) =>
      server.setFaultInjector(({ path }) => (path.endsWith(pathSuffix) ? 'dropRequest' : null)),
  };
}

test.each([
  ['permissionDenied', 'Open settings', 'app'],
  ['poweredOff', 'Turn on Bluetooth', 'bluetooth'],
  ['locationOff', 'Turn on Location', 'location'],
])('the %s state links to the system settings', async (bluetoothState, label, expectedPage) => {
  const app = await renderAddLights(LIGHTS, { central: { bluetoothState } });

  await pressButton(label);

  expect(app.services.openSystemSettings).toHaveBeenCalledWith(expectedPage);
});

test.each([
  [true, '1 light found'],
  [false, 'Allow Bluetooth in Settings'],
])(
  'the permission is requested without a tap (granted: %s)',
  async (grantsPermission, expectedText) => {
    await renderAddLights(LIGHTS, {
      central: { bluetoothState: 'permissionRequired', grantsPermission },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('a phone without Bluetooth says so', async () => {
  await renderAddLights(LIGHTS, { central: { bluetoothState: 'unsupported' } });

  expect(await screen.findByText('This phone can’t add lights')).toBeOnTheScreen();
});

test('the selection survives Bluetooth turning off and on', async () => {
  const { simulator } = await renderAddLights(LIGHTS);
  await selectLights(['Left']);

  simulator.updateCentral('phone', { bluetoothState: 'poweredOff' });
  await screen.findByText('Bluetooth is off');
  simulator.updateCentral('phone', { bluetoothState: 'ready' });

  expect(await screen.findByText('Roofline 1')).toBeOnTheScreen();
});

test('an installer who becomes a member is no longer allowed', async () => {
  const app = await renderAddLights(LIGHTS, { role: 'installer' });
  await screen.findByText('1 light found');

  app.server.setRole(app.networkId, app.user.id, 'member');

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});

test('an offline phone without an address lease asks for a connection', async () => {
  const app = await renderAddLights(LIGHTS, dropRequests('/lease'));
  app.setOnline(false);
  await screen.findByText('Connect to the internet once');

  app.setOnline(true);

  expect(await screen.findByText('1 light found')).toBeOnTheScreen();
});

test('an empty scan lists the usual causes and continues', async () => {
  const { simulator } = await renderAddLights([]);
  await screen.findByText('No new lights found yet');

  simulator.addDevice({ type: 'dim' });

  expect(await screen.findByText('1 light found')).toBeOnTheScreen();
});

test('a group that gets no address offline is refused beside its field', async () => {
  const app = await renderAddLights(LIGHTS, dropRequests('/address-blocks'));
  await selectLights(['Left']);
  app.setOnline(false);

  await pressButton('Add 1 light');

  expect(await screen.findByText(/^Connect to the internet once to create/)).toBeOnTheScreen();
});

test('a light that gets no address offline is added after reconnecting', async () => {
  const app = await renderAddLights(LIGHTS, {
    ...dropRequests('/address-blocks'),
    layout: { groups: { Roofline: [] } },
  });
  await selectLights(['Left']);
  app.setOnline(false);
  await pressButton('Add 1 light');
  await screen.findByText('Connect to the internet once, then retry');

  app.setOnline(true);
  await pressButton('Retry Roofline 1');

  expect(await screen.findByText('Your light is ready')).toBeOnTheScreen();
});
