import type { ComponentPart, ComponentSize, ComponentSlot } from '../ComponentBuilder';
import { createBox, extrudeSide } from './parts';
import { centreInterval, createRing, divideInterval, getMiddle, listEndIntervals } from './rings';
import type { Interval } from './rings';

/** Drawings have no line between flush faces of one material, so fronts are this far apart. */
export const JOINT_WIDTH_MM = 6;
export const PLINTH_HEIGHT_MM = 100;
export const WORKTOP_THICKNESS_MM = 40;
export const HANDLE_DEPTH_MM = 20;

/** From the front of a carcass to the front of its handles. */
export const FRONT_DEPTH_MM = 40;

const HANDLE_THICKNESS_MM = 14;

/** Returns a square leg in each corner of a rectangle. */
export function buildLegs(x: Interval, y: Interval, size: number, height: number): ComponentPart[] {
  return listEndIntervals(x, size).flatMap(legX =>
    listEndIntervals(y, size).map(legY => createBox('frame', legX, legY, [0, height])),
  );
}

/** Returns a door or drawer front, set back from `depth` by its handle. */
export function buildFront(
  slot: ComponentSlot,
  x: Interval,
  depth: number,
  z: Interval,
): ComponentPart {
  return createBox(slot, x, [depth - FRONT_DEPTH_MM, depth - HANDLE_DEPTH_MM], z);
}

/** The handle is half as long as the front that spans `x`. */
export function buildHorizontalHandle(x: Interval, depth: number, z: number): ComponentPart {
  return createBox(
    'fittings',
    centreInterval(getMiddle(x), (x[1] - x[0]) / 2),
    [depth - HANDLE_DEPTH_MM, depth],
    centreInterval(z, HANDLE_THICKNESS_MM),
  );
}

export function buildVerticalHandle(x: number, depth: number, z: Interval): ComponentPart {
  const handleX = centreInterval(x, HANDLE_THICKNESS_MM);
  return createBox('fittings', handleX, [depth - HANDLE_DEPTH_MM, depth], z);
}

/** Returns a row of doors whose handles meet in pairs. */
export function buildDoors(
  { width, depth }: ComponentSize,
  z: Interval,
  handleZ: Interval,
): ComponentPart[] {
  return divideFronts(width, 550).flatMap((x, index) => [
    buildFront('body', x, depth, z),
    buildVerticalHandle(index % 2 === 0 ? x[1] - 45 : x[0] + 45, depth, handleZ),
  ]);
}

/** Leaves half a joint at each end, for the next unit of a row. */
export function divideFronts(width: number, targetWidth: number): Interval[] {
  const margin = JOINT_WIDTH_MM / 2;
  return divideInterval([margin, width - margin], targetWidth, JOINT_WIDTH_MM);
}

/** Returns a carcass up to `top` on a recessed plinth. */
export function buildCarcass({ width, depth }: ComponentSize, top: number): ComponentPart[] {
  return [
    createBox('body', [0, width], [0, depth - 2 * FRONT_DEPTH_MM], [0, PLINTH_HEIGHT_MM]),
    createBox('body', [0, width], [0, depth - FRONT_DEPTH_MM], [PLINTH_HEIGHT_MM, top]),
  ];
}

/** Returns a tap near the back whose spout projects by `reach`. */
export function buildTap(x: number, reach: number, [bottom, top]: Interval): ComponentPart {
  const [back, front] = [25, 55];
  const profile = createRing(
    [back, bottom],
    [front, bottom],
    [front, top - 25],
    [front + reach, top - 15],
    [front + reach, top],
    [back, top],
  );
  return extrudeSide('fittings', profile, centreInterval(x, 30));
}
