import { getElementDefinition, getWallLayout, readFillingType } from '#features/elements/domain';
import {
  getElement,
  getLevelElevation,
  type Door,
  type ModelReader,
  type Wall,
} from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import {
  calculateBounds2,
  extrudeBounds,
  getCurvePoint,
  type Bounds2,
  type Curve,
} from '#shared/domain/geometry';
import type { AnnotationContext } from '../AnnotationContext';
import { findShownElement } from '../references/findShownElement';
import { MAXIMUM_LEAF_WIDTH_MM } from './placeTag';
import type { TaggedElement } from './tagAnchor';

/** An oblique or curved wall is approximated by the bounds of pieces of this length. */
const WALL_PIECE_LENGTH_MM = 500;

/** Returns the bounds of what the tag of `taggedElement` should not cover in a plan. */
export function listTagObstacles(
  context: AnnotationContext,
  taggedElement: TaggedElement,
  searchBounds: Bounds2,
): Bounds2[] {
  const { model, view } = context;
  if (!isPlanView(view)) {
    return [];
  }
  const cutElevation = getLevelElevation(model, view.levelId) + view.viewRange.cut;
  return model
    .searchElements(extrudeBounds(searchBounds, cutElevation, cutElevation), [
      'wall',
      'door',
      'stair',
      'column',
    ])
    .filter(({ id }) => id !== taggedElement.id && findShownElement(context, id))
    .flatMap(element => {
      switch (element.category) {
        case 'wall':
          return listWallBounds(model, element);
        case 'door':
          return findSwingBounds(model, element) ?? [];
        default:
          return getElementDefinition(element.category).getBounds(element, model);
      }
    });
}

function listWallBounds(model: ModelReader, wall: Wall): Bounds2[] {
  const { curve, length, leftOffset, rightOffset } = getWallLayout(wall, model);
  const pieceCount = Math.ceil(length / WALL_PIECE_LENGTH_MM);
  const pieceLength = length / pieceCount;
  return Array.from({ length: pieceCount }, (_value, index) =>
    getBandBounds(
      curve,
      [index * pieceLength, (index + 1) * pieceLength],
      [leftOffset, rightOffset],
    ),
  );
}

function findSwingBounds(model: ModelReader, door: Door): Bounds2 | undefined {
  if (readFillingType(model, door.typeId).style.operation) {
    return undefined;
  }
  const { offsetAlong, width } = door;
  const { curve, leftOffset, rightOffset } = getWallLayout(
    getElement(model, 'wall', door.hostWallId),
    model,
  );
  const leafWidth = width > MAXIMUM_LEAF_WIDTH_MM ? width / 2 : width;
  return getBandBounds(
    curve,
    [offsetAlong - width / 2, offsetAlong + width / 2],
    door.isFacingFlipped
      ? [rightOffset, rightOffset - leafWidth]
      : [leftOffset, leftOffset + leafWidth],
  );
}

function getBandBounds(
  curve: Curve,
  distances: readonly number[],
  leftOffsets: readonly number[],
): Bounds2 {
  return calculateBounds2(
    distances.flatMap(distance =>
      leftOffsets.map(offset => getCurvePoint(curve, distance, offset)),
    ),
  );
}
