import { buildDevice, buildGroup, buildScheduleWrite, NETWORK_ID } from '../factories';
import { SyncFixture } from './syncFixture';

const ANDROID_MAX_VALUE_BYTE_COUNT = 2_000_000;

const fixture = new SyncFixture();
const groupIds = Array.from({ length: 2_000 }, () => buildGroup().id);
const schedules = Array.from({ length: 30 }, () => buildScheduleWrite({ groupIds }));

function getLargestByteCount(storage) {
  return Math.max(...[...storage.values.values()].map((text) => Buffer.byteLength(text)));
}

beforeEach(() => {
  fixture.seedNetwork();
});

test('schedules on thousands of groups are queued in values that Android can read', async () => {
  const phone = await fixture.startOfflinePhone();

  await phone.network.submitEdit({ kind: 'saveSchedules', schedules });

  expect(getLargestByteCount(phone.storage)).toBeLessThan(ANDROID_MAX_VALUE_BYTE_COUNT);
  expect(Object.keys(phone.records.schedules)).toHaveLength(30);
});

test("a removed member's long queue becomes notices that Android can read", async () => {
  const member = fixture.addMember('member');
  const phone = await fixture.startOfflinePhone(member);
  await phone.network.submitEdit({ kind: 'saveSchedules', schedules });
  fixture.server.setRole(NETWORK_ID, member.user.id, null);

  phone.setConnected(true);
  await phone.engine.synchronize();

  const edits = phone.state.notices.flatMap(({ edit, dependents }) => [edit, ...dependents]);
  expect(edits.flatMap((edit) => edit.schedules)).toHaveLength(30);
  expect(getLargestByteCount(phone.storage)).toBeLessThan(ANDROID_MAX_VALUE_BYTE_COUNT);
});

test('the removal of thousands of devices uploads in several requests', async () => {
  const phone = await fixture.startOfflinePhone();
  const deviceIds = Array.from({ length: 4_500 }, () => buildDevice().id);
  await phone.network.submitEdit({ kind: 'removeDevices', deviceIds, isForced: false });

  await fixture.reconnect(phone);

  const batches = fixture.server.requests.flatMap(({ body }) =>
    body?.deviceIds ? [body.deviceIds] : [],
  );
  expect(batches.map(({ length }) => length)).toEqual([2_000, 2_000, 500]);
});

test("a whole site's return to its group is queued in values that Android can read", async () => {
  const phone = await fixture.startOfflinePhone();
  const deviceIds = Array.from({ length: 32_000 }, () => phone.engine.createId());
  const groups = [{ id: groupIds[0], addDeviceIds: deviceIds, deviceOrder: deviceIds }];

  await phone.network.submitEdit({ kind: 'updateGroups', groups });

  expect(getLargestByteCount(phone.storage)).toBeLessThan(ANDROID_MAX_VALUE_BYTE_COUNT);
});
