const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['src/**/*.test.{ts,tsx}', 'src/testing/**'];

/** Forbids the modules of `src/<layer>` to import from the given other layers. */
function restrictLayer(layer, forbiddenLayers) {
  return { target: `./src/${layer}`, from: forbiddenLayers.map((name) => `./src/${name}`) };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    'android/',
    'dist/',
    'ios/',
    'playwright-report/',
    'server/',
    'src/api/schema.generated.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks these, without parsing each imported package again.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // These run in Node, where `process.env` is an ordinary object.
    files: ['app.config.ts', 'e2e/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // Playwright requires a destructured first parameter, also in a fixture with no dependencies.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.ts', './src'], from: ['./dev', './e2e', './src/testing'] },
            restrictLayer('app', ['adapters']),
            restrictLayer('features', ['app', 'adapters']),
            restrictLayer('components', ['app', 'adapters', 'features']),
            {
              target: './src/components',
              from: './src/api',
              except: ['./errors.ts', './mediaUrl.ts', './types.ts'],
            },
            restrictLayer('api', ['app', 'adapters', 'features', 'components']),
            restrictLayer('services', ['app', 'adapters', 'features', 'components', 'api']),
            restrictLayer('adapters', ['app', 'features', 'components', 'api']),
            restrictLayer('lib', ['app', 'adapters', 'features', 'components', 'api', 'services']),
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'date-fns/locale', 'lucide-react-native'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'The barrel adds megabytes to the bundle. Import the single module.',
        })),
      ],
      'no-restricted-globals': [
        'error',
        ...['__DEV__', 'document', 'localStorage', 'window'].map((name) => ({
          name,
          message: 'src/ is phone code. Development and browser code belongs in dev/.',
        })),
      ],
    },
  },
]);
