import { getMinimumBy } from '#shared/domain/collections';

/** Distances along the dimension line. */
interface ChainSegment {
  readonly start: number;
  readonly end: number;
  /** The width of the label, with the space that it needs on both sides. */
  readonly width: number;
}

/** `inline` is directly above the dimension line. The other rows are clear of its marks. */
export type LabelRow = 'inline' | 'below' | 'raised';

interface LabelPlacement {
  readonly row: LabelRow;
  /** The distance of the label's centre along the dimension line. */
  readonly distance: number;
}

/**
 * Centres each label on its segment if it fits. Otherwise it goes `endGap` beyond the end of the
 * chain, or into the one of `spareRows` where it stays closest to its segment.
 */
export function placeChainLabels(
  segments: readonly ChainSegment[],
  overflowRows: readonly LabelRow[],
  endGap: number,
): LabelPlacement[] {
  const rowEnds = new Map<LabelRow, number>();
  return segments.map(({ start, end, width }, index) => {
    const middle = (start + end) / 2;
    if (width <= end - start) {
      return { row: 'inline', distance: middle };
    }
    if (index === segments.length - 1) {
      return { row: 'inline', distance: end + endGap + width / 2 };
    }
    if (index === 0) {
      return { row: 'inline', distance: start - endGap - width / 2 };
    }
    const candidates = overflowRows.map(row => ({
      row,
      distance: Math.max(middle, (rowEnds.get(row) ?? -Infinity) + width / 2),
    }));
    const placement = getMinimumBy(candidates, candidate => candidate.distance);
    rowEnds.set(placement.row, placement.distance + width / 2);
    return placement;
  });
}
