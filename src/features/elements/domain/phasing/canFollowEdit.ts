import { canElementsCoexist, type ElementBase, type RecordReader } from '#features/model/domain';

/** Tells whether an edit may drag `neighbour` along. Editing an option never changes the main model. */
export function canFollowEdit(
  records: RecordReader,
  neighbour: ElementBase,
  edited: ElementBase,
): boolean {
  return (
    (edited.designOptionId === null || edited.designOptionId === neighbour.designOptionId) &&
    canElementsCoexist(records, neighbour, edited)
  );
}
