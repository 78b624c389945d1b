const [compiled, ...neverCompiled] = require('jest-expo/jest-preset').transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  // These ship as ES modules only.
  transformIgnorePatterns: [compiled.replace('(?!(', '(?!(p-limit|yocto-queue|'), ...neverCompiled],
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.tsx'],
  testTimeout: 120_000,
};
