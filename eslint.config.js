const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const packages = (names) =>
  names.split(' ').flatMap((name) => [`node_modules/${name}`, `node_modules/@types/${name}`]);

const RULES = ['constants', 'types', 'utils', ...packages('date-fns fast-deep-equal i18next')];
const WORDS = [...RULES, 'locales', 'wording'];
const REACT = packages('react react-native react-redux');

/** Libraries that draw, and that the browser has too. Other native modules go behind device/. */
const VIEWS = [
  ...REACT,
  ...packages('expo-router expo-blur expo-font expo-linear-gradient expo-status-bar'),
  ...packages('react-native-gesture-handler react-native-reanimated react-native-svg'),
  ...packages('react-native-safe-area-context @react-native-community'),
  ...packages('@expo/vector-icons @expo-google-fonts'),
];

/** Data goes one way: screen, store, storage, SQLite. A folder imports itself and these alone. */
const MAY_IMPORT = {
  constants: ['types'],
  types: ['constants'],
  locales: packages('i18next'),
  utils: [...RULES, ...packages('react-native-uuid')],
  wording: WORDS,
  art: ['constants'],
  charts: [...WORDS, 'art', ...packages('d3-scale d3-shape')],
  reports: [...WORDS, 'art', 'charts', ...packages('papaparse')],
  storage: [...RULES, ...packages('drizzle-orm expo-sqlite expo-file-system zod')],
  device: [...RULES, 'modules', 'node_modules'],
  store: [
    ...WORDS,
    ...REACT,
    'reports',
    'storage',
    'device',
    ...packages('@reduxjs react-i18next'),
  ],
  components: [...WORDS, ...VIEWS, 'art', 'charts', 'reports', 'store', 'device'],
  // The shared parts know dates, toasts and drafts, and nothing of entries or scores.
  'components/ui': [
    ...VIEWS,
    'device',
    ...['tokens', 'icons'].map((name) => `constants/${name}.ts`),
    ...['hooks', 'session', 'toasts', 'drafts'].map((name) => `store/${name}.ts`),
    ...['days', 'months', 'ranges', 'refusal'].map((name) => `utils/${name}.ts`),
    ...packages('date-fns'),
    'types/records.ts',
    'wording/dateFormats.ts',
  ],
  app: ['components', ...packages('expo-router react')],
};

const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: folder,
  from: '.',
  except: [...new Set([folder, ...allowed])],
  message: `${folder}/ may import only what MAY_IMPORT in eslint.config.js allows it.`,
}));

module.exports = defineConfig([
  { ignores: ['dist', '**/generated', '.cache', '.expo', 'android', 'ios', 'test-results'] },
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

  {
    files: zones.map(({ target }) => `${target}/**`),
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] },
  },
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
