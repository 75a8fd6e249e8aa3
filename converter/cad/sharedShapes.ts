import type { CadColour } from '#features/underlays/domain/cad';
import { UNIT_SCALE } from '#features/underlays/domain/flatten';
import type { InsertShape, SourceColour, SourceShape } from '#features/underlays/domain/flatten';
import {
  calculateBounds2,
  getBoundsCorners,
  getVectorAngle,
  transformPoints,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Point2, Point3, Ring, Transform2, Vector3 } from '#shared/domain/geometry';
import { hasFlag } from './hasFlag';

export const UNSUPPORTED_SHAPE: SourceShape = { kind: 'skipped', reason: 'unsupported' };

export const ATTRIBUTE_FLAGS = { invisible: 1, constant: 2 };
export const TEXT_FLAGS = { backward: 2, upsideDown: 4 };
export const FROZEN_LAYER_FLAG = 1;
export const EXTERNAL_BLOCK_FLAG = 4;
export const CLOSED_MULTILINE_FLAG = 2;

/** Inserts the anonymous block that has the graphics of a dimension or a table. */
export function createGraphicsInsert(
  blockName: string,
  position: Point3,
  direction: Vector3 = WORLD_FRAME.xAxis,
): InsertShape {
  const rotation = getVectorAngle(direction);
  return {
    kind: 'insert',
    blockName,
    position,
    normal: WORLD_FRAME.zAxis,
    rotation,
    scale: UNIT_SCALE,
  };
}

/** Bit n of `invisibleEdgeFlags` hides the edge that starts at corner n. */
export function createFace(corners: readonly Point3[], invisibleEdgeFlags: number): SourceShape {
  const face = corners.map(
    (_, index) => (index + 1) * (hasFlag(invisibleEdgeFlags, 2 ** index) ? -1 : 1),
  );
  return { kind: 'faces', vertices: corners, faces: [face] };
}

/** Returns the boundary of a spatial filter in block coordinates. Two points span a rectangle. */
export function createClipBoundary(
  points: readonly Point2[],
  toBlock: Transform2,
): Ring | undefined {
  const ring = points.length === 2 ? getBoundsCorners(calculateBounds2(points)) : points;
  return ring.length > 2 ? transformPoints(toBlock, ring) : undefined;
}

/** A layer has no layer or block to inherit from. */
export function resolveLayerColour(colour: SourceColour): CadColour {
  return colour === 'byLayer' || colour === 'byBlock' ? 'ink' : colour;
}
