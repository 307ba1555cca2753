import { screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, pressButton, pressControl, renderApp } from '../../../../test/app';

async function renameNetwork(name) {
  await openTab('Settings');
  await pressButton('Network name');
  await fillField('Network name', name);
  await pressButton('Save');
}

test('an offline edit shows as waiting until it uploads', async () => {
  const app = await renderApp();
  app.setOnline(false);
  await renameNetwork('Main House');
  await pressButton('1 change waiting');
  await screen.findByText(/Lights in Bluetooth range still respond/);

  app.setOnline(true);

  await screen.findByText('Up to date');
  expect(app.getRecords().network.name).toBe('Main House');
});

test('a rejected edit is explained and can be retried', async () => {
  const app = await renderApp();
  app.server.setFaultInjector(({ method }) => (method === 'PATCH' ? 'not_allowed' : null));
  await renameNetwork('Main House');
  await pressButton('1 change not saved');
  expect(await screen.findByText(/not allowed/)).toBeOnTheScreen();

  app.server.setFaultInjector(null);
  await pressButton('Try again');

  await waitFor(() => expect(app.getRecords().network.name).toBe('Main House'));
});

test('several rejected edits are dismissed at once', async () => {
  const app = await renderApp();
  app.server.setFaultInjector(({ method }) => (method === 'PATCH' ? 'not_allowed' : null));
  await renameNetwork('Main House');
  await screen.findAllByLabelText('1 change not saved');
  await pressControl('switch', 'A schedule fails');
  await pressButton('2 changes not saved');

  await pressButton('Dismiss all 2');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});
