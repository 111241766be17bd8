const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = 'nativewind|@gorhom|@shopify/flash-list|uuid';

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/plugins'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
  ),
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['<rootDir>/test/support/mock-native-modules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/register-styles.js'],
  };
}

/** `*.test.ts` runs once in Node. `*.test.tsx` runs under the iOS and the Android preset. */
module.exports = {
  globalSetup: '<rootDir>/test/support/global-setup.js',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
