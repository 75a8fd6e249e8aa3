import { getFamilyType } from '#features/model/domain';
import type { CurtainWall, Id, RecordReader } from '#features/model/domain';
import { getCurveLength, getCurvePoint, POINT_TOLERANCE_MM } from '#shared/domain/geometry';
import type { Bounds2, Point2 } from '#shared/domain/geometry';
import { getBaseLineCurve } from '../baseLine';
import { countGaps } from '../structure/countGaps';
import { readProfile, type Profile } from '../structure/profile/readProfile';
import { getExtentHeight } from '../verticalExtent';
import { createCurtainWallError } from './curtainWallErrors';

/** `u` runs along the base line and `v` upward. A line of the `u` axis is therefore vertical. */
export type GridAxis = keyof CurtainWall['gridEdits'];

export type GridPosition = Readonly<Record<GridAxis, number>>;

/** The ascending offsets of the grid lines of each axis, including both borders. */
export type CurtainGrid = Readonly<Record<GridAxis, readonly number[]>>;

const MINIMUM_PANEL_SIZE_MM = 25;
const MAXIMUM_CELL_COUNT = 1000;

export function getCurtainWallSize(wall: CurtainWall, records: RecordReader): GridPosition {
  return { u: getCurveLength(getBaseLineCurve(wall)), v: getExtentHeight(wall, records) };
}

export function readMullionProfiles(
  wall: CurtainWall,
  records: RecordReader,
): Record<'interior' | 'border', Profile> {
  return {
    interior: readProfile(getFamilyType(records, wall.mullionTypeId), records),
    border: readProfile(getFamilyType(records, wall.borderMullionTypeId), records),
  };
}

/** Returns the smallest distance between two grid lines that leaves room for a panel. */
export function getMinimumCellSize(wall: CurtainWall, records: RecordReader): number {
  const { interior, border } = readMullionProfiles(wall, records);
  return 2 * Math.max(interior.width, border.width) + MINIMUM_PANEL_SIZE_MM;
}

export function validateCellCount(wall: CurtainWall, { u, v }: GridPosition): void {
  const cellCount = countGaps(u, wall.gridU) * countGaps(v, wall.gridV);
  if (cellCount > MAXIMUM_CELL_COUNT) {
    throw createCurtainWallError(
      'tooManyCells',
      `cellCount must be at most ${MAXIMUM_CELL_COUNT}, received ${cellCount}`,
      { maximum: MAXIMUM_CELL_COUNT },
    );
  }
}

export function getCurtainGrid(wall: CurtainWall, records: RecordReader): CurtainGrid {
  const size = getCurtainWallSize(wall, records);
  // A file, or an edit that is not validated yet, can describe millions of cells.
  validateCellCount(wall, size);
  const minimum = getMinimumCellSize(wall, records) - POINT_TOLERANCE_MM;
  return {
    u: listGridOffsets(size.u, wall.gridU, wall.gridEdits.u, minimum),
    v: listGridOffsets(size.v, wall.gridV, wall.gridEdits.v, minimum),
  };
}

/** Where a change of size brings two lines too close, an added line displaces a regular one. */
function listGridOffsets(
  size: number,
  maximumSpacing: number,
  edits: CurtainWall['gridEdits'][GridAxis],
  minimumSpacing: number,
): number[] {
  const cellCount = countGaps(size, maximumSpacing);
  const spacing = size / cellCount;
  const removedIndices = edits.removedOffsets.map(offset => Math.round(offset / spacing));
  const regularOffsets = Array.from(
    { length: cellCount },
    (_value, index) => index * spacing,
  ).filter((_offset, index) => !removedIndices.includes(index));
  const offsets = [0, size];
  for (const offset of [...edits.addedOffsets, ...regularOffsets]) {
    if (
      offset > 0 &&
      offset < size &&
      offsets.every(other => Math.abs(other - offset) >= minimumSpacing)
    ) {
      offsets.push(offset);
    }
  }
  return offsets.sort((a, b) => a - b);
}

/** Returns the index of the interval of `offsets` that contains `offset`, or -1. */
export function findCellIndex(offsets: readonly number[], offset: number): number {
  return offset < 0 ? -1 : offsets.slice(1).findIndex(end => offset <= end);
}

export function getCellKey(grid: CurtainGrid, { u, v }: GridPosition): string {
  return `${findCellIndex(grid.u, u)},${findCellIndex(grid.v, v)}`;
}

/** Of two overrides that a removed line has brought into one cell, the newer one applies. */
export function createPanelLookup(
  wall: CurtainWall,
  grid: CurtainGrid,
): (position: GridPosition) => Id {
  const typeIdsByCell = new Map(
    wall.panelOverrides.map(override => [getCellKey(grid, override), override.panelTypeId]),
  );
  return position => typeIdsByCell.get(getCellKey(grid, position)) ?? wall.panelTypeId;
}

/** Returns the positions in plan of the vertical lines. The wall is straight between them. */
export function listGridPoints(wall: CurtainWall, records: RecordReader): Point2[] {
  const curve = getBaseLineCurve(wall);
  return getCurtainGrid(wall, records).u.map(offset => getCurvePoint(curve, offset));
}

/** Returns the cells of the block that two positions span, with u as x and v as y. */
export function listCells(grid: CurtainGrid, start: GridPosition, end: GridPosition): Bounds2[] {
  const listIntervals = (axis: GridAxis): number[][] => {
    const indices = [start, end].map(position => findCellIndex(grid[axis], position[axis]));
    const offsets = grid[axis].slice(Math.min(...indices), Math.max(...indices) + 2);
    return offsets.slice(1).map((offset, index) => [offsets[index], offset]);
  };
  return listIntervals('u').flatMap(([minX, maxX]) =>
    listIntervals('v').map(([minY, maxY]) => ({ minX, minY, maxX, maxY })),
  );
}
