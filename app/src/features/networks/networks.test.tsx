import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressControl, renderApp } from '../../../../test/app';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/Oslo' }] }));

test('a new network takes the phone’s time zone and lists with the Owner role and 0 devices', async () => {
  const { server } = await renderApp({ startScreen: 'networks', role: null });

  await pressButton('Create a network');
  await fillField('Network name', '  Lake Cabin ');
  await pressButton('Create');

  expect(await screen.findByText('Owner · 0 devices')).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.requests.map(({ body }) => body)).toContainEqual(
      expect.objectContaining({ name: 'Lake Cabin', timezone: 'Europe/Oslo' }),
    ),
  );
});

test.each([
  ['blank', '   ', 'Enter a name.'],
  ['81-character', 'x'.repeat(81), 'Use 80 characters or fewer.'],
])('a %s network name is refused', async (_description, name, expectedMessage) => {
  await renderApp({ startScreen: 'networks', role: null });

  await pressButton('Create a network');
  await fillField('Network name', name);
  await pressButton('Create');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a double tap opens one name prompt', async () => {
  await renderApp({ startScreen: 'networks', role: null });
  const createButton = await screen.findByRole('button', { name: 'Create a network' });

  fireEvent.press(createButton);
  fireEvent.press(createButton);
  await fillField('Network name', 'Lake Cabin');
  await pressButton('Create');

  await screen.findByText('Lake Cabin');
  expect(screen.queryByText('New network')).toBeNull();
});

test('the pill switches to another network', async () => {
  await renderApp({
    beforeRender: ({ server, user }) =>
      server.seedNetwork({
        members: { [user.id]: 'owner' },
        network: { id: randomUUID(), name: 'Lake Cabin' },
      }),
  });

  await pressButton(/^Switch network/);
  await pressControl('radio', 'Lake Cabin');

  expect(await screen.findByLabelText('Switch network: Lake Cabin, No lights yet')).toBeVisible();
  expect(screen.queryByText('Roofline')).toBeNull();
});

test('an offline restart reopens the last network', async () => {
  const app = await renderApp();
  app.setOnline(false);

  await app.restart();

  expect(await screen.findByLabelText('Switch network: Front House, Local')).toBeVisible();
});

test('a network that is not cached opens once the connection returns', async () => {
  const app = await renderApp({ startScreen: 'networks' });
  await screen.findByText('Front House');
  app.setOnline(false);
  await pressButton('Front House');
  await screen.findByText('This network isn’t on your phone yet');

  app.setOnline(true);

  expect(await screen.findByLabelText('Open Roofline')).toBeOnTheScreen();
});

test('a removed member is told and returns to the list', async () => {
  const { server, networkId, user } = await renderApp({ role: 'member' });

  server.setRole(networkId, user.id, null);

  await screen.findByText('This network is no longer available');
  await pressButton('Show my networks');
  expect(await screen.findByText('Welcome to Eavelight')).toBeVisible();
});
