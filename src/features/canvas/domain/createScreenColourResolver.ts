import {
  isHexColour,
  parseHexColour,
  type ColourResolver,
  type ColourRole,
} from '#shared/domain/display-list';

const DARK_FILL_PAPER_RATIO = 0.62;
const DARK_LINE_INK_RATIO = 0.45;

function mixColours(start: string, end: string, ratio: number): string {
  const endChannels = parseHexColour(end);
  const channels = parseHexColour(start).map((channel, index) =>
    Math.round(channel + (endChannels[index] - channel) * ratio),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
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
      ? mixColours(colour, roleColours.paper, DARK_FILL_PAPER_RATIO)
      : mixColours(colour, roleColours.ink, DARK_LINE_INK_RATIO);
  };
}
