import type { RecordReader } from '#features/model/domain';
import type { LengthUnit } from '#shared/domain/units';

const METRIC_SCALES = [5, 10, 20, 25, 50, 100, 200, 500, 1000];

const IMPERIAL_SCALE_LABELS = new Map([
  [4, `3" = 1'-0"`],
  [8, `1 1/2" = 1'-0"`],
  [12, `1" = 1'-0"`],
  [16, `3/4" = 1'-0"`],
  [24, `1/2" = 1'-0"`],
  [32, `3/8" = 1'-0"`],
  [48, `1/4" = 1'-0"`],
  [64, `3/16" = 1'-0"`],
  [96, `1/8" = 1'-0"`],
  [192, `1/16" = 1'-0"`],
  [240, `1" = 20'-0"`],
  [480, `1" = 40'-0"`],
]);

export function getDefaultScale(records: RecordReader): number {
  return records.getProject().units === 'ft-in' ? 96 : 100;
}

/** Returns the standard scales of `units` together with `currentScale`, from large to small. */
export function listScales(units: LengthUnit, currentScale: number): number[] {
  const scales = units === 'ft-in' ? Array.from(IMPERIAL_SCALE_LABELS.keys()) : METRIC_SCALES;
  return Array.from(new Set([...scales, currentScale])).sort((a, b) => a - b);
}

export function formatScale(scale: number, units: LengthUnit): string {
  const imperialLabel = units === 'ft-in' ? IMPERIAL_SCALE_LABELS.get(scale) : undefined;
  return imperialLabel ?? `1:${scale}`;
}
