import type {
  MeshElement,
  ModelReader,
  NumberParameter,
  ParameterDescriptor,
} from '#features/model/domain';
import { getTotalArea } from '#shared/domain/geometry';
import {
  COMMENTS_PARAMETER,
  createLengthFieldParameter,
  FIRE_RATING_PARAMETER,
  LEVEL_PARAMETER,
  MARK_PARAMETER,
  PINNED_PARAMETER,
} from '../parameters';
import { ROTATION_PARAMETER } from '../placement/pointPlacement';
import { sumSolidVolumes } from '../sumSolidVolumes';
import { buildMeshSolids } from './meshGeometry';
import { getSpaceName, getSpaceNumber, getSpaceRegions, isSpace } from './meshSpaces';

/** The sizes that the source file gave, such as the nominal width of a door. */
const NOMINAL_SIZE_PARAMETERS = ['width', 'height'].map((key): NumberParameter<MeshElement> => ({
  key,
  labelKey: `elements:parameters.${key}`,
  group: 'dimensions',
  kind: 'length',
  isAvailable: ({ params }) => typeof params[key] === 'number',
  getValue: ({ params }) => Number(params[key]),
}));

const SPACE_TEXT_PARAMETERS = Object.entries({ name: getSpaceName, number: getSpaceNumber }).map(
  ([key, getValue]): ParameterDescriptor<MeshElement> => ({
    key,
    labelKey: `elements:parameters.${key}`,
    group: 'identity',
    kind: 'text',
    isAvailable: isSpace,
    getValue,
    setValue: (draft, text) => {
      draft.params[key] = text;
    },
  }),
);

function getMeshVolume(element: MeshElement, model: ModelReader): number | null {
  const solids = buildMeshSolids(element, model);
  return solids.some(({ isOpen }) => isOpen) ? null : sumSolidVolumes(solids);
}

export const MESH_PARAMETERS: readonly ParameterDescriptor<MeshElement>[] = [
  LEVEL_PARAMETER,
  createLengthFieldParameter('heightOffset', 'constraints'),
  ROTATION_PARAMETER,
  PINNED_PARAMETER,
  ...NOMINAL_SIZE_PARAMETERS,
  {
    key: 'area',
    labelKey: 'elements:parameters.area',
    group: 'dimensions',
    kind: 'area',
    isAvailable: isSpace,
    getValue: (element, model) => getTotalArea(getSpaceRegions(element, model)),
  },
  {
    key: 'volume',
    labelKey: 'elements:parameters.volume',
    group: 'dimensions',
    kind: 'volume',
    emptyLabelKey: 'meshes:notMeasured',
    getValue: getMeshVolume,
  },
  ...SPACE_TEXT_PARAMETERS,
  MARK_PARAMETER,
  FIRE_RATING_PARAMETER,
  COMMENTS_PARAMETER,
];
