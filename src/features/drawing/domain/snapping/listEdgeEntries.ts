import type { View } from '#features/model/domain';
import {
  getBoundsCentre2,
  calculateBounds2,
  expandBounds2,
  getSegmentDistance,
  interpolate2,
  intersectBounds2,
  isSamePoint2,
} from '#shared/domain/geometry';
import type { Bounds2, Ring } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import { createLineContext, selectLineWeight } from '../graphics/selectLineWeight';
import { getBoundsAround, probeVisibleFaces, type ElementSource } from '../picking/ElementSource';
import { linkFaceEdges, type FaceEdge } from '../visibility/faceEdges';
import type { Border, VisibleFace } from '../visibility/VisibleFace';
import { createSnapEntry, type SnapEntry } from './SnapEntry';

/** Limits the work of a pointer event that arrives before the drawing is up to date. */
const MAXIMUM_PROBE_RADIUS_MM = 1000;

const entriesByFaces = new WeakMap<readonly VisibleFace[], SnapEntry[]>();

/** Returns lists that include the edges of which a part is drawn within `bounds`. */
export function listEdgeEntries(source: ElementSource, bounds: Bounds2): SnapEntry[][] {
  const faceLists = source.findDrawnFaces(bounds) ?? [probeCentre(source, bounds)];
  return faceLists.map(visibleFaces => {
    const entries =
      entriesByFaces.get(visibleFaces) ?? buildEntries(visibleFaces, source.setup.view);
    entriesByFaces.set(visibleFaces, entries);
    return entries;
  });
}

function probeCentre(source: ElementSource, bounds: Bounds2): VisibleFace[] {
  const area = intersectBounds2(
    bounds,
    getBoundsAround(getBoundsCentre2(bounds), MAXIMUM_PROBE_RADIUS_MM),
  );
  return area ? probeVisibleFaces(source, area) : [];
}

function buildEntries(visibleFaces: readonly VisibleFace[], view: View): SnapEntry[] {
  const context = createLineContext(visibleFaces, view);
  const isDrawn = (visibleFace: VisibleFace, border: Border): boolean =>
    selectLineWeight(visibleFace, border, context) !== undefined ||
    (border.neighbour !== undefined &&
      selectLineWeight(border.neighbour, { ...border, neighbour: visibleFace }, context) !==
        undefined);

  return visibleFaces.flatMap(visibleFace => {
    const { face, borders } = visibleFace;
    const drawnPoints = borders
      .filter(border => !isSamePoint2(border.start, border.end, 1) && isDrawn(visibleFace, border))
      .map(({ start, end }) => interpolate2(start, end, 0.5));
    return listEdges(face.rings, expandBounds2(calculateBounds2(drawnPoints), 1))
      .filter(({ start, end }) =>
        drawnPoints.some(
          point => getSegmentDistance(point, start, end) <= 2 * DRAWING_TOLERANCE_MM,
        ),
      )
      .map(({ start, end }) =>
        createSnapEntry({
          recordId: face.owner.elementId,
          feature: 'visibleEdge',
          kind: 'edge',
          curve: { start: { x: start.x, y: start.y }, end: { x: end.x, y: end.y } },
        }),
      );
  });
}

function listEdges(rings: readonly Ring[], bounds: Bounds2): FaceEdge[] {
  const edges: FaceEdge[] = [];
  for (let edge = linkFaceEdges(rings, bounds); edge; edge = edge.next) {
    edges.push(edge);
  }
  return edges.reverse();
}
