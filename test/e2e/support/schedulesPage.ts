import { expect, type Page } from '@playwright/test';

import { getTopButton } from './navigation';

/** Converts a time such as "2027-12-15T18:00" in Denver's standard time to milliseconds. */
export function parseDenverWinterTime(localTime: string) {
  return Date.parse(`${localTime}:00-07:00`);
}

export async function openSchedulesTab(page: Page) {
  await page.getByRole('tab', { name: 'Schedules' }).click();
}

export function getScheduleCard(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name} .* · `) });
}

export async function closeSheet(page: Page, buttonName: 'Done' | 'Close') {
  await getTopButton(page, buttonName).click();
  await expect(getTopButton(page, 'Close')).toBeHidden();
}

export async function selectOption(page: Page, fieldName: string, label: string) {
  await page.getByRole('combobox', { name: fieldName, exact: true }).selectOption({ label });
}

export async function selectDate(page: Page, fieldName: string, month: string, day: string) {
  await getTopButton(page, new RegExp(`^${fieldName}: `)).click();
  await selectOption(page, 'Month', month);
  await selectOption(page, 'Day', day);
  await closeSheet(page, 'Done');
}
