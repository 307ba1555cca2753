import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import { type Account, receiveSignInCode } from '../../../dev/seed/accounts';
import { planDevices } from '../../../dev/seed/networkPlans';
import { type SeededNetwork, seedNetwork } from '../../../dev/seed/seedNetwork';
import { test as baseTest } from './gatewayFixture';

interface ConsoleFixtures {
  /** "Plaza", with Arch 1 to 12 in "Arches", and Path 1 to 3 and an offline Gate in "Paths". */
  plaza: SeededNetwork;
  /** Signs in on `page` at `path`, by default as the owner. */
  openConsole: (path?: string, account?: Account) => Promise<void>;
}

export const test = baseTest.extend<ConsoleFixtures>({
  viewport: { width: 1440, height: 900 },
  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) errors.push(message.text());
    });
    await provide(page);
    expect(errors).toEqual([]);
  },
  plaza: async ({ owner, simulator }, provide) =>
    provide(
      await seedNetwork(owner.api, simulator, {
        name: 'Plaza',
        groups: {
          Arches: planDevices('Arch', 12, 'colorWhite'),
          Paths: [
            ...planDevices('Path', 3, 'pixel'),
            { name: 'Gate', type: 'white', state: 'offline' },
          ],
        },
      }),
    ),
  openConsole: ({ page, apiUrl, owner }, provide) =>
    provide(async (path = '', { user } = owner) => {
      await page.goto(`${apiUrl}/console/${path}`);
      await page.getByLabel('E-mail').fill(user.email);
      const code = await receiveSignInCode(apiUrl, user.email, () => page.keyboard.press('Enter'));
      await page.getByLabel('Code').fill(code);
      await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
    }),
});

export function clickButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function openPage(page: Page, name: string) {
  return page.getByRole('navigation').getByRole('link', { name }).click();
}

export function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).check();
}

export function getCheckbox(scope: Page | Locator, name: string) {
  return scope.getByRole('checkbox', { name, exact: true });
}

export function getRow(page: Page, checkboxName: string) {
  return page.getByRole('row').filter({ has: getCheckbox(page, checkboxName) });
}

/** The rows in view, without the header. */
export function getRows(page: Page, tableName: string) {
  return page.getByRole('table', { name: tableName }).getByRole('rowgroup').getByRole('row');
}

export async function exportCsv(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, /^Export/),
  ]);
  return readFile(await download.path(), 'utf8');
}

export function uploadCsv(page: Page, content: string | Buffer) {
  return page
    .getByLabel('CSV file')
    .setInputFiles({ name: 'devices.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export async function chooseNewGroup(page: Page, name: string) {
  await page.getByLabel('Search groups, or type a new name').fill(name);
  await clickButton(page, 'Create group');
}

export { expect };
