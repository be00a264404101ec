module.exports = {
  displayName: 'e2e',
  rootDir: '..',
  testMatch: ['<rootDir>/e2e/**/*.test.js'],
  testEnvironment: 'node',
  testTimeout: 120000,
  maxWorkers: 1,
  transform: { '\\.js$': '<rootDir>/e2e/support/transformModule.js' },
  transformIgnorePatterns: ['node_modules/(?!(clipper2-ts|earcut)/)'],
  globalSetup: '<rootDir>/e2e/support/setUpRun.js',
  setupFilesAfterEnv: ['<rootDir>/e2e/support/setUpTestFile.js'],
};
