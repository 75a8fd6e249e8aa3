import type { ScanItem, ScanItemType, ScanResult } from '#shared/application/ports';
import { createScanError } from '../scanErrors';
import { roomPlanSchema, type RoomPlanItem, type RoomPlanRoom } from './roomPlanSchema';

/** Walls are compared in pairs. A scan of a whole house has about 250 items. */
export const MAXIMUM_SCAN_ITEM_COUNT = 1000;

const ITEM_LISTS = [
  ['walls', 'wall'],
  ['doors', 'door'],
  ['windows', 'window'],
  ['openings', 'opening'],
  ['floors', 'floor'],
  ['objects', 'furniture'],
] as const;

export type ScanContent = Pick<ScanResult, 'items' | 'sections'>;

type TypedItem = RoomPlanItem & { readonly type: ScanItemType };

/** Reads RoomPlan's `CapturedRoom` or `CapturedStructure`. Throws a `RuleError` for anything else. */
export function parseRoomPlanJson(text: string): ScanContent {
  const { rooms, ...mergedRoom } = validateRoomPlan(parseJson(text));
  const sources = mergedRoom.walls.length > 0 || rooms.length === 0 ? [mergedRoom] : rooms;
  const items = sources.flatMap(room =>
    ITEM_LISTS.flatMap(([key, type]) => room[key].map(item => ({ ...item, type }))),
  );
  if (items.length > MAXIMUM_SCAN_ITEM_COUNT) {
    throw createScanError(
      'tooManyItems',
      `the item count must be at most ${MAXIMUM_SCAN_ITEM_COUNT}, received ${items.length}`,
      { maximum: MAXIMUM_SCAN_ITEM_COUNT },
    );
  }
  return {
    items: convertItems(items),
    sections: sources
      .flatMap(room => room.sections)
      .map(({ label, center, story }) => ({ label, centre: center, storey: story })),
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const detail = String(error);
    throw createScanError('invalidJson', `text is not JSON: ${detail}`, { detail });
  }
}

function validateRoomPlan(value: unknown): RoomPlanRoom & { rooms: RoomPlanRoom[] } {
  if (typeof value !== 'object' || value === null || !('walls' in value || 'rooms' in value)) {
    throw createScanError('notRoomPlan', 'the JSON value has neither "walls" nor "rooms"');
  }
  const result = roomPlanSchema.safeParse(value);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    const field = path.join('.');
    throw createScanError('invalidField', `${field} is invalid: ${message}`, { field });
  }
  return result.data;
}

/** The index is the id, because the rooms of a structure can repeat an identifier. */
function convertItems(items: readonly TypedItem[]): ScanItem[] {
  const idsByIdentifier = new Map(items.map((item, index) => [item.identifier, String(index)]));
  return items.map((item, index) => {
    const { type, transform, confidence, curve, parentIdentifier } = item;
    const [w, h, d] = item.dimensions;
    return {
      id: String(index),
      type,
      subtype: type === 'furniture' ? getSubtype(item) : undefined,
      transform,
      dimensions: { w, h, d },
      confidence,
      storey: item.story,
      parentId: parentIdentifier ? idsByIdentifier.get(parentIdentifier) : undefined,
      corners: item.polygonCorners ?? undefined,
      arc: curve
        ? {
            centre: curve.center,
            radius: curve.radius,
            startAngle: curve.startAngle,
            endAngle: curve.endAngle,
          }
        : undefined,
    };
  });
}

function getSubtype({ category, attributes }: RoomPlanItem): string | undefined {
  if (attributes.StorageType === 'shelf') {
    return 'shelf';
  }
  return attributes.TableShapeType === 'circularElliptic' ? 'roundTable' : category;
}
