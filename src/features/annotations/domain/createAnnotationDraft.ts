import type { AnnotationKind, AnnotationOf, Id, RecordReader } from '#features/model/domain';
import { createAnnotationError } from './annotationErrors';
import { listAnnotationStyles } from './annotationQueries';

/** Returns an annotation with the default options of `kind`, which has no position and no id yet. */
export function createAnnotationDraft<Kind extends AnnotationKind>(
  records: RecordReader,
  kind: Kind,
  viewId: Id,
): AnnotationOf<Kind> {
  const [style] = listAnnotationStyles(records, kind);
  if (!style) {
    throw createAnnotationError('styleRequired', `the project has no style of kind "${kind}"`);
  }
  const base = {
    id: 'draft',
    viewId,
    styleId: style.id,
    pinned: false,
    refs: [],
    geometry: [],
    text: '',
  };
  const drafts: { [DraftKind in AnnotationKind]: AnnotationOf<DraftKind> } = {
    dimension: { ...base, kind: 'dimension', measure: 'aligned', wallLine: 'finish' },
    tag: { ...base, kind: 'tag', hasLeader: false, hasSize: false },
    text: { ...base, kind: 'text', rotation: 0, alignment: 'left' },
    spotElevation: { ...base, kind: 'spotElevation' },
    detailLine: { ...base, kind: 'detailLine' },
    filledRegion: { ...base, kind: 'filledRegion', boundary: [] },
  };
  return drafts[kind];
}
