import { buildGroup } from '../factories';
import { SyncFixture } from './syncFixture';

const TRUNCATED_VALUE = '{"formatVer';

const fixture = new SyncFixture();
const group = buildGroup();
const corruptionNotice = { code: 'storage_corrupt', edit: { kind: 'unreadable' } };

beforeEach(() => {
  fixture.seedNetwork({ groups: [group] });
});

function restartWithCorruptValue(phone, key) {
  const storageKey = `accounts/${fixture.owner.user.id}/${key}`;
  expect(phone.storage.values.has(storageKey)).toBe(true);
  return phone.restart(() => phone.storage.values.set(storageKey, TRUNCATED_VALUE));
}

async function corruptFirstOfTwoEdits() {
  const phone = await fixture.startOfflinePhone();
  await phone.network.submitEdits([
    { kind: 'updateNetwork', changes: { name: 'Cabin' } },
    { kind: 'updateGroup', groupId: group.id, changes: { name: 'Porch' } },
  ]);
  await restartWithCorruptValue(phone, 'edits/0');
  return phone;
}

test('a corrupt entry becomes one notice, however often the app restarts', async () => {
  const phone = await corruptFirstOfTwoEdits();

  await phone.restart();

  expect(phone.state.notices).toMatchObject([corruptionNotice]);
});

test('the edits after a corrupt entry upload', async () => {
  const phone = await corruptFirstOfTwoEdits();

  await fixture.reconnect(phone);

  expect(fixture.serverRecords.groups[group.id].name).toBe('Porch');
});

test('a corrupt notice is still shown', async () => {
  const phone = await fixture.startSyncedPhone();
  fixture.injectFault('DELETE', group.id, 'not_allowed');
  await phone.network.submitEdit({ kind: 'deleteGroup', groupId: group.id });
  await phone.network.pull();

  await restartWithCorruptValue(phone, `notices/${phone.state.notices[0].id}`);

  expect(phone.state.notices).toMatchObject([corruptionNotice]);
});

test.each([
  ['network', 'edits/0'],
  ['group', 'edits/1'],
  ['device', 'edits/2'],
  ['device', 'edits/2.copy'],
])("a device key uploads although its %s's creation is corrupt at %s", async (_record, key) => {
  const phone = await fixture.startPhone(fixture.owner, { isConnected: false });
  const networkId = await phone.engine.createNetwork({ name: 'Cabin', timezone: 'UTC' });
  await phone.openNetwork(networkId);
  const groupId = await phone.network.createGroup({ name: 'Deck' });
  const { id, deviceKey } = await phone.addDevice({ groupIds: [groupId] });

  await restartWithCorruptValue(phone, key);
  await fixture.reconnect(phone);

  expect((await phone.engine.api.getKeys(networkId)).deviceKeys).toEqual({ [id]: deviceKey });
  expect(phone.state.notices).toEqual([]);
  expect([...phone.storage.values.keys()].join()).not.toContain('/edits/');
});
