const reactNativeConfig = require('@react-native/eslint-config/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const importPlugin = require('eslint-plugin-import');

const NATIVE_IMPORTS = {
  group: [
    '**/native/*',
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/async-storage',
    '@react-native-clipboard/clipboard',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@sayem314/react-native-keep-awake',
    'react-native-bootsplash',
    'react-native-keychain',
    'react-native-localize',
    'react-native-notify-kit',
    'react-native-permissions',
    'react-native-torch',
    'react-native-webview',
  ],
  message: 'Only src/native and entry points import native code.',
};
const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/*', '**/test/*', '**/bench/*'],
  message: 'Production code must not import development code.',
};
const SCREEN_IMPORTS = {
  group: ['**/screens/*', '**/components/*', '**/navigation/*', '**/hooks/*'],
  message: 'Stores and services must not import the user interface.',
};
const STORE_IMPORTS = {
  group: ['**/stores/*'],
  message: 'Services must not import stores.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_IMPORTS, ...patterns] },
      ],
    },
  };
}

module.exports = [
  { ignores: ['**/build/', '**/dist/', '**/generated/', 'android/', 'ios/'] },
  ...reactNativeConfig,
  prettierConfig,
  {
    plugins: { import: importPlugin },
    rules: {
      curly: 'error',
      'no-void': ['error', { allowAsStatement: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling', 'index', 'type'],
          'newlines-between': 'never',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    // MobX's `const Name = observer(function Name() {})` counts as shadowing.
    files: ['**/*.tsx'],
    rules: { '@typescript-eslint/no-shadow': 'off' },
  },
  {
    // Playwright requires a destructuring pattern as a fixture's first parameter.
    files: ['e2e/**'],
    rules: {
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  restrictImports(['server/src/**', 'server/packages/*/src/**']),
  restrictImports(['App.tsx', 'src/**'], NATIVE_IMPORTS),
  restrictImports(['src/stores/**'], NATIVE_IMPORTS, SCREEN_IMPORTS),
  restrictImports(
    ['src/services/**'],
    NATIVE_IMPORTS,
    SCREEN_IMPORTS,
    STORE_IMPORTS,
  ),
  restrictImports(['src/native/**'], SCREEN_IMPORTS, STORE_IMPORTS),
  {
    files: ['src/services/**', 'src/stores/**', 'server/packages/*/src/**'],
    ignores: ['server/packages/companion/src/timerScheduler.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'setInterval', 'setTimeout'].map((name) => ({
          name,
          message:
            'It stops in the Android background. Use Scheduler or axios.',
        })),
      ],
    },
  },
];
