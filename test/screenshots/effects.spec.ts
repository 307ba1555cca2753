import type { Page } from '@playwright/test';

import { seedHouse } from '../../dev/seed/seedHouse';
import type { SeededNetwork } from '../../dev/seed/seedNetwork';
import { openEffectsTab, saveCurrentScene } from '../e2e/support/effectsPage';
import { pressAndHold } from '../e2e/support/gestures';
import { getTopButton, openConnectedNetwork } from '../e2e/support/navigation';
import { captureScreen } from './captureScreen';
import { expect, test as baseTest } from './fixtures';

const test = baseTest.extend<{ house: SeededNetwork; phone: Page }>({
  house: async ({ owner, simulator }, provide) => provide(await seedHouse(owner.api, simulator)),
  phone: async ({ owner, house, openPhone }, provide) => {
    const phone = await openPhone({ email: owner.user.email });
    await openConnectedNetwork(phone, house.name);
    await provide(phone);
  },
});

test('Effects tab', async ({ phone }) => {
  await openEffectsTab(phone);
  await captureScreen(phone, 'effects');
  await getTopButton(phone, 'Sunset').click();
  await phone.mouse.wheel(0, 250);
  await captureScreen(phone, 'effects-playing');
  await getTopButton(phone, /^Options for Sunset/).click();
  await captureScreen(phone, 'effects-options');
  await getTopButton(phone, 'Close').click();
  for (const query of ['holidays', 'xylophone']) {
    await phone.getByRole('searchbox').fill(query);
    await captureScreen(phone, `effects-search-${query}`);
  }
  await getTopButton(phone, 'Clear search').click();
  await getTopButton(phone, /^Lights: /).click();
  await phone.getByRole('radio', { name: 'Front Path' }).click();
  await captureScreen(phone, 'effects-motion-notice');
  await getTopButton(phone, 'Save').click();
  await captureScreen(phone, 'scenes-save');
});

test('effect editor', async ({ phone }) => {
  await openEffectsTab(phone);
  await getTopButton(phone, 'New effect').click();
  await captureScreen(phone, 'effect-editor');
  await getTopButton(phone, 'Add a color').click();
  await captureScreen(phone, 'effect-editor-color');
  await getTopButton(phone, 'Done').click();
  await phone.getByRole('combobox').selectOption({ label: 'Strobe' });
  await phone.getByText(/lights every third bulb/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'effect-editor-spacing');
  await getTopButton(phone, 'Save effect').click();
  await captureScreen(phone, 'effect-editor-error');
});

test('effect conflict', async ({ phone, owner, house }) => {
  await openEffectsTab(phone);
  await pressAndHold(getTopButton(phone, 'Pool Party'));
  await getTopButton(phone, 'Edit').click();
  await phone.route('**/effects', async (route) => {
    const { effects } = await owner.api.getChanges(house.id, {});
    const { networkId, ...effect } = effects.find(({ name }) => name === 'Pool Party')!;
    await owner.api.saveEffects(house.id, {
      effects: [{ ...effect, version: effect.version + 2, colors: ['#ffb020', '#ff4f7b'] }],
    });
    await route.continue();
  });
  await getTopButton(phone, 'Save effect').click();
  await expect(getTopButton(phone, 'Keep mine as a copy')).toBeVisible();
  await captureScreen(phone, 'effect-conflict');
});

test('scenes and the effect picker', async ({ phone }) => {
  await phone.getByText('Roofline', { exact: true }).last().click();
  await phone.getByRole('radio', { name: 'Effects' }).click();
  await getTopButton(phone, 'Rainbow').click();
  await captureScreen(phone, 'effect-picker');
  await getTopButton(phone, 'All effects').click();
  await captureScreen(phone, 'effect-picker-sheet');
  await getTopButton(phone, 'Close').click();
  await saveCurrentScene(phone, 'Grandparents’ anniversary dinner');
  await captureScreen(phone, 'scenes');
  await getTopButton(phone, 'Save as scene').click();
  await expect(phone.getByText(/replace one\?$/)).toBeVisible();
  await getTopButton(phone, 'Aurora').click();
  await captureScreen(phone, 'scenes-replace');
  await getTopButton(phone, 'Cancel').click();
  await expect(phone.getByText(/replace one\?$/)).toBeHidden();
  await pressAndHold(getTopButton(phone, 'Warm White'));
  await captureScreen(phone, 'scenes-options');
});

test('voice', async ({ phone }) => {
  await getTopButton(phone, 'Voice control').click();
  await captureScreen(phone, 'voice');
  for (const [name, phrase] of [
    ['voice-understood', 'make the roofline and the garden purple'],
    ['voice-unknown-name', 'turn off the garage'],
  ]) {
    await phone.getByRole('textbox', { name: 'Type a command' }).fill(phrase);
    await phone.keyboard.press('Enter');
    await captureScreen(phone, name);
  }
});
