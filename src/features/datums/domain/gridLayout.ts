import type { Grid, RecordReader } from '#features/model/domain';
import {
  cross2,
  dot2,
  getDirection2,
  getLeftNormal,
  PARALLEL_TOLERANCE,
  scale2,
} from '#shared/domain/geometry';
import type { Curve, Vector2 } from '#shared/domain/geometry';
import { compareSequentialNames, createSequentialName } from '#shared/domain/naming';

/** The sine of 30°. Grids that differ by less, such as those of a fan, continue one sequence. */
const SEQUENCE_MAXIMUM_SINE = 0.5;

/** A line at 45° counts as vertical. */
export function isVerticalLine({ start, end }: Curve): boolean {
  const { x, y } = getDirection2(start, end);
  return Math.abs(y) > Math.abs(x) - PARALLEL_TOLERANCE;
}

/** Returns the unit normal that points right for a vertical grid, and up for a horizontal one. */
export function getGridNormal(line: Curve): Vector2 {
  const normal = getLeftNormal(getDirection2(line.start, line.end));
  return scale2(normal, Math.sign(isVerticalLine(line) ? normal.x : normal.y));
}

/** Returns the signed distance from the project's origin: x if vertical, and y if horizontal. */
export function getGridPosition(line: Curve): number {
  return dot2(getGridNormal(line), line.start);
}

/** Sorted by name, the vertical grids first. */
export function listGrids(records: RecordReader): Grid[] {
  return records
    .listRecords('grids')
    .sort(
      (a, b) =>
        Number(isVerticalLine(b)) - Number(isVerticalLine(a)) ||
        compareSequentialNames(a.name, b.name),
    );
}

/** Returns the grids that run roughly in the direction of `line`. */
export function listGridSequence(records: RecordReader, line: Curve): Grid[] {
  const direction = getDirection2(line.start, line.end);
  return listGrids(records).filter(
    ({ start, end }) =>
      Math.abs(cross2(direction, getDirection2(start, end))) < SEQUENCE_MAXIMUM_SINE,
  );
}

/**
 * Continues the sequence of the line's direction. A new sequence has letters if it is vertical and
 * numbers if it is horizontal, unless the existing grids all have that kind of name.
 */
export function createGridName(records: RecordReader, line: Curve): string {
  const grids = records.listRecords('grids');
  // An intermediate grid such as "B.1" does not continue the sequence.
  const lastGrid = listGridSequence(records, line)
    .filter(({ name }) => !/[.']/.test(name))
    .pop();
  if (lastGrid) {
    return createSequentialName(lastGrid.name, grids);
  }
  const hasNumbers = grids.some(({ name }) => /\d$/.test(name));
  const hasLetters = grids.some(({ name }) => /\D$/.test(name));
  const shouldUseLetters = hasNumbers === hasLetters ? isVerticalLine(line) : hasNumbers;
  return createSequentialName(shouldUseLetters ? 'A' : '1', grids);
}
