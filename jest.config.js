const SOURCE_PATTERN = '\\.[jt]sx?$';
// Dependencies that are published as ES modules only.
const ESM_PACKAGES = '@noble|@formatjs|suncalc|react-error-boundary';

function createNodeProject(displayName, roots, overrides = {}) {
  return {
    displayName,
    roots: roots.map((root) => `<rootDir>/${root}`),
    testMatch: ['**/*.test.ts?(x)'],
    transform: {
      [SOURCE_PATTERN]: [
        '@swc/jest',
        { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
    ...overrides,
  };
}

function createPhoneProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    ...preset.transform[SOURCE_PATTERN][1],
    configFile: require.resolve('./app/babel.config.js'),
  };
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/app'],
    transform: {
      ...preset.transform,
      '\\.css$': '<rootDir>/test/app/cssTransformer.js',
      [SOURCE_PATTERN]: ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('.pnpm|', `.pnpm|${ESM_PACKAGES}|`),
    ),
    // The preset resolves the browser build of axios, which has no transport under Jest.
    moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/app/setupNativeMocks.js',
    ],
  };
}

module.exports = {
  testTimeout: 240_000,
  // A worker retains memory from each file that renders the app, and slows down as its heap grows.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject('node', ['packages', 'gateway', 'dev', 'test'], {
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(bluez|integration)/'],
    }),
    createNodeProject('integration', ['test/integration']),
    createNodeProject('bluez', ['test/bluez']),
    createNodeProject('web', ['web'], { testEnvironment: 'jsdom' }),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
