/** A `step` of 0 leaves `value` unchanged. */
export function roundToStep(value: number, step: number): number {
  return step > 0 ? Math.round(value / step) * step : value;
}
