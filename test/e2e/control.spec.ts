import type { Page } from '@playwright/test';

import { planDevices } from '../../dev/seed/networkPlans';
import { type SeededNetwork, seedNetwork } from '../../dev/seed/seedNetwork';
import type { LightOutput } from '../../dev/simulator';
import { expect, test as baseTest } from './support/fixtures';
import { dragWithin } from './support/gestures';
import { openConnectedNetwork } from './support/navigation';

const test = baseTest.extend<{
  network: SeededNetwork;
  phone: Page;
  getOutputs: () => Promise<LightOutput[]>;
}>({
  network: async ({ owner, simulator }, provide) => {
    const groups = { Roofline: planDevices('Roofline', 2, 'colorWhite') };
    await provide(await seedNetwork(owner.api, simulator, { name: 'Front House', groups }));
  },
  phone: async ({ owner, network, openPhone }, provide) => {
    const phone = await openPhone({ email: owner.user.email });
    await openConnectedNetwork(phone, network.name);
    await provide(phone);
  },
  getOutputs: ({ network, simulator }, provide) =>
    provide(() =>
      Promise.all(
        network.getGroup('Roofline').deviceUuids.map((uuid) => simulator.getOutput(uuid)),
      ),
    ),
});

test('dragging White to the far left makes the lights 1800K @acceptance-3', async ({
  phone,
  getOutputs,
}) => {
  await phone.getByRole('button', { name: 'Open Roofline' }).click();

  await dragWithin(phone.getByLabel('White temperature'), [0.5, 0.5], [-0.05, 0.5]);

  await expect(phone.getByText('1800K')).toBeVisible();
  const warmOutput = { isOn: true, mode: 'white', kelvin: 1800 };
  await expect.poll(getOutputs).toMatchObject([warmOutput, warmOutput]);
});

test('dragging to the top of the color wheel makes the lights red', async ({
  phone,
  getOutputs,
}) => {
  await phone.getByRole('button', { name: 'Open Roofline' }).click();
  await phone.getByRole('radio', { name: 'Color' }).click();

  await dragWithin(phone.getByLabel('Color wheel'), [0.2, 0.6], [0.5, -0.05]);

  await expect(phone.getByText('#FF0000')).toBeVisible();
  await expect.poll(getOutputs).toMatchObject([{ color: '#ff0000' }, { color: '#ff0000' }]);
});

test('a toggle with Bluetooth off and no gateway changes nothing @acceptance-8', async ({
  phone,
  owner,
  network,
  simulator,
  getOutputs,
}) => {
  await simulator.updateCentral('Phone', { bluetoothState: 'poweredOff' });
  await expect(phone.getByText('Bluetooth is off.')).toBeVisible();
  const powerSwitch = phone.getByRole('switch', { name: 'Roofline power' });

  await powerSwitch.click();

  await expect(phone.getByText('Out of range and no gateway')).toBeVisible();
  await expect(powerSwitch).not.toBeChecked();
  await simulator.updateCentral('Phone', { bluetoothState: 'ready' });
  await expect(phone.getByLabel('Switch network: Front House, Local')).toBeVisible();
  expect(await getOutputs()).toMatchObject([{ isOn: false }, { isOn: false }]);
  const { lightStates } = await owner.api.getStatus(network.id);
  expect(lightStates.filter(({ state }) => state.on)).toEqual([]);

  await phone.getByRole('button', { name: 'Try again' }).click();
  await expect.poll(getOutputs).toMatchObject([{ isOn: true }, { isOn: true }]);
});
