import {
  getDistance2,
  intersectExtendedCurves,
  offsetCurve,
  offsetPlane,
  POINT_TOLERANCE_MM,
  uniteRegions,
} from '#shared/domain/geometry';
import type { Point2 } from '#shared/domain/geometry';
import type { RoofFace } from '../RoofFace';
import { findOutlineFaces, getEaveZ, getRiseRatio } from './buildFootprintFaces';
import type { EaveEdge, EaveOutline } from './getEaveOutline';

/** In offsets. Edges that are within 3° of collinear meet farther away, and get a step instead. */
const MAXIMUM_CORNER_RATIO = 20;

/**
 * Returns the planes of the underside, with the regions in which they meet when each is moved by
 * `distance` along its normal. The regions reach beyond the eaves.
 */
export function buildOffsetFaces(outline: EaveOutline, distance: number): RoofFace[] | undefined {
  const getRise = (eave: EaveEdge): number => distance * Math.hypot(1, getRiseRatio(eave));
  const slopedEaves = outline.loops.flat().filter(eave => eave.slope !== null);
  const minimumRise = Math.min(...slopedEaves.map(getRise));
  // A steeper plane rises more, so it is level with the other eaves farther out.
  const loops = outline.loops.map(loop =>
    widenLoop(loop, eave =>
      eave.slope === null ? 0 : (getRise(eave) - minimumRise) / getRiseRatio(eave),
    ),
  );
  const regions = uniteRegions([loops.map(loop => loop.map(eave => eave.start))]);
  return findOutlineFaces({ loops, regions }, getEaveZ(outline) + minimumRise)?.map(face => ({
    ...face,
    plane: offsetPlane(face.plane, -distance),
  }));
}

function widenLoop(loop: readonly EaveEdge[], getOffset: (eave: EaveEdge) => number): EaveEdge[] {
  const moveEave = (eave: EaveEdge): EaveEdge => ({
    ...eave,
    ...offsetCurve(eave, -getOffset(eave)),
  });

  function findCorner(incoming: EaveEdge, outgoing: EaveEdge): Point2 | undefined {
    if (getDistance2(moveEave(incoming).end, moveEave(outgoing).start) < POINT_TOLERANCE_MM) {
      return moveEave(outgoing).start;
    }
    const reach = MAXIMUM_CORNER_RATIO * Math.max(getOffset(incoming), getOffset(outgoing));
    return intersectExtendedCurves(moveEave(incoming), moveEave(outgoing)).find(
      point => getDistance2(point, outgoing.start) <= reach,
    );
  }

  return loop.flatMap((eave, index) => {
    const next = loop[(index + 1) % loop.length];
    const moved = moveEave(eave);
    const start = findCorner(loop[(index + loop.length - 1) % loop.length], eave) ?? moved.start;
    const end = findCorner(eave, next);
    const step = { ...eave, slope: null, start: moved.end, end: moveEave(next).start };
    return end ? [{ ...eave, start, end }] : [{ ...moved, start }, step];
  });
}
