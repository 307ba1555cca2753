const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx}', 'playwright.config.ts'];
const WORKSPACES = ['api', 'app', 'controller', 'core', 'dev', 'gateway', 'mesh', 'web'];

/** Restricts the source in `directory` to the listed workspaces, so that imports point one way. */
function restrictImports(directory, { values = [], types = [] }) {
  const patterns = WORKSPACES.filter((name) => !values.includes(name)).map((name) => ({
    group: [`@eavelight/${name}`, `@eavelight/${name}/*`],
    allowTypeImports: types.includes(name),
    message: `${directory} must not depend on @eavelight/${name}.`,
  }));
  patterns.push({
    regex: '^(\\.\\./)+((dev|test|bench|packages)/|(app|gateway|web)/src)',
    message: 'Import workspaces by package name. Only tests and benchmarks import dev/ and test/.',
  });
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'app/android/',
    'app/ios/',
    'packages/api/src/generated/',
    'playwright-report/',
    'server/',
    'test-results/',
  ]),
  expoConfig,
  {
    // TypeScript checks these, and the rules parse every imported module a second time.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: TEST_FILES, extends: [typescriptEslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  restrictImports('app', { values: ['api', 'controller', 'core', 'mesh'] }),
  restrictImports('gateway', { values: ['api', 'controller', 'core', 'mesh'] }),
  restrictImports('web', { values: ['api', 'core'] }),
  restrictImports('packages/controller', { values: ['core', 'mesh'], types: ['api'] }),
  restrictImports('packages/core', { types: ['api'] }),
  restrictImports('packages/mesh', {}),
  restrictImports('packages/api', {}),
);
