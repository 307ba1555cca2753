import { expect, type Page } from '@playwright/test';

/** The last match is the topmost one: a sheet covers a screen, which covers the tabs. */
export function getTopButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function openConnectedNetwork(page: Page, networkName: string) {
  await page.getByRole('button', { name: networkName }).click();
  await expect(page.getByLabel(/^Switch network: .*, Local$/)).toBeVisible();
}

export async function openSettingsRow(page: Page, title: string) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getTopButton(page, new RegExp(`^${title}`)).click();
}
