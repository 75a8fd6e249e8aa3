import type { ScanArc, ScanItem } from '#shared/application/ports';
import { calculateBulge, clamp, convertToRadians, createRegion } from '#shared/domain/geometry';
import type { Curve, Point2, Ring } from '#shared/domain/geometry';
import { MM_PER_METRE } from '#shared/domain/units';
import { SAME_FACE_TOLERANCE_MM } from '../scanTolerances';

/** A wall cannot be a full circle. */
const MAXIMUM_SWEEP_ANGLE = convertToRadians(350);
/** A flatter arc, of about 2°, is straight. */
const MINIMUM_BULGE = 0.01;

type Coordinates = readonly number[];

/** Seen from above, the scanner's z axis points down the page. */
export function projectWorldPoint([x, , z]: Coordinates): Point2 {
  return { x: x * MM_PER_METRE, y: -z * MM_PER_METRE };
}

function projectLocalPoint({ transform }: ScanItem, [x, y, z]: Coordinates): Point2 {
  return projectWorldPoint(
    [0, 1, 2].map(
      row =>
        transform[row] * x + transform[4 + row] * y + transform[8 + row] * z + transform[12 + row],
    ),
  );
}

export function getItemCurve(item: ScanItem): Curve {
  const halfWidth = item.dimensions.w / 2;
  const localPoints = item.arc ? listArcPoints(item.arc, halfWidth) : listChordPoints(halfWidth, 0);
  const [start, middle, end] = localPoints.map(point => projectLocalPoint(item, point));
  const bulge = calculateBulge(start, middle, end);
  return Math.abs(bulge) > MINIMUM_BULGE ? { start, end, bulge } : { start, end };
}

function listChordPoints(halfWidth: number, middleZ: number): Coordinates[] {
  return [
    [-halfWidth, 0, 0],
    [0, 0, middleZ],
    [halfWidth, 0, 0],
  ];
}

/**
 * Returns the start, middle and end. The direction of RoomPlan's angles is not documented, so they
 * count only if the width and the centre leave the arc undetermined.
 */
function listArcPoints(arc: ScanArc, halfWidth: number): Coordinates[] {
  const { centre, radius, startAngle, endAngle } = arc;
  const sweepAngle = clamp(endAngle - startAngle, -MAXIMUM_SWEEP_ANGLE, MAXIMUM_SWEEP_ANGLE);
  const rise = radius * (1 - Math.cos(sweepAngle / 2));
  if (!centre) {
    return listChordPoints(halfWidth, Math.sin(startAngle + sweepAngle / 2) > 0 ? rise : -rise);
  }
  const [centreX, centreZ] = centre;
  const tolerance = SAME_FACE_TOLERANCE_MM / MM_PER_METRE;
  const isWidthChord = [-halfWidth, halfWidth].every(
    x => Math.abs(Math.hypot(x - centreX, centreZ) - radius) < tolerance,
  );
  if (isWidthChord && Math.abs(centreZ) > tolerance) {
    return listChordPoints(halfWidth, -Math.sign(centreZ) * (radius - Math.abs(centreZ)));
  }
  const points = [0, 0.5, 1]
    .map(ratio => startAngle + ratio * sweepAngle)
    .map(angle => [centreX + radius * Math.cos(angle), 0, centreZ + radius * Math.sin(angle)]);
  return points[0][0] <= points[2][0] ? points : points.reverse();
}

export function getFloorOutline(item: ScanItem): Ring {
  const { corners = [] } = item;
  const { w, h, d } = item.dimensions;
  // Either the local y or the local z axis is vertical, and the projection drops it.
  const rectangle = [
    [-w / 2, -h / 2, -d / 2],
    [w / 2, -h / 2, -d / 2],
    [w / 2, h / 2, d / 2],
    [-w / 2, h / 2, d / 2],
  ];
  const localPoints = corners.length >= 3 ? corners : rectangle;
  return createRegion(localPoints.map(point => projectLocalPoint(item, point)))[0];
}
