const reactNativeConfig = require('@react-native/eslint-config/flat');

const STAND_IN_IMPORTS = {
  regex: '(^|/)(dev|test|__tests__)(/|$)',
  message: 'Only dev/, test/ and tests may import from them.',
};
const STAND_IN_FILES = ['**/dev/**', '**/test/**', '**/__tests__/**'];

/** Imports go one way: Client → Common; Backend → Engine → Common. */
const FORBIDDEN_WORKSPACES = {
  Common: ['Engine', 'Backend', 'Client'],
  Engine: ['Backend', 'Client'],
  Backend: ['Client'],
  Client: ['Engine', 'Backend'],
};

function createImportRules([workspace, forbiddenWorkspaces]) {
  const workspaceImports = {
    regex: `pintoku[-/](${forbiddenWorkspaces.join('|')})`,
    message: `Pintoku-${workspace} must not depend on this workspace.`,
  };
  const files = [`Pintoku-${workspace}/**/*.{js,ts,tsx}`];
  const createRules = patterns => ({
    'no-restricted-imports': ['error', {patterns}],
  });
  return [
    {files, rules: createRules([workspaceImports])},
    {
      files,
      ignores: STAND_IN_FILES,
      rules: createRules([workspaceImports, STAND_IN_IMPORTS]),
    },
  ];
}

module.exports = [
  {
    ignores: [
      '**/*.generated.js',
      '**/.cache/',
      '**/.expo/',
      'Pintoku-Client/{android,ios}/',
      'playwright-report/',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.js'],
    languageOptions: {parserOptions: {requireConfigFile: false}},
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {'@typescript-eslint/no-explicit-any': 'error'},
  },
  {
    rules: {
      // Patterns for notation often begin with "=".
      'no-div-regex': 'off',
    },
  },
  ...Object.entries(FORBIDDEN_WORKSPACES).flatMap(createImportRules),
];
