import type { Draft } from 'immer';
import { getBaseLineCurve } from '#features/elements/domain';
import { getElement } from '#features/model/domain';
import type {
  AnnotationOf,
  BooleanParameter,
  ModelTransform,
  RecordSplit,
  Transaction,
  TransformContext,
  Wall,
} from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import {
  getClosestCurvePoint,
  getDistance2,
  isReflection,
  transformPoint,
} from '#shared/domain/geometry';
import {
  ANNOTATION_BEHAVIOUR,
  createHandleGetter,
  followDependencies,
  getViewTransform,
} from '../annotationBehaviour';
import { getAnnotationContext, type AnnotationContext } from '../AnnotationContext';
import type { AnnotationDefinition } from '../AnnotationDefinition';
import { COMMON_PARAMETERS } from '../annotationParameters';
import { drawTag } from './drawTag';
import { placeTag } from './placeTag';
import {
  findTagAnchor,
  findTaggedElement,
  getTagOffset,
  getTagPosition,
  getWallAnchor,
  type TagAnchor,
} from './tagAnchor';

type Tag = AnnotationOf<'tag'>;

function createOption(key: 'hasLeader' | 'hasSize'): BooleanParameter<Tag> {
  return {
    key,
    labelKey: `annotations:parameters.${key}`,
    group: 'general',
    kind: 'boolean',
    isToolOption: true,
    getValue: tag => tag[key],
    setValue: (draft, value) => {
      draft[key] = value;
    },
  };
}

function findAnchor(tag: Tag, context: AnnotationContext): TagAnchor | undefined {
  const element = findTaggedElement(context, tag.refs[0].elementId);
  return element && findTagAnchor(context, element);
}

/** A tag that is transformed together with its element already follows it. */
function transformTag(
  draft: Draft<Tag>,
  transform: ModelTransform,
  { model, transformedIds }: TransformContext,
): void {
  if (transformedIds.has(draft.refs[0].elementId)) {
    draft.geometry[0].y *= isReflection(transform.plan) ? -1 : 1;
    return;
  }
  const anchor = findAnchor(draft, getAnnotationContext(model, draft));
  if (anchor) {
    const position = transformPoint(getViewTransform(transform), getTagPosition(anchor, draft));
    draft.geometry = [getTagOffset(anchor, position)];
  }
}

/** The tag of a wall stays where it is, and names the nearer part. */
function updateAfterSplit(
  tag: Tag,
  { original, secondId }: RecordSplit,
  { model, putRecord }: Transaction,
): void {
  const context = getAnnotationContext(model, tag);
  const position = getTagPosition(getWallAnchor(context, original as Wall), tag);
  const [firstDistance, secondDistance] = [original.id, secondId].map(id => {
    const wall = getElement(model, 'wall', id);
    const point = isPlanView(context.view)
      ? getClosestCurvePoint(getBaseLineCurve(wall), position)
      : getWallAnchor(context, wall).origin;
    return getDistance2(point, position);
  });
  putRecord(
    'annotations',
    placeTag(context, tag, secondDistance < firstDistance ? secondId : original.id, position) ??
      tag,
  );
}

export const tagDefinition: AnnotationDefinition<Tag> = {
  ...ANNOTATION_BEHAVIOUR,
  labelKey: 'annotations:kinds.tag',
  parameters: [
    ...COMMON_PARAMETERS,
    createOption('hasLeader'),
    {
      ...createOption('hasSize'),
      isAvailable: ({ refs }, model) =>
        refs.every(({ elementId }) => model.findRecord('elements', elementId)?.category !== 'room'),
    },
  ],
  drawFigure: drawTag,
  transform: transformTag,
  updateAfterSplit,
  completeCopy: (copy, { model, deleteRecord }) => {
    if (!findAnchor(copy, getAnnotationContext(model, copy))) {
      deleteRecord(copy.id);
    }
  },
  updateFromDependencies: (tag, transaction) => {
    followDependencies(tag, transaction, 1);
  },
  getHandles: createHandleGetter<Tag>((tag, context) => {
    const anchor = findAnchor(tag, context);
    if (!anchor) {
      return [];
    }
    return [
      {
        key: 'position',
        kind: 'point',
        point: getTagPosition(anchor, tag),
        moveTo: (draft, point) => {
          draft.geometry = [getTagOffset(anchor, point)];
        },
      },
    ];
  }),
};
