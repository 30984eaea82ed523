const PACKAGES_TO_TRANSFORM = [
  '.*react-native.*',
  '@react-navigation',
  '@?expo.*',
  'react-error-boundary',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setupPhone.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')})/)`],
  };
}

/** Screens and device adapters run on both phone presets; code without React runs once, on Node. */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/'],
      // babel-preset-expo rewrites `process.env` to a module of this package.
      transformIgnorePatterns: ['/node_modules/(?!expo/)'],
    },
    createPhoneProject('android'),
    createPhoneProject('ios'),
  ],
};
