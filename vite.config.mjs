import { defineConfig } from 'vite';

// Libraries ship their browser versions as .web.js.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

export default defineConfig(({ mode }) => ({
  root: 'dev',
  publicDir: '../assets',
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
  },
}));
