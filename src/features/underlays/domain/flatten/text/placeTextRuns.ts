import { calculateBounds2, clamp, isReflection, transformPoint } from '#shared/domain/geometry';
import type { Point2, Transform2 } from '#shared/domain/geometry';
import { FONT_METRICS, measureText, replaceUnprintableCharacters } from '#shared/domain/text';
import type { CadColour } from '../../cad';
import type { Figure } from '../Figure';

const MINIMUM_CONDENSED_SCALE = 0.6;
const MAXIMUM_LINE_LENGTH = 2048;

export interface TextRun {
  readonly text: string;
  /** The font size. */
  readonly size: number;
  readonly colour?: CadColour;
}

export interface PositionedRun extends TextRun {
  /** The left end of the baseline, in the coordinates of the text entity. */
  readonly position: Point2;
}

/** A display list cannot condense text, so condensed text is smaller in order to keep its width. */
export function calculateFontSize(capHeight: number, widthFactor: number): number {
  return (capHeight / FONT_METRICS.capHeight) * getCondensedScale(widthFactor);
}

export function measureRun({ text, size }: TextRun): number {
  return measureText(text, 'Inter-Regular') * size;
}

/** Maps the runs of one entity to the plan. Mirrored text keeps its area, but stays readable. */
export function placeTextRuns(runs: readonly PositionedRun[], plane: Transform2): Figure[] {
  const transform = isReflection(plane) ? cancelReflection(plane, runs) : plane;
  const { a, b, c, d } = transform;
  const widthScale = Math.hypot(a, b);
  const heightScale = (a * d - b * c) / widthScale;
  return runs
    .filter(({ text }) => text.trim() !== '')
    .map(({ text, position, size, colour }) => ({
      kind: 'text',
      colour,
      line: {
        text: replaceUnprintableCharacters(text.slice(0, MAXIMUM_LINE_LENGTH)).trimEnd(),
        position: transformPoint(transform, position),
        size: size * heightScale * getCondensedScale(widthScale / heightScale),
        rotation: Math.atan2(b, a),
      },
    }));
}

function getCondensedScale(widthFactor: number): number {
  return widthFactor > 0 ? clamp(widthFactor, MINIMUM_CONDENSED_SCALE, 1) : 1;
}

/** Mirrors `runs` about their own centre first, along the axis that leaves them upright. */
function cancelReflection(
  { a, b, c, d, e, f }: Transform2,
  runs: readonly PositionedRun[],
): Transform2 {
  const { minX, minY, maxX, maxY } = calculateBounds2(
    runs.flatMap(run => [
      run.position,
      {
        x: run.position.x + measureRun(run),
        y: run.position.y + run.size * FONT_METRICS.capHeight,
      },
    ]),
  );
  return a < 0
    ? { a: -a, b: -b, c, d, e: e + a * (minX + maxX), f: f + b * (minX + maxX) }
    : { a, b, c: -c, d: -d, e: e + c * (minY + maxY), f: f + d * (minY + maxY) };
}
