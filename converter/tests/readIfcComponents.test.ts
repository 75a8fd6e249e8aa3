import { readIfcComponents } from '../ifc/read/readIfcComponents';
import { loadIfcApi } from '../loadIfcApi';
import { IfcFixture } from './IfcFixture';

/** Each width gives a type named "Oak" with one occurrence. */
async function listComponentNames(occurrenceName, widths, unitFactor = 1) {
  const fixture = new IfcFixture({ unitFactor });
  const origin = fixture.addEntity('IFCCARTESIANPOINT((0.,0.,0.))');
  const axes = fixture.addEntity(`IFCAXIS2PLACEMENT3D(${origin},$,$)`);
  for (const width of widths) {
    const body = fixture.addRepresentation('Body', [fixture.addBox([0, 0, 0], [width, 600, 900])]);
    const map = fixture.addEntity(`IFCREPRESENTATIONMAP(${axes},${body})`);
    const type = fixture.addRooted('IFCFURNITURETYPE', `'Oak',$,$,$,(${map}),$,$,.NOTDEFINED.,$`);
    const occurrence = fixture.addProduct('IFCFURNITURE', { items: [], name: occurrenceName });
    fixture.addRooted('IFCRELDEFINESBYTYPE', `$,$,(${occurrence}),${type}`);
  }
  return readIfcComponents(await loadIfcApi(), fixture.getBytes()).map(({ name }) => name);
}

describe('readIfcComponents', () => {
  it('takes the family name from an occurrence that Revit named', async () => {
    expect(await listComponentNames('Cabinet:Oak:157200', [800])).toEqual(['Cabinet Oak']);
  });

  it('keeps the type name if the occurrence has another name', async () => {
    expect(await listComponentNames('Kitchen: left', [800])).toEqual(['Oak']);
  });

  it('lists equal types once', async () => {
    expect(await listComponentNames('Cabinet', [800, 800])).toHaveLength(1);
  });

  it.each([1, 1000])('keeps equally named types of two sizes, in units of %d mm', async factor => {
    expect(await listComponentNames('Cabinet', [800, 810], factor)).toHaveLength(2);
  });
});
