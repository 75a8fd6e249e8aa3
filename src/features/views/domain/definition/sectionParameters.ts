import type { ModelReader, ParameterDescriptor, SectionView } from '#features/model/domain';
import { calculateModelBounds } from '../calculateModelBounds';
import { getSectionFrame } from '../getViewFrame';
import { createGroundLine } from '../sectionLine';
import { isSectionView } from '../viewQueries';

const FAR_CLIP_STEP_MM = 1000;

/** Returns a round depth that includes the whole building. */
function calculateDefaultFarClip(view: SectionView, model: ModelReader): number {
  const depth = -calculateModelBounds(model, getSectionFrame(view)).minZ;
  return Math.max(1, Math.ceil(depth / FAR_CLIP_STEP_MM)) * FAR_CLIP_STEP_MM;
}

export const SECTION_PARAMETERS: readonly ParameterDescriptor<SectionView>[] = [
  {
    key: 'hasFarClip',
    labelKey: 'views:parameters.hasFarClip',
    group: 'extents',
    kind: 'boolean',
    isAvailable: isSectionView,
    getValue: view => view.farClip !== null,
    setValue: (draft, hasFarClip, model) => {
      draft.farClip = hasFarClip ? (draft.farClip ?? calculateDefaultFarClip(draft, model)) : null;
    },
  },
  {
    key: 'farClip',
    labelKey: 'views:parameters.farClip',
    group: 'extents',
    kind: 'length',
    isAvailable: view => isSectionView(view) && view.farClip !== null,
    getValue: view => view.farClip,
    setValue: (draft, farClip) => {
      draft.farClip = farClip;
    },
  },
  {
    key: 'hasGroundLine',
    labelKey: 'views:parameters.hasGroundLine',
    group: 'graphics',
    kind: 'boolean',
    isAvailable: isSectionView,
    getValue: view => view.groundLine.length > 0,
    setValue: (draft, hasGroundLine) => {
      if (!hasGroundLine) {
        draft.groundLine = [];
      } else if (draft.groundLine.length === 0) {
        draft.groundLine = createGroundLine(draft.sectionLine);
      }
    },
  },
  {
    key: 'groundElevation',
    labelKey: 'views:parameters.groundElevation',
    group: 'graphics',
    kind: 'length',
    isAvailable: view => isSectionView(view) && view.groundLine.length > 0,
    getValue: view => view.groundLine[0].y,
    setValue: (draft, elevation) => {
      const offset = elevation - draft.groundLine[0].y;
      draft.groundLine = draft.groundLine.map(({ x, y }) => ({ x, y: y + offset }));
    },
  },
];
