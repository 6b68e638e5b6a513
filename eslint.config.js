const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** For each directory of `src/`, the others that it may import. */
const ALLOWED_IMPORTS = {
  startup: ['navigation', 'components', 'queries', 'ui', 'domain', 'database', 'i18n', 'services'],
  navigation: ['screens', 'components', 'queries', 'ui', 'domain', 'i18n', 'services'],
  screens: ['navigation/routes.ts', 'components', 'queries', 'ui', 'domain', 'i18n', 'services'],
  components: ['navigation/routes.ts', 'queries', 'ui', 'domain', 'i18n', 'services'],
  queries: ['domain', 'database', 'i18n', 'services'],
  domain: ['database', 'i18n', 'services'],
  device: ['ui', 'domain/dates', 'i18n', 'services'],
  ui: ['i18n'],
  i18n: ['services'],
  database: ['services'],
  services: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedPaths]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedPaths].map((allowedPath) => `./${allowedPath}`),
  message: `src/${layer} may import only: ${allowedPaths.join(', ') || 'its own files'}.`,
}));

const NETWORK_MESSAGE = 'The app makes no network request.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_METHODS = [
  'fetch',
  'downloadAsync',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'uploadAsync',
  'openURL',
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
];

const HERMES_MESSAGE = 'Hermes does not provide this, although Node does.';
const MISSING_HERMES_GLOBALS = ['TextDecoder', 'WebAssembly', 'Worker', 'Iterator', 'Buffer'];
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
];
const ITERATOR_HELPER_SELECTOR =
  'CallExpression > MemberExpression[property.name=/^(map|filter|flatMap|some|every|find|reduce|forEach|take|drop|toArray)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]';

const SOURCE_IMPORT_PATTERNS = [
  { group: ['expo/fetch'], message: NETWORK_MESSAGE },
  { group: ['expo*', 'expo*/**'], importNames: NETWORK_METHODS, message: NETWORK_MESSAGE },
  { group: ['node:*'], message: HERMES_MESSAGE },
  {
    group: ['kysely/migration'],
    message: 'This module holds a dynamic import that the Hermes compiler rejects.',
  },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>.',
  },
];

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'android', 'ios', 'screenshots', 'test-results', '.preview-data']),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'max-lines': ['error', { max: 300 }],
      'import/order': ['error', { groups: ['builtin', 'external', ['parent', 'sibling', 'index']] }],
      // These parse every imported package to repeat checks that the TypeScript compiler makes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'app.config.ts', '{src,dev,bench,modules,plugins}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { typed: typescriptEslint.plugin },
    rules: {
      'typed/await-thenable': 'error',
      'typed/no-explicit-any': 'error',
      'typed/no-floating-promises': 'error',
      'typed/no-non-null-assertion': 'error',
      'typed/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './tests', './bench'] }],
        },
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...MISSING_HERMES_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-imports': ['error', { patterns: SOURCE_IMPORT_PATTERNS }],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_METHODS, 'XMLHttpRequest', 'WebSocket'].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        ...MISSING_HERMES_PROPERTIES.map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE }],
    },
  },
  {
    files: ['src/{domain,database}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            ...SOURCE_IMPORT_PATTERNS,
            {
              regex: '^(react|expo|@react|@tanstack)',
              message: 'The domain reaches the platform through services only.',
            },
          ],
        },
      ],
    },
  },
]);
