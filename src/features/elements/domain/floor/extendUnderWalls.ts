import type {
  Column,
  CurtainWall,
  Id,
  ModelReader,
  RoomSeparator,
  Wall,
} from '#features/model/domain';
import { getMaximumBy, groupBy } from '#shared/domain/collections';
import {
  findArc,
  fitLoopToRing,
  getDistance2,
  getRegionArea,
  offsetCurve,
  projectOntoCurve,
  uniteRegions,
  weldRegions,
} from '#shared/domain/geometry';
import type { Curve, PathVertex } from '#shared/domain/geometry';
import { getBaseLineCurve } from '../baseLine';
import type { Enclosure } from '../enclosure/findEnclosure';
import { isSliver } from '../enclosure/isSliver';
import type { TraceStep } from '../enclosure/traceBoundary';
import { getWallLayout } from '../wall';
import { createStrip, listStripRegions } from './floorStrips';
import { getFloorEdgeOffset } from './getFloorEdgeOffset';

/** An edge that crosses its wall more steeply than this sine belongs to the wall's end. */
const MAXIMUM_FACE_SINE = 0.2;

/** Closes the slivers that `listStripRegions` omits. */
const WELD_OFFSET_MM = 1.5;

/** A narrower hole is a gap between strips under a junction, not the space of another room. */
const MINIMUM_HOLE_WIDTH_MM = 200;

/** A straight part of an enclosure's outline along a wall's face or a separator. */
interface EnclosureFace extends Curve {
  readonly element: Wall | RoomSeparator | CurtainWall | Column;
}

/** Returns the boundary of a floor that fills an enclosure. See `getFloorEdgeOffset` for its edges. */
export function extendUnderWalls(
  model: ModelReader,
  levelId: Id,
  { traces }: Enclosure,
): PathVertex[][] {
  const faceLoops = traces.map(trace => listFaces(model, trace));
  const offsets = new Map<Id, number>();
  groupBy(faceLoops.flat(), face => face.element).forEach((faces, element) => {
    if (element.category === 'wall') {
      const layout = getWallLayout(element, model);
      offsets.set(element.id, getFloorEdgeOffset(model, levelId, layout, faces));
    }
  });
  const getLimit = (face: EnclosureFace): Curve =>
    offsetCurve(getGuideCurve(face), offsets.get(face.element.id) ?? 0);
  const stripLoops = faceLoops.map(faces => faces.map(face => createStrip(face, getLimit(face))));
  const circles = stripLoops.flat().flatMap(strip => findArc(strip.limit) ?? []);
  const space = traces.map(trace => trace.map(step => step.point));
  const regions = uniteRegions([space, ...stripLoops.flatMap(listStripRegions)]);
  // Any smaller region is the tip of a corner that its neighbours cut off.
  const [outline, ...holes] = getMaximumBy(weldRegions(regions, WELD_OFFSET_MM), getRegionArea);
  const openings = holes.filter(hole => !isSliver(hole, MINIMUM_HOLE_WIDTH_MM));
  return [outline, ...openings].map(ring => fitLoopToRing(ring, circles));
}

/** A floor ends at the very face of a column, and at each straight bay of a curtain wall. */
function getGuideCurve({ start, end, element }: EnclosureFace): Curve {
  return element.category === 'column' || element.category === 'curtainWall'
    ? { start, end }
    : getBaseLineCurve(element);
}

function listFaces(model: ModelReader, trace: readonly TraceStep[]): EnclosureFace[] {
  return trace
    .map(({ point, edge }, index) => ({
      start: point,
      end: trace[(index + 1) % trace.length].point,
      element: model.getRecord('elements', edge.boundary.id) as EnclosureFace['element'],
    }))
    .filter(({ start, end, element }) => {
      const curve = getGuideCurve({ start, end, element });
      const offsetChange =
        projectOntoCurve(curve, end).leftOffset - projectOntoCurve(curve, start).leftOffset;
      return Math.abs(offsetChange) < MAXIMUM_FACE_SINE * getDistance2(start, end);
    });
}
