import { transformRecords } from '#features/editor/application';
import {
  createBulkCommand,
  getLevelElevation,
  listLevels,
  runCommandInSteps,
  type Command,
  type Id,
} from '#features/model/domain';
import { createTranslation, scale2 } from '#shared/domain/geometry';
import {
  createDatumError,
  getGridNormal,
  getGridPosition,
  isVerticalLine,
  listGrids,
} from '../domain';

/** Moves all higher levels, so that their storeys keep their heights. */
export function setStoreyHeight({ levelId, height }: { levelId: Id; height: number }): Command {
  return createBulkCommand(function* (transaction) {
    validateSpacing(height);
    const elevation = getLevelElevation(transaction.model, levelId);
    const higherLevels = listLevels(transaction.model).filter(level => level.elevation > elevation);
    if (higherLevels.length === 0) {
      return;
    }
    const command = transformRecords(
      higherLevels.map(level => level.id),
      {
        plan: createTranslation({ x: 0, y: 0 }),
        offsetZ: elevation + height - higherLevels[0].elevation,
      },
    );
    yield* runCommandInSteps(command, transaction);
  });
}

/** Sets the distance from the previous grid. The following grids move too, and keep their bays. */
export function setGridSpacing({ gridId, spacing }: { gridId: Id; spacing: number }): Command {
  return createBulkCommand(function* (transaction) {
    validateSpacing(spacing);
    const grid = transaction.model.getRecord('grids', gridId);
    const grids = listGrids(transaction.model).filter(
      other => isVerticalLine(other) === isVerticalLine(grid),
    );
    const index = grids.indexOf(grid);
    if (index === 0) {
      return;
    }
    const signedSpacing = getGridPosition(grid) - getGridPosition(grids[index - 1]);
    const distance = (signedSpacing < 0 ? -spacing : spacing) - signedSpacing;
    const command = transformRecords(
      grids.slice(index).map(other => other.id),
      { plan: createTranslation(scale2(getGridNormal(grid), distance)), offsetZ: 0 },
    );
    yield* runCommandInSteps(command, transaction);
  });
}

function validateSpacing(spacing: number): void {
  if (spacing <= 0) {
    throw createDatumError(
      'spacingNotPositive',
      `spacing must be greater than 0, received ${spacing}`,
    );
  }
}
