import { getWallLayout } from '#features/elements/domain';
import { getElement, type AnnotationOf, type Id } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import type { Point2, Vector2 } from '#shared/domain/geometry';
import type { AnnotationContext, PaperStyle } from '../AnnotationContext';
import { getFrameExtent, MARK_SHAPES } from './createFramedLabel';
import { findRoomAt } from './findRoomAt';
import {
  findTagAnchor,
  findTaggedElement,
  getTagOffset,
  getTagPosition,
  type TagAnchor,
  type TaggedElement,
} from './tagAnchor';

/** Between a wall's face and the frame of a tag, in paper mm. */
const CLEARANCE = 0.9;

/** A wider door has two leaves, whose swings meet where the tag would be. */
export const MAXIMUM_LEAF_WIDTH_MM = 1300;

/** Moves a tag towards the hinge, where the swing is deepest, as a fraction of the door's width. */
const HINGE_SHIFT = 0.08;

/**
 * Returns `draft` as a tag of the element, at `position` or else at its conventional position.
 * Returns undefined if the element cannot be tagged in the view.
 */
export function placeTag(
  context: AnnotationContext,
  draft: AnnotationOf<'tag'>,
  elementId: Id,
  position?: Point2,
): AnnotationOf<'tag'> | undefined {
  const element = findTaggedElement(context, elementId);
  const anchor = element && findTagAnchor(context, element);
  if (!anchor) {
    return undefined;
  }
  const paper = {
    style: context.model.getRecord('annotationStyles', draft.styleId),
    scale: context.view.scale,
  };
  return {
    ...draft,
    refs: [{ elementId, feature: 'centre' }],
    geometry: [
      position ? getTagOffset(anchor, position) : getDefaultOffset(context, element, anchor, paper),
    ],
  };
}

/** A door's tag is in its swing, where nothing else stands. Other tags are on the exterior side. */
function getDefaultOffset(
  context: AnnotationContext,
  element: TaggedElement,
  anchor: TagAnchor,
  paper: PaperStyle,
): Vector2 {
  const { model, view } = context;
  const { direction } = anchor;
  if (element.category === 'room' || !isPlanView(view)) {
    return { x: 0, y: 0 };
  }
  const wall =
    element.category === 'wall' ? element : getElement(model, 'wall', element.hostWallId);
  const faceDistance = getWallLayout(wall, model).thickness / 2 + CLEARANCE * paper.scale;
  const exteriorSign = wall.flip ? -1 : 1;
  if (element.category === 'wall') {
    return { x: 0, y: exteriorSign * (faceDistance + getFrameExtent('', 'rectangle', paper).y) };
  }
  // A mark stays upright, so its extent across the wall depends on the wall's direction.
  const extent = getFrameExtent(element.mark, MARK_SHAPES[element.category], paper);
  const distance = faceDistance + Math.hypot(extent.x * direction.y, extent.y * direction.x);
  if (element.category === 'window') {
    // A wall of one layer looks the same either way round, so its exterior may face the room.
    const hasRoomAt = (y: number): boolean =>
      findRoomAt(context, getTagPosition(anchor, { geometry: [{ x: 0, y }] })) !== undefined;
    const y = exteriorSign * distance;
    return { x: 0, y: hasRoomAt(y) && !hasRoomAt(-y) ? -y : y };
  }
  const swingSign = element.isFacingFlipped ? -1 : 1;
  return element.width > MAXIMUM_LEAF_WIDTH_MM
    ? { x: 0, y: -swingSign * distance }
    : {
        x: (element.isHandFlipped ? 1 : -1) * HINGE_SHIFT * element.width,
        y: swingSign * distance,
      };
}
