import type { Point2 } from '#shared/domain/geometry';

/** Lengths are in mm and angles in degrees. `number` is a count or a factor. */
export type ValueKind = 'length' | 'angle' | 'number';

/** A value that the user can tap and type. */
export interface ValueLabel {
  /** Unique among the labels that are shown together. */
  readonly key: string;
  readonly kind: ValueKind;
  /** A translation key with its namespace. */
  readonly labelKey: string;
  readonly value: number;
  /** The centre of the label in view coordinates; null to show it in the tool's bar. */
  readonly position: Point2 | null;
  /** True to show it in the tool's bar as well as at `position`. */
  readonly isRepeatedInBar?: boolean;
}

/** A dimension line parallel to the measured segment from `start` to `end`. */
export interface Dimension {
  readonly start: Point2;
  readonly end: Point2;
  /** In view mm. */
  readonly leftOffset: number;
}

/** A `ValueLabel` as a tool presents it. The session draws its `dimension`. */
export interface ToolValue extends ValueLabel {
  readonly dimension?: Dimension;
}

/** A value of `Target` together with the edit that typing it makes. */
export interface EditableValue<Target> extends ToolValue {
  applyValue(value: number): Target;
}
