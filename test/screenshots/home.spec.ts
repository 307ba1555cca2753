import type { Page, Route } from '@playwright/test';

import { HOUSE_PLAN } from '../../dev/seed/networkPlans';
import { seedHouse } from '../../dev/seed/seedHouse';
import { dragWithin } from '../e2e/support/gestures';
import { getTopButton, openConnectedNetwork } from '../e2e/support/navigation';
import { captureScreen, captureWithText } from './captureScreen';
import { test as baseTest } from './fixtures';

const LONG_NAME = 'Back patio, pergola and the steps down to the vegetable garden';

const test = baseTest.extend<{ phone: Page }>({
  phone: async ({ owner, simulator, openPhone }, provide) => {
    await simulator.setTime(Date.parse('2027-12-15T19:42:00-07:00'));
    const house = await seedHouse(owner.api, simulator, {
      ...HOUSE_PLAN,
      initialStates: { Patio: { kelvin: 3500, brightness: 45 } },
    });
    const phone = await openPhone({ email: owner.user.email });
    await openConnectedNetwork(phone, house.name);
    await provide(phone);
  },
});

async function waitForSchedules(phone: Page) {
  await phone.getByText('Candy Cane · 4 lights').waitFor();
  await phone.getByText('Warm White · 3 lights', { exact: true }).waitFor();
}

function rejectRequest(route: Route) {
  const json = { code: 'not_allowed', message: 'Not allowed.', fields: [], currentEffect: null };
  return route.fulfill({ status: 403, json });
}

test('Home', async ({ phone, simulator }) => {
  await waitForSchedules(phone);
  await captureScreen(phone, 'home');
  await getTopButton(phone, 'Add').click();
  await captureScreen(phone, 'home-add');
  await getTopButton(phone, 'Close').click();
  await simulator.updateCentral('Phone', { bluetoothState: 'poweredOff' });
  await phone.getByText('Bluetooth is off.').waitFor();
  await phone.getByRole('switch', { name: 'All lights power' }).click();
  await phone.getByText('Out of range and no gateway').waitFor();
  await captureScreen(phone, 'home-no-path');
});

test('group controls', async ({ phone }) => {
  await getTopButton(phone, 'Open Roofline').click();
  await phone.getByRole('radio', { name: 'Color' }).click();
  await dragWithin(phone.getByLabel('Color wheel'), [0.5, 0.5], [0.13, 0.47]);
  await captureScreen(phone, 'group-color');
  await getTopButton(phone, 'Enter an exact color').click();
  await captureScreen(phone, 'group-color-entry');
  await getTopButton(phone, 'Close').click();
  await phone.getByRole('radio', { name: 'White' }).click();
  await getTopButton(phone, 'Soft white').click();
  await captureScreen(phone, 'group-white');
});

test('a zone', async ({ phone }) => {
  await waitForSchedules(phone);
  await getTopButton(phone, 'Open Garden').scrollIntoViewIfNeeded();
  await getTopButton(phone, 'Open Front Yard').hover();
  await captureScreen(phone, 'home-mixed-zone');
  await getTopButton(phone, 'Open Front Yard').click();
  await captureScreen(phone, 'zone');
  await getTopButton(phone, 'Add or remove groups').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'zone-groups');
});

test('group editing', async ({ phone }) => {
  await getTopButton(phone, 'Open Patio').click();
  await getTopButton(phone, 'Add or remove devices').click();
  await phone.getByRole('textbox', { name: 'Group name' }).fill(LONG_NAME);
  await captureScreen(phone, 'group-editor');
  await getTopButton(phone, 'Save group').click();
  await getTopButton(phone, 'Add or remove devices').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'group-devices');
  await getTopButton(phone, 'More options').click();
  await captureScreen(phone, 'group-options');
  await getTopButton(phone, 'Reorder devices').click();
  await captureScreen(phone, 'group-order');
  await getTopButton(phone, 'Patio 1, position 1').click();
  await captureScreen(phone, 'group-order-position');
  await getTopButton(phone, 'Close').click();
  await getTopButton(phone, 'Back').click();
  await getTopButton(phone, 'More options').click();
  await getTopButton(phone, 'Delete group').click();
  await captureScreen(phone, 'group-delete');
});

test('settings and sync', async ({ phone }) => {
  await phone.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(phone, 'settings');
  await phone.route('**/me', (route) => route.abort());
  await phone.route('**/networks/*', rejectRequest);
  for (const label of ['Network name', 'Your name']) {
    await phone.getByRole('button', { name: label }).click();
    await phone.getByRole('textbox', { name: label }).fill('Rivera');
    await getTopButton(phone, 'Save').click();
  }
  await getTopButton(phone, '1 change not saved').click();
  await captureScreen(phone, 'sync');
  await getTopButton(phone, 'Close').click();
  await getTopButton(phone, 'Sign out').click();
  await captureScreen(phone, 'settings-sign-out');
  await getTopButton(phone, 'Cancel').click();
  await phone.route('**/me', rejectRequest);
  await getTopButton(phone, '2 changes not saved').click();
  await captureWithText(phone, 'Dismiss all 2', 'sync-dismiss-all');
});
