import { buildDatumGraphics } from '#features/datums/domain';
import type { ModelReader, View } from '#features/model/domain';
import { createDisplayList } from '#shared/domain/display-list';
import type { DisplayGroup, DisplayList, TextContext } from '#shared/domain/display-list';
import { runInBatches, scaleProgress, type Job } from '#shared/domain/job';
import { createDatumGroups } from './createDatumGroups';
import { listCandidateIds } from './elements/listCandidateIds';
import { buildViewElement, ELEMENTS_PER_STEP } from './elements/ViewElement';
import { getTileOptions } from './tiles/getTileOptions';
import { TiledDrawing } from './tiles/TiledDrawing';
import { listViewSetups, type ViewSetup } from './ViewSetup';

const INDEXING_PROGRESS = 0.3;

/** Draws `view` from scratch. It does not have to be a record of the document. */
export function* drawView(model: ModelReader, view: View, text: TextContext): Job<DisplayList> {
  const setups = listViewSetups(model, view, text);
  const groups: DisplayGroup[] = [];
  for (const [index, setup] of setups.entries()) {
    const job = drawElements(model, setup);
    groups.push(...(yield* scaleProgress(job, index / setups.length, (index + 1) / setups.length)));
  }
  const contentBounds = createDisplayList(groups, view.scale).bounds;
  const graphics = buildDatumGraphics({ model, view, text, contentBounds });
  return createDisplayList([...groups, ...createDatumGroups(graphics, view.scale)], view.scale);
}

function* drawElements(model: ModelReader, setup: ViewSetup): Job<DisplayGroup[]> {
  const drawing = new TiledDrawing(setup, getTileOptions(setup.view, 'export'));
  const indexingJob = runInBatches(
    yield* listCandidateIds(model, setup),
    id => drawing.setElement(id, buildViewElement(model, setup, id)),
    ELEMENTS_PER_STEP,
  );
  yield* scaleProgress(indexingJob, 0, INDEXING_PROGRESS);
  return yield* scaleProgress(drawing.drawGroups('complete'), INDEXING_PROGRESS, 1);
}
