import type { SheetPlacement } from '#features/model/domain';
import { drawScheduleRows, type ScheduleLayout } from '#features/schedules/domain';
import { transformGroup, type DisplayGroup, type TextContext } from '#shared/domain/display-list';
import { scale2 } from '#shared/domain/geometry';
import { mapJobs, runInBatches, scaleProgress, type Job } from '#shared/domain/job';
import { formatPartName } from '../formatPartName';
import { SHEET_SCALE } from '../SheetDrawing';
import type { SchedulePart } from './flowSchedules';

/** In the coordinates of a sheet's display list. */
export interface PageGroups {
  readonly pageIndex: number;
  readonly groups: readonly DisplayGroup[];
}

export function* placeGroups(
  contentGroups: readonly DisplayGroup[],
  { origin, scale }: Pick<SheetPlacement, 'origin' | 'scale'>,
  pageIndex = 0,
): Job<PageGroups> {
  const transform = { factor: SHEET_SCALE / scale, offset: scale2(origin, SHEET_SCALE) };
  const groups: DisplayGroup[] = [];
  yield* runInBatches(contentGroups, group => groups.push(transformGroup(group, transform)), 1);
  return { pageIndex, groups };
}

/** The title of each of several parts has its number, so that a reader can tell if one is missing. */
export function placeScheduleParts(
  layout: ScheduleLayout,
  parts: readonly SchedulePart[],
  text: TextContext,
): Job<PageGroups[]> {
  return mapJobs(parts, function* placePart(part, index) {
    const title = formatPartName(layout.title, { index, count: parts.length }, text.translate);
    const groups = yield* drawScheduleRows({ ...layout, title }, part, text);
    const origin = { x: part.bounds.minX, y: part.bounds.maxY };
    return yield* scaleProgress(placeGroups(groups, { origin, scale: 1 }, part.pageIndex), 1, 1);
  });
}
