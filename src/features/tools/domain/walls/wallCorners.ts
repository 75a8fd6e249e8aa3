import { getElementDefinition, getWallLayout, type WallLayout } from '#features/elements/domain';
import { getElement, type Id, type ModelReader } from '#features/model/domain';
import { findMinimumBy } from '#shared/domain/collections';
import {
  expandBounds2,
  extrudeBounds,
  getCurvePoint,
  intersectExtendedCurves,
  JOIN_TOLERANCE_MM,
  offsetCurve,
  projectOntoCurve,
  type Point2,
} from '#shared/domain/geometry';
import { getFaceOffset, type WallPosition, type WallSide } from './wallPositions';

const SIDES: readonly WallSide[] = [1, -1];

/** The interval of a face of the wall that lies between the two faces of a neighbour. */
interface FaceContact {
  readonly neighbourId: Id;
  readonly side: WallSide;
  readonly start: number;
  readonly end: number;
  /** True if the neighbour stands out from this face, so that they form an inner corner. */
  readonly isStandingOut: boolean;
}

/** Distances along the base line. */
export interface CornerPair {
  readonly before: number;
  readonly after: number;
}

/** Returns the ends of each part of a face between the walls that stand on it, in order. */
export function listCornerPairs(
  model: ModelReader,
  { wall, layout, side }: Omit<WallPosition, 'distanceAlong'>,
  ignoredWallIds: readonly Id[] = [],
): CornerPair[] {
  const contacts = model
    .derive(listFaceContacts, wall.id)
    .filter(contact => contact.side === side && !ignoredWallIds.includes(contact.neighbourId));
  const pairs: CornerPair[] = [];
  let before = Math.min(0, ...contacts.map(contact => contact.start));
  for (const { start, end } of contacts.filter(contact => contact.isStandingOut)) {
    pairs.push({ before, after: start });
    before = Math.max(before, end);
  }
  pairs.push({ before, after: Math.max(layout.length, ...contacts.map(contact => contact.end)) });
  return pairs.filter(pair => pair.after - pair.before > JOIN_TOLERANCE_MM);
}

/** Returns the corners on both sides of `position`, as a tape measure would find them. */
export function findAdjacentCorners(
  model: ModelReader,
  position: WallPosition,
  ignoredWallIds?: readonly Id[],
): CornerPair {
  const { distanceAlong, layout } = position;
  const getGap = ({ before, after }: CornerPair): number =>
    Math.max(before - distanceAlong, distanceAlong - after);
  const closestPair = findMinimumBy(listCornerPairs(model, position, ignoredWallIds), getGap);
  return closestPair ?? { before: 0, after: layout.length };
}

function listFaceContacts(model: ModelReader, wallId: Id): FaceContact[] {
  const wall = getElement(model, 'wall', wallId);
  const layout = getWallLayout(wall, model);
  const area = expandBounds2(
    getElementDefinition('wall').getBounds(wall, model),
    JOIN_TOLERANCE_MM,
  );
  // The walls above and below only touch this one.
  return model
    .searchElements(extrudeBounds(area, layout.baseElevation + 1, layout.topElevation - 1), [
      'wall',
    ])
    .filter(neighbour => neighbour !== wall)
    .flatMap(neighbour => intersectFaces(layout, getWallLayout(neighbour, model), neighbour.id))
    .sort((a, b) => a.start - b.start);
}

function intersectFaces(layout: WallLayout, neighbour: WallLayout, neighbourId: Id): FaceContact[] {
  // The faces of joined walls meet beyond the ends of their base lines.
  const margin = layout.thickness + neighbour.thickness;
  const neighbourFaces = SIDES.map(side =>
    offsetCurve(neighbour.curve, getFaceOffset(neighbour, side)),
  );
  return SIDES.flatMap(side => {
    const face = offsetCurve(layout.curve, getFaceOffset(layout, side));
    const distances = neighbourFaces
      .flatMap(neighbourFace => intersectExtendedCurves(face, neighbourFace))
      .filter(point => isAlongside(layout, point, margin) && isAlongside(neighbour, point, margin))
      .map(point => projectOntoCurve(layout.curve, point).distanceAlong)
      .sort((a, b) => a - b);
    // An arc can meet the face twice, with two crossings each time.
    return [distances.slice(0, 2), distances.slice(2)]
      .filter(pair => pair.length > 0)
      .map(([start, end = start]) => ({
        neighbourId,
        side,
        start,
        end,
        isStandingOut: isStandingOut(neighbour, layout, side),
      }));
  });
}

function isAlongside({ curve, length }: WallLayout, point: Point2, margin: number): boolean {
  const { distanceAlong } = projectOntoCurve(curve, point);
  return distanceAlong >= -margin && distanceAlong <= length + margin;
}

function isStandingOut(neighbour: WallLayout, layout: WallLayout, side: WallSide): boolean {
  return [0, 0.5, 1].some(ratio => {
    const { leftOffset } = projectOntoCurve(
      layout.curve,
      getCurvePoint(neighbour.curve, ratio * neighbour.length),
    );
    return side * (leftOffset - getFaceOffset(layout, side)) > JOIN_TOLERANCE_MM;
  });
}
