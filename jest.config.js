const NODE_TEST_DIRECTORIES = '{core,dev,persistence,plugins}';

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${NODE_TEST_DIRECTORIES}/**/*.test.ts`],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!(@exodus/bytes|image-dimensions))'],
};

const createPhoneProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}', `!**/test/${NODE_TEST_DIRECTORIES}/**`],
  resolver: 'react-native-worklets/jest/resolver.js',
  globalSetup: '<rootDir>/test/support/compile-styles.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup-native.js'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|nativewind|@gorhom|@shopify/flash-list|@exodus/bytes|@reduxjs|immer|react-redux|react-error-boundary|image-dimensions|color))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
};
