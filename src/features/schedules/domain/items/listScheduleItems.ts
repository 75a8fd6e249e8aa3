import {
  COMMENTS_PARAMETER,
  createQuantityParameter,
  createTypeParameter,
  findDuplicateRoom,
  FIRE_RATING_PARAMETER,
  fitDormerWindow,
  getRepresentedCategory,
  LEVEL_PARAMETER,
  listCurtainDoors,
  MARK_PARAMETER,
} from '#features/elements/domain';
import {
  isElementInScope,
  type Category,
  type ChoiceParameter,
  type Dormer,
  type Element,
  type ModelReader,
  type RoofHostedElement,
  type Room,
  type Schedule,
} from '#features/model/domain';
import { MESH_ITEM } from './meshItem';
import { CATEGORY_PARAMETER, SCHEDULE_PARAMETERS, type ScheduleItem } from './scheduleParameters';

const SOURCE_CATEGORIES: Record<Schedule['category'], readonly Category[]> = {
  room: ['room'],
  door: ['door', 'curtainWall'],
  window: ['window', 'roofWindow', 'dormer'],
  wall: ['wall'],
};

const WINDOW_TYPE_PARAMETER: ChoiceParameter<RoofHostedElement> = {
  ...createTypeParameter('window'),
  getValue: element => element.windowTypeId,
  setValue: (draft, typeId) => {
    draft.windowTypeId = typeId;
  },
};

const ROOF_HOSTED_PARAMETERS: ScheduleItem = [
  WINDOW_TYPE_PARAMETER,
  { ...LEVEL_PARAMETER, setValue: undefined },
  CATEGORY_PARAMETER,
  MARK_PARAMETER,
  FIRE_RATING_PARAMETER,
  COMMENTS_PARAMETER,
];

const ROOF_WINDOW_ITEM: ScheduleItem = [
  ...ROOF_HOSTED_PARAMETERS,
  ...SCHEDULE_PARAMETERS.window.filter(({ key }) => ['width', 'height', 'pinned'].includes(key)),
];

/** The sizes are those of the window, which the dormer's front wall limits. */
const DORMER_WINDOW_ITEM: ScheduleItem = [
  ...ROOF_HOSTED_PARAMETERS,
  ...(['width', 'height'] as const).map(key =>
    createQuantityParameter<Dormer>(
      key,
      'length',
      (dormer, model) => fitDormerWindow(dormer, model)[key],
    ),
  ),
];

const DUPLICATE_ROOM_ITEM: ScheduleItem = SCHEDULE_PARAMETERS.room.map(parameter =>
  parameter.group === 'dimensions'
    ? { ...parameter, emptyLabelKey: 'elements:rooms.duplicate', getValue: () => null }
    : parameter,
);

/** Of the rooms that share an enclosure, only the one with the lowest id is measured. */
function isRoomMeasured(room: Room, model: ModelReader): boolean {
  const duplicate = findDuplicateRoom(model, room);
  return !duplicate || room.id < duplicate.id;
}

/** Returns the elements in the phase and design options of `model`, without reference models. */
export function listScheduledElements(
  model: ModelReader,
  category: Schedule['category'],
): Element[] {
  return model
    .listRecords('elements')
    .filter(
      element =>
        SOURCE_CATEGORIES[category].includes(getRepresentedCategory(element)) &&
        !('importId' in element) &&
        isElementInScope(model, element),
    );
}

export function listScheduleItems(element: Element, model: ModelReader): ScheduleItem[] {
  switch (element.category) {
    case 'room':
      return [isRoomMeasured(element, model) ? SCHEDULE_PARAMETERS.room : DUPLICATE_ROOM_ITEM];
    case 'door':
    case 'window':
    case 'wall':
      return [SCHEDULE_PARAMETERS[element.category]];
    case 'mesh':
      // The doors and windows in an imported curtain wall or dormer are elements of their own.
      return ['curtainWall', 'dormer'].includes(element.representedCategory) ? [] : [MESH_ITEM];
    case 'roofWindow':
      return [ROOF_WINDOW_ITEM];
    case 'dormer':
      return [DORMER_WINDOW_ITEM];
    case 'curtainWall':
      return listCurtainDoors(element, model).map(door => [...door, CATEGORY_PARAMETER]);
    default:
      return [];
  }
}
