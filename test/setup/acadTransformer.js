const { bundleAcad } = require('../../converter/bundleAcad');

// Babel would transform the library's modules one by one, and each test file would load them so.
module.exports = { process: (_source, entryPath) => ({ code: bundleAcad(entryPath, 'cjs') }) };
