import { parseHexColour } from '#shared/domain/display-list';
import { THEME_COLOURS } from '../../ui/theme/themeColours';

const TEXT_PAIRS = [
  ...['background', 'card', 'muted'].flatMap(surface =>
    ['foreground', 'mutedForeground', 'link', 'error'].map(text => [text, surface]),
  ),
  ['primaryForeground', 'primary'],
  ['accentForeground', 'accent'],
  ['destructiveForeground', 'destructive'],
  ['error', 'errorBackground'],
];

/** As defined by WCAG 2. */
function getLuminance(colour) {
  const [red, green, blue] = parseHexColour(colour)
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(THEME_COLOURS))('the %s theme', (_themeName, colours) => {
  it.each(TEXT_PAIRS)(
    'shows %s on %s with a contrast of at least 4.5',
    (textToken, surfaceToken) => {
      const values = [textToken, surfaceToken].map(token => getLuminance(colours[token]) + 0.05);

      expect(Math.max(...values) / Math.min(...values)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
