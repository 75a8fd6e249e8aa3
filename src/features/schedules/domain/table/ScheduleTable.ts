import type {
  Element,
  Id,
  ParameterDescriptor,
  ParameterKind,
  ParameterValue,
} from '#features/model/domain';

export interface ScheduleCell {
  /** Undefined if the row's element lacks the column's parameter. */
  readonly parameter: ParameterDescriptor<Element> | undefined;
  readonly value: ParameterValue | null;
  readonly text: string;
  /** At a font size of 1. */
  readonly textWidth: number;
  /** Null for an empty cell. */
  readonly sortKey: number | string | null;
}

export interface ScheduleRow {
  readonly key: string;
  readonly elementId: Id;
  /** By parameter key. It also has those that the schedule only sorts or filters by. */
  readonly cells: Readonly<Record<string, ScheduleCell>>;
}

export interface ScheduleColumn {
  readonly key: string;
  readonly kind: ParameterKind;
  readonly label: string;
  /** The label, with the unit if the cells omit it. */
  readonly heading: string;
  readonly isNumeric: boolean;
  /** Empty for a column without a total. */
  readonly totalText: string;
  /** Of the widest cell, heading or total, at a font size of 1. */
  readonly textWidth: number;
}

export interface ScheduleTable {
  readonly columns: readonly ScheduleColumn[];
  readonly rows: readonly ScheduleRow[];
}
