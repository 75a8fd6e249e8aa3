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
import { completeJob, mapInBatches, type Job } from '#shared/domain/job';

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

/** One computed value can need the solids of an element. */
const ENTRIES_PER_STEP = 10;

type Parameter = ParameterDescriptor<ModelRecord>;

/** Returns the parameters that all of `entries` have, in the order of the first. */
export function* readParameterRows(
  model: ModelReader,
  definitions: DefinitionTable,
  entries: readonly RecordEntry[],
  isIncluded: (parameter: Parameter) => boolean = () => true,
): Job<ParameterRow[]> {
  const parameterLists = yield* mapInBatches(
    entries,
    entry =>
      (findDefinition(definitions, entry)?.parameters ?? []).filter(
        parameter =>
          isIncluded(parameter) && (parameter.isAvailable?.(entry.record, model) ?? true),
      ),
    ENTRIES_PER_STEP,
  );
  const rows: ParameterRow[] = [];
  for (const parameter of parameterLists[0] ?? []) {
    const isMatch = ({ key, kind }: Parameter): boolean =>
      key === parameter.key && kind === parameter.kind;
    if (parameterLists.every(list => list.some(isMatch))) {
      const matches = parameterLists.flatMap(list => list.find(isMatch) ?? []);
      rows.push(yield* readRow(model, entries, matches));
    }
  }
  return rows;
}

export function listParameterRows(...args: Parameters<typeof readParameterRows>): ParameterRow[] {
  return completeJob(readParameterRows(...args));
}

/** `parameters` has the same parameter of each entry. */
function* readRow(
  model: ModelReader,
  entries: readonly RecordEntry[],
  parameters: readonly Parameter[],
): Job<ParameterRow> {
  const [parameter] = parameters;
  const values = yield* mapInBatches(
    entries,
    ({ record }, index) => ignoreRuleError(() => parameters[index].getValue(record, model)) ?? null,
    ENTRIES_PER_STEP,
  );
  return {
    // The row is read-only if any of the records computes the value.
    parameter: parameters.find(({ setValue }) => !setValue) ?? parameter,
    choices: parameter.kind === 'choice' ? parameter.listChoices(entries[0].record, model) : [],
    controllerName: parameter.findControllerName?.(entries[0].record, model),
    ...combineValues(parameter, values),
  };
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
