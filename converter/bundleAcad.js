const esbuild = require('esbuild');

const ACAD_ENTRY_PATTERN = /acad-ts[\\/]dist[\\/]index\.js$/;

/**
 * Returns the 600 modules of acad-ts as one. The library finds its metadata by class names, and
 * `keepNames` would slow every closure if it applied to the whole worker.
 */
function bundleAcad(entryPath, format) {
  const { outputFiles } = esbuild.buildSync({
    entryPoints: [entryPath],
    bundle: true,
    external: ['iconv-lite'],
    keepNames: true,
    write: false,
    format,
  });
  return outputFiles[0].text;
}

module.exports = { ACAD_ENTRY_PATTERN, bundleAcad };
