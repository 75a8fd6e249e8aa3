import { roundLength, roundToStep } from '#shared/domain/geometry';
import { MM_PER_INCH, type UnitFormat } from '#shared/domain/units';

/** Rounds a size that was read from an underlay to whole millimetres or eighths of an inch. */
export function roundDrawnLength(length: number, { units }: UnitFormat): number {
  return roundLength(roundToStep(length, units === 'ft-in' ? MM_PER_INCH / 8 : 1));
}
