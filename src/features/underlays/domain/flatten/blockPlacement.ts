import { convertToWorldVector, scale3, type Vector3 } from '#shared/domain/geometry';
import type { SourceBlock } from './CadSource';
import type { InsertShape } from './SourceShape';
import { composeTransforms, createPlacement, getObjectFrame, type Transform3 } from './transforms';

const SINGLE_COPY = { columnCount: 1, rowCount: 1, spacing: { x: 0, y: 0 } };

/** Returns the map from the coordinates of `block` to those of the owner of `insert`. */
export function getBlockPlacement(insert: InsertShape, block: SourceBlock): Transform3 {
  return composeTransforms(
    getObjectFrame(insert.normal),
    createPlacement(insert.position, insert.rotation, insert.scale),
    createPlacement(scale3(block.basePoint, -1)),
  );
}

export function countCopies({ array = SINGLE_COPY }: InsertShape): number {
  return array.columnCount * array.rowCount;
}

/** The spacing of an array is rotated with the reference, but not scaled. */
export function listCopyOffsets(insert: InsertShape): Vector3[] {
  const { normal, position, rotation, array: { columnCount, spacing } = SINGLE_COPY } = insert;
  const frame = composeTransforms(getObjectFrame(normal), createPlacement(position, rotation));
  return Array.from({ length: countCopies(insert) }, (_, index) =>
    convertToWorldVector(frame, {
      x: (index % columnCount) * spacing.x,
      y: Math.floor(index / columnCount) * spacing.y,
      z: 0,
    }),
  );
}
