import {
  createBlock,
  formatPoints,
  listPrimitives,
  matchRefusal,
  readContent,
  sumRingAreas,
  UNIT_LINE,
} from './dxfFixtures';
import type { DxfContent } from './dxfFixtures';

function readPaths(content: DxfContent): string[] {
  return listPrimitives(readContent(content)).paths.map(formatPoints);
}

function createNestedBlocks(depth: number, referenceCount = 1): DxfContent {
  const blocks = Array.from({ length: depth }, (_, index) =>
    createBlock(
      `B${index + 1}`,
      index === 0 ? [UNIT_LINE] : Array(referenceCount).fill(`0=INSERT|2=B${index}`),
    ),
  );
  return { blocks, entities: [`0=INSERT|2=B${depth}`] };
}

/** Inserts `entity` at x = 100, clipped to x from 102 to 105 and y from -1 to 1. */
function createClippedReference(entity: string): DxfContent {
  const matrices = [-100, 0]
    .flatMap(x => [1, 0, 0, x, 0, 1, 0, 0, 0, 0, 1, 0])
    .map(value => `40=${value}`);
  return {
    blocks: [createBlock('A', [entity])],
    entities: ['0=INSERT|5=A1|2=A|10=100|20=0'],
    objects: [
      '0=DICTIONARY|5=A2|330=A1',
      '0=DICTIONARY|5=A3|330=A2',
      '0=SPATIAL_FILTER|330=A3|70=2|10=102|20=-1|10=105|20=1|71=1',
      ...matrices,
    ],
  };
}

describe('block references', () => {
  it('applies the base point, scale and rotation of nested references', () => {
    const paths = readPaths({
      blocks: [
        createBlock('Inner', [UNIT_LINE], '10=1|20=0'),
        createBlock('Outer', ['0=INSERT|2=INNER|10=5|20=0|41=2']),
      ],
      entities: ['0=INSERT|2=Outer|10=100|20=0|50=90'],
    });

    expect(paths).toEqual(['100,3 100,5']);
  });

  it('rotates the spacing of an array without scaling it', () => {
    const paths = readPaths({
      blocks: [createBlock('A', [UNIT_LINE])],
      entities: ['0=INSERT|2=A|41=2|50=90|70=2|71=2|44=10|45=20'],
    });

    expect(paths).toEqual(['0,0 0,2', '0,10 0,12', '-20,0 -20,2', '-20,10 -20,12']);
  });

  it('reverses the bulge of an arc in a mirrored block', () => {
    const drawing = readContent({
      blocks: [createBlock('A', ['0=ARC|40=1|50=0|51=180'])],
      entities: ['0=INSERT|2=A|41=-1'],
    });

    expect(listPrimitives(drawing).paths).toEqual([
      [
        { x: -1, y: 0, bulge: -1 },
        { x: 1, y: 0 },
      ],
    ]);
  });

  it('draws constant definitions and visible attributes', () => {
    const drawing = readContent({
      blocks: [createBlock('A', ['0=ATTDEF|1=Default|70=0', '0=ATTDEF|1=Constant|70=2'])],
      entities: [
        '0=INSERT|2=A|10=50|20=0|0=ATTRIB|1=101|10=52|20=0|0=ATTRIB|1=Hidden|70=1|0=SEQEND',
      ],
    });

    expect(listPrimitives(drawing).texts).toMatchObject([
      { text: 'Constant', position: { x: 50 } },
      { text: '101', position: { x: 52 } },
    ]);
  });

  it('cuts a line at the clip boundary', () => {
    expect(readPaths(createClippedReference('0=LINE|11=10|21=0'))).toEqual(['102,0 105,0']);
  });

  it('cuts a fill at the clip boundary', () => {
    const drawing = readContent(
      createClippedReference('0=SOLID|11=10|21=0|12=0|22=10|13=10|23=10'),
    );

    expect(sumRingAreas(listPrimitives(drawing).fills.flat())).toBeCloseTo(3);
  });
});

describe('block limits', () => {
  it('accepts 64 levels of nesting', () => {
    expect(readPaths(createNestedBlocks(64))).toEqual(['0,0 1,0']);
  });

  it('refuses 65 levels of nesting', () => {
    expect(() => readContent(createNestedBlocks(65))).toThrow(
      matchRefusal('nestingTooDeep', { limit: 64 }),
    );
  });

  it('names a block that contains itself', () => {
    const blocks = [createBlock('A', ['0=INSERT|2=B']), createBlock('B', ['0=INSERT|2=A'])];

    expect(() => readContent({ blocks, entities: ['0=INSERT|2=A'] })).toThrow(
      matchRefusal('circularBlock', { name: 'A' }),
    );
  });

  it('refuses 10^20 nested copies without expanding them', () => {
    expect(() => readContent(createNestedBlocks(21, 10))).toThrow(
      matchRefusal('tooManyPrimitives'),
    );
  });

  it.each(['Line', 'Empty', 'Missing'])('refuses an array of 1,001,000 copies of %s', name => {
    const blocks = [createBlock('Line', [UNIT_LINE]), createBlock('Empty', [])];
    const entities = [`0=INSERT|2=${name}|70=1000|71=1001|44=2|45=2`];

    expect(() => readContent({ blocks, entities })).toThrow(matchRefusal('tooManyPrimitives'));
  });
});
