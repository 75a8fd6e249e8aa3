import { getFamilyType, type RecordReader } from '#features/model/domain';
import { WORLD_FRAME } from '#shared/domain/geometry';
import type { ElementDefinition, ElementInstance, ElementSolid } from '../ElementDefinition';
import { getPrototype, placeInstance } from '../prototypes';
import { buildFillingSolids } from './buildFillingSolids';
import type { FillingPart, FillingShape } from './FillingPart';
import { getFillingLayout, type Filling, type FillingLayout } from './getFillingLayout';
import { buildImportedSolids } from './importedFillings';

/** Returns the part of a door's or a window's definition that builds its solids. */
export function createFillingGeometry(
  buildParts: (shape: FillingShape) => FillingPart[],
): Pick<ElementDefinition<Filling>, 'buildSolids' | 'findInstance'> {
  function buildSolids(
    filling: Filling,
    layout: FillingLayout,
    records: RecordReader,
  ): ElementSolid[] {
    return (
      buildImportedSolids(filling, layout, records) ??
      buildFillingSolids(layout, buildParts(layout.shape), getFamilyType(records, filling.typeId))
    );
  }

  /** Undefined in an arc wall, where the sill follows the wall in model coordinates. */
  function findInstance(filling: Filling, records: RecordReader): ElementInstance | undefined {
    const layout = getFillingLayout(filling, records);
    if (layout.taper !== 0) {
      return undefined;
    }
    const { familyId, materials } = getFamilyType(records, filling.typeId);
    const { shape, xSign, frame } = layout;
    const prototype = getPrototype(
      records.getRecord('families', familyId),
      {
        shape,
        xSign,
        materials,
        width: filling.width,
        frame: { ...frame, origin: WORLD_FRAME.origin },
      },
      parameters => buildSolids(filling, { ...layout, frame: parameters.frame }, records),
    );
    return { prototype, offset: frame.origin };
  }

  return {
    findInstance,
    buildSolids: (filling, { model }) => {
      const instance = findInstance(filling, model);
      return instance
        ? placeInstance(instance)
        : buildSolids(filling, getFillingLayout(filling, model), model);
    },
  };
}
