const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const jest = require('eslint-plugin-jest');

/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'src/components', 'src/hooks', 'src/stores', 'src/api', 'src/lib'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores([
    'android',
    'dist',
    '**/.expo',
    '.dev-data',
    '**/target',
    'test-results',
    'uniwind-types.d.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // tsc reports these.
      '@typescript-eslint/no-redeclare': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'react/require-render-return': 'off',
    },
  },
  {
    files: ['index.ts', '{app,src,modules,plugins,scripts}/**/*.{js,ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: ['dev', 'test', 'e2e', 'bench'] },
            ...LAYERS.slice(1).map((target, index) => ({
              target,
              from: LAYERS.slice(0, index + 1),
            })),
          ],
        },
      ],
    },
  },
  {
    // These layers also run in plain Node, in tests and benchmarks.
    files: ['src/{stores,api,lib}/**'],
    ignores: ['src/api/device/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['react', 'react-native', 'i18next'], patterns: ['**/i18n/*'] },
      ],
    },
  },
  {
    files: ['{app,src}/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              '.*[tT]itle',
              'placeholder',
              'message',
              'description',
              'hint',
              'accessibilityHint',
            ],
          },
        },
      ],
    },
  },
  {
    ...jest.configs['flat/recommended'],
    files: ['**/*.test.{ts,tsx}', 'test/**/*.{js,ts,tsx}'],
  },
]);
