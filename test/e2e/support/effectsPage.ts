import { expect, type Locator, type Page } from '@playwright/test';

const LONG_PRESS_MS = 800;

/** The last match is the topmost one: a sheet covers a screen, which covers the tabs. */
export function getTopButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function pressAndHold(locator: Locator) {
  await locator.click({ delay: LONG_PRESS_MS });
}

export async function openConnectedNetwork(page: Page, networkName: string) {
  await page.getByRole('button', { name: networkName }).click();
  await expect(page.getByLabel(/^Switch network: .*, Local$/)).toBeVisible();
}

export async function openEffectsTab(page: Page) {
  await page.getByRole('tab', { name: 'Effects' }).click();
}

export async function saveCurrentScene(page: Page, name: string) {
  await getTopButton(page, 'Save as scene').click();
  await page.getByRole('textbox', { name: 'Scene name' }).fill(name);
  await getTopButton(page, 'Save scene').click();
  await expect(page.getByRole('textbox', { name: 'Scene name' })).toBeHidden();
}
