import {
  cross2,
  dot2,
  getCurveMidpoint,
  getDirection2,
  getDistance2,
  getLoopCurves,
  getSegmentDistance,
  intersectExtendedCurves,
  offsetCurve,
  tessellateCurve,
} from '#shared/domain/geometry';
import type { Curve, Point2, Region } from '#shared/domain/geometry';
import { getSketchRegions } from '../../sketch/sketchGeometry';
import { FACE_TOLERANCE_MM, mergeRegions } from '../RoofFace';
import {
  getFootprintEdges,
  getOrientedEdges,
  listEaveOverhangs,
  type Footprint,
  type FootprintEdge,
} from './footprintEdges';

/** A straight edge that has the roof on its left. */
export interface EaveEdge extends FootprintEdge {
  readonly isCurved: boolean;
}

export interface EaveOutline {
  readonly regions: readonly Region[];
  readonly loops: readonly (readonly EaveEdge[])[];
}

/** In overhangs. The mitre of a corner of 12° is this long. */
const MAXIMUM_MITRE_RATIO = 10;

/** Returns the outline of the roof in plan, which is its boundary widened by the overhangs. */
export function getEaveOutline(footprint: Footprint): EaveOutline {
  const loops = getOrientedEdges(footprint).map(edges => edges.flatMap(splitIntoChords));
  const sketchRegions = getSketchRegions(footprint.boundary);
  const strips = loops.flatMap(createOverhangStrips);
  if (strips.length === 0) {
    return { regions: sketchRegions, loops };
  }
  const eaves = loops.flatMap(offsetLoop);
  const regions = mergeRegions([...sketchRegions, ...strips]);
  return {
    regions,
    loops: regions.flat().map(ring => getLoopCurves(ring).flatMap(edge => matchEaves(edge, eaves))),
  };
}

/** Returns the outline that the faces slope down to, if some eaves are cut back from it. */
export function findUntrimmedOutline(footprint: Footprint): EaveOutline | undefined {
  const eaveOverhangs = footprint.shouldTrimEaves ? listEaveOverhangs(footprint) : [];
  if (eaveOverhangs.length < 2) {
    return undefined;
  }
  const overhangs = getFootprintEdges(footprint).map(edges =>
    edges.map(edge => (edge.slope === null ? edge.overhang : Math.max(...eaveOverhangs))),
  );
  return getEaveOutline({ ...footprint, overhangs });
}

function splitIntoChords({ slope, overhang, ...curve }: FootprintEdge): EaveEdge[] {
  const points = tessellateCurve(curve);
  const isCurved = points.length > 2;
  return points
    .slice(1)
    .map((end, index) => ({ start: points[index], end, slope, overhang, isCurved }));
}

function createOverhangStrips(loop: readonly EaveEdge[]): Region[] {
  return offsetLoop(loop).flatMap((eave, index) =>
    eave.overhang > 0 ? [[[eave.start, eave.end, loop[index].end, loop[index].start]]] : [],
  );
}

function offsetLoop(loop: readonly EaveEdge[]): EaveEdge[] {
  return loop.map((edge, index) => {
    const eave = offsetCurve(edge, -edge.overhang);
    return {
      ...edge,
      start: findMitre(loop[(index + loop.length - 1) % loop.length], edge) ?? eave.start,
      end: findMitre(edge, loop[(index + 1) % loop.length]) ?? eave.end,
    };
  });
}

/** The strips of a concave corner overlap, so only a convex corner has a mitre. */
function findMitre(incoming: EaveEdge, outgoing: EaveEdge): Point2 | undefined {
  const [mitre] = intersectExtendedCurves(
    offsetCurve(incoming, -incoming.overhang),
    offsetCurve(outgoing, -outgoing.overhang),
  );
  const isConvex = cross2(getEdgeDirection(incoming), getEdgeDirection(outgoing)) > 0;
  const maximumLength = MAXIMUM_MITRE_RATIO * Math.max(incoming.overhang, outgoing.overhang);
  return mitre && isConvex && getDistance2(mitre, incoming.end) <= maximumLength
    ? mitre
    : undefined;
}

/** Divides `edge` among the eaves that it lies on. A step between two overhangs is a gable. */
function matchEaves(edge: Curve, eaves: readonly EaveEdge[]): EaveEdge[] {
  const { start, end } = edge;
  const direction = getEdgeDirection(edge);
  const candidates = eaves.filter(eave => dot2(direction, getEdgeDirection(eave)) > 0);
  const innerPoints = candidates
    .map(eave => eave.start)
    .filter(point => isOnEdge(point, edge))
    .filter(point => [start, end].every(other => getDistance2(point, other) > FACE_TOLERANCE_MM))
    .sort((a, b) => getDistance2(start, a) - getDistance2(start, b));
  return [start, ...innerPoints].map((partStart, index) => {
    const part = { start: partStart, end: innerPoints[index] ?? end };
    const eave = candidates.find(candidate => isOnEdge(getCurveMidpoint(part), candidate));
    return { slope: null, overhang: 0, isCurved: false, ...eave, ...part };
  });
}

function isOnEdge(point: Point2, { start, end }: Curve): boolean {
  return getSegmentDistance(point, start, end) < FACE_TOLERANCE_MM;
}

function getEdgeDirection({ start, end }: Curve): Point2 {
  return getDirection2(start, end);
}
