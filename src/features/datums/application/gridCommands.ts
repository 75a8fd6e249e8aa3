import type { Command, Grid, Id, ModelReader } from '#features/model/domain';
import { calculateModelBounds } from '#features/views/domain';
import { addScaled2, expandBounds2, WORLD_FRAME, type Curve } from '#shared/domain/geometry';
import { getUnitSystem } from '#shared/domain/units';
import {
  createGridName,
  getGridNormal,
  getGridPosition,
  isVerticalLine,
  listGrids,
  listGridSequence,
} from '../domain';

const DEFAULT_SPACING_MM = { metric: 5000, imperial: 4876.8 };
const FIRST_GRID_OVERHANG_MM = 2000;

type GridInput = Pick<Grid, 'start' | 'end'> & Partial<Pick<Grid, 'bubbles'>>;

export function createGrid({ start, end, bubbles = 'topLeft' }: GridInput): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const id = createId();
    const name = createGridName(model, { start, end });
    putRecord('grids', { id, name, start, end, bubbles, pinned: false });
    return id;
  };
}

/** Adds a parallel copy one bay beyond the outermost grid of its sequence. */
export function copyGrid(gridId: Id): Command<Id> {
  return transaction => {
    const grid = transaction.model.getRecord('grids', gridId);
    const distance = calculateNextPosition(transaction.model, grid) - getGridPosition(grid);
    const [start, end] = [grid.start, grid.end].map(point =>
      addScaled2(point, getGridNormal(grid), distance),
    );
    return createGrid({ ...grid, start, end })(transaction);
  };
}

/** Continues the vertical or horizontal grids. The first one passes through the origin. */
export function appendGrid({ isVertical }: { isVertical: boolean }): Command<Id> {
  return transaction => {
    const { model } = transaction;
    const lastGrid = listGrids(model)
      .filter(grid => isVerticalLine(grid) === isVertical)
      .pop();
    const command = lastGrid
      ? copyGrid(lastGrid.id)
      : createGrid(createFirstLine(model, isVertical));
    return command(transaction);
  };
}

function createFirstLine(model: ModelReader, isVertical: boolean): Curve {
  const { minX, minY, maxX, maxY } = expandBounds2(
    calculateModelBounds(model, WORLD_FRAME),
    FIRST_GRID_OVERHANG_MM,
  );
  return isVertical
    ? { start: { x: 0, y: minY }, end: { x: 0, y: maxY } }
    : { start: { x: minX, y: 0 }, end: { x: maxX, y: 0 } };
}

/** Repeats the last bay of the sequence, in its direction. */
function calculateNextPosition(model: ModelReader, grid: Grid): number {
  const positions = listGridSequence(model, grid).map(getGridPosition).reverse();
  const [lastPosition, previousPosition = lastPosition] = positions;
  const defaultSpacing = DEFAULT_SPACING_MM[getUnitSystem(model.getProject().units)];
  const spacing = lastPosition - previousPosition || defaultSpacing;
  return (spacing > 0 ? Math.max(...positions) : Math.min(...positions)) + spacing;
}
