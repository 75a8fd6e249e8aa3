import type {
  Handle,
  ModelReader,
  RecordDefinition,
  SectionView,
  View,
} from '#features/model/domain';
import {
  calculateBounds2,
  getBoundsCorners,
  isPlanFrame,
  transformPoints,
  type Frame3,
} from '#shared/domain/geometry';
import { createSequentialName, createUniqueName } from '#shared/domain/naming';
import { getCameraHandles, transformCamera } from '../camera/cameraEditing';
import { CAMERA_PARAMETERS } from '../camera/cameraParameters';
import { getSectionFrame } from '../getViewFrame';
import { NAME_PARAMETER } from '../recordNames';
import { transformSection } from '../sectionLine';
import { isCameraView, isFrameOfView, isSectionView } from '../viewQueries';
import { CROP_PARAMETER, getCropHandles } from './cropBox';
import { getGroundLineHandles } from './getGroundLineHandles';
import { getMarkerHandles } from './getMarkerHandles';
import { GRAPHICS_PARAMETERS } from './graphicsParameters';
import { SECTION_PARAMETERS } from './sectionParameters';
import { updateViewFromDependencies } from './updateViewFromDependencies';
import { validateView, validateViewDeletion } from './validateView';
import { VIEW_RANGE_PARAMETERS } from './viewRangeParameters';

export const viewDefinition: RecordDefinition<View> = {
  labelKey: 'views:view',
  parameters: [
    NAME_PARAMETER,
    ...GRAPHICS_PARAMETERS,
    ...VIEW_RANGE_PARAMETERS,
    ...SECTION_PARAMETERS,
    ...CAMERA_PARAMETERS,
    CROP_PARAMETER,
  ],
  validate: validateView,
  validateDeletion: validateViewDeletion,
  updateFromDependencies: updateViewFromDependencies,
  getHandles: getViewHandles,
  getReferences: view => {
    if (view.kind !== 'section') {
      return [];
    }
    const [start, end] = view.sectionLine;
    return [{ feature: 'line', kind: 'datum', curve: { start, end } }];
  },
  transform: (draft, { plan, offsetZ }) => {
    if (isSectionView(draft)) {
      transformSection(draft, plan, offsetZ);
    } else if (isCameraView(draft)) {
      transformCamera(draft.camera, { plan, offsetZ });
    } else if (draft.cropBox) {
      draft.cropBox = calculateBounds2(transformPoints(plan, getBoundsCorners(draft.cropBox)));
    }
  },
  initializeCopy: (draft, { model }) => {
    const createName = isSectionView(draft) ? createSequentialName : createUniqueName;
    draft.name = createName(draft.name, model.listRecords('views'));
  },
};

/** In itself a view has the handles of its crop box and ground line; in a plan, of its marker. */
function getViewHandles(view: View, model: ModelReader, frame: Frame3): Handle<View>[] {
  if (isFrameOfView(frame, view, model)) {
    const groundLineHandles = isSectionView(view) ? getGroundLineHandles(view, frame) : [];
    return [...getCropHandles(view, frame), ...groundLineHandles.map(convertToViewHandle)];
  }
  if (isCameraView(view) && isPlanFrame(frame)) {
    return getCameraHandles(view, frame.origin.z);
  }
  if (!isSectionView(view) || !isPlanFrame(frame)) {
    return [];
  }
  // The width of an elevation is that of its crop box, whose sides serve as the marker's ends.
  const cropHandles = view.kind === 'elevation' ? getCropHandles(view, getSectionFrame(view)) : [];
  const sideHandles = cropHandles.filter(handle => handle.direction?.z === 0);
  return [...getMarkerHandles(view, frame.origin.z).map(convertToViewHandle), ...sideHandles];
}

function convertToViewHandle(handle: Handle<SectionView>): Handle<View> {
  return {
    ...handle,
    moveTo: (draft, position, model) => {
      if (isSectionView(draft)) {
        handle.moveTo(draft, position, model);
      }
    },
  };
}
