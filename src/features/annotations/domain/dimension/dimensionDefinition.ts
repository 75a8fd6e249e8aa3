import { wallLineSchema } from '#features/model/domain';
import type { AnnotationOf, NumberParameter, ParameterDescriptor } from '#features/model/domain';
import {
  calculateBounds2,
  getCurveMidpoint,
  getLeftNormal,
  hasBoundsOverlap2,
  isReflection,
  tessellateCurve,
} from '#shared/domain/geometry';
import {
  ANNOTATION_BEHAVIOUR,
  createHandleGetter,
  type AnnotationHandle,
} from '../annotationBehaviour';
import {
  getAnnotationContext,
  type AnnotationContext,
  type DrawingContext,
} from '../AnnotationContext';
import type { AnnotationDefinition, AnnotationFigure } from '../AnnotationDefinition';
import { COMMON_PARAMETERS, SUFFIX_PARAMETER } from '../annotationParameters';
import { resolveReferences } from '../references/resolveReferences';
import { convertWallReferences, mirrorReference } from '../references/wallLines';
import { roundMeasuredLength } from '../roundMeasuredLength';
import { drawAngle, layOutAngle } from './angleDimension';
import {
  updateDimension,
  updateDimensionAfterSplit,
  validateReferenceCount,
} from './dimensionUpdates';
import { drawChain } from './drawChain';
import { layOutChain } from './layOutChain';
import { measureDimension } from './measureDimension';
import { drawRadius, layOutRadius } from './radiusDimension';

type Dimension = AnnotationOf<'dimension'>;

function createValueParameter(
  measure: Dimension['measure'],
  kind: 'length' | 'angle',
): NumberParameter<Dimension> {
  return {
    key: 'measuredValue',
    labelKey: `annotations:values.${measure}`,
    group: 'dimensions',
    kind,
    isAvailable: dimension => dimension.measure === measure,
    getValue: (dimension, model) =>
      measureDimension(dimension, getAnnotationContext(model, dimension)),
  };
}

const PARAMETERS: ParameterDescriptor<Dimension>[] = [
  ...COMMON_PARAMETERS,
  {
    key: 'wallLine',
    labelKey: 'annotations:parameters.wallLine',
    group: 'general',
    kind: 'choice',
    isToolOption: true,
    listChoices: () =>
      wallLineSchema.options.map(value => ({ value, labelKey: `annotations:wallLines.${value}` })),
    getValue: dimension => dimension.wallLine,
    setValue: (draft, value, model) => {
      draft.wallLine = wallLineSchema.parse(value);
      // Only a chain has room for both faces in place of a centre line.
      draft.refs =
        draft.measure === 'aligned'
          ? convertWallReferences(draft.refs, draft.wallLine, model)
          : draft.refs.map(
              reference => convertWallReferences([reference], draft.wallLine, model)[0],
            );
    },
  },
  SUFFIX_PARAMETER,
  createValueParameter('aligned', 'length'),
  createValueParameter('angle', 'angle'),
  createValueParameter('radius', 'length'),
];

function drawDimension(
  dimension: Dimension,
  context: DrawingContext,
): AnnotationFigure | undefined {
  const {
    text,
    view: { cropBox },
  } = context;
  const [position] = dimension.geometry;
  const references = resolveReferences(context, dimension.refs).filter(
    ({ curve }) => !cropBox || hasBoundsOverlap2(cropBox, calculateBounds2(tessellateCurve(curve))),
  );
  const addSuffix = (value: string): string => `${value} ${dimension.text}`.trim();
  switch (dimension.measure) {
    case 'aligned': {
      const chain = layOutChain(references, position);
      return (
        chain &&
        drawChain(
          chain,
          length => addSuffix(text.formatLength(roundMeasuredLength(length))),
          context,
        )
      );
    }
    case 'angle': {
      const angle = layOutAngle(references, position);
      return angle && drawAngle(angle, degrees => addSuffix(text.formatAngle(degrees)), context);
    }
    case 'radius': {
      const layout = layOutRadius(references, position);
      return (
        layout &&
        drawRadius(
          layout,
          radius => addSuffix(`R ${text.formatLength(roundMeasuredLength(radius))}`),
          context,
        )
      );
    }
  }
}

/** The handle of a chain is on its first mark, where it covers no value. */
function listHandles(
  dimension: Dimension,
  context: AnnotationContext,
): AnnotationHandle<Dimension>[] {
  const [position] = dimension.geometry;
  const references = resolveReferences(context, dimension.refs);
  const chain = dimension.measure === 'aligned' ? layOutChain(references, position) : undefined;
  const angle = dimension.measure === 'angle' ? layOutAngle(references, position) : undefined;
  return [
    {
      key: 'position',
      kind: 'point',
      point: chain?.stations[0].point ?? (angle ? getCurveMidpoint(angle.arc) : position),
      axis: chain && getLeftNormal(chain.direction),
      moveTo: (draft, point) => {
        draft.geometry = [point];
      },
    },
  ];
}

export const dimensionDefinition: AnnotationDefinition<Dimension> = {
  ...ANNOTATION_BEHAVIOUR,
  labelKey: 'annotations:kinds.dimension',
  parameters: PARAMETERS,
  drawFigure: drawDimension,
  getHandles: createHandleGetter(listHandles),
  validate: validateReferenceCount,
  updateFromDependencies: updateDimension,
  updateAfterSplit: updateDimensionAfterSplit,
  completeCopy: (copy, { model, deleteRecord }) => {
    // The view that it is pasted into may not show what it measures.
    if (measureDimension(copy, getAnnotationContext(model, copy)) === null) {
      deleteRecord(copy.id);
    }
  },
  transform: (draft, transform, { transformedIds }) => {
    ANNOTATION_BEHAVIOUR.transform(draft, transform);
    if (isReflection(transform.plan)) {
      draft.refs = draft.refs.map(reference =>
        transformedIds.has(reference.elementId) ? mirrorReference(reference) : reference,
      );
    }
  },
};
