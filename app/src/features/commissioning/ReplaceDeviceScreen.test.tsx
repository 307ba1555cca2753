import { screen, waitFor } from '@testing-library/react-native';

import { buildRooflineLayout, pressButton, pressControl, renderApp } from '../../../../test/app';
import { getDeviceNamesByGroup, openDevice } from '../../../../test/app/devices';

function getUuids(app, name) {
  return Object.values(app.getRecords().devices)
    .filter((device) => device.name === name)
    .map(({ uuid }) => uuid);
}

test('an installer replaces a working light, which is then reset', async () => {
  const app = await renderApp({ role: 'installer', layout: buildRooflineLayout(2, 'dim') });
  const replacementUuid = app.lights.simulator.addDevice({ type: 'dim', name: 'Spare' });
  await openDevice('Light 1');

  await pressButton('Replace device');
  await pressControl('radio', 'Spare');
  await pressButton('Replace');
  await screen.findByText('Replaced Light 1');
  await waitFor(() => expect(getUuids(app, 'Light 1')).toEqual([replacementUuid]));
  await pressButton('Done');

  expect(await screen.findByText('Position 1 of 2')).toBeOnTheScreen();
  expect(app.lights.getNode('Light 1').isProvisioned).toBe(false);
});

test('a failed light is set up again after a manual reset', async () => {
  const app = await renderApp({
    layout: buildRooflineLayout(2, 'dim'),
    seed: (lights) => ({
      devices: [{ ...lights.getDevice('Light 1'), state: 'failed' }, lights.getDevice('Light 2')],
    }),
    beforeRender: ({ lights }) => lights.simulator.resetDevice(lights.getDevice('Light 1').uuid),
  });
  await openDevice('Light 1');

  await pressButton('Retry');
  await pressControl('radio', 'Light 1');
  await pressButton('Set up again');

  await screen.findByText('Light 1 is set up');
  expect(app.lights.getNode('Light 1').subscriptions).toContain(
    app.lights.getGroup('Roofline').meshGroupAddress,
  );
  await waitFor(() =>
    expect(app.getRecords().devices).not.toHaveProperty(app.lights.getDevice('Light 1').id),
  );
  expect(getDeviceNamesByGroup(app)).toEqual({ Roofline: ['Light 1', 'Light 2'] });
});
