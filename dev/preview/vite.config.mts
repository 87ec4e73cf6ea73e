import {defineConfig} from 'vite';

// The UI libraries ship their own `.web` files for react-native-web.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// Several React Native libraries publish JSX in `.js` files.
const moduleTypes = {'.js': 'jsx'} as const;

// React's production build renders several times faster, and reports no warnings.
const isProductionReact = process.env.PREVIEW_REACT_BUILD === 'production';

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  define: {
    global: 'globalThis',
    __DEV__: 'true',
    ...(isProductionReact && {'process.env.NODE_ENV': '"production"'}),
  },
  oxc: {jsx: {development: !isProductionReact}},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {moduleTypes},
  },
  server: {host: '127.0.0.1', port: 5173, strictPort: true},
});
