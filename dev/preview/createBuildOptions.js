const path = require('node:path');
const { workletsPlugin } = require('./workletsPlugin');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const EXTENSIONS = ['.js', '.mjs', '.jsx', '.ts', '.tsx'];

/** Returns the esbuild options of the browser preview. */
function createBuildOptions({ outputDirectory, isProduction = false }) {
  const nodeEnv = JSON.stringify(isProduction ? 'production' : 'development');
  return {
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: {
      app: 'dev/index.browser.js',
      index: 'dev/preview/index.html',
      phone: 'dev/preview/phone.html',
    },
    outdir: outputDirectory,
    bundle: true,
    alias: { 'react-native': 'react-native-web' },
    jsx: 'automatic',
    loader: { '.js': 'jsx', '.html': 'copy', '.png': 'dataurl' },
    // Libraries ship their own `.web.*` files; the app has none.
    resolveExtensions: [
      ...EXTENSIONS.map(extension => `.web${extension}`),
      ...EXTENSIONS,
      '.json',
    ],
    define: {
      __DEV__: String(!isProduction),
      global: 'globalThis',
      'process.env.NODE_ENV': nodeEnv,
      'process.env.EXPO_OS': '"web"',
    },
    banner: { js: `globalThis.process = { env: { NODE_ENV: ${nodeEnv} } };` },
    plugins: [workletsPlugin],
    logLevel: 'error',
  };
}

module.exports = { createBuildOptions };
