import { createDatumGraphicsJob } from '#features/datums/domain';
import type { Id, ModelReader, View } from '#features/model/domain';
import { createDisplayList } from '#shared/domain/display-list';
import type { DisplayGroup, DisplayList, TextContext } from '#shared/domain/display-list';
import { mapJobs, scaleProgress, type Job } from '#shared/domain/job';
import { createDatumGroups } from './createDatumGroups';
import { createViewDisplayList } from './createViewDisplayList';
import { drawAnnotations } from './drawAnnotations';
import { listCandidateIds } from './elements/listCandidateIds';
import { buildViewElement, type ViewElement } from './elements/ViewElement';
import { setGraphicLayers, type LayerResolver } from './layers';
import { divideView, shouldDivideView } from './regions/divideView';
import { RegionalDrawing } from './regions/RegionalDrawing';
import { getTileOptions } from './tiles/getTileOptions';
import { TiledDrawing } from './tiles/TiledDrawing';
import { UnderlayDrawing } from './UnderlayDrawing';
import { isSunlit, listViewSetups, type ViewSetup } from './ViewSetup';

const INDEXING_PROGRESS = 0.3;
const SUNLIGHT_START_PROGRESS = 0.5;

interface DrawingOptions {
  /** True omits the working aids, such as the crop box. */
  readonly isPrinted?: boolean;
  readonly getLayer?: LayerResolver;
}

interface ElementDrawing {
  readonly groups: DisplayGroup[];
  /** They can include the ground, which does not count as content. */
  readonly sunlightGroups: DisplayGroup[];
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
  const drawings = yield* mapJobs(setups, setup => drawElements(model, setup));
  const groups = drawings.flatMap(drawing => drawing.groups);
  const contentBounds = createDisplayList(groups, view.scale).bounds;
  groups.push(...drawings[0].sunlightGroups);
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

function* drawElements(model: ModelReader, setup: ViewSetup): Job<ElementDrawing> {
  const { view } = setup;
  const ids = yield* scaleProgress(listCandidateIds(model, setup), 0, 0);
  if (shouldDivideView(setup, ids.length)) {
    const areas = yield* scaleProgress(divideView(model, setup, ids), 0, 0);
    const groups = yield* new RegionalDrawing(model, setup, areas).drawGroups(view.sun);
    return { groups, sunlightGroups: [] };
  }

  const drawing = new TiledDrawing(setup, getTileOptions(view, 'export'));
  const sunlightProgress = isSunlit(setup) ? SUNLIGHT_START_PROGRESS : 1;
  const indexingProgress = INDEXING_PROGRESS * sunlightProgress;
  const reader = model.isCacheFull() ? model.createTemporaryReader() : model;
  const buildElement = (id: Id): Job<ViewElement> =>
    reader.readInSteps(() => buildViewElement(reader, setup, id));
  for (let index = 0; index < ids.length; index++) {
    drawing.setElement(ids[index], yield* buildElement(ids[index]));
    yield (indexingProgress * (index + 1)) / ids.length;
  }
  const groups = yield* scaleProgress(
    drawing.drawGroups('complete'),
    indexingProgress,
    sunlightProgress,
  );
  const { bounds } = createDisplayList(groups, view.scale);
  const sunlightJob = drawing.drawSunlight(bounds, view.sun, model.getProject());
  return { groups, sunlightGroups: yield* scaleProgress(sunlightJob, sunlightProgress, 1) };
}
