import type { Id } from '#features/model/domain';
import type { ViewGraphic } from '#features/views/domain';
import { groupBy } from '#shared/domain/collections';
import type { PathPrimitive, Primitive } from '#shared/domain/display-list';
import type { Job } from '#shared/domain/job';
import type { VisibleFace } from './visibility/VisibleFace';

/** Returns the name of the layer that holds the graphics of a record. */
export type LayerResolver = (recordId: Id) => string;

export function setLayer<Item extends Primitive>(
  primitives: readonly Item[],
  layer: string,
): Item[] {
  return primitives.map(primitive => ({ ...primitive, layer }));
}

export function setGraphicLayers(
  graphics: ViewGraphic[],
  getLayer: LayerResolver | undefined,
): ViewGraphic[] {
  return getLayer
    ? graphics.map(graphic => ({
        ...graphic,
        primitives: setLayer(graphic.primitives, getLayer(graphic.recordId)),
      }))
    : graphics;
}

/** Draws the faces of each layer separately. Without `getLayer`, all are drawn together. */
export function* drawByLayer(
  visibleFaces: readonly VisibleFace[],
  getLayer: LayerResolver | undefined,
  drawFaces: (faces: readonly VisibleFace[]) => Job<PathPrimitive[]>,
): Job<PathPrimitive[]> {
  if (!getLayer) {
    return yield* drawFaces(visibleFaces);
  }
  const paths: PathPrimitive[] = [];
  for (const [layer, faces] of groupBy(visibleFaces, ({ face }) =>
    getLayer(face.owner.elementId),
  )) {
    paths.push(...setLayer(yield* drawFaces(faces), layer));
  }
  return paths;
}
