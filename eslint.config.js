const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const forbid = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

const REACT = ['react', 'react-redux', 'react-native', 'react-native/*'];
const SCREENS = ['@/app/*', '@/components/*'];

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['*.js', 'bundling/**', 'scripts/**', 'plugins/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['__tests__/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['__tests__/**', 'e2e/**'], rules: { '@typescript-eslint/no-explicit-any': 'off' } },

  // Data goes one way: screen, store, storage, SQLite.
  forbid(
    ['app/**', 'components/**'],
    ['@/storage/*', 'expo-sqlite', 'drizzle-orm'],
    'Screens reach storage through the store.',
  ),
  forbid(['store/**'], [...SCREENS, 'expo-sqlite', 'drizzle-orm'], 'The store calls storage.'),
  forbid(
    ['storage/**'],
    [...REACT, ...SCREENS, '@/store/*', '@/device/*'],
    'Storage knows only SQLite and the pure folders.',
  ),
  forbid(['device/**'], [...SCREENS, '@/store/*', '@/storage/*'], 'A device service stands alone.'),
  forbid(
    ['art/**', 'charts/**', 'constants/**', 'reports/**', 'types/**', 'utils/**', 'wording/**'],
    [...REACT, ...SCREENS, 'expo', 'expo-*', '@/store/*', '@/storage/*', '@/device/*'],
    'This folder is pure.',
  ),
  {
    files: ['app/**', 'components/**', 'charts/**', 'art/**', 'reports/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours live in constants/.',
        },
      ],
    },
  },
]);
