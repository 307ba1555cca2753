import type { Page } from '@playwright/test';

import { addMember } from '../../dev/seed/accounts';
import { planDevices } from '../../dev/seed/networkPlans';
import { type SeededNetwork, seedNetwork } from '../../dev/seed/seedNetwork';
import { addAllLights, createNetwork } from './support/commissioningPage';
import { createEmail, expect, test as baseTest } from './support/fixtures';
import { connectMeshProbe } from './support/meshProbe';
import { getTopButton, openConnectedNetwork, openSettingsRow } from './support/navigation';
import { enterInviteCode, readCode, removePerson } from './support/peoplePage';

const test = baseTest.extend<{
  network: SeededNetwork;
  ownerPhone: Page;
  expectPower: (isOn: boolean) => Promise<void>;
}>({
  network: async ({ owner, simulator }, provide) => {
    const groups = { Roofline: planDevices('Roofline', 2, 'colorWhite') };
    await provide(await seedNetwork(owner.api, simulator, { name: 'Front House', groups }));
  },
  ownerPhone: async ({ owner, network, openPhone }, provide) => {
    const phone = await openPhone({ email: owner.user.email });
    await openConnectedNetwork(phone, network.name);
    await provide(phone);
  },
  expectPower: ({ simulator }, provide) =>
    provide(async (isOn) => {
      const lights = await simulator.listDevices();
      await expect
        .poll(() => Promise.all(lights.map(({ id }) => simulator.getOutput(id))))
        .toMatchObject([{ isOn }, { isOn }]);
    }),
});

async function setRooflinePower(phone: Page, isOn: boolean) {
  await phone.getByRole('tab', { name: 'Home' }).click();
  await expect(phone.getByLabel('Switch network: Front House, Local')).toBeVisible();
  await phone.getByRole('switch', { name: 'Roofline power', checked: !isOn }).click();
}

function listNetworkStorageKeys(phone: Page, networkId: string) {
  return phone.evaluate(
    (id) => Object.keys(localStorage).filter((key) => key.includes(id)),
    networkId,
  );
}

test('an invited member has no People screen and no commissioning @acceptance-7', async ({
  ownerPhone,
  openPhone,
  expectPower,
}) => {
  await openSettingsRow(ownerPhone, 'People');
  await getTopButton(ownerPhone, 'Invite someone').click();
  await getTopButton(ownerPhone, 'Create invite code').click();
  const phone = await openPhone({ email: createEmail('Sam'), phoneName: 'Member' });

  await enterInviteCode(phone, ` ${(await readCode(ownerPhone)).toLowerCase()} `);

  await expect(getTopButton(ownerPhone, /^sam.* Member$/i)).toBeVisible();
  await setRooflinePower(phone, true);
  await expectPower(true);
  await expect(phone.getByRole('button', { name: /^Add( lights)?$/ })).toHaveCount(0);
  await phone.getByRole('tab', { name: 'Settings' }).click();
  await expect(getTopButton(phone, 'Leave network')).toBeVisible();
  await expect(phone.getByText(/^(People|Hand over to customer|Delete network)$/)).toHaveCount(0);
  await openSettingsRow(phone, 'Devices');
  await getTopButton(phone, /^Roofline 1/).click();
  await expect(phone.getByRole('heading', { name: 'Roofline 1' })).toBeVisible();
  await expect(
    phone.getByRole('button', { name: /^(Add lights|Rename|Replace|Remove)/ }),
  ).toHaveCount(0);
});

