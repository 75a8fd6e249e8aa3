import type { Point2, Vector2 } from '#shared/domain/geometry';
import type { NavigationStep } from './GestureEffect';
import type { MovementSample, TrackedPointer } from './GestureState';

// A worklet can call only worklets that are declared before it, which excludes the shared geometry.

const MAXIMUM_TAP_DISTANCE = 10;
const MINIMUM_PINCH_RADIUS = 5;
const VELOCITY_WINDOW_MS = 100;

export const WHEEL_DELTA_PER_DOUBLING = 400;

function getCentroid(positions: readonly Point2[]): Point2 {
  'worklet';
  return {
    x: positions.reduce((sum, { x }) => sum + x, 0) / positions.length,
    y: positions.reduce((sum, { y }) => sum + y, 0) / positions.length,
  };
}

function getPinchRadius(positions: readonly Point2[]): number {
  'worklet';
  const centroid = getCentroid(positions);
  const distances = positions.map(({ x, y }) => Math.hypot(x - centroid.x, y - centroid.y));
  const meanDistance = distances.reduce((sum, distance) => sum + distance, 0) / positions.length;
  return Math.max(MINIMUM_PINCH_RADIUS, meanDistance);
}

export function hasExceededTapDistance({ startPosition, position }: TrackedPointer): boolean {
  'worklet';
  const distance = Math.hypot(position.x - startPosition.x, position.y - startPosition.y);
  return distance > MAXIMUM_TAP_DISTANCE;
}

export function createNavigationStep(
  source: NavigationStep['source'],
  previousPositions: readonly Point2[],
  positions: readonly Point2[],
): NavigationStep {
  'worklet';
  const previousFocus = getCentroid(previousPositions);
  const focus = getCentroid(positions);
  return {
    source,
    focus,
    translation: { x: focus.x - previousFocus.x, y: focus.y - previousFocus.y },
    scale: getPinchRadius(positions) / getPinchRadius(previousPositions),
  };
}

export function createWheelStep(focus: Point2, deltaY: number): NavigationStep {
  'worklet';
  const scale = Math.pow(2, -deltaY / WHEEL_DELTA_PER_DOUBLING);
  return { source: 'pan', focus, translation: { x: 0, y: 0 }, scale };
}

export function selectRecentMovements(
  samples: readonly MovementSample[],
  timeMs: number,
): MovementSample[] {
  'worklet';
  return samples.filter(sample => timeMs - sample.timeMs < VELOCITY_WINDOW_MS);
}

/** Returns screen points per second. Pointers that rested before `timeMs` have no velocity. */
export function calculateVelocity(samples: readonly MovementSample[], timeMs: number): Vector2 {
  'worklet';
  const translations = selectRecentMovements(samples, timeMs).map(sample => sample.translation);
  const windowsPerSecond = 1000 / VELOCITY_WINDOW_MS;
  return {
    x: translations.reduce((sum, { x }) => sum + x, 0) * windowsPerSecond,
    y: translations.reduce((sum, { y }) => sum + y, 0) * windowsPerSecond,
  };
}
