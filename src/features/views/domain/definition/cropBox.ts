import type { Draft } from 'immer';
import type { BooleanParameter, Handle, ModelReader, View } from '#features/model/domain';
import { convertToLocalPoint, convertToWorldPoint, expandBounds2 } from '#shared/domain/geometry';
import type { Bounds2, Frame3 } from '#shared/domain/geometry';
import { calculateModelBounds } from '../calculateModelBounds';
import { getViewFrame } from '../getViewFrame';
import { getSectionRange } from '../sectionLine';
import { isDrawingView } from '../viewQueries';

const DEFAULT_MARGIN_MM = 1500;

const SIDES = [
  { side: 'minX', axis: 'x' },
  { side: 'maxX', axis: 'x' },
  { side: 'minY', axis: 'y' },
  { side: 'maxY', axis: 'y' },
] as const;

export const CROP_PARAMETER: BooleanParameter<View> = {
  key: 'isCropped',
  labelKey: 'views:parameters.isCropped',
  group: 'extents',
  kind: 'boolean',
  isAvailable: isDrawingView,
  getValue: view => view.cropBox !== null,
  setValue: (draft, isCropped, model) => {
    draft.cropBox = isCropped ? (draft.cropBox ?? createDefaultCropBox(draft, model)) : null;
  },
};

function createDefaultCropBox(view: View, model: ModelReader): Bounds2 {
  const bounds = expandBounds2(
    calculateModelBounds(model, getViewFrame(view, model)),
    DEFAULT_MARGIN_MM,
  );
  return view.kind === 'section' ? { ...bounds, ...getSectionRange(view.sectionLine) } : bounds;
}

/** `frame` is the frame of the view itself. */
export function getCropHandles({ cropBox }: View, frame: Frame3): Handle<View>[] {
  if (!cropBox) {
    return [];
  }
  const centre = {
    x: (cropBox.minX + cropBox.maxX) / 2,
    y: (cropBox.minY + cropBox.maxY) / 2,
    z: 0,
  };
  return SIDES.map(({ side, axis }) => ({
    key: `crop.${side}`,
    kind: 'edge',
    position: convertToWorldPoint(frame, { ...centre, [axis]: cropBox[side] }),
    direction: axis === 'x' ? frame.xAxis : frame.yAxis,
    moveTo: (draft, position) =>
      setCropBox(draft, { ...cropBox, [side]: convertToLocalPoint(frame, position)[axis] }, frame),
  }));
}

/** A section shows only the length of its line, so the line follows the sides of the box. */
function setCropBox(draft: Draft<View>, cropBox: Bounds2, frame: Frame3): void {
  draft.cropBox = cropBox;
  if (draft.kind === 'section') {
    draft.sectionLine = [
      convertToWorldPoint(frame, { x: cropBox.minX, y: 0, z: 0 }),
      convertToWorldPoint(frame, { x: cropBox.maxX, y: 0, z: 0 }),
    ];
  }
}
