import { sumValues } from '#shared/domain/collections';
import {
  calculateBounds2,
  getBoundsCentre2,
  getDistance2,
  roundToStep,
  type Curve,
  type Point2,
} from '#shared/domain/geometry';

/** As a fraction of the radius. The corners of a square exceed its mean radius by 0.23. */
const MAXIMUM_RADIUS_ERROR = 0.14;

/** Returns two clockwise semicircles, or undefined if the closed `samples` are not round. */
export function fitCircle(samples: readonly Point2[], lengthStep: number): Curve[] | undefined {
  const centre = getBoundsCentre2(calculateBounds2(samples));
  const distances = samples.map(sample => getDistance2(sample, centre));
  const meanRadius = sumValues(distances) / distances.length;
  if (distances.some(distance => Math.abs(distance / meanRadius - 1) > MAXIMUM_RADIUS_ERROR)) {
    return undefined;
  }
  const [x, y, radius] = [centre.x, centre.y, meanRadius].map(value =>
    roundToStep(value, lengthStep),
  );
  const left = { x: x - radius, y };
  const right = { x: x + radius, y };
  return [
    { start: left, end: right, bulge: -1 },
    { start: right, end: left, bulge: -1 },
  ];
}
