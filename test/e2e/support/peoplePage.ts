import { expect, type Page } from '@playwright/test';

import { getTopButton } from './navigation';

/** Reads the invite, handover or pairing code that is on top. */
export function readCode(page: Page) {
  return page
    .getByText(/^[A-Z2-9]{4}-[A-Z2-9]{4}$/)
    .last()
    .innerText();
}

/** Starts on the network list. */
export async function enterInviteCode(page: Page, code: string) {
  await getTopButton(page, 'Enter an invite code').click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await getTopButton(page, 'Join').click();
}

/** Starts on the People screen. */
export async function removePerson(page: Page, name: string) {
  await page.getByRole('button', { name }).click();
  await getTopButton(page, 'Remove from network').click();
  await getTopButton(page, 'Remove').click();
  await expect(page.getByRole('heading', { name })).toHaveCount(0);
}
