import { seedNetwork } from '../../dev/seed/seedNetwork';
import { downloadRecords } from '../support/downloadRecords';
import { addAllLights, createNetwork } from './support/commissioningPage';
import { createEmail, expect, test as baseTest } from './support/fixtures';
import { dragWithin } from './support/gestures';
import { getTopButton, openConnectedNetwork } from './support/navigation';
import type { LightOutput } from '../../dev/simulator';

const test = baseTest.extend<{ lightIds: string[]; getOutputs: () => Promise<LightOutput[]> }>({
  lightIds: async ({ simulator }, provide) =>
    provide(await simulator.addDevices([{ type: 'colorWhite' }, { type: 'pixel' }])),
  getOutputs: ({ lightIds, simulator }, provide) =>
    provide(() => Promise.all(lightIds.map((id) => simulator.getOutput(id)))),
});

test.use({ simulatorLatency: 'realistic' });

test('two lights that are added to Roofline come online in it @acceptance-2', async ({
  owner,
  simulator,
  openPhone,
  lightIds,
}) => {
  const network = await seedNetwork(owner.api, simulator, {
    name: 'Front House',
    groups: { Roofline: [] },
  });
  const phone = await openPhone({ email: owner.user.email });
  await phone.getByRole('button', { name: network.name }).click();

  await getTopButton(phone, 'Add your first light').click();
  await addAllLights(phone, 2, 'Roofline');

  await expect(getTopButton(phone, 'Roofline 1 Online')).toBeVisible();
  await expect(getTopButton(phone, 'Roofline 2 Online')).toBeVisible();
  const getRoofline = async () =>
    (await downloadRecords(owner.api, network.id)).groups[network.getGroup('Roofline').id];
  await expect.poll(async () => (await getRoofline()).deviceIds).toHaveLength(2);
  const { meshGroupAddress } = await getRoofline();
  for (const lightId of lightIds) {
    expect((await simulator.getDevice(lightId)).subscriptions).toContain(meshGroupAddress);
  }
});

test('a denied Bluetooth permission shows the link to the settings @acceptance-11', async ({
  simulator,
  openPhone,
  lightIds,
}) => {
  await simulator.updateCentral('Phone', { bluetoothState: 'permissionDenied' });
  const phone = await openPhone({ email: createEmail() });
  await createNetwork(phone, 'Front House');

  await getTopButton(phone, 'Add your first light').click();

  await expect(phone.getByRole('heading', { name: 'Allow Bluetooth in Settings' })).toBeVisible();
  await expect(getTopButton(phone, 'Open settings')).toBeVisible();
  expect(await simulator.getStatistics('Phone')).toMatchObject({
    scanStartCount: 0,
    connectionCount: 0,
  });
  expect(await simulator.getDevice(lightIds[0])).toMatchObject({ isProvisioned: false });

  await simulator.updateCentral('Phone', { bluetoothState: 'ready' });
  await expect(phone.getByText('2 lights found')).toBeVisible();
});

test('a new user adds two lights and sets their color and white', async ({
  openPhone,
  getOutputs,
}) => {
  const phone = await openPhone({ email: createEmail() });
  await createNetwork(phone, 'Front House');
  await getTopButton(phone, 'Add your first light').click();
  await addAllLights(phone, 2, 'Roofline');

  await phone.getByRole('radio', { name: 'Color' }).click();
  await dragWithin(phone.getByLabel('Color wheel'), [0.2, 0.6], [0.5, -0.05]);
  await expect.poll(getOutputs).toMatchObject([{ color: '#ff0000' }, { color: '#ff0000' }]);

  await phone.getByRole('radio', { name: 'White' }).click();
  await dragWithin(phone.getByLabel('White temperature'), [0.5, 0.5], [1.05, 0.5]);
  const coolOutput = { isOn: true, mode: 'white', kelvin: 6800 };
  await expect.poll(getOutputs).toMatchObject([coolOutput, coolOutput]);
});

test('an offline installation survives a restart and uploads later', async ({
  createAccount,
  createInternetLink,
  openPhone,
  getOutputs,
}) => {
  const installer = await createAccount('Jordan Lee');
  const internet = await createInternetLink();
  const phone = await openPhone({ email: installer.user.email, internet });
  internet.setOnline(false);

  await createNetwork(phone, 'Front House');
  await getTopButton(phone, 'Add your first light').click();
  await addAllLights(phone, 2, 'Roofline');
  await phone.getByRole('switch', { name: 'Roofline power' }).click();
  await expect.poll(getOutputs).toMatchObject([{ isOn: true }, { isOn: true }]);

  await phone.reload();
  await expect(phone.getByLabel('Switch network: Front House, Local')).toBeVisible();
  await phone.getByRole('switch', { name: 'Roofline power', checked: true }).click();
  await expect.poll(getOutputs).toMatchObject([{ isOn: false }, { isOn: false }]);
  expect(await installer.api.listNetworks()).toEqual({ networks: [] });

  internet.setOnline(true);
  await phone.reload();
  await expect
    .poll(() => installer.api.listNetworks())
    .toMatchObject({ networks: [{ name: 'Front House', deviceCount: 2 }] });

  // A second phone has only the records and keys that were uploaded.
  const secondPhone = await openPhone({ email: installer.user.email, phoneName: 'Second phone' });
  await openConnectedNetwork(secondPhone, 'Front House');
  await expect(secondPhone.getByText(/2 lights$/)).toBeVisible();
  await secondPhone.getByRole('switch', { name: 'Roofline power', checked: false }).click();
  await expect.poll(getOutputs).toMatchObject([{ isOn: true }, { isOn: true }]);
});
