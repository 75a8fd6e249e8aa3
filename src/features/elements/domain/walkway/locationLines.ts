/** The offset of each line to the left of the centre line, in widths. */
export const LINE_OFFSET_RATIOS = { left: 0.5, centre: 0, right: -0.5 };

export const OPPOSITE_LINES = { left: 'right', centre: 'centre', right: 'left' } as const;
