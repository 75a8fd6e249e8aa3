/** Cut patterns keep their size on paper. */
export const CUT_PATTERNS = [
  'none',
  'solid',
  'concrete',
  'brick',
  'block',
  'timber',
  'steel',
  'earth',
  'insulation',
  'sand',
] as const;
export type CutPattern = (typeof CUT_PATTERNS)[number];

/** Surface patterns keep their size in the model. */
export const SURFACE_PATTERNS = [
  'none',
  'brickCourses',
  'blockCourses',
  'horizontalBoards',
  'verticalBoards',
  'tiles300',
  'tiles600',
  'tiles600x1200',
  'roofTiles',
] as const;
export type SurfacePattern = (typeof SURFACE_PATTERNS)[number];
