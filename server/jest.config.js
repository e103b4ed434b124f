const sharedConfig = {
  transform: {},
  globalSetup: '<rootDir>/tests/support/createTemplateDatabase.js',
  globalTeardown: '<rootDir>/tests/support/dropTemplateDatabase.js',
  setupFiles: ['<rootDir>/tests/support/setEnvironment.js'],
};

module.exports = {
  maxWorkers: 2,
  testTimeout: 30000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'single',
      testMatch: ['<rootDir>/tests/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/startDefaultServer.js'],
    },
    {...sharedConfig, displayName: 'cluster', testMatch: ['<rootDir>/tests/cluster/*.test.js']},
  ],
};
