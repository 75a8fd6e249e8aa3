import { IfcFixture } from '../IfcFixture';
import { measureProfile } from './measureProduct';

/** The area between a right angle and its arc, which has 6 chords of 15°. */
function getFilletArea(radius: number): number {
  return radius ** 2 * (1 - 3 * Math.sin(Math.PI / 12));
}

function addPosition(file: IfcFixture, location: string, direction: string): string {
  const point = file.addEntity(`IFCCARTESIANPOINT((${location}))`);
  return file.addEntity(
    `IFCAXIS2PLACEMENT2D(${point},${file.addEntity(`IFCDIRECTION((${direction}))`)})`,
  );
}

describe('a parametric profile', () => {
  it.each([
    ['ISHAPE', '200.,400.,10.,16.,21.,$,$', 2 * 200 * 16 + 368 * 10 + 4 * getFilletArea(21)],
    ['ASYMMETRICISHAPE', '300.,400.,10.,16.,$,150.,20.,$,$,$,$,$', 300 * 16 + 150 * 20 + 364 * 10],
    ['TSHAPE', '300.,200.,10.,16.,15.,$,$,$,$', 200 * 16 + 284 * 10 + 2 * getFilletArea(15)],
    ['USHAPE', '300.,100.,10.,16.,$,8.,$', 2 * 100 * 16 + 268 * 10 - 2 * getFilletArea(8)],
    ['LSHAPE', '200.,100.,10.,15.,7.,$', 290 * 10 + getFilletArea(15) - 2 * getFilletArea(7)],
    ['CSHAPE', '300.,100.,5.,30.,8.', 540 * 5 + 4 * (getFilletArea(8) - getFilletArea(13))],
    ['ZSHAPE', '300.,100.,10.,16.,$,$', 2 * 100 * 16 + 268 * 10],
    ['ROUNDEDRECTANGLE', '300.,500.,120.', 300 * 500 - 4 * getFilletArea(120)],
  ])('%s (%s) has the area of its dimensions', (shape, dimensions, expectedArea) => {
    const { area } = measureProfile(`IFC${shape}PROFILEDEF(.AREA.,$,$,${dimensions})`);

    expect(area).toBeCloseTo(expectedArea, 0);
  });

  it('has the flange thickness at half the width of a sloping channel', () => {
    const { area } = measureProfile('IFCUSHAPEPROFILEDEF(.AREA.,$,$,300.,100.,10.,16.,$,$,0.08)');

    // The centre of the 90 mm beside the web is 5 mm beyond half the width.
    expect(area).toBeCloseTo(300 * 10 + 2 * 90 * (16 - 5 * Math.tan(0.08)), 0);
  });

  it('has the 33.4 cm² of the catalogue for an IPN 200, whose flanges slope by 14%', () => {
    const profile = `IFCISHAPEPROFILEDEF(.AREA.,$,$,90.,200.,7.5,11.3,7.5,4.5,${Math.atan(0.14)})`;

    expect(measureProfile(profile).area / 100).toBeCloseTo(33.4, 0);
  });

  it('has the web thickness at half the depth of a T with a sloping web', () => {
    const { area } = measureProfile(
      'IFCTSHAPEPROFILEDEF(.AREA.,$,$,300.,200.,20.,16.,$,$,$,0.05,$)',
    );

    // The centre of the 284 mm below the flange is 8 mm below half the depth.
    expect(area).toBeCloseTo(200 * 16 + 284 * (20 - 2 * 8 * Math.tan(0.05)), 0);
  });

  it('has the area that IfcOpenShell gives an L with sloping legs', () => {
    const slope = (4 * Math.PI) / 180;

    const { area } = measureProfile(`IFCLSHAPEPROFILEDEF(.AREA.,$,$,200.,100.,20.,$,$,${slope})`);

    expect(area).toBeCloseTo(5407.7, 0);
  });

  it('is centred on its bounds if it is a trapezium with an overhang', () => {
    const { min, max } = measureProfile('IFCTRAPEZIUMPROFILEDEF(.AREA.,$,$,400.,600.,300.,100.)');

    expect([min[0], max[0]]).toEqual([-350, 350]);
  });

  it('reduces a radius that does not fit', () => {
    const { area } = measureProfile('IFCROUNDEDRECTANGLEPROFILEDEF(.AREA.,$,$,100.,500.,80.)');

    expect(area).toBeCloseTo(100 * 500 - 4 * getFilletArea(50), 0);
  });

  it('follows its position, in the length unit of the file', () => {
    const file = new IfcFixture({ unitFactor: 10 });
    const position = addPosition(file, '100.,0.', '0.,1.');
    const profile = `IFCROUNDEDRECTANGLEPROFILEDEF(.AREA.,$,${position},30.,50.,12.)`;

    expect(measureProfile(profile, file)).toMatchObject({ min: [750, -150], max: [1250, 150] });
  });
});

test('a mirrored profile negates the x of its parent', () => {
  const file = new IfcFixture();
  const position = addPosition(file, '1000.,500.', '1.,0.');
  const parent = file.addEntity(`IFCZSHAPEPROFILEDEF(.AREA.,$,${position},300.,105.,10.,16.,$,$)`);
  const profile = `IFCMIRROREDPROFILEDEF(.AREA.,$,${parent},*,$)`;

  expect(measureProfile(profile, file)).toMatchObject({ min: [-1100, 350], max: [-900, 650] });
});

test('a centre line profile is a band with mitred corners', () => {
  const file = new IfcFixture({ unitFactor: 10 });
  const centreLine = file.addPolyline([
    [0, 0],
    [500, 0],
    [500, 300],
  ]);

  const section = measureProfile(`IFCCENTERLINEPROFILEDEF(.AREA.,$,${centreLine},2.)`, file);

  expect(section).toEqual({ area: expect.closeTo(800 * 20, 0), min: [0, -10], max: [510, 300] });
});
