import type { Page } from '@playwright/test';

import { addMember } from '../../dev/seed/accounts';
import { planDevices } from '../../dev/seed/networkPlans';
import { type SeededNetwork, seedNetwork } from '../../dev/seed/seedNetwork';
import { getTopButton, openConnectedNetwork, openSettingsRow } from '../e2e/support/navigation';
import { enterInviteCode, readCode, removePerson } from '../e2e/support/peoplePage';
import type { InternetLink } from '../support/internetLink';
import { captureScreen, captureTheme, captureWithText } from './captureScreen';
import { expect, test as baseTest } from './fixtures';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley of Bright Eaves Lighting';

const test = baseTest.extend<{ internet: InternetLink; network: SeededNetwork; phone: Page }>({
  internet: async ({ createInternetLink }, provide) => provide(await createInternetLink()),
  network: async ({ owner, simulator }, provide) => {
    const groups = { Roofline: planDevices('Roofline', 4, 'colorWhite') };
    await provide(await seedNetwork(owner.api, simulator, { name: 'Maple House', groups }));
  },
  phone: async ({ owner, network, internet, openPhone }, provide) => {
    const phone = await openPhone({ email: owner.user.email, internet });
    await openConnectedNetwork(phone, network.name);
    await provide(phone);
  },
});

async function captureSection(phone: Page, heading: string, name: string) {
  await phone
    .getByRole('heading', { name: heading, exact: true })
    .last()
    .evaluate((element) => element.parentElement!.parentElement!.scrollIntoView());
  await captureScreen(phone, name);
}

test('settings and the photo', async ({ phone }) => {
  await phone.getByRole('switch', { name: 'Roofline power' }).click();
  const buffer = await phone.screenshot({ clip: { x: 90, y: 90, width: 200, height: 100 } });
  // The menu keeps the colors that it opened with.
  for (const colorScheme of ['dark', 'light'] as const) {
    await phone.emulateMedia({ colorScheme });
    await openSettingsRow(phone, 'Photo');
    await phone.getByText('Take a photo').waitFor();
    await captureTheme(phone, 'photo-menu', colorScheme);
    await phone.getByText('Cancel').click();
    await expect(phone.getByText('Take a photo')).toBeHidden();
  }
  await openSettingsRow(phone, 'Photo');
  const fileChooser = phone.waitForEvent('filechooser');
  await phone.getByText('Choose a photo').click();
  await (await fileChooser).setFiles({ name: 'house.png', mimeType: 'image/png', buffer });
  await expect(phone.getByText('Photo saved.')).toBeVisible();
  await expect(phone.getByText('Photo saved.')).toBeHidden();
  await captureScreen(phone, 'settings-network');
  await captureSection(phone, 'Automation', 'settings-automation');
  await captureSection(phone, 'Notify me when', 'settings-personal');
  await openSettingsRow(phone, 'Delete account');
  await captureScreen(phone, 'delete-account');
  await getTopButton(phone, 'Back').click();
  await phone.getByRole('tab', { name: 'Home' }).click();
  await getTopButton(phone, /^Switch network/).click();
  await getTopButton(phone, /networks$/).click();
  await expect(phone.getByAltText('Photo of Maple House').first()).toBeVisible();
  await captureScreen(phone, 'networks-photo');
  await enterInviteCode(phone, 'abcd 2345');
  await captureWithText(phone, 'We don’t know that invite code', 'join-error');
});

test('people', async ({ phone, owner, network, createAccount }) => {
  await openSettingsRow(phone, 'People');
  await captureWithText(phone, 'Share your lights', 'people-alone');
  await addMember(owner, network.id, await createAccount('Sam Rivera'), 'member');
  await addMember(owner, network.id, await createAccount(LONG_NAME), 'installer');
  await getTopButton(phone, 'Invite someone').click();
  await captureScreen(phone, 'people-invite');
  await getTopButton(phone, 'Create invite code').click();
  await captureWithText(phone, 'Revoke this code', 'people-code');
  await getTopButton(phone, 'Close').click();
  await captureScreen(phone, 'people-list');
  await phone.getByRole('button', { name: LONG_NAME }).click();
  await captureScreen(phone, 'people-member');
  await getTopButton(phone, 'Close').click();
  await getTopButton(phone, 'Back').click();
  await openSettingsRow(phone, 'Activity');
  await captureWithText(phone, 'Today', 'activity');
});

