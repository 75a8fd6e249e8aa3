import type { Draft } from 'immer';
import type { ModelReader } from '../derivation';
import type { Category } from '../schema';

/** In the order of the properties panel. The label of each is `model:parameterGroups.<name>`. */
export const PARAMETER_GROUPS = [
  'construction',
  'general',
  'location',
  'stairs',
  'constraints',
  'dimensions',
  'graphics',
  'extents',
  'identity',
  'phasing',
] as const;
export type ParameterGroup = (typeof PARAMETER_GROUPS)[number];

export type ParameterValue = number | string | boolean;

/** `label` is the user's own text; `labelKey` is a translation key with its namespace. */
export type ParameterChoice = { readonly value: string } & (
  { readonly label: string } | { readonly labelKey: string }
);

interface ParameterBase<Target, Value> {
  /** Descriptors of different categories that share a key are edited together. */
  readonly key: string;
  /** A translation key with its namespace. */
  readonly labelKey: string;
  readonly group: ParameterGroup;
  /** The translation key to show when `getValue` returns null. */
  readonly emptyLabelKey?: string;
  /** True if a tool offers it before placement. `record` is then not in the model yet. */
  readonly isToolOption?: boolean;
  isAvailable?(record: Target, model: ModelReader): boolean;
  /** Returns the name of the record that dictates the value, such as a view template. */
  findControllerName?(record: Target, model: ModelReader): string | undefined;
  getValue(record: Target, model: ModelReader): Value | null;
  /** Absent for a computed value. */
  setValue?(draft: Draft<Target>, value: Value, model: ModelReader): void;
}

/** Values are in mm, mm², mm³ and degrees. */
export interface NumberParameter<Target> extends ParameterBase<Target, number> {
  readonly kind: 'length' | 'area' | 'volume' | 'angle' | 'percentage' | 'integer';
}

export interface TextParameter<Target> extends ParameterBase<Target, string> {
  readonly kind: 'text';
  readonly isMultiline?: boolean;
}

export interface BooleanParameter<Target> extends ParameterBase<Target, boolean> {
  readonly kind: 'boolean';
}

export interface ChoiceParameter<Target> extends ParameterBase<Target, string> {
  readonly kind: 'choice';
  /** Present if the choices are the types of this category, which are chosen from pictures. */
  readonly typeCategory?: Category;
  listChoices(record: Target, model: ModelReader): ParameterChoice[];
}

/** One value of a record that the user can read or edit. */
export type ParameterDescriptor<Target> =
  | NumberParameter<Target>
  | TextParameter<Target>
  | BooleanParameter<Target>
  | ChoiceParameter<Target>;

export type ParameterKind = ParameterDescriptor<unknown>['kind'];

/** Calls `setValue`. The record's schema rejects a `value` of the wrong type when it is written. */
export function applyParameterValue<Target>(
  parameter: ParameterBase<Target, ParameterValue>,
  draft: Draft<Target>,
  value: ParameterValue,
  model: ModelReader,
): void {
  parameter.setValue?.(draft, value, model);
}
