import { RuleError } from './RuleError';

/** Returns undefined if `getValue` throws a `RuleError`. */
export function ignoreRuleError<Value>(getValue: () => Value): Value | undefined {
  try {
    return getValue();
  } catch (error) {
    if (error instanceof RuleError) {
      return undefined;
    }
    throw error;
  }
}
