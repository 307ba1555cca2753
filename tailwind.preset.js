const palettes = require('./app/src/theme/palettes.json');

function getVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([token, color]) => [`--color-${token}`, color]),
  );
}

/** The design tokens of the app and the web console. */
module.exports = {
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(palettes.dark).map((token) => [token, `var(--color-${token})`]),
      ),
      borderRadius: { tile: '8px', card: '12px', sheet: '20px' },
      fontSize: {
        display: ['40px', '48px'],
        title: ['26px', '32px'],
        heading: ['18px', '24px'],
        subheading: ['16px', '22px'],
        body: ['15px', '21px'],
        secondary: ['13px', '18px'],
        caption: ['11px', '14px'],
      },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': getVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': getVariables(palettes.dark) },
      }),
  ],
};
