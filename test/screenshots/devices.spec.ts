import type { Page } from '@playwright/test';

import { planDevices } from '../../dev/seed/networkPlans';
import { type NetworkPlan, seedNetwork } from '../../dev/seed/seedNetwork';
import { openDeviceList } from '../e2e/support/commissioningPage';
import { getTopButton, openConnectedNetwork } from '../e2e/support/navigation';
import { captureScreen } from './captureScreen';
import { test as baseTest } from './fixtures';
import { clickRow } from './scrollToRow';

const PLAN: NetworkPlan = {
  name: 'Maple House',
  groups: {
    Roofline: planDevices('Roofline', 3, 'pixel'),
    'Front Path': [
      { name: 'Path 1', type: 'colorWhite', subscriptionCapacity: 1 },
      { name: 'Path 2', type: 'colorWhite', state: 'offline' },
      { name: 'Path 3', type: 'colorWhite', state: 'failed' },
    ],
    'Back patio, pergola and the steps down to the vegetable garden': [
      { name: 'Ceiling fan over the dining table at the far end of the pergola', type: 'fan' },
    ],
  },
  zones: { 'Front Yard': ['Roofline', 'Front Path'] },
};

const test = baseTest.extend<{ phone: Page }>({
  phone: async ({ owner, simulator, openPhone }, provide) => {
    await seedNetwork(owner.api, simulator, PLAN);
    const phone = await openPhone({ email: owner.user.email });
    await openConnectedNetwork(phone, PLAN.name);
    await provide(phone);
  },
});

test('device list', async ({ phone }) => {
  await captureScreen(phone, 'devices-home-banner');
  await openDeviceList(phone);
  await captureScreen(phone, 'devices');
  await getTopButton(phone, /^Filter by group/).click();
  await captureScreen(phone, 'devices-group-filter');
  await phone.getByRole('radio', { name: 'Back patio' }).click();
  await phone.getByRole('searchbox', { name: 'Search devices' }).fill('Path');
  await captureScreen(phone, 'devices-no-matches');
  await getTopButton(phone, 'Show all devices').click();
  await getTopButton(phone, /^Needs attention/).click();
  await getTopButton(phone, 'Select').click();
  await getTopButton(phone, 'Select all 2').click();
  await captureScreen(phone, 'devices-selection');
  await getTopButton(phone, 'Move to a group').click();
  await captureScreen(phone, 'devices-move');
});

test('device details', async ({ phone, simulator }) => {
  await openDeviceList(phone);
  await clickRow(getTopButton(phone, /^Roofline 2/));
  await phone.getByRole('switch', { name: 'Roofline 2 power' }).click();
  await captureScreen(phone, 'device');
  await getTopButton(phone, /^Number of bulbs/).click();
  await phone.getByRole('textbox', { name: 'Number of bulbs' }).fill('0');
  await getTopButton(phone, 'Save').click();
  await captureScreen(phone, 'device-bulb-count');
  await getTopButton(phone, 'Close').click();
  await getTopButton(phone, 'Technical details').click();
  await phone.getByText('Device ID').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'device-technical');
  await getTopButton(phone, 'Back').click();

  await clickRow(getTopButton(phone, /^Path 1/));
  await getTopButton(phone, 'Change groups').click();
  await phone.getByRole('checkbox', { name: 'Roofline' }).click();
  await captureScreen(phone, 'device-groups');
  await getTopButton(phone, 'Done').click();
  await phone.getByText('It is in too many groups').waitFor();
  await captureScreen(phone, 'device-too-many-groups');
  await getTopButton(phone, 'Back').click();

  await clickRow(getTopButton(phone, /^Ceiling fan/));
  await simulator.updateCentral('Phone', { isInRange: false });
  await getTopButton(phone, 'Change groups').click();
  await phone.getByRole('checkbox', { name: 'Roofline' }).click();
  await getTopButton(phone, 'Done').click();
  await captureScreen(phone, 'device-waiting');
});

test('replacement and removal', async ({ phone, simulator }) => {
  await simulator.addDevices([{ type: 'colorWhite' }, { type: 'pixel' }]);
  await getTopButton(phone, 'Review').click();
  await clickRow(getTopButton(phone, /^Path 3/));
  await captureScreen(phone, 'device-failed');
  await getTopButton(phone, 'Remove device').click();
  await captureScreen(phone, 'device-remove');
  await getTopButton(phone, 'Reset and remove').click();
  await phone.getByText('It needs a manual reset').waitFor();
  await captureScreen(phone, 'device-manual-reset');
  await getTopButton(phone, 'Back').click();

  await clickRow(getTopButton(phone, /^Path 2/));
  await captureScreen(phone, 'device-offline');
  await getTopButton(phone, /^Replace device/).click();
  await phone.getByRole('radio', { name: 'Color Light' }).click();
  await captureScreen(phone, 'replace-select');
  await getTopButton(phone, 'Replace').click();
  await phone.getByText('Your light is ready').waitFor();
  await captureScreen(phone, 'replace-done');
});
