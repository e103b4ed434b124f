module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/interop'],
  testMatch: ['**/*.test.js'],
  transform: {'\\.js$': ['babel-jest', require('../../dev/babel.node')]},
  globalSetup: '<rootDir>/test/interop/support/globalSetup.js',
  testTimeout: 120000,
  verbose: true,
  // The tests mostly wait for real-time media, so there can be more workers than CPU cores.
  maxWorkers: 4,
};
