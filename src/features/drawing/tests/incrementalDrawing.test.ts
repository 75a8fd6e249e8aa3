import fc from 'fast-check';
import { deleteRecords, setParameter } from '#features/editor/application';
import { createWall } from '#features/elements/application';
import { renameView } from '#features/views/application';
import { completeJob } from '#shared/domain/job';
import { moveRecords } from '#test/builders/commands';
import { createRoomRow } from '#test/builders/buildings/createRoomRow';
import { createTestDocument } from '#test/builders/createTestDocument';
import { commitCommand, createColdModel, createTestEditor } from '#test/builders/createTestEditor';
import { addWall, addWallRectangle } from '#test/builders/walls';
import { createTwoStoreyHouse } from './createTwoStoreyHouse';
import { createFrontView, drawModel, openView } from './drawTestScene';
import { expectSamePicture } from './expectSamePicture';
import { getLineLength, listGroups, listPaths } from './measureDrawing';

const HOUSE = createTwoStoreyHouse();

function copyHouse() {
  return createTestEditor(HOUSE.editor.store.getState().document);
}

function createLengthArbitrary(minimum, maximum) {
  return fc.integer({ min: minimum / 250, max: maximum / 250 }).map(count => count * 250);
}

function createPointArbitrary(minimum, maximum) {
  return fc.record(
    { x: createLengthArbitrary(minimum, maximum), y: createLengthArbitrary(minimum, maximum) },
    { noNullPrototype: true },
  );
}

const wallIdArbitrary = fc.constantFrom(...HOUSE.wallIds);

const commandArbitrary = fc.oneof(
  fc
    .tuple(wallIdArbitrary, createPointArbitrary(-1000, 1000))
    .map(([id, { x, y }]) => moveRecords([id], [x, y])),
  wallIdArbitrary.map(id => deleteRecords([id])),
  fc
    .tuple(createPointArbitrary(-3000, 14_000), createPointArbitrary(-3000, 14_000))
    .map(baseLine => createWall({ levelId: 'level-1', typeId: 'wall-200', baseLine })),
  createLengthArbitrary(500, 4000).map(elevation =>
    setParameter(['level-2'], 'elevation', elevation),
  ),
);

const editArbitrary = fc.record({
  command: commandArbitrary,
  isUndone: fc.boolean(),
  /** The update is abandoned after this many steps, as when the next edit arrives. */
  stepCount: fc.constantFrom(0, 3, 40, 100_000),
});

function runSteps(job, stepCount) {
  for (let index = 0; index < stepCount && !job.next().done; index++) {}
}

describe('an updated drawing', () => {
  it.each(['plan-1', 'section'])('of %s equals a cold one after random edits', viewId => {
    fc.assert(
      fc.property(fc.array(editArbitrary, { minLength: 1, maxLength: 4 }), edits => {
        const editor = copyHouse();
        const drawing = openView(editor.model, viewId);
        completeJob(drawing.updateDisplayList());

        for (const { command, isUndone, stepCount } of edits) {
          editor.runTransaction(command);
          runSteps(drawing.updateDisplayList(), stepCount);
          if (isUndone) {
            editor.undo();
          }
        }

        const coldDrawing = openView(createColdModel(editor), viewId);
        expectSamePicture(
          completeJob(drawing.updateDisplayList()),
          completeJob(coldDrawing.updateDisplayList()),
        );
      }),
      { numRuns: 10 },
    );
  });

  it('of layered walls at any angle equals a cold one after each move', () => {
    const distanceArbitrary = createLengthArbitrary(-1500, 1500);
    const moveArbitrary = fc.tuple(fc.nat(8), distanceArbitrary, distanceArbitrary);
    const movesArbitrary = fc.tuple(moveArbitrary, moveArbitrary);
    fc.assert(
      fc.property(fc.constantFrom(0, 0.3, 2), movesArbitrary, (angle, moves) => {
        const { editor, outerWallIds, partitionIds, moveWall } = createRoomRow(angle);
        const drawing = openView(editor.model);
        completeJob(drawing.updateDisplayList());

        for (const [wallIndex, ...distances] of moves) {
          moveWall([...outerWallIds, ...partitionIds][wallIndex], ...distances);

          const coldDrawing = openView(createColdModel(editor));
          expectSamePicture(
            completeJob(drawing.updateDisplayList()),
            completeJob(coldDrawing.updateDisplayList()),
          );
        }
      }),
      { numRuns: 10 },
    );
  });

  it('shows an element that a level change moves into the view', () => {
    const cropBox = { minX: -1000, minY: 0, maxX: 9000, maxY: 2000 };
    const editor = createTestEditor(
      createTestDocument({ views: [createFrontView(-1000, { cropBox })] }),
    );
    addWall(editor, [0, 0], [5000, 0], { levelId: 'level-2' });
    const drawing = openView(editor.model, 'view');
    completeJob(drawing.updateDisplayList());

    commitCommand(editor, setParameter(['level-2'], 'elevation', 1500));

    expect(getLineLength(completeJob(drawing.updateDisplayList()))).toBeCloseTo(5000 + 2 * 500);
  });

  it('keeps its groups when the view is renamed', () => {
    const editor = copyHouse();
    const drawing = openView(editor.model);
    const [group] = listGroups(completeJob(drawing.updateDisplayList()), 'cutFill');

    commitCommand(editor, renameView({ viewId: 'plan-1', name: 'Ground floor' }));

    expect(completeJob(drawing.updateDisplayList()).groups).toContain(group);
  });

  it('keeps the groups that are far from an edit', () => {
    const editor = copyHouse();
    const [shedWallId] = addWallRectangle(editor, [50_000, 0], [54_000, 3000]);
    const drawing = openView(editor.model);
    const houseGroups = completeJob(drawing.updateDisplayList()).groups.filter(
      group => group.bounds.maxX < 15_000,
    );

    commitCommand(editor, moveRecords([shedWallId], [0, -500]));

    const { groups } = completeJob(drawing.updateDisplayList());
    expect(houseGroups).not.toEqual([]);
    expect(houseGroups.every(group => groups.includes(group))).toBe(true);
  });
});

describe('a live drawing', () => {
  it('has the same lines in many tiles as an export has in one', () => {
    const { model } = HOUSE.editor;
    const exportedDrawing = drawModel({ model }, model.getRecord('views', 'plan-2'));

    const drawing = completeJob(openView(model, 'plan-2').updateDisplayList());

    expect(drawing.groups.length).toBeGreaterThan(exportedDrawing.groups.length);
    expect(getLineLength(drawing)).toBeCloseTo(getLineLength(exportedDrawing), -2);
  });

  it('is empty, and does not throw, after its level and view are deleted', () => {
    const editor = createTestEditor();
    const drawing = openView(editor.model, 'plan-2');

    commitCommand(editor, deleteRecords(['level-2', 'plan-2']));

    expect(completeJob(drawing.updateDisplayList()).groups).toEqual([]);
  });

  it('reports the whole cut before it draws patterns', () => {
    const onCutDrawn = jest.fn();

    const drawing = completeJob(
      openView(HOUSE.editor.model, 'section').updateDisplayList(onCutDrawn),
    );

    const [[cutDrawing]] = onCutDrawn.mock.calls;
    expect(getLineLength(cutDrawing, 'cut')).toBeCloseTo(getLineLength(drawing, 'cut'), 0);
    expect(listPaths(cutDrawing, 'cutPattern')).toEqual([]);
  });
});
