import type {
  Annotation,
  AnnotationKind,
  AnnotationStyle,
  Id,
  ModelReader,
  RecordReader,
} from '#features/model/domain';

/** Returns the annotations of a view, or those that refer to any other record, sorted by id. */
export function listAnnotations(model: ModelReader, recordId: Id): Annotation[] {
  return model
    .listDependents(recordId)
    .flatMap(entry => (entry.table === 'annotations' ? entry.record : []));
}

export function isTagged(model: ModelReader, elementId: Id, viewId: Id): boolean {
  return listAnnotations(model, elementId).some(
    annotation => annotation.kind === 'tag' && annotation.viewId === viewId,
  );
}

/** The default style is first. */
export function listAnnotationStyles(
  records: RecordReader,
  kind: AnnotationKind,
): AnnotationStyle[] {
  return records
    .listRecords('annotationStyles')
    .filter(style => style.kind === kind)
    .sort((a, b) => a.order - b.order);
}
