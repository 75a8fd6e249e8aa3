import type { ModelReader, Room } from '#features/model/domain';
import { TEXT_SIZES, type Primitive, type TextContext } from '#shared/domain/display-list';
import type { Point2 } from '#shared/domain/geometry';
import { layOutText, type TextLayout } from '#shared/domain/text';
import type { PlanSymbolContext } from '../ElementDefinition';
import { findDuplicateRoom, findRoomEnclosure } from './roomEnclosure';

/** In paper mm. */
const LINE_PITCH = 3.6;

type LabelLine = Pick<TextLayout, 'text' | 'weight' | 'colour'>;

export function listRoomLabelLines(room: Room, model: ModelReader, text: TextContext): LabelLine[] {
  const enclosure = findRoomEnclosure(model, room.id);
  const lines: LabelLine[] = [
    { text: room.name, weight: 'semiBold' },
    enclosure
      ? { text: text.formatArea(enclosure.area), colour: 'muted' }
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
  return layOutRoomLabel(listRoomLabelLines(room, model, text), room.point, view.scale);
}

export function layOutRoomLabel(
  lines: readonly LabelLine[],
  point: Point2,
  scale: number,
): Primitive[] {
  return lines.flatMap((line, index) =>
    layOutText({
      ...line,
      position: { x: point.x, y: point.y + (0.5 - index) * LINE_PITCH * scale },
      size: TEXT_SIZES.normal,
      scale,
      alignment: 'centre',
      verticalAlignment: 'middle',
    }),
  );
}
