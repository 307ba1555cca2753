import { addMember } from '../../../dev/seed/accounts';
import { checkRadio, clickButton, expect, getRow, getRows, test } from '../support/consoleFixtures';

test('a session survives a reload and ends at sign-out', async ({ page, plaza, openConsole }) => {
  await openConsole(`networks/${plaza.id}/activity`);
  await page.reload();
  await expect(page.getByText('Pat Rivera added 16 devices')).toBeVisible();

  await clickButton(page, 'Sign out');
  await expect(page.getByLabel('E-mail')).toBeVisible();
  await page.reload();

  await expect(page.getByLabel('E-mail')).toHaveValue('');
});

test('signing out everywhere returns an open console to sign-in', async ({
  page,
  owner,
  openConsole,
}) => {
  await openConsole();

  await owner.api.signOutAll();

  await expect(page.getByText('You were signed out.')).toBeVisible();
  await expect(page.getByLabel('E-mail')).toHaveValue(owner.user.email);
});

test('the theme setting overrides the system and is remembered', async ({ page, openConsole }) => {
  await openConsole();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(249, 250, 251)');

  await checkRadio(page, 'Dark theme');
  await page.reload();

  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(17, 24, 39)');
});

test('the overview follows device health and links to the offline devices', async ({
  page,
  owner,
  plaza,
  openConsole,
}) => {
  await openConsole();
  await expect(page.getByLabel('Summary')).toContainText('15 of 16 devices online');

  const deviceIds = plaza.getGroup('Arches').deviceIds.slice(0, 2);
  await owner.api.reportStatus(plaza.id, {
    health: [{ deviceIds, state: 'offline', observedAt: new Date().toISOString() }],
    lightStates: [],
  });
  await page.getByRole('link', { name: '3 devices offline' }).click();

  await expect(getRows(page, 'Devices')).toContainText(['Arch 1', 'Arch 2', 'Gate']);
  await expect(getRows(page, 'Devices')).toHaveCount(3);
});

test('actions follow the role, and a removed member loses the network', async ({
  page,
  owner,
  plaza,
  createAccount,
  openConsole,
}) => {
  const installer = await createAccount('Jordan Lee');
  await addMember(owner, plaza.id, installer, 'installer');
  const { members } = await owner.api.listMembers(plaza.id);
  const membershipId = members.find(({ role }) => role === 'installer')!.id;
  await openConsole(`networks/${plaza.id}`, { account: installer });
  const actions = page.getByRole('button', { name: /^(Import CSV|Rename|Regroup|Remove)$/ });
  await expect(actions).toHaveText(['Import CSV', 'Rename', 'Regroup']);

  await owner.api.updateMember(plaza.id, membershipId, { role: 'member' });
  await expect(page.getByText('Only owners and installers can change devices.')).toBeVisible();
  await expect(actions).toHaveCount(0);

  await owner.api.removeMember(plaza.id, membershipId);
  await expect(page.getByText('There’s nothing here')).toBeVisible();
  await expect(page.getByText('Plaza')).toBeHidden();
});

test('a save without a connection keeps its input', async ({
  page,
  context,
  plaza,
  openConsole,
}) => {
  await openConsole(`networks/${plaza.id}`);
  await getRow(page, 'Arch 1').click();
  await clickButton(page, 'Rename');
  await page.getByLabel('Pattern', { exact: true }).fill('Apex');

  await context.setOffline(true);
  await clickButton(page, 'Rename 1 device');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Can’t reach Eavelight');
  await context.setOffline(false);
  await clickButton(page, 'Rename 1 device');

  await expect(getRow(page, 'Apex')).toBeVisible();
});

test('a change made while the console is disconnected arrives after it reconnects', async ({
  page,
  owner,
  plaza,
  createInternetLink,
  openConsole,
}) => {
  const internet = await createInternetLink();
  await openConsole(`networks/${plaza.id}`, { serverUrl: internet.url });
  await expect(getRow(page, 'Arch 1')).toBeVisible();
  internet.setOnline(false);
  await expect(page.getByText('Reconnecting…')).toBeVisible();

  await owner.api.updateDevices(plaza.id, {
    devices: [{ id: plaza.getGroup('Arches').deviceIds[0], name: 'Alcove' }],
  });
  internet.setOnline(true);

  await expect(getRow(page, 'Alcove')).toBeVisible();
  await expect(page.getByText('Reconnecting…')).toBeHidden();
});
