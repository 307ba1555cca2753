import type { Page } from '@playwright/test';

import type { TemporaryGateway } from '../../dev/gateway/temporaryGateway';
import { planDevices } from '../../dev/seed/networkPlans';
import { type SeededNetwork, seedNetwork } from '../../dev/seed/seedNetwork';
import type { LightOutput } from '../../dev/simulator';
import { expect } from './support/fixtures';
import { test as baseTest } from './support/gatewayFixture';
import { dragWithin } from './support/gestures';
import { openConnectedNetwork } from './support/navigation';

const WARMEST_OUTPUT = { isOn: true, mode: 'white', kelvin: 1800 };

const test = baseTest.extend<{
  network: SeededNetwork & { gateway: TemporaryGateway };
  openRemotePhone: (phoneName?: string) => Promise<Page>;
  getOutputs: () => Promise<LightOutput[]>;
}>({
  network: async ({ owner, simulator, startGateway }, provide) => {
    const groups = { Dock: planDevices('Dock', 2, 'colorWhite') };
    const network = await seedNetwork(owner.api, simulator, { name: 'Lake Cabin', groups });
    await provide({ ...network, gateway: await startGateway(network.id) });
  },
  openRemotePhone: ({ owner, network, openPhone, simulator }, provide) =>
    provide(async (phoneName = 'Phone') => {
      await simulator.updateCentral(phoneName, { bluetoothState: 'poweredOff' });
      const phone = await openPhone({ email: owner.user.email, phoneName });
      await expect(phone.getByText('Remote', { exact: true })).toBeVisible();
      await phone.getByRole('button', { name: network.name }).click();
      await expectPath(phone, 'Remote');
      return phone;
    }),
  getOutputs: ({ network, simulator }, provide) =>
    provide(() =>
      Promise.all(network.getGroup('Dock').deviceUuids.map((uuid) => simulator.getOutput(uuid))),
    ),
});

function expectPath(phone: Page, pathName: string) {
  return expect(phone.getByLabel(`Switch network: Lake Cabin, ${pathName}`)).toBeAttached();
}

test('controls the lights with Bluetooth off @acceptance-remote', async ({
  openRemotePhone,
  getOutputs,
  simulator,
}) => {
  const phone = await openRemotePhone();

  await phone.getByRole('switch', { name: 'Dock power' }).click();

  await expect.poll(getOutputs).toMatchObject([{ isOn: true }, { isOn: true }]);
  await expect(phone.getByRole('switch', { name: 'Dock power' })).toBeChecked();

  await phone.getByRole('button', { name: 'Open Dock' }).click();
  await dragWithin(phone.getByLabel('White temperature'), [0.5, 0.5], [-0.05, 0.5]);

  await expect.poll(getOutputs).toMatchObject([WARMEST_OUTPUT, WARMEST_OUTPUT]);
  await expect(phone.getByText('1800K')).toBeVisible();
  expect(await simulator.getStatistics('Phone')).toMatchObject({ networkPduCount: 0 });
});

for (const [initialPath, finalPath] of [
  ['Local', 'Remote'],
  ['Remote', 'Local'],
]) {
  test(`keeps the final value of a drag that goes from ${initialPath} to ${finalPath}`, async ({
    openRemotePhone,
    getOutputs,
    simulator,
  }) => {
    const phone = await openRemotePhone();
    async function switchPath(pathName: string) {
      const bluetoothState = pathName === 'Local' ? 'ready' : 'poweredOff';
      await simulator.updateCentral('Phone', { bluetoothState });
      await expectPath(phone, pathName);
    }
    await switchPath(initialPath);
    await phone.getByRole('button', { name: 'Open Dock' }).click();
    const slider = phone.getByLabel('White temperature');
    await slider.hover();
    const { x, y, width, height } = (await slider.boundingBox())!;
    await phone.mouse.down();
    await phone.mouse.move(x + 0.8 * width, y + height / 2, { steps: 5 });
    await expect.poll(async () => (await getOutputs())[0].kelvin).toBeGreaterThan(5000);

    await switchPath(finalPath);
    await phone.mouse.move(x - 10, y + height / 2, { steps: 10 });
    await phone.mouse.up();

    await expect.poll(getOutputs).toMatchObject([WARMEST_OUTPUT, WARMEST_OUTPUT]);
    await expect(phone.getByText('1800K')).toBeVisible();
  });
}

test('shows a change from a phone at home on a phone that is away, and the reverse', async ({
  owner,
  network,
  openPhone,
  openRemotePhone,
  getOutputs,
}) => {
  const remotePhone = await openRemotePhone('Away');
  const localPhone = await openPhone({ email: owner.user.email });
  await openConnectedNetwork(localPhone, network.name);
  const [localSwitch, remoteSwitch] = [localPhone, remotePhone].map((phone) =>
    phone.getByRole('switch', { name: 'Dock power' }),
  );

  await localSwitch.click();
  await expect(remoteSwitch).toBeChecked();

  await remoteSwitch.click();
  await expect(localSwitch).not.toBeChecked();
  await expect.poll(getOutputs).toMatchObject([{ isOn: false }, { isOn: false }]);
});

test('says that the gateway is offline, and sends the command again on request', async ({
  network,
  openRemotePhone,
  getOutputs,
}) => {
  const phone = await openRemotePhone();
  await network.gateway.stop();
  await expect(phone.getByLabel('Switch network: Lake Cabin, Remote')).toBeHidden();

  await phone.getByRole('switch', { name: 'Dock power' }).click();

  await expect(phone.getByText(/gateway is offline/i).last()).toBeVisible();
  await network.gateway.restart();
  await expectPath(phone, 'Remote');
  expect(await getOutputs()).toMatchObject([{ isOn: false }, { isOn: false }]);
  await phone.getByRole('button', { name: 'Try again' }).click();
  await expect.poll(getOutputs).toMatchObject([{ isOn: true }, { isOn: true }]);
});
