const { createHash } = require('node:crypto');
const path = require('node:path');
const esbuild = require('esbuild');
const { ACAD_ENTRY_PATTERN, bundleAcad } = require('./bundleAcad');

const acadPlugin = {
  name: 'acad-ts',
  setup: build =>
    build.onLoad({ filter: ACAD_ENTRY_PATTERN }, entry => ({
      contents: bundleAcad(entry.path, 'esm'),
    })),
};

async function bundleEntry(fileName, define) {
  const { outputFiles } = await esbuild.build({
    entryPoints: [path.join(__dirname, fileName)],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari15', 'chrome97'],
    loader: { '.wasm': 'binary' },
    plugins: [acadPlugin],
    logLevel: 'error',
    define,
  });
  return outputFiles[0].text;
}

/** Returns the HTML of the converter page. Its policy allows no network or file access. */
async function buildPage() {
  const workerSource = await bundleEntry('worker.ts');
  const script = await bundleEntry('page.ts', { WORKER_SOURCE: JSON.stringify(workerSource) });
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval'`,
    'worker-src blob:',
    'connect-src blob:',
  ].join('; ');
  return [
    '<!doctype html>',
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    `<script>${script}</script>`,
  ].join('\n');
}

module.exports = { buildPage };
