import { screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, pressButton, renderApp } from '../../../../test/app';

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
