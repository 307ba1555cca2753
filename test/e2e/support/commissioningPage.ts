import { expect, type Page } from '@playwright/test';

import { getTopButton, openSettingsRow } from './navigation';

/** The limiter allows about one light in five seconds. */
const TIMEOUT_PER_LIGHT_MS = 30_000;

/** Creates a network from the network list, and opens it. */
export async function createNetwork(page: Page, name: string) {
  await getTopButton(page, 'Create a network').click();
  await page.getByRole('textbox', { name: 'Network name' }).fill(name);
  await getTopButton(page, 'Create').click();
  await page.getByRole('button', { name }).click();
}

export async function selectAllLights(page: Page, lightCount: number) {
  await getTopButton(page, `Select all ${lightCount}`).click();
  await getTopButton(page, `Continue with ${lightCount} lights`).click();
}

/** Starts on the Add lights screen and ends on the group's screen. */
export async function addAllLights(page: Page, lightCount: number, groupName = 'Roofline') {
  await selectAllLights(page, lightCount);
  await page.getByRole('textbox', { name: 'Group' }).fill(groupName);
  await getTopButton(page, `Add ${lightCount} lights`).click();
  await expect(page.getByText(`Your ${lightCount} lights are ready`)).toBeVisible({
    timeout: lightCount * TIMEOUT_PER_LIGHT_MS,
  });
  await getTopButton(page, 'Done').click();
}

export async function openDeviceList(page: Page) {
  await openSettingsRow(page, 'Devices');
}
