const WHOLE_HOURS = Array.from({ length: 27 }, (_value, index) => index - 12);
const FRACTIONAL_HOURS = [
  -9.5, -3.5, -2.5, 3.5, 4.5, 5.5, 5.75, 6.5, 8.75, 9.5, 10.5, 12.75, 13.75,
];

/** In minutes: the offsets of the world's time zones, in standard and in summer time. */
export const UTC_OFFSETS = [...WHOLE_HOURS, ...FRACTIONAL_HOURS]
  .map(hours => hours * 60)
  .sort((a, b) => a - b);

export function formatUtcOffset(minutes: number): string {
  const hours = Math.floor(Math.abs(minutes) / 60);
  const remainder = Math.abs(minutes) % 60;
  return `UTC${minutes < 0 ? '−' : '+'}${hours}${remainder > 0 ? `:${remainder}` : ''}`;
}
