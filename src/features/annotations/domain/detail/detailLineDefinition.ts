import type { Draft } from 'immer';
import { getBulgeHandlePoint, validateChordLength } from '#features/elements/domain';
import type { AnnotationOf } from '#features/model/domain';
import { createPolyline } from '#shared/domain/display-list';
import {
  calculateBulge,
  convertCurvesToPath,
  CURVE_END_NAMES,
  getCurveLength,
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
  validate: line => validateChordLength(line.geometry, MINIMUM_LENGTH_MM),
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
