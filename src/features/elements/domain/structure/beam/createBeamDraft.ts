import { findDefaultType, getTotalThickness } from '#features/model/domain';
import type { Beam, Id, ModelReader } from '#features/model/domain';
import { extrudeBounds, INFINITE_BOUNDS } from '#shared/domain/geometry';
import { createElementBase } from '../../createElementBase';
import { getDefaultTypeId } from '../../getDefaultTypeId';
import { getSlabExtent } from '../../slab/slabGeometry';
import { createStoreyTop, getVerticalExtent, raiseTop } from '../../verticalExtent';

/** Returns a beam under the floor of the level above. It has no final id or base line yet. */
export function createBeamDraft(model: ModelReader, levelId: Id): Beam {
  const beam: Beam = {
    ...createElementBase(model, 'draft', levelId),
    ...createStoreyTop(model, levelId),
    category: 'beam',
    typeId: getDefaultTypeId(model, 'beam'),
    baseLine: [
      { x: 0, y: 0 },
      { x: 0, y: 0 },
    ],
    startOffset: 0,
    endOffset: 0,
  };
  raiseTop(beam, -getFloorDepth(model, getVerticalExtent(beam, model).topElevation));
  return beam;
}

/** Where no floor is modelled yet, it leaves room for one of the default type. */
function getFloorDepth(model: ModelReader, elevation: number): number {
  const [floor] = model.searchElements(extrudeBounds(INFINITE_BOUNDS, elevation, elevation), [
    'floor',
  ]);
  if (floor) {
    return elevation - getSlabExtent(floor, model).minZ;
  }
  const type = findDefaultType(model, 'floor');
  return type?.kind === 'layered' ? getTotalThickness(type) : 0;
}
