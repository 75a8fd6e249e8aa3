import {
  addScaled2,
  calculateBounds2,
  clamp,
  expandBounds2,
  FULL_TURN,
  isPointInBounds2,
  POINT_TOLERANCE_MM,
} from '#shared/domain/geometry';
import type { Bounds2, Point2, Region } from '#shared/domain/geometry';
import { clipPolyline } from '#shared/domain/patterns';
import { measureText, wrapText, type TextLayout } from '#shared/domain/text';

/** In em. */
export const LABEL_LINE_PITCH = 1.44;
const SIDE_MARGIN = 0.22;

/** The smallest lettering of ISO 3098, in paper mm. */
const SMALL_TEXT_SIZE = 1.8;

export type RoomLabelLine = Pick<TextLayout, 'text' | 'weight' | 'colour'>;

interface RoomLabel<Line> {
  /** The first is the name, which wraps. */
  readonly lines: readonly Line[];
  /** Stands alone where `lines` fit in no way. */
  readonly shortLine: Line;
  readonly centre: Point2;
  /** In paper mm. */
  readonly size: number;
  readonly scale: number;
}

type PlacedLine<Line> = Line & Required<Pick<TextLayout, 'position' | 'rotation' | 'size'>>;

/** Returns the clear width and depth of `region` through `point`, or undefined outside of it. */
export function findClearBounds(region: Region, point: Point2): Bounds2 | undefined {
  const { minX, minY, maxX, maxY } = expandBounds2(calculateBounds2(region[0]), 1);
  const [row, column] = [
    [minX, maxX].map(x => ({ x, y: point.y })),
    [minY, maxY].map(y => ({ x: point.x, y })),
  ].map(line =>
    clipPolyline(line, region).find(chord =>
      isPointInBounds2(point, expandBounds2(calculateBounds2(chord), POINT_TOLERANCE_MM)),
    ),
  );
  return row && column && calculateBounds2([...row, ...column]);
}

/** Moves the label into `bounds`. If it is too large, it is made smaller, then turned, then shortened. */
export function fitRoomLabel<Line extends RoomLabelLine>(
  label: RoomLabel<Line>,
  bounds: Bounds2,
): PlacedLine<Line>[] {
  const smallLabel = { ...label, size: Math.min(label.size, SMALL_TEXT_SIZE) };
  const shortLabel = { ...smallLabel, lines: [label.shortLine] };
  return (
    placeLines(label, bounds, false) ??
    placeLines(smallLabel, bounds, false) ??
    placeLines(smallLabel, bounds, true) ??
    placeLines(shortLabel, bounds, false) ?? [
      { ...label.shortLine, position: label.centre, rotation: 0, size: smallLabel.size },
    ]
  );
}

/** Returns undefined if the label is larger than `bounds`. */
function placeLines<Line extends RoomLabelLine>(
  { lines: [name, ...otherLines], centre, size, scale }: RoomLabel<Line>,
  { minX, minY, maxX, maxY }: Bounds2,
  isTurned: boolean,
): PlacedLine<Line>[] | undefined {
  const measureLine = (text: string): number =>
    (measureText(text.trim(), 'Inter-SemiBold') + 2 * SIDE_MARGIN) * size * scale;
  const isWithinWidth = (text: string): boolean =>
    measureLine(text) <= (isTurned ? maxY - minY : maxX - minX);
  const nameTexts = isWithinWidth(name.text) ? [name.text] : wrapText(name.text, isWithinWidth);
  const lines = [...nameTexts.map(text => ({ ...name, text })), ...otherLines];
  const pitch = LABEL_LINE_PITCH * size * scale;
  const extents = [Math.max(...lines.map(line => measureLine(line.text))), lines.length * pitch];
  const [width, height] = isTurned ? extents.reverse() : extents;
  if (width > maxX - minX || height > maxY - minY) {
    return undefined;
  }
  const fittedCentre = {
    x: clamp(centre.x, minX + width / 2, maxX - width / 2),
    y: clamp(centre.y, minY + height / 2, maxY - height / 2),
  };
  const up = isTurned ? { x: -1, y: 0 } : { x: 0, y: 1 };
  return lines.map((line, index) => ({
    ...line,
    position: addScaled2(fittedCentre, up, ((lines.length - 1) / 2 - index) * pitch),
    rotation: isTurned ? FULL_TURN / 4 : 0,
    size,
  }));
}
