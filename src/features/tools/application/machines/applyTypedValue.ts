import { RuleError } from '#shared/domain/errors';
import type { EditableValue, ToolValue } from '../../domain';
import type { ToolEvent } from '../Tool';
import type { ToolHost } from '../ToolHost';

export type ValueEvent = Extract<ToolEvent, { type: 'value' }>;

const LAST_KEY_PREFIX = 'last.';

/** Gives the values of the last commit keys that differ from those of the step in progress. */
export function markAsLast<Value extends ToolValue>(values: readonly Value[]): Value[] {
  return values.map(value => ({ ...value, key: LAST_KEY_PREFIX + value.key }));
}

export function isLastValueKey(key: string): boolean {
  return key.startsWith(LAST_KEY_PREFIX);
}

/** Returns undefined if `event` names none of `values`, repeats a committed value, or is refused. */
export function applyTypedValue<Target>(
  host: ToolHost,
  values: readonly EditableValue<Target>[],
  event: ValueEvent,
): Target | undefined {
  const target = values.find(({ key }) => key === event.key);
  if (!target || (isLastValueKey(event.key) && target.value === event.value)) {
    return undefined;
  }
  try {
    return target.applyValue(event.value);
  } catch (error) {
    if (!(error instanceof RuleError)) {
      throw error;
    }
    host.reportRefusal(error);
    return undefined;
  }
}
