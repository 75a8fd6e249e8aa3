import { IfcFixture } from './IfcFixture';
import { importFixture } from './importFixture';

const EASTING_MM = 2_683_000_000;

function createGeoreferencedFile(): IfcFixture {
  const file = new IfcFixture({ storeyOrigin: [EASTING_MM, 0, 0] });
  file.addDoor(1000, file.addWall());
  const marker = file.addBox([-EASTING_MM, 0, 0], [1000 - EASTING_MM, 1000, 1000]);
  file.addProduct('IFCBUILDINGELEMENTPROXY', { items: [marker] });
  return file;
}

describe('importing a georeferenced file with a marker at its origin', () => {
  it('keeps the building editable', () => {
    expect(importFixture(createGeoreferencedFile()).listElements('wall')).toHaveLength(1);
  });

  it('reports the marker as too distant', () => {
    expect(importFixture(createGeoreferencedFile()).report.rows).toContainEqual(
      expect.objectContaining({
        ifcClass: 'IfcBuildingElementProxy',
        outcome: 'unread',
        reason: 'tooDistant',
      }),
    );
  });
});
