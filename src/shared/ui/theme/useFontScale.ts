import { useWindowDimensions } from 'react-native';
import { clamp } from '#shared/domain/geometry';

/** Above this multiple of the system text size, the toolbars would leave no room for the canvas. */
export const MAXIMUM_FONT_SCALE = 1.6;

/** Returns the factor by which the system text size enlarges text, for widths that must hold it. */
export function useFontScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAXIMUM_FONT_SCALE);
}
