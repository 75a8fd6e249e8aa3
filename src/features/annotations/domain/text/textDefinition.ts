import type { Draft } from 'immer';
import { textAlignmentSchema } from '#features/model/domain';
import type {
  AnnotationOf,
  ModelReader,
  ModelTransform,
  ParameterDescriptor,
} from '#features/model/domain';
import {
  add2,
  addScaled2,
  convertToDegrees,
  convertToRadians,
  createUnitVector,
  getDirection2,
  getVectorAngle,
  isReflection,
  transformPoint,
} from '#shared/domain/geometry';
import {
  ANNOTATION_BEHAVIOUR,
  createHandleGetter,
  getViewTransform,
  transformGeometry,
} from '../annotationBehaviour';
import type { AnnotationDefinition } from '../AnnotationDefinition';
import { createAnnotationError } from '../annotationErrors';
import { COMMON_PARAMETERS } from '../annotationParameters';
import { getReadingDirection } from '../graphics/createLabel';
import { drawText } from './drawText';

type Text = AnnotationOf<'text'>;

const MAXIMUM_LEADER_COUNT = 8;
const MIRRORED_ALIGNMENTS = { left: 'right', centre: 'centre', right: 'left' } as const;

/** From the text to the tip of its first leader, in paper mm. Each further one is that much lower. */
const NEW_LEADER_OFFSET = { x: -12, y: -6 };

function setLeaderCount(draft: Draft<Text>, count: number, model: ModelReader): void {
  if (!Number.isInteger(count) || count < 0 || count > MAXIMUM_LEADER_COUNT) {
    throw createAnnotationError(
      'leaderCountOutOfRange',
      `count must be an integer from 0 to ${MAXIMUM_LEADER_COUNT}, received ${count}`,
      { maximum: MAXIMUM_LEADER_COUNT },
    );
  }
  const { scale } = model.getRecord('views', draft.viewId);
  const { x, y } = NEW_LEADER_OFFSET;
  draft.geometry = Array.from(
    { length: count + 1 },
    (_, index) =>
      draft.geometry[index] ?? addScaled2(draft.geometry[0], { x, y: y * index }, scale),
  );
}

const PARAMETERS: ParameterDescriptor<Text>[] = [
  ...COMMON_PARAMETERS,
  {
    key: 'text',
    labelKey: 'annotations:parameters.text',
    group: 'general',
    kind: 'text',
    isMultiline: true,
    getValue: annotation => annotation.text,
    setValue: (draft, text) => {
      draft.text = text.trimEnd();
    },
  },
  {
    key: 'alignment',
    labelKey: 'annotations:parameters.alignment',
    group: 'general',
    kind: 'choice',
    isToolOption: true,
    listChoices: () =>
      textAlignmentSchema.options.map(value => ({
        value,
        labelKey: `annotations:alignments.${value}`,
      })),
    getValue: annotation => annotation.alignment,
    setValue: (draft, value) => {
      draft.alignment = textAlignmentSchema.parse(value);
    },
  },
  {
    key: 'rotation',
    labelKey: 'annotations:parameters.rotation',
    group: 'general',
    kind: 'angle',
    isToolOption: true,
    getValue: annotation => annotation.rotation,
    setValue: (draft, rotation) => {
      draft.rotation = rotation;
    },
  },
  {
    key: 'leaderCount',
    labelKey: 'annotations:parameters.leaderCount',
    group: 'general',
    kind: 'integer',
    getValue: annotation => annotation.geometry.length - 1,
    setValue: setLeaderCount,
  },
];

/** Mirrored text stays readable, and extends to the other side of its position instead. */
function transformText(draft: Draft<Text>, modelTransform: ModelTransform): void {
  const transform = getViewTransform(modelTransform);
  const pointAhead = transformPoint(
    transform,
    add2(draft.geometry[0], createUnitVector(convertToRadians(draft.rotation))),
  );
  transformGeometry(draft, transform);
  const direction = getDirection2(draft.geometry[0], pointAhead);
  const textDirection = isReflection(transform) ? getReadingDirection(direction) : direction;
  draft.rotation = convertToDegrees(getVectorAngle(textDirection));
  if (textDirection !== direction) {
    draft.alignment = MIRRORED_ALIGNMENTS[draft.alignment];
  }
}

export const textDefinition: AnnotationDefinition<Text> = {
  ...ANNOTATION_BEHAVIOUR,
  labelKey: 'annotations:kinds.text',
  parameters: PARAMETERS,
  drawFigure: drawText,
  transform: transformText,
  validate: ({ id, text }) => {
    if (text.trim() === '') {
      throw createAnnotationError('emptyText', `text of annotation "${id}" must not be empty`);
    }
  },
  getHandles: createHandleGetter<Text>(({ geometry }) =>
    geometry.map((point, index) => ({
      key: `point:${index}`,
      kind: 'point',
      point,
      moveTo: (draft, target) => {
        draft.geometry[index] = target;
      },
    })),
  ),
};
