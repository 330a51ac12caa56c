const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const HERMES_GAP = 'Hermes does not implement this.';
const BUNDLE_SIZE = 'Import the single module: Metro bundles everything that an index exports.';
const LARGE_IMPORTS = [
  ...['date-fns', 'date-fns/locale', '@expo-google-fonts/rubik'].map((name) => ({
    name,
    message: BUNDLE_SIZE,
  })),
  ...['zod', 'zod/mini', 'zod/v4'].map((name) => ({
    name,
    message: 'Import zod/v3: every entry of version 4 bundles all of its locales.',
  })),
  {
    name: '@react-native-vector-icons/ionicons',
    message: 'Import /static: the index bundles a second copy of the font.',
  },
  {
    name: 'react-native-paper',
    importNames: ['MD3DarkTheme', 'MD3LightTheme'],
    message: 'The Babel plugin of Paper cannot map this name, and bundles the whole library.',
  },
];

function restrictImports(...groups) {
  return {
    'no-restricted-imports': [
      'error',
      {
        paths: LARGE_IMPORTS.map((path) => ({ ...path, allowTypeImports: true })),
        patterns: [{ group: ['**/dev/**', ...groups], message: 'Imports point one way.' }],
      },
    ],
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'server', 'screenshots', 'src/lib/api/schema.ts'] },
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // tsc checks imports, and these rules parse every dependency again.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'always' }],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      ...restrictImports(),
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map((property) => ({
          property,
          message: HERMES_GAP,
        })),
      ],
    },
  },
  {
    files: ['src/features/**'],
    ignores: ['**/*.test.*'],
    rules: restrictImports('@/navigation/**'),
  },
  {
    files: ['src/{components,store,lib,platform,theme,i18n}/**'],
    ignores: ['**/*.test.*'],
    rules: restrictImports('@/navigation/**', '@/features/**'),
  },
  // Playwright's fixtures call a function named `use`, which is no React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
