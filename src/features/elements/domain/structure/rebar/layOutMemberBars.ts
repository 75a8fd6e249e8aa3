import {
  calculateBounds2,
  clamp,
  getLoopCurves,
  interpolate2,
  listRadialDirections,
  scale2,
} from '#shared/domain/geometry';
import type { Bounds2, Point2, Point3 } from '#shared/domain/geometry';
import { countGaps } from '../countGaps';
import { createRectangularShape, createRoundShape } from '../profile/profileShapes';
import type { ProfileShape } from '../profile/profileShapes';
import { createStructureError } from '../structureErrors';
import type { BarRow, ConcreteBody } from './ConcreteBody';
import {
  createCoverError,
  distributeBars,
  getMinimumSpacing,
  validateBarSpacing,
} from './distributeBars';
import type { BarSet } from './distributeBars';

/** The fewest bars that hold a round cage. */
const MINIMUM_ROUND_COUNT = 4;

/** Returns the extent along x of each piece of a member that is long enough for `endInset`. */
function listSegmentBounds(body: ConcreteBody, endInset: number): Bounds2[] {
  return body.regions
    .map(([ring]) => calculateBounds2(ring))
    .map(bounds => ({ ...bounds, minX: bounds.minX + endInset, maxX: bounds.maxX - endInset }))
    .filter(({ minX, maxX }) => minX < maxX);
}

/** Returns the outline, through the centres of the bars, of the cage in the cross section. */
function getCageShape(set: BarSet, body: ConcreteBody, { minY, maxY }: Bounds2): ProfileShape {
  const width = maxY - minY - 2 * set.inset;
  const depth = body.thickness - 2 * set.inset;
  if (Math.min(width, depth) < getMinimumSpacing(set)) {
    throw createCoverError(set);
  }
  return body.isRound ? createRoundShape(width) : createRectangularShape(width, depth);
}

function convertSectionPoint(body: ConcreteBody, point: Point2, x: number): Point3 {
  return { x, y: point.x, z: point.y + body.thickness / 2 };
}

export function layOutStirrups(set: BarSet, body: ConcreteBody): BarRow[] {
  return listSegmentBounds(body, set.inset).map(segmentBounds => {
    const [ring] = getCageShape(set, body, segmentBounds).region;
    return distributeBars(set, segmentBounds.minX, segmentBounds.maxX).map(x => ({
      points: ring.map(point => convertSectionPoint(body, point, x)),
      isClosed: true,
    }));
  });
}

export function layOutPerimeterBars(set: BarSet, body: ConcreteBody): BarRow[] {
  return listSegmentBounds(body, set.cover).map(segmentBounds => {
    const cage = getCageShape(set, body, segmentBounds);
    const points = cage.isRound
      ? distributeOnCircle(set, cage.width)
      : distributeOnRectangle(set, cage);
    return points.map(point => ({
      points: [segmentBounds.minX, segmentBounds.maxX].map(x =>
        convertSectionPoint(body, point, x),
      ),
      isClosed: false,
    }));
  });
}

function distributeOnCircle(set: BarSet, diameter: number): Point2[] {
  const count =
    set.distribution === 'count'
      ? set.count
      : Math.max(MINIMUM_ROUND_COUNT, countGaps(Math.PI * diameter, set.spacing));
  validateBarSpacing(set, diameter * Math.sin(Math.PI / Math.max(2, count)));
  return listRadialDirections(count).map(direction => scale2(direction, diameter / 2));
}

/** Each corner has a bar, and opposite sides have equally many. */
function distributeOnRectangle(set: BarSet, { region, width, depth }: ProfileShape): Point2[] {
  const gapCounts =
    set.distribution === 'count'
      ? divideCount(set.count, width / (width + depth))
      : [width, depth].map(length => countGaps(length, set.spacing));
  validateBarSpacing(set, Math.min(width / gapCounts[0], depth / gapCounts[1]));
  return getLoopCurves(region[0]).flatMap(({ start, end }, sideIndex) => {
    const gapCount = gapCounts[sideIndex % 2];
    return Array.from({ length: gapCount }, (_value, index) =>
      interpolate2(start, end, index / gapCount),
    );
  });
}

/** Returns the number of gaps along the width and along the depth. */
function divideCount(count: number, widthFraction: number): number[] {
  if (count < 4 || count % 2 !== 0) {
    throw createStructureError(
      'perimeterCountInvalid',
      `count must be even and at least 4, received ${count}`,
    );
  }
  const widthGapCount = clamp(Math.round((count / 2) * widthFraction), 1, count / 2 - 1);
  return [widthGapCount, count / 2 - widthGapCount];
}
