import { listPhases, type ModelReader, type View } from '#features/model/domain';
import { createCameraView, createPlanView } from '#features/views/domain';
import { getMaximumBy, groupBy } from '#shared/domain/collections';
import { SOUTH_EAST_CAMERA } from '../../domain';

/** An axonometric builds every element, which takes many seconds above this count. */
const MAXIMUM_AXONOMETRIC_ELEMENT_COUNT = 1000;

/** So small that no time is spent on patterns. */
const DRAWING_SCALE = 2000;

/** Returns a shaded axonometric, or for a large model the plan of the level with most elements. */
export function createThumbnailView(model: ModelReader): View {
  const phases = listPhases(model);
  const elements = model.listRecords('elements');
  const fields = {
    id: 'thumbnail',
    name: '',
    phaseId: phases[phases.length - 1].id,
    phaseFilter: 'complete',
    scale: DRAWING_SCALE,
    style: 'shaded',
  } as const;
  if (elements.length <= MAXIMUM_AXONOMETRIC_ELEMENT_COUNT) {
    return createCameraView({ ...fields, kind: 'threeD', camera: SOUTH_EAST_CAMERA });
  }
  const elementsByLevel = Array.from(groupBy(elements, element => element.levelId));
  const [levelId] = getMaximumBy(elementsByLevel, ([, levelElements]) => levelElements.length);
  return createPlanView({ ...fields, kind: 'plan', levelId, detailLevel: 'coarse' });
}
