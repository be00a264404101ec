import path from 'node:path';
import { createBuildOptions } from '../../dev/preview/createBuildOptions';

/**
 * Builds the preview and returns its directory. The environment variable
 * carries the result from Jest's global setup to the test files.
 */
export async function buildPreviewOnce() {
  if (!process.env.PREVIEW_DIRECTORY) {
    const isProduction = process.env.PREVIEW_MODE === 'production';
    const outputDirectory = path.resolve(
      __dirname,
      `../../.cache/e2e-${isProduction ? 'production' : 'development'}`,
    );
    await require('esbuild').build(
      createBuildOptions({ outputDirectory, isProduction }),
    );
    process.env.PREVIEW_DIRECTORY = outputDirectory;
  }
  return process.env.PREVIEW_DIRECTORY;
}
