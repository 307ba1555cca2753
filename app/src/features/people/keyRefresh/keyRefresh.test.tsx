import { screen, waitFor } from '@testing-library/react-native';

import {
  buildRooflineLayout,
  fillField,
  openSettingsRow,
  pressButton,
  renderApp,
} from '../../../../../test/app';

function removeMember({ server, networkId }) {
  const { user } = server.seedUser();
  server.setRole(networkId, user.id, 'member');
  server.setRole(networkId, user.id, null);
}

async function renderStalledRefresh() {
  const app = await renderApp();
  const setPower = (isPowered) =>
    app.lights.simulator.updateDevice(app.lights.getDevice('Light 2').uuid, { isPowered });
  setPower(false);
  removeMember(app);
  await openSettingsRow('Show each device');
  await screen.findByLabelText('Light 2, Not answering');
  await screen.findByLabelText('Light 1, Step 1 of 3 done');
  return { ...app, setPower };
}

test('Key Refresh pauses out of range and ends in range', async () => {
  const app = await renderApp({ central: { isInRange: false } });
  removeMember(app);
  await openSettingsRow('Show each device');
  await screen.findByText(/^Paused/);
  await screen.findByLabelText('Light 1, Waiting for step 1 of 3');

  app.lights.simulator.updateCentral('phone', { isInRange: true });

  await screen.findByText(/Every device has the new key/);
  expect(app.getRecords().network).toMatchObject({ keyGeneration: 1, keyRefresh: null });
});

test('a retry finishes a device whose power has returned', async () => {
  const { setPower } = await renderStalledRefresh();

  setPower(true);
  await pressButton('Try again');

  expect(await screen.findByText(/Every device has the new key/)).toBeVisible();
});

test('going on without a device secures the rest and keeps a warning', async () => {
  const app = await renderStalledRefresh();

  await pressButton('Go on without this device');
  await screen.findByText('Go on without Light 2?');
  await pressButton('Go on');

  // A retry of Light 2 may already be in progress.
  expect(await screen.findByLabelText('Light 1, Secured')).toBeOnTheScreen();
  await screen.findByText('1 device still has the old key');
  expect(screen.getByLabelText('Light 2, Left for later')).toBeOnTheScreen();
  expect(app.getRecords().network.keyRefresh).toBeNull();
});

test('a long list of devices can be searched', async () => {
  const app = await renderApp({ layout: buildRooflineLayout(9), central: { isInRange: false } });
  removeMember(app);
  await openSettingsRow('Show each device');

  await fillField('Search devices', '7');

  await waitFor(() => expect(screen.getAllByLabelText(/^Light \d, /)).toHaveLength(1));
  expect(screen.getByLabelText(/^Light 7, /)).toBeOnTheScreen();
});
