import { findDefinition } from '#features/model/domain';
import type {
  DefinitionTable,
  ModelReader,
  ModelRecord,
  ParameterChoice,
  ParameterDescriptor,
  ParameterValue,
  RecordEntry,
} from '#features/model/domain';
import { ignoreRuleError } from '#shared/domain/errors';

export interface ParameterRow {
  readonly parameter: ParameterDescriptor<ModelRecord>;
  /** Null if the records have different values, or none. */
  readonly value: ParameterValue | null;
  readonly isMixed: boolean;
  /** True if `value` is the sum over several records. */
  readonly isTotal: boolean;
  readonly choices: readonly ParameterChoice[];
  /** The name of the view template that dictates the value. */
  readonly controllerName?: string;
}

/** Returns the parameters that all of `entries` have, in the order of the first. */
export function listParameterRows(
  model: ModelReader,
  definitions: DefinitionTable,
  entries: readonly RecordEntry[],
  isIncluded: (parameter: ParameterDescriptor<ModelRecord>) => boolean = () => true,
): ParameterRow[] {
  const parameterLists = entries.map(entry =>
    (findDefinition(definitions, entry)?.parameters ?? []).filter(
      parameter => isIncluded(parameter) && (parameter.isAvailable?.(entry.record, model) ?? true),
    ),
  );
  return (parameterLists[0] ?? []).flatMap(parameter => {
    const matches = parameterLists.flatMap(
      list => list.find(({ key, kind }) => key === parameter.key && kind === parameter.kind) ?? [],
    );
    if (matches.length < entries.length) {
      return [];
    }
    const values = matches.map(
      (match, index) => ignoreRuleError(() => match.getValue(entries[index].record, model)) ?? null,
    );
    return {
      // The row is read-only if any of the records computes the value.
      parameter: matches.find(match => !match.setValue) ?? parameter,
      choices: parameter.kind === 'choice' ? parameter.listChoices(entries[0].record, model) : [],
      controllerName: parameter.findControllerName?.(entries[0].record, model),
      ...combineValues(parameter, values),
    };
  });
}

function combineValues(
  { kind }: ParameterDescriptor<ModelRecord>,
  values: readonly (ParameterValue | null)[],
): Pick<ParameterRow, 'value' | 'isMixed' | 'isTotal'> {
  if (values.length > 1 && (kind === 'area' || kind === 'volume')) {
    const total = values.reduce<number>((sum, value) => sum + Number(value), 0);
    return { value: total, isMixed: false, isTotal: true };
  }
  const isMixed = values.some(value => !isSameValue(value, values[0]));
  return { value: isMixed ? null : values[0], isMixed, isTotal: false };
}

/** Computed lengths and angles differ by rounding, below the precision that is displayed. */
const NUMBER_TOLERANCE = 0.005;

function isSameValue(a: ParameterValue | null, b: ParameterValue | null): boolean {
  return typeof a === 'number' && typeof b === 'number'
    ? Math.abs(a - b) < NUMBER_TOLERANCE
    : a === b;
}
