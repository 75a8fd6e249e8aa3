import type { PathVertex } from '#shared/domain/geometry';

export const GRID_XS = [0, 6000, 12_000, 18_000, 24_000];
export const GRID_YS = [0, 7500, 13_500];

export const STOREY_COUNT = 3;
export const STOREY_HEIGHT = 3600;
export const PARAPET_HEIGHT = 600;
export const GROUND_SLAB_THICKNESS = 390;

/** The base lines of the facades, which stand clear of the columns. */
export const FACADE = { minX: -750, minY: -750, maxX: 24_750, maxY: 14_250 };

/** The solid walls turn the corners by this much, so that their insulation is not exposed. */
export const RETURN_LENGTH = 1500;

/** The east facade is a segmented bow. */
export const BOW_BULGE = 0.25;

/** The middle of the entrance in the south facade. */
export const ENTRANCE_X = 9000;

/** Returns the outline of the slabs: behind the mullions, and on the concrete of the solid walls. */
export function getSlabOutline(): PathVertex[] {
  const { minX, minY, maxX, maxY } = FACADE;
  return [
    { x: minX + 10, y: minY + 75 },
    { x: maxX - 85, y: minY + 75, bulge: BOW_BULGE },
    { x: maxX - 85, y: maxY - RETURN_LENGTH },
    { x: maxX - 85, y: maxY - 10 },
    { x: minX + 10, y: maxY - 10 },
  ];
}

/** From the facades to the ends of the grids. */
export const GRID_EXTENSION = 4500;

/** The grid whose frame is reinforced. */
export const REINFORCED_X = GRID_XS[3];
