import type { Underlay } from '#features/model/domain';
import { createPolygon, createPolylines, type Primitive } from '#shared/domain/display-list';
import {
  convertToRadians,
  tessellateCurve,
  transformPoint,
  type PathVertex,
  type Point2,
  type Transform2,
} from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
import { layOutText } from '#shared/domain/text';
import type { CadBatch } from '../cad';
import { getUnderlayTransform, type UnderlayPlacement } from '../record';
import { getBatchPaint, type UnderlayAppearance } from './batchPaint';

const PATHS_PER_STEP = 200;

export interface BatchOptions {
  readonly underlay: UnderlayPlacement & UnderlayAppearance & Pick<Underlay, 'layers'>;
  readonly scale: number;
  /** True for a CAD format, which gets the drawing's own layers and has no translucent fills. */
  readonly isLayered?: boolean;
}

export interface UnderlayPrimitives {
  readonly fills: Primitive[];
  /** With the text. */
  readonly lines: Primitive[];
}

/** Returns the primitives of the visible layers, in plan coordinates. */
export function* drawBatches(
  batches: readonly CadBatch[],
  options: BatchOptions,
): Job<UnderlayPrimitives> {
  const primitives: UnderlayPrimitives = { fills: [], lines: [] };
  for (const batch of batches) {
    if (options.underlay.layers[batch.style.layerIndex]?.visible) {
      yield* addBatch(batch, options, primitives);
    }
  }
  return primitives;
}

function* addBatch(
  { style, paths, fills, texts }: CadBatch,
  { underlay, scale, isLayered }: BatchOptions,
  primitives: UnderlayPrimitives,
): Job<void> {
  const transform = getUnderlayTransform(underlay);
  const paint = getBatchPaint(style, underlay, scale);
  const { colour, opacity } = paint.stroke;
  const fill = isLayered && !style.isPattern ? { colour } : paint.fill;
  const layer = isLayered ? underlay.layers[style.layerIndex].name : undefined;

  yield* runInBatches(fills, rings => {
    const planRings = rings.map(ring => convertToPolyline(ring, transform));
    primitives.fills.push({ ...createPolygon(planRings, { fill }), layer });
  });

  const polylines: Point2[][] = [];
  yield* runInBatches(
    paths,
    path => polylines.push(convertToPolyline(path, transform)),
    PATHS_PER_STEP,
  );
  if (polylines.length > 0) {
    primitives.lines.push({ ...createPolylines(polylines, paint.stroke), layer });
  }

  yield* runInBatches(texts, ({ text, position, size, rotation }) =>
    layOutText({
      text,
      position: transformPoint(transform, position),
      size: (size * underlay.mmPerUnit) / scale,
      scale,
      rotation: rotation + convertToRadians(underlay.rotation),
      colour,
    }).forEach(run => primitives.lines.push({ ...run, opacity, layer })),
  );
}

function convertToPolyline(path: readonly PathVertex[], transform: Transform2): Point2[] {
  const points: Point2[] = [];
  for (let index = 0; index < path.length; index++) {
    const end = transformPoint(transform, path[index]);
    const bulge = index > 0 ? path[index - 1].bulge : undefined;
    if (bulge) {
      points.push(...tessellateCurve({ start: points[points.length - 1], end, bulge }).slice(1));
    } else {
      points[points.length] = end;
    }
  }
  return points;
}
