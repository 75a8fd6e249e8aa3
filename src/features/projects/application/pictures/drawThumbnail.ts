import { drawView } from '#features/drawing/domain';
import { writeSvg } from '#features/export/domain';
import { listPhases, type ModelReader } from '#features/model/domain';
import { createCameraView } from '#features/views/domain';
import { PAINT_ORDER, type TextContext } from '#shared/domain/display-list';
import { isEmptyBounds } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { SOUTH_EAST_CAMERA } from '../../domain';
import { simplifyDisplayList } from './simplifyDisplayList';

/** The drawing is fitted to this paper size, at which standard line widths suit a card. */
const PAPER_WIDTH_MM = 150;
const PAPER_HEIGHT_MM = 95;

/** Keeps the SVG below about 200 KB. */
const MAXIMUM_POINT_COUNT = 12_000;

/** So small that no time is spent on surface patterns. */
const DRAWING_SCALE = 2000;

/** Returns a shaded axonometric as SVG, or an empty string if the model shows nothing. */
export function* drawThumbnail(model: ModelReader, text: TextContext): Job<string> {
  const phases = listPhases(model);
  const view = createCameraView({
    id: 'thumbnail',
    name: '',
    kind: 'threeD',
    camera: SOUTH_EAST_CAMERA,
    phaseId: phases[phases.length - 1].id,
    phaseFilter: 'complete',
    scale: DRAWING_SCALE,
  });
  const { bounds, groups } = yield* drawView(model, view, text);
  const scale = Math.max(
    (bounds.maxX - bounds.minX) / PAPER_WIDTH_MM,
    (bounds.maxY - bounds.minY) / PAPER_HEIGHT_MM,
  );
  const plainGroups = groups.filter(group => group.paintOrder !== PAINT_ORDER.surfacePattern);
  const displayList = yield* simplifyDisplayList(
    { bounds, scale, groups: plainGroups },
    MAXIMUM_POINT_COUNT,
  );
  if (isEmptyBounds(displayList.bounds)) {
    return '';
  }
  return yield* writeSvg(displayList, '', { isTransparent: true });
}
