import { extractIfcSource } from '../ifc/extractIfcSource';
import { IfcFixture } from './IfcFixture';
import { importFixture, readSource } from './importFixture';

function readWithSchema(file: IfcFixture, schema: string) {
  const text = new TextDecoder().decode(file.getBytes()).replace("'IFC4'", `'${schema}'`);
  return readSource(new TextDecoder().decode(extractIfcSource(new TextEncoder().encode(text))));
}

describe('reading a file that departs from its schema', () => {
  it.each(['IFC4_ADD2', 'IFC4X3_TC1', 'IFC4X3_ADD2'])('accepts the schema name %s', schema => {
    const file = new IfcFixture();
    file.addWall();

    expect(readWithSchema(file, schema).products).toHaveLength(1);
  });

  it('reads a door style in IFC4X3, which has no such class', () => {
    const file = new IfcFixture();
    const style = file.addRooted('IFCDOORSTYLE', "'Flush',$,$,$,$,$,.NOTDEFINED.,.WOOD.,.F.,.F.");
    file.addRooted('IFCRELDEFINESBYTYPE', `$,$,(${file.addDoor(0)}),${style}`);

    expect(readWithSchema(file, 'IFC4X3').products[0].typeName).toBe('Flush');
  });

  it('reads a date in IFC2X3, which has no such value type', () => {
    const file = new IfcFixture();
    file.addPropertySet(file.addWall(), 'Site', { Built: "IFCDATE('2020-01-31')" });

    const [{ properties }] = readWithSchema(file, 'IFC2X3').products[0].propertySets;

    expect(properties).toEqual([['Built', '2020-01-31', 'IFCDATE']]);
  });

  it.each([
    ['IfcSlabStandardCase', 'IFC4X3'],
    ['IfcGeographicElement', 'IFC2X3'],
    ['IfcKerb', 'IFC4'],
  ])('reads an %s in %s, which has no such class', (ifcClass, schema) => {
    const file = new IfcFixture();
    file.addProduct(ifcClass.toUpperCase(), { items: [file.addBox([0, 0, 0], [900, 900, 200])] });

    expect(readWithSchema(file, schema).products).toMatchObject([{ ifcClass, parts: [{}] }]);
  });

  it('imports a product whose class is in no schema as a component', () => {
    const file = new IfcFixture();
    file.addProduct('IFCPLANT', { items: [file.addBox([0, 0, 0], [1000, 1000, 2000])] });

    const { report, getCubicMetres } = importFixture(file);

    expect(report.rows).toMatchObject([{ category: 'component', outcome: 'mesh', count: 1 }]);
    expect(getCubicMetres('mesh')).toBeCloseTo(2);
  });

  it('reports a product that a storey contains and the file does not define', () => {
    const file = new IfcFixture();
    file.addWall();
    const text = new TextDecoder().decode(file.getBytes()).replace(/^.*=IFCWALL\(.*\n/m, '');

    expect(importFixture(text).report.rows).toMatchObject([
      { ifcClass: 'IfcProduct', outcome: 'unread', count: 1 },
    ]);
  });

  it('throws if no entity has a known class', () => {
    const file = new IfcFixture();
    file.addWall();
    const text = new TextDecoder().decode(file.getBytes()).replaceAll('=IFC', '=ABC');

    expect(() => readSource(text)).toThrow('no IfcProject');
  });

  it('keeps a value whose type is in no schema as text', () => {
    const file = new IfcFixture();
    file.addPropertySet(file.addWall(), 'Site', { Odd: 'IFCUNKNOWN(1.5)', Zone: "IFCLABEL('A')" });

    const [{ properties }] = readSource(file).products[0].propertySets;

    expect(properties).toEqual([
      ['Odd', '1.5'],
      ['Zone', 'A'],
    ]);
  });

  it('reads a repeated line once', () => {
    const file = new IfcFixture();
    file.addWall();
    const text = new TextDecoder().decode(file.getBytes()).replace(/^.*=IFCWALL\(.*\n/m, '$&$&');

    expect(readSource(text).products).toHaveLength(1);
  });
});
