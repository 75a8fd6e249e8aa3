import {
  createSquareLoop,
  formatPoints,
  listBatches,
  readContent,
  readEntities,
  sumRingAreas,
} from './dxfFixtures';

function createPatternHatch(loops: string, patternLine: string): string {
  return `0=HATCH|70=0|91=1|${loops}|75=0|76=1|78=1|${patternLine}|98=0`;
}

describe('hatches', () => {
  it('interrupts pattern lines at an island', () => {
    const loops = `${createSquareLoop(0, 10)}|${createSquareLoop(4, 6)}`;

    const { paths } = readEntities(createPatternHatch(loops, '53=0|43=0|44=1|45=0|46=4|79=0'));

    expect(paths.map(formatPoints)).toEqual(['0,1 10,1', '0,5 4,5', '6,5 10,5', '0,9 10,9']);
  });

  it('shifts the dashes of each pattern line', () => {
    const patternLine = '53=0|43=0|44=1|45=3|46=5|79=2|49=2|49=-4';

    const { paths } = readEntities(createPatternHatch(createSquareLoop(0, 10), patternLine));

    expect(paths.map(formatPoints)).toEqual(['0,1 2,1', '6,1 8,1', '3,6 5,6', '9,6 10,6']);
  });

  it.each([
    ['lines', '53=0|43=0|44=0|45=0|46=1e-9|79=0'],
    ['dashes', '53=0|43=0|44=0|45=0|46=1|79=2|49=1e-9|49=-1e-9'],
  ])('replaces too many %s by a reported tint', (_, patternLine) => {
    const drawing = readContent({
      entities: [createPatternHatch(createSquareLoop(0, 10), patternLine)],
    });

    expect(listBatches(drawing)).toMatchObject([{ style: { isPattern: true }, paths: [] }]);
    expect(drawing.report.denseHatchCount).toBe(1);
  });

  it.each([
    { islandStyle: 0, ringCount: 3 },
    { islandStyle: 1, ringCount: 2 },
    { islandStyle: 2, ringCount: 1 },
  ])('keeps $ringCount nested rings in island style $islandStyle', ({ islandStyle, ringCount }) => {
    const loops = [0, 1, 2].map(inset => createSquareLoop(inset, 10 - inset)).join('|');

    const { fills } = readEntities(`0=HATCH|70=1|91=3|${loops}|75=${islandStyle}`);

    expect(fills[0]).toHaveLength(ringCount);
  });

  it('measures the angles of a clockwise edge clockwise', () => {
    const edge = '72=2|10=0|20=0|40=10|50=0|51=180|73=0';

    const { bounds } = readContent({ entities: [`0=HATCH|70=1|91=1|92=1|93=1|${edge}|97=0|75=0`] });

    expect(bounds).toMatchObject({ minY: expect.closeTo(-10, 1), maxY: expect.closeTo(0) });
  });

  it('reads the ends of an elliptical edge as polar angles', () => {
    const edge = '72=3|10=0|20=0|11=10|21=0|40=0.5|50=45|51=180|73=1';

    const [[[start]]] = readEntities(`0=HATCH|70=1|91=1|92=1|93=1|${edge}|97=0|75=0`).fills;

    expect(start).toEqual({ x: expect.closeTo(Math.sqrt(20)), y: expect.closeTo(Math.sqrt(20)) });
  });

  it('joins edges that run in opposite directions', () => {
    const edges = '72=1|10=4|20=0|11=0|21=0|72=1|10=4|20=0|11=4|21=3|72=1|10=0|20=3|11=4|21=3';

    const { fills } = readEntities(`0=HATCH|70=1|91=1|92=1|93=3|${edges}|97=0|75=0`);

    expect(sumRingAreas(fills[0])).toBe(12);
  });
});
