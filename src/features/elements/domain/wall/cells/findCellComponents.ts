import type { Point2 } from '#shared/domain/geometry';
import type { Cell } from './cell';
import type { Loop } from './loops';
import { hasSpanOverlap, subtractSpan, type Span } from './span';
import { weldCells } from './weldCells';

export interface CellSide {
  readonly startIndex: number;
  readonly endIndex: number;
  /** The spans of the cell that no adjacent cell covers. */
  exposedSpans: readonly Span[];
}

export interface LinkedCell {
  readonly cell: Cell;
  readonly loop: Loop;
  readonly sides: CellSide[];
  readonly neighbours: LinkedCell[];
}

/** Cells that are connected through their sides. Their vertex indices refer to `points`. */
interface CellComponent {
  readonly points: readonly Point2[];
  readonly cells: readonly LinkedCell[];
}

export function findCellComponents(cells: readonly Cell[]): CellComponent[] {
  const { points, loops } = weldCells(cells);
  const unvisitedCells = new Set(linkCells(cells, loops, points.length));
  const components: CellComponent[] = [];
  unvisitedCells.forEach(firstCell => {
    unvisitedCells.delete(firstCell);
    const members = [firstCell];
    for (let index = 0; index < members.length; index++) {
      members.push(...members[index].neighbours.filter(cell => unvisitedCells.delete(cell)));
    }
    components.push({ points, cells: members });
  });
  return components;
}

function linkCells(
  cells: readonly Cell[],
  loops: readonly Loop[],
  pointCount: number,
): LinkedCell[] {
  const unmatchedSides = new Map<number, { owner: LinkedCell; side: CellSide }>();
  return cells.map((cell, cellIndex) => {
    const loop = loops[cellIndex];
    const owner: LinkedCell = { cell, loop, sides: [], neighbours: [] };
    loop.forEach((startIndex, position) => {
      const endIndex = loop[(position + 1) % loop.length];
      const side = { startIndex, endIndex, exposedSpans: cell.spans };
      owner.sides.push(side);
      const oppositeKey = endIndex * pointCount + startIndex;
      const opposite = unmatchedSides.get(oppositeKey);
      if (!opposite) {
        unmatchedSides.set(startIndex * pointCount + endIndex, { owner, side });
        return;
      }
      unmatchedSides.delete(oppositeKey);
      const oppositeSpans = opposite.owner.cell.spans;
      side.exposedSpans = oppositeSpans.reduce(subtractSpan, cell.spans);
      opposite.side.exposedSpans = cell.spans.reduce(subtractSpan, oppositeSpans);
      if (cell.spans.some(span => oppositeSpans.some(other => hasSpanOverlap(span, other)))) {
        owner.neighbours.push(opposite.owner);
        opposite.owner.neighbours.push(owner);
      }
    });
    return owner;
  });
}
