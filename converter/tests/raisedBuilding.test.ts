import { importIfcReference } from '#features/ifc/domain';
import { listLevels } from '#features/model/domain';
import { createSequentialId } from '#test/builders/createTestEditor';
import { inspectModel } from '../../dev/cli/inspectModel';
import { IfcFixture } from './IfcFixture';
import { exportText, importFixture, readSource } from './importFixture';

const GROUND_Z = 245_370;

/** Has a wall on a storey at `GROUND_Z`, and another storey 3000 above it. */
function createRaisedFile({ upperElevation = '3000.', buildingZ = 0 } = {}) {
  const file = new IfcFixture({ storeyOrigin: [0, 0, GROUND_Z] });
  const addPlacement = z => file.addEntity(`IFCLOCALPLACEMENT($,${file.addAxes([0, 0, z])})`);
  file.addRooted('IFCBUILDING', `'House',$,$,${addPlacement(buildingZ)},$,$,$,$,$,$`);
  const placement = addPlacement(GROUND_Z + 3000);
  file.addRooted('IFCBUILDINGSTOREY', `'Upper',$,$,${placement},$,$,$,${upperElevation}`);
  file.addWall();
  return file;
}

function listElevations(file) {
  return listLevels(importFixture(file).model).map(({ elevation }) => elevation);
}

describe('a raised building', () => {
  it('gets the elevations that its storeys state', () => {
    expect(listElevations(createRaisedFile())).toEqual([0, 3000]);
  });

  it.each(['$', '248370.'])("is measured from its placement if Elevation is '%s'", value => {
    const file = createRaisedFile({ upperElevation: value, buildingZ: GROUND_Z });

    expect(listElevations(file)).toEqual([0, 3000]);
  });

  it('keeps world elevations if the file names no ±0', () => {
    expect(listElevations(createRaisedFile({ upperElevation: '$' }))).toEqual([245_370, 248_370]);
  });

  it('is exported at its world position', () => {
    const { origin, storeys } = readSource(exportText(importFixture(createRaisedFile())));

    expect(storeys.map(({ elevation }) => origin.z + elevation)).toEqual([245_370, 248_370]);
  });

  it('is inspected with its world heights', () => {
    expect(inspectModel(importFixture(createRaisedFile()).model)).toMatchObject({
      boundsMm: { min: [0, 0, GROUND_Z], max: [5000, 200, GROUND_Z + 3000] },
    });
  });

  it('lines up with a reference that names no ±0', () => {
    const { model } = importFixture(createRaisedFile());
    const source = readSource(createRaisedFile({ upperElevation: '$' }));
    const options = { records: model, fileName: 'Structure.ifc', createId: createSequentialId };

    const { entries } = importIfcReference(source, options);

    expect(entries.filter(({ table }) => table === 'elements')).toMatchObject([
      { record: { heightOffset: expect.closeTo(0), localBounds: { minZ: expect.closeTo(0) } } },
    ]);
  });
});
