const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@dr.pogodin',
  'react-redux',
  '@reduxjs',
  'immer',
];
const IOS_TEST_PATTERN = '\\.ios\\.test\\.tsx?$';

function createProject(platform, options) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['src', 'test', 'scripts'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./test/setupJest.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    ],
    ...options,
  };
}

// Tests run as Android, except *.ios.test.* files.
module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('android', {
      testMatch: ['**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: [IOS_TEST_PATTERN],
    }),
    createProject('ios', { testMatch: ['**/*.ios.test.{ts,tsx}'] }),
  ],
};
