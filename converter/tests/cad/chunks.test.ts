import { MAXIMUM_CHUNK_LENGTH } from '#features/model/domain';
import { readCadChunkBounds } from '#features/underlays/domain/cad';
import { sumBy } from '#shared/domain/collections';
import { listRadialDirections } from '#shared/domain/geometry';
import {
  createSquareLoop,
  matchRefusal,
  readContent,
  readEntities,
  sumRingAreas,
  UNIT_LINE,
} from './dxfFixtures';

const CIRCLE_VERTICES = listRadialDirections(20_000)
  .map(({ x, y }) => `10=${x}|20=${y}`)
  .join('|');

describe('chunks', () => {
  it('groups neighbouring lines', () => {
    const entities = Array.from({ length: 3000 }, (_, index) => (index * 7) % 3000).map(
      x => `0=LINE|10=${x}|11=${x}|21=1`,
    );

    const { chunks } = readContent({ entities });

    const [left, right] = chunks.map(({ data }) => readCadChunkBounds(data));
    expect(left.maxX).toBeLessThan(right.minX);
  });

  it('fits each chunk into a record although every line has its own style', () => {
    const entities = Array.from({ length: 2000 }, (_, index) => `${UNIT_LINE}|420=${index}`);

    const { chunks } = readContent({ entities });

    expect(Math.max(...chunks.map(({ data }) => data.length))).toBeLessThanOrEqual(
      MAXIMUM_CHUNK_LENGTH,
    );
  });

  it('keeps every edge of a polyline that exceeds a chunk', () => {
    const { paths } = readEntities(`0=LWPOLYLINE|70=1|${CIRCLE_VERTICES}`);

    expect(sumBy(paths, path => path.length - 1)).toBe(20_000);
  });

  it('keeps the area of a fill that exceeds a chunk', () => {
    const { fills } = readEntities(`0=HATCH|70=1|91=1|92=2|${CIRCLE_VERTICES}|75=0`);

    expect(sumRingAreas(fills.flat())).toBeCloseTo(Math.PI, 5);
  });

  it('keeps micrometres at map coordinates', () => {
    const { paths } = readEntities(
      '0=LINE|10=500000000.001|20=5400000000|11=500004200|21=5400000000.002',
    );

    expect(paths).toEqual([
      [
        { x: 500000000.001, y: 5400000000 },
        { x: 500004200, y: 5400000000.002 },
      ],
    ]);
  });

  it('refuses hatches that have over 1,000,000 lines together', () => {
    const hatch = `0=HATCH|70=0|91=1|${createSquareLoop(0, 19_000)}|75=0|78=1|53=0|46=1|79=0`;

    expect(() => readContent({ entities: Array(60).fill(hatch) })).toThrow(
      matchRefusal('tooManyPrimitives'),
    );
  });
});
