import type { SnapKind } from '#features/settings/domain';
import type { SnapCandidate } from '#features/views/domain';
import type { Bounds2, Curve, Point2, Vector2 } from '#shared/domain/geometry';

/** The label of each is `tools:snaps.<name>`. */
export type SnapName = SnapKind | 'rightAngle' | 'origin' | 'drawnOpening';

/** One reason why the pointer moved to the snapped point. */
export interface SnapCause {
  readonly name: SnapName;
  /** The start of a dashed guide to the snapped point. */
  readonly source?: Point2;
}

export interface Snap {
  readonly point: Point2;
  /** Empty if nothing attracted the pointer; two where two guides cross. */
  readonly causes: readonly SnapCause[];
}

/** A line or circle on which the snapped point can lie. Length steps count from `curve.start`. */
export interface SnapGuide extends SnapCause {
  readonly curve: Curve;
}

export type SnapLine = Pick<SnapCandidate, 'kind' | 'curve'> & Partial<SnapCandidate>;

/** What a tool knows about the point that it asks for. */
export interface SnapOptions {
  /** The previous point, from which lengths and angles are measured. */
  readonly anchor?: Point2;
  /** The unit direction of the line through `anchor` that the point is restricted to. */
  readonly axis?: Vector2;
  /** True if the point is the corner of a rectangle opposite `anchor`. */
  readonly isOppositeCorner?: boolean;
  /** True for walls, which join at the ends of base lines rather than at the corners of faces. */
  readonly isBaseLinePreferred?: boolean;
  /** Lines that are not in the model, such as those of a sketch. */
  readonly extraLines?: readonly SnapLine[];
}

export interface SnapQuery extends SnapOptions {
  readonly point: Point2;
  readonly toleranceMm: number;
  readonly mmPerPoint: number;
  /** In mm; 0 for none. */
  readonly lengthStep: number;
  readonly enabledKinds: readonly SnapKind[];
  /** The project's origin, in views that show it. */
  readonly origin?: Point2;
  listLines(bounds: Bounds2): readonly SnapLine[];
  /** Returns the parts of `line` that the view shows. It costs too much for a wide search. */
  listVisibleLines(line: SnapLine): readonly SnapLine[];
}
