import type { Point2 } from '#shared/domain/geometry';
import type { Insets, Size } from './Viewport';

export const MAGNIFIER_RADIUS = 60;

const MAGNIFIER_DISTANCE = 104;
const EDGE_MARGIN = 4;

/** Returns the position nearest to `centre` at which a box of `boxSize` is inside `insets`. */
export function clampToCanvas(centre: Point2, boxSize: Size, size: Size, insets: Insets): Point2 {
  'worklet';
  const marginX = boxSize.width / 2 + EDGE_MARGIN;
  const marginY = boxSize.height / 2 + EDGE_MARGIN;
  return {
    x: Math.max(insets.left + marginX, Math.min(size.width - insets.right - marginX, centre.x)),
    y: Math.max(insets.top + marginY, Math.min(size.height - insets.bottom - marginY, centre.y)),
  };
}

/** The magnifier is above the finger. Near the top edge it moves around the finger to one side. */
export function getMagnifierCentre(finger: Point2, size: Size, insets: Insets): Point2 {
  'worklet';
  const availableRise = finger.y - insets.top - MAGNIFIER_RADIUS - EDGE_MARGIN;
  const rise = Math.max(0, Math.min(MAGNIFIER_DISTANCE, availableRise));
  const shift = Math.sqrt(MAGNIFIER_DISTANCE * MAGNIFIER_DISTANCE - rise * rise);
  const centre = { x: finger.x + (finger.x > size.width / 2 ? -shift : shift), y: finger.y - rise };
  const diameter = 2 * MAGNIFIER_RADIUS;
  return clampToCanvas(centre, { width: diameter, height: diameter }, size, insets);
}
