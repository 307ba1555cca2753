import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { createNetwork, selectAllLights } from '../e2e/support/commissioningPage';
import { getTopButton } from '../e2e/support/navigation';
import { captureScreen, captureWithText } from './captureScreen';
import { createEmail, test as baseTest } from './fixtures';
import { clickRow, scrollToRow } from './scrollToRow';

const SETUP_CODE = '00112233445566778899aabbccddeeff';
const LONG_NAME = 'Back patio, pergola and the steps down to the vegetable garden';

const test = baseTest.extend<{ phone: Page }>({
  phone: async ({ openPhone }, provide) => {
    const phone = await openPhone({ email: createEmail() });
    await createNetwork(phone, 'Front House');
    await getTopButton(phone, 'Add your first light').click();
    await provide(phone);
  },
});

test.use({ simulatorLatency: 'realistic' });

test('Add lights before a light is found', async ({ phone, simulator }) => {
  await captureScreen(phone, 'add-scanning');
  await phone.getByText('No new lights found yet').waitFor();
  await captureScreen(phone, 'add-nothing-found');
  for (const [bluetoothState, name] of [
    ['permissionDenied', 'add-permission-denied'],
    ['poweredOff', 'add-bluetooth-off'],
    ['locationOff', 'add-location-off'],
    ['unsupported', 'add-unsupported'],
  ] as const) {
    await simulator.updateCentral('Phone', { bluetoothState });
    await captureScreen(phone, name);
  }
});

test('Add lights with a batch', async ({ phone, simulator }) => {
  const lightIds = await simulator.addDevices([
    { type: 'pixel', rssi: -50 },
    { type: 'pixel', rssi: -54 },
    { type: 'colorWhite', rssi: -66 },
    { type: 'colorWhite', rssi: -66 },
    { type: 'white', rssi: -78, setupCode: SETUP_CODE },
    { type: 'fan', rssi: -90 },
  ]);
  await simulator.injectFault({
    deviceId: lightIds[5],
    step: { provisioningPduType: 0 },
    effect: 'failProvisioning',
    count: 2,
  });
  await phone.getByText('6 lights found').waitFor();
  for (const checkbox of await phone.getByRole('checkbox', { name: 'Pixel Strip' }).all())
    await checkbox.click();
  await clickRow(getTopButton(phone, /^Blink White Light/));
  await captureScreen(phone, 'add-select');
  await phone.getByText('Needs its setup code').waitFor();
  await selectAllLights(phone, 6);
  await captureScreen(phone, 'add-names');
  const groupField = phone.getByRole('textbox', { name: 'Group' });
  await groupField.fill(LONG_NAME);
  await captureScreen(phone, 'add-names-long');
  await groupField.fill('');
  await getTopButton(phone, 'Add 6 lights').click();
  await captureScreen(phone, 'add-names-error');

  await getTopButton(phone, 'Choose Roofline').click();
  await getTopButton(phone, 'Add 6 lights').click();
  await phone.getByText('Online').first().waitFor();
  await captureScreen(phone, 'add-progress');
  await phone.getByText('2 lights aren’t set up yet').waitFor();
  await scrollToRow(getTopButton(phone, /^Retry Roofline/));
  await getTopButton(phone, /^Retry Roofline/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'add-failures');
  await getTopButton(phone, /^Enter code for/).click();
  await phone.getByRole('textbox', { name: 'Setup code' }).fill(SETUP_CODE);
  await captureScreen(phone, 'add-setup-code');
  await getTopButton(phone, 'Use this code').click();
  await getTopButton(phone, /^Retry Roofline/).click();
  await phone.getByText('Your 6 lights are ready').waitFor();
  await captureScreen(phone, 'add-done');
});

test('Add lights with searchable lists', async ({ phone, simulator }) => {
  await simulator.addDevices(range(10).map((index) => ({ type: index < 2 ? 'pixel' : 'white' })));
  await captureWithText(phone, '10 lights found', 'add-select-long');
  await phone.getByRole('searchbox').fill('pixel');
  await captureScreen(phone, 'add-select-search');
  await getTopButton(phone, 'Clear search').click();
  await selectAllLights(phone, 10);
  await phone.getByRole('searchbox').fill('1');
  await captureScreen(phone, 'add-names-search');
  await getTopButton(phone, 'Add 10 lights').click();
  await captureWithText(phone, 'Stay close to your lights', 'add-progress-long');
  await phone.getByRole('searchbox').fill('1');
  await captureScreen(phone, 'add-progress-search');
});
