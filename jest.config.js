const createNodeProject = (displayName, directory) => ({
  displayName,
  testEnvironment: 'node',
  // Global lookups are slow in Jest's sandbox, and the reader's pixel loops call Math.
  sandboxInjectedGlobals: ['Math'],
  roots: [`<rootDir>/${directory}`],
  testMatch: ['**/__tests__/**/*.test.ts'],
  // jose ships only ES modules.
  transform: {'\\.ts$|/jose/': ['@swc/jest', {jsc: {target: 'es2023'}}]},
  transformIgnorePatterns: ['/node_modules/(?!jose/)'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('common', 'Pintoku-Common'),
    createNodeProject('engine', 'Pintoku-Engine'),
    createNodeProject('backend', 'Pintoku-Backend'),
    createNodeProject('evaluation', 'evaluation'),
    '<rootDir>/Pintoku-Client',
  ],
};
