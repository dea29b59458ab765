module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'core',
      testMatch: ['<rootDir>/src/__tests__/**/*.test.ts'],
      transform: { '\\.ts$': 'babel-jest' },
      setupFiles: ['<rootDir>/src/__tests__/support/seed.ts'],
      // A lookup of a global is slow inside jest's sandbox, and the signal tests make millions.
      sandboxInjectedGlobals: ['Math'],
    },
    {
      displayName: 'screen',
      preset: 'jest-expo/android',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/src/__tests__/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/phone.ts'],
    },
  ],
};
