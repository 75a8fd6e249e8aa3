import {
  expandBounds2,
  hasBoundsOverlap2,
  mergeBounds2,
  POINT_TOLERANCE_MM,
  type Bounds2,
} from '#shared/domain/geometry';
import type { Cell } from './cell';

interface CellGroup {
  readonly cells: readonly Cell[];
  readonly bounds: Bounds2;
}

/** Divides `cells` so that cells of different groups do not touch. It compares only bounds. */
export function groupNearCells(cells: readonly Cell[]): CellGroup[] {
  let groups: CellGroup[] = [];
  for (const cell of cells) {
    const reach = expandBounds2(cell.bounds, POINT_TOLERANCE_MM);
    const distantGroups: CellGroup[] = [];
    let nearGroup: CellGroup = { cells: [cell], bounds: cell.bounds };
    for (const group of groups) {
      if (hasBoundsOverlap2(group.bounds, reach)) {
        nearGroup = mergeGroups(group, nearGroup);
      } else {
        distantGroups.push(group);
      }
    }
    distantGroups.push(nearGroup);
    groups = distantGroups;
  }
  return groups;
}

function mergeGroups(a: CellGroup, b: CellGroup): CellGroup {
  return { cells: a.cells.concat(b.cells), bounds: mergeBounds2(a.bounds, b.bounds) };
}
