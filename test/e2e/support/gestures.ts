import type { Locator } from '@playwright/test';

const LONG_PRESS_MS = 800;

/** Fractions of an element's width and height. Values outside 0 to 1 lie outside the element. */
type RelativePoint = [x: number, y: number];

export async function dragWithin(locator: Locator, start: RelativePoint, end: RelativePoint) {
  await locator.hover();
  const { mouse } = locator.page();
  const { x, y, width, height } = (await locator.boundingBox())!;
  await mouse.move(x + start[0] * width, y + start[1] * height);
  await mouse.down();
  await mouse.move(x + end[0] * width, y + end[1] * height, { steps: 20 });
  await mouse.up();
}

export async function pressAndHold(locator: Locator) {
  await locator.click({ delay: LONG_PRESS_MS });
}
