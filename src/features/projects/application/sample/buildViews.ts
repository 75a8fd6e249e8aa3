import { createGrid } from '#features/datums/application';
import type { Id, SectionView, View } from '#features/model/domain';
import { createSection } from '#features/views/application';
import { isSectionView } from '#features/views/domain';
import {
  add2,
  getDirection2,
  INFINITE_BOUNDS,
  interpolate2,
  subtract2,
  type Point2,
} from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import {
  EAST_BAY_X,
  GROUND_ELEVATION,
  HALL_EAST_X,
  HALL_WEST_X,
  HOUSE_DEPTH,
  HOUSE_WIDTH,
  type SampleHouse,
} from './SampleHouse';

/** The grid bubbles and markers lie beyond three chains of dimensions. */
const GRID_EXTENSION = 3700;
const SECTION_EXTENSION = 800;
const SOUTH_END_Y = -5900;
const ATTIC_HEIGHT = 5500;

/** Between the first grid and the heads of the long section. */
const SIDE_MARKER_Y = 2600;

/** By the direction of its line: the marker of each elevation, and the ends of its ground line. */
const ELEVATIONS: Record<string, { marker: Point2; groundXs: number[] }> = {
  '1,0': { marker: { x: EAST_BAY_X, y: -6300 }, groundXs: [-4000, 14_800] },
  '0,1': { marker: { x: 16_400, y: SIDE_MARKER_Y }, groundXs: [-4800, 13_000] },
  '-1,0': { marker: { x: EAST_BAY_X, y: 13_200 }, groundXs: [-14_600, 5000] },
  '0,-1': { marker: { x: -5300, y: SIDE_MARKER_Y }, groundXs: [-13_000, 5000] },
};
const SECTION_GROUND_XS = [-5000, 9400];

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
  const [start, end] = [SOUTH_END_Y, northEndY + SECTION_EXTENSION].map(y => ({
    x: SECTION_X,
    y,
  }));
  storey.runCommand(createSection({ start, end, translate }));
  const trees = editor.model.searchElements(
    { ...INFINITE_BOUNDS, minY: northEndY - SECTION_EXTENSION },
    ['component'],
  );
  for (const view of editor.model.listRecords('views')) {
    // A section would crop the trees, and the eastern one stands where elevations have their heights.
    const hiddenElementIds = trees
      .filter(
        ({ point }) =>
          view.kind === 'section' || (view.kind === 'elevation' && point.x > HOUSE_WIDTH),
      )
      .map(({ id }) => id);
    storey.runCommand(({ putRecord }) =>
      putRecord('views', adjustView({ ...view, hiddenElementIds }, upperFloor.levelId)),
    );
  }
}

/** Lets the upper ceiling plan show the whole underside of the roof. */
function adjustView(view: View, upperLevelId: Id): View {
  if (isSectionView(view)) {
    return adjustSectionView(view);
  }
  return view.kind === 'ceilingPlan' && view.levelId === upperLevelId
    ? { ...view, viewRange: { ...view.viewRange, top: ATTIC_HEIGHT }, hiddenCategories: ['room'] }
    : view;
}

function adjustSectionView(view: SectionView): SectionView {
  const createGroundLine = (xs: number[]): Point2[] => xs.map(x => ({ x, y: GROUND_ELEVATION }));
  if (view.kind === 'section') {
    return { ...view, groundLine: createGroundLine(SECTION_GROUND_XS) };
  }
  const [start, end] = view.sectionLine;
  const { x, y } = getDirection2(start, end);
  const { marker, groundXs } = ELEVATIONS[`${x},${y}`];
  const offset = subtract2(marker, interpolate2(start, end, 0.5));
  return {
    ...view,
    sectionLine: [add2(start, offset), add2(end, offset)],
    groundLine: createGroundLine(groundXs),
  };
}
