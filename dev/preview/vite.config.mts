import {defineConfig} from 'vite';
import babel from 'vite-plugin-babel';

// Libraries publish their browser builds as .web files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  define: {
    __DEV__: 'true',
    global: 'globalThis',
    'process.env.API_BASE_URL': JSON.stringify(process.env.API_BASE_URL),
  },
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  build: {minify: false, chunkSizeWarningLimit: 10_000},
  plugins: [
    babel({
      include: /\.tsx?$/,
      exclude: /node_modules/,
      babelConfig: {
        configFile: false,
        parserOpts: {plugins: ['typescript', 'jsx']},
        plugins: ['react-native-worklets/plugin'],
      },
    }),
  ],
});
