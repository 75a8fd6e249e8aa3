import { createDocument, listLevels, RecordReader } from '#features/model/domain';
import type { Document, Grid, Id, Level, PlanView, View } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import { getMinimumBy } from '#shared/domain/collections';
import {
  getDistance2,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  roundLength,
} from '#shared/domain/geometry';
import { createUniqueName } from '#shared/domain/naming';
import type { ImportOutcome } from './createImportReport';
import type { SourceGridAxis, SourceModel } from './SourceModel';

const MINIMUM_GRID_LENGTH_MM = 100;

/** Returns the levels from the lowest to the highest, by the id of their storey. */
export function createStoreyLevels(
  { storeys }: SourceModel,
  createId: () => Id,
): Map<number, Level> {
  const levels = new Map<number, Level>();
  for (const { id, name, elevation } of [...storeys].sort((a, b) => a.elevation - b.elevation)) {
    levels.set(id, {
      id: createId(),
      name: createUniqueName(name.trim() || String(levels.size + 1), Array.from(levels.values())),
      elevation: roundLength(elevation),
      order: levels.size,
      pinned: false,
    });
  }
  return levels;
}

export function getGroundLevel(levels: readonly Level[]): Level {
  return getMinimumBy(levels, level => Math.abs(level.elevation));
}

/** Replaces the levels of a template, and gives each new one a copy of the first level's plans. */
export function replaceLevels(
  template: Document,
  levels: readonly Level[],
  createId: () => Id,
): Document {
  if (levels.length === 0) {
    return template;
  }
  const records = new RecordReader(template);
  const [firstLevel] = listLevels(records);
  const plans = records.listRecords('views').filter(isPlanView);
  const views: View[] = records.listRecords('views').filter(view => !isPlanView(view));
  for (const plan of plans.filter(isOverheadPlan)) {
    const level =
      plan.levelId === firstLevel.id ? getGroundLevel(levels) : levels[levels.length - 1];
    const depth = plan.viewRange.bottom + records.getRecord('levels', plan.levelId).elevation;
    const bottom = roundLength(depth + levels[0].elevation - level.elevation);
    views.push({ ...plan, levelId: level.id, viewRange: { ...plan.viewRange, bottom } });
  }
  for (const plan of plans.filter(
    view => view.levelId === firstLevel.id && !isOverheadPlan(view),
  )) {
    for (const level of levels) {
      const name = createUniqueName(plan.name.split(firstLevel.name).join(level.name), views);
      views.push({ ...plan, id: createId(), name, levelId: level.id });
    }
  }
  return createDocument(
    [
      ...levels.map(record => ({ table: 'levels' as const, record })),
      ...views.map(record => ({ table: 'views' as const, record })),
    ],
    { ...template, levels: template.levels.clear(), views: template.views.clear() },
  );
}

/** The roof plan and the site plan are the only plans of a template that hide rooms. */
function isOverheadPlan(plan: PlanView): boolean {
  return plan.hiddenCategories.includes('room');
}

export function getGridOutcome(axis: SourceGridAxis): ImportOutcome {
  return isStraightAxis(axis)
    ? { ifcClass: 'IfcGridAxis', outcome: 'editable', reason: null }
    : {
        ifcClass: 'IfcGridAxis',
        outcome: 'unread',
        reason: axis.isDistant ? 'tooDistant' : 'unsupportedShape',
      };
}

function isStraightAxis(axis: SourceGridAxis): axis is Required<SourceGridAxis> {
  const { curve } = axis;
  return !!curve && !curve.bulge && getDistance2(curve.start, curve.end) >= MINIMUM_GRID_LENGTH_MM;
}

/** Files repeat their grid on each storey. Each axis becomes one grid line. */
export function createGrids({ gridAxes }: SourceModel, createId: () => Id): Grid[] {
  const grids: Grid[] = [];
  for (const axis of gridAxes.filter(isStraightAxis)) {
    const [start, end] = [axis.curve.start, axis.curve.end].map(({ x, y }) => ({
      x: roundLength(x),
      y: roundLength(y),
    }));
    const isRepeated = grids.some(
      grid =>
        isSamePoint2(grid.start, start, JOIN_TOLERANCE_MM) &&
        isSamePoint2(grid.end, end, JOIN_TOLERANCE_MM),
    );
    if (!isRepeated) {
      const name = createUniqueName(axis.name.trim() || String(grids.length + 1), grids);
      grids.push({ id: createId(), name, start, end, bubbles: 'topLeft', pinned: false });
    }
  }
  return grids;
}
