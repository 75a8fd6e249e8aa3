import type { RecordReader } from '#features/model/domain';
import { getCurveLength, getCurvePoint } from '#shared/domain/geometry';
import { searchUnderlayLines, type UnderlayLine } from './searchUnderlayLines';

const SEARCH_RADIUS_MM = 750;
/** From a face to the centre of each search. Together they reach across a large room. */
const SEARCH_DISTANCES_MM = [1500, 2900, 4300, 5700, 7100, 8500, 9900, 11_300];

/** Returns the only side of a face with no further lines of its layer: 1 for left, -1 for right. */
export function findOutdoorSide(
  records: RecordReader,
  { underlay, layerIndex, curve }: UnderlayLine,
): 1 | -1 | undefined {
  const middle = getCurveLength(curve) / 2;
  const openSides = ([1, -1] as const).filter(side =>
    SEARCH_DISTANCES_MM.every(distance => {
      const point = getCurvePoint(curve, middle, side * distance);
      return (
        searchUnderlayLines(records, underlay, { point, radius: SEARCH_RADIUS_MM, layerIndex })
          .length === 0
      );
    }),
  );
  return openSides.length === 1 ? openSides[0] : undefined;
}
