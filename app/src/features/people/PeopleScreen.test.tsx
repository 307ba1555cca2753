import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import {
  openSettingsRow,
  openTab,
  pressButton,
  pressControl,
  readCode,
  renderApp,
  waitForTextRemoval,
} from '../../../../test/app';

async function renderPeople() {
  const app = await renderApp();
  const sam = app.server.seedUser({ displayName: 'Sam' }).user;
  app.server.setRole(app.networkId, sam.id, 'member');
  await openSettingsRow('People');
  await screen.findByText('Sam');
  const getRole = (userId) =>
    app.server.getHostedNetwork(app.networkId).findMembership(userId)?.role;
  const acceptInvite = (code) =>
    app.server
      .createClient(app.server.seedUser({ displayName: 'Robin' }).token)
      .acceptInvite({ code });
  return { ...app, sam, getRole, acceptInvite };
}

async function createInvite(role = 'Member') {
  await pressButton('Invite someone');
  await pressControl('radio', role);
  await pressButton('Create invite code');
  await screen.findByText('Revoke this code');
  return readCode();
}

test('an accepted invite grants its role, and the list follows', async () => {
  const { acceptInvite } = await renderPeople();

  const network = await acceptInvite(await createInvite('Installer'));

  expect(network.role).toBe('installer');
  await screen.findByText('Robin');
  await waitForTextRemoval(/Pending invites|Revoke this code/);
});

test('a code can be copied and shared', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderPeople();
  const code = await createInvite();

  await pressButton('Copy');
  await pressButton('Share');

  expect(setStringAsync).toHaveBeenLastCalledWith(code);
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(`use ${code}. It works once, for the next 48 hours.`),
  });
});

test('a code that is already in use is generated again', async () => {
  const { server, acceptInvite } = await renderPeople();
  const faults = ['conflict' as const];
  server.setFaultInjector(({ path }) => (path.endsWith('/invites') && faults.pop()) || null);

  await expect(acceptInvite(await createInvite())).resolves.toMatchObject({ role: 'member' });
});

test('a revoked invite cannot be accepted', async () => {
  const { acceptInvite } = await renderPeople();
  const code = await createInvite();

  await pressButton('Revoke this code');
  await pressButton('Revoke');

  await waitForTextRemoval(code);
  await expect(acceptInvite(code)).rejects.toMatchObject({ code: 'invite_unknown' });
});

test('an owner changes a role', async () => {
  const { sam, getRole } = await renderPeople();

  await pressButton('Sam');
  await pressControl('radio', 'Installer');
  await pressButton('Change role');

  await waitFor(() => expect(getRole(sam.id)).toBe('installer'));
});

test('an owner removes a person', async () => {
  const { sam, getRole } = await renderPeople();

  await pressButton('Sam');
  await pressButton('Remove from network');
  await pressButton('Remove');

  await waitForTextRemoval('Sam');
  expect(getRole(sam.id)).toBeUndefined();
});

test('the last owner is offered neither a role change nor removal', async () => {
  await renderPeople();

  await pressButton(/\(you\)$/);

  await screen.findByText(/You’re the only owner/);
  expect(screen.queryByText(/^(Change role|Remove from network)$/)).toBeNull();
});

test('an owner who steps down loses the screen', async () => {
  const { server, networkId, sam, user, getRole } = await renderPeople();
  server.setRole(networkId, sam.id, 'owner');
  await waitForTextRemoval('Member');

  await pressButton(/\(you\)$/);
  await pressControl('radio', 'Member');
  await pressButton('Change role');
  await pressButton('Change my role');

  await screen.findByText('Only an owner can do this');
  expect(getRole(user.id)).toBe('member');
});

test('offline, the cached list is shown with a warning', async () => {
  const app = await renderPeople();
  await pressButton('Back');

  app.setOnline(false);
  await pressButton('People');

  await screen.findByText('This may be out of date.');
  expect(screen.getByText('Sam')).toBeVisible();
});

test.each(['member', 'installer'] as const)(
  'the %s role has no owner actions in Settings',
  async (role) => {
    await renderApp({ role });

    await openTab('Settings');

    await screen.findByText('Leave network');
    expect(
      screen.queryAllByText(
        /^(People|Photo|IFTTT|Set up a gateway|Hand over to customer|Delete network)$/,
      ),
    ).toHaveLength(0);
  },
);
