import { listLevels } from '#features/model/domain';
import type {
  Camera,
  CameraView,
  Level,
  ParameterDescriptor,
  RecordReader,
  View,
} from '#features/model/domain';
import { isCameraView } from '../viewQueries';

const PROJECTIONS: readonly Camera['projection'][] = ['perspective', 'axonometric'];

/** Returns the level that the eye stands on: the highest one below it, or else the lowest. */
export function getCameraLevel({ eye }: Camera, records: RecordReader): Level {
  return listLevels(records).reduce((highestLevel, level) =>
    level.elevation <= eye.z ? level : highestLevel,
  );
}

function createHeightParameter(point: 'eye' | 'target'): ParameterDescriptor<CameraView> {
  return {
    key: `${point}Height`,
    labelKey: `presentation:parameters.${point}Height`,
    group: 'constraints',
    kind: 'length',
    isAvailable: (view: View) => view.kind === 'camera',
    getValue: ({ camera }, model) => camera[point].z - getCameraLevel(camera, model).elevation,
    setValue: ({ camera }, height, model) => {
      camera[point].z = getCameraLevel(camera, model).elevation + height;
    },
  };
}

export const CAMERA_PARAMETERS: readonly ParameterDescriptor<CameraView>[] = [
  {
    key: 'cameraLevel',
    labelKey: 'elements:parameters.level',
    group: 'constraints',
    kind: 'text',
    isAvailable: (view: View) => view.kind === 'camera',
    getValue: ({ camera }, model) => getCameraLevel(camera, model).name,
  },
  createHeightParameter('eye'),
  createHeightParameter('target'),
  {
    key: 'projection',
    labelKey: 'presentation:parameters.projection',
    group: 'graphics',
    kind: 'choice',
    isAvailable: isCameraView,
    listChoices: () =>
      PROJECTIONS.map(value => ({ value, labelKey: `presentation:projections.${value}` })),
    getValue: view => view.camera.projection,
    setValue: ({ camera }, value) => {
      camera.projection = value === 'perspective' ? 'perspective' : 'axonometric';
    },
  },
  {
    key: 'fov',
    labelKey: 'presentation:parameters.fov',
    group: 'graphics',
    kind: 'angle',
    isAvailable: (view: View) => isCameraView(view) && view.camera.projection === 'perspective',
    getValue: view => view.camera.fov,
    setValue: ({ camera }, degrees) => {
      camera.fov = degrees;
    },
  },
  {
    key: 'shouldShowLevels',
    labelKey: 'presentation:parameters.shouldShowLevels',
    group: 'graphics',
    kind: 'boolean',
    isAvailable: isCameraView,
    getValue: view => view.shouldShowLevels,
    setValue: (draft, value) => {
      draft.shouldShowLevels = value;
    },
  },
];
