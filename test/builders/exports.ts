import { PDFiumLibrary } from '@hyzyla/pdfium';
import { createExportFile } from '#features/export/application';
import { DEFAULT_EXPORT_SETTINGS } from '#features/export/domain';
import { completeJob } from '#shared/domain/job';
import { createFakeServices } from '../fakes/createFakeServices';
import { createTestDrawer } from './sheets';

function* keepTextures(displayList) {
  return displayList;
}

/** Serves the vector formats without Skia. */
export const VECTOR_EXPORT_CONTEXT = {
  assetStore: createFakeServices().assetStore,
  runJob: async job => completeJob(job),
  createTextureEmbeddingJob: async displayList => keepTextures(displayList),
};

export function exportTestFile(editor, ids, format) {
  const settings = { ...DEFAULT_EXPORT_SETTINGS, format };
  return createExportFile(
    { drawer: createTestDrawer(editor), ids, settings },
    VECTOR_EXPORT_CONTEXT,
  );
}

/** Opens `pdf` in PDFium, the renderer of Chrome and Android. */
export async function readPdfPages(pdf) {
  const library = await PDFiumLibrary.init();
  return [...(await library.loadDocument(pdf)).pages()];
}
