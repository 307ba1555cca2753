import { convertHexToRgb } from '@eavelight/core';

import palettes from './palettes.json';

const TEXT_ON_FILL_PAIRS = [
  ...['foreground', 'muted', 'link', 'success', 'warning', 'danger'].flatMap((text) =>
    ['background', 'surface', 'inset'].map((fill) => [text, fill]),
  ),
  ...['link', 'success', 'warning', 'danger'].map((text) => [text, `${text}-fill`]),
  ['on-solid', 'primary'],
  ['on-solid', 'danger-solid'],
];

/** WCAG 2.2, definition of relative luminance. */
function getLuminance(hexColor) {
  const [r, g, b] = Object.values(convertHexToRgb(hexColor))
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(palettes))(
  'text in the %s theme has a contrast of 4.5 or more',
  (_name, colors) => {
    const failingPairs = TEXT_ON_FILL_PAIRS.filter(
      ([text, fill]) => getContrastRatio(colors[text], colors[fill]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  },
);
