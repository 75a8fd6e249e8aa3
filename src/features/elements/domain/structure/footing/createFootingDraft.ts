import { listElementTypes } from '#features/model/domain';
import type { Footing, Id, ModelReader, RecordReader } from '#features/model/domain';
import { calculateBounds2, extrudeBounds } from '#shared/domain/geometry';
import { createElementBase } from '../../createElementBase';
import { getDefaultTypeId } from '../../getDefaultTypeId';
import { getSlabExtent } from '../../slab/slabGeometry';
import { readFootingType } from './footingFamilies';
import { getFootingLayout } from './getFootingLayout';

/** Returns a footing with default values, which has neither its final id nor its host yet. */
export function createFootingDraft(records: RecordReader, levelId: Id): Footing {
  return {
    ...createElementBase(records, 'draft', levelId),
    category: 'footing',
    typeId: getDefaultTypeId(records, 'footing'),
    hostId: 'draft',
    stemHeight: 0,
    eccentricity: { x: 0, y: 0 },
  };
}

/** Gives `draft` a type that suits its host, and lowers it below a floor that the host stands in. */
export function fitFootingToHost(model: ModelReader, draft: Footing): Footing {
  const host = model.getRecord('elements', draft.hostId);
  const type = [
    model.getRecord('elementTypes', draft.typeId),
    ...listElementTypes(model, 'footing'),
  ].find(
    candidate =>
      candidate.kind === 'family' &&
      readFootingType(candidate, model).hostCategory === host.category,
  );
  const footing = { ...draft, typeId: type?.id ?? draft.typeId, levelId: host.levelId };
  const { base, stem } = getFootingLayout(footing, model);
  const floorDepths = model
    .searchElements(extrudeBounds(calculateBounds2(base.getRegion()[0]), stem.maxZ, stem.maxZ), [
      'floor',
    ])
    .map(floor => stem.maxZ - getSlabExtent(floor, model).minZ);
  return { ...footing, stemHeight: Math.max(draft.stemHeight, ...floorDepths) };
}
