import { Deferred } from '@eavelight/mesh';

import { buildGroup, buildNotification, NETWORK_ID } from '../factories';
import { waitUntil } from '../support/waitUntil';
import { SyncFixture } from './syncFixture';

const fixture = new SyncFixture();
const group = buildGroup();
const renameEdit = { kind: 'updateGroup', groupId: group.id, changes: { name: 'Porch' } } as const;

beforeEach(() => {
  fixture.seedNetwork({ groups: [group] });
});

test('the token is only in secure storage', async () => {
  const phone = await fixture.startSyncedPhone();

  expect([...phone.secureStorage.values].join()).toContain(fixture.owner.token);
  expect([...phone.storage.values].join()).not.toContain(fixture.owner.token);
});

test('an offline start restores the user, the list and the last network', async () => {
  const phone = await fixture.startSyncedPhone();
  phone.engine.setLastNetworkId(NETWORK_ID);
  await fixture.disconnect(phone);

  await phone.restart();

  expect(phone.state).toMatchObject({
    user: fixture.owner.user,
    networks: [{ name: 'Front House' }],
    lastNetworkId: NETWORK_ID,
    isOnline: false,
  });
});

test('the list has the status failed when nothing is cached and the server is down', async () => {
  fixture.server.setFaultInjector(() => 'service_unavailable');
  const phone = await fixture.startPhone();

  expect(await phone.engine.synchronize()).toBe(false);
  expect(phone.state).toMatchObject({ networkListStatus: 'failed', isOnline: false });
});

test('a reinstall that keeps only secure storage starts signed out', async () => {
  const phone = await fixture.startPhone();

  await phone.restart(() => phone.storage.values.clear());

  expect(phone.state.sessionStatus).toBe('signedOut');
});

test("a 401 returns to sign-in and keeps the queue for that user's next session", async () => {
  const phone = await fixture.startOfflinePhone();
  await phone.network.submitEdit(renameEdit);
  fixture.server.revokeSessions(fixture.owner.user.id);

  phone.setConnected(true);
  await waitUntil(() => expect(phone.state.sessionStatus).toBe('signedOut'));
  expect(phone.state.expiredEmail).toBe(fixture.owner.user.email);
  await fixture.signIn(phone, fixture.owner.user.email);

  await waitUntil(() => expect(fixture.serverRecords.groups[group.id].name).toBe('Porch'));
});

test("another user neither sees nor uploads the previous user's queue", async () => {
  const installer = fixture.addMember('installer');
  const phone = await fixture.startOfflinePhone();
  await phone.network.submitEdit(renameEdit);
  await phone.engine.signOut();

  await fixture.signIn(phone, installer.user.email);
  expect(phone.state.pendingEditCount).toBe(0);
  await fixture.reconnect(phone);

  expect(fixture.serverRecords.groups[group.id].name).toBe('Roofline');
});

test('a late 401 for the previous session does not end the current one', async () => {
  const phone = await fixture.startPhone();
  const release = new Deferred<null>();
  fixture.server.setFaultInjector(({ path }) =>
    path === '/notifications' ? release.promise : null,
  );
  const lateRequest = phone.engine.api.listNotifications();
  await phone.engine.signOut();
  await fixture.signIn(phone, 'sam@example.com');

  release.resolve(null);

  await expect(lateRequest).rejects.toMatchObject({ code: 'unauthenticated' });
  await fixture.reconnect(phone);
  expect(phone.state).toMatchObject({ user: { email: 'sam@example.com' }, networks: [] });
});

test('sign-out revokes the token and clears records, keys and queries', async () => {
  const phone = await fixture.startSyncedPhone();
  phone.engine.queryClient.setQueryData(['members', NETWORK_ID], ['Sam']);
  await waitUntil(() => expect([...phone.storage.values].join()).toContain('Sam'));

  await phone.engine.signOut();

  expect([...phone.storage.values.keys()]).toEqual([]);
  expect([...phone.secureStorage.values].join()).not.toMatch(/token|netKey/);
  expect(phone.engine.queryClient.getQueryData(['members', NETWORK_ID])).toBeUndefined();
  const client = fixture.server.createClient(fixture.owner.token);
  await expect(client.getUser()).rejects.toMatchObject({ status: 401 });
});

