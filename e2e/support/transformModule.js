const { transformSync } = require('esbuild');

// Converts only the module syntax. Babel's helpers would be undefined inside
// the functions that Playwright serializes and runs in the page.
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, { format: 'cjs', sourcefile, sourcemap: 'both' }),
};
