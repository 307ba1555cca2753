const path = require('node:path');

const { light, dark } = require('../app/src/theme/palettes.json');

// The preset follows the system. These follow `color-scheme`, which the theme setting overrides.
const themeVariables = Object.fromEntries(
  Object.keys(light).map((token) => [
    `--color-${token}`,
    `light-dark(${light[token]}, ${dark[token]})`,
  ]),
);

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('../tailwind.preset')],
  theme: {
    extend: {
      fontFamily: { sans: ['Montserrat', 'system-ui', 'sans-serif'] },
      spacing: { control: 'var(--control-size)' },
    },
  },
  plugins: [({ addBase }) => addBase({ 'html:root': themeVariables })],
};
