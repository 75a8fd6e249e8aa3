import type { Point2 } from '#shared/domain/geometry';
import type { Insets, Size } from './Viewport';

export const MAGNIFIER_RADIUS = 60;

const MAGNIFIER_DISTANCE = 104;
const EDGE_MARGIN = 4;
const BOX_GAP = 4;
const OVERLAP_TOLERANCE = 1;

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

interface Box {
  readonly centre: Point2;
  readonly size: Size;
}

function hasBoxOverlap(a: Box, b: Box): boolean {
  'worklet';
  return (
    Math.abs(a.centre.x - b.centre.x) < (a.size.width + b.size.width) / 2 - OVERLAP_TOLERANCE &&
    Math.abs(a.centre.y - b.centre.y) < (a.size.height + b.size.height) / 2 - OVERLAP_TOLERANCE
  );
}

/** Returns the centres at which `box` touches `other`: below it, at its sides and above it. */
function listAdjacentCentres({ centre, size }: Box, other: Box): Point2[] {
  'worklet';
  const distanceX = (size.width + other.size.width) / 2 + BOX_GAP;
  const distanceY = (size.height + other.size.height) / 2;
  return [
    { x: centre.x, y: other.centre.y + distanceY },
    { x: other.centre.x + distanceX, y: centre.y },
    { x: other.centre.x - distanceX, y: centre.y },
    { x: centre.x, y: other.centre.y - distanceY },
  ];
}

/** Moves each box into the canvas, and then next to one of those before it if it covers any. */
export function placeBoxes(boxes: readonly Box[], size: Size, insets: Insets): Box[] {
  'worklet';
  const placedBoxes: Box[] = [];
  const isClear = (box: Box): boolean => !placedBoxes.some(other => hasBoxOverlap(box, other));
  boxes.forEach(box => {
    const moveBox = (centre: Point2): Box => ({
      centre: clampToCanvas(centre, box.size, size, insets),
      size: box.size,
    });
    const clampedBox = moveBox(box.centre);
    const alternatives = isClear(clampedBox)
      ? []
      : placedBoxes
          .filter(other => hasBoxOverlap(clampedBox, other))
          .concat(placedBoxes)
          .flatMap(other => listAdjacentCentres(clampedBox, other).map(moveBox));
    placedBoxes.push(alternatives.find(isClear) ?? clampedBox);
  });
  return placedBoxes;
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
