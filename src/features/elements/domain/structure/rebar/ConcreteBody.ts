import type { Id, Rebar } from '#features/model/domain';
import type { Point3, Region } from '#shared/domain/geometry';

/**
 * The concrete of a host in its own coordinates: x along its main axis, y across it, and z through
 * its thickness from the bottom face at 0.
 */
export interface ConcreteBody {
  /** In x and y. */
  readonly regions: readonly Region[];
  readonly thickness: number;
  readonly materialId: Id;
  readonly shapes: readonly Rebar['shape'][];
  /** True if straight bars surround the cross section instead of lying at two faces. */
  readonly hasPerimeterBars?: boolean;
  readonly isRound?: boolean;
  /** Present if x follows an arc: the longest straight piece of a bar. */
  readonly chordLength?: number;
  convertToModel(point: Point3): Point3;
}

/** The centre line of a bar. */
export interface Bar {
  readonly points: readonly Point3[];
  readonly isClosed: boolean;
}

/** Parallel bars in one layer. */
export type BarRow = readonly Bar[];
