import type { Id, ModelReader } from '#features/model/domain';
import { mergeBounds2, type Bounds2 } from '#shared/domain/geometry';
import type { ElementSolid } from '../../ElementDefinition';
import { buildCellSolids, subtractCell } from '../cells';
import { getWallShape } from '../joins';
import { getJoinedLayers } from './getJoinedLayers';
import { listOpeningCells } from './listOpeningCells';
import { removeOverlaps } from './removeOverlaps';

function buildWallSolids(model: ModelReader, wallId: Id): ElementSolid[] {
  const shape = getWallShape(model, wallId);
  const { layout, path } = shape;
  const joinedLayers = getJoinedLayers(model, wallId);
  const area = joinedLayers
    .flat()
    .reduce<Bounds2>((bounds, cell) => mergeBounds2(bounds, cell.bounds), shape.bounds);
  const openingCells = listOpeningCells(model, shape, area);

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
    return buildCellSolids(openingCells.reduce(subtractCell, cells), (start, end) =>
      path.isCurvedEdge(start, end),
    ).map(solid => ({
      solid,
      materialId,
      layer: { thickness, function: layerFunction, centreLine },
    }));
  });
}

/** Cached. The solids of the wall's layers, joined and with every opening cut. */
export function getWallSolids(model: ModelReader, wallId: Id): ElementSolid[] {
  return model.derive(buildWallSolids, wallId);
}
