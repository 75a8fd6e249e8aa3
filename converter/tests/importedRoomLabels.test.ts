import { IfcFixture } from './IfcFixture';
import { importFixture } from './importFixture';

/** The space is 4000 × 4000, and the furniture spans its whole width. */
function importRoomPoint(minY, maxY) {
  const file = new IfcFixture();
  const items = [file.addBox([0, 0, 0], [4000, 4000, 2500])];
  file.addProduct('IFCSPACE', { items, attributes: '$,$,$,$' });
  file.addProduct('IFCFURNITURE', { items: [file.addBox([0, minY, 0], [4000, maxY, 700])] });
  return importFixture(file).listElements('room')[0].point;
}

describe('the label of an imported room', () => {
  it('moves off the furniture at its centre', () => {
    expect(importRoomPoint(0, 2300).y).toBeGreaterThanOrEqual(2300 + 400);
  });

  it('stays at the centre if the room has no clear area', () => {
    expect(importRoomPoint(0, 3800)).toEqual({ x: 2000, y: 2000 });
  });
});
