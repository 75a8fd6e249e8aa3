import { sumBy } from '../collections';
import type { FontName, TextPrimitive } from '../display-list/displayList';
import type { Colour } from '../display-list/paint';
import { addScaled2, createUnitVector, getLeftNormal, type Point2 } from '../geometry';
import { FONT_METRICS, hasInterGlyph, measureText } from './fontMetrics';

export const LINE_HEIGHT = 1.35;
const FONTS_BY_WEIGHT = { regular: 'Inter-Regular', semiBold: 'Inter-SemiBold' } as const;
const HORIZONTAL_RATIOS = { left: 0, centre: 0.5, right: 1 };
const VERTICAL_RATIOS = { top: 0, middle: 0.5, baseline: 1 };

export interface TextLayout {
  /** May have several lines. */
  readonly text: string;
  /** The anchor, in view coordinates. */
  readonly position: Point2;
  /** The font size in paper mm, or in screen points for a tool overlay. */
  readonly size: number;
  /** View mm per unit of `size`: the view's scale, or `mmPerPoint` for a tool overlay. */
  readonly scale: number;
  readonly alignment?: keyof typeof HORIZONTAL_RATIOS;
  /** The text reaches from the cap height of its first line to the baseline of its last. */
  readonly verticalAlignment?: keyof typeof VERTICAL_RATIOS;
  /** Counterclockwise about `position`, in radians. */
  readonly rotation?: number;
  readonly weight?: keyof typeof FONTS_BY_WEIGHT;
  readonly colour?: Colour;
}

interface TextRun {
  text: string;
  readonly font: FontName;
}

/** Returns one positioned primitive for each single-font run of each line. */
export function layOutText({
  text,
  position,
  size,
  scale,
  alignment = 'left',
  verticalAlignment = 'baseline',
  rotation = 0,
  weight = 'regular',
  colour = 'ink',
}: TextLayout): TextPrimitive[] {
  const emSize = size * scale;
  const direction = createUnitVector(rotation);
  // No output shapes text, so accents must be precomposed.
  const lines = text.normalize().split(/\r?\n/);
  const height = FONT_METRICS.capHeight + (lines.length - 1) * LINE_HEIGHT;
  const firstBaseline = height * VERTICAL_RATIOS[verticalAlignment] - FONT_METRICS.capHeight;

  return lines.flatMap((line, lineIndex) => {
    const runs = splitIntoRuns(line, FONTS_BY_WEIGHT[weight]);
    const width = sumBy(runs, run => measureText(run.text, run.font));
    const baseline = firstBaseline - lineIndex * LINE_HEIGHT;
    const lineAnchor = addScaled2(position, getLeftNormal(direction), baseline * emSize);
    let offset = -width * HORIZONTAL_RATIOS[alignment];
    return runs.map((run): TextPrimitive => {
      const runPosition = addScaled2(lineAnchor, direction, offset * emSize);
      offset += measureText(run.text, run.font);
      return { kind: 'text', ...run, position: runPosition, size, rotation, colour };
    });
  });
}

function splitIntoRuns(line: string, primaryFont: FontName): TextRun[] {
  const runs: TextRun[] = [];
  for (const character of replaceUnprintableCharacters(line)) {
    const font = hasInterGlyph(character) ? primaryFont : 'NotoSansSC-Regular';
    if (runs[runs.length - 1]?.font !== font) {
      runs.push({ text: '', font });
    }
    runs[runs.length - 1].text += character;
  }
  return runs;
}

/** Replaces control characters, lone surrogates and noncharacters, which XML forbids, by spaces. */
export function replaceUnprintableCharacters(text: string): string {
  return Array.from(text, character =>
    character.length > 1 || /[ -~\u00A0-\uD7FF\uE000-\uFFFD]/.test(character) ? character : ' ',
  ).join('');
}
