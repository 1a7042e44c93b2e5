// Results must not depend on the host's time zone. Workers inherit this value.
process.env.TZ = 'UTC';

const SUPPORT_DIRECTORY = '<rootDir>/test/support/jest';

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  moduleNameMapper: {
    '\\.(css|ttf|wasm|gz)$': `${SUPPORT_DIRECTORY}/assetMock.js`,
    '^@src/(.*)$': '<rootDir>/src/$1',
    '^@domain/(.*)$': '<rootDir>/backend/src/domain/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dev/minified'],
  // These packages are published as ES modules, Flow or TypeScript.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation))',
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
};

function createScreenProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      `${SUPPORT_DIRECTORY}/mockDeviceServices.ts`,
      `${SUPPORT_DIRECTORY}/mockNativeViews.ts`,
    ],
    setupFilesAfterEnv: [
      `${SUPPORT_DIRECTORY}/teardown.ts`,
      `${SUPPORT_DIRECTORY}/configureTestingLibrary.ts`,
      `${SUPPORT_DIRECTORY}/testClock.ts`,
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // The first screen test of a run includes compiling the app.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      setupFiles: [`${SUPPORT_DIRECTORY}/mockDeviceServices.ts`],
      setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/teardown.ts`],
    },
    {
      ...sharedOptions,
      displayName: 'simulation',
      testEnvironment: 'node',
      testMatch: ['**/*.simulation.ts'],
      globalSetup: '<rootDir>/test/simulation/globalSetup.ts',
      setupFiles: [`${SUPPORT_DIRECTORY}/mockDeviceServices.ts`],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
