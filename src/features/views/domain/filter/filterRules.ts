import type { FilterRule, ParameterKind, ParameterValue } from '#features/model/domain';
import { normalizeSearchText } from '#shared/domain/naming';

type FilterOperator = FilterRule['op'];

/** A parameter that a rule can test. Its text is translated. */
export interface FilterField {
  readonly key: string;
  readonly label: string;
  readonly kind: ParameterKind;
  readonly choices: readonly { value: string; label: string }[];
}

/** In mm, mm² and mm³, so that a value equals the rounded number that is displayed for it. */
const TOLERANCES: Partial<Record<ParameterKind, number>> = { length: 0.5, area: 5e3, volume: 5e5 };
const DEFAULT_TOLERANCE = 0.005;

/** The first operator is the default. */
export function listFilterOperators(kind: ParameterKind): FilterOperator[] {
  switch (kind) {
    case 'text':
      return ['contains', 'equals', 'notEquals', 'isEmpty', 'isNotEmpty'];
    case 'choice':
      return ['equals', 'notEquals'];
    case 'boolean':
      return ['equals'];
    default:
      return ['greaterThan', 'lessThan', 'equals', 'notEquals'];
  }
}

export function createFilterRule({ key, kind, choices }: FilterField): FilterRule {
  const values: Partial<Record<ParameterKind, ParameterValue>> = {
    text: '',
    boolean: true,
    choice: choices[0]?.value ?? '',
  };
  return { param: key, op: listFilterOperators(kind)[0], value: values[kind] ?? 0 };
}

function normalizeValue(value: ParameterValue | null): string {
  return normalizeSearchText(String(value ?? '')).trim();
}

function isEqualValue(kind: ParameterKind, a: ParameterValue | null, b: ParameterValue): boolean {
  if (typeof a === 'number') {
    return Math.abs(a - Number(b)) <= (TOLERANCES[kind] ?? DEFAULT_TOLERANCE);
  }
  return kind === 'text' ? normalizeValue(a) === normalizeValue(b) : a === b;
}

/** Text is compared without case and accents. `value` is null if the element has none. */
export function isRuleSatisfied(
  rule: FilterRule,
  kind: ParameterKind,
  value: ParameterValue | null,
): boolean {
  switch (rule.op) {
    case 'equals':
      return isEqualValue(kind, value, rule.value);
    case 'notEquals':
      return !isEqualValue(kind, value, rule.value);
    case 'lessThan':
      return value !== null && value < rule.value && !isEqualValue(kind, value, rule.value);
    case 'greaterThan':
      return value !== null && value > rule.value && !isEqualValue(kind, value, rule.value);
    case 'contains':
      return normalizeValue(value).includes(normalizeValue(rule.value));
    case 'isEmpty':
      return normalizeValue(value) === '';
    case 'isNotEmpty':
      return normalizeValue(value) !== '';
  }
}
