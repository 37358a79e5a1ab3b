const {availableParallelism} = require('node:os');

/** Each worker holds up to 1 GB. */
const MAX_WORKER_COUNT = 4;

const ES_MODULE_PACKAGES = '(?:jose|get-port)';

const createNodeProject = (displayName, directory) => ({
  displayName,
  testEnvironment: 'node',
  // Global lookups are slow in Jest's sandbox, and the Engine and the reader make millions.
  sandboxInjectedGlobals: [
    'Array',
    'BigInt',
    'Infinity',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'RegExp',
    'Set',
    'String',
  ],
  roots: [`<rootDir>/${directory}`],
  testMatch: ['**/__tests__/**/*.test.ts'],
  transform: {
    [`\\.ts$|/${ES_MODULE_PACKAGES}/`]: [
      '@swc/jest',
      {jsc: {target: 'es2023'}},
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES}/)`],
});

module.exports = {
  // Jest's default leaves one core unused, which on two cores doubles the time.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // A worker retains the dictionary of every file that it has run, so it is replaced at this heap size.
  workerIdleMemoryLimit: '200MB',
  testTimeout: 60_000,
  projects: [
    createNodeProject('common', 'Pintoku-Common'),
    createNodeProject('engine', 'Pintoku-Engine'),
    createNodeProject('backend', 'Pintoku-Backend'),
    createNodeProject('evaluation', 'evaluation'),
    '<rootDir>/Pintoku-Client',
  ],
};
