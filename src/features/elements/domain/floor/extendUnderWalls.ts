import type { Id, ModelReader, RoomSeparator, Wall } from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';
import {
  createRegion,
  findArc,
  fitLoopToRing,
  getCurvePoint,
  getDistance2,
  intersectExtendedCurves,
  offsetCurve,
  projectOntoCurve,
  weldRegions,
} from '#shared/domain/geometry';
import type { Curve, PathVertex, Point2, Region } from '#shared/domain/geometry';
import { getBaseLineCurve } from '../baseLine';
import type { Enclosure } from '../enclosure/findEnclosure';
import { isSliver } from '../enclosure/isSliver';
import type { TraceStep } from '../enclosure/traceBoundary';
import { getWallLayout } from '../wall';
import { getFloorEdgeOffset } from './getFloorEdgeOffset';

/** A corner longer than this multiple of the floor's depth under its walls is bevelled. */
const MITRE_LIMIT = 10;

/** An edge that crosses its wall more steeply than this sine belongs to the wall's end. */
const MAXIMUM_FACE_SINE = 0.2;

/** A straight part of an enclosure's outline along a wall's face or a separator. */
interface Face extends Curve {
  readonly element: Wall | RoomSeparator;
}

/** The area between a face and the curve at which the floor ends. */
interface Strip {
  readonly face: Face;
  readonly limit: Curve;
  readonly outerStart: Point2;
  readonly outerEnd: Point2;
}

/** Returns the boundary of a floor that fills `enclosure`. See `getFloorEdgeOffset` for its edges. */
export function extendUnderWalls(
  model: ModelReader,
  levelId: Id,
  { traces }: Enclosure,
): PathVertex[][] {
  const faceLoops = traces.map(trace => listFaces(model, trace));
  const offsets = new Map<Id, number>();
  groupBy(faceLoops.flat(), face => face.element).forEach((faces, element) => {
    if (element.category === 'wall') {
      offsets.set(
        element.id,
        getFloorEdgeOffset(model, levelId, getWallLayout(element, model), faces),
      );
    }
  });
  const stripLoops = faceLoops.map(faces =>
    faces.map(face => createStrip(face, offsets.get(face.element.id) ?? 0)),
  );
  const circles = stripLoops.flat().flatMap(strip => findArc(strip.limit) ?? []);
  const space = traces.map(trace => trace.map(step => step.point));
  return weldRegions([space, ...stripLoops.flatMap(listStripRegions)])
    .flat()
    .filter(ring => !isSliver(ring))
    .map(ring => fitLoopToRing(ring, circles));
}

function listFaces(model: ModelReader, trace: readonly TraceStep[]): Face[] {
  return trace
    .map(({ point, edge }, index) => ({
      start: point,
      end: trace[(index + 1) % trace.length].point,
      element: model.getRecord('elements', edge.boundary.id) as Face['element'],
    }))
    .filter(({ start, end, element }) => {
      const curve = getBaseLineCurve(element);
      const offsetChange =
        projectOntoCurve(curve, end).leftOffset - projectOntoCurve(curve, start).leftOffset;
      return Math.abs(offsetChange) < MAXIMUM_FACE_SINE * getDistance2(start, end);
    });
}

function createStrip(face: Face, offset: number): Strip {
  const limit = offsetCurve(getBaseLineCurve(face.element), offset);
  const [outerStart, outerEnd] = [face.start, face.end].map(point =>
    getCurvePoint(limit, projectOntoCurve(limit, point).distanceAlong),
  );
  return { face, limit, outerStart, outerEnd };
}

/** Returns each strip, and the corner between it and the next. */
function listStripRegions(strips: readonly Strip[]): Region[] {
  return strips.flatMap((strip, index) => {
    const { face, outerStart, outerEnd } = strip;
    const next = strips[(index + 1) % strips.length];
    const corner = [
      face.end,
      outerEnd,
      ...listMitrePoints(strip, next),
      next.outerStart,
      next.face.start,
    ];
    return [[face.start, outerStart, outerEnd, face.end], corner]
      .filter(ring => !isSliver(ring))
      .map(ring => createRegion(ring));
  });
}

/** Returns the point where the limits of two strips meet, or none for a bevel. */
function listMitrePoints(strip: Strip, next: Strip): Point2[] {
  const corner = strip.face.end;
  const depth = Math.max(
    getDistance2(corner, strip.outerEnd),
    getDistance2(next.face.start, next.outerStart),
  );
  return intersectExtendedCurves(strip.limit, next.limit)
    .filter(point => getDistance2(corner, point) <= MITRE_LIMIT * depth)
    .sort((a, b) => getDistance2(corner, a) - getDistance2(corner, b))
    .slice(0, 1);
}
