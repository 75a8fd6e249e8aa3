import type { Draft } from 'immer';
import { transformSketch } from '#features/elements/domain';
import type {
  Annotation,
  Handle,
  ModelReader,
  ModelTransform,
  RecordDefinition,
  Transaction,
} from '#features/model/domain';
import { getViewFrame, isFrameOfView } from '#features/views/domain';
import {
  convertToLocalPoint,
  convertToWorldPoint,
  convertToWorldVector,
  createReflection,
  dot3,
} from '#shared/domain/geometry';
import type { Frame3, Point2, Transform2, Vector2 } from '#shared/domain/geometry';
import { getAnnotationContext, type AnnotationContext } from './AnnotationContext';

const REVERSED_VIEW_TRANSFORM = createReflection({ x: 0, y: 0 }, { x: 0, y: 1 });

/** A `Handle` in view coordinates. */
export interface AnnotationHandle<Target> {
  readonly key: string;
  readonly kind: Handle<Target>['kind'];
  readonly point: Point2;
  readonly axis?: Vector2;
  moveTo(draft: Draft<Target>, point: Point2): void;
}

export function createHandleGetter<Target extends Annotation>(
  listHandles: (annotation: Target, context: AnnotationContext) => AnnotationHandle<Target>[],
): (annotation: Target, model: ModelReader, frame: Frame3) => Handle<Target>[] {
  return (annotation, model, frame) => {
    const context = getAnnotationContext(model, annotation);
    const handles = isFrameOfView(frame, context.view, model)
      ? listHandles(annotation, context)
      : [];
    return handles.map(({ key, kind, point, axis, moveTo }) => ({
      key,
      kind,
      position: convertToWorldPoint(frame, { ...point, z: 0 }),
      direction: axis && convertToWorldVector(frame, { ...axis, z: 0 }),
      moveTo: (draft, position) => {
        const { x, y } = convertToLocalPoint(frame, position);
        moveTo(draft, { x, y });
      },
    }));
  };
}

export function getViewTransform({ plan, view }: ModelTransform): Transform2 {
  return view ?? plan;
}

/**
 * Deletes `annotation` with its view, or when fewer than `minimumReferenceCount` of its references
 * remain. Returns false if it was deleted.
 */
export function followDependencies(
  annotation: Annotation,
  transaction: Transaction,
  minimumReferenceCount = 0,
): boolean {
  const { model } = transaction;
  const refs = annotation.refs.filter(({ elementId }) => model.locateRecord(elementId));
  if (!model.findRecord('views', annotation.viewId) || refs.length < minimumReferenceCount) {
    transaction.deleteRecord(annotation.id);
    return false;
  }
  if (refs.length < annotation.refs.length) {
    transaction.putRecord('annotations', { ...annotation, refs });
  } else if (isUnedited(annotation, transaction) && isViewReversed(annotation, transaction)) {
    transaction.updateRecord('annotations', annotation, draft =>
      transformGeometry(draft, REVERSED_VIEW_TRANSFORM),
    );
  }
  return true;
}

export function isUnedited({ id }: Annotation, { model, previous }: Transaction): boolean {
  return previous.findRecord('annotations', id) === model.findRecord('annotations', id);
}

function isViewReversed({ viewId }: Annotation, { model, previous }: Transaction): boolean {
  const [before, after] = [previous, model].map(records =>
    getViewFrame(records.getRecord('views', viewId), records),
  );
  return dot3(before.xAxis, after.xAxis) < 0;
}

export function transformGeometry(draft: Draft<Annotation>, transform: Transform2): void {
  [draft.geometry] = transformSketch(transform, [draft.geometry]);
  if (draft.kind === 'filledRegion') {
    draft.boundary = transformSketch(transform, draft.boundary);
  }
}

/** The defaults of every kind of annotation. */
export const ANNOTATION_BEHAVIOUR = {
  getPinnedPoints: annotation => annotation.geometry,
  updateFromDependencies: (annotation, transaction) => {
    followDependencies(annotation, transaction);
  },
  transform: (draft, transform) => transformGeometry(draft, getViewTransform(transform)),
} satisfies Partial<RecordDefinition<Annotation>>;
