import type {
  CurtainWall,
  ModelReader,
  ParameterDescriptor,
  TextParameter,
} from '#features/model/domain';
import {
  COMMENTS_PARAMETER,
  createQuantityParameter,
  FIRE_RATING_PARAMETER,
  LEVEL_PARAMETER,
  MARK_PARAMETER,
} from '../../parameters';
import { getCellKey, getCurtainGrid } from '../getCurtainGrid';
import { getCurtainLayout, type CurtainCell } from '../getCurtainLayout';

/** Describes a text of one panel, which is stored in the override of its cell. */
function createPanelTextParameter(
  parameter: typeof MARK_PARAMETER,
  { position, type }: CurtainCell,
): TextParameter<CurtainWall> {
  function findOverrideIndex(wall: CurtainWall, model: ModelReader): number {
    const grid = getCurtainGrid(wall, model);
    return wall.panelOverrides
      .map(override => getCellKey(grid, override))
      .lastIndexOf(getCellKey(grid, position));
  }
  return {
    ...parameter,
    getValue: (wall, model) =>
      String(wall.panelOverrides[findOverrideIndex(wall, model)]?.params?.[parameter.key] ?? ''),
    setValue: (draft, value, model) => {
      if (findOverrideIndex(draft, model) < 0) {
        draft.panelOverrides.push({ ...position, panelTypeId: type.id });
      }
      const override = draft.panelOverrides[findOverrideIndex(draft, model)];
      override.params = { ...override.params, [parameter.key]: value };
    },
  };
}

function describeDoor(cell: CurtainCell): ParameterDescriptor<CurtainWall>[] {
  const { type, opening } = cell;
  return [
    {
      key: 'type',
      labelKey: 'elements:parameters.type',
      group: 'identity',
      kind: 'choice',
      listChoices: () => [{ value: type.id, label: type.name }],
      getValue: () => type.id,
    },
    { ...LEVEL_PARAMETER, setValue: undefined },
    createQuantityParameter('width', 'length', () => opening.maxX - opening.minX),
    createQuantityParameter('height', 'length', () => opening.maxY - opening.minY),
    ...[MARK_PARAMETER, FIRE_RATING_PARAMETER, COMMENTS_PARAMETER].map(parameter =>
      createPanelTextParameter(parameter, cell),
    ),
  ];
}

/** Returns the parameters of each door panel, under the keys that a door has. */
export function listCurtainDoors(
  wall: CurtainWall,
  model: ModelReader,
): ParameterDescriptor<CurtainWall>[][] {
  return getCurtainLayout(model, wall.id)
    .cells.filter(cell => cell.kind === 'doorPanel')
    .map(describeDoor);
}
