import { Handle, IFC4, IFCGRID, IFCGRIDPLACEMENT, IFCLOCALPLACEMENT, IFCPRODUCT } from 'web-ifc';
import { findMinimumBy, sumBy } from '#shared/domain/collections';
import {
  getCurveDistance,
  getDirection2,
  getNearestTangent,
  intersectExtendedCurves,
  offsetCurve,
  reverseCurve,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Curve, Point2, Vector2 } from '#shared/domain/geometry';
import { FileUnits } from '../FileUnits';
import { readCurve } from '../readCurve';
import type { StepEntity, StepFile } from '../StepFile';
import { replaceEntities } from './replaceEntities';
import { createDirection, createPoint, findDirection } from './vectorEntities';

interface GridIntersection {
  /** In mm, relative to the grid. */
  readonly point: Point2;
  /** Of the first axis. */
  readonly tangent: Vector2;
}

/** web-ifc puts a grid placement at the origin, so it becomes a placement relative to its grid. */
export function convertGridPlacements(file: StepFile): void {
  const unitFactor = new FileUnits(file).lengthFactor;
  replaceEntities(file, {
    typeCodes: [IFCGRIDPLACEMENT],
    referrerTypeCodes: [IFCPRODUCT, IFCLOCALPLACEMENT],
    createReplacement: placement => createLocalPlacement(placement, unitFactor),
  });
}

function createLocalPlacement(
  placement: StepEntity,
  unitFactor: number,
): IFC4.IfcLocalPlacement | undefined {
  const location = placement.findEntity('PlacementLocation');
  const origin = location && findIntersection(location, unitFactor);
  const grid = location && findGrid(location);
  if (!origin || !grid) {
    return undefined;
  }
  // The reference is either a second intersection or a direction.
  const reference = placement.findEntity('PlacementRefDirection');
  const target = reference && findIntersection(reference, unitFactor);
  const referenceDirection = target
    ? getDirection2(origin.point, target.point)
    : findDirection(placement, 'PlacementRefDirection');
  const xAxis = reference ? referenceDirection : origin.tangent;
  if (!xAxis) {
    return undefined;
  }
  const z = location.listNumbers('OffsetDistances')[2] ?? 0;
  const gridPlacement = grid.findEntity('ObjectPlacement');
  return new IFC4.IfcLocalPlacement(
    gridPlacement ? new Handle(gridPlacement.id) : null,
    new IFC4.IfcAxis2Placement3D(
      createPoint([origin.point.x / unitFactor, origin.point.y / unitFactor, z]),
      createDirection([0, 0, 1]),
      createDirection([xAxis.x, xAxis.y, 0]),
    ),
  );
}

function findGrid(location: StepEntity): StepEntity | undefined {
  const [axisId] = location.listIds('IntersectingAxes');
  return location.file
    .listEntities(IFCGRID)
    .find(grid => ['UAxes', 'VAxes', 'WAxes'].some(name => grid.listIds(name).includes(axisId)));
}

function findIntersection(location: StepEntity, unitFactor: number): GridIntersection | undefined {
  const curves = listOffsetAxes(location, unitFactor);
  const points = curves.length === 2 ? intersectExtendedCurves(curves[0], curves[1]) : [];
  const point = findMinimumBy(points, candidate =>
    sumBy(curves, curve => getCurveDistance(curve, candidate)),
  );
  return point && { point, tangent: getNearestTangent(curves[0], point) };
}

/** Omits an axis that is neither one line segment nor one arc. */
function listOffsetAxes(location: StepEntity, unitFactor: number): Curve[] {
  const offsets = location.listNumbers('OffsetDistances');
  return location.listEntities('IntersectingAxes').flatMap((axis, index) => {
    const curve = readCurve(axis.findEntity('AxisCurve'), WORLD_FRAME, unitFactor);
    const isReversed = axis.listValues('SameSense')[0] === false;
    const leftOffset = (offsets[index] ?? 0) * unitFactor;
    return curve ? [offsetCurve(isReversed ? reverseCurve(curve) : curve, leftOffset)] : [];
  });
}
