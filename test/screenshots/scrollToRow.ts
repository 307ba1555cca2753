import { expect, type Locator } from '@playwright/test';

import { waitForStableLayout } from './captureScreen';

const SCROLL_STEP = 300;
const MAX_STEP_COUNT = 10;

/** Scrolls a virtualized list from its top until `row` is mounted. */
export async function scrollToRow(row: Locator) {
  const page = row.page();
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height * 0.65);
  await expect(async () => {
    if (await row.isVisible()) return;
    await page.mouse.wheel(0, -SCROLL_STEP * MAX_STEP_COUNT);
    for (let step = 0; step < MAX_STEP_COUNT && !(await row.isVisible()); step++) {
      await page.mouse.wheel(0, SCROLL_STEP);
      await waitForStableLayout(page);
    }
    expect(await row.isVisible()).toBe(true);
  }).toPass({ timeout: 45_000 });
}

export async function clickRow(row: Locator) {
  await scrollToRow(row);
  await row.click();
}
