import type { RuleError } from '#shared/domain/errors';

export type TransactionResult<Value> =
  | { readonly isSuccess: true; readonly value: Value }
  | { readonly isSuccess: false; readonly error: RuleError };

/** Returns the value of `result`, or throws its error. */
export function unwrapResult<Value>(result: TransactionResult<Value>): Value {
  if (!result.isSuccess) {
    throw result.error;
  }
  return result.value;
}
