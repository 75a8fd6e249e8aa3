import type { Id, ModelReader } from '#features/model/domain';
import { extrudeRegion, type Solid } from '#shared/domain/geometry';
import { subtractCell } from '../cells';
import { getWallShape } from '../joins';
import { findTopCutter, listPartInputs } from './getWallSolids';
import { listSpandrels } from './listSpandrels';

function buildUnmergedSolids(model: ModelReader, wallId: Id): Solid[] | undefined {
  const shape = getWallShape(model, wallId);
  if (shape.path.isArc || findTopCutter(model, shape)) {
    return undefined;
  }
  const solids = listSpandrels(model, wallId).map(({ solid }) => solid);
  for (const { cells, voids } of listPartInputs(model, shape)) {
    for (const { ring, spans } of voids.reduce(subtractCell, cells)) {
      spans.forEach(span => solids.push(extrudeRegion([ring], span)));
    }
  }
  return solids;
}

/**
 * Cached. The prisms that `getWallSolids` merges, for a caller that needs only their union.
 * Undefined for an arc wall, and for one whose top or base is cut.
 */
export function findUnmergedWallSolids(model: ModelReader, wallId: Id): Solid[] | undefined {
  return model.derive(buildUnmergedSolids, wallId);
}
