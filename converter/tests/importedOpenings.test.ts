import { getSolidVolume } from '#shared/domain/geometry';
import { IfcFixture } from './IfcFixture';
import { importFixture, readSource } from './importFixture';

const L_OUTLINE = [
  [0, 0],
  [2000, 0],
  [2000, 1000],
  [1000, 1000],
  [1000, 2000],
  [0, 2000],
];

function addProxy(fixture, items) {
  return fixture.addProduct('IFCBUILDINGELEMENTPROXY', { items });
}

/** Removes 0.25 m³ from a body that is 1 m high. */
function addShaft(fixture, host) {
  fixture.addOpening(host, fixture.addBox([250, 250, -100], [750, 750, 1100]));
}

function listProxyVolumes(fixture) {
  return readSource(fixture)
    .products.filter(product => product.ifcClass === 'IfcBuildingElementProxy')
    .flatMap(product => product.parts)
    .map(part => getSolidVolume(part.mesh.solid) / 1e9);
}

describe.each([
  ['convex', fixture => fixture.addBox([0, 0, 0], [3000, 1000, 1000])],
  ['concave', fixture => fixture.addPrism(L_OUTLINE, 0, 1000)],
])('an opening in a %s body of 3 m³', (_name, addBody) => {
  it('does not cut another product that shares the body', () => {
    const fixture = new IfcFixture();
    const body = addBody(fixture);
    addShaft(fixture, addProxy(fixture, [body]));
    addProxy(fixture, [body]);

    expect(listProxyVolumes(fixture)).toEqual([expect.closeTo(2.75), expect.closeTo(3)]);
  });

  it('cuts a product that its host aggregates', () => {
    const fixture = new IfcFixture();
    const body = addBody(fixture);
    const assembly = fixture.addProduct('IFCROOF', { items: [] });
    fixture.addRooted('IFCRELAGGREGATES', `$,$,${assembly},(${addProxy(fixture, [body])})`);
    addShaft(fixture, assembly);
    addProxy(fixture, [body]);

    expect(listProxyVolumes(fixture)).toEqual([expect.closeTo(2.75), expect.closeTo(3)]);
  });

  it("leaves its host the colour of the host's material", () => {
    const fixture = new IfcFixture();
    const host = addProxy(fixture, [addBody(fixture)]);
    addShaft(fixture, host);
    const colour = fixture.addEntity('IFCCOLOURRGB($,1.,0.,0.)');
    const shading = fixture.addEntity(`IFCSURFACESTYLESHADING(${colour},0.)`);
    const style = fixture.addEntity(`IFCSURFACESTYLE($,.BOTH.,(${shading}))`);
    const item = fixture.addEntity(`IFCSTYLEDITEM($,(${style}),$)`);
    const styles = fixture.addEntity(`IFCSTYLEDREPRESENTATION($,$,$,(${item}))`);
    const material = fixture.addEntity("IFCMATERIAL('Brick',$,$)");
    fixture.addEntity(`IFCMATERIALDEFINITIONREPRESENTATION($,$,(${styles}),${material})`);
    fixture.addRooted('IFCRELASSOCIATESMATERIAL', `$,$,(${host}),${material}`);

    const { model, listElements } = importFixture(fixture);

    const [{ materialId }] = listElements('mesh')[0].instances;
    expect(model.getRecord('materials', materialId).colour.toLowerCase()).toBe('#ff0000');
  });
});
