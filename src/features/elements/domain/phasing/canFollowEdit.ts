import {
  canElementsCoexist,
  getPhaseOrder,
  type ElementBase,
  type RecordReader,
} from '#features/model/domain';

/**
 * Tells whether an edit may drag `neighbour` along. Editing an option never changes the main model,
 * and editing new work never changes an earlier phase.
 */
export function canFollowEdit(
  records: RecordReader,
  neighbour: ElementBase,
  edited: ElementBase,
): boolean {
  return (
    (edited.designOptionId === null || edited.designOptionId === neighbour.designOptionId) &&
    getPhaseOrder(records, neighbour.phaseCreatedId) >=
      getPhaseOrder(records, edited.phaseCreatedId) &&
    canElementsCoexist(records, neighbour, edited)
  );
}
