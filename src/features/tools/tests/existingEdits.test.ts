import { replaceExistingElements } from '#features/editor/application';
import { getElementGeometry } from '#features/elements/domain';
import { extrudeBounds, INFINITE_BOUNDS } from '#shared/domain/geometry';
import { addAnnotation } from '#test/builders/annotations';
import { moveRecords } from '#test/builders/commands';
import { createTestDriver } from '#test/builders/createTestDriver';
import { commitCommand } from '#test/builders/createTestEditor';
import { addSlab, createRectangleLoop } from '#test/builders/elements';
import { createRenovation } from '#test/builders/renovations';
import { addRoof, addRoofElement } from '#test/builders/roofs';
import { addWall, getVolumeM3 } from '#test/builders/walls';

const EVERYWHERE = extrudeBounds(INFINITE_BOUNDS, -Infinity, Infinity);

let editor;
let existing;
let driver;
let gableId;
let roofId;

/** The ridge of the 45° roof runs along x = 3000 at 5500, and its east eave is at x = 6500. */
beforeEach(() => {
  ({ editor, existing } = createRenovation());
  gableId = addWall(existing, [0, 0], [6000, 0], { height: 2500 });
  roofId = addRoof(existing, [createRectangleLoop([0, -100], [6000, 9000])], {
    form: 'gable',
    slope: 45,
    overhang: 500,
  });
  driver = createTestDriver({ editor, mmPerPoint: 10 });
});

function setViewPhase(viewId, phaseId) {
  const view = { ...editor.model.getRecord('views', viewId), phaseId };
  commitCommand(editor, transaction => transaction.putRecord('views', view));
}

function editRoofEdges(modeId, values) {
  editor.setSelection([roofId]);
  driver.session.activateTool('roofEdges');
  driver.session.setMode(modeId);
  Object.entries(values).forEach(([index, value]) =>
    driver.enterValue(`${modeId}:${index}`, value),
  );
  driver.pressKey('Enter');
}

function trimEastEave() {
  editRoofEdges('overhang', { 1: 0 });
}

function confirmNewWork() {
  return commitCommand(editor, replaceExistingElements(driver.requests[0].edit))[0];
}

function listBounds({ model }, category) {
  return model
    .searchElements(EVERYWHERE, [category])
    .map(({ id }) => getElementGeometry(model, id).bounds);
}

describe('the question whether an edit is new work', () => {
  it('follows the trimming of an existing roof', () => {
    trimEastEave();

    expect(driver.requests).toMatchObject([
      { type: 'confirmExistingEdit', edit: { elementIds: [roofId] } },
    ]);
  });

  it('is not asked in the phase of the roof', () => {
    setViewPhase('plan-1', 'phase-existing');

    trimEastEave();

    expect(driver.requests).toEqual([]);
  });

  it('is not asked for pinning', () => {
    editor.setSelection([roofId]);

    driver.typeKeys('PN');

    expect(driver.requests).toEqual([]);
  });

  it('is not asked if existing walls move too', () => {
    editor.setSelection([roofId, gableId]);
    driver.typeKeys('MV');

    driver.tapPoints([20_000, 0], [21_000, 0]);

    expect(driver.requests).toEqual([]);
  });
});

describe('an existing roof that is edited as new work', () => {
  it('keeps its eave in the existing phase only', () => {
    trimEastEave();

    confirmNewWork();

    expect(listBounds(existing, 'roof')).toMatchObject([{ maxX: expect.closeTo(6500) }]);
    expect(listBounds(editor, 'roof')).toMatchObject([{ maxX: expect.closeTo(6000) }]);
  });

  it('has its dormer in both phases', () => {
    addRoofElement(existing, 'dormer', roofId, [600, 4000]);
    trimEastEave();

    confirmNewWork();

    expect(listBounds(existing, 'dormer')).toHaveLength(1);
    expect(listBounds(editor, 'dormer')).toEqual(listBounds(existing, 'dormer'));
  });

  it('passes a new roof window to its replacement', () => {
    addRoofElement(editor, 'roofWindow', roofId, [1500, 4000]);
    trimEastEave();

    const hostId = confirmNewWork();

    expect(driver.listElements('roofWindow')).toMatchObject([{ hostId, phaseDemolishedId: null }]);
  });

  it.each([30, 60])('gives the gable the slope of each phase: %d°', slope => {
    editRoofEdges('slope', { 1: slope, 3: slope });

    confirmNewWork();

    const riseM = 3 * Math.tan((slope * Math.PI) / 180);
    expect(getVolumeM3(existing.model, [gableId])).toBeCloseTo((15 + 3 * 3) * 0.2, 3);
    expect(getVolumeM3(editor.model, [gableId])).toBeCloseTo((15 + 3 * riseM) * 0.2, 3);
  });

  it.each(['phase-existing', 'phase-new'])('keeps a spot elevation in a view of %s', phaseId => {
    setViewPhase('plan-2', phaseId);
    const spotId = addAnnotation(editor, 'spotElevation', {
      viewId: 'plan-2',
      refs: [[roofId, 'top']],
      points: [
        [500, 4000],
        [1500, 4000],
      ],
    });
    trimEastEave();

    confirmNewWork();

    const [{ elementId }] = editor.model.getRecord('annotations', spotId).refs;
    expect(editor.model.getRecord('elements', elementId).phaseCreatedId).toBe(phaseId);
  });
});

describe('moving a new wall', () => {
  it('leaves an existing floor that follows walls as it is', () => {
    const boundary = [createRectangleLoop([0, 0], [6000, 9000])];
    addSlab(existing, boundary, { shouldFollowWalls: true });
    const wallId = addWall(editor, [6000, 0], [6000, 9000]);

    commitCommand(editor, moveRecords([wallId], [1000, 0]));

    expect(driver.listElements('floor')).toMatchObject([{ boundary }]);
  });

  it('does not stretch the existing wall at its corner', () => {
    const wallId = addWall(editor, [6000, 0], [6000, 9000]);

    commitCommand(editor, moveRecords([wallId], [1000, 0]));

    expect(driver.listBaseLines()[0]).toEqual([0, 0, 6000, 0]);
  });
});
