const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test/app'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
  transformIgnorePatterns,
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 30_000 };
