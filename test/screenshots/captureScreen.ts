import { join } from 'node:path';

import { type Page, test } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/runner/childProcess';

const STABLE_FRAME_COUNT = 6;
const MAX_SCROLL_PAGE_COUNT = 4;

/** Resolves once no text has appeared or moved for `STABLE_FRAME_COUNT` frames in a row. */
export function waitForStableLayout(page: Page) {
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

async function writeScreenshot(page: Page, fileName: string) {
  await waitForStableLayout(page);
  await page.screenshot({
    path: join(ROOT_DIRECTORY, 'screenshots', `${fileName}.png`),
    animations: 'disabled',
  });
}

/** Returns the scroll view at the center of the window, or the document's root element. */
function findScrollView() {
  let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2)!;
  while (element.parentElement) {
    const hasOverflow = element.scrollHeight > element.clientHeight;
    if (hasOverflow && getComputedStyle(element).overflowY === 'auto') break;
    element = element.parentElement;
  }
  return element;
}

/** Writes screenshots/large-text/NAME-PAGE.png, because large text moves content out of view. */
async function captureScrollPages(page: Page, name: string) {
  await writeScreenshot(page, `large-text/${name}-1`);
  const scrollView = await page.evaluateHandle(findScrollView);
  const initialOffset = await scrollView.evaluate((element) => element.scrollTop);
  for (let pageNumber = 2; pageNumber <= MAX_SCROLL_PAGE_COUNT; pageNumber++) {
    const hasScrolled = await scrollView.evaluate((element) => {
      const previousOffset = element.scrollTop;
      element.scrollTop += element.clientHeight * 0.85;
      return element.scrollTop - previousOffset > element.clientHeight * 0.1;
    });
    if (!hasScrolled) break;
    await writeScreenshot(page, `large-text/${name}-${pageNumber}`);
  }
  await scrollView.evaluate((element, offset) => (element.scrollTop = offset), initialOffset);
}

function isLargeTextProject() {
  return 'fontScale' in test.info().project.use;
}

export async function captureTheme(page: Page, name: string, colorScheme: 'dark' | 'light') {
  if (isLargeTextProject()) return captureScrollPages(page, name);
  await page.emulateMedia({ colorScheme });
  await writeScreenshot(page, `${name}-${colorScheme}-${page.viewportSize()!.width}`);
}

/**
 * Writes screenshots/NAME-THEME-WIDTH.png for both themes. Only the console passes `viewports`:
 * resizing misplaces the app's open sheets, so each phone size is a Playwright project.
 */
export async function captureScreen(page: Page, name: string, viewports = [page.viewportSize()!]) {
  if (isLargeTextProject()) return captureScrollPages(page, name);
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const)
      await captureTheme(page, name, colorScheme);
  }
}

export async function captureWithText(page: Page, text: string, name: string) {
  await page.getByText(text).last().waitFor();
  await captureScreen(page, name);
}
