import {
  formatHexColour,
  isHexColour,
  parseHexColour,
  type ColourResolver,
  type ColourRole,
} from '#shared/domain/display-list';
import { clamp } from '#shared/domain/geometry';

const DARK_FILL_BRIGHTNESS_RATIO = 0.33;
const DARK_LINE_BRIGHTNESS_RATIO = 0.5;
const DARK_CHROMA_RATIO = 0.75;

/** Keeps `brightnessRatio` of the difference in brightness between `colour` and `baseColour`. */
function shiftBrightness(colour: string, baseColour: string, brightnessRatio: number): string {
  const channels = parseHexColour(colour);
  const brightness = (channels[0] + channels[1] + channels[2]) / 3;
  const shiftedChannels = parseHexColour(baseColour).map((base, index) => {
    const chroma = (channels[index] - brightness) * DARK_CHROMA_RATIO;
    return clamp(base + (brightness - base) * brightnessRatio + chroma, 0, 255);
  });
  return formatHexColour(shiftedChannels);
}

/**
 * Hex colours are chosen for white paper. On dark paper, fills are dimmed so that light lines show
 * on them, and lines are lightened. Both keep their hue and their order of brightness.
 */
export function createScreenColourResolver(
  roleColours: Readonly<Record<ColourRole, string>>,
  isDark: boolean,
): ColourResolver {
  return (colour, usage) => {
    if (!isHexColour(colour)) {
      return roleColours[colour];
    }
    if (!isDark) {
      return colour;
    }
    return usage === 'fill'
      ? shiftBrightness(colour, roleColours.paper, DARK_FILL_BRIGHTNESS_RATIO)
      : shiftBrightness(colour, roleColours.ink, DARK_LINE_BRIGHTNESS_RATIO);
  };
}
