import { createEmail, expect, test } from './support/fixtures';

test('a new account creates its first network @acceptance-1', async ({ openPhone, simulator }) => {
  const lightId = await simulator.addDevice({ type: 'colorWhite' });
  const page = await openPhone({ email: ` ${createEmail().toUpperCase()} ` });

  await page.getByRole('button', { name: 'Create a network' }).click();
  await page.getByRole('textbox', { name: 'Network name' }).fill('Front House');
  await page.getByRole('button', { name: 'Create', exact: true }).click();

  await expect(page.getByRole('button', { name: /Front House/ })).toContainText(
    'Owner · 0 devices',
  );
  expect(await simulator.getDevice(lightId)).toMatchObject({ isProvisioned: false });
});