describe('after signing out offline', () => {
  let phone;
  const getUser = () => fixture.server.createClient(fixture.owner.token).getUser();
  const waitForTokenRemoval = () =>
    waitUntil(() =>
      expect([...phone.secureStorage.values].join()).not.toContain(fixture.owner.token),
    );

  beforeEach(async () => {
    phone = await fixture.startPhone(fixture.owner, { isConnected: false });
    fixture.injectFault('POST', '/auth/sign-out', 'dropRequest');
    await phone.engine.signOut();
  });

  test('a restart stays signed out', async () => {
    await phone.restart();

    expect(phone.state.sessionStatus).toBe('signedOut');
  });

  test('the token is revoked when the connection returns, also after a restart', async () => {
    await phone.restart(() => fixture.server.setFaultInjector(null));

    phone.setConnected(true);

    await waitForTokenRemoval();
    await expect(getUser()).rejects.toMatchObject({ status: 401 });
  });

  test('a token that the server has already revoked is erased', async () => {
    fixture.server.revokeSessions(fixture.owner.user.id);
    fixture.server.setFaultInjector(null);

    phone.setConnected(true);

    await waitForTokenRemoval();
  });

  test("the revocation does not end the same user's next session", async () => {
    await fixture.signIn(phone, fixture.owner.user.email);
    fixture.server.setFaultInjector(null);

    await fixture.reconnect(phone);

    await expect(getUser()).rejects.toMatchObject({ status: 401 });
    await expect(phone.engine.api.getUser()).resolves.toEqual(fixture.owner.user);
  });
});

test('query results survive a restart', async () => {
  const phone = await fixture.startPhone();
  phone.engine.queryClient.setQueryData(['members'], ['Sam']);
  await waitUntil(() => expect([...phone.storage.values].join()).toContain('Sam'));

  await phone.restart();

  expect(phone.engine.queryClient.getQueryData(['members'])).toEqual(['Sam']);
});

test('deleting the account leaves nothing on the phone', async () => {
  const phone = await fixture.startSyncedPhone();

  await phone.engine.deleteAccount();

  expect(phone.state).toMatchObject({ sessionStatus: 'signedOut', expiredEmail: null });
  expect([...phone.storage.values.keys(), ...phone.secureStorage.values.keys()]).toEqual([]);
});

test('signing out of all phones is not reported as an expired session', async () => {
  const [phone, otherPhone] = [await fixture.startSyncedPhone(), await fixture.startSyncedPhone()];

  await phone.engine.signOutAll();

  expect(phone.state).toMatchObject({ sessionStatus: 'signedOut', expiredEmail: null });
  await waitUntil(() => expect(otherPhone.state.expiredEmail).toBe(fixture.owner.user.email));
});

test('leaving a network uploads its queued edits first', async () => {
  const phone = await fixture.startSyncedPhone(fixture.addMember('installer'));
  await phone.network.submitEdit(renameEdit);

  await phone.engine.leaveNetwork(NETWORK_ID);

  expect(fixture.serverRecords.groups[group.id].name).toBe('Porch');
  expect(phone.state).toMatchObject({ networks: [], notices: [] });
});

test('leaving a network fails while its queued edits cannot upload', async () => {
  const phone = await fixture.startSyncedPhone(fixture.addMember('installer'));
  fixture.injectFault('POST', '/devices', 'service_unavailable');
  await phone.addDevice();

  await expect(phone.engine.leaveNetwork(NETWORK_ID)).rejects.toMatchObject({
    code: 'unreachable',
  });

  expect(phone.state).toMatchObject({ networks: [{ id: NETWORK_ID }], pendingEditCount: 1 });
});

test('a profile edit shows offline and merges with a change from another phone', async () => {
  const phone = await fixture.startPhone(fixture.owner, { isConnected: false });
  await phone.engine.updateUser({ notificationSettings: { email: false } });
  expect(phone.state.user.notificationSettings.email).toBe(false);
  await fixture.server.createClient(fixture.owner.token).updateUser({ displayName: 'Patricia' });

  await fixture.reconnect(phone);

  expect(phone.state.user).toMatchObject({
    displayName: 'Patricia',
    notificationSettings: { email: false, gatewayOffline: true },
  });
  expect(phone.state.pendingEditCount).toBe(0);
});

test('a notification reaches its subscribers', async () => {
  const phone = await fixture.startPhone();
  const listener = jest.fn();
  const notification = buildNotification();
  phone.engine.subscribeToNotifications(listener);
  await waitUntil(() => expect(fixture.server.state.sockets.sockets.sockets.size).toBe(1));

  fixture.server.addNotification(fixture.owner.user.id, notification);

  await waitUntil(() => expect(listener).toHaveBeenCalledWith(notification));
});
