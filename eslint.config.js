import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const inApp = (folders) => folders.map((folder) => `mobile/src/${folder}`);
const inServer = (folders) => folders.map((folder) => `backend/src/${folder}`);

const SCREEN_AREAS = 'auth account trips members explore events alerts community media moderation'.split(' ');
const BELOW_SCREENS = 'api sync offline components services store hooks map theme i18n'.split(' ');

// Imports go one way. Each zone says that `target` may not import `from`.
const zones = [
  ...SCREEN_AREAS.map((area) => ({
    target: `mobile/src/screens/${area}`,
    from: 'mobile/src/screens',
    except: [area],
    message: 'What two screen areas share belongs in components/.',
  })),
  { target: inApp(BELOW_SCREENS), from: 'mobile/src/screens', message: 'Only navigation imports screens.' },
  {
    target: inApp(['screens', 'components']),
    from: 'mobile/src/api/client.js',
    message: 'Give the call a named function or hook in api/.',
  },
  {
    target: inServer(['models']),
    from: inServer(['services', 'regions', 'views', 'controllers']),
    message: 'A model holds only SQL.',
  },
  {
    target: inServer(['services', 'views', 'regions', 'middleware', 'jobs']),
    from: inServer(['controllers', 'routes']),
    message: 'Only routes import controllers.',
  },
  { target: 'domain', from: ['backend/src', 'mobile/src'], message: 'A shared rule depends on neither side.' },
];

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
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.name='memo'][arguments.length=1] CallExpression[callee.name='useEffectEvent']",
          message: 'React 19.2 never refreshes an effect event inside a plain memo(), so it keeps its first props.',
        },
      ],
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
  {
    files: ['mobile/src/**', 'backend/src/**', 'domain/**'],
    ignores: ['domain/test/**'],
    rules: { 'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }] },
  },
  {
    files: ['mobile/src/**', 'domain/**'],
    ignores: ['domain/schemas/**', 'domain/test/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'zod', message: 'The app has only the parts that domain/schemas uses.' },
      ],
    },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
];
