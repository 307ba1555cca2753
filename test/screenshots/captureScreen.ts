import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/runner/childProcess';

const STABLE_FRAME_COUNT = 6;

/** Resolves once no text has appeared or moved for `STABLE_FRAME_COUNT` frames in a row. */
function waitForStableLayout(page: Page) {
  return page.evaluate(async (requiredFrameCount) => {
    await document.fonts.ready;
    let previousLayout = '';
    for (let frameCount = 0; frameCount < requiredFrameCount;) {
      await new Promise(requestAnimationFrame);
      // Spinners and light previews animate forever, but hold no text.
      const layout = JSON.stringify(
        Array.from(document.querySelectorAll('body *'))
          .filter((element) => element.childElementCount === 0 && element.textContent)
          .map((element) => element.getBoundingClientRect()),
      );
      frameCount = layout === previousLayout ? frameCount + 1 : 0;
      previousLayout = layout;
    }
  }, STABLE_FRAME_COUNT);
}

/**
 * Writes screenshots/NAME-THEME-WIDTH.png for both themes. Only the console passes `viewports`:
 * resizing misplaces the app's open sheets, so each phone size is a Playwright project.
 */
export async function captureScreen(page: Page, name: string, viewports = [page.viewportSize()!]) {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
      await page.screenshot({
        path: join(ROOT_DIRECTORY, 'screenshots', fileName),
        animations: 'disabled',
      });
    }
  }
}
