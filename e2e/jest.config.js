module.exports = {
  displayName: 'e2e',
  rootDir: '..',
  testMatch: ['<rootDir>/e2e/**/*.test.js'],
  testEnvironment: 'node',
  testTimeout: 120000,
  maxWorkers: 1,
  // Babel's helpers would be undefined inside the functions that Playwright
  // serializes and runs in the page.
  transform: { '\\.js$': '<rootDir>/test/transformModule.js' },
  transformIgnorePatterns: ['node_modules/(?!(clipper2-ts|earcut)/)'],
  globalSetup: '<rootDir>/e2e/support/setUpRun.js',
  setupFilesAfterEnv: ['<rootDir>/e2e/support/setUpTestFile.js'],
};
