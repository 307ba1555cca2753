const path = require('node:path');

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset'), require('../tailwind.preset')],
  // Each weight of a custom font is its own family, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      fontFamily: {
        medium: 'Montserrat_500Medium',
        semibold: 'Montserrat_600SemiBold',
        bold: 'Montserrat_700Bold',
      },
    },
  },
};
