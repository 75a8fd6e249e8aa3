import {
  ACadVersion,
  Arc,
  AttributeDefinition,
  BlockRecord,
  CadDocument,
  Color,
  DwgWriter,
  GraphicsType,
  Insert,
  Layer,
  Matrix4,
  ProxyCircularArc,
  ProxyModelTransform,
  ProxyRawGeometry,
  UnitsType,
  XYZ,
} from '@node-projects/acad-ts';
import { convertProxyGraphics } from '../../cad/dwg/convertProxyGraphics';
import { readCadFile } from '../../cad/readCadFile';
import { formatPoints, listPrimitives, matchRefusal } from './dxfFixtures';

const WRITABLE_VERSIONS = [
  'AC1014',
  'AC1015',
  'AC1018',
  'AC1021',
  'AC1024',
  'AC1027',
  'AC1032',
] as const;

/** acad-ts assigns no handle to an attribute. */
const UNUSED_HANDLE = 0x1000;

/** A mirrored door swing at x = 2000, with an attribute, on a red layer. */
function createDwg(version: keyof typeof ACadVersion): Uint8Array {
  const document = new CadDocument(ACadVersion[version]);
  document.header!.insUnits = UnitsType.Centimeters;
  const block = new BlockRecord('DOOR');
  block.entities.add(
    Object.assign(new Arc(), { radius: 900, startAngle: 0, endAngle: Math.PI / 2 }),
  );
  block.entities.add(Object.assign(new AttributeDefinition(), { tag: 'MARK', height: 100 }));
  const insert = Object.assign(new Insert(block), {
    insertPoint: new XYZ(2000, 0, 0),
    xScale: -1,
    layer: Object.assign(new Layer('DOORS'), { color: new Color(1) }),
  });
  Object.assign(insert.attributes[0], {
    value: 'D1',
    insertPoint: new XYZ(2100, 50, 0),
    owner: insert,
    handle: UNUSED_HANDLE,
  });
  document.entities!.add(insert);
  return DwgWriter.writeToBuffer(document);
}

describe('DWG files', () => {
  it.each(WRITABLE_VERSIONS)('reads the blocks and layers of %s', version => {
    const drawing = readCadFile(createDwg(version));

    expect(listPrimitives(drawing).paths.map(formatPoints)).toEqual(['1100,0 2000,900']);
    expect(drawing.layers).toContainEqual(
      expect.objectContaining({ name: 'DOORS', colour: '#FF0000' }),
    );
  });

  it('reads the unit', () => {
    expect(readCadFile(createDwg('AC1032'))).toMatchObject({ format: 'dwg', mmPerUnit: 10 });
  });

  it('leaves an attribute at its stored position', () => {
    const { texts } = listPrimitives(readCadFile(createDwg('AC1032')));

    expect(texts).toMatchObject([{ text: 'D1', position: { x: 2100, y: 50 } }]);
  });

  it.each(WRITABLE_VERSIONS)('refuses a truncated %s', version => {
    const bytes = createDwg(version);

    for (const share of [0.01, 0.3, 0.6, 0.9]) {
      expect(() => readCadFile(bytes.subarray(0, bytes.length * share))).toThrow(
        matchRefusal('truncated'),
      );
    }
  });

  it.each(['AC1015', 'AC1032'] as const)('refuses a %s whose second half is zeros', version => {
    const bytes = createDwg(version);

    expect(() => readCadFile(bytes.fill(0, bytes.length / 2))).toThrow(matchRefusal('truncated'));
  });

  it.each([
    ['AC1009', 'R11/R12 (AC1009)'],
    ['AC2.10', 'AC2.10'],
    ['AC1040', 'AC1040'],
  ])('names the unsupported version %s', (signature, version) => {
    expect(() => readCadFile(Buffer.from(signature.padEnd(2000, '\0')))).toThrow(
      matchRefusal('unsupportedDwgVersion', { version }),
    );
  });
});

describe('convertProxyGraphics', () => {
  const arc = Object.assign(new ProxyCircularArc(), {
    center: new XYZ(0, 0, 0),
    normal: new XYZ(0, 0, 1),
    startVectorDirection: new XYZ(0, 1, 0),
    radius: 900,
    sweepAngle: Math.PI / 2,
  });

  it('measures an arc from its start vector', () => {
    expect(convertProxyGraphics([arc])).toMatchObject([
      { shape: { startAngle: Math.PI / 2, endAngle: Math.PI } },
    ]);
  });

  it('applies a model transform until it is popped', () => {
    const matrix = new Matrix4([1, 0, 0, 50, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1]);
    const push = new ProxyModelTransform(GraphicsType.PushModelTransform, matrix);
    const pop = new ProxyRawGeometry(GraphicsType.PopModelTransform, new Uint8Array());

    expect(convertProxyGraphics([push, arc, pop, arc])).toMatchObject([
      { transform: { origin: { x: 50 } } },
      { transform: { origin: { x: 0 } } },
    ]);
  });

  it('reports an object without graphics', () => {
    expect(convertProxyGraphics([])).toEqual([{ kind: 'skipped', reason: 'unsupported' }]);
  });
});
