import type {
  BooleanParameter,
  ModelReader,
  NumberParameter,
  ParameterGroup,
  TextParameter,
} from '#features/model/domain';

/** Describes a stored length, which a tool also offers before placement. */
export function createLengthFieldParameter<Field extends string>(
  field: Field,
  group: ParameterGroup,
): NumberParameter<Record<Field, number>> {
  return { ...describeField<Field, number>(field), kind: 'length', group, isToolOption: true };
}

export function createTextFieldParameter<Field extends string>(
  field: Field,
): TextParameter<Record<Field, string>> {
  return { ...describeField<Field, string>(field), kind: 'text', group: 'identity' };
}

export function createBooleanFieldParameter<Field extends string>(
  field: Field,
): BooleanParameter<Record<Field, boolean>> {
  return { ...describeField<Field, boolean>(field), kind: 'boolean', group: 'constraints' };
}

/** Describes a computed size. */
export function createQuantityParameter<Target>(
  key: string,
  kind: NumberParameter<Target>['kind'],
  getValue: (record: Target, model: ModelReader) => number,
): NumberParameter<Target> {
  return { key, labelKey: `elements:parameters.${key}`, group: 'dimensions', kind, getValue };
}

interface FieldDescription<Field extends string, Value> {
  readonly key: string;
  readonly labelKey: string;
  getValue(record: Record<Field, Value>): Value;
  setValue(draft: unknown, value: Value): void;
}

function describeField<Field extends string, Value>(field: Field): FieldDescription<Field, Value> {
  return {
    key: field,
    labelKey: `elements:parameters.${field}`,
    getValue: record => record[field],
    setValue: (draft: Record<Field, Value>, value) => {
      draft[field] = value;
    },
  };
}
