import type { PdfThumbnailer } from '#shared/application/ports';

export const browserPdfThumbnailer: PdfThumbnailer = {
  createThumbnails: pdf => {
    const worker = new Worker('/pdfThumbnailWorker.mjs', { type: 'module' });
    return new Promise<string[]>((resolve, reject) => {
      worker.onmessage = ({ data }) => resolve(data);
      worker.onerror = reject;
      worker.postMessage(pdf);
    }).finally(() => worker.terminate());
  },
};
