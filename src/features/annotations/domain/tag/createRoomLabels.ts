import {
  findClearBounds,
  findRoomEnclosure,
  fitRoomLabel,
  LABEL_LINE_PITCH,
  listRoomLabelLines,
} from '#features/elements/domain';
import type { RoomLabelLine } from '#features/elements/domain';
import type { Room } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import { calculateBounds2, expandBounds2, getBoundsCorners } from '#shared/domain/geometry';
import type { Bounds2, Point2 } from '#shared/domain/geometry';
import type { DrawingContext } from '../AnnotationContext';
import { createLabel, createMask, measureLabel, type Label } from '../graphics/createLabel';
import { createFramedLabel, getFrameExtent } from './createFramedLabel';

/** In em. */
const NUMBER_GAP = 0.15;

/** In plan, a tag that is larger than its room becomes compact, unless it was dragged out of the room. */
export function createRoomLabels(room: Room, centre: Point2, context: DrawingContext): Label[] {
  const { model, text, view } = context;
  const lines = listRoomLabelLines(room, model, text, view.style);
  const labels = createFullLabels(room, lines, centre, context);
  const enclosure = isPlanView(view) ? findRoomEnclosure(model, room.id) : undefined;
  const bounds = enclosure && findClearBounds(enclosure.region, centre);
  return bounds && isLarger(calculateBounds2(labels.flatMap(label => label.ring)), bounds)
    ? createCompactLabels(room, lines, centre, bounds, context)
    : labels;
}

function isLarger(a: Bounds2, b: Bounds2): boolean {
  return a.maxX - a.minX > b.maxX - b.minX || a.maxY - a.minY > b.maxY - b.minY;
}

/** The name, the framed number and the area have a line each. */
function createCompactLabels(
  room: Room,
  [name, ...otherLines]: readonly RoomLabelLine[],
  centre: Point2,
  bounds: Bounds2,
  { style, scale }: DrawingContext,
): Label[] {
  const numberLines = room.number === '' ? [] : [{ text: room.number, isFramed: true }];
  const lines: (RoomLabelLine & { isFramed?: boolean })[] = [name, ...numberLines, ...otherLines];
  const label = { lines, shortLine: numberLines[0] ?? name, centre, size: style.textSize, scale };
  return fitRoomLabel(label, bounds).map(({ isFramed, size, ...layout }) => {
    const paper = { style: { ...style, textSize: size }, scale };
    return isFramed ? createFramedLabel(layout, 'rectangle', paper) : createLabel(layout, paper);
  });
}

/** The name is above the framed number and the area. */
function createFullLabels(
  room: Room,
  lines: readonly RoomLabelLine[],
  centre: Point2,
  context: DrawingContext,
): Label[] {
  const emSize = context.style.textSize * context.scale;
  const getPosition = (lineIndex: number, offsetX = 0): Point2 => ({
    x: centre.x + offsetX,
    y: centre.y + (0.5 - lineIndex) * LABEL_LINE_PITCH * emSize,
  });
  const gap = NUMBER_GAP * emSize;
  const hasNumber = room.number !== '';
  const areaOffset = hasNumber ? getFrameExtent(room.number, 'rectangle', context).x + gap / 2 : 0;
  const labels = lines.map((line, index) =>
    createLabel({ ...line, position: getPosition(index, index === 1 ? areaOffset : 0) }, context),
  );
  const position = getPosition(1, -(measureLabel(lines[1].text, context).width + gap) / 2);
  if (!hasNumber) {
    return labels;
  }
  const number = createFramedLabel({ text: room.number, position }, 'rectangle', context);
  const rowBounds = expandBounds2(calculateBounds2([...number.ring, ...labels[1].ring]), gap);
  return [createMask(getBoundsCorners(rowBounds), context.style), ...labels, number];
}
