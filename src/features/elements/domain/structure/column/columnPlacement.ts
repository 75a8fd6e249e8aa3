import type { Column, Grid, ModelReader } from '#features/model/domain';
import {
  calculateBounds2,
  extrudeBounds,
  intersectCurves,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
} from '#shared/domain/geometry';
import type { Point2 } from '#shared/domain/geometry';
import { getVerticalExtent } from '../../verticalExtent';

/** Tells whether another column has the centre of `column` and shares a part of its height. */
export function isColumnPositionOccupied(model: ModelReader, column: Column): boolean {
  const { baseElevation, topElevation } = getVerticalExtent(column, model);
  const bounds = extrudeBounds(
    calculateBounds2([column.point]),
    baseElevation + JOIN_TOLERANCE_MM,
    topElevation - JOIN_TOLERANCE_MM,
  );
  return model
    .searchElements(bounds, ['column'])
    .some(other => isSamePoint2(other.point, column.point, JOIN_TOLERANCE_MM));
}

export function listGridIntersections(grids: readonly Grid[]): Point2[] {
  return grids.flatMap((grid, index) =>
    grids.slice(index + 1).flatMap(other => intersectCurves(grid, other)),
  );
}
