import type { Transaction } from '#features/model/domain';
import { getNextNumber, type NumberedCategory } from './getNextNumber';

const nextNumbersByTransaction = new WeakMap<Transaction, Map<NumberedCategory, number>>();

/**
 * Returns consecutive numbers for the copies of one transaction, which must number nothing else
 * between them. Only the first call searches the model, so a large array takes linear time.
 */
export function takeCopyNumber(transaction: Transaction, category: NumberedCategory): string {
  const nextNumbers =
    nextNumbersByTransaction.get(transaction) ?? new Map<NumberedCategory, number>();
  const nextNumber =
    nextNumbers.get(category) ?? Number(getNextNumber(transaction.model, category));
  nextNumbersByTransaction.set(transaction, nextNumbers.set(category, nextNumber + 1));
  return String(nextNumber);
}
