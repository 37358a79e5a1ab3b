const createNodeProject = (displayName, directory) => ({
  displayName,
  testEnvironment: 'node',
  roots: [`<rootDir>/${directory}`],
  testMatch: ['**/__tests__/**/*.test.ts'],
  transform: {'\\.ts$': ['@swc/jest', {jsc: {target: 'es2023'}}]},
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
