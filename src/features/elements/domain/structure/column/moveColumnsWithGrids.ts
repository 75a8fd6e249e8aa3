import { getLatestPhaseId } from '#features/model/domain';
import type { Column, Grid, Id, ModelReader, Transaction } from '#features/model/domain';
import {
  calculateBounds2,
  dot2,
  expandBounds2,
  findNearestIntersection,
  getCurvePoint,
  INFINITE_BOUNDS,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  projectOntoCurve,
  subtract2,
  type Point2,
} from '#shared/domain/geometry';
import { isPointOnLine } from '../isPointOnLine';
import { moveSupportedBeams } from './moveSupportedBeams';

/** The columns on edited grids stay on them, unless they are pinned or from another phase. */
export function moveColumnsWithGrids(
  originals: readonly Grid[],
  transaction: Transaction,
  editedIds: ReadonlySet<Id>,
): void {
  const { model } = transaction;
  const phaseId = model.scope.phaseId ?? getLatestPhaseId(model);
  const previousGrids = originals.concat(
    model.listRecords('grids').filter(({ id }) => !editedIds.has(id)),
  );
  const moves = Array.from(new Set(originals.flatMap(grid => listColumnsOnGrid(model, grid))))
    .filter(
      column => !editedIds.has(column.id) && !column.pinned && column.phaseCreatedId === phaseId,
    )
    .map(column => ({ column, point: getFollowingPoint(model, column.point, previousGrids) }))
    .filter(({ column, point }) => !isSamePoint2(column.point, point))
    // The leading column goes first, so that none arrives under the beams of one that has yet to move.
    .sort((a, b) => getLead(b.column.point, b.point) - getLead(a.column.point, a.point));
  for (const { column, point } of moves) {
    transaction.putRecord('elements', { ...column, point });
    moveSupportedBeams(column, transaction, editedIds);
  }
}

function listColumnsOnGrid(model: ModelReader, grid: Grid): Column[] {
  const area = expandBounds2(calculateBounds2([grid.start, grid.end]), JOIN_TOLERANCE_MM);
  return model
    .searchAllScopes({ ...INFINITE_BOUNDS, ...area }, ['column'])
    .filter(column => isPointOnLine(column.point, grid));
}

function getFollowingPoint(
  model: ModelReader,
  point: Point2,
  previousGrids: readonly Grid[],
): Point2 {
  const [grid, ...otherGrids] = previousGrids
    .filter(previous => isPointOnLine(point, previous))
    .map(({ id }) => model.getRecord('grids', id));
  const [intersection] = otherGrids.flatMap(
    other => findNearestIntersection(grid, other, point) ?? [],
  );
  return intersection ?? getCurvePoint(grid, projectOntoCurve(grid, point).distanceAlong);
}

/** Grows with the position of `start` in the direction of its move to `end`. */
function getLead(start: Point2, end: Point2): number {
  return dot2(start, subtract2(end, start));
}
