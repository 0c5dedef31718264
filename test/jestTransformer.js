// Compiles with SWC where it can. With an empty cache, Babel alone would need
// over a minute in each worker.
const path = require('node:path');
const babel = require('@babel/core');
const swcJest = require('@swc/jest');
const babelJest = require('babel-jest').default;

const WORKLET_CODE = /'worklet'|from ['"]react-native-reanimated['"]/;
/** Under Jest, only the hooks of these two libraries need their worklets. */
const WORKLET_RUNTIME_PATH =
  /node_modules.react-native-(reanimated|worklets)\W(?!.*\Whook\W)/;
const BABEL_PATHS = [
  // A test spies on its exports, which SWC makes read-only.
  /ReactNative.AppRegistry/,
  // It declares a variable named `module`, which only Babel renames.
  /react-native-get-random-values/,
];

const PARSERS = {
  '.js': { syntax: 'flow', jsx: true, enums: true, components: true },
  '.ts': { syntax: 'typescript' },
  '.tsx': { syntax: 'typescript', tsx: true },
};

/** Test code depends on the order of its imports, and other code does not. */
const LAZY_PATH = /(^|\W)(src|node_modules)\W/;

function createSwcTransformers(module) {
  // As in Babel, a field without an initializer is only a type.
  const transform = {
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
  };
  return Object.fromEntries(
    Object.entries(PARSERS).map(([extension, parser]) => [
      extension,
      swcJest.createTransformer({
        jsc: { parser, transform, target: 'es2022' },
        module,
        // An inline map would be parsed with the code in each test file.
        sourceMaps: true,
      }),
    ]),
  );
}

const babelTransformer = babelJest.createTransformer();
const eagerTransformers = createSwcTransformers({ lazy: false });
// Like Metro's inline requires, these load a module when it is first used.
const lazyTransformers = createSwcTransformers({ lazy: { patterns: ['.'] } });

function selectTransformer(filePath, { config }) {
  if (BABEL_PATHS.some((pattern) => pattern.test(filePath))) {
    return babelTransformer;
  }
  const isLazy = LAZY_PATH.test(path.relative(config.rootDir, filePath));
  return (isLazy ? lazyTransformers : eagerTransformers)[
    path.extname(filePath)
  ];
}

/** Applies only the worklets plugin, and leaves types, JSX and imports to SWC. */
function compileWorklets(source, filePath) {
  if (!WORKLET_CODE.test(source) || WORKLET_RUNTIME_PATH.test(filePath)) {
    return source;
  }
  return babel.transformSync(source, {
    filename: filePath,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {
      plugins: filePath.endsWith('.ts')
        ? ['typescript']
        : ['jsx', 'typescript'],
    },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  }).code;
}

module.exports = {
  getCacheKey: (source, filePath, options) =>
    selectTransformer(filePath, options).getCacheKey(source, filePath, options),
  process: (source, filePath, options) =>
    selectTransformer(filePath, options).process(
      compileWorklets(source, filePath),
      filePath,
      options,
    ),
};
