import { AllocationError } from '../../app/src/sync/addresses/addressStore';
import { buildDevice } from '../factories';
import { SyncFixture } from './syncFixture';

const fixture = new SyncFixture();

test('two installers allocate different addresses offline', async () => {
  fixture.seedNetwork();
  const phones = [
    await fixture.startSyncedPhone(),
    await fixture.startSyncedPhone(fixture.addMember('installer')),
  ];
  for (const phone of phones) await fixture.disconnect(phone);

  const devices = await Promise.all(
    phones.flatMap((phone) => [phone.addDevice(), phone.addDevice()]),
  );

  expect(devices.map(({ meshAddress }) => meshAddress)).toEqual([0x0201, 0x0205, 0x0401, 0x0405]);
});

test('an address is not allocated again after a restart, even if no device used it', async () => {
  fixture.seedNetwork();
  const phone = await fixture.startSyncedPhone();
  const firstAddress = await phone.network.allocateUnicastAddress(3);

  await phone.restart();

  expect(await phone.network.allocateUnicastAddress(1)).toBe(firstAddress + 3);
});

test('the next block is leased at half, and a lost response wastes none', async () => {
  fixture.seedNetwork();
  const phone = await fixture.startSyncedPhone();
  fixture.injectFault('POST', '/address-blocks', 'dropResponse');
  await phone.network.allocateUnicastAddress(200);
  await phone.network.allocateUnicastAddress(200);
  expect(await phone.network.pull()).toBe(false);
  fixture.server.setFaultInjector(null);
  await phone.network.pull();
  fixture.server.setFaultInjector(() => 'dropRequest');

  expect(await phone.network.allocateUnicastAddress(200)).toBe(0x0401);
});

test('a network without free blocks is asked once for each kind of address', async () => {
  fixture.seedNetwork();
  fixture.injectFault('POST', '/address-blocks', 'limit_exceeded');
  const phone = await fixture.startSyncedPhone();

  await phone.network.pull();

  const requests = fixture.getRequests('POST', '/address-blocks');
  expect(requests.map(({ body }) => body.kind)).toEqual(['unicast', 'group']);
});

test('allocation fails when the blocks are used up and the server is unreachable', async () => {
  fixture.seedNetwork();
  const phone = await fixture.startSyncedPhone();
  fixture.server.setFaultInjector(() => 'dropRequest');
  await phone.network.allocateUnicastAddress(255);
  await phone.network.allocateUnicastAddress(255);

  await expect(phone.network.allocateUnicastAddress(3)).rejects.toThrow(AllocationError);
});

test('the controller ID, lease and sequence state survive sign-out together', async () => {
  fixture.seedNetwork();
  const phone = await fixture.startSyncedPhone();
  const { controllerId, networkId } = phone.network;
  await phone.network.requestLease({ ivIndex: 0, isRenewal: true });
  await phone.network.saveSequenceState('500');

  await phone.engine.signOut();
  await fixture.signIn(phone, fixture.owner.user.email);
  await phone.openNetwork(networkId);

  expect(phone.network.controllerId).toBe(controllerId);
  expect(phone.networkState.lease.sequenceEnd).toBe(2 ** 19);
  expect(await phone.network.loadSequenceState()).toBe('500');
});

test('a backup restored to another phone starts as a new controller', async () => {
  fixture.seedNetwork();
  const phone = await fixture.startSyncedPhone();
  const { networkId } = phone.network;
  const { address } = phone.networkState.lease;
  await fixture.disconnect(phone);
  await phone.addDevice();
  phone.closeNetwork();

  await phone.restart(() => phone.secureStorage.values.clear());
  await fixture.signIn(phone, fixture.owner.user.email);
  await phone.openNetwork(networkId);
  await fixture.reconnect(phone);

  expect(phone.networkState.lease.address).toBe(address - 1);
  expect(await phone.network.allocateUnicastAddress(1)).toBe(0x0401);
  expect(phone.state.notices).toMatchObject([{ code: 'key_unavailable' }]);
});

test('a phone is remote-only when no controller address is left', async () => {
  fixture.seedNetwork({ devices: [buildDevice({ replayListSize: 1 })] });
  await fixture.startSyncedPhone();

  const phone = await fixture.startSyncedPhone(fixture.addMember('member'));

  expect(phone.networkState).toMatchObject({ status: 'ready', lease: null, isRemoteOnly: true });
});
