import { createSection } from '#features/views/application';
import { INFINITE_BOUNDS } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { addHeights, addWidths } from './annotations/annotateSections';
import { ViewAnnotator } from './annotations/ViewAnnotator';
import { GROUND_ELEVATION, type SampleHouse } from './SampleHouse';
import type { Coordinates } from './StoreyBuilder';

/** Through the kitchen, the stair and the utility room, between the values of the plans' chains. */
const START = { x: 15_900, y: 6270 };
const END = { x: -4900, y: 6270 };

/** Just beyond the ridge. */
const FAR_CLIP = 2200;

const GROUND_XS = [-15_000, 900];
const HEIGHT_LAYOUT = { chainX: 1500, strokeXs: [-2400], ridgeX: -9600, groundX: -14_200 };
const ROOM_TAGS: readonly Coordinates[] = [
  [-2400, 1400],
  [-10_200, 1400],
  [-9600, 4400],
];

export function* buildLongSection({
  editor,
  groundFloor: storey,
  translate,
}: SampleHouse): Job<void> {
  const { model } = editor;
  const viewId = storey.runCommand(createSection({ start: START, end: END, translate }));
  const fields = {
    farClip: FAR_CLIP,
    hiddenCategories: ['component' as const],
    groundLine: GROUND_XS.map(x => ({ x, y: GROUND_ELEVATION })),
  };
  storey.runCommand(({ putRecord }) =>
    putRecord('views', { ...model.getRecord('views', viewId), ...fields }),
  );
  yield;
  const annotator = new ViewAnnotator(editor, viewId);
  addHeights(annotator, HEIGHT_LAYOUT, model.searchElements(INFINITE_BOUNDS, ['floor']));
  yield;
  const walls = model.searchElements(INFINITE_BOUNDS, ['wall']);
  addWidths(annotator, annotator.listCrossedReferences([-START.x, 2500], [-END.x, 2500], walls));
  ROOM_TAGS.forEach(position => annotator.addRoomTag(position));
}
