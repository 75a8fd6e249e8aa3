import { createRecordChoice, listElementTypes } from '#features/model/domain';
import type {
  Category,
  ChoiceParameter,
  CurtainWall,
  NumberParameter,
  ParameterDescriptor,
} from '#features/model/domain';
import { ANGLE_PARAMETER, LENGTH_PARAMETER } from '../../baseLine';
import {
  COMMENTS_PARAMETER,
  createBooleanFieldParameter,
  createLengthFieldParameter,
  createQuantityParameter,
  PINNED_PARAMETER,
} from '../../parameters';
import { EXTENT_PARAMETERS } from '../../verticalExtent';
import { getCurtainWallSize, type GridAxis } from '../getCurtainGrid';

/** A new spacing lays out the regular lines afresh, and so discards the edits of that axis. */
function createSpacingParameter(
  field: 'gridU' | 'gridV',
  axis: GridAxis,
): NumberParameter<CurtainWall> {
  return {
    ...createLengthFieldParameter(field, 'dimensions'),
    setValue: (draft, spacing) => {
      draft[field] = spacing;
      draft.gridEdits[axis] = { addedOffsets: [], removedOffsets: [] };
    },
  };
}

function createTypeParameter(
  field: 'panelTypeId' | 'mullionTypeId' | 'borderMullionTypeId',
  typeCategory: Category,
): ChoiceParameter<CurtainWall> {
  return {
    key: field,
    labelKey: `curtainWalls:parameters.${field}`,
    group: 'construction',
    kind: 'choice',
    typeCategory,
    isToolOption: true,
    listChoices: (_wall, model) => listElementTypes(model, typeCategory).map(createRecordChoice),
    getValue: wall => wall[field],
    setValue: (draft, typeId) => {
      draft[field] = typeId;
    },
  };
}

export const CURTAIN_WALL_PARAMETERS: readonly ParameterDescriptor<CurtainWall>[] = [
  createTypeParameter('panelTypeId', 'curtainPanel'),
  createTypeParameter('mullionTypeId', 'mullion'),
  createTypeParameter('borderMullionTypeId', 'mullion'),
  createSpacingParameter('gridU', 'u'),
  createSpacingParameter('gridV', 'v'),
  ...EXTENT_PARAMETERS,
  { ...createBooleanFieldParameter('flip'), labelKey: 'curtainWalls:parameters.flip' },
  { ...createBooleanFieldParameter('isRoomBounding'), labelKey: 'walls:parameters.isRoomBounding' },
  PINNED_PARAMETER,
  LENGTH_PARAMETER,
  ANGLE_PARAMETER,
  createQuantityParameter('area', 'area', (wall: CurtainWall, model) => {
    const { u, v } = getCurtainWallSize(wall, model);
    return u * v;
  }),
  COMMENTS_PARAMETER,
];
