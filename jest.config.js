const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@sentry',
  '@?firebase',
  'expo[^/]*',
  'lucide-react-native',
  'clipper2-ts',
  'earcut',
  'three',
];
const transformOptions = {
  transform: { '\\.(js|mjs|jsx|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};
const matchTests = directories =>
  directories.map(directory => `<rootDir>/${directory}/**/*.test.js`);

module.exports = {
  projects: [
    {
      ...transformOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      // The view fakes import react-native, whose entry point reads __DEV__.
      globals: { __DEV__: true },
      testMatch: matchTests([
        'src/domain',
        'src/storage',
        'src/stores',
        'src/utils',
      ]),
    },
    {
      ...transformOptions,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpNativeTests.js'],
      testMatch: matchTests([
        'src/components',
        'src/hooks',
        'src/navigation',
        'src/screens',
        'src/services',
        'test/app',
      ]),
    },
    {
      ...transformOptions,
      // Needs the Firebase emulators, which `npm test` starts.
      displayName: 'server',
      testEnvironment: 'node',
      setupFilesAfterEnv: ['<rootDir>/test/server/support/setUpEnvironment.js'],
      testMatch: matchTests(['test/server']),
    },
  ],
};
