import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import type { Skia } from '@shopify/react-native-skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/full';
import { InvalidArgumentError } from 'commander';
import { createRasterizer, createTextureEmbeddingJob } from '#features/canvas/infrastructure';
import { drawView } from '#features/drawing/domain';
import { DEFAULT_EXPORT_SETTINGS, writePng, writeSvg } from '#features/export/domain';
import type { Model } from '#features/model/domain';
import { listSortedViews } from '#features/workspace/domain';
import type { AssetStore } from '#shared/application/ports';
import type { DisplayList } from '#shared/domain/display-list';
import { completeJob } from '#shared/domain/job';
import { createEnglishText } from './englishText';
import { serializeDocument } from './projectFiles';

const assetStore: AssetStore = {
  readBytes: assetPath => readFile(join(__dirname, '../../assets', assetPath)),
};

/** Returns the content of `outputPath`, in the format that its extension names. */
export async function convertModel(
  model: Model,
  outputPath: string,
  viewName?: string,
): Promise<string | Uint8Array> {
  const extension = extname(outputPath).toLowerCase();
  switch (extension) {
    case '.lintel':
      return serializeDocument(model.getDocument());
    case '.svg':
      return convertToSvg(drawNamedView(model, viewName), viewName ?? model.getProject().name);
    case '.png':
      return rasterizeDrawing(drawNamedView(model, viewName));
    default:
      throw new InvalidArgumentError(
        `OUTPUT must end in .lintel, .svg or .png, received "${extension}"`,
      );
  }
}

function drawNamedView(model: Model, viewName: string | undefined): DisplayList {
  const views = listSortedViews(model);
  const view = viewName === undefined ? views[0] : views.find(({ name }) => name === viewName);
  if (!view) {
    throw new InvalidArgumentError(
      `--view must be one of ${views.map(({ name }) => `"${name}"`).join(', ')}, received "${viewName}"`,
    );
  }
  return completeJob(drawView(model, view, createEnglishText(model.getProject().units).text));
}

async function loadSkia(): Promise<typeof Skia> {
  // The CommonJS build has its own copy of Skia's types, whose enums are nominally distinct.
  return JsiSkApi(await initializeCanvasKit()) as unknown as typeof Skia;
}

async function convertToSvg(displayList: DisplayList, title: string): Promise<string> {
  const embeddingJob = await createTextureEmbeddingJob(await loadSkia(), assetStore, displayList);
  return completeJob(writeSvg(completeJob(embeddingJob), title));
}

async function rasterizeDrawing(displayList: DisplayList): Promise<Uint8Array> {
  const rasterizer = await createRasterizer(await loadSkia(), assetStore, displayList);
  return completeJob(writePng(displayList, DEFAULT_EXPORT_SETTINGS.dotsPerInch, rasterizer));
}
