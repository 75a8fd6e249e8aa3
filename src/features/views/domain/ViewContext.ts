import type { Id, Reference, View } from '#features/model/domain';
import type { Bounds2, Frame3, Point2, Point3, Region } from '#shared/domain/geometry';

/** A `Reference` whose curve is in view coordinates. */
export interface SnapCandidate extends Reference {
  readonly recordId: Id;
}

/** What a view shows of one record, for selection highlights and previews. */
export interface RecordOutline {
  readonly regions: readonly Region[];
  readonly polylines: readonly (readonly Point2[])[];
}

/** What a tool knows of the view that it works in. Points and bounds are in view coordinates. */
export interface ViewContext {
  getView(): View;
  /** View x points right, y up and z at the viewer. */
  getFrame(): Frame3;
  /** Returns the visible records within `toleranceMm` of `point`, the most likely target first. */
  pickRecords(point: Point2, toleranceMm: number): Id[];
  /** `window` takes the records entirely inside `bounds`; `crossing` also those that it touches. */
  pickRecordsInBounds(bounds: Bounds2, mode: 'window' | 'crossing'): Id[];
  /** Returns the lines of visible records near `bounds`, from a spatial index. */
  getSnapCandidates(bounds: Bounds2): SnapCandidate[];
  getRecordOutline(recordId: Id): RecordOutline;
  /** Returns the point on the level in a plan, and on the visible surface in other views. */
  convertToModelPoint(point: Point2): Point3;
}
