import type { Command, Id } from '#features/model/domain';
import type { Frame3, Point3 } from '#shared/domain/geometry';
import { editRecords } from './editRecords';

interface MoveHandleInput {
  readonly id: Id;
  readonly handleKey: string;
  /** Ignored by a flip handle. */
  readonly position: Point3;
  readonly viewFrame: Frame3;
}

export function moveHandle({ id, handleKey, position, viewFrame }: MoveHandleInput): Command {
  return transaction =>
    editRecords([id], (draft, record, definition) =>
      definition
        ?.getHandles?.(record, transaction.model, viewFrame)
        .find(handle => handle.key === handleKey)
        ?.moveTo(draft, position, transaction.model),
    )(transaction);
}
