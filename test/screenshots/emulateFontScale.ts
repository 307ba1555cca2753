import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

interface Fiber {
  type: unknown;
  return: Fiber;
  memoizedProps: TextProps | null;
}

/** Runs in the page. Scales each text and input when it mounts, as React Native does. */
function scaleMountedText(fontScale: number) {
  const scaledElements = new WeakSet<Element>();

  // react-native-web does not forward the scaling props to the DOM, so they are read from React.
  function getTextProps(element: Element) {
    const [, hostFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))!;
    const props: TextProps = {};
    for (let fiber = (hostFiber as Fiber).return; typeof fiber.type !== 'string';) {
      Object.assign(props, { ...fiber.memoizedProps, ...props });
      fiber = fiber.return;
    }
    return props;
  }

  function scaleText(element: HTMLElement) {
    const { allowFontScaling, maxFontSizeMultiplier, adjustsFontSizeToFit } = getTextProps(element);
    const inheritsSize = element.tagName === 'SPAN' && maxFontSizeMultiplier === undefined;
    if (allowFontScaling === false || inheritsSize) return;
    const scale = Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    if (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
      const widthRatio = (element.clientWidth - 4) / element.scrollWidth;
      element.style.fontSize = `calc(${fontSize} * ${scale * widthRatio})`;
    }
  }

  new MutationObserver(() => {
    const selector = '[dir="auto"], [dir="auto"] span, input:not([type="file"]), textarea';
    for (const element of Array.from(document.querySelectorAll<HTMLElement>(selector))) {
      if (!scaledElements.has(element)) scaleText(element);
      scaledElements.add(element);
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Reloads the app as if the phone's text size setting were `fontScale`. */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(scaleMountedText, fontScale);
  // The `Dimensions` of react-native-web report a constant `fontScale` of 1.
  await page.route(/\.(js|bundle)(\?|$)/, async (route) => {
    const source = await (await route.fetch()).text();
    const body = source.replace(/\bfontScale: ?1\b/g, `fontScale: ${fontScale}`);
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
  await page.reload();
}
