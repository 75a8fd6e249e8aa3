import type { Draft } from 'immer';
import { getBulgeHandlePoint } from '#features/elements/domain';
import type { AnnotationOf } from '#features/model/domain';
import { createPolyline } from '#shared/domain/display-list';
import {
  calculateBulge,
  convertCurvesToPath,
  CURVE_END_NAMES,
  getCurveLength,
  getDistance2,
  getPathCurves,
  tessellateCurve,
  type Curve,
} from '#shared/domain/geometry';
import {
  ANNOTATION_BEHAVIOUR,
  createHandleGetter,
  type AnnotationHandle,
} from '../annotationBehaviour';
import type { AnnotationDefinition } from '../AnnotationDefinition';
import { createAnnotationError } from '../annotationErrors';
import { COMMON_PARAMETERS } from '../annotationParameters';
import { getStyleStroke } from '../graphics/strokes';

type DetailLine = AnnotationOf<'detailLine'>;

const MINIMUM_LENGTH_MM = 1;

/** How far the chords of an arc may deviate from it, in paper mm. */
const ARC_DEVIATION = 0.02;

function getCurve({ geometry }: DetailLine): Curve {
  return getPathCurves(geometry)[0];
}

function setCurve(draft: Draft<DetailLine>, curve: Curve): void {
  draft.geometry = convertCurvesToPath([curve]);
}

function validateLength({ id, geometry: [start, end] }: DetailLine): void {
  const length = getDistance2(start, end);
  if (length < MINIMUM_LENGTH_MM) {
    throw createAnnotationError(
      'lineTooShort',
      `length of detail line "${id}" must be at least ${MINIMUM_LENGTH_MM}, received ${length}`,
      { minimum: { lengthMm: MINIMUM_LENGTH_MM } },
    );
  }
}

function listHandles(line: DetailLine): AnnotationHandle<DetailLine>[] {
  const curve = getCurve(line);
  const endHandles = CURVE_END_NAMES.map((key): AnnotationHandle<DetailLine> => ({
    key,
    kind: 'point',
    point: curve[key],
    moveTo: (draft, point) => setCurve(draft, { ...curve, [key]: point }),
  }));
  return endHandles.concat({
    key: 'bulge',
    kind: 'bulge',
    point: getBulgeHandlePoint(curve),
    moveTo: (draft, point) =>
      setCurve(draft, { ...curve, bulge: calculateBulge(curve.start, point, curve.end) }),
  });
}

export const detailLineDefinition: AnnotationDefinition<DetailLine> = {
  ...ANNOTATION_BEHAVIOUR,
  labelKey: 'annotations:kinds.detailLine',
  parameters: [
    ...COMMON_PARAMETERS,
    {
      key: 'length',
      labelKey: 'elements:parameters.length',
      group: 'dimensions',
      kind: 'length',
      getValue: line => getCurveLength(getCurve(line)),
    },
  ],
  validate: validateLength,
  getCurve,
  setCurve,
  getHandles: createHandleGetter(listHandles),
  drawFigure: (line, { style, scale }) => ({
    lines: [
      createPolyline(tessellateCurve(getCurve(line), ARC_DEVIATION * scale), getStyleStroke(style)),
    ],
    labels: [],
  }),
};