test('an installer commissions offline, hands over, is removed and is locked out @acceptance-handover', async ({
  simulatorUrl,
  simulator,
  createAccount,
  createInternetLink,
  openPhone,
  expectPower,
}) => {
  test.slow();
  const [lightId] = await simulator.addDevices([{ type: 'colorWhite' }, { type: 'pixel' }]);
  const installer = await createAccount('Jordan Lee');
  const customer = await createAccount('Casey Kim');
  const internet = await createInternetLink();
  const installerPhone = await openPhone({
    email: installer.user.email,
    phoneName: 'Installer',
    internet,
  });
  const customerPhone = await openPhone({ email: customer.user.email, phoneName: 'Customer' });

  await test.step('the installer commissions offline and cannot hand over yet', async () => {
    internet.setOnline(false);
    await createNetwork(installerPhone, 'Front House');
    await getTopButton(installerPhone, 'Add your first light').click();
    await addAllLights(installerPhone, 2);
    await getTopButton(installerPhone, 'Back').click();
    await openSettingsRow(installerPhone, 'Hand over to customer');
    await expect(installerPhone.getByText(/changes still to upload/)).toBeVisible();
    await expect(getTopButton(installerPhone, 'Get handover code')).toBeDisabled();
    expect(await installer.api.listNetworks()).toEqual({ networks: [] });
  });

  await test.step('the work uploads, and the customer becomes an owner with working keys', async () => {
    internet.setOnline(true);
    await getTopButton(installerPhone, 'Get handover code').click();
    await enterInviteCode(customerPhone, await readCode(installerPhone));
    await expect(installerPhone.getByText('Handed over')).toBeVisible();
    await getTopButton(installerPhone, 'Done').click();
    expect((await installer.api.listNetworks()).networks).toMatchObject([{ role: 'installer' }]);
    expect((await customer.api.listNetworks()).networks).toMatchObject([
      { role: 'owner', deviceCount: 2 },
    ]);
    await setRooflinePower(customerPhone, true);
    await expectPower(true);
  });

  const [{ id: networkId }] = (await customer.api.listNetworks()).networks;
  const [installerKeys] = (await installer.api.getKeys(networkId)).generations;
  expect(await listNetworkStorageKeys(installerPhone, networkId)).not.toEqual([]);

  await test.step('the customer removes the installer, whom the API then refuses', async () => {
    await openSettingsRow(customerPhone, 'People');
    await removePerson(customerPhone, 'Jordan Lee');
    await expect(installerPhone.getByText('This network is no longer available')).toBeVisible();
    await expect.poll(() => listNetworkStorageKeys(installerPhone, networkId)).toEqual([]);
    await expect(installer.api.getNetwork(networkId)).rejects.toMatchObject({ status: 404 });
    await expect(installer.api.getKeys(networkId)).rejects.toMatchObject({ status: 404 });
  });

  await test.step('after Key Refresh the lights ignore the installer’s keys', async () => {
    await expect(customerPhone.getByText('Your lights are secured').last()).toBeVisible();
    const probe = await connectMeshProbe(
      simulatorUrl,
      customer.api,
      networkId,
      lightId,
      installerKeys,
    );
    expect(await probe.sendOnOff('old', false)).toBe(false);
    await expectPower(true);
    expect(await probe.sendOnOff('new', true)).toBe(true);
    await probe.close();
    await getTopButton(customerPhone, 'Back').click();
    await setRooflinePower(customerPhone, false);
    await expectPower(false);
  });
});

test('Key Refresh locks out a removed phone, and a phone that was offline works after it syncs', async ({
  simulator,
  owner,
  network,
  ownerPhone,
  createAccount,
  createInternetLink,
  openPhone,
  expectPower,
}) => {
  test.slow();
  async function openOfflineMemberPhone(name: string) {
    const member = await createAccount(name);
    await addMember(owner, network.id, member, 'member');
    const internet = await createInternetLink();
    const phone = await openPhone({ email: member.user.email, phoneName: name, internet });
    await openConnectedNetwork(phone, network.name);
    internet.setOnline(false);
    for (const isOn of [true, false]) {
      await setRooflinePower(phone, isOn);
      await expectPower(isOn);
    }
    return { name, phone, internet };
  }
  const removed = await openOfflineMemberPhone('Robin Lee');
  const remaining = await openOfflineMemberPhone('Sam Rivera');

  await openSettingsRow(ownerPhone, 'People');
  await removePerson(ownerPhone, removed.name);
  await expect(ownerPhone.getByText('Your lights are secured').last()).toBeVisible();

  await removed.phone.getByRole('switch', { name: 'Roofline power' }).click();
  await expect(
    removed.phone.getByText(/Out of range and no gateway|2 devices need attention/).first(),
  ).toBeVisible();
  await expectPower(false);

  // A phone reconnects to the lights as soon as it has the new keys.
  const getConnectionCount = async () =>
    (await simulator.getStatistics(remaining.name)).connectionCount;
  const initialConnectionCount = await getConnectionCount();
  remaining.internet.setOnline(true);
  await expect.poll(getConnectionCount).toBeGreaterThan(initialConnectionCount);
  await setRooflinePower(remaining.phone, true);
  await expectPower(true);
});

test('deleting a network resets its lights first', async ({ owner, ownerPhone, simulator }) => {
  await openSettingsRow(ownerPhone, 'Delete network');

  await getTopButton(ownerPhone, 'Reset lights and delete').click();
  await getTopButton(ownerPhone, 'Delete').click();

  await expect(ownerPhone.getByText('Welcome to Eavelight')).toBeVisible();
  expect(await simulator.listDevices()).toMatchObject([
    { isProvisioned: false },
    { isProvisioned: false },
  ]);
  expect(await owner.api.listNetworks()).toEqual({ networks: [] });
});

test('a photo that the owner chooses appears on a member’s network card', async ({
  owner,
  network,
  ownerPhone,
  createAccount,
  openPhone,
}) => {
  const member = await createAccount('Sam Rivera');
  await addMember(owner, network.id, member, 'member');
  const buffer = await ownerPhone.screenshot();
  await openSettingsRow(ownerPhone, 'Photo');

  const fileChooser = ownerPhone.waitForEvent('filechooser');
  await ownerPhone.getByText('Choose a photo').click();
  await (await fileChooser).setFiles({ name: 'house.png', mimeType: 'image/png', buffer });

  const phone = await openPhone({ email: member.user.email, phoneName: 'Member' });
  await expect(phone.getByAltText('Photo of Front House')).toHaveJSProperty(
    'naturalWidth',
    ownerPhone.viewportSize()!.width,
  );
});
