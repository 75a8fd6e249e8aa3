import {
  buildMullionSolids,
  buildPanelSolids,
  getCellKey,
  getCurtainGrid,
  getCurtainLayout,
  listDoorLeaves,
} from '#features/elements/domain';
import type { CurtainCell } from '#features/elements/domain';
import type { CurtainWall, ElementBase, FamilyType, ModelReader } from '#features/model/domain';
import { getCurvePoint, getDirection2 } from '#shared/domain/geometry';
import { getSwingOperation } from './classifyElement';
import { convertSolids, type ProductShape } from './convertBody';
import { listFillingQuantities } from './describeShape';
import { createPlacement, getPlacement } from './getPlacement';

export interface CurtainDoor extends Pick<ElementBase, 'params'> {
  readonly key: string;
  readonly type: FamilyType;
  readonly operationType: string;
  readonly width: number;
  readonly height: number;
  readonly shape: ProductShape;
}

/** The shape omits the door panels, which are products of their own. */
export function describeCurtainWall(
  model: ModelReader,
  wall: CurtainWall,
): { shape: ProductShape; doors: CurtainDoor[] } {
  const { cells } = getCurtainLayout(model, wall.id);
  const placement = getPlacement(model, wall);
  const solids = buildMullionSolids(wall, model).concat(
    cells.filter(({ kind }) => kind !== 'doorPanel').flatMap(cell => buildPanelSolids(cell, model)),
  );
  return {
    shape: { placement, body: convertSolids(solids, placement), quantities: [] },
    doors: cells
      .filter(({ kind }) => kind === 'doorPanel')
      .map(cell => describeDoor(model, wall, cell)),
  };
}

function describeDoor(model: ModelReader, wall: CurtainWall, cell: CurtainCell): CurtainDoor {
  const { chord, opening, position, type } = cell;
  const grid = getCurtainGrid(wall, model);
  const cellKey = getCellKey(grid, position);
  const override = wall.panelOverrides.filter(other => getCellKey(grid, other) === cellKey).pop();
  const jambs = [opening.minX, opening.maxX].map(x => getCurvePoint(chord, x));
  const [start, end] = wall.flip ? jambs.reverse() : jambs;
  const placement = createPlacement(opening.minY, start, getDirection2(start, end));
  const size = { width: opening.maxX - opening.minX, height: opening.maxY - opening.minY };
  return {
    ...size,
    key: `${wall.id}/${cellKey}`,
    type,
    params: override?.params ?? {},
    operationType: getSwingOperation(listDoorLeaves(opening).length, wall.flip),
    shape: {
      placement,
      body: convertSolids(buildPanelSolids(cell, model), placement),
      isMapped: true,
      quantities: listFillingQuantities(size),
    },
  };
}
