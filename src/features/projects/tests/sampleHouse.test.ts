import { findRoomEnclosure, getElementGeometry, isTopAttached } from '#features/elements/domain';
import { isBuildingBeyondElevation } from '#features/views/domain';
import { INFINITE_BOUNDS } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { createI18n } from '#shared/i18n';
import { createSequentialId, createTestEditor } from '#test/builders/createTestEditor';
import { isClosedSolid } from '#test/assertions/isClosedSolid';
import { listElements } from '#test/builders/elements';
import { createStartingDocument } from '../application/createStartingDocument';

function createSampleModel(language) {
  const services = {
    createId: createSequentialId,
    createProjectId: () => '00000000-0000-4000-8000-000000000001',
    getCurrentTime: () => '2027-01-01T00:00:00.000Z',
  };
  const fields = {
    templateId: 'sampleHouse',
    name: 'House',
    units: 'mm',
    translate: createI18n(language).t,
  };
  return createTestEditor(completeJob(createStartingDocument(fields, services))).model;
}

describe('the sample house', () => {
  const model = createSampleModel('en');

  it('encloses every room', () => {
    expect(listElements(model, 'room').filter(room => !findRoomEnclosure(model, room.id))).toEqual(
      [],
    );
  });

  it('lies within all its elevations', () => {
    const views = model.listRecords('views').filter(view => isBuildingBeyondElevation(model, view));

    expect(views.map(({ name }) => name)).toEqual([]);
  });

  it('measures the brick garden room between its walls of 360', () => {
    const room = model
      .searchElements(INFINITE_BOUNDS, ['room'])
      .find(({ designOptionId }) => designOptionId);

    expect(findRoomEnclosure(model, room.id).area).toBeCloseTo((3200 - 360) * (3700 - 360));
  });

  it('attaches every wall of the main model to the floor or roof above it', () => {
    expect(
      listElements(model, 'wall')
        .filter(wall => !wall.designOptionId)
        .every(isTopAttached),
    ).toBe(true);
  });

  it('has walls, roofs and dormers of closed solids', () => {
    const parts = listElements(model, 'wall', 'roof', 'dormer').flatMap(
      ({ id }) => getElementGeometry(model, id).solids,
    );

    expect(parts.every(({ solid }) => isClosedSolid(solid))).toBe(true);
  });

  it.each(['de', 'zh'])('has the same elements in language %s', language => {
    expect(createSampleModel(language).listRecords('elements')).toHaveLength(
      model.listRecords('elements').length,
    );
  });
});
