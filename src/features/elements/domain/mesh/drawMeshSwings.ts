import type { MeshElement } from '#features/model/domain';
import type { Primitive } from '#shared/domain/display-list';
import { drawLeafSwing } from '../door/drawLeafSwing';
import type { PlanSymbolContext } from '../ElementDefinition';
import { getMeshBounds, listWorldSwings } from './meshGeometry';

/** Draws the open leaves of a door that a floor plan cuts. */
export function drawMeshSwings(
  element: MeshElement,
  { model, view, cutElevation }: PlanSymbolContext,
): Primitive[] {
  if (!element.swings || view.kind !== 'plan') {
    return [];
  }
  const { minZ, maxZ } = getMeshBounds(element, model);
  if (cutElevation < minZ || cutElevation > maxZ) {
    return [];
  }
  return listWorldSwings(element, model).flatMap(swing => drawLeafSwing(swing, view));
}
