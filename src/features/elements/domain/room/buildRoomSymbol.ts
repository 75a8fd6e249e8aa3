import type { ModelReader, Room, View } from '#features/model/domain';
import { TEXT_SIZES, type Primitive, type TextContext } from '#shared/domain/display-list';
import { calculateBounds2, type Point2, type Region } from '#shared/domain/geometry';
import { layOutText, measureText, wrapText, type TextLayout } from '#shared/domain/text';
import type { PlanSymbolContext } from '../ElementDefinition';
import { findDuplicateRoom, findRoomEnclosure } from './roomEnclosure';

/** In paper mm. */
const LINE_PITCH = 3.6;

type LabelLine = Pick<TextLayout, 'text' | 'weight' | 'colour'>;

/** Grey text is illegible on a shaded or textured floor. */
export function getAreaColour(style: View['style']): LabelLine['colour'] {
  return style === 'hidden' ? 'muted' : 'ink';
}

export function listRoomLabelLines(
  room: Room,
  model: ModelReader,
  text: TextContext,
  style: View['style'],
): LabelLine[] {
  const enclosure = findRoomEnclosure(model, room.id);
  const lines: LabelLine[] = [
    { text: room.name, weight: 'semiBold' },
    enclosure
      ? { text: text.formatArea(enclosure.area), colour: getAreaColour(style) }
      : { text: text.translate('elements:rooms.notEnclosed'), colour: 'error' },
  ];
  if (findDuplicateRoom(model, room)) {
    lines.push({ text: text.translate('elements:rooms.duplicate'), colour: 'error' });
  }
  return lines;
}

export function buildRoomSymbol(room: Room, { model, view, text }: PlanSymbolContext): Primitive[] {
  if (view.levelId !== room.levelId) {
    return [];
  }
  const lines = listRoomLabelLines(room, model, text, view.style);
  return layOutRoomLabel(lines, room.point, view.scale, findRoomEnclosure(model, room.id)?.region);
}

/** The name wraps at the width of `region`, so that it does not run into the next room's label. */
export function layOutRoomLabel(
  [name, ...otherLines]: readonly LabelLine[],
  point: Point2,
  scale: number,
  region: Region | undefined,
): Primitive[] {
  const bounds = region && calculateBounds2(region[0]);
  const isWithinWidth = (line: string): boolean =>
    !bounds ||
    measureText(line.trim(), 'Inter-SemiBold') * TEXT_SIZES.normal * scale <=
      bounds.maxX - bounds.minX;
  const nameLines = isWithinWidth(name.text) ? [name.text] : wrapText(name.text, isWithinWidth);
  return [...nameLines.map(text => ({ ...name, text })), ...otherLines].flatMap((line, index) =>
    layOutText({
      ...line,
      position: { x: point.x, y: point.y + (nameLines.length / 2 - index) * LINE_PITCH * scale },
      size: TEXT_SIZES.normal,
      scale,
      alignment: 'centre',
      verticalAlignment: 'middle',
    }),
  );
}
