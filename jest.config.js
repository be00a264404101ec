// Published for Metro, so they need its Babel preset.
const BABEL_PACKAGES = [
  '@?react-native[^/]*',
  '@sentry',
  'expo[^/]*',
  'lucide-react-native',
];
// Published as plain ES modules, which esbuild converts faster than Babel.
const ES_MODULE_PACKAGES = [
  '@react-navigation',
  '@?firebase',
  'clipper2-ts',
  'earcut',
];
const TRANSFORMED_PACKAGES = [...BABEL_PACKAGES, ...ES_MODULE_PACKAGES];

const transformOptions = {
  transform: {
    [`node_modules/(${ES_MODULE_PACKAGES.join('|')})/.*\\.m?js$`]:
      '<rootDir>/test/transformModule.js',
    '\\.(js|mjs|jsx|ts|tsx)$': 'babel-jest',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
    // React's renderer is a large prebuilt CommonJS file.
    'node_modules/react-native/Libraries/Renderer/implementations/',
  ],
};
const matchTests = directories =>
  directories.map(directory => `<rootDir>/${directory}/**/*.test.js`);

module.exports = {
  // Detects a hang only: no test measures time.
  testTimeout: 120000,
  projects: [
    {
      ...transformOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      // The view fakes import react-native, whose entry point reads __DEV__.
      globals: { __DEV__: true },
      setupFiles: ['<rootDir>/test/setUpLocale.js'],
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
      setupFiles: [
        '<rootDir>/test/setUpLocale.js',
        'react-native-gesture-handler/jestSetup',
      ],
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
