import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { workletsPlugin } from './workletsPlugin.mts';

// Libraries ship `.web` variants. The app has none.
const extensions = [
  ...['.web.tsx', '.web.ts', '.web.mjs', '.web.js'],
  ...['.tsx', '.ts', '.mjs', '.js', '.json'],
];
// react-native-actions-sheet publishes JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [workletsPlugin, react()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    // As in Metro, the shared packages use the app's copy.
    dedupe: ['zod'],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      plugins: [workletsPlugin],
      resolve: { extensions },
    },
  },
  build: { rolldownOptions: { moduleTypes } },
  server: { host: '127.0.0.1', strictPort: true },
}));
