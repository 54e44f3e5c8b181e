const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const LITERAL_TEXT_SELECTORS = [
  'JSXText[value=/[a-z]/i]',
  'JSXAttribute[name.name=/(label|title|message|caption|placeholder|^hint|accessibilityHint)$/i] > Literal[value=/[a-z]/i]',
];

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'e2e/.output/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['mobile/src/**', 'mobile/App.js', 'mobile/index.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**'] }],
      'no-restricted-syntax': [
        'error',
        { selector: LITERAL_TEXT_SELECTORS.join(), message: 'Move visible text to src/i18n.' },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'mobile/test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', 'scripts/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
]);
