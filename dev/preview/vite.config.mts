import { defaultClientConditions, defineConfig } from 'vite';
import { createBackupServerPlugin } from '../backupServer/vitePlugin.mts';
import { createWorkletsPlugin } from './workletsPlugin.mts';

// The .web extensions select third-party libraries' own browser files.
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
// Several React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin(), createBackupServerPlugin()],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    // As in Metro. The carousel's other builds have worklets that this Reanimated cannot observe.
    conditions: ['react-native', ...defaultClientConditions],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
      plugins: [createWorkletsPlugin()],
    },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes: MODULE_TYPES },
  },
  server: { port: 5173, strictPort: true },
}));
