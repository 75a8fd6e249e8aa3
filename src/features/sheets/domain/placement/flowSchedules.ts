import { countFittingRows, getScheduleHeight, type RowRange } from '#features/schedules/domain';
import type { Bounds2, Point2 } from '#shared/domain/geometry';
import { getDrawingArea, getTitleBlockBounds } from '../titleBlock/titleBlockLayouts';
import type { SheetFormat } from '../titleBlock/titleBlockLayouts';

/** In paper mm. */
const COLUMN_GAP = 5;
const BOTTOM_GAP = 2;

/** Lengths are in paper mm. */
interface PlacedSchedule {
  /** The top left corner. */
  readonly origin: Point2;
  readonly width: number;
  readonly rowCount: number;
}

/** The rows that stand under one copy of the title and the headings. */
export interface SchedulePart extends RowRange {
  /** 0 for the sheet itself, and from 1 for its continuation pages. */
  readonly pageIndex: number;
  readonly bounds: Bounds2;
}

/**
 * Returns the parts of each schedule, which hold every row once. The first part is at its origin,
 * and the others take the free columns to its right, and then continuation pages.
 */
export function flowSchedules(
  schedules: readonly PlacedSchedule[],
  format: SheetFormat,
  viewBounds: readonly Bounds2[],
): SchedulePart[][] {
  const area = getDrawingArea(format);
  const titleBlock = getTitleBlockBounds(format);
  const headings = schedules.map(({ origin, width }) => getPartBounds(origin, width, 0));
  const firstParts = schedules.map((schedule, index) => {
    // A schedule that the user has put within the bounds of a view stays over that view.
    const below = [...viewBounds, ...headings].filter(({ maxY }) => maxY < headings[index].minY);
    return { pageIndex: 0, ...fitRows(schedule, 0, area, [titleBlock, ...below]) };
  });
  const obstaclesByPage = [[titleBlock, ...viewBounds, ...firstParts.map(part => part.bounds)]];

  function addPart(schedule: PlacedSchedule, startIndex: number, pageIndex: number): SchedulePart {
    obstaclesByPage[pageIndex] ??= [titleBlock];
    const obstacles = obstaclesByPage[pageIndex];
    const { origin } = schedule;
    const rows = [origin.x, ...obstacles.map(({ maxX }) => maxX + COLUMN_GAP)]
      .filter(x => x >= origin.x)
      .sort((a, b) => a - b)
      .map(x => fitRows({ ...schedule, origin: { ...origin, x } }, startIndex, area, obstacles))
      .find(({ endIndex }) => endIndex > startIndex);
    if (!rows) {
      const pageOrigin = { x: area.minX + COLUMN_GAP, y: area.maxY - COLUMN_GAP };
      return addPart({ ...schedule, origin: pageOrigin }, startIndex, pageIndex + 1);
    }
    obstacles.push(rows.bounds);
    return { pageIndex, ...rows };
  }

  return schedules.map((schedule, index) => {
    let part = firstParts[index];
    const parts = [part];
    while (part.endIndex < schedule.rowCount) {
      const origin = { x: part.bounds.maxX + COLUMN_GAP, y: part.bounds.maxY };
      part = addPart({ ...schedule, origin }, part.endIndex, part.pageIndex);
      parts.push(part);
    }
    return parts;
  });
}

/** Returns the rows from `startIndex` that fit above `obstacles`. None fit outside `area`. */
function fitRows(
  { origin, width, rowCount }: PlacedSchedule,
  startIndex: number,
  area: Bounds2,
  obstacles: readonly Bounds2[],
): Omit<SchedulePart, 'pageIndex'> {
  // A schedule that is wider than the area still fits at its left side, so that the flow ends.
  const maxLeft = Math.max(area.maxX - width, area.minX + 2 * COLUMN_GAP);
  const isInArea = area.minX <= origin.x && origin.x <= maxLeft && origin.y <= area.maxY;
  // A title block beside the area would leave no row of such a schedule on any page.
  const right = Math.min(origin.x + width, area.maxX);
  const tops = obstacles
    .filter(({ minX, maxX, minY }) => minX < right && origin.x < maxX && minY < origin.y)
    .map(({ maxY }) => maxY);
  const height = isInArea ? origin.y - Math.max(area.minY, ...tops) - BOTTOM_GAP : 0;
  const remainingCount = rowCount - startIndex;
  const fittingCount = Math.min(remainingCount, countFittingRows(height));
  // The last row, which has the totals, does not stand alone.
  const count =
    fittingCount > 1 && remainingCount - fittingCount === 1 ? fittingCount - 1 : fittingCount;
  return { startIndex, endIndex: startIndex + count, bounds: getPartBounds(origin, width, count) };
}

function getPartBounds({ x, y }: Point2, width: number, rowCount: number): Bounds2 {
  return { minX: x, maxX: x + width, minY: y - getScheduleHeight(rowCount), maxY: y };
}
