import type { CurtainWall, Transaction } from '#features/model/domain';
import { takeCopyNumber } from '../../numbering/takeCopyNumber';

export function renumberCopiedDoors(draft: CurtainWall, transaction: Transaction): void {
  for (const { params } of draft.panelOverrides) {
    if (params?.mark) {
      params.mark = takeCopyNumber(transaction, 'door');
    }
  }
}

/** The second part of a split starts as a copy, but its doors are the original ones. */
export function restoreDoorMarks(
  first: CurtainWall,
  second: CurtainWall,
  transaction: Transaction,
): void {
  transaction.updateRecord('elements', second, draft =>
    draft.panelOverrides.forEach((override, index) => {
      override.params &&= first.panelOverrides[index].params;
    }),
  );
}
