import { describeCadReport } from '#features/underlays/application';
import { translate } from '../../../dev/samples/createMetricEditor';
import { createBlock, matchRefusal, readContent, UNIT_LINE } from './dxfFixtures';

const EXTERNAL_BLOCK = createBlock('Site', [], '70=4|1=site.dwg');

describe('the import report', () => {
  it('counts each kind of skipped entity', () => {
    const { report } = readContent({
      blocks: [EXTERNAL_BLOCK],
      entities: [
        UNIT_LINE,
        '0=3DSOLID',
        '0=3DSOLID',
        '0=AEC_WALL',
        '0=LINE|10=1e20',
        '0=INSERT|2=Missing',
        '0=INSERT|2=Site',
        `${UNIT_LINE}|67=1`,
        '0=VIEWPORT|67=1',
      ],
    });

    expect(describeCadReport(report, translate)).toEqual([
      'Skipped, not supported: 3DSOLID (2), AEC_WALL (1)',
      'Skipped, not readable: LINE (1)',
      'Skipped, block missing from the file: INSERT (1)',
      'External references to import separately: Site',
      'Objects on layouts, not imported: 1',
    ]);
  });

  it('imports the fullest layout if model space is empty', () => {
    const drawing = readContent({
      blocks: [createBlock('*Paper_Space0', [UNIT_LINE, UNIT_LINE])],
      entities: [`${UNIT_LINE}|67=1`],
    });

    expect(drawing).toMatchObject({
      primitiveCount: 2,
      report: { isPaperSpace: true, paperSpaceEntityCount: 1 },
    });
  });

  it('leaves a stray line out of the main bounds', () => {
    const lines = [0, 1, 2, 3, 4, 5].map(y => `0=LINE|10=90000|20=${y}|11=90010|21=${y}`);

    const drawing = readContent({ entities: [UNIT_LINE, ...lines] });

    expect(drawing).toMatchObject({
      bounds: { minX: 0 },
      mainBounds: { minX: 90000, minY: 0, maxX: 90010, maxY: 5 },
      report: { outlierCount: 1 },
    });
  });

  it.each([
    ['nothingToDraw', [], {}],
    ['onlySkippedEntities', ['0=3DSOLID'], { entities: '3DSOLID (1)' }],
    ['onlyExternalReferences', ['0=INSERT|2=Site'], { names: 'Site' }],
  ])('refuses a drawing without primitives as %s', (code, entities, parameters) => {
    expect(() => readContent({ blocks: [EXTERNAL_BLOCK], entities })).toThrow(
      matchRefusal(code, parameters),
    );
  });
});
