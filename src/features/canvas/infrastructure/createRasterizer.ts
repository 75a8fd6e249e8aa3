import type { AssetStore } from '#shared/application/ports';
import { listTextures, resolvePrintColour, type DisplayList } from '#shared/domain/display-list';
import { runInBatches } from '#shared/domain/job';
import type { Rasterizer } from '../domain';
import { loadFont } from './loadFont';
import { PrimitivePainter } from './PrimitivePainter';
import { RasterImageCache } from './RasterImageCache';
import { readImageFiles } from './readImageFile';
import type { SkiaApi } from './SkiaApi';
import { convertImageToFile, createSurface, type ImageEncoding } from './skiaImages';

/** One primitive can be the pattern of a whole tile. */
const PRIMITIVE_BATCH_SIZE = 1;

/** Loads the fonts and images that `displayList` uses, and returns its rasterizer. */
export async function createRasterizer(
  skia: SkiaApi,
  assetStore: AssetStore,
  { groups, scale }: DisplayList,
  encoding: ImageEncoding = 'png',
): Promise<Rasterizer> {
  const primitives = groups.flatMap(group => group.primitives);
  const fontNames = new Set(primitives.flatMap(item => (item.kind === 'text' ? item.font : [])));
  const fonts = new Map(
    await Promise.all(
      [...fontNames].map(async name => [name, await loadFont(skia, assetStore, name)] as const),
    ),
  );
  const imageSources = listTextures(groups).map(texture => texture.image);
  const imageFiles = await readImageFiles(assetStore, imageSources);

  return function* rasterizeBounds(bounds, { width, height }) {
    const surface = createSurface(skia, { width, height });
    const images = new RasterImageCache(skia, imageFiles, (bounds.maxX - bounds.minX) / width);
    const painter = new PrimitivePainter({
      skia,
      resolveColour: resolvePrintColour,
      getFont: name => fonts.get(name),
      getImage: texture => images.getImage(texture),
    });
    try {
      const canvas = surface.getCanvas();
      canvas.scale(width / (bounds.maxX - bounds.minX), -height / (bounds.maxY - bounds.minY));
      canvas.translate(-bounds.minX, -bounds.maxY);
      yield* runInBatches(
        primitives,
        primitive => painter.paintPrimitives(canvas, [primitive], { scale, lineScale: scale }),
        PRIMITIVE_BATCH_SIZE,
      );
      return convertImageToFile(surface.makeImageSnapshot(), encoding);
    } finally {
      painter.dispose();
      images.dispose();
      surface.dispose();
    }
  };
}
