import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import { type Account, receiveSignInCode } from '../../../dev/seed/accounts';
import { CABIN_PLAN, planDevices, planDistrict } from '../../../dev/seed/networkPlans';
import { seedHouse } from '../../../dev/seed/seedHouse';
import { type NetworkPlan, type SeededNetwork, seedNetwork } from '../../../dev/seed/seedNetwork';
import { test as baseTest } from './gatewayFixture';

const PLAZA_PLAN: NetworkPlan = {
  name: 'Plaza',
  groups: {
    Arches: planDevices('Arch', 12, 'colorWhite'),
    Paths: [...planDevices('Path', 3, 'pixel'), { name: 'Gate', type: 'white', state: 'offline' }],
  },
};

const TERRACE_PLAN: NetworkPlan = {
  name: 'Terrace',
  groups: { Fans: planDevices('Fan', 2, 'fan'), Lanterns: planDevices('Lantern', 2, 'pixel') },
  zones: { Roof: ['Fans', 'Lanterns'] },
  initialStates: { Fans: { fanSpeed: 40 } },
};

interface ConsoleFixtures {
  /** Seeds a network of `owner`. */
  createNetwork: (plan: NetworkPlan) => Promise<SeededNetwork>;
  plaza: SeededNetwork;
  terrace: SeededNetwork;
  cabin: SeededNetwork;
  /** 100 lamps in 5 groups. One is offline. */
  district: SeededNetwork;
  /** Has custom effects, scenes and schedules. */
  house: SeededNetwork;
  /** Signs in on `page` at `path`, by default as the owner. */
  openConsole: (
    path?: string,
    options?: { account?: Account; serverUrl?: string },
  ) => Promise<void>;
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
  createNetwork: ({ owner, simulator }, provide) =>
    provide((plan) => seedNetwork(owner.api, simulator, plan)),
  plaza: async ({ createNetwork }, provide) => provide(await createNetwork(PLAZA_PLAN)),
  terrace: async ({ createNetwork }, provide) => provide(await createNetwork(TERRACE_PLAN)),
  cabin: async ({ createNetwork }, provide) => provide(await createNetwork(CABIN_PLAN)),
  district: async ({ createNetwork }, provide) => provide(await createNetwork(planDistrict(100))),
  house: async ({ owner, simulator }, provide) => provide(await seedHouse(owner.api, simulator)),
  openConsole: ({ page, apiUrl, owner }, provide) =>
    provide(async (path = '', { account: { user } = owner, serverUrl = apiUrl } = {}) => {
      await page.goto(`${serverUrl}/console/${path}`);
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

export function checkRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).check();
}

export function getCheckbox(scope: Page | Locator, name: string) {
  return scope.getByRole('checkbox', { name, exact: true });
}

export async function selectRows(page: Page, ...checkboxNames: string[]) {
  for (const name of checkboxNames) await getCheckbox(page, name).check();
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

export async function addNewGroup(page: Page, name: string) {
  await page.getByLabel('Search groups, or type a new name').fill(name);
  await clickButton(page, 'Create group');
}

export { expect };
