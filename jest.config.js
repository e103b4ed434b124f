const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'uuid',
];

module.exports = {
  maxWorkers: '100%',
  testTimeout: 30000,
  projects: [
    {
      displayName: 'logic',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/interop/'],
      transform: {'\\.js$': ['babel-jest', require('./dev/babel.node')]},
    },
    {
      displayName: 'ui',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.jsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      fakeTimers: {enableGlobally: true},
      transform: {'\\.jsx$': 'babel-jest'},
      transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    },
  ],
};
