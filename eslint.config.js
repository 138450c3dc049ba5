const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// Imports run one way: each layer may use only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'services', 'constants', 'engine'];
const SHIPPED = [...LAYERS, 'server', 'App.tsx', 'index.tsx'];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: [...SHIPPED, 'scripts'], from: 'dev', message: 'Only dev/ and tests use stand-ins.' },
  { target: SHIPPED, from: ['scripts', 'test', 'e2e'] },
  { target: LAYERS, from: 'server' },
  {
    target: ['app', 'components', 'hooks', 'contexts', 'App.tsx'],
    from: 'services/device',
    message: 'An entry point hands the device services in.',
  },
  { target: 'server', from: LAYERS.filter((layer) => layer !== 'services') },
  {
    target: 'server',
    from: 'services',
    except: ['purchases/catalogue.ts', 'purchases/confirmation.ts'],
    message: 'The server shares only the request schema and the catalogue with the app.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results', 'expo-env.d.ts']),
  expo,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['engine/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'The engine is pure TypeScript.' }] },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
