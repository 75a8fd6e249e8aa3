import { listLevels } from '#features/model/domain';
import {
  buildViewGraphics,
  clipToCropBox,
  isPlanView,
  isSectionView,
} from '#features/views/domain';
import type { ViewGraphic, ViewGraphicContext } from '#features/views/domain';
import type { Curve } from '#shared/domain/geometry';
import { completeJob, type Job } from '#shared/domain/job';
import { getDatumCurve } from '../datumLineDefinition';
import { buildLevelGraphics } from './buildLevelGraphics';
import { buildGridGraphic, buildReferencePlaneGraphic } from './datumLineGraphics';
import { getDatumExtent } from './getDatumExtent';
import { projectDatumLine } from './projectDatumLine';

/**
 * Returns everything that a view shows besides elements, sorted by record id: grids, reference
 * planes, levels, the markers of other views, and its own crop box and ground line.
 */
export function buildDatumGraphics(context: ViewGraphicContext): ViewGraphic[] {
  return completeJob(createDatumGraphicsJob(context));
}

/** `buildDatumGraphics` in steps. This call makes every read of the model, and the job makes none. */
export function createDatumGraphicsJob(context: ViewGraphicContext): Job<ViewGraphic[]> {
  const { model, view } = context;
  const graphics = buildViewGraphics(context);
  if (isPlanView(view)) {
    graphics.push(...buildLineGraphics(context, line => clipToCropBox(line, view)));
  }
  if (!isSectionView(view)) {
    return mergeGraphics(graphics);
  }
  const extent = getDatumExtent({ ...context, view });
  graphics.push(...buildLineGraphics(context, line => projectDatumLine(line, view, extent)));
  return mergeGraphics(graphics, buildLevelGraphics(listLevels(model), context, extent));
}

function* mergeGraphics(
  graphics: readonly ViewGraphic[],
  levelJob?: Job<ViewGraphic[]>,
): Job<ViewGraphic[]> {
  const levelGraphics = levelJob ? yield* levelJob : [];
  return graphics.concat(levelGraphics).sort((a, b) => (a.recordId < b.recordId ? -1 : 1));
}

function buildLineGraphics(
  { model, view, isPrinted }: ViewGraphicContext,
  findViewLine: (planLine: Curve) => Curve | undefined,
): ViewGraphic[] {
  const gridGraphics = model.listRecords('grids').flatMap(grid => {
    const line = findViewLine(getDatumCurve(grid));
    const bubbles = isPlanView(view) ? grid.bubbles : 'topLeft';
    return line ? buildGridGraphic({ ...grid, bubbles }, line, view.scale) : [];
  });
  const planeGraphics = model.listRecords('referencePlanes').flatMap(plane => {
    const line = findViewLine(getDatumCurve(plane));
    return line ? buildReferencePlaneGraphic(plane, line, view.scale) : [];
  });
  return isPrinted ? gridGraphics : [...gridGraphics, ...planeGraphics];
}
