import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Compiles worklets as Metro's Babel configuration does. */
export const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {
        include: /\.[jt]sx?$/,
        // On the web, only the hooks of these two libraries need their worklets.
        exclude:
          /node_modules\/react-native-(reanimated|worklets)\/(?!.*\/hook\/)/,
      },
      code: /'worklet'|react-native-reanimated|react-native-gesture-handler/,
    },
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
        },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
} satisfies Plugin;
