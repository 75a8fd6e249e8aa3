import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import type { Skia } from '@shopify/react-native-skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/full';
import { InvalidArgumentError } from 'commander';
import { nanoid } from 'nanoid';
import { createRasterizer, createTextureEmbeddingJob } from '#features/canvas/infrastructure';
import { createEditor } from '#features/editor/application';
import { createExportFile, type ExportContext } from '#features/export/application';
import { EXPORT_FORMATS, type ExportFormat } from '#features/export/domain';
import type { Id, Model } from '#features/model/domain';
import { listSchedules } from '#features/schedules/domain';
import { SheetDrawer } from '#features/sheets/application';
import { listSheets } from '#features/views/domain';
import { listSortedViews } from '#features/workspace/domain';
import type { AssetStore } from '#shared/application/ports';
import { completeJob } from '#shared/domain/job';
import { convertToIfc, type IfcOptions } from './convertToIfc';
import { createEnglishText } from './englishText';
import { serializeDocument } from './projectFiles';

const assetStore: AssetStore = {
  readBytes: assetPath => readFile(join(__dirname, '../../assets', assetPath)),
};

export interface ConvertOptions extends IfcOptions {
  readonly view?: string;
}

/** Returns the content of `outputPath`, in the format that its extension names. */
export async function convertModel(
  model: Model,
  outputPath: string,
  options: ConvertOptions = {},
): Promise<string | Uint8Array> {
  const extension = extname(outputPath).toLowerCase();
  if (extension === '.lintel') {
    return serializeDocument(model.getDocument());
  }
  if (extension === '.ifc') {
    return convertToIfc(model, options);
  }
  const format = EXPORT_FORMATS.find(name => extension === `.${name}`);
  if (!format) {
    throw new InvalidArgumentError(
      `OUTPUT must end in one of .lintel, .ifc, .${EXPORT_FORMATS.join(', .')}, received "${extension}"`,
    );
  }
  const { text } = createEnglishText(model.getProject().units);
  const request = {
    drawer: new SheetDrawer(createEditor(model, nanoid), text),
    ids: selectExportedIds(model, format, options.view),
    settings: { format },
  };
  return (await createExportFile(request, await createExportContext())).content;
}

function selectExportedIds(model: Model, format: ExportFormat, viewName: string | undefined): Id[] {
  const sheets = listSheets(model);
  const views = listSortedViews(model);
  if (viewName === undefined && format !== 'csv') {
    return format === 'pdf' && sheets.length > 0 ? sheets.map(({ id }) => id) : [views[0].id];
  }
  const sheetNumbers = sheets.map(({ id, number }) => ({ id, name: number }));
  const candidates = [
    ...(format === 'csv' ? [] : [...views, ...sheetNumbers, ...sheets]),
    ...listSchedules(model),
  ];
  const match = candidates.find(({ name }) => name === viewName);
  if (!match) {
    throw new InvalidArgumentError(
      `--view must be one of ${candidates.map(({ name }) => `"${name}"`).join(', ')}, received "${viewName ?? ''}"`,
    );
  }
  return [match.id];
}

async function createExportContext(): Promise<ExportContext> {
  // The CommonJS build has its own copy of Skia's types, whose enums are nominally distinct.
  const skia = JsiSkApi(await initializeCanvasKit()) as unknown as typeof Skia;
  return {
    assetStore,
    runJob: async job => completeJob(job),
    createRasterizer: displayList => createRasterizer(skia, assetStore, displayList),
    createTextureEmbeddingJob: displayList =>
      createTextureEmbeddingJob(skia, assetStore, displayList),
  };
}
