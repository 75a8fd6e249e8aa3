import type { TextContext } from '#shared/domain/display-list';

export function formatElevation(elevation: number, text: TextContext): string {
  const sign = ['−', '±', '+'][Math.sign(Math.round(elevation)) + 1];
  return sign + text.formatLength(Math.abs(elevation));
}
