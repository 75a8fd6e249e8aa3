import type { Curve } from '#shared/domain/geometry';

/** A part of `curve`. It can pass the curve's end, and on an arc it can exceed a full turn. */
export interface CurveRange {
  readonly curve: Curve;
  readonly startDistance: number;
  readonly endDistance: number;
}

/** The flight of a stair reaches from its first riser to its last. */
export interface Flight extends CurveRange {
  readonly baseElevation: number;
  readonly topElevation: number;
  /** 0 for a ramp. */
  readonly riserCount: number;
}

export interface Landing {
  readonly curves: readonly Curve[];
  readonly elevation: number;
}

/** The parts of a stair or ramp along its centre line, from the bottom to the top. */
export interface WalkwayLayout {
  readonly flights: readonly Flight[];
  /** Each follows the flight with the same index. */
  readonly landings: readonly Landing[];
  readonly width: number;
  readonly baseElevation: number;
  readonly topElevation: number;
  /** 0 for a ramp. */
  readonly riserHeight: number;
  /** The rise of the flights per unit of length on the centre line. */
  readonly gradient: number;
}
