const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'kdbush',
  'supercluster',
  'uuid',
];

const BABEL_LIBRARY_PATHS = [
  // SWC's exports cannot be spied on.
  'react-native/Libraries/ReactNative/AppRegistry',
  // It declares a variable named `module`, which only Babel renames.
  'react-native-get-random-values/',
  // These need the worklets plugin.
  'react-native-actions-sheet/',
  'react-native-gesture-handler/.*/Reanimated',
  'react-native-gesture-handler/.*/v3/',
  'react-native-reanimated/src/hook/',
];

function createSwcTransform(parser) {
  const transform = {
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
  };
  // Like Metro's inline requires, this loads a module when it is first used.
  const module = { lazy: { patterns: ['.'] } };
  return [
    '@swc/jest',
    { jsc: { parser, transform, target: 'es2022' }, module },
  ];
}

// It equals UTC in January, and has daylight saving changes to test.
process.env.TZ = 'Europe/London';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: [
    '@shopify/flash-list/jestSetup.js',
    'react-native-gesture-handler/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
  // `npm test` runs the other suites at the same time.
  maxWorkers: '75%',
  testTimeout: 60_000,
  // The ES module build reads `process.env`, which is slow in Jest's sandbox.
  moduleNameMapper: {
    '^mobx(-react-lite)?$': '<rootDir>/node_modules/mobx$1/dist/index.js',
  },
  // So is every other global variable that is not listed here.
  sandboxInjectedGlobals: [
    'Array',
    'Error',
    'Math',
    'Object',
    'Reflect',
    'Set',
  ],
  // The project's code goes through Babel, as it does for a phone. With an empty
  // cache, Babel would need a minute in each worker for the libraries.
  transform: {
    [`node_modules/(${BABEL_LIBRARY_PATHS.join('|')}).*\\.[jt]sx?$`]:
      'babel-jest',
    'node_modules/.*\\.ts$': createSwcTransform({ syntax: 'typescript' }),
    'node_modules/.*\\.tsx$': createSwcTransform({
      syntax: 'typescript',
      tsx: true,
    }),
    'node_modules/.*\\.js$': createSwcTransform({
      syntax: 'flow',
      jsx: true,
      enums: true,
      components: true,
    }),
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};
