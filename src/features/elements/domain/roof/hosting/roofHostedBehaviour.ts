import { createRecordChoice, listElementTypes } from '#features/model/domain';
import type { ChoiceParameter, Id, ModelReader, RoofHostedElement } from '#features/model/domain';
import {
  createRegion,
  getLoopCurves,
  intersectRegions,
  offsetRegions,
  subtractRegions,
  transformPoint,
} from '#shared/domain/geometry';
import type { ElementDefinition } from '../../ElementDefinition';
import { takeCopyNumber } from '../../numbering/takeCopyNumber';
import { createRoofError } from '../roofErrors';
import { findRoofAt } from './findRoofAt';
import { getRoofSite } from './getRoofSite';
import { getRoofOpening, listRoofOpenings } from './roofOpenings';

/** The least width of roof that remains around an opening. */
const MINIMUM_MARGIN_MM = 10;

export function validateRoofOpening(element: RoofHostedElement, model: ModelReader): void {
  const { id, hostId } = element;
  const opening = createRegion(getRoofOpening(element, model).ring);
  const regions = offsetRegions([opening], MINIMUM_MARGIN_MM);
  if (subtractRegions(regions, [getRoofSite(element, model).face.region]).length > 0) {
    throw createRoofError('doesNotFitRoof', `"${id}" exceeds its face of roof "${hostId}"`);
  }
  const otherRegions = listRoofOpenings(model, hostId)
    .filter(other => other.elementId !== id)
    .map(other => createRegion(other.ring));
  if (intersectRegions(regions, otherRegions).length > 0) {
    throw createRoofError('roofOpeningsOverlap', `"${id}" overlaps an opening of roof "${hostId}"`);
  }
}

/** Describes the wall or window type that a part of the element is made of. */
export function createPartTypeParameter<Category extends 'wall' | 'window'>(
  category: Category,
): ChoiceParameter<Record<`${Category}TypeId`, Id>> {
  const field = `${category}TypeId` as const;
  return {
    key: `${category}Type`,
    labelKey: `roofs:parameters.${category}Type`,
    group: 'constraints',
    kind: 'choice',
    isToolOption: true,
    listChoices: (_element, model) => listElementTypes(model, category).map(createRecordChoice),
    getValue: element => element[field],
    setValue: (draft, typeId) => {
      Object.assign(draft, { [field]: typeId });
    },
  };
}

/** The part of a definition that dormers and roof windows share. */
export const ROOF_HOSTED_BEHAVIOUR: Omit<
  ElementDefinition<RoofHostedElement>,
  'labelKey' | 'parameters' | 'getHandles' | 'getBounds'
> = {
  validate: validateRoofOpening,
  initializeCopy: (draft, transaction) => {
    draft.params.mark = takeCopyNumber(transaction, 'window');
  },
  getHostId: element => element.hostId,
  getPinnedPoints: element => [element.point],
  getReferences: (element, model) =>
    getLoopCurves(getRoofOpening(element, model).ring).map((curve, index) => ({
      feature: `edge:${index}`,
      kind: 'edge',
      curve,
    })),
  updateFromDependencies: (element, transaction) => {
    const host = transaction.model.findRecord('elements', element.hostId);
    if (!host) {
      transaction.deleteRecord(element.id);
    } else if (host.levelId !== element.levelId) {
      transaction.putRecord('elements', { ...element, levelId: host.levelId });
    }
  },
  transform: (draft, { plan }, { model, transformedIds }) => {
    draft.point = transformPoint(plan, draft.point);
    const host = transformedIds.has(draft.hostId) ? undefined : findRoofAt(model, draft.point);
    if (host) {
      draft.hostId = host.id;
      draft.levelId = host.levelId;
    }
  },
};
