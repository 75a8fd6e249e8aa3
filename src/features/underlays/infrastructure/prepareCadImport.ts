import { Skia } from '@shopify/react-native-skia';
import { createRasterizer } from '#features/canvas';
import { encodeBase64Chunks, type Rasterizer } from '#features/canvas/domain';
import type { ConversionOptions, FileEntry } from '#shared/application/ports';
import { formatImageUri } from '#shared/domain/display-list';
import { expandBounds2, type Bounds2 } from '#shared/domain/geometry';
import { scaleProgress, type Job } from '#shared/domain/job';
import type { AppServices } from '#shared/services';
import { readCadDrawing } from '../application';
import { drawCadPreview, listSwingRadii, type CadDrawing } from '../domain';

const PREVIEW_SIZE_PIXELS = { width: 1400, height: 600 };
const PREVIEW_MARGIN_MM = 100;
/** At the end of each stage. */
const PROGRESS = { read: 0.7, drawn: 0.85, rasterized: 0.95 };

/** A drawing that has been read, and waits for its unit. */
export interface CadImport {
  readonly fileName: string;
  readonly drawing: CadDrawing;
  readonly previewUri: string;
  /** See `listSwingRadii`. */
  readonly swingRadii: readonly number[];
}

interface ImportRunner {
  run<Result>(job: Job<Result>): Promise<Result>;
  getConversionOptions(endProgress: number): ConversionOptions;
}

export async function prepareCadImport(
  file: FileEntry,
  { assetStore, fileConverter, fileStore }: AppServices,
  runner: ImportRunner,
): Promise<CadImport> {
  const bytes = await fileStore.readBytes(file.path);
  const drawing = await readCadDrawing(
    fileConverter,
    bytes,
    runner.getConversionOptions(PROGRESS.read),
  );
  const preview = await runner.run(
    scaleProgress(drawCadPreview(drawing), PROGRESS.read, PROGRESS.drawn),
  );
  const rasterizer = await createRasterizer(Skia, assetStore, preview);
  const bounds = expandBounds2(preview.bounds, PREVIEW_MARGIN_MM);
  const previewUri = await runner.run(
    scaleProgress(createPreviewUri(rasterizer, bounds), PROGRESS.drawn, PROGRESS.rasterized),
  );
  const swingRadii = await runner.run(
    scaleProgress(listSwingRadii(drawing.chunks), PROGRESS.rasterized, 1),
  );
  return { fileName: file.name, drawing, previewUri, swingRadii };
}

function* createPreviewUri(rasterizeBounds: Rasterizer, bounds: Bounds2): Job<string> {
  const width = bounds.maxX - bounds.minX;
  const height = bounds.maxY - bounds.minY;
  const pixelsPerMm = Math.min(
    PREVIEW_SIZE_PIXELS.width / width,
    PREVIEW_SIZE_PIXELS.height / height,
  );
  const bytes = yield* rasterizeBounds(bounds, {
    width: Math.ceil(width * pixelsPerMm),
    height: Math.ceil(height * pixelsPerMm),
  });
  return formatImageUri((yield* encodeBase64Chunks(bytes)).join(''));
}
