import { addMember } from '../../dev/seed/accounts';
import { HOUSE_PLAN } from '../../dev/seed/networkPlans';
import { type SeededNetwork, seedNetwork } from '../../dev/seed/seedNetwork';
import { getTopButton, openConnectedNetwork, openSettingsRow } from '../e2e/support/navigation';
import { captureScreen, captureWithText } from './captureScreen';
import { test as baseTest } from './fixtures';

const CHANGES_URL = /\/changes/;

const test = baseTest.extend<{ house: SeededNetwork }>({
  house: async ({ owner, simulator }, provide) =>
    provide(await seedNetwork(owner.api, simulator, HOUSE_PLAN)),
});

test('a network that fails to load, loads and is removed', async ({ owner, house, openPhone }) => {
  const phone = await openPhone({ email: owner.user.email });
  await phone.route(CHANGES_URL, (route) => route.abort());
  await phone.getByRole('button', { name: house.name }).click();
  await captureWithText(phone, 'This network isn’t on your phone yet', 'state-load-failed');

  // Only the first page is answered.
  const page = await owner.api.getChanges(house.id, {});
  await phone.route(CHANGES_URL, async (route) => {
    if (route.request().url().includes('cursor=')) return;
    await route.fulfill({ json: { ...page, devices: page.devices.slice(0, 9), hasMore: true } });
  });
  await phone.reload();
  await captureWithText(phone, '9 of 14 devices', 'state-load-progress');

  await owner.api.deleteNetwork(house.id);
  await phone.unroute(CHANGES_URL);
  await captureWithText(phone, 'This network is no longer available', 'state-removed');
});

test('Bluetooth banners', async ({ owner, house, simulator, openPhone }) => {
  await simulator.updateCentral('Phone', { isInRange: false });
  const phone = await openPhone({ email: owner.user.email });
  await phone.getByRole('button', { name: house.name }).click();
  await captureWithText(phone, 'Move closer to your lights', 'state-out-of-range');
  await simulator.updateCentral('Phone', { bluetoothState: 'permissionRequired' });
  await captureWithText(phone, 'Allow Bluetooth', 'state-permission-required');
  await simulator.updateCentral('Phone', { bluetoothState: 'permissionDenied' });
  await captureWithText(phone, 'Open settings', 'state-permission-denied');
});

test('a remote-only phone', async ({ owner, house, openPhone }) => {
  const phone = await openPhone({ email: owner.user.email });
  const json = { code: 'no_controller_address', message: '', fields: [], currentEffect: null };
  await phone.route('**/lease', (route) => route.fulfill({ status: 409, json }));
  await phone.getByRole('button', { name: house.name }).click();
  await captureWithText(phone, 'no room for another phone', 'state-remote-only');
  await getTopButton(phone, 'Add').click();
  await getTopButton(phone, /^Add lights/).click();
  await captureWithText(phone, 'No room for this phone', 'state-remote-only-add');
});

test('an installer who becomes a member', async ({ owner, house, createAccount, openPhone }) => {
  const installer = await createAccount('Jordan Lee');
  await addMember(owner, house.id, installer, 'installer');
  const phone = await openPhone({ email: installer.user.email });
  await openConnectedNetwork(phone, house.name);
  await getTopButton(phone, 'Add').click();
  await getTopButton(phone, /^New zone/).click();
  await phone.getByRole('textbox', { name: 'Zone name' }).fill('roofline');
  await getTopButton(phone, 'Create zone').click();
  await captureWithText(phone, 'You already have a group', 'zone-editor-duplicate');

  const { members } = await owner.api.listMembers(house.id);
  const { id } = members.find(({ role }) => role === 'installer')!;
  await owner.api.updateMember(house.id, id, { role: 'member' });
  await captureWithText(phone, 'Not allowed', 'state-not-allowed');
});

test('a full subscription list', async ({ owner, simulator, openPhone }) => {
  const { name } = await seedNetwork(owner.api, simulator, {
    name: 'Front House',
    groups: {
      Roofline: [{ name: 'Eave', type: 'colorWhite', subscriptionCapacity: 1 }],
      Porch: [],
    },
  });
  const phone = await openPhone({ email: owner.user.email });
  await openConnectedNetwork(phone, name);
  await getTopButton(phone, 'Open Porch').click();
  await captureWithText(phone, 'No devices in this group', 'group-empty');
  await getTopButton(phone, 'Add or remove devices').click();
  await phone.getByRole('checkbox', { name: 'Eave' }).click();
  await getTopButton(phone, 'Save group').click();
  await captureWithText(phone, 'Eave is in too many groups', 'state-subscription-full');
});

test('a screen that throws while it renders', async ({ owner, house, openPhone }) => {
  const phone = await openPhone({ email: owner.user.email });
  const page = await owner.api.getChanges(house.id, {});
  const groups = page.groups.map((group) => ({ ...group, name: null }));
  await phone.route(CHANGES_URL, (route) => route.fulfill({ json: { ...page, groups } }));
  await phone.getByRole('button', { name: house.name }).click();
  await captureWithText(phone, 'Something went wrong', 'state-crash');
});

test('a search among the devices of a Key Refresh', async ({
  owner,
  house,
  simulator,
  createAccount,
  openPhone,
}) => {
  const member = await createAccount('Sam Rivera');
  await addMember(owner, house.id, member, 'member');
  await member.api.leaveNetwork(house.id);
  await simulator.updateCentral('Phone', { isInRange: false });
  const phone = await openPhone({ email: owner.user.email });
  await phone.getByRole('button', { name: house.name }).click();
  await openSettingsRow(phone, 'Show each device');
  await captureScreen(phone, 'key-refresh-long');
  await phone.getByRole('searchbox', { name: 'Search devices' }).fill('path');
  await captureScreen(phone, 'key-refresh-search');
});
