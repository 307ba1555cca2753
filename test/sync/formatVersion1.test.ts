import { NETWORK_ID } from '../factories';
import { TestPhone } from '../support/testPhone';
// A phone's storage in format version 1. Installed apps hold such data, so do not regenerate it.
import storedValues from './formatVersion1.json';
import { SyncFixture } from './syncFixture';

const fixture = new SyncFixture();
let phone: TestPhone;

beforeEach(async () => {
  phone = new TestPhone(fixture.server.url);
  for (const [storageName, values] of Object.entries(storedValues)) {
    await phone[storageName].multiSet(Object.entries(values));
  }
  phone.setConnected(false);
  await phone.engine.start();
  await phone.openNetwork(NETWORK_ID);
});

afterEach(() => phone.engine.stop());

test('the session, the list, the queue and the notices load', () => {
  expect(phone.state).toMatchObject({
    user: { email: 'pat@example.com' },
    networks: [{ name: 'Front House' }],
    lastNetworkId: NETWORK_ID,
    pendingEditCount: 1,
    notices: [{ code: 'not_allowed', edit: { changes: { name: 'Cabin' } } }],
  });
});

test.each([
  ['devices', [{ name: 'Light 1' }, { kind: 'light' }, { kind: 'fan' }, { name: 'Gable' }]],
  ['configurations', [...Array(3).fill({ completedSteps: ['appKey'] }), { completedSteps: [] }]],
  ['groups', [{ name: 'Roofline' }]],
  ['scenes', [{ state: { kelvin: 2700 } }]],
  ['effects', [{ colors: ['#ff0000', '#0000ff'] }]],
  ['schedules', [{ startTime: '18:00' }]],
])('the %s load', (tableName, expectedRecords) => {
  expect(Object.values(phone.records[tableName])).toMatchObject(expectedRecords);
});

test('the cached keys and the key of the queued device decrypt', () => {
  const { generations, deviceKeys } = phone.networkState.keys;

  expect(generations).toEqual([{ generation: 0, netKey: 'a'.repeat(32), appKey: 'b'.repeat(32) }]);
  expect(Object.values(deviceKeys)).toEqual(['c'.repeat(32), 'd'.repeat(32)]);
});

test('the lease, the sequence state and the address blocks continue', async () => {
  expect(phone.networkState.lease.address).toBe(0x7fff);
  expect(await phone.network.loadSequenceState()).toBe('500');
  expect(await phone.network.allocateUnicastAddress(1)).toBe(0x0211);
});
