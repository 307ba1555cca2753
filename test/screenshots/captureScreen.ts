import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/runner/childProcess';

const PHONE_VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 430, height: 932 },
];
const LAYOUT_DELAY_MS = 500;

/** Writes screenshots/NAME-THEME-WIDTH.png for both themes and each viewport. */
export async function captureScreen(page: Page, name: string, viewports = PHONE_VIEWPORTS) {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
      await page.screenshot({ path: join(ROOT_DIRECTORY, 'screenshots', fileName) });
    }
  }
}
