import type { Wall } from '#features/model/domain';
import {
  calculateBounds2,
  extrudeBounds,
  extrudeRegion,
  offsetCurve,
} from '#shared/domain/geometry';
import type { ElementDefinition } from '../ElementDefinition';
import { createStrip } from './getWallFootprint';
import { getWallLayout } from './getWallLayout';

export const wallDefinition: ElementDefinition<Wall> = {
  labelKey: 'walls:wall',
  parameters: [],
  getBounds: (wall, records) => {
    const layout = getWallLayout(wall, records);
    const [ring] = createStrip(layout.curve, layout.rightOffset, layout.leftOffset);
    return extrudeBounds(calculateBounds2(ring), layout.baseElevation, layout.topElevation);
  },
  buildSolids: (wall, { model }) => {
    const { curve, layers, baseElevation, topElevation } = getWallLayout(wall, model);
    return layers.map(({ materialId, thickness, leftOffset, rightOffset }) => ({
      materialId,
      solid: extrudeRegion(createStrip(curve, rightOffset, leftOffset), {
        minZ: baseElevation,
        maxZ: topElevation,
      }),
      layer: { thickness, centreLine: offsetCurve(curve, (leftOffset + rightOffset) / 2) },
    }));
  },
};
