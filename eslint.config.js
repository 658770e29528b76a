import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

export default [
  { ignores: ['**/dist/', 'var/', 'mobile/generated/', 'test-results/', '**/.expo/'] },
  js.configs.recommended,
  ...expo,
  {
    settings: { 'import/ignore': ['node_modules/react-native/', 'datetimepicker', '\\.json$'] },
    rules: {
      // With no type checker, these catch a misspelt or removed API.
      'import/named': 'error',
      'import/no-deprecated': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
      'no-empty': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', 'backend/**', 'bench/**', 'e2e/**', 'scripts/**', 'domain/test/**', 'mobile/*.config.js'],
    languageOptions: { globals: globals.node },
    rules: {
      'expo/no-env-var-destructuring': 'off',
      'expo/no-dynamic-env-var': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
];
