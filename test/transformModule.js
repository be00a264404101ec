const { transformSync } = require('esbuild');

// A Jest transformer that converts only the module syntax.
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, { format: 'cjs', sourcefile, sourcemap: 'both' }),
};
