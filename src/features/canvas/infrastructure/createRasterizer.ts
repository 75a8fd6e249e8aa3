import type { AssetStore } from '#shared/application/ports';
import { resolvePrintColour, type DisplayList } from '#shared/domain/display-list';
import { createRuleErrorFactory } from '#shared/domain/errors';
import { runInBatches } from '#shared/domain/job';
import type { Rasterizer } from '../domain';
import { loadFont } from './loadFont';
import { PrimitivePainter } from './PrimitivePainter';
import type { SkiaApi } from './SkiaApi';

const PRIMITIVE_BATCH_SIZE = 5;

const createCanvasError = createRuleErrorFactory<'outOfMemory'>('canvas');

/** Loads the fonts that `displayList` uses, and returns its rasterizer. */
export async function createRasterizer(
  skia: SkiaApi,
  assetStore: AssetStore,
  { groups, scale }: DisplayList,
): Promise<Rasterizer> {
  const primitives = groups.flatMap(group => group.primitives);
  const fontNames = new Set(primitives.flatMap(item => (item.kind === 'text' ? item.font : [])));
  const fonts = new Map(
    await Promise.all(
      [...fontNames].map(async name => [name, await loadFont(skia, assetStore, name)] as const),
    ),
  );

  return function* rasterizeBounds(bounds, { width, height }) {
    // A CPU surface is not limited by the GPU's maximum texture size.
    const surface = skia.Surface.Make(width, height);
    if (!surface) {
      throw createCanvasError('outOfMemory', `Cannot allocate a ${width} × ${height} surface`);
    }
    const painter = new PrimitivePainter({
      skia,
      resolveColour: resolvePrintColour,
      getFont: name => fonts.get(name),
    });
    try {
      const canvas = surface.getCanvas();
      canvas.clear(skia.Color(resolvePrintColour('paper')));
      canvas.scale(width / (bounds.maxX - bounds.minX), -height / (bounds.maxY - bounds.minY));
      canvas.translate(-bounds.minX, -bounds.maxY);
      yield* runInBatches(
        primitives,
        primitive => painter.paintPrimitives(canvas, [primitive], { scale, lineScale: scale }),
        PRIMITIVE_BATCH_SIZE,
      );
      const image = surface.makeImageSnapshot();
      const bytes = image.encodeToBytes();
      image.dispose();
      return bytes;
    } finally {
      painter.dispose();
      surface.dispose();
    }
  };
}
