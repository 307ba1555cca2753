import { screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, pressButton, pressControl, renderApp } from '../../../../test/app';

async function renameUser(name) {
  await openTab('Settings');
  await pressButton('Your name');
  await fillField('Your name', name);
  await pressButton('Save');
  await screen.findByText(name);
}

test('the theme setting changes the tokens', async () => {
  await renderApp();
  await openTab('Settings');

  await pressControl('radio', 'Dark');
  expect(screen.getByText('Appearance')).toHaveStyle({ color: '#ffffff' });

  await pressControl('radio', 'Light');
  expect(screen.getByText('Appearance')).toHaveStyle({ color: '#111827' });
});

test('a new display name uploads', async () => {
  const { server, user } = await renderApp();

  await renameUser('Pat Rivera');

  await waitFor(() => expect(server.state.users.get(user.id).displayName).toBe('Pat Rivera'));
});

test('signing out warns about edits that have not uploaded', async () => {
  const app = await renderApp();
  app.setOnline(false);
  await renameUser('Pat Rivera');

  await pressButton('Sign out');
  await screen.findByText(/1 change hasn’t uploaded/);
  await pressButton('Sign out');

  expect(await screen.findByText('Send me a code')).toBeVisible();
});

test('signing out of all phones ends the user’s other sessions', async () => {
  const { server, user } = await renderApp({ startScreen: 'networks' });
  const otherSession = server.seedUser({ email: user.email });
  await pressButton('Account');

  await pressButton('Sign out of all phones');
  await screen.findByText('Sign out everywhere?');
  await pressButton('Sign out of all phones');

  await screen.findByText('Send me a code');
  expect(server.state.findUser(otherSession.token)).toBeFalsy();
});

test('a member cannot rename the network', async () => {
  await renderApp({ role: 'member' });

  await openTab('Settings');

  expect(await screen.findByText('Network name')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Network name' })).toBeNull();
});
