import { getMinimumBy } from '#shared/domain/collections';
import { isHexColour, type Colour, type Fill, type Stroke } from '#shared/domain/display-list';
import { roundLength, type Point2 } from '#shared/domain/geometry';

/** In hundredths of a paper mm. DXF allows no other values. */
const LINE_WEIGHTS = [
  0, 5, 9, 13, 15, 18, 20, 25, 30, 35, 40, 50, 53, 60, 70, 80, 90, 100, 106, 120, 140, 158, 200,
  211,
];

/** The elevation, the normal and the solid pattern of a hatch that is not associative. */
const SOLID_HATCH_START =
  '100\nAcDbHatch\n10\n0\n20\n0\n30\n0\n210\n0\n220\n0\n230\n1\n2\nSOLID\n70\n1\n71\n0\n';

/** The even-odd style, a predefined pattern and no seed points. */
export const HATCH_END = '75\n0\n76\n1\n98\n0\n';

/** Returns the tags of a polyline that follow its layer and are the same for a whole path. */
export function formatPolylineStyle(
  { colour, width }: Stroke,
  lineType: string | undefined,
): string {
  const weight = getMinimumBy(LINE_WEIGHTS, candidate => Math.abs(candidate - width * 100));
  return `${lineType ? `6\n${lineType}\n` : ''}${formatTrueColour(colour)}370\n${weight}\n100\nAcDbPolyline\n`;
}

export function formatPolylineShape(
  points: readonly Point2[],
  isClosed: boolean,
  factor: number,
): string {
  return (
    '90\n' + points.length + (isClosed ? '\n70\n1\n' : '\n70\n0\n') + formatPoints(points, factor)
  );
}

/** Returns the tags of a hatch between its layer and its rings. */
export function formatHatchStart({ colour }: Fill, ringCount: number): string {
  return `${formatTrueColour(colour)}${SOLID_HATCH_START}91\n${ringCount}\n`;
}

/** Returns undefined for a theme colour, so that the entity takes the colour of its layer. */
export function findTrueColour(colour: Colour): string | undefined {
  return isHexColour(colour) ? String(parseInt(colour.slice(1), 16)) : undefined;
}

function formatTrueColour(colour: Colour): string {
  const trueColour = findTrueColour(colour);
  return trueColour ? `420\n${trueColour}\n` : '';
}

/** A closed polyline boundary without bulges or source objects. */
export function formatHatchRing(ring: readonly Point2[], factor: number): string {
  return `92\n2\n72\n0\n73\n1\n93\n${ring.length}\n${formatPoints(ring, factor)}97\n0\n`;
}

function formatPoints(points: readonly Point2[], factor: number): string {
  let text = '';
  for (const { x, y } of points) {
    text += '10\n' + roundLength(x * factor) + '\n20\n' + roundLength(y * factor) + '\n';
  }
  return text;
}
