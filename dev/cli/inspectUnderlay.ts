import type { ModelReader, Underlay } from '#features/model/domain';
import {
  decodeCadChunk,
  getUnderlayCorners,
  getUnderlayTransform,
} from '#features/underlays/domain';
import { listExtremePoints } from '#features/underlays/domain/flatten';
import { sumBy } from '#shared/domain/collections';
import { calculateBounds2, roundLength, transformPath, type Point2 } from '#shared/domain/geometry';

/** `boundsMm` leaves out text, so it is null for a drawing that has nothing else. */
export function inspectUnderlay(model: ModelReader, underlay: Underlay): object {
  const layers = underlay.layers.map(({ name }) => name);
  if (underlay.kind === 'image') {
    return { layers, primitiveCount: 1, boundsMm: describeBounds(getUnderlayCorners(underlay)) };
  }
  const transform = getUnderlayTransform(underlay);
  const batches = underlay.geometry.chunkIds.flatMap(id =>
    decodeCadChunk(model.getRecord('chunks', id).data),
  );
  const points = batches
    .flatMap(({ paths, fills }) => [...paths, ...fills.flat()])
    .flatMap(path => listExtremePoints({ kind: 'path', vertices: transformPath(transform, path) }));
  return {
    layers,
    primitiveCount: sumBy(
      batches,
      ({ paths, fills, texts }) => paths.length + fills.length + texts.length,
    ),
    boundsMm: points.length > 0 ? describeBounds(points) : null,
  };
}

function describeBounds(points: readonly Point2[]): object {
  const { minX, minY, maxX, maxY } = calculateBounds2(points);
  return { min: [minX, minY].map(roundLength), max: [maxX, maxY].map(roundLength) };
}
