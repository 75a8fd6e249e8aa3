import { FONT_METRICS, measureText } from '#shared/domain/text';
import {
  createBlock,
  formatPoints,
  listBatches,
  listPrimitives,
  readContent,
  readEntities,
  UNIT_LINE,
} from './dxfFixtures';

/** The cap height that gives a font size of 1. */
const HEIGHT = FONT_METRICS.capHeight;
const WIDTH = measureText('Hall', 'Inter-Regular');

function readLines(entity: string): string[] {
  return readEntities(entity).texts.map(({ text }) => text);
}

describe('TEXT', () => {
  it.each([
    { alignment: '72=0', x: 1, y: 2 },
    { alignment: '72=2', x: 10 - WIDTH, y: 20 },
    { alignment: '72=4', x: 10 - WIDTH / 2, y: 20 - HEIGHT / 2 },
    { alignment: '72=1|73=3', x: 10 - WIDTH / 2, y: 20 - HEIGHT },
  ])('starts at its baseline for $alignment', ({ alignment, x, y }) => {
    const { texts } = readEntities(`0=TEXT|1=Hall|40=${HEIGHT}|10=1|20=2|11=10|21=20|${alignment}`);

    expect(texts).toMatchObject([
      { size: 1, position: { x: expect.closeTo(x), y: expect.closeTo(y) } },
    ]);
  });

  it('scales aligned text to span its two points', () => {
    const { texts } = readEntities('0=TEXT|1=Hall|40=1|10=0|20=0|11=0|21=30|72=3');

    expect(texts).toMatchObject([
      { size: expect.closeTo(30 / WIDTH), rotation: expect.closeTo(Math.PI / 2) },
    ]);
  });

  it('keeps mirrored text readable in its mirrored area', () => {
    const { texts } = readEntities(`0=TEXT|1=Hall|40=${HEIGHT}|10=0|20=0|71=2`);

    expect(texts).toMatchObject([{ rotation: 0, position: { x: expect.closeTo(-WIDTH), y: 0 } }]);
  });

  it.each([
    ['%%c50 %%p1%%d %%uA%%%', 'Ø50 ±1° A%'],
    ['St\\U+011Bny', 'Stěny'],
    ['\\M+5C7BD', '墙'],
  ])('decodes %s', (text, expected) => {
    expect(readLines(`0=TEXT|40=1|1=${text}`)).toEqual([expected]);
  });
});

describe('MTEXT', () => {
  it.each([
    ['\\A1;{\\fArial;\\LOne\\l}\\PTwo', ['One', 'Two']],
    ['\\{a\\}\\\\P', ['{a}\\P']],
    ['\\H2Large', ['Large']],
    ['3\\S1#2;', ['3', '\u00A01/2']],
  ])('interprets the codes of %s', (text, expected) => {
    expect(readLines(`0=MTEXT|40=1|1=${text}`)).toEqual(expected);
  });

  it('keeps a space between two pieces of a long text', () => {
    expect(readLines('0=MTEXT|40=1|3=Living |1=room')).toEqual(['Living room']);
  });

  it('wraps words at its width', () => {
    expect(readLines(`0=MTEXT|40=${HEIGHT}|41=${2.2 * WIDTH}|1=Hall Hall Hall`)).toEqual([
      'Hall Hall',
      'Hall',
    ]);
  });

  it('stacks lines above a bottom attachment point', () => {
    const { texts } = readEntities('0=MTEXT|10=0|20=0|40=3|71=7|1=One\\PTwo');

    expect(formatPoints(texts.map(({ position }) => position))).toBe('0,5 0,0');
  });

  it('ends an inline colour and height at the closing brace', () => {
    const drawing = readContent({ entities: [`0=MTEXT|40=${HEIGHT}|1={\\C1;\\H2x;A}B`] });

    expect(listBatches(drawing)).toMatchObject([
      { style: { colour: '#FF0000' }, texts: [{ text: 'A', size: 2 }] },
      { style: { colour: 'ink' }, texts: [{ text: 'B', size: 1 }] },
    ]);
  });
});

describe('dimensions and leaders', () => {
  it('draws the block of a dimension', () => {
    const drawing = readContent({
      blocks: [createBlock('*D1', [UNIT_LINE])],
      entities: ['0=DIMENSION|2=*D1|10=50|20=50|70=32'],
    });

    expect(listPrimitives(drawing).paths.map(formatPoints)).toEqual(['0,0 1,0']);
  });

  it('constructs a linear dimension that has no block', () => {
    const { paths, texts } = readEntities('0=DIMENSION|70=0|10=0|20=20|13=0|23=0|14=40|24=5');

    expect(paths.map(formatPoints)).toEqual(['0,0 0,20 40,20 40,5']);
    expect(texts).toMatchObject([{ text: '40' }]);
  });

  it('sizes the arrowhead of a leader by its dimension style', () => {
    const drawing = readContent({
      tables: ['0=DIMSTYLE|2=Plan|40=2|41=3'],
      entities: ['0=LEADER|3=Plan|10=0|20=0|10=50|20=0'],
    });

    expect(listPrimitives(drawing).fills.flat().map(formatPoints)).toEqual(['0,0 6,1 6,-1']);
  });

  it('draws the leader, landing and text of a multileader', () => {
    const content = '300=CONTEXT_DATA{|41=2|140=1|304=Note|12=14|22=11|13=1|23=0';
    const branch = '302=LEADER{|10=10|20=10|11=1|21=0|40=3|304=LEADER_LINE{|10=0|20=0|305=}|303=}';

    const { paths, texts } = readEntities(`0=MULTILEADER|${content}|${branch}|301=}|170=1`);

    expect(paths.map(formatPoints)).toEqual(['0,0 10,10', '10,10 13,10']);
    expect(texts).toMatchObject([{ text: 'Note', position: { x: 14, y: 9 } }]);
  });
});
