import { createBulkCommand, mapEditItems } from '#features/model/domain';
import type { Annotation, Command, Id } from '#features/model/domain';
import { createAnnotationError, getAnnotationContext, measureDimension } from '../domain';

/** Inserts `drafts` with new ids, and returns those. */
export function createAnnotations(drafts: readonly Annotation[]): Command<Id[]> {
  return createBulkCommand(transaction =>
    mapEditItems(drafts, draft => {
      const id = transaction.createId();
      putAnnotation({ ...draft, id })(transaction);
      return id;
    }),
  );
}

/** Refuses a dimension that would be invisible. */
export function putAnnotation(annotation: Annotation): Command {
  return ({ model, putRecord }) => {
    const context = getAnnotationContext(model, annotation);
    if (annotation.kind === 'dimension' && measureDimension(annotation, context) === null) {
      throw createAnnotationError(
        'nothingToMeasure',
        `refs of dimension "${annotation.id}" give no ${annotation.measure} value`,
      );
    }
    putRecord('annotations', annotation);
  };
}
