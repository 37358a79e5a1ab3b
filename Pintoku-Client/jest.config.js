module.exports = {
  displayName: 'client',
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setUpJest.js'],
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
};
