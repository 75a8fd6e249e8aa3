import type { Transaction } from '#features/model/domain';
import type { WallShape } from '../joins';

/** A wall that the user has just edited. */
export interface WallEdit {
  readonly transaction: Transaction;
  readonly before: WallShape;
  readonly after: WallShape;
  /** The walls that it touched and that may follow it. */
  readonly neighbours: readonly WallShape[];
}
