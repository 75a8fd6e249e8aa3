/** Lines and planes closer than this coincide in a drawing. It is far below any line width. */
export const DRAWING_TOLERANCE_MM = 0.1;
