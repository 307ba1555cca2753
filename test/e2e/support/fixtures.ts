import { randomUUID } from 'node:crypto';

import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { type Account, receiveSignInCode, signIn } from '../../../dev/seed/accounts';
import { createSimulatorControl, type SimulatorControl } from '../../../dev/simulator/client';
import { startSimulatorServer } from '../../../dev/simulator/server';
import { type InternetLink, startInternetLink } from '../../support/internetLink';

interface PhoneOptions {
  email?: string;
  /** The name of the phone's central in the simulator. */
  phoneName?: string;
  /** Without it, the phone reaches the server directly. */
  internet?: InternetLink;
}

interface Fixtures {
  apiUrl: string;
  simulatorLatency: 'realistic' | 'none';
  /** Each test has its own lights and its own clock. */
  simulatorUrl: string;
  simulator: SimulatorControl;
  createAccount: (displayName: string) => Promise<Account>;
  owner: Account;
  /**
   * A connection to the server that a test can cut while the simulator stays reachable.
   * `page.route` is no substitute: it lets a pending request through when the page unloads.
   */
  createInternetLink: () => Promise<InternetLink>;
  /** Opens a new installation of the app. */
  openPhone: (options?: PhoneOptions) => Promise<Page>;
}

export function createEmail(name = 'pat') {
  return `${name.replace(/ .*/, '').toLowerCase()}.${randomUUID().slice(0, 6)}@example.com`;
}

export async function signInOnPhone(page: Page, apiUrl: string, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  const code = await receiveSignInCode(apiUrl, email.trim().toLowerCase(), () =>
    page.getByRole('button', { name: 'Send me a code' }).click(),
  );
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await expect(page.getByRole('heading', { name: 'Your networks' })).toBeVisible();
}

export const test = baseTest.extend<Fixtures>({
  apiUrl: process.env.E2E_API_URL,
  simulatorLatency: ['none', { option: true }],
  simulatorUrl: async ({ apiUrl, simulatorLatency }, provide) => {
    const server = await startSimulatorServer({ port: 0, apiUrl, latency: simulatorLatency });
    await provide(server.url);
    await server.close();
  },
  simulator: ({ simulatorUrl }, provide) => provide(createSimulatorControl(simulatorUrl)),
  createAccount: ({ apiUrl }, provide) =>
    provide((displayName) => signIn(apiUrl, { displayName, email: createEmail(displayName) })),
  owner: async ({ createAccount }, provide) => provide(await createAccount('Pat Rivera')),
  createInternetLink: async ({ apiUrl }, provide) => {
    const links: InternetLink[] = [];
    await provide(async () => {
      const link = await startInternetLink(apiUrl);
      links.push(link);
      return link;
    });
    await Promise.all(links.map((link) => link.close()));
  },
  openPhone: async ({ browser, apiUrl, simulatorUrl }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async ({ email, phoneName = 'Phone', internet } = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      // Fast Refresh of a running preview would reload the app in the middle of a test.
      await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      const query = new URLSearchParams({
        api: internet?.url ?? apiUrl,
        console: `${apiUrl}/console/`,
        simulator: simulatorUrl,
        phone: phoneName,
      });
      await page.goto(`${process.env.E2E_APP_URL}/?${query}`);
      if (email) await signInOnPhone(page, apiUrl, email);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
