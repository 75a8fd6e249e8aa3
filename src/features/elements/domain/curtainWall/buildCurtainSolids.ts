import type { CurtainWall, ModelReader } from '#features/model/domain';
import { extrudeRegion, getBoundsCorners, getDirection2, scale3 } from '#shared/domain/geometry';
import type { Curve, Frame3 } from '#shared/domain/geometry';
import type { ElementSolid } from '../ElementDefinition';
import { getSlotMaterialId } from '../family';
import { createPlanFrame } from '../structure/planFrame';
import { getVerticalExtent } from '../verticalExtent';
import { getCurtainLayout, type CurtainCell } from './getCurtainLayout';
import { buildPanelParts } from './panels/panelParts';

export function buildCurtainSolids(wall: CurtainWall, model: ModelReader): ElementSolid[] {
  const { cells } = getCurtainLayout(model, wall.id);
  return buildMullionSolids(wall, model).concat(
    cells.flatMap(cell => buildPanelSolids(cell, model)),
  );
}

export function buildMullionSolids(wall: CurtainWall, model: ModelReader): ElementSolid[] {
  const { posts, transoms } = getCurtainLayout(model, wall.id);
  const { baseElevation, topElevation } = getVerticalExtent(wall, model);
  return [
    ...posts.map(({ ring, materialId }) => ({
      solid: extrudeRegion([ring], { minZ: baseElevation, maxZ: topElevation }),
      materialId,
    })),
    ...transoms.map(({ chord, outline, profile: { depth, materialId } }) => ({
      solid: extrudeRegion([getBoundsCorners(outline)], {
        frame: getBayFrame(chord),
        minZ: -depth / 2,
        maxZ: depth / 2,
      }),
      materialId,
    })),
  ];
}

export function buildPanelSolids(
  { chord, opening, type, kind }: CurtainCell,
  model: ModelReader,
): ElementSolid[] {
  return buildPanelParts(type, model, opening).map(({ slot, region, minZ, maxZ }) => ({
    solid: extrudeRegion(region, { frame: getBayFrame(chord), minZ, maxZ }),
    materialId: getSlotMaterialId(type, slot),
    isReplacedByPlanSymbol: kind === 'doorPanel',
  }));
}

function getBayFrame({ start, end }: Curve): Frame3 {
  const { origin, xAxis, yAxis, zAxis } = createPlanFrame(start, getDirection2(start, end));
  return { origin, xAxis, yAxis: zAxis, zAxis: scale3(yAxis, -1) };
}
