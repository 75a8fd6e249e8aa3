import type { FamilyType } from '#features/model/domain';
import { extrudeRegion, type Frame3 } from '#shared/domain/geometry';
import type { ElementSolid } from '../ElementDefinition';
import { getPartRegion, type FillingPart } from './FillingPart';

/** Returns the solids of a window that has no host wall and no plan symbol. */
export function extrudeFillingParts(
  parts: readonly FillingPart[],
  frame: Frame3,
  type: FamilyType,
): ElementSolid[] {
  return parts.flatMap(part => {
    const material = type.materials.find(({ slot }) => slot === part.slot);
    const solid = extrudeRegion(getPartRegion(part), { minZ: part.minZ, maxZ: part.maxZ, frame });
    return material ? { solid, materialId: material.materialId } : [];
  });
}
