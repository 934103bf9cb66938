const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const SRC = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const SHIPPED_FILES = ['apps/**/*.{ts,tsx}', 'packages/**/*.ts'];

// Lowest first. A layer may not import from a later one.
const LAYERS = [
  ['packages/journal'],
  ['packages/storage'],
  [`${SRC}/lib`, `${SRC}/theme`],
  [`${SRC}/stores`],
  [`${SRC}/components`],
  ['apps/mobile/app'],
  [`${SRC}/device`],
  ['apps/mobile/App.tsx', 'apps/mobile/index.tsx'],
  ['dev'],
  ['test', 'bench', 'scripts'],
];

const layerZones = LAYERS.slice(0, -1).map((target, index) => ({
  target,
  from: LAYERS.slice(index + 1).flat(),
}));

const oversizedImports = [
  'd3',
  'lucide-react-native',
  '@expo-google-fonts/inter',
  '@expo-google-fonts/fraunces',
].map((name) => ({
  name,
  message: 'Import a subpath; the package root adds megabytes to the bundle.',
}));

const deviceOnlyImports = [
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-sharing',
].map((name) => ({ name, message: 'Only src/device may import this module; use Services.' }));

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    'apps/mobile/{android,ios}',
    'coverage',
    'test-results',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      // TypeScript checks these, and the plugin would parse every dependency to repeat the work.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    // Workspace packages are symlinks, and the zones need their real paths.
    settings: { 'import/resolver': { node: { preserveSymlinks: false } } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': ['error', { zones: layerZones }],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'window',
        'document',
        'crypto',
      ],
      'no-restricted-imports': ['error', { paths: [...oversizedImports, ...deviceOnlyImports] }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'union'].map((property) => ({
          property,
          message: 'Hermes lacks this method.',
        })),
      ],
    },
  },
  {
    files: [`${SRC}/device/**`],
    rules: { 'no-restricted-imports': ['error', { paths: oversizedImports }] },
  },
  {
    files: ['packages/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|node:)' }] }],
      'no-restricted-syntax': [
        'error',
        ...[
          "CallExpression[callee.object.name='Date'][callee.property.name='now']",
          "NewExpression[callee.name='Date'][arguments.length=0]",
          "CallExpression[callee.name='dayjs'][arguments.length=0]",
        ].map((selector) => ({ selector, message: 'Rules take the current time as a parameter.' })),
      ],
    },
  },
]);
