import { createGrid } from '#features/datums/application';
import type { Id, View } from '#features/model/domain';
import { createSection } from '#features/views/application';
import { isSectionView } from '#features/views/domain';
import type { Job } from '#shared/domain/job';
import {
  GROUND_ELEVATION,
  HALL_EAST_X,
  HALL_WEST_X,
  HOUSE_DEPTH,
  HOUSE_WIDTH,
  type SampleHouse,
} from './SampleHouse';

const GRID_EXTENSION = 1500;
const ATTIC_HEIGHT = 5500;
const SOUTH_END_Y = -3400;

/** Through the entrance, the middle dormer, the first flight of the stair and a roof window. */
const SECTION_X = 6330;

export function* buildViews({
  editor,
  groundFloor: storey,
  upperFloor,
  translate,
}: SampleHouse): Job<void> {
  const northEndY = HOUSE_DEPTH + GRID_EXTENSION;
  for (const x of [0, HALL_WEST_X, HALL_EAST_X, HOUSE_WIDTH]) {
    storey.runCommand(createGrid({ start: { x, y: SOUTH_END_Y }, end: { x, y: northEndY } }));
  }
  for (const y of [0, HOUSE_DEPTH]) {
    storey.runCommand(
      createGrid({ start: { x: -GRID_EXTENSION, y }, end: { x: HOUSE_WIDTH + GRID_EXTENSION, y } }),
    );
  }
  yield;
  const [start, end] = [SOUTH_END_Y - 2 * GRID_EXTENSION, northEndY + GRID_EXTENSION].map(y => ({
    x: SECTION_X,
    y,
  }));
  storey.runCommand(createSection({ start, end, translate }));
  for (const view of editor.model.listRecords('views')) {
    storey.runCommand(({ putRecord }) => putRecord('views', adjustView(view, upperFloor.levelId)));
  }
}

/** Lowers the ground line, and lets the upper ceiling plan show the whole underside of the roof. */
function adjustView(view: View, upperLevelId: Id): View {
  if (isSectionView(view)) {
    return { ...view, groundLine: view.groundLine.map(({ x }) => ({ x, y: GROUND_ELEVATION })) };
  }
  return view.kind === 'ceilingPlan' && view.levelId === upperLevelId
    ? { ...view, viewRange: { ...view.viewRange, top: ATTIC_HEIGHT }, hiddenCategories: ['room'] }
    : view;
}
