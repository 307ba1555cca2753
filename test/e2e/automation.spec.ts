import { planDevices } from '../../dev/seed/networkPlans';
import { seedNetwork } from '../../dev/seed/seedNetwork';
import { expect } from './support/fixtures';
import { test } from './support/gatewayFixture';
import { getTopButton, openSettingsRow } from './support/navigation';

test('the IFTTT screen’s test button, URL and body move a light', async ({
  owner,
  simulator,
  startGateway,
  openPhone,
}) => {
  const groups = { Roofline: planDevices('Roofline', 1, 'colorWhite') };
  const network = await seedNetwork(owner.api, simulator, { name: 'Front House', groups });
  const getOutput = () => simulator.getOutput(network.getGroup('Roofline').deviceUuids[0]);
  await startGateway(network.id);
  const phone = await openPhone({ email: owner.user.email });
  await phone.getByRole('button', { name: network.name }).click();
  await openSettingsRow(phone, 'IFTTT');
  await getTopButton(phone, 'Create link').click();

  await getTopButton(phone, 'Test it now').click();
  await expect(phone.getByText(/^It works/)).toBeVisible();
  await expect.poll(getOutput).toMatchObject({ isOn: true });

  await phone.getByRole('combobox', { name: 'Action' }).selectOption('off');
  await fetch(await phone.getByText(/\/hooks\/ifttt\//).innerText(), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: await phone.getByText(/"action": "off"/).innerText(),
  });
  await expect.poll(getOutput).toMatchObject({ isOn: false });
});
