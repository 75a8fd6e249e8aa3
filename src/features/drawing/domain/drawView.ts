import { createDatumGraphicsJob } from '#features/datums/domain';
import type { Id, ModelReader, View } from '#features/model/domain';
import { createDisplayList } from '#shared/domain/display-list';
import type { DisplayGroup, DisplayList, TextContext } from '#shared/domain/display-list';
import { scaleProgress, type Job } from '#shared/domain/job';
import { createDatumGroups } from './createDatumGroups';
import { createViewDisplayList } from './createViewDisplayList';
import { drawAnnotations } from './drawAnnotations';
import { listCandidateIds } from './elements/listCandidateIds';
import { buildViewElement, type ViewElement } from './elements/ViewElement';
import { setGraphicLayers, type LayerResolver } from './layers';
import { getTileOptions } from './tiles/getTileOptions';
import { TiledDrawing } from './tiles/TiledDrawing';
import { UnderlayDrawing } from './UnderlayDrawing';
import { listViewSetups, type ViewSetup } from './ViewSetup';

const INDEXING_PROGRESS = 0.3;
const SUNLIGHT_START_PROGRESS = 0.5;

interface DrawingOptions {
  /** True omits the working aids, such as the crop box. */
  readonly isPrinted?: boolean;
  readonly getLayer?: LayerResolver;
}

/** Draws a view from scratch. It does not have to be a record of the document. */
export function* drawView(
  model: ModelReader,
  record: View,
  text: TextContext,
  { isPrinted, getLayer }: DrawingOptions = {},
): Job<DisplayList> {
  // Dimming is an aid for editing a design option, which no output shows.
  const view = { ...record, editedOptionId: undefined };
  const setups = listViewSetups(model, view, text).map(setup => ({ ...setup, getLayer }));
  const drawings = setups.map(setup => new TiledDrawing(setup, getTileOptions(view, 'export')));
  const progress = view.style === 'realistic' ? SUNLIGHT_START_PROGRESS : 1;
  const progressPerSetup = progress / setups.length;
  const groups: DisplayGroup[] = [];
  for (const [index, setup] of setups.entries()) {
    const job = drawElements(model, setup, drawings[index]);
    groups.push(
      ...(yield* scaleProgress(job, index * progressPerSetup, (index + 1) * progressPerSetup)),
    );
  }
  const contentBounds = createDisplayList(groups, view.scale).bounds;
  const sunlightJob = drawings[0].drawSunlight(contentBounds, view.sun, model.getProject());
  groups.push(...(yield* scaleProgress(sunlightJob, progress, 1)));
  groups.push(...(yield* new UnderlayDrawing(getLayer !== undefined).drawGroups(model, view)));
  groups.push(...(yield* drawAnnotations(model, view, text, getLayer)));
  yield;
  const datumJob = createDatumGraphicsJob({ model, view, text, contentBounds, isPrinted });
  yield;
  const graphics = setGraphicLayers(yield* scaleProgress(datumJob, 1, 1), getLayer);
  yield;
  groups.push(...createDatumGroups(graphics, view.scale));
  yield;
  return createViewDisplayList(groups, view);
}

function* drawElements(
  model: ModelReader,
  setup: ViewSetup,
  drawing: TiledDrawing,
): Job<DisplayGroup[]> {
  const ids = yield* listCandidateIds(model, setup);
  const buildElement = (id: Id): Job<ViewElement> =>
    model.readInSteps(() => buildViewElement(model, setup, id));
  for (let index = 0; index < ids.length; index++) {
    drawing.setElement(ids[index], yield* buildElement(ids[index]));
    yield (INDEXING_PROGRESS * (index + 1)) / ids.length;
  }
  return yield* scaleProgress(drawing.drawGroups('complete'), INDEXING_PROGRESS, 1);
}
