// These ship ES modules that Jest cannot load as they are.
const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@kingstinct',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
  'd3-',
  'internmap',
];

const project = (platform, folders) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: folders.map((folder) => `<rootDir>/__tests__/${folder}/**/*.test.ts?(x)`),
  testEnvironment: '<rootDir>/__tests__/support/environment.js',
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro takes the source, whose gesture callbacks become worklets. The compiled copy's do not.
    '^react-native-gesture-handler(/ReanimatedSwipeable)$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
  // The presets' own transform passes over .mjs files, which d3 ships.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
});

module.exports = {
  // Rules and storage have no platform code, so one preset is enough for them.
  projects: [project('ios', ['rules', 'storage', 'phone']), project('android', ['phone'])],
  testTimeout: 120_000,
};
