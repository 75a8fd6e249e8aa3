import type { Id, ModelReader } from '#features/model/domain';
import { mergeBounds2, type Bounds2, type Solid } from '#shared/domain/geometry';
import type { ElementSolid } from '../../ElementDefinition';
import { createTopCutter } from '../attachment/createTopCutter';
import { getWallBand } from '../attachment/getWallBand';
import { getWallTop } from '../attachment/getWallTop';
import { buildCellSolids, subtractCell } from '../cells';
import { isTopAttached } from '../getWallLayout';
import { getWallShape, type WallShape } from '../joins';
import { getJoinedLayers } from './getJoinedLayers';
import { listEmbeddedCells } from './listEmbeddedCells';
import { listOpeningCells } from './listOpeningCells';
import { removeOverlaps } from './removeOverlaps';

function buildWallSolids(model: ModelReader, wallId: Id): ElementSolid[] {
  const shape = getWallShape(model, wallId);
  const { layout, path } = shape;
  const joinedLayers = getJoinedLayers(model, wallId);
  const area = joinedLayers
    .flat()
    .reduce<Bounds2>((bounds, cell) => mergeBounds2(bounds, cell.bounds), shape.bounds);
  const openingCells = [
    ...listOpeningCells(model, shape, area),
    ...listEmbeddedCells(model, shape, area),
  ];
  const cutTops = isTopAttached(shape.wall) ? createWallCutter(model, shape) : undefined;

  return removeOverlaps(model, shape, joinedLayers, area).flatMap((cells, layerIndex) => {
    const {
      materialId,
      thickness,
      leftOffset,
      function: layerFunction,
    } = layout.layers[layerIndex];
    const centreOffset = leftOffset - thickness / 2;
    const centreLine = {
      start: path.getPoint(0, centreOffset),
      end: path.getPoint(layout.length, centreOffset),
      bulge: layout.curve.bulge,
    };
    const solids = buildCellSolids(openingCells.reduce(subtractCell, cells), (start, end) =>
      path.isCurvedEdge(start, end),
    );
    return (cutTops?.(solids) ?? solids).map(solid => ({
      solid,
      materialId,
      layer: { thickness, function: layerFunction, centreLine },
    }));
  });
}

/** The planes at the ends of the base line continue into the joins. */
function createWallCutter(
  model: ModelReader,
  { wall, layout }: WallShape,
): (solids: readonly Solid[]) => Solid[] {
  return createTopCutter(getWallTop(wall, layout, model, getWallBand(layout, 0, layout.length)));
}

/** Cached. The solids of the wall's layers, joined and with every opening cut. */
export function getWallSolids(model: ModelReader, wallId: Id): ElementSolid[] {
  return model.derive(buildWallSolids, wallId);
}
