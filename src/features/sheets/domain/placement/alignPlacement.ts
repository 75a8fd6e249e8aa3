import { findMinimumBy } from '#shared/domain/collections';
import { getBoundsCentre2, type Bounds2, type Point2, type Vector2 } from '#shared/domain/geometry';
import type { PlacementLayout } from './PlacementLayout';

/** Lengths are in paper mm. */
interface AlignmentOptions {
  readonly others: readonly PlacementLayout[];
  readonly area: Bounds2;
  readonly tolerance: number;
}

export interface Alignment {
  readonly offset: Vector2;
  /** Lines across the area, through the aligned features. */
  readonly guides: readonly Point2[][];
}

type FeaturePair = readonly [moving: Point2, target: Point2];

/** Adjusts the move by `offset` so that, on each axis, the nearest pair of features lines up. */
export function alignPlacement(
  layout: PlacementLayout,
  offset: Vector2,
  { others, area, tolerance }: AlignmentOptions,
): Alignment {
  const centrePair: FeaturePair = [getBoundsCentre2(layout.contentBounds), getBoundsCentre2(area)];
  const edgePairs = [...others.flatMap(other => listEdgePairs(layout, other)), centrePair];
  // At one scale, equal origins line up the building itself: its grids and its levels.
  const originPairs = others
    .filter(other => other.placement.scale === layout.placement.scale)
    .map((other): FeaturePair => [layout.placement.origin, other.placement.origin]);

  function findNearestPair(
    pairs: readonly FeaturePair[],
    axis: 'x' | 'y',
  ): FeaturePair | undefined {
    const getGap = ([moving, target]: FeaturePair): number =>
      Math.abs(moving[axis] + offset[axis] - target[axis]);
    const nearbyPairs = pairs.filter(pair => getGap(pair) <= tolerance);
    return findMinimumBy(nearbyPairs, getGap);
  }

  const xPair = findNearestPair(originPairs, 'x') ?? findNearestPair(edgePairs, 'x');
  const yPair = findNearestPair(originPairs, 'y') ?? findNearestPair(edgePairs, 'y');
  return {
    offset: {
      x: xPair ? xPair[1].x - xPair[0].x : offset.x,
      y: yPair ? yPair[1].y - yPair[0].y : offset.y,
    },
    guides: [
      ...(xPair ? [[area.minY, area.maxY].map(y => ({ x: xPair[1].x, y }))] : []),
      ...(yPair ? [[area.minX, area.maxX].map(x => ({ x, y: yPair[1].y }))] : []),
    ],
  };
}

function listEdgePairs(moving: PlacementLayout, target: PlacementLayout): FeaturePair[] {
  const targetPoints = listEdgePoints(target.contentBounds);
  return listEdgePoints(moving.contentBounds).map((point, index) => [point, targetPoints[index]]);
}

function listEdgePoints(bounds: Bounds2): Point2[] {
  const { minX, minY, maxX, maxY } = bounds;
  return [{ x: minX, y: minY }, getBoundsCentre2(bounds), { x: maxX, y: maxY }];
}
