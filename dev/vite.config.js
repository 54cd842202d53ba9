import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import { defineConfig, transformWithOxc } from 'vite';

const pathTo = path => fileURLToPath(new URL(path, import.meta.url));

const extensions = ['.web.js', '.mjs', '.js', '.json']; // the libraries' own web builds
const moduleTypes = { '.js': 'jsx' }; // react-native-vector-icons ships raw JSX
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

export default defineConfig(({ mode }) => ({
  root: pathTo('web'),
  cacheDir: pathTo('../node_modules/.vite'),
  logLevel: 'warn',
  plugins: [jsxInJs, react()],
  define: { global: 'globalThis', __DEV__: mode !== 'production' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: pathTo('../out/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes, checks: { importIsUndefined: false } },
  },
}));
