const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // The shared packages must resolve their dependencies from the app's
    // node_modules. Otherwise the bundle contains zod twice.
    blockList: [
      defaultConfig.resolver.blockList,
      /[\\/]server[\\/](packages[\\/][^\\/]+[\\/])?node_modules[\\/]/,
    ],
  },
});
