import { PDFiumLibrary } from '/pdfium/index.esm.browser.js';

const THUMBNAIL_WIDTH = 320;

async function renderThumbnail(page) {
  const scale = THUMBNAIL_WIDTH / page.getOriginalSize().originalWidth;
  const { data, width, height } = await page.render({ scale, render: 'bitmap' });
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').putImageData(new ImageData(new Uint8ClampedArray(data), width), 0, 0);
  return new FileReaderSync().readAsDataURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
}

async function renderThumbnails(pdf) {
  const library = await PDFiumLibrary.init({ wasmUrl: '/pdfium/pdfium.wasm' });
  const uris = [];
  for (const page of (await library.loadDocument(pdf)).pages()) {
    uris.push(await renderThumbnail(page));
  }
  return uris;
}

self.onmessage = ({ data }) => renderThumbnails(data).then(postMessage, reportError);
