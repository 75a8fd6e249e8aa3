const fs = require('node:fs/promises');
const path = require('node:path');
const connect = require('connect');
const Metro = require('metro');
const postcss = require('postcss');
const serveStatic = require('serve-static');
const tailwindcss = require('tailwindcss');
const { buildPage } = require('../../converter/buildPage');
const metroConfig = require('./metro.config');

const port = Number(process.env.PORT ?? 8090);

const resolvePath = relativePath => path.join(metroConfig.projectRoot, relativePath);

/** NativeWind's Metro plugin needs Expo on the web platform, so Tailwind runs here instead. */
async function serveStylesheet(_request, response) {
  const from = resolvePath('global.css');
  const result = await postcss([tailwindcss()]).process(await fs.readFile(from), { from });
  response.writeHead(200, { 'Content-Type': 'text/css' }).end(result.css);
}

/** Built for each request, so that the worker follows edits of its source. */
async function serveConverterPage(response) {
  const html = await buildPage();
  response.writeHead(200, { 'Content-Type': 'text/html' }).end(html);
}

async function startServer() {
  const middleware = connect()
    .use('/global.css', (request, response, next) => serveStylesheet(request, response).catch(next))
    .use('/bundled/converter', (_request, response, next) =>
      serveConverterPage(response).catch(next),
    )
    .use('/bundled', serveStatic(resolvePath('assets')))
    .use('/canvaskit', serveStatic(resolvePath('node_modules/canvaskit-wasm/bin/full')))
    .use('/filament', serveStatic(resolvePath('node_modules/filament')))
    .use('/pdfium', serveStatic(resolvePath('node_modules/@hyzyla/pdfium/dist')))
    .use(serveStatic(resolvePath('dev/preview/public')));

  await Metro.runServer(Metro.mergeConfig(metroConfig, { server: { port } }), {
    host: 'localhost',
    unstable_extraMiddleware: [middleware],
  });
  console.log(`Lintel preview: http://localhost:${port}`);
}

startServer();
