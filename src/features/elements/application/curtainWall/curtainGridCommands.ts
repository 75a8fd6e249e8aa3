import { getElement, listElementTypes } from '#features/model/domain';
import type { Command, CurtainWall, Id, ModelReader, RecordReader } from '#features/model/domain';
import type { Bounds2 } from '#shared/domain/geometry';
import {
  addGridLine,
  createCurtainWallError,
  createElementError,
  createPanelLookup,
  getCellKey,
  getCurtainGrid,
  getNextNumber,
  getPanelKind,
  listCells,
  raiseTransomForDoor,
  removeGridLine,
} from '../../domain';
import type { GridAxis, GridPosition, PanelKind } from '../../domain';

const MINIMUM_DOOR_SIZE_MM = { u: 600, v: 1800 };

interface GridLineInput {
  readonly wallId: Id;
  readonly axis: GridAxis;
  readonly offset: number;
}

function updateCurtainWall(
  wallId: Id,
  recipe: (draft: CurtainWall, model: ModelReader) => void,
): Command {
  return ({ model, updateRecord }) =>
    updateRecord('elements', getElement(model, 'curtainWall', wallId), draft =>
      recipe(draft, model),
    );
}

export function addCurtainGridLine({ wallId, axis, offset }: GridLineInput): Command {
  return updateCurtainWall(wallId, (draft, model) => addGridLine(draft, axis, offset, model));
}

export function removeCurtainGridLine({ wallId, axis, offset }: GridLineInput): Command {
  return updateCurtainWall(wallId, draft => removeGridLine(draft, axis, offset));
}

interface PanelInput {
  readonly wallId: Id;
  readonly position: GridPosition;
  /** The opposite corner of a block of cells. */
  readonly endPosition?: GridPosition;
  readonly kind: PanelKind;
}

/** Gives cells a panel of `kind`: the next type of that kind if the first cell has one already. */
export function setCurtainPanel(input: PanelInput): Command {
  return transaction => {
    const { model } = transaction;
    const { wallId, position, kind } = input;
    const [, lowestRowHeight] = getCurtainGrid(getElement(model, 'curtainWall', wallId), model).v;
    if (kind === 'doorPanel' && position.v <= lowestRowHeight) {
      updateCurtainWall(wallId, raiseTransomForDoor)(transaction);
    }
    overridePanels(input)(transaction);
  };
}

function overridePanels({ wallId, position, endPosition = position, kind }: PanelInput): Command {
  return updateCurtainWall(wallId, (draft, model) => {
    const wall = getElement(model, 'curtainWall', wallId);
    const grid = getCurtainGrid(wall, model);
    const cells = listCells(grid, position, endPosition);
    if (kind === 'doorPanel') {
      cells.forEach(validateDoorCell);
    }
    const panelTypeId = getNextPanelTypeId(model, kind, createPanelLookup(wall, grid)(position));
    const paramsByCell = new Map(
      wall.panelOverrides.map(override => [getCellKey(grid, override), override.params]),
    );
    let nextMark = Number(getNextNumber(model, 'door'));
    const overrides = cells.map(({ minX, minY, maxX, maxY }) => {
      const centre = { u: (minX + maxX) / 2, v: (minY + maxY) / 2 };
      // A door keeps its mark and fire rating when it gets another door type.
      const params =
        kind === 'doorPanel'
          ? (paramsByCell.get(getCellKey(grid, centre)) ?? { mark: String(nextMark++) })
          : undefined;
      return { ...centre, panelTypeId, ...(params && { params }) };
    });
    const cellKeys = new Set(overrides.map(override => getCellKey(grid, override)));
    draft.panelOverrides = wall.panelOverrides
      .filter(override => !cellKeys.has(getCellKey(grid, override)))
      .concat(overrides.filter(({ params }) => params || panelTypeId !== wall.panelTypeId));
  });
}

function validateDoorCell({ minX, minY, maxX, maxY }: Bounds2): void {
  const { u, v } = MINIMUM_DOOR_SIZE_MM;
  if (maxX - minX < u || maxY - minY < v) {
    throw createCurtainWallError(
      'cellTooSmallForDoor',
      `cell must be at least ${u} by ${v}, received ${maxX - minX} by ${maxY - minY}`,
      { width: { lengthMm: u }, height: { lengthMm: v } },
    );
  }
}

function getNextPanelTypeId(records: RecordReader, kind: PanelKind, currentTypeId: Id): Id {
  const typeIds = listElementTypes(records, 'curtainPanel')
    .filter(type => type.kind === 'family' && getPanelKind(type, records) === kind)
    .map(type => type.id);
  if (typeIds.length === 0) {
    throw createElementError('typeMissing', `the project has no panel type of kind "${kind}"`);
  }
  return typeIds[(typeIds.indexOf(currentTypeId) + 1) % typeIds.length];
}
