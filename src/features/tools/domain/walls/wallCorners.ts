import { getElementDefinition, getWallLayout, type WallLayout } from '#features/elements/domain';
import { getElement, type Id, type ModelReader } from '#features/model/domain';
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

/** Where a face of a neighbour meets a face of the wall. */
interface FaceCrossing {
  readonly neighbourId: Id;
  readonly side: WallSide;
  readonly distanceAlong: number;
  /** True if the neighbour stands out from this face, so that they form an inner corner. */
  readonly isInnerCorner: boolean;
}

/** Distances along the base line. */
export interface CornerPair {
  readonly before: number;
  readonly after: number;
}

/** Returns the corners of the face on both sides of `position`, as a tape measure would find them. */
export function findAdjacentCorners(
  model: ModelReader,
  { wall, layout, side, distanceAlong }: WallPosition,
  ignoredWallIds: readonly Id[] = [],
): CornerPair {
  const crossings = model
    .derive(listFaceCrossings, wall.id)
    .filter(crossing => crossing.side === side && !ignoredWallIds.includes(crossing.neighbourId));
  const distances = crossings.map(crossing => crossing.distanceAlong);
  const innerCorners = crossings
    .filter(crossing => crossing.isInnerCorner)
    .map(crossing => crossing.distanceAlong);
  return {
    before: Math.max(
      Math.min(0, ...distances),
      ...innerCorners.filter(corner => corner <= distanceAlong),
    ),
    after: Math.min(
      Math.max(layout.length, ...distances),
      ...innerCorners.filter(corner => corner > distanceAlong),
    ),
  };
}

function listFaceCrossings(model: ModelReader, wallId: Id): FaceCrossing[] {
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
    .flatMap(neighbour => intersectFaces(layout, getWallLayout(neighbour, model), neighbour.id));
}

function intersectFaces(
  layout: WallLayout,
  neighbour: WallLayout,
  neighbourId: Id,
): FaceCrossing[] {
  // The faces of joined walls meet beyond the ends of their base lines.
  const margin = layout.thickness + neighbour.thickness;
  const neighbourFaces = SIDES.map(side =>
    offsetCurve(neighbour.curve, getFaceOffset(neighbour, side)),
  );
  return SIDES.flatMap(side =>
    neighbourFaces
      .flatMap(face =>
        intersectExtendedCurves(offsetCurve(layout.curve, getFaceOffset(layout, side)), face),
      )
      .filter(point => isAlongside(layout, point, margin) && isAlongside(neighbour, point, margin))
      .map(point => ({
        neighbourId,
        side,
        distanceAlong: projectOntoCurve(layout.curve, point).distanceAlong,
        isInnerCorner: isStandingOut(neighbour, layout, side),
      })),
  );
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
