import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import {
  fillField,
  openSettingsRow,
  openTab,
  pressButton,
  readCode,
  renderApp,
} from '../../../../test/app';

async function renderWithInvite() {
  const app = await renderApp({ startScreen: 'networks', role: null });
  const { server, networkId } = app;
  const inviter = server.seedUser();
  server.setRole(networkId, inviter.user.id, 'owner');
  await server.createClient(inviter.token).createInvite(networkId, {
    id: randomUUID(),
    code: 'ABCD2345',
    role: 'member',
    isHandover: false,
  });
  await pressButton('Enter an invite code');
  return app;
}

async function submitCode(text) {
  await fillField('Invite code', text);
  await pressButton('Join');
}

describe('joining', () => {
  test('a code in lower case with spaces opens the network', async () => {
    await renderWithInvite();

    await submitCode(' abcd-2345 ');

    expect(await screen.findByLabelText('Switch network: Front House, Local')).toBeVisible();
  });

  test('an unknown code is explained and stays in the field', async () => {
    await renderWithInvite();

    await submitCode('WXYZ-6789');

    await screen.findByText(/We don’t know that invite code/);
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('WXYZ-6789');
  });

  test('a used code is explained', async () => {
    const { server } = await renderWithInvite();
    await server.createClient(server.seedUser().token).acceptInvite({ code: 'ABCD2345' });

    await submitCode('ABCD2345');

    expect(await screen.findByText(/already been used/)).toBeOnTheScreen();
  });

  test('an expired code is explained', async () => {
    const { server } = await renderWithInvite();
    server.state.invitesByCode.get('ABCD2345').membership.inviteExpiresAt = new Date(
      0,
    ).toISOString();

    await submitCode('ABCD2345');

    expect(await screen.findByText(/That invite has expired/)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('a member leaves and returns to the network list', async () => {
    const { server, networkId, user } = await renderApp({ role: 'member' });

    await openSettingsRow('Leave network');
    await pressButton('Leave');

    await screen.findByText('Welcome to Eavelight');
    expect(server.getHostedNetwork(networkId).findMembership(user.id)).toBeUndefined();
  });

  test('the last owner is told to add another owner first', async () => {
    const { server, networkId } = await renderApp();
    server.setRole(networkId, server.seedUser().user.id, 'member');
    await openTab('Settings');
    await screen.findByText('2 people');

    await pressButton('Leave network');

    expect(await screen.findByText('You’re the only owner')).toBeOnTheScreen();
  });
});

test('a handover waits for the upload, and the customer then owns the current records', async () => {
  const { server, setOnline } = await renderApp();
  setOnline(false);
  await openSettingsRow('Network name');
  await fillField('Network name', 'Kim House');
  await pressButton('Save');
  await pressButton('Hand over to customer');
  await screen.findByText('1 change still to upload');
  expect(screen.getByRole('button', { name: 'Get handover code' })).toBeDisabled();

  setOnline(true);
  await pressButton('Get handover code');
  const network = await server
    .createClient(server.seedUser().token)
    .acceptInvite({ code: await readCode() });

  expect(network).toMatchObject({ name: 'Kim House', role: 'owner' });
  expect(await screen.findByText('Handed over')).toBeVisible();
});
