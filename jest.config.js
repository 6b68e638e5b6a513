const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Assertions on formatted instants must not depend on the host's time zone.
process.env.TZ = 'UTC';

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Prefixes of the packages that ship ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  '@exodus/bytes',
  '@expo',
  '@react-native',
  '@react-navigation',
  'expo',
  'kysely',
  'lucide-react-native',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
];

const sharedOptions = {
  roots: ['src', 'dev', 'tests'].map((directory) => `<rootDir>/${directory}`),
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-worklets/plugin/',
  ],
};

function createPlatformProject(displayName, { watchPlugins, ...preset }) {
  return {
    ...preset,
    ...sharedOptions,
    displayName,
    testMatch: ['**/*.test.tsx', '**/tests/acceptance/**/*.test.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform[SCRIPT_PATTERN] },
    setupFiles: [...preset.setupFiles, '<rootDir>/tests/support/setup/mockNativeLibraries.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setup/setUpEveryTest.ts',
      '<rootDir>/tests/support/setup/setUpComponentTests.ts',
    ],
  };
}

module.exports = {
  testTimeout: 300_000,
  maxWorkers: '100%',
  // With `--expose-gc`, which `npm test` passes, this option collects garbage after each suite. Otherwise a
  // worker keeps the contexts of finished suites, and takes longer to exit than the 500 ms that Jest allows.
  logHeapUsage: true,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/tests/acceptance/'],
      transform: { [SCRIPT_PATTERN]: ['babel-jest', { caller: { name: 'metro', isServer: true } }] },
      setupFilesAfterEnv: ['<rootDir>/tests/support/setup/setUpEveryTest.ts'],
    },
    createPlatformProject('ios', iosPreset),
    createPlatformProject('android', androidPreset),
  ],
};
