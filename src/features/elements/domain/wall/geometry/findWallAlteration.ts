import isEqual from 'fast-deep-equal';
import type { Id, ModelReader, Wall } from '#features/model/domain';
import type { Alteration } from '../../ElementDefinition';
import { subtractCell, type Cell } from '../cells';
import { getWallShape } from '../joins';
import { buildPartSolids, findTopCutter, getSpandrelSolids, listPartInputs } from './getWallSolids';
import { listEmbeddedCells } from './listEmbeddedCells';
import { listOpeningCells } from './listOpeningCells';

const KEY_SEPARATOR = '\n';

function subtractCells(cells: readonly Cell[], voids: readonly Cell[]): readonly Cell[] {
  return voids.reduce(subtractCell, cells);
}

function buildAlteration(model: ModelReader, key: string): Alteration | undefined {
  const [wallId, phaseId] = key.split(KEY_SEPARATOR);
  const shape = getWallShape(model, wallId);
  const [oldModel, newModel] = (['start', undefined] as const).map(stage =>
    model.selectScope({ ...model.scope, phaseId, stage }),
  );
  const [oldVoids, newVoids] = [oldModel, newModel].map(reader => [
    ...listOpeningCells(reader, shape, shape.bounds),
    ...listEmbeddedCells(reader, shape, shape.bounds),
  ]);
  if (isEqual(oldVoids, newVoids)) {
    return undefined;
  }
  const cutTops = findTopCutter(model, shape);
  const inputs = listPartInputs(model, shape);
  const buildSolids = (
    selectCells: (cells: readonly Cell[]) => readonly Cell[],
    voids: readonly Cell[],
  ): Alteration['retained'] =>
    inputs.flatMap(({ layerIndex, cells }) =>
      buildPartSolids(shape, { layerIndex, cells: selectCells(cells), voids }, cutTops),
    );
  return {
    retained: buildSolids(cells => subtractCells(cells, oldVoids), newVoids).concat(
      getSpandrelSolids(newModel, wallId),
    ),
    added: buildSolids(cells => subtractCells(cells, subtractCells(cells, oldVoids)), newVoids),
    removed: buildSolids(cells => subtractCells(cells, subtractCells(cells, newVoids)), oldVoids),
  };
}

/** Cached. A new opening removes a part of the wall, and a demolished one leaves new infill. */
export function findWallAlteration(
  wall: Wall,
  model: ModelReader,
  phaseId: Id,
): Alteration | undefined {
  return model.derive(buildAlteration, wall.id + KEY_SEPARATOR + phaseId);
}
