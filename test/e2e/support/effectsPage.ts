import { expect, type Page } from '@playwright/test';

import { getTopButton } from './navigation';

export async function openEffectsTab(page: Page) {
  await page.getByRole('tab', { name: 'Effects' }).click();
}

export async function saveCurrentScene(page: Page, name: string) {
  await getTopButton(page, 'Save as scene').click();
  await page.getByRole('textbox', { name: 'Scene name' }).fill(name);
  await getTopButton(page, 'Save scene').click();
  await expect(page.getByRole('textbox', { name: 'Scene name' })).toBeHidden();
}
