const androidPreset = require('jest-expo/android/jest-preset');

const modulePathIgnorePatterns = ['<rootDir>/(android|dist|tooling|\\.dev-data)/'];
const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@react-native-async-storage/async-storage$':
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
};

module.exports = {
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  // The default would run one test at a time on two cores.
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      modulePathIgnorePatterns,
      moduleNameMapper,
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/src/api/device/'],
      transform: { '\\.tsx?$': ['babel-jest', { caller: { platform: 'web', isServer: true } }] },
      setupFilesAfterEnv: ['<rootDir>/test/support/cleanupAfterEach.ts'],
    },
    {
      displayName: 'android',
      preset: 'jest-expo/android',
      modulePathIgnorePatterns,
      moduleNameMapper,
      testMatch: ['**/*.test.tsx', '**/src/api/device/**/*.test.ts'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['<rootDir>/test/support/mockNativeModules.js'],
      setupFilesAfterEnv: [
        '<rootDir>/test/support/cleanupAfterEach.ts',
        '<rootDir>/test/support/configureTestingLibrary.ts',
      ],
      transform: { '\\.mjs$': androidPreset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@sentry/react-native|standard-navigation|@shopify/flash-list|@gorhom|@ronradtke|toastify-react-native|uniwind))',
        '/node_modules/react-native-(reanimated|worklets)/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    },
  ],
};
