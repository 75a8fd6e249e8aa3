const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { bundleAcad } = require('../../converter/bundleAcad');

const PATCH_PATH = require.resolve('../../patches/@node-projects+acad-ts+3.2.0.patch');

// Babel would transform the library's modules one by one, and each test file would load them so.
module.exports = {
  process: (_source, entryPath) => ({ code: bundleAcad(entryPath, 'cjs') }),
  // Jest's own key covers only the entry file, which the patch does not change.
  getCacheKey: () =>
    createHash('sha256').update(readFileSync(PATCH_PATH)).update(String(bundleAcad)).digest('hex'),
};
