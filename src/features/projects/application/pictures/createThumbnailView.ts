import { listPhases, type ModelReader, type View } from '#features/model/domain';
import { listUnderlays } from '#features/underlays/domain';
import { createCameraView, createPlanView } from '#features/views/domain';
import { getMaximumBy, groupBy } from '#shared/domain/collections';
import { SOUTH_EAST_CAMERA } from '../../domain';

/** An axonometric builds every element, which takes many seconds above this count. */
const MAXIMUM_AXONOMETRIC_ELEMENT_COUNT = 1000;

/** So small that no time is spent on patterns. */
const DRAWING_SCALE = 2000;

/**
 * Returns a shaded axonometric, or for a large model the plan of the level with most elements.
 * An imported drawing is shown only until the first element is modelled.
 */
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
  const underlays = listUnderlays(model);
  const drawing =
    elements.length === 0 ? underlays.find(({ kind }) => kind !== 'image') : undefined;
  const hiddenElementIds = underlays.filter(underlay => underlay !== drawing).map(({ id }) => id);
  if (drawing) {
    return createPlanView({ ...fields, kind: 'plan', levelId: drawing.levelId, hiddenElementIds });
  }
  if (elements.length <= MAXIMUM_AXONOMETRIC_ELEMENT_COUNT) {
    return createCameraView({ ...fields, kind: 'threeD', camera: SOUTH_EAST_CAMERA });
  }
  const elementsByLevel = Array.from(groupBy(elements, element => element.levelId));
  const [levelId] = getMaximumBy(elementsByLevel, ([, levelElements]) => levelElements.length);
  return createPlanView({
    ...fields,
    kind: 'plan',
    levelId,
    detailLevel: 'coarse',
    hiddenElementIds,
  });
}
