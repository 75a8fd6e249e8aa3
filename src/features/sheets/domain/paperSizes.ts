import type { Sheet } from '#features/model/domain';
import type { Bounds2 } from '#shared/domain/geometry';

export type Paper = Pick<Sheet, 'size' | 'orientation'>;

/** The short and the long side in mm. */
export const PAPER_SIDES: Record<Sheet['size'], readonly [number, number]> = {
  A0: [841, 1189],
  A1: [594, 841],
  A2: [420, 594],
  A3: [297, 420],
  A4: [210, 297],
  'ARCH A': [228.6, 304.8],
  'ARCH B': [304.8, 457.2],
  'ARCH C': [457.2, 609.6],
  'ARCH D': [609.6, 914.4],
  'ARCH E': [914.4, 1219.2],
};

/** ISO 5457, in mm. */
const FILING_MARGIN = 20;
const MARGIN = 10;

/** In paper mm from the bottom left corner. */
export function getPaperBounds({ size, orientation }: Paper): Bounds2 {
  const [shortSide, longSide] = PAPER_SIDES[size];
  return orientation === 'landscape'
    ? { minX: 0, minY: 0, maxX: longSide, maxY: shortSide }
    : { minX: 0, minY: 0, maxX: shortSide, maxY: longSide };
}

export function getFrameBounds(paper: Paper): Bounds2 {
  const { maxX, maxY } = getPaperBounds(paper);
  return { minX: FILING_MARGIN, minY: MARGIN, maxX: maxX - MARGIN, maxY: maxY - MARGIN };
}
