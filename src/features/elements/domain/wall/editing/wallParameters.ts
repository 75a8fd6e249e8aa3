import { joinTypeSchema, locationLineSchema } from '#features/model/domain';
import type { ModelReader, ParameterDescriptor, Wall } from '#features/model/domain';
import { offsetCurve } from '#shared/domain/geometry';
import { ANGLE_PARAMETER, LENGTH_PARAMETER, setBaseLineCurve } from '../../baseLine';
import {
  COMMENTS_PARAMETER,
  createBooleanFieldParameter,
  PINNED_PARAMETER,
  MARK_PARAMETER,
  FIRE_RATING_PARAMETER,
} from '../../parameters';
import { sumSolidVolumes } from '../../sumSolidVolumes';
import { getWallSolids } from '../geometry/getWallSolids';
import { getWallLayout } from '../getWallLayout';
import { VERTICAL_PARAMETERS } from './verticalParameters';

/** The wall stays in place, and its base line moves to the chosen line. */
const LOCATION_LINE_PARAMETER: ParameterDescriptor<Wall> = {
  key: 'locationLine',
  labelKey: 'walls:parameters.locationLine',
  group: 'constraints',
  kind: 'choice',
  isToolOption: true,
  listChoices: () =>
    locationLineSchema.options.map(value => ({ value, labelKey: `walls:locationLines.${value}` })),
  getValue: wall => wall.locationLine,
  setValue: (draft, value, model) => {
    const { curve, centreOffset } = getWallLayout(draft, model);
    draft.locationLine = value as Wall['locationLine'];
    setBaseLineCurve(
      draft,
      offsetCurve(curve, centreOffset - getWallLayout(draft, model).centreOffset),
    );
  },
};

const JOIN_PARAMETERS = ['startJoin', 'endJoin'].map(
  (key, endIndex): ParameterDescriptor<Wall> => ({
    key,
    labelKey: `walls:parameters.${key}`,
    group: 'constraints',
    kind: 'choice',
    listChoices: () =>
      joinTypeSchema.options.map(value => ({ value, labelKey: `walls:joinTypes.${value}` })),
    getValue: wall => wall.joinTypes[endIndex],
    setValue: (draft, value) => {
      draft.joinTypes[endIndex] = value as Wall['joinTypes'][number];
    },
  }),
);

function getNetVolume(wall: Wall, model: ModelReader): number {
  return sumSolidVolumes(getWallSolids(model, wall.id));
}

function getThickness(wall: Wall, model: ModelReader): number {
  return getWallLayout(wall, model).thickness;
}

export const WALL_PARAMETERS: readonly ParameterDescriptor<Wall>[] = [
  ...VERTICAL_PARAMETERS,
  LOCATION_LINE_PARAMETER,
  { ...createBooleanFieldParameter('flip'), labelKey: 'walls:parameters.flip', isToolOption: true },
  { ...createBooleanFieldParameter('isRoomBounding'), labelKey: 'walls:parameters.isRoomBounding' },
  ...JOIN_PARAMETERS,
  PINNED_PARAMETER,
  LENGTH_PARAMETER,
  ANGLE_PARAMETER,
  {
    key: 'thickness',
    labelKey: 'elements:parameters.thickness',
    group: 'dimensions',
    kind: 'length',
    getValue: getThickness,
  },
  {
    key: 'area',
    labelKey: 'elements:parameters.area',
    group: 'dimensions',
    kind: 'area',
    getValue: (wall, model) => getNetVolume(wall, model) / getThickness(wall, model),
  },
  {
    key: 'volume',
    labelKey: 'elements:parameters.volume',
    group: 'dimensions',
    kind: 'volume',
    getValue: getNetVolume,
  },
  MARK_PARAMETER,
  FIRE_RATING_PARAMETER,
  COMMENTS_PARAMETER,
];
