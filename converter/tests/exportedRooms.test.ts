import { sumBy } from '#shared/domain/collections';
import { getSolidVolume } from '#shared/domain/geometry';
import { IfcFixture } from './IfcFixture';
import { exportText, importFixture, readSource } from './importFixture';

/** Adds a space of 5 × 4 × 2.5 m. */
function createFileWithSpace() {
  const file = new IfcFixture();
  const items = [file.addBox([0, 0, 0], [5000, 4000, 2500])];
  file.addProduct('IFCSPACE', { items, attributes: '$,$,$,$' });
  return file;
}

function measureExportedSpace(file) {
  const { products } = readSource(exportText(importFixture(file).editor));
  const { parts } = products.find(product => product.ifcClass === 'IfcSpace');
  return sumBy(parts, part => getSolidVolume(part.mesh.solid)) / 1e9;
}

describe('an exported room', () => {
  it('has the height of the space that it was imported from', () => {
    expect(measureExportedSpace(createFileWithSpace())).toBeCloseTo(5 * 4 * 2.5);
  });

  it('ends under a sloping roof', () => {
    const file = createFileWithSpace();
    const roof = file.addBox([-500, -500, 0], [5500, 4500, 4000]);
    file.addProduct('IFCROOF', { items: [file.clipAtSlope(roof, 'above')] });

    expect(measureExportedSpace(file)).toBeCloseTo((5 * 2.5 - (2.5 * 0.5) / 2) * 4);
  });
});
