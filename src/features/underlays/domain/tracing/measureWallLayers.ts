import {
  calculateBounds2,
  EMPTY_BOUNDS,
  intersectBounds2,
  mergeBounds2,
  type Bounds2,
} from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
import type { CadChunk, CadDrawing } from '../cad';
import { readChunkBatches } from '../record';
import { isWallLayer } from './wallLayers';

/** Returns the part of `mainBounds` that layers named for walls cover, or all of it without such layers. */
export function* measureWallLayers({ layers, chunks, mainBounds }: CadDrawing): Job<Bounds2> {
  const wallFlags = layers.map(layer => layer.visible && isWallLayer(layer));
  let bounds: Bounds2 = EMPTY_BOUNDS;
  function addChunk(chunk: CadChunk): void {
    const vertices = readChunkBatches(chunk)
      .filter(({ style }) => wallFlags[style.layerIndex])
      .flatMap(({ paths }) => paths.flat());
    bounds = mergeBounds2(bounds, calculateBounds2(vertices));
  }
  yield* runInBatches(wallFlags.includes(true) ? chunks : [], addChunk, 1);
  return intersectBounds2(bounds, mainBounds) ?? mainBounds;
}
