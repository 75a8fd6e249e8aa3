import { clamp, getCurveLength, projectOntoCurve, roundToStep } from '#shared/domain/geometry';
import type { Curve, Point2 } from '#shared/domain/geometry';
import type { HeightRange } from '../plan/ScanPlan';
import { MINIMUM_PARTITION_THICKNESS_MM } from '../scanTolerances';

const THICKNESS_STEP_MM = 10;

/** `curve` is a measured face, and the wall lies to its left. */
export interface ScannedWall extends HeightRange {
  readonly curve: Curve;
  /** Known only if the other face was measured too. */
  readonly thickness?: number;
}

/** The area that a wall is known to fill, as offsets to the left of its base line. */
export interface WallBand {
  readonly curve: Curve;
  readonly leftOffset: number;
  readonly rightOffset: number;
}

export function getMeasuredBand({ curve, thickness = 0 }: ScannedWall): WallBand {
  return { curve, leftOffset: thickness, rightOffset: 0 };
}

/** 0 for a point inside `band`. */
export function getBandDistance(band: WallBand, point: Point2): number {
  const { distanceAlong, leftOffset } = projectOntoCurve(band.curve, point);
  return Math.hypot(
    distanceAlong - clamp(distanceAlong, 0, getCurveLength(band.curve)),
    leftOffset - clamp(leftOffset, band.rightOffset, band.leftOffset),
  );
}

export function uniteHeightRanges(a: HeightRange, b: HeightRange): HeightRange {
  return { bottom: Math.min(a.bottom, b.bottom), top: Math.max(a.top, b.top) };
}

export function roundThickness(faceDistance: number): number {
  return Math.max(roundToStep(faceDistance, THICKNESS_STEP_MM), MINIMUM_PARTITION_THICKNESS_MM);
}

export function sortByDescendingLength(walls: readonly ScannedWall[]): ScannedWall[] {
  return walls.slice().sort((a, b) => getCurveLength(b.curve) - getCurveLength(a.curve));
}
