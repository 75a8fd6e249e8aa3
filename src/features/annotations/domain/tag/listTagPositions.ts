import { findRoomEnclosure } from '#features/elements/domain';
import type { AnnotationOf } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import { addScaled2, isPointInRegion, type Point2 } from '#shared/domain/geometry';
import type { AnnotationContext } from '../AnnotationContext';
import { getTagPosition, type TagAnchor, type TaggedElement } from './tagAnchor';

/** In paper mm. */
const SHIFTS = [0, -1, 1, -2, 2, -3.5, 3.5, -5, 5, -7, 7, -10, 10, -15, 15];
const PLANAR_SHIFTS = SHIFTS.flatMap(x => SHIFTS.map(y => ({ x, y }))).sort(
  (a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y),
);
const MAXIMUM_SECTION_SHIFT = 7;

/** Returns the positions at which `tag` clearly belongs to `element`, in order of preference. */
export function listTagPositions(
  { model, view }: AnnotationContext,
  element: TaggedElement,
  anchor: TagAnchor,
  tag: AnnotationOf<'tag'>,
): Point2[] {
  const position = getTagPosition(anchor, tag);
  if (!isPlanView(view)) {
    return SHIFTS.filter(shift => Math.abs(shift) <= MAXIMUM_SECTION_SHIFT).map(y =>
      addScaled2(position, { x: 0, y }, view.scale),
    );
  }
  if (element.category === 'room') {
    const region = findRoomEnclosure(model, element.id)?.region ?? [];
    return PLANAR_SHIFTS.map(shift => addScaled2(position, shift, view.scale)).filter(
      (point, index) => index === 0 || isPointInRegion(point, region),
    );
  }
  const [offset] = tag.geometry;
  const reach = element.category === 'wall' ? Infinity : element.width / 2;
  const distances = SHIFTS.map(shift => shift * view.scale).filter(
    shift => Math.abs(shift) <= reach,
  );
  return [offset.y, -offset.y].flatMap(y =>
    distances.map(distance =>
      getTagPosition(anchor, { geometry: [{ x: offset.x + distance, y }] }),
    ),
  );
}
