import { findRoomEnclosure, getWallLayout } from '#features/elements/domain';
import { getElement, getLevelElevation } from '#features/model/domain';
import type { AnnotationOf, Door, ElementOf, Id, Room, Wall, Window } from '#features/model/domain';
import { getSectionFrame, isPlanView } from '#features/views/domain';
import { findMaximumBy } from '#shared/domain/collections';
import {
  addScaled2,
  cross2,
  dot2,
  getCurvePoint,
  getCurveTangent,
  getDistance2,
  getLeftNormal,
  interpolate2,
  subtract2,
} from '#shared/domain/geometry';
import type { Point2, Vector2 } from '#shared/domain/geometry';
import { clipPolyline } from '#shared/domain/patterns';
import type { AnnotationContext } from '../AnnotationContext';
import { findShownElement } from '../references/findShownElement';

const TAGGED_CATEGORIES = ['room', 'door', 'window', 'wall'] as const;
export type TaggedElement = ElementOf<(typeof TAGGED_CATEGORIES)[number]>;

/** How far above its level a section labels a room. */
const ROOM_TAG_HEIGHT_MM = 1400;

const VIEW_X_AXIS = { x: 1, y: 0 };

/** The coordinate system in the view that a tag's offset is measured in. */
export interface TagAnchor {
  readonly origin: Point2;
  readonly direction: Vector2;
}

export function findTaggedElement(context: AnnotationContext, id: Id): TaggedElement | undefined {
  const element = findShownElement(context, id);
  return TAGGED_CATEGORIES.some(category => category === element?.category)
    ? (element as TaggedElement)
    : undefined;
}

/** Returns undefined for a room on another level, or one that a section does not cut. */
export function findTagAnchor(
  context: AnnotationContext,
  element: TaggedElement,
): TagAnchor | undefined {
  return element.category === 'room'
    ? findRoomAnchor(context, element)
    : getWallAnchor(context, element);
}

export function getWallAnchor(
  { model, view }: AnnotationContext,
  element: Wall | Door | Window,
): TagAnchor {
  const isWall = element.category === 'wall';
  const layout = getWallLayout(
    isWall ? element : getElement(model, 'wall', element.hostWallId),
    model,
  );
  const distanceAlong = isWall ? layout.length / 2 : element.offsetAlong;
  const centre = getCurvePoint(layout.curve, distanceAlong, layout.centreOffset);
  if (isPlanView(view)) {
    return { origin: centre, direction: getCurveTangent(layout.curve, distanceAlong) };
  }
  const y = isWall
    ? (layout.baseElevation + layout.unattachedTopElevation) / 2
    : getLevelElevation(model, element.levelId) + element.sillHeight + element.height / 2;
  return { origin: { x: dot2(getSectionFrame(view).xAxis, centre), y }, direction: VIEW_X_AXIS };
}

function findRoomAnchor({ model, view }: AnnotationContext, room: Room): TagAnchor | undefined {
  if (isPlanView(view)) {
    return view.levelId === room.levelId
      ? { origin: room.point, direction: VIEW_X_AXIS }
      : undefined;
  }
  const region = findRoomEnclosure(model, room.id)?.region;
  const cuts = region ? clipPolyline(view.sectionLine, region) : [];
  const longestCut = findMaximumBy(cuts, cut => getDistance2(cut[0], cut[1]));
  if (!longestCut) {
    return undefined;
  }
  const x = dot2(getSectionFrame(view).xAxis, interpolate2(longestCut[0], longestCut[1], 0.5));
  return {
    origin: { x, y: getLevelElevation(model, room.levelId) + ROOM_TAG_HEIGHT_MM },
    direction: VIEW_X_AXIS,
  };
}

export function getTagPosition(
  { origin, direction }: TagAnchor,
  { geometry: [offset] }: Pick<AnnotationOf<'tag'>, 'geometry'>,
): Point2 {
  return addScaled2(addScaled2(origin, direction, offset.x), getLeftNormal(direction), offset.y);
}

export function getTagOffset({ origin, direction }: TagAnchor, position: Point2): Vector2 {
  const vector = subtract2(position, origin);
  return { x: dot2(direction, vector), y: cross2(direction, vector) };
}
