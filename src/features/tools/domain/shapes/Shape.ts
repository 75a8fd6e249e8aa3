import type { Curve, Point2, Vector2 } from '#shared/domain/geometry';
import type { SnapOptions } from '../snapping/Snap';
import type { EditableValue } from '../values/ValueLabel';

/** The length of a side that has only a direction so far. It is displayed as 0. */
export const UNSET_LENGTH_MM = 0.04;

export interface ShapeValue extends EditableValue<readonly Point2[]> {
  /** True if the figure cannot be placed while this value is 0. */
  readonly isSize?: boolean;
}

/** How picked points become curves. Functions that take `points` also take an incomplete list. */
export interface Shape {
  /** The prompt for each point, so its length is the number of points. */
  readonly promptKeys: readonly string[];
  /** True if the next figure starts at the second point of this one. */
  readonly isChained: boolean;
  /** Returns the options for the point after `points`, which has at least one. */
  getSnapOptions(points: readonly Point2[]): SnapOptions;
  /** Returns the point that typed values start from when no pointer gives one. */
  getDefaultPoint(points: readonly Point2[], direction?: Vector2): Point2;
  /** Corrects picked points before typed values apply. */
  adjustPoints?(points: readonly Point2[], mmPerPoint: number): readonly Point2[];
  createCurves(points: readonly Point2[]): Curve[];
  /** `applyValue` throws a `RuleError` for a value that the shape cannot have. */
  listValues(points: readonly Point2[], mmPerPoint: number): ShapeValue[];
}

export interface Figure {
  readonly shape: Shape;
  readonly points: readonly Point2[];
}
