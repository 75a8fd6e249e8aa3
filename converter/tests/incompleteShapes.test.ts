import { IfcFixture } from './IfcFixture';
import { importFixture } from './importFixture';

function listUnreadRows(addSecondItem) {
  const file = new IfcFixture();
  const items = [file.addBox([0, 0, 0], [1000, 1000, 1000]), addSecondItem(file)];
  file.addProduct('IFCFURNITURE', { items });
  return importFixture(file).report.rows.filter(row => row.outcome === 'unread');
}

describe('a product with two items', () => {
  it('is reported if one of them gives no mesh', () => {
    const addEmptyBrep = file =>
      file.addEntity(`IFCFACETEDBREP(${file.addEntity('IFCCLOSEDSHELL(())')})`);

    expect(listUnreadRows(addEmptyBrep)).toMatchObject([
      { ifcClass: 'IfcFurniture', reason: 'incompleteShape', count: 1 },
    ]);
  });

  it('is not reported if both are read', () => {
    expect(listUnreadRows(file => file.addBox([0, 0, 1000], [500, 500, 1500]))).toEqual([]);
  });
});