test('Key Refresh and deletion with a light that has no power', async ({
  phone,
  owner,
  network,
  simulator,
  createAccount,
}) => {
  await addMember(owner, network.id, await createAccount('Sam Rivera'), 'member');
  await simulator.updateDevice(network.getGroup('Roofline').deviceUuids[3], { isPowered: false });
  await openSettingsRow(phone, 'People');
  await removePerson(phone, 'Sam Rivera');
  await captureWithText(phone, 'Securing your lights', 'key-refresh-people');
  await getTopButton(phone, 'Show each device').click();
  await expect(getTopButton(phone, 'Go on without this device')).toBeVisible();
  await captureScreen(phone, 'key-refresh-stalled');
  await getTopButton(phone, 'Go on without this device').click();
  await captureScreen(phone, 'key-refresh-skip');
  await getTopButton(phone, 'Go on').click();
  await expect(
    phone.getByRole('heading', { name: '1 device still has the old key' }),
  ).toBeVisible();
  await captureScreen(phone, 'key-refresh-deferred');
  await getTopButton(phone, 'Back').click();
  await getTopButton(phone, 'Back').click();
  await openSettingsRow(phone, 'Delete network');
  await captureScreen(phone, 'delete-network');
  await getTopButton(phone, 'Reset lights and delete').click();
  await getTopButton(phone, 'Delete').click();
  await expect(phone.getByText('3 of 4')).toBeVisible();
  await captureScreen(phone, 'delete-network-stalled');
});

test('handover', async ({ phone, internet, createAccount }) => {
  internet.setOnline(false);
  await openSettingsRow(phone, 'Activity');
  await captureWithText(phone, 'We couldn’t load this', 'activity-offline');
  await getTopButton(phone, 'Back').click();
  await phone.getByRole('switch', { name: 'A schedule fails' }).click();
  await openSettingsRow(phone, 'Hand over to customer');
  await captureWithText(phone, 'Connect to the internet to hand over', 'handover-offline');
  internet.setOnline(true);
  await getTopButton(phone, 'Get handover code').click();
  const code = await readCode(phone);
  await captureScreen(phone, 'handover-code');
  await (await createAccount('Casey Kim')).api.acceptInvite({ code });
  await expect(phone.getByText('Handed over')).toBeVisible();
  await captureScreen(phone, 'handover-done');
  await getTopButton(phone, 'Done').click();
  await captureSection(phone, 'Network', 'settings-installer');
});

test('gateway, automation and notifications', async ({ phone, owner }) => {
  await openSettingsRow(phone, 'IFTTT');
  await captureWithText(phone, 'Create link', 'ifttt-intro');
  await getTopButton(phone, 'Set up').click();
  await getTopButton(phone, 'Get pairing code').click();
  const code = await readCode(phone);
  await captureScreen(phone, 'gateway-code');
  await owner.api.pairGateway({ code, name: 'Garage Raspberry Pi' });
  await captureWithText(phone, 'is paired', 'gateway-paired');
  await getTopButton(phone, 'Done').click();
  await getTopButton(phone, 'Create link').click();
  await captureWithText(phone, 'Copy it now', 'ifttt-link');
  await getTopButton(phone, 'Test it now').click();
  await expect(phone.getByText('Your gateway is offline.')).toBeVisible();
  await captureSection(phone, 'What it does', 'ifttt-test');
  await getTopButton(phone, 'Back').click();
  await getTopButton(phone, 'Leave').click();
  await openSettingsRow(phone, 'Voice shortcut');
  await getTopButton(phone, 'Create link').click();
  await expect(getTopButton(phone, 'Copy URL')).toBeVisible();
  await phone.reload();
  await openSettingsRow(phone, 'Voice shortcut');
  await captureWithText(phone, 'URL ending in', 'voice-link');
  await getTopButton(phone, 'Back').click();
  await phone.evaluate(
    "['scheduleFailed', 'devicesOffline', 'gatewayOffline'].forEach(emitNotification)",
  );
  await captureSection(phone, 'Gateway', 'settings-gateway');
  await getTopButton(phone, /^Notifications/).click();
  await captureScreen(phone, 'notifications');
});

test('an owner who loses that role', async ({ phone, owner, network, createAccount }) => {
  const [membership] = (await owner.api.listMembers(network.id)).members;
  await addMember(owner, network.id, await createAccount('Sam Rivera'), 'owner');
  await openSettingsRow(phone, 'People');
  await owner.api.updateMember(network.id, membership.id, { role: 'member' });
  await expect(phone.getByText('Only an owner can do this')).toBeVisible();
  await captureScreen(phone, 'people-not-allowed');
  await getTopButton(phone, 'Back').click();
  await openSettingsRow(phone, 'Leave network');
  await captureScreen(phone, 'leave-network');
  await getTopButton(phone, 'Cancel').click();
  await getTopButton(phone, 'Notifications').click();
  await captureScreen(phone, 'notifications-empty');
});
