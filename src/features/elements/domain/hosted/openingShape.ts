import { getFamilyType, getLevelElevation } from '#features/model/domain';
import type { HostedElement, OpeningShape, RecordReader } from '#features/model/domain';
import { createUnitVector, FULL_TURN, getBoundsCorners } from '#shared/domain/geometry';
import type { Bounds2, Point2, Ring } from '#shared/domain/geometry';

/** Steps of 7.5°, which stay within about 1 mm of a circle of 1 m. */
const ELLIPSE_SEGMENT_COUNT = 48;

/** Undefined for a rectangle. The points of an imported shape run along the host's base line. */
export function findOpeningShape(
  element: HostedElement,
  records: RecordReader,
): OpeningShape | undefined {
  if (element.category === 'opening') {
    return element.shape;
  }
  const { familyId } = getFamilyType(records, element.typeId);
  const shape = records.getRecord('families', familyId).hostFit?.shape;
  return shape && element.isHandFlipped ? mirrorShape(shape) : shape;
}

/** Exchanges the jambs. The points stay counterclockwise. */
export function mirrorShape(points: Ring): Point2[] {
  return points.map(({ x, y }) => ({ x: 1 - x, y })).reverse();
}

/** x is the distance along the host's base line, and y the elevation. */
export function getElevationBounds(element: HostedElement, records: RecordReader): Bounds2 {
  const { offsetAlong, width, height, levelId, sillHeight } = element;
  const minY = getLevelElevation(records, levelId) + sillHeight;
  return {
    minX: offsetAlong - width / 2,
    maxX: offsetAlong + width / 2,
    minY,
    maxY: minY + height,
  };
}

/** Returns the hole, counterclockwise, in the coordinates of `getElevationBounds`. */
export function getElevationRing(element: HostedElement, records: RecordReader): Ring {
  const { width, height } = element;
  const bounds = getElevationBounds(element, records);
  const shape = findOpeningShape(element, records);
  return shape
    ? listUnitPoints(shape, width / height).map(({ x, y }) => ({
        x: bounds.minX + x * width,
        y: bounds.minY + y * height,
      }))
    : getBoundsCorners(bounds);
}

/** An arch is a semicircle, or half an ellipse if the opening is too low for that. */
function listUnitPoints(shape: OpeningShape, aspectRatio: number): Ring {
  if (shape === 'round') {
    return listEllipsePoints(0.5, ELLIPSE_SEGMENT_COUNT);
  }
  if (shape === 'arched') {
    const rise = Math.min(1, aspectRatio / 2);
    const arch = listEllipsePoints(rise, ELLIPSE_SEGMENT_COUNT / 2 + 1);
    return rise < 1 ? [...arch, { x: 0, y: 0 }, { x: 1, y: 0 }] : arch;
  }
  return shape;
}

/** The ellipse touches the sides and the top of the unit square, and starts at x = 1. */
function listEllipsePoints(verticalRadius: number, pointCount: number): Point2[] {
  return Array.from({ length: pointCount }, (_, index) => {
    const { x, y } = createUnitVector((FULL_TURN * index) / ELLIPSE_SEGMENT_COUNT);
    return { x: (1 + x) / 2, y: 1 + (y - 1) * verticalRadius };
  });
}
