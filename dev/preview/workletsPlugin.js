const crypto = require('node:crypto');
const fs = require('node:fs/promises');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const CACHE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/.cache/preview-worklets',
);
const WORKLETS_VERSION = require('react-native-worklets/package.json').version;
const WORKLET_PACKAGE_PATTERN =
  /node_modules[\\/]react-native-(reanimated|worklets|gesture-handler|actions-sheet|reorderable-list)[\\/]/;
// Matches every file that the Babel plugin can change.
const WORKLET_SOURCE_PATTERN = /worklet|reanimated|Gesture/i;

async function transformWorklets(filePath, source, envName) {
  const { code } = await require('@babel/core').transformAsync(source, {
    filename: filePath,
    envName,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
    plugins: [require.resolve('react-native-worklets/plugin')],
  });
  return code;
}

async function transformWithCache(filePath, source, envName) {
  const hash = crypto
    .createHash('sha256')
    .update(
      [WORKLETS_VERSION, envName, path.basename(filePath), source].join('\0'),
    )
    .digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, hash);
  const cachedCode = await fs.readFile(cachePath, 'utf8').catch(() => null);
  if (cachedCode !== null) {
    return cachedCode;
  }
  const code = await transformWorklets(filePath, source, envName);
  // The rename keeps a concurrent build from reading a partial file.
  const temporaryPath = `${cachePath}.${crypto.randomUUID()}`;
  await fs.mkdir(CACHE_DIRECTORY, { recursive: true });
  await fs.writeFile(temporaryPath, code);
  await fs.rename(temporaryPath, cachePath);
  return code;
}

/**
 * Returns an esbuild plugin that runs the worklets Babel plugin, as Metro does.
 * Unless `envName` is 'production', creating a worklet captures a stack trace.
 */
const createWorkletsPlugin = envName => ({
  name: 'worklets',
  setup(build) {
    build.onLoad({ filter: /\.js$/ }, async ({ path: filePath }) => {
      const isDependency = filePath.includes('node_modules');
      if (isDependency && !WORKLET_PACKAGE_PATTERN.test(filePath)) {
        return undefined;
      }
      const source = await fs.readFile(filePath, 'utf8');
      const contents = WORKLET_SOURCE_PATTERN.test(source)
        ? await transformWithCache(filePath, source, envName)
        : source;
      return { contents, loader: 'jsx' };
    });
  },
});

module.exports = { createWorkletsPlugin };
