import { getElement, getLevelElevation } from '#features/model/domain';
import type { Id, NumberParameter, RecordReader, Room, Transaction } from '#features/model/domain';
import {
  calculateBounds2,
  expandBounds2,
  extrudeBounds,
  getBoundsCorners,
  isPlanFrame,
  isPointInRegion,
  transformPoint,
} from '#shared/domain/geometry';
import type { Bounds2, Point3 } from '#shared/domain/geometry';
import type { ElementDefinition } from '../ElementDefinition';
import { takeCopyNumber } from '../numbering/takeCopyNumber';
import {
  COMMENTS_PARAMETER,
  createTextFieldParameter,
  LEVEL_PARAMETER,
  PINNED_PARAMETER,
  FINISH_PARAMETERS,
} from '../parameters';
import { buildRoomSymbol } from './buildRoomSymbol';
import { findRoomEnclosure, validateRoomPlacement } from './roomEnclosure';

/** Half the side of the square around its point that indexes a room, and picks an open one. */
const LABEL_EXTENT_MM = 500;

/** Reaches the cut of a ceiling plan, which also labels its rooms. */
const ROOM_HEIGHT_MM = 2400;

function getLabelBounds(room: Room): Bounds2 {
  return expandBounds2(calculateBounds2([room.point]), LABEL_EXTENT_MM);
}

function getRoomPosition(room: Room, records: RecordReader): Point3 {
  return { ...room.point, z: getLevelElevation(records, room.levelId) };
}

function createEnclosureParameter(
  key: 'area' | 'perimeter',
  kind: 'area' | 'length',
): NumberParameter<Room> {
  return {
    key,
    labelKey: `elements:parameters.${key}`,
    emptyLabelKey: 'elements:rooms.notEnclosed',
    group: 'dimensions',
    kind,
    getValue: (room, model) => findRoomEnclosure(model, room.id)?.[key] ?? null,
  };
}

/** Refuses a room that is moved on its own into the enclosure of another room. */
function validateRoomMove(before: Room, { model }: Transaction, editedIds: ReadonlySet<Id>): void {
  const room = getElement(model, 'room', before.id);
  const region = editedIds.size === 1 ? findRoomEnclosure(model, room.id)?.region : undefined;
  if (region && (room.levelId !== before.levelId || !isPointInRegion(before.point, region))) {
    validateRoomPlacement(model, room);
  }
}

export const roomDefinition: ElementDefinition<Room> = {
  labelKey: 'elements:categories.room',
  parameters: [
    LEVEL_PARAMETER,
    PINNED_PARAMETER,
    createEnclosureParameter('area', 'area'),
    createEnclosureParameter('perimeter', 'length'),
    { ...createTextFieldParameter('name'), isToolOption: true },
    createTextFieldParameter('number'),
    ...FINISH_PARAMETERS,
    COMMENTS_PARAMETER,
  ],
  buildPlanSymbol: buildRoomSymbol,
  isSymbolReplacedByTag: true,
  updateNeighbours: validateRoomMove,
  getBounds: (room, records) => {
    const elevation = getLevelElevation(records, room.levelId);
    return extrudeBounds(getLabelBounds(room), elevation, elevation + ROOM_HEIGHT_MM);
  },
  getPlanRegions: (room, model) => [
    findRoomEnclosure(model, room.id)?.region ?? [getBoundsCorners(getLabelBounds(room))],
  ],
  getPinnedPoints: (room, records) => [getRoomPosition(room, records)],
  getHandles: (room, model, viewFrame) =>
    isPlanFrame(viewFrame)
      ? [
          {
            key: 'point',
            kind: 'point',
            position: getRoomPosition(room, model),
            moveTo: (draft, { x, y }) => {
              draft.point = { x, y };
            },
          },
        ]
      : [],
  transform: (draft, { plan }) => {
    draft.point = transformPoint(plan, draft.point);
  },
  initializeCopy: (draft, transaction) => {
    draft.number = takeCopyNumber(transaction, 'room');
  },
};
