import { groupBy } from '#shared/domain/collections';
import { createPolygon, createPolylines, getLineWidth } from '#shared/domain/display-list';
import type { LineWeight, PathPrimitive, Stroke } from '#shared/domain/display-list';
import { runInBatches, type Job } from '#shared/domain/job';
import { chainSegments, type Segment } from '../chainSegments';
import { drawByLayer } from '../layers';
import type { ProjectedElement } from '../projection/projectElement';
import { getCutDepth } from '../projection/viewCoordinates';
import type { ViewSetup } from '../ViewSetup';
import type { VisibleFace } from '../visibility/VisibleFace';
import { overrideStroke } from './overrideGraphics';
import { createLineContext, selectLineWeight, type LineContext } from './selectLineWeight';

const ASCENDING_WEIGHTS = ['fine', 'visible', 'cut'] as const;

/** Draws cut outlines, layer lines, edges, silhouettes and penetration lines, each exactly once. */
export function drawLines(
  visibleFaces: readonly VisibleFace[],
  { view, getLayer }: ViewSetup,
): Job<PathPrimitive[]> {
  const context = createLineContext(visibleFaces, view);
  return drawByLayer(visibleFaces, getLayer, faces => drawByOverride(faces, context));
}

function* drawByOverride(
  visibleFaces: readonly VisibleFace[],
  context: LineContext,
): Job<PathPrimitive[]> {
  const paths: PathPrimitive[] = [];
  for (const faces of groupBy(
    visibleFaces,
    ({ face }) => face.owner.part.override?.style,
  ).values()) {
    paths.push(...(yield* drawFaceLines(faces, context)));
  }
  return paths;
}

function* drawFaceLines(
  visibleFaces: readonly VisibleFace[],
  context: LineContext,
): Job<PathPrimitive[]> {
  const { view } = context;
  const segments: Record<LineWeight, Segment[]> = { fine: [], visible: [], cut: [] };
  yield* runInBatches(visibleFaces, visibleFace => {
    for (const border of visibleFace.borders) {
      const weight = selectLineWeight(visibleFace, border, context);
      if (weight) {
        const list = segments[weight];
        list[list.length] = border;
      }
    }
  });

  const paths: PathPrimitive[] = [];
  for (const weight of ASCENDING_WEIGHTS) {
    const { rings, polylines } = chainSegments(segments[weight]);
    // Shade and texture already show the form, which wide edges would hide in small parts.
    const isThinned = view.style === 'realistic' && weight === 'visible';
    const inkStroke = createInkStroke(isThinned ? 'fine' : weight, view.scale);
    const stroke = overrideStroke(inkStroke, visibleFaces[0].face.owner.part.override);
    paths.push(createPolygon(rings, { stroke }), createPolylines(polylines, stroke));
    yield;
  }
  return paths;
}

/** Draws the cuts through open meshes, which are lines without an area. */
export function drawOpenCuts(
  elements: readonly ProjectedElement[],
  { view, projection }: ViewSetup,
): PathPrimitive {
  const cutDepth = getCutDepth(projection);
  const polylines = elements
    .filter(
      ({ bounds, geometry }) =>
        bounds.nearestDepth <= cutDepth && geometry.solids.some(part => part.isOpen),
    )
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .flatMap(element => element.getSolids())
    .filter(({ part, bounds }) => part.isOpen && bounds.nearestDepth <= cutDepth)
    .flatMap(solid => solid.getProjection().cutPolylines);
  return createPolylines(polylines, createInkStroke('visible', view.scale));
}

export function createInkStroke(weight: LineWeight, scale: number): Stroke {
  return { colour: 'ink', width: getLineWidth(weight, scale) };
}
