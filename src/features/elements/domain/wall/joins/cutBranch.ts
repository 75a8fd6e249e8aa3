import {
  cross2,
  dot2,
  getDirection2,
  getLeftNormal,
  JOIN_TOLERANCE_MM,
} from '#shared/domain/geometry';
import { orientHalfPlane, type HalfPlane } from '../cells';
import {
  getDepth,
  getFacingSide,
  getJoinType,
  isBetweenEnds,
  isNearlyParallel,
  type Arm,
} from './arm';
import { compareWallPositions, compareWalls } from './compareWalls';
import { intersectOffsets } from './intersectOffsets';
import { createSquareCut, createStopCuts, type LayerCut, type Stop } from './layerCut';
import { getLayerProfile } from './layerProfile';
import { compareDirectionProducts } from './rankEnds';

/**
 * Returns the cuts of an end that runs into `hostArms`, as the stem of a T does. `cornerArms` are
 * those that a corner extends. An end that would stop against nothing stays square.
 */
export function cutBranch(
  end: Arm,
  hostArms: readonly Arm[],
  cornerArms: readonly Arm[],
): LayerCut[] {
  const adjacentArms = findAdjacentArms(end, hostArms);
  const isEnclosed = adjacentArms.length === 2 || cornerArms.includes(adjacentArms[0]);
  const isSupported = (stop: Stop | undefined): stop is Stop =>
    stop !== undefined &&
    (isEnclosed || stop.corners.every(corner => isBetweenEnds(stop.arm.shape, corner)));
  const cuts: LayerCut[] = [];
  for (let layerIndex = 0; layerIndex < end.shape.layout.layers.length; layerIndex++) {
    const stops = adjacentArms.map(arm => findStop(end, layerIndex, arm));
    if (stops.length === 0 || !stops.every(isSupported)) {
      return [createSquareCut(end)];
    }
    const isOneWall = stops[0].arm.shape === stops[stops.length - 1].arm.shape;
    cuts.push(
      ...(isOneWall
        ? createStopCuts(end, layerIndex, stops[0])
        : cutBetweenStops(end, layerIndex, stops[0], stops[1])),
    );
  }
  return cuts;
}

/** Returns the nearest arm on the left of `end` and the nearest on its right, if they exist. */
function findAdjacentArms(end: Arm, hostArms: readonly Arm[]): Arm[] {
  const crossingArms = hostArms
    .filter(arm => !isNearlyParallel(end, arm))
    .sort(
      (a, b) =>
        compareDirectionProducts(
          dot2(end.direction, b.direction),
          dot2(end.direction, a.direction),
        ) ||
        compareWalls(a.shape, b.shape) ||
        compareWallPositions(a.shape, b.shape),
    );
  return [1, -1].flatMap(
    side => crossingArms.find(arm => side * cross2(end.direction, arm.direction) > 0) ?? [],
  );
}

/** A layer passes through layers of lower priority and stops at an equal or higher one. */
function findStop(end: Arm, layerIndex: number, arm: Arm): Stop | undefined {
  const { layerIndices, offsets } = getLayerProfile(arm.shape, getFacingSide(arm, end));
  const isButted =
    getJoinType(end) === 'butt' || end.shape.wall.phaseCreatedId !== arm.shape.wall.phaseCreatedId;
  const priority = isButted ? -Infinity : end.shape.priorities[layerIndex];
  const passedCount = layerIndices.findIndex(index => arm.shape.priorities[index] >= priority);
  const offset = offsets[passedCount < 0 ? layerIndices.length : passedCount];

  const layer = end.shape.layout.layers[layerIndex];
  const leftCorner = intersectOffsets(end, layer.leftOffset, arm, offset);
  const rightCorner = intersectOffsets(end, layer.rightOffset, arm, offset);
  if (!leftCorner || !rightCorner) {
    return undefined;
  }
  const depth = Math.max(getDepth(arm, leftCorner), getDepth(arm, rightCorner));
  return depth <= arm.length + JOIN_TOLERANCE_MM
    ? { arm, offset, corners: [leftCorner, rightCorner] }
    : undefined;
}

/** Each stop applies on its own side of the bisector of the two arms. */
function cutBetweenStops(end: Arm, layerIndex: number, left: Stop, right: Stop): LayerCut[] {
  const apex = isNearlyParallel(left.arm, right.arm)
    ? undefined
    : intersectOffsets(left.arm, left.offset, right.arm, right.offset);
  const leftSide: HalfPlane = {
    origin: apex ?? end.point,
    direction: getLeftNormal(getDirection2(left.arm.direction, right.arm.direction)),
  };
  const restrictCuts = (stop: Stop, side: HalfPlane): LayerCut[] =>
    createStopCuts(end, layerIndex, stop).map(cut => ({
      ...cut,
      halfPlanes: cut.halfPlanes.concat(side),
    }));
  return restrictCuts(left, leftSide).concat(restrictCuts(right, orientHalfPlane(leftSide, -1)));
}
