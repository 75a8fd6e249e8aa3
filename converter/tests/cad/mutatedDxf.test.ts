import fc from 'fast-check';
import type { CadDrawing } from '#features/underlays/domain/cad';
import { RuleError } from '#shared/domain/errors';
import { readCadFile } from '../../cad/readCadFile';
import {
  createBlock,
  createDxfText,
  createSquareLoop,
  listBatches,
  UNIT_LINE,
} from './dxfFixtures';

const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 300);
const SEED = 20260101;

const GROUPS = createDxfText({
  header: ['9=$LTSCALE|40=1'],
  tables: ['0=LTYPE|2=DASHED|49=2|49=-1', '0=LAYER|2=Walls|62=1|420=255|6=DASHED|370=25'],
  blocks: [
    createBlock('A', [
      UNIT_LINE,
      '0=ARC|10=0|20=0|40=1|50=0|51=90|230=1',
      '0=SOLID|11=2|21=0|12=0|22=1',
    ]),
  ],
  entities: [
    '0=INSERT|5=A1|2=A|8=Walls|48=1|41=2|42=-1|50=30|70=2|71=2|44=5|45=5|0=ATTRIB|1=101|40=1|0=SEQEND',
    '0=LWPOLYLINE|70=1|43=1|62=30|10=0|20=0|42=0.5|10=9|20=0|40=2|41=0|10=9|20=9',
    '0=POLYLINE|70=16|72=2|0=VERTEX|10=0|0=VERTEX|10=1|0=VERTEX|20=1|0=VERTEX|70=128|71=1|72=2|0=SEQEND',
    '0=ELLIPSE|11=5|21=1|40=0.5|41=1|42=4',
    '0=SPLINE|71=2|40=0|40=0|40=0|40=1|40=1|40=1|10=0|41=1|10=5|20=5|41=2|10=9|41=1',
    '0=SPLINE|70=1|12=1|11=0|21=0|11=4|21=4|11=8|21=0',
    '0=TEXT|1=Hall %%d|40=2|41=0.8|50=10|72=5|73=0|11=9',
    '0=MTEXT|40=2|41=9|44=1|71=5|1={\\H2x;\\C3;One} two\\P\\S1/2;',
    `0=HATCH|70=0|91=2|${createSquareLoop(0, 9)}|92=0|72=3|10=4|20=4|11=2|40=0.5|50=0|51=360|73=1|75=1|53=45|43=0|44=0|45=1|46=3|49=1|49=-1`,
    '0=DIMENSION|70=1|10=0|20=5|13=0|14=9|24=1',
    '0=LEADER|72=1|10=0|20=0|10=5|20=5|10=9|20=5',
    '0=MULTILEADER|300=CONTEXT_DATA{|41=2|140=1|304=Note|302=LEADER{|10=9|11=1|40=3|304=LEADER_LINE{|10=0|301=}|170=2',
    '0=MLINE|11=0|23=1|74=1|41=1|11=5|23=1|74=1|41=1',
    '0=MESH|10=0|10=1|10=1|20=1|93=4|90=3|90=0|90=1|90=2|94=0',
  ],
  objects: [
    '0=DICTIONARY|5=A2|330=A1|0=DICTIONARY|5=A3|330=A2',
    '0=SPATIAL_FILTER|330=A3|10=-1|20=-1|10=0.8|20=0.8|40=1|40=0|40=0|40=0|40=0|40=1|40=0|40=0',
  ],
}).match(/.*\n.*\n/g)!;

const VALUES = [
  '',
  '0',
  '-1',
  '2',
  '0.5',
  '64',
  '1e-300',
  '1e-9',
  '1e11',
  '1e300',
  '1e999',
  'NaN',
  '99999999999',
  'A',
  'ENDBLK',
  '\\H1e+999;x',
  '{\\S',
];

const mutationArbitrary = fc.record({
  index: fc.nat(GROUPS.length - 1),
  copyCount: fc.constantFrom(0, 1, 1, 1, 2),
  value: fc.constantFrom(...VALUES),
});

/** A `damaged` refusal that wraps a TypeError or RangeError would hide a defect in a handler. */
function readDrawingOrUndefined(text: string): CadDrawing | undefined {
  try {
    return readCadFile(Buffer.from(text));
  } catch (error) {
    if (error instanceof RuleError && !/TypeError|RangeError/.test(error.message)) {
      return undefined;
    }
    throw error;
  }
}

function listNumbers(drawing: CadDrawing): number[] {
  const batchNumbers = listBatches(drawing).flatMap(({ style, paths, fills, texts }) => [
    ...style.dashes,
    ...[...paths.flat(), ...fills.flat(2)].flatMap(Object.values),
    ...texts.flatMap(({ position, size, rotation }) => [position.x, position.y, size, rotation]),
  ]);
  return [...Object.values(drawing.bounds), ...Object.values(drawing.mainBounds), ...batchNumbers];
}

describe('a DXF with mutated groups', () => {
  it('is refused, or gives only finite numbers', () => {
    const property = fc.property(
      fc.array(fc.noBias(mutationArbitrary), { minLength: 1, maxLength: 8 }),
      mutations => {
        const groups = [...GROUPS];
        for (const { index, copyCount, value } of mutations) {
          groups[index] = `${parseInt(GROUPS[index], 10)}\n${value}\n`.repeat(copyCount);
        }

        const drawing = readDrawingOrUndefined(groups.join(''));

        const numbers = drawing ? listNumbers(drawing) : [];
        expect(numbers.filter(number => !Number.isFinite(number))).toEqual([]);
      },
    );

    fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  });
});
