import type { ModelReader, Room, View } from '#features/model/domain';
import { TEXT_SIZES, type Primitive, type TextContext } from '#shared/domain/display-list';
import { INFINITE_BOUNDS, type Point2, type Region } from '#shared/domain/geometry';
import { layOutText } from '#shared/domain/text';
import type { PlanSymbolContext } from '../ElementDefinition';
import { findClearBounds, fitRoomLabel, type RoomLabelLine } from './fitRoomLabel';
import { findDuplicateRoom, findRoomEnclosure } from './roomEnclosure';

/** Grey text is illegible on a shaded or textured floor. */
export function getAreaColour(style: View['style']): RoomLabelLine['colour'] {
  return style === 'hidden' ? 'muted' : 'ink';
}

export function listRoomLabelLines(
  room: Room,
  model: ModelReader,
  text: TextContext,
  style: View['style'],
): RoomLabelLine[] {
  const enclosure = findRoomEnclosure(model, room.id);
  const lines: RoomLabelLine[] = [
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
  const region = findRoomEnclosure(model, room.id)?.region;
  return layOutRoomLabel(lines, room.point, view.scale, region, room.number);
}

/** The label stays within `region`. Where its lines cannot, it shows only `number`, or else the name. */
export function layOutRoomLabel(
  lines: readonly RoomLabelLine[],
  point: Point2,
  scale: number,
  region: Region | undefined,
  number = '',
): Primitive[] {
  const shortLine = { ...lines[0], text: number || lines[0].text };
  const bounds = (region && findClearBounds(region, point)) ?? INFINITE_BOUNDS;
  const label = { lines, shortLine, centre: point, size: TEXT_SIZES.normal, scale };
  return fitRoomLabel(label, bounds).flatMap(line =>
    layOutText({ ...line, scale, alignment: 'centre', verticalAlignment: 'middle' }),
  );
}
