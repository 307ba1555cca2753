import { randomUUID } from 'node:crypto';

import { DEFAULT_LIGHT_STATE } from '@eavelight/core';
import { screen, waitFor, within } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '../../../../test/app';
import { buildDevice } from '../../../../test/factories';
import { House } from '../../components';

function getHouseState(networkName) {
  const card = screen.getByRole('button', { name: networkName });
  return within(card).UNSAFE_getByType(House).props.state;
}

function buildReport({ id }, kelvin, changedAt) {
  const state = { ...DEFAULT_LIGHT_STATE, on: true, kelvin };
  return { deviceIds: [id], state, changedAt, isManual: true };
}

test('the card of the last opened network follows its lights without the server', async () => {
  const app = await renderApp();
  app.setOnline(false);
  await pressControl('switch', 'Roofline power');

  await pressButton(/^Switch network/);
  await pressButton('All networks');

  await waitFor(() => expect(getHouseState('Front House').on).toBe(true));
});

test('the card of another network shows the reported state of a light, not of a fan', async () => {
  const networkId = randomUUID();
  const devices = [buildDevice({ networkId }), buildDevice({ networkId, kind: 'fan' })];
  const lightStates = [
    buildReport(devices[0], 6000, '2027-01-01T00:00:00Z'),
    buildReport(devices[1], 3000, '2027-01-02T00:00:00Z'),
  ];

  await renderApp({
    startScreen: 'networks',
    beforeRender: ({ server, user }) => {
      const network = { id: networkId, name: 'Lake Cabin' };
      server.seedNetwork({ members: { [user.id]: 'owner' }, network, devices });
      server.reportStatus(networkId, { health: [], lightStates });
    },
  });

  await waitFor(() =>
    expect(getHouseState('Lake Cabin')).toMatchObject({ on: true, kelvin: 6000 }),
  );
});
