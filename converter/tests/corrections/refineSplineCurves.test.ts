import { IfcFixture } from '../IfcFixture';
import { importFixture } from '../importFixture';

test('a parabolic segment of three control points has two thirds of the volume of its box', () => {
  const fixture = new IfcFixture();
  const [start, control, end] = ['1000.,0.', '0.,2000.', '-1000.,0.'].map(text =>
    fixture.addEntity(`IFCCARTESIANPOINT((${text}))`),
  );
  const segments = [
    `IFCBSPLINECURVEWITHKNOTS(2,(${[start, control, end]}),.UNSPECIFIED.,.F.,.F.,(3,3),(0.,1.),.UNSPECIFIED.)`,
    `IFCPOLYLINE((${[end, start]}))`,
  ].map(text =>
    fixture.addEntity(`IFCCOMPOSITECURVESEGMENT(.CONTINUOUS.,.T.,${fixture.addEntity(text)})`),
  );
  const outline = fixture.addEntity(`IFCCOMPOSITECURVE((${segments}),.F.)`);
  const profile = fixture.addEntity(`IFCARBITRARYCLOSEDPROFILEDEF(.AREA.,$,${outline})`);
  const direction = fixture.addEntity('IFCDIRECTION((0.,0.,1.))');
  const solid = fixture.addEntity(`IFCEXTRUDEDAREASOLID(${profile},$,${direction},1000.)`);
  fixture.addProduct('IFCFURNITURE', { items: [solid] });

  expect(importFixture(fixture).getCubicMetres('mesh')).toBeCloseTo((2 / 3) * 2 * 1 * 1, 1);
});
